export default {
  feed: 'Feed',
  map: 'Karte',
  post: 'Inserieren',
  messages: 'Chats',
  profile: 'Profil',
  withNew: '{{tab}}, {{count}} neu',
};
