export default {
  camera: 'Take a photo',
  library: 'Choose from library',
  denied: {
    camera:
      'Kite Gear needs the camera to take a photo. Allow it in your settings, or choose a photo you already have.',
    library:
      'Kite Gear needs access to your photos to add one. Allow it in your settings.',
  },
  openSettings: 'Open settings',
  unavailable: 'This device has no camera to use. Choose a photo instead.',
  unreadable: 'That file cannot be read as a photo. Choose another.',
  leftOut_one: '{{count}} file was left out: it could not be added as a photo.',
  leftOut_other:
    '{{count}} files were left out: they could not be added as photos.',
  no_room: 'This device cannot store the photo. Free some space.',
  too_large: 'That photo is too large. Choose another.',
};
