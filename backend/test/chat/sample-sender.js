/** A push module whose service is a list in memory. A token's name says how the service answers. */
const service = (globalThis.samplePushService ??= { isDown: false, delivered: [] });

export default function createSender() {
  return {
    async send({ notification, devices }) {
      if (service.isDown) throw new Error('The push service is down.');
      const tokens = devices.filter(({ platform }) => platform !== 'web').map(({ token }) => token);
      const accepted = tokens.filter((token) => !token.startsWith('dead'));
      service.delivered.push(...accepted.map((token) => ({ token, notification })));
      return { accepted, unregistered: tokens.filter((token) => token.startsWith('dead')) };
    },
  };
}

export const testDevices = {
  working: { token: 'working-phone', platform: 'ios' },
  unregistered: { token: 'dead-phone', platform: 'android' },
  received: async () =>
    service.delivered
      .filter(({ token }) => token === 'working-phone')
      .map(({ notification }) => notification),
};
