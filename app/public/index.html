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
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f5f5;
      }
      #root {
        display: flex;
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
      }
    </style>
  </head>
  <body>
    <noscript>Live Topic Voting needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
