import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { LiveUpdatesProvider } from '../../contexts/liveUpdates';
import { useSession } from '../../contexts/session';
import { AUTH_SCREENS } from '../auth/screens';
import AccountGate from './AccountGate';
import ScreenStack from './ScreenStack';
import SignedInNavigator from './SignedInNavigator';

export default function RootNavigator() {
  const { status } = useSession();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'signedOut') return <ScreenStack screens={AUTH_SCREENS} />;
  return (
    <LiveUpdatesProvider>
      <AccountGate>
        <SignedInNavigator />
      </AccountGate>
    </LiveUpdatesProvider>
  );
}
