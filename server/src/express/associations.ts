import { Router } from 'express';
import type { Config } from '~/lib/config';

/** The files by which iOS and Android let the app open this site's links and use its passkeys. */
export function associationFiles({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config): Router {
  const router = Router();

  if (APP_ID && APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
    const association = {
      applinks: { details: [{ appIDs: apps, components: [{ '/': '/t/*' }] }] },
      webcredentials: { apps },
    };
    router.get('/apple-app-site-association', (_, response) => response.json(association));
  }

  if (APP_ID && ANDROID_CERT_SHA256.length > 0) {
    const statement = {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    };
    router.get('/assetlinks.json', (_, response) => response.json([statement]));
  }
  return router;
}
