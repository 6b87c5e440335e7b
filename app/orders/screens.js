import { STORE_RETURN_PATH } from '../../hooks/storeConnections';
import BatchCheckoutScreen from './BatchCheckoutScreen';
import BatchResultScreen from './BatchResultScreen';
import BatchScreen from './BatchScreen';
import ConnectStoreScreen from './ConnectStoreScreen';
import OrderScreen from './OrderScreen';

export const ORDER_SCREENS = [
  {
    name: 'ConnectStore',
    component: ConnectStoreScreen,
    path: { path: 'stores/connect', alias: [STORE_RETURN_PATH] },
  },
  { name: 'Order', component: OrderScreen, path: 'orders/:id' },
  { name: 'Batch', component: BatchScreen, path: 'batch' },
  { name: 'BatchCheckout', component: BatchCheckoutScreen, path: 'batch/checkout' },
  { name: 'BatchResult', component: BatchResultScreen, path: 'batch/result/:id' },
];
