import Constants from 'expo-constants';
import { serverUrl } from './server-url';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

it('uses the address that the build names', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://night.example/';
  expect(serverUrl()).toBe('https://night.example');
});

it('finds a development server on the machine that serves the bundle', () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  expect(serverUrl).toThrow('EXPO_PUBLIC_SERVER_URL');
  Constants.expoConfig!.hostUri = '192.168.1.20:8081';
  expect(serverUrl()).toMatch(/^http:\/\/192\.168\.1\.20:\d+$/);
});
