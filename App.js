import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3LightTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@components/overlays';
import { palette } from '@constants/theme';
import RootNavigator from '@navigation/RootNavigator';

const paperTheme = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, primary: palette.frame, backdrop: palette.scrim },
};

const App = () => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <StatusBar style="light" />
      <PaperProvider theme={paperTheme}>
        <RootNavigator />
      </PaperProvider>
      <ToastHost />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.frame, overflow: 'hidden' },
});

export default App;
