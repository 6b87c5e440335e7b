import AddressScreen from './AddressScreen';
import CheckoutScreen from './CheckoutScreen';
import CustomsScreen from './CustomsScreen';
import LabelReadyScreen from './LabelReadyScreen';
import PackageScreen from './PackageScreen';
import PurchasingScreen from './PurchasingScreen';
import RatesScreen from './RatesScreen';
import { withDraft } from './withDraft';

export const SHIP_SCREENS = [
  { name: 'Address', component: withDraft(AddressScreen), path: 'ship/address' },
  { name: 'Package', component: withDraft(PackageScreen), path: 'ship/package' },
  { name: 'Customs', component: withDraft(CustomsScreen), path: 'ship/customs' },
  { name: 'Rates', component: withDraft(RatesScreen), path: 'ship/rates' },
  { name: 'Checkout', component: withDraft(CheckoutScreen), path: 'ship/checkout' },
  {
    name: 'Purchasing',
    component: PurchasingScreen,
    path: 'ship/purchasing',
    options: { gestureEnabled: false },
  },
  { name: 'LabelReady', component: LabelReadyScreen, path: 'ship/ready/:id' },
];
