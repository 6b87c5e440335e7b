import NotificationListener from '../../components/tracking/NotificationListener';
import { useRecipients } from '../../hooks/recipients';
import { useLabelPrefetch } from '../../hooks/useLabelPrefetch';
import { useReceiptRecovery } from '../../hooks/useReceiptRecovery';
import { ACCOUNT_SCREENS } from '../account/screens';
import { EMAIL_LINK_SCREEN } from '../auth/screens';
import { LABEL_SCREENS } from '../labels/screens';
import { ORDER_SCREENS } from '../orders/screens';
import PlansScreen from '../plans/PlansScreen';
import { RECIPIENT_SCREENS } from '../recipients/screens';
import { SHIP_SCREENS } from '../ship/screens';
import HomeTabs, { HOME_TABS_PATH } from './HomeTabs';
import ScreenStack from './ScreenStack';

const SCREENS = [
  { name: 'Home', component: HomeTabs, path: HOME_TABS_PATH },
  ...SHIP_SCREENS,
  ...LABEL_SCREENS,
  ...ORDER_SCREENS,
  ...RECIPIENT_SCREENS,
  ...ACCOUNT_SCREENS,
  { name: 'Plans', component: PlansScreen, path: 'plans' },
  EMAIL_LINK_SCREEN,
];

// A component of its own, so that its queries do not re-render the navigator.
function BackgroundWork() {
  // Saved recipients are kept on the device even if their screen is never opened.
  useRecipients();
  useLabelPrefetch();
  useReceiptRecovery();
  return null;
}

export default function SignedInNavigator() {
  return (
    <>
      <NotificationListener />
      <ScreenStack screens={SCREENS} />
      <BackgroundWork />
    </>
  );
}
