import AsyncStorage from '@react-native-async-storage/async-storage';

import { createVersionedItem } from '../versionedItem';

const item = createVersionedItem(AsyncStorage, 'example', 2);

test('reads the value that it wrote', async () => {
  await item.write({ name: 'Anna' });

  expect(await item.read()).toEqual({ name: 'Anna' });
});

test('reads null when nothing is stored', async () => {
  expect(await item.read()).toBeNull();
});

test.each([
  ['another version', '{"version":1,"value":"old"}'],
  ['malformed JSON', '{"version":'],
])('reads null from %s', async (name, storedText) => {
  await AsyncStorage.setItem('example', storedText);

  expect(await item.read()).toBeNull();
});
