import { productName } from '@live-topic-voting/contract';
import escape from 'escape-html';
import express, { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { webBuildFolder } from '~/bundled-paths';
import type { Context } from '~/lib/context';
import { nameOnPages, readCommunity } from '~/services/community/settings';

/** The web build keeps its token in the browser's storage, so no foreign script may ever run. */
export function pageSecurity({ config }: Context): RequestHandler {
  const { EXPO_PUBLIC_SENTRY_DSN: dsn, PUBLIC_URL } = config;
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web writes its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        connectSrc: ["'self'", ...(dsn ? [new URL(dsn).origin] : [])],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
}

/** The page says the product's name wherever the community's belongs. */
function appPage(context: Context): RequestHandler {
  return async (_, response) => {
    const page = await readFile(join(webBuildFolder, 'index.html'), 'utf8');
    const name = escape(await nameOnPages(context));
    response.set('cache-control', 'no-cache').send(page.replaceAll(productName, () => name));
  };
}

/** What a browser installs the web app by. */
function manifest(context: Context): RequestHandler {
  return async (_, response) => {
    const { name, about } = await readCommunity(context);
    response
      .set('cache-control', 'no-cache')
      .type('application/manifest+json')
      .json({
        id: '/app/',
        name: name ?? productName,
        description: about ?? undefined,
        start_url: '/app/',
        scope: '/app/',
        display: 'standalone',
        theme_color: '#BC4B08',
        background_color: '#F6F5F5',
        icons: [192, 512].map((size) => ({
          src: `/app/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      });
  };
}

/** The app's web build. A path with no extension is one of its screens, and gets its page. */
export function webApp(context: Context): Router {
  // Sends the copies that the build compressed. Compressing for each visitor takes megabytes each.
  const hashedFiles = expressStaticGzip(webBuildFolder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  return Router()
    .use(pageSecurity(context))
    .get(['/_expo/*file', '/assets/*file'], hashedFiles)
    .get('/manifest.webmanifest', manifest(context))
    .use(express.static(webBuildFolder, { index: false }))
    .get(/^[^.]*$/, appPage(context));
}
