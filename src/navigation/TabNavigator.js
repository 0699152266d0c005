import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GameScreen } from '../features/game/screens/GameScreen';
import { InfoScreen } from '../features/info/screens/InfoScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { useReminderNotifications } from '../features/reminders/useReminderNotifications';
import { ScheduleScreen } from '../features/schedule/screens/ScheduleScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  useReminderNotifications();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Game" component={GameScreen} />
      <Tabs.Screen name="Info" component={InfoScreen} />
    </Tabs.Navigator>
  );
}
