import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { device } from './device';
import { notificationCenter } from './notificationCenter';

// Hermes lacks these APIs, so that code which relies on them must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// React Native has a global WebSocket, and Node 20 has none.
global.WebSocket = WebSocket;

// Queries wait for real HTTP requests, on machines that may be busy.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  device.reset();
  notificationCenter.reset();
  await AsyncStorage.clear();
});
