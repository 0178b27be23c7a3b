import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EarningsScreen } from '@screens/Earnings';
import { JobsScreen } from '@screens/Jobs';
import FloatingTabs from './FloatingTabs';

const Tabs = createBottomTabNavigator();

const MainTabs = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
    <Tabs.Screen name="Jobs" component={JobsScreen} />
    <Tabs.Screen name="Earnings" component={EarningsScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
