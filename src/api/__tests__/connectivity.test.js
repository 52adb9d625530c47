import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { device } from '../../../test/jest/device';
import { checkConnectivity, startConnectivityMonitor } from '../connectivity';

let requestHealth;
let stopMonitor;

function setDeviceConnected(isConnected) {
  device.isConnected = isConnected;
  device.connectionListeners.forEach((listener) => listener(device.getConnectionState()));
}

beforeEach(async () => {
  jest.useFakeTimers();
  requestHealth = jest.spyOn(axios, 'get').mockResolvedValue({ status: 200 });
  stopMonitor = startConnectivityMonitor('https://rosini.example');
  await jest.advanceTimersByTimeAsync(0);
  requestHealth.mockClear();
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

test('is offline when the device loses its network', () => {
  setDeviceConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('is offline after a launch at which the server does not answer', async () => {
  stopMonitor();
  requestHealth.mockRejectedValue(new Error('connection refused'));

  stopMonitor = startConnectivityMonitor('https://rosini.example');
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(false);
});

test('is offline when the server does not answer', async () => {
  requestHealth.mockRejectedValue(new Error('connection refused'));

  await checkConnectivity();

  expect(onlineManager.isOnline()).toBe(false);
});

test('recovers by itself when the server answers again', async () => {
  requestHealth.mockRejectedValueOnce(new Error('connection refused'));
  await checkConnectivity();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('stays offline on a network that does not reach the server', async () => {
  requestHealth.mockRejectedValue(new Error('connection refused'));
  setDeviceConnected(false);

  setDeviceConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(false);
});

test('sends one health request for concurrent checks', async () => {
  await Promise.all([checkConnectivity(), checkConnectivity()]);

  expect(requestHealth).toHaveBeenCalledTimes(1);
});

test('does not poll while the server is reachable', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestHealth).not.toHaveBeenCalled();
});
