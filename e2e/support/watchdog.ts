import type { BrowserContext } from '@playwright/test';

/** Fails a test on a console error or a request to a stranger that it did not declare, and on a position in a URL. */
export class Watchdog {
  private readonly errors: string[] = [];
  private readonly requestedOrigins = new Set<string>();
  private readonly expectedErrors: RegExp[] = [];
  private readonly ownOrigins = new Set<string>();

  allowErrors(...patterns: RegExp[]) {
    this.expectedErrors.push(...patterns);
  }

  /** For a post that is taken down while it shows. Any size of its photo may still be on the way. */
  allowLostPhoto({ photoKey }: { photoKey: string }) {
    this.allowErrors(new RegExp(`status of 404.*/media/${photoKey}`));
  }

  /** For a server that the test started. */
  allowOrigin(url: string) {
    this.ownOrigins.add(new URL(url).origin);
  }

  watch(context: BrowserContext) {
    context.on('weberror', (error) => this.errors.push(String(error.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error')
        this.errors.push(`${message.text()} ${message.location().url}`);
    });
    context.on('request', (request) => this.noteRequest(request.url()));
  }

  noteRequest(url: string) {
    if (/[?&](lat|lng)=/.test(url)) this.errors.push(`A position is in ${url}`);
    const address = url.replace(/^ws/, 'http');
    if (address.startsWith('http')) this.requestedOrigins.add(new URL(address).origin);
  }

  get surprises() {
    return [
      ...this.errors.filter((text) => !this.expectedErrors.some((pattern) => pattern.test(text))),
      ...[...this.requestedOrigins]
        .filter((origin) => !this.ownOrigins.has(origin))
        .map((origin) => `A request went to ${origin}`),
    ];
  }
}
