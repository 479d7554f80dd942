import type { Point } from '@nightlife/contract/rules/distance';
import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';
import type { Person } from '../../backend/test/support/person';
import type { AppServer } from './app-server';
import { storageOf } from './signed-in';
import { recordToasts } from './toasts';
import type { Watchdog } from './watchdog';

const API = '**/api/**';

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in. Each device gets a session of its own. */
  person?: Person;
  /** Where the device is. Left out, location is denied. */
  at?: Point & { accuracy?: number };
  path?: string;
  /** The notch and the home bar, in points. */
  safeArea?: { top: number; bottom: number };
}

/**
 * A frame that the app sent in time can come back from the relay after the server has hung up, and
 * Chromium would log that as an error. The app's own socket is Playwright's, which this leaves alone.
 */
function dropLateFrames() {
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function (frame) {
    if (this.readyState < this.CLOSING) send.call(this, frame);
  };
}

/** One phone: a browser context with its own storage, position and network. */
export class Device {
  page!: Page;
  /** The frames of all its sockets so far. */
  readonly sent: string[] = [];
  readonly received: string[] = [];
  private socketIsBlocked = false;
  private toServer?: WebSocketRoute;
  /** Far above the ids of the app's own acknowledgements. */
  private acknowledgementId = 1_000_000;
  private readonly sockets = new Set<WebSocketRoute>();

  private constructor(
    readonly context: BrowserContext,
    private readonly watchdog: Watchdog,
    private readonly safeArea: DeviceOptions['safeArea'],
  ) {}

  static async open(
    browser: Browser,
    server: AppServer,
    watchdog: Watchdog,
    options: DeviceOptions,
  ) {
    const { person, at, path, safeArea, ...contextOptions } = options;
    const context = await browser.newContext({
      baseURL: server.url,
      storageState: person && (await storageOf(server, person.email)),
      geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: at.accuracy ?? 20 },
      permissions: at ? ['camera', 'geolocation'] : ['camera'],
      // A worker would answer for the app's files, out of reach of a test's routes.
      serviceWorkers: 'block',
      ...contextOptions,
    });
    watchdog.watch(context);
    const device = new Device(context, watchdog, safeArea);
    await context.addInitScript(dropLateFrames);
    await context.addInitScript(recordToasts);
    await context.routeWebSocket(/./, (socket) => device.relay(socket));
    await device.relaunch(path);
    return device;
  }

  private relay(socket: WebSocketRoute) {
    this.watchdog.noteRequest(socket.url());
    if (this.socketIsBlocked) return void socket.close();
    const server = (this.toServer = socket.connectToServer());
    socket.onMessage((frame) => {
      this.sent.push(frame.toString());
      server.send(frame);
    });
    server.onMessage((frame) => {
      this.received.push(frame.toString());
      socket.send(frame);
    });
    this.sockets.add(socket);
  }

  /** Waits until the server has the latest watch. The app asks for no answer, so this repeats it. */
  async confirmWatch() {
    const watch = this.sent.findLast((frame) => frame.includes('["screens.watch",'))!;
    const id = this.acknowledgementId++;
    this.toServer!.send(`42${id}${watch.slice(watch.indexOf('['))}`);
    await expect.poll(() => this.received).toContain(`43${id}[{"ok":true}]`);
  }

  /** Kills the app and opens it again. Storage stays. */
  async relaunch(path = '/') {
    await this.page?.close();
    this.sockets.clear();
    this.page = await this.context.newPage();
    if (this.safeArea) {
      const session = await this.context.newCDPSession(this.page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: this.safeArea });
    }
    await this.page.goto(path);
    return this.page;
  }

  async dropSocket() {
    this.socketIsBlocked = true;
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
  }

  restoreSocket() {
    this.socketIsBlocked = false;
  }

  /** The server is out of reach, but the app's own files still load, as they would on a phone. */
  async goOffline() {
    this.watchdog.allowErrors(/ERR_INTERNET_DISCONNECTED/);
    await this.context.route(API, (route) => route.abort('internetdisconnected'));
    await this.dropSocket();
  }

  async goOnline() {
    await this.context.unroute(API);
    this.restoreSocket();
  }
}
