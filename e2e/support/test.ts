import { test as base, expect } from '@playwright/test';
import { AppServer, type ServerOptions } from './app-server';
import { Device, type DeviceOptions } from './device';
import { Watchdog } from './watchdog';

interface Fixtures {
  serverOptions: ServerOptions;
  server: AppServer;
  watchdog: Watchdog;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use, testInfo) => {
    const server = await AppServer.create(serverOptions);
    await use(server);
    if (testInfo.status !== 'passed') await testInfo.attach('server', { body: server.output });
    await server.remove();
  },

  watchdog: async ({ server }, use) => {
    const watchdog = new Watchdog();
    watchdog.allowOrigin(server.url);
    await use(watchdog);
    expect(watchdog.surprises).toEqual([]);
  },

  openDevice: async ({ browser, server, watchdog }, use, testInfo) => {
    const devices: Device[] = [];
    await use(async (options = {}) => {
      const device = await Device.open(browser, server, watchdog, options);
      devices.push(device);
      return device;
    });
    for (const [index, { page, context }] of devices.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`) });
      }
      await context.close();
    }
  },
});

export { expect };
