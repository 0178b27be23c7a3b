import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

const FONTS = { Urbanist_500Medium, Urbanist_600SemiBold, Urbanist_700Bold, ...MaterialIcons.font };

/** True once the fonts have loaded, or failed to: the app is still usable in the system's own. */
export const useBrandFonts = () => {
  const [isLoaded, problem] = useFonts(FONTS);
  return isLoaded || Boolean(problem);
};
