import { registerRootComponent } from 'expo';
import AppShell from '../app/AppShell';
import { createServices } from '../services';
import { createLocalBilling } from './app/localBilling';
import { createLocalPush } from './app/localPush';
import { createLocalWallet } from './app/localWallet';

const realServices = createServices();
const services = {
  ...realServices,
  billing: createLocalBilling(),
  push: createLocalPush(realServices.push),
  wallet: createLocalWallet(),
};

registerRootComponent(() => <AppShell services={services} />);
