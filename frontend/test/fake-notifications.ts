type Permission = 'unasked' | 'granted' | 'refused';

function freshTray() {
  return {
    permission: 'granted' as Permission,
    /** What the user answers when asked. */
    answer: 'granted' as Permission,
    channels: [] as string[],
    shown: [] as any[],
    lastTap: null as any,
    tapListeners: new Set<(response: any) => void>(),
  };
}

/** The phone's notification tray. */
export const tray = freshTray();

export function resetTray() {
  Object.assign(tray, freshTray());
}

export function tapNotification(request: object) {
  tray.lastTap = { notification: { request } };
  tray.tapListeners.forEach((listener) => listener(tray.lastTap));
}

// As on Android 13, the status says "denied" even before anyone was asked.
const permission = async () => ({
  status: tray.permission === 'granted' ? 'granted' : 'denied',
  granted: tray.permission === 'granted',
  canAskAgain: tray.permission !== 'refused',
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: permission,
  requestPermissionsAsync: jest.fn(() => {
    tray.permission = tray.answer;
    return permission();
  }),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'native-token' })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id: string) => void tray.channels.push(id),
  scheduleNotificationAsync: async (request: object) => void tray.shown.push(request),
  getPresentedNotificationsAsync: async () => tray.shown.map((request) => ({ request })),
  async dismissNotificationAsync(identifier: string) {
    tray.shown = tray.shown.filter((request) => request.identifier !== identifier);
  },
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
  addNotificationResponseReceivedListener(listener: (response: any) => void) {
    tray.tapListeners.add(listener);
    return { remove: () => tray.tapListeners.delete(listener) };
  },
};
