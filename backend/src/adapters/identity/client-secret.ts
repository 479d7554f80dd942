import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import type { IssuerSettings } from '../../config';
import { OperatorError } from '../../errors';

export type SecretSource = (audience: string) => Promise<string>;

function readSigningKey(file: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(file));
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1')
      throw new Error('another kind of key');
    return key;
  } catch (error) {
    throw new OperatorError(
      `OIDC_ISSUERS: ${file} must hold a P-256 private key as PEM (${(error as Error).message}).`,
    );
  }
}

/** Null for a public client. A signed secret is made anew for each use, so none ever runs out. */
export function secretSourceOf(settings: IssuerSettings): SecretSource | null {
  const { clientId, clientSecret, clientKey } = settings;
  if (!clientKey) return clientSecret ? async () => clientSecret : null;
  const key = readSigningKey(clientKey.file);
  return (audience) =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: clientKey.keyId })
      .setIssuer(clientKey.issuer)
      .setSubject(clientId)
      .setAudience(audience)
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(key);
}
