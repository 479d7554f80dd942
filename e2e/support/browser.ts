import { findProgram } from '../../backend/test/support/services/program';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Europe/Berlin',
};

/** The installed Chromium with a fake camera, and none of its own traffic. */
export function launchOptions(extraFlags: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--use-fake-device-for-media-stream',
      ...extraFlags,
    ],
  };
}
