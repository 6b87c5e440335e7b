import DeleteAccountScreen from './DeleteAccountScreen';
import NotificationsScreen from './NotificationsScreen';
import PasswordScreen from './PasswordScreen';
import PaymentMethodsScreen from './PaymentMethodsScreen';
import ReturnAddressScreen from './ReturnAddressScreen';
import SavedPackagesScreen from './SavedPackagesScreen';

export const ACCOUNT_SCREENS = [
  { name: 'ReturnAddress', component: ReturnAddressScreen, path: 'account/return-address' },
  { name: 'SavedPackages', component: SavedPackagesScreen, path: 'account/packages' },
  { name: 'PaymentMethods', component: PaymentMethodsScreen, path: 'account/payment-methods' },
  { name: 'Notifications', component: NotificationsScreen, path: 'account/notifications' },
  { name: 'Password', component: PasswordScreen, path: 'account/password' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'account/delete' },
];
