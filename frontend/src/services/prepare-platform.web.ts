import { keepDevKeyFrom } from './api/dev-key';
import { onAppActive } from './app-state';

/** The worker downloads the whole app, which must not slow the first screen's photos. */
const WORKER_DELAY_MS = 3000;

async function installWorker(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const registration = await navigator.serviceWorker.ready;
  // An installed app can stay open for days, and browsers look for a release only as a page loads.
  onAppActive(() => registration.update().catch(() => undefined));
}

export function preparePlatform(): void {
  keepDevKeyFrom(window.location.search);
  // Browsers have workers only over HTTPS and on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => installWorker().catch(console.warn), WORKER_DELAY_MS);
}
