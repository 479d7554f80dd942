import { LINK_FOLDERS } from '@nightlife/contract/rules/shared-links';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

/** What iOS and Android fetch before they let the operator's app open this server's links. */
export function serveAppAssociations(app: FastifyInstance, config: Config): void {
  if (config.IOS_APP_IDS.length > 0) {
    const components = [...LINK_FOLDERS.keys()].map((folder) => ({ '/': `/${folder}/*` }));
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: config.IOS_APP_IDS, components }] },
    }));
  }
  if (config.ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_PACKAGE,
          sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
