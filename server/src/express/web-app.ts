import express, { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { webBuildFolder } from '~/bundled-paths';
import type { Context } from '~/lib/context';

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
    .use(express.static(webBuildFolder))
    .get(/^[^.]*$/, (_, response) => response.sendFile('index.html', { root: webBuildFolder }));
}
