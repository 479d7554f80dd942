import { createHash } from 'node:crypto';
import type { DevicePlatform } from '@nightlife/contract/enums';
import { and, desc, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { devices } from '../../db/schema/notifications';
import { isForeignKeyViolation, unauthorized } from '../../errors';

const DEVICES_PER_USER = 10;

const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** A device belongs to whoever registered it last, so a shared phone alerts one account. */
export async function registerDevice(
  { db, clock }: Context,
  { userId, sessionId }: { userId: string; sessionId: string },
  { token, platform }: { token: string; platform: DevicePlatform },
): Promise<void> {
  const registration = { userId, sessionId, platform, registeredAt: clock.now() };
  await db
    .insert(devices)
    .values({ tokenHash: hashToken(token), token, ...registration })
    .onConflictDoUpdate({ target: devices.tokenHash, set: registration })
    .catch((error: unknown) => {
      // The session can end after the request was let in.
      throw isForeignKeyViolation(error) ? unauthorized() : error;
    });

  const ofViewer = eq(devices.userId, userId);
  const newest = db
    .select({ tokenHash: devices.tokenHash })
    .from(devices)
    .where(ofViewer)
    .orderBy(desc(devices.registeredAt))
    .limit(DEVICES_PER_USER);
  await db.delete(devices).where(and(ofViewer, notInArray(devices.tokenHash, newest)));
}

export async function forgetDevices(
  context: Context,
  userId: string,
  tokens: string[],
): Promise<void> {
  if (tokens.length === 0) return;
  await context.db
    .delete(devices)
    .where(and(eq(devices.userId, userId), inArray(devices.tokenHash, tokens.map(hashToken))));
}

/** Any of them may be the one that is signing out. The others register again at their next launch. */
export async function forgetDevicesWithNoSession(context: Context, userId: string): Promise<void> {
  await context.db
    .delete(devices)
    .where(and(eq(devices.userId, userId), isNull(devices.sessionId)));
}
