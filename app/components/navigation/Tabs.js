import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import BrowseScreen from '../browse/BrowseScreen';
import CategoryScreen from '../browse/CategoryScreen';
import InboxScreen from '../chat/InboxScreen';
import FeedScreen from '../feed/FeedScreen';
import MapScreen from '../map/MapScreen';
import PeopleScreen from '../people/PeopleScreen';
import ProfileScreen from '../profile/ProfileScreen';
import SearchScreen from '../search/SearchScreen';
import { STACK_OPTIONS } from './stackOptions';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

// Browsing has a stack of its own, so the tab bar stays in view.
function FeedStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Feed" component={FeedScreen} />
      <Stack.Screen name="Browse" component={BrowseScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
    </Stack.Navigator>
  );
}

const renderTabBar = props => <TabBar {...props} />;

export default function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="FeedTab" component={FeedStack} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Messages" component={InboxScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
