import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useBrandFonts } from '@hooks/useBrandFonts';
import { LockedScreen, SignInScreen } from '@screens/Auth';
import { JobScreen } from '@screens/Jobs';
import { startPhone } from '@stores/phone';
import { useSessionStore } from '@stores/session';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();
const PAGE_TITLE = { formatter: () => 'Cleaner Jobs' };

const RootNavigator = () => {
  const phase = useSessionStore((state) => state.phase);
  const hasFonts = useBrandFonts();
  useEffect(startPhone, []);
  if (phase === 'opening' || !hasFonts) return null;

  return (
    <NavigationContainer documentTitle={PAGE_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {phase === 'locked' && <Stack.Screen name="Locked" component={LockedScreen} />}
        {phase === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {phase === 'signedIn' && (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="Job" component={JobScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
