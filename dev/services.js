import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services';
import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browserServices';
import { fakePaymentSheet } from './fakePaymentSheet';

/** Creates the device's own services, with replacements for what development lacks. */
export function createDevServices() {
  return createDeviceServices({
    apiUrl: getDevApiUrl(),
    paymentSheet: fakePaymentSheet,
    ...(Platform.OS === 'web' && createBrowserServices()),
  });
}
