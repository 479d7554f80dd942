import { sql } from 'drizzle-orm';
import { requireRoomOnDisk } from '../services/media/disk-check';
import { legalPageUrl } from './legal-pages';
import { route } from './route';

export const serverInfoRoutes = [
  route('GET /health', async ({ context }) => {
    await Promise.all([context.db.execute(sql`select 1`), requireRoomOnDisk(context)]);
    return { status: 'ok' as const };
  }),
  route('GET /config', ({ context, context: { config, issuers } }) => ({
    mode: config.APP_MODE,
    publicUrl: context.publicUrl(),
    issuers: issuers.map(({ id, name }) => ({ id, name })),
    paymentsEnabled: config.isDev || config.PAYMENT_MODULE !== undefined,
    pushEnabled: config.PUSH_MODULE !== undefined,
    defaultCurrency: config.DEFAULT_CURRENCY,
    termsUrl: config.TERMS_URL ?? legalPageUrl(context, 'terms'),
    privacyUrl: config.PRIVACY_URL ?? legalPageUrl(context, 'privacy'),
    contactEmail: config.CONTACT_EMAIL ?? null,
  })),
];
