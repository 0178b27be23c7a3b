import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useBrandFonts } from '@hooks/useBrandFonts';
import { LockedScreen, SignInScreen } from '@screens/Auth';
import { JobScreen } from '@screens/Jobs';
import { OnboardingScreen } from '@screens/Onboarding';
import {
  AreaEditorScreen,
  DiscountsScreen,
  ExtraEditorScreen,
  OfferListScreen,
  PackageEditorScreen,
  ProfileEditorScreen,
  ReviewsScreen,
} from '@screens/Profile';
import MainTabs from './MainTabs';
import { useStage } from './useStage';

const Stack = createNativeStackNavigator();
const PAGE_TITLE = { formatter: () => 'Cleaner Jobs' };

// Each stage opens on its first screen. Behind a function, a screen's code runs only once it is needed.
const SHARED_EDITORS = { PackageEditor: () => PackageEditorScreen, AreaEditor: () => AreaEditorScreen };
const SCREENS = {
  locked: { Locked: () => LockedScreen },
  signedOut: { SignIn: () => SignInScreen },
  onboarding: { Onboarding: () => OnboardingScreen, ...SHARED_EDITORS },
  working: {
    Main: () => MainTabs,
    Job: () => JobScreen,
    ProfileEditor: () => ProfileEditorScreen,
    OfferList: () => OfferListScreen,
    ExtraEditor: () => ExtraEditorScreen,
    Discounts: () => DiscountsScreen,
    Reviews: () => ReviewsScreen,
    ...SHARED_EDITORS,
  },
};

const RootNavigator = () => {
  const stage = useStage();
  const hasFonts = useBrandFonts();
  if (stage === 'opening' || !hasFonts) return null;

  return (
    <NavigationContainer key={stage} documentTitle={PAGE_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS[stage]).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
