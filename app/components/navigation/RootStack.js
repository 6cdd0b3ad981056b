import { createStackNavigator } from '@react-navigation/stack';
import ConversationScreen from '../chat/ConversationScreen';
import ListingScreen from '../listing/ListingScreen';
import LocationPickerScreen from '../location/LocationPickerScreen';
import MatchesScreen from '../matches/MatchesScreen';
import PostFormScreen from '../posting/PostFormScreen';
import BlockedUsersScreen from '../profile/BlockedUsersScreen';
import EditProfileScreen from '../profile/EditProfileScreen';
import FollowersScreen from '../profile/FollowersScreen';
import UserScreen from '../profile/UserScreen';
import FiltersScreen from '../search/FiltersScreen';
import SettingsScreen from '../settings/SettingsScreen';
import FirstRunScreen from '../signIn/FirstRunScreen';
import SignInScreen from '../signIn/SignInScreen';
import { STACK_OPTIONS } from './stackOptions';
import Tabs from './Tabs';

const Stack = createStackNavigator();

// Another id opens on top of this one, so Back returns here.
const byId = ({ params }) => params?.id;

export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Listing" component={ListingScreen} getId={byId} />
      <Stack.Screen name="User" component={UserScreen} getId={byId} />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={byId}
      />
      <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
      <Stack.Screen name="Filters" component={FiltersScreen} />
      <Stack.Screen name="PostForm" component={PostFormScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Followers" component={FollowersScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="FirstRun" component={FirstRunScreen} />
    </Stack.Navigator>
  );
}
