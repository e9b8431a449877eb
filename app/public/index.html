<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#BC4B08" />
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f5f5;
      }
      #root {
        display: flex;
      }
      /* Shown until the app has loaded, which takes a while on a slow link. */
      #root:empty::before {
        content: attr(data-name);
        flex: 1;
        align-self: start;
        font:
          700 18px/64px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          sans-serif;
        text-align: center;
        white-space: nowrap;
        overflow: hidden;
        text-overflow: ellipsis;
        color: #fff;
        background: #bc4b08;
      }
      #root:empty::after {
        content: '';
        position: absolute;
        inset: calc(50% - 16px) calc(50% - 16px);
        border: 4px solid #d4570c;
        border-top-color: transparent;
        border-radius: 50%;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::after {
          animation: spin 1s linear infinite;
        }
      }
      @keyframes spin {
        to {
          transform: rotate(1turn);
        }
      }
      /* A covered screen keeps its layout, as on a phone. Under display: none a list measures
         every row as 0 high, mounts them all and loses its scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121113;
        }
        #root:empty::before {
          background: #7a3206;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Live Topic Voting needs JavaScript.</noscript>
    <main id="root" data-name="Live Topic Voting"></main>
  </body>
</html>
