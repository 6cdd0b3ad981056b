import { Linking, Platform } from 'react-native';
import { linkPrefixes } from '../../config/settings';

export const linking = {
  prefixes: linkPrefixes(),
  // Left to itself, the library drops a link that a busy phone takes 150 ms to report.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // The server keeps the browser's copy under /app/; phones open /l/:id and /u/:id.
    path: Platform.select({ web: 'app' }),
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          FeedTab: {
            initialRouteName: 'Feed',
            screens: {
              Feed: '',
              Browse: 'browse',
              Category: 'browse/:category',
              Search: 'search',
              People: 'people',
            },
          },
          Map: 'map',
          Messages: 'messages',
          Profile: 'profile',
        },
      },
      Listing: 'l/:id',
      User: 'u/:id',
      Conversation: 'messages/:id',
      LocationPicker: 'place',
      Filters: 'filters',
      PostForm: 'post',
      Matches: 'matches',
      EditProfile: 'profile/edit',
      Followers: 'profile/followers',
      BlockedUsers: 'profile/blocked',
      Settings: 'settings',
      SignIn: 'sign-in',
      FirstRun: 'welcome',
    },
  },
};
