export default {
  feed: 'Feed',
  map: 'Map',
  post: 'Post',
  messages: 'Messages',
  profile: 'Profile',
  withNew: '{{tab}}, {{count}} new',
};
