import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../contexts/theme';
import { clearPendingLink, usePendingLinkStore } from '../../stores/pendingLink';

const Stack = createNativeStackNavigator();

/** Links arrive through the pending-link store, which keeps them across sign-in. */
function createLinking(screens) {
  return {
    prefixes: [],
    getInitialURL: () => null,
    subscribe: () => undefined,
    config: {
      initialRouteName: screens[0].name,
      screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  };
}

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, card, text, accent, divider } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card, text, primary: accent, border: divider },
  };
}

/** @param {{screens: {name: string, component: Function, path: string, options?: object}[]}} props */
export default function ScreenStack({ screens }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingPath = usePendingLinkStore((state) => state.path);
  const linking = useMemo(() => createLinking(screens), [screens]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    const linkState = isReady && pendingPath && getStateFromPath(pendingPath, linking.config);
    if (!linkState) return;
    clearPendingLink();
    navigationRef.dispatch(getActionFromState(linkState, linking.config));
  }, [isReady, pendingPath, linking, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={{ routes: [{ name: screens[0].name }] }}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
