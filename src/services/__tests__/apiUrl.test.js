import Constants from 'expo-constants';

import { readApiUrl } from '../apiUrl';

test.each(['https://api.example.lv', 'http://127.0.0.1:8080'])('accepts %s', (apiUrl) => {
  Constants.expoConfig.extra.apiUrl = apiUrl;

  expect(readApiUrl()).toBe(apiUrl);
});

test.each([undefined, 'http://api.example.lv', 'http://localhost.example.lv', 'api.example.lv'])(
  'refuses %s and names the setting',
  (apiUrl) => {
    Constants.expoConfig.extra.apiUrl = apiUrl;

    expect(readApiUrl).toThrow('API_URL must be an https:// URL');
  },
);
