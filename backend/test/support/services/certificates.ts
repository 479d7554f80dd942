import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { findProgram } from './program';

/** A private authority, and its certificate for this machine. Each is the path of a PEM file. */
export function useCertificates() {
  const cwd = mkdtempSync(join(tmpdir(), 'nightlife-tls-'));
  afterAll(() => rmSync(cwd, { recursive: true }));
  const issue = (options: string) =>
    execFileSync(
      findProgram('openssl'),
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 ${options}`.split(
        /\s+/,
      ),
      { cwd, stdio: 'pipe' },
    );
  issue('-subj /CN=authority -keyout ca-key.pem -out ca.pem');
  issue(`-subj /CN=localhost -keyout key.pem -out cert.pem -CA ca.pem -CAkey ca-key.pem
    -addext basicConstraints=CA:FALSE -addext subjectAltName=DNS:localhost,IP:127.0.0.1,IP:0.0.0.0`);
  return { ca: join(cwd, 'ca.pem'), cert: join(cwd, 'cert.pem'), key: join(cwd, 'key.pem') };
}
