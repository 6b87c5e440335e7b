import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from '../constants/typography';
import { ServicesProvider } from '../contexts/services';
import { SessionProvider } from '../contexts/session';
import { ThemeProvider } from '../contexts/theme';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { i18n } from '../locales';
import RootNavigator from './navigation/RootNavigator';

// The navigator hides the splash once fonts and the session are known.
SplashScreen.preventAutoHideAsync();

export default function AppShell({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  useDeviceEvents(services);

  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <GestureHandlerRootView role="main">
              <KeyboardProvider>
                <SessionProvider>
                  {(areFontsLoaded || fontError) && <RootNavigator />}
                </SessionProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
