import { readApiUrl } from './apiUrl';
import { createAuthBrowser } from './authBrowser';
import { fileExport } from './fileExport';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { share } from './share';

const IDENTITY_RETURN_URL = 'rosini://identity';

/**
 * Creates the adapters through which the app reaches the device.
 *
 * @param {object} [overrides] Services that replace the device's own.
 */
export function createDeviceServices(overrides = {}) {
  return {
    apiUrl: overrides.apiUrl ?? readApiUrl(),
    secureStorage,
    authBrowser: createAuthBrowser(IDENTITY_RETURN_URL),
    share,
    fileExport,
    push,
    photoPicker,
    // No card processor is configured, so Donate offers the bank transfer only.
    paymentSheet: null,
    ...overrides,
  };
}
