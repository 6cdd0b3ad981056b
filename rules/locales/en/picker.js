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
  too_large: 'That photo is too large. Choose another.',
};
