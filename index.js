import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
