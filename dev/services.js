import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services';
import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browserServices';
import { fakePaymentSheet } from './fakePaymentSheet';
import { createFakePush } from './fakePush';

/** Creates the device's own services, with replacements for what development lacks. */
export function createDevServices() {
  // Playwright and the developer console act as the phone through this global.
  globalThis.fakePush = createFakePush();

  return createDeviceServices({
    apiUrl: getDevApiUrl(),
    paymentSheet: fakePaymentSheet,
    push: globalThis.fakePush,
    ...(Platform.OS === 'web' && createBrowserServices()),
  });
}
