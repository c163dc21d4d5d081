import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useBookingUpdates } from '../bookings/useBookingUpdates';
import { useLiveUpdates } from '../messaging/useLiveUpdates';
import { TAB_SCREENS } from './screens';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  useBookingUpdates();
  useLiveUpdates();
  return (
    <Tabs.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
