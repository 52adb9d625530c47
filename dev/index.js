import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import App from '../App';
import { createDevServices } from './services';
import { TestCardSheet } from './TestCardSheet';

const services = createDevServices();

function DevApp() {
  return (
    <>
      <App services={services} />
      <TestCardSheet />
    </>
  );
}

// In the browser preview, the identification popup returns to this bundle. It hands the return link
// to its opener, and must not start a second app that would use the same link.
if (maybeCompleteAuthSession().type !== 'success') {
  registerRootComponent(DevApp);
}
