export default {
  title: 'Matches',
  fitting: 'Gear that fits',
  willTell: 'Nothing fits yet. We will tell you when something turns up.',
  wantedBy_one: '{{count}} rider nearby wants this',
  wantedBy_other: '{{count}} riders nearby want this',
  wantedByMany: '{{number}}+ riders nearby want this',
  messageTo: 'Message {{name}}',
  fresh_one: '{{count}} new match',
  fresh_other: '{{count}} new matches',
  about: 'Gear that fits your Wanted listings',
  fits: 'Fits “{{title}}”',
  fitsNew: 'New · Fits “{{title}}”',
  empty: {
    title: 'No matches yet',
    text: 'Post a Wanted listing. New gear nearby that fits it shows here.',
    post: 'Post a Wanted listing',
  },
  visitor: {
    title: 'Let the gear find you',
    text: 'Sign in to see the gear that fits your Wanted listings.',
  },
};
