import { registerRootComponent } from 'expo';
import AppShell from './app/AppShell';
import { createServices } from './services';

const services = createServices();

registerRootComponent(() => <AppShell services={services} />);
