import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import { useOfflineCopies } from '@hooks/useOfflineCopies';
import { EarningsScreen } from '@screens/Earnings';
import { JobsScreen } from '@screens/Jobs';
import { MyProfileScreen } from '@screens/Profile';
import { ScheduleScreen } from '@screens/Schedule';
import { listenForNotices } from '@stores/notices';
import FloatingTabs from './FloatingTabs';

// Already on for phones. In a browser it takes hidden tabs out of the layout and the keyboard's path.
enableScreens();

const Tabs = createBottomTabNavigator();

const MainTabs = () => {
  useOfflineCopies();
  useEffect(() => listenForNotices(), []);
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Schedule" getComponent={() => ScheduleScreen} />
      <Tabs.Screen name="Earnings" getComponent={() => EarningsScreen} />
      <Tabs.Screen name="Profile" getComponent={() => MyProfileScreen} />
    </Tabs.Navigator>
  );
};

export default MainTabs;
