import { registerRootComponent } from 'expo';

import { dependencies } from '../../package.json';

// These libraries hold none of the app's state and are slow to load, so all launches in a test file
// share one instance of each.
const SHARED_LIBRARY_PATTERN = /^(react$|@?react-native|@react-navigation|expo-(?!dev-client))/;

function shareLibraries() {
  for (const name of Object.keys(dependencies).filter((key) => SHARED_LIBRARY_PATTERN.test(key))) {
    const library = require(name);
    jest.doMock(name, () => library);
  }
}

function overrideServices(serviceOverrides) {
  jest.doMock('../../src/services', () => {
    const { createDeviceServices } = jest.requireActual('../../src/services');
    return { createDeviceServices: () => createDeviceServices(serviceOverrides) };
  });
}

/**
 * Evaluates the production index.js in a new module registry, so that, as after a cold start, only
 * stored data remains. Returns the component that index.js registers.
 */
export function loadApp(serviceOverrides) {
  shareLibraries();
  overrideServices(serviceOverrides);
  jest.isolateModules(() => require('../../index'));
  return registerRootComponent.mock.lastCall[0];
}
