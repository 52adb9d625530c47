import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import App from '../App';
import { applyBrowserFontScale } from './browserFontScale';
import { createDevServices } from './services';
import { TestCardSheet } from './TestCardSheet';

const services = createDevServices();

// Playwright sets this global for the large-text screenshots.
if (globalThis.ROSINI_FONT_SCALE) {
  applyBrowserFontScale(globalThis.ROSINI_FONT_SCALE);
}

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
