import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetDevice } from './fake-device';
import { resetTray } from './fake-notifications';
import { server } from './fake-server';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://nightlife.test';

// The stand-ins sit at the very edge, so the app's own client, session and outbox run for real.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  const adapter = (config: object) => require('./fake-server').server.answer(config);
  return { ...axios, create: (defaults: object) => axios.create({ ...defaults, adapter }) };
});
jest.mock('socket.io-client', () => ({
  io: (_: string, { auth }: any) => require('./fake-server').server.openSocket(auth.token),
}));
jest.mock('expo-secure-store', () => require('./fake-device').secureStore);
jest.mock('expo-location', () => require('./fake-device').location);
jest.mock('expo-file-system', () => require('./fake-device').fileSystem);
jest.mock('expo-notifications', () => require('./fake-notifications').notifications);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(100),
  };
});

// Animation frames would land outside `act`, so tests run as someone who has asked for less motion.
jest.mock('../src/theme/motion', () => ({
  ...jest.requireActual('../src/theme/motion'),
  useReducedMotion: () => true,
}));

beforeEach(async () => {
  server.reset();
  resetDevice();
  resetTray();
  await AsyncStorage.clear();
});
