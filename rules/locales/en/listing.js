export default {
  title: 'Listing',
  share: 'Share',
  report: 'Report this listing',
  negotiable: 'Negotiable',
  photo: 'Photo {{number}} of {{count}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  showMap: 'Show the map',
  map: 'Approximate place near {{place}}',
  approximate: 'The place is approximate, to protect the poster’s privacy.',
  lookingWithin: 'Looking within {{radius}}.',
  posted: 'Posted on {{date}}.',
  gone: {
    title: 'This listing is not available',
    text: 'It may have been paused or deleted, or it has expired.',
    findOther: 'Find other gear',
  },
};
