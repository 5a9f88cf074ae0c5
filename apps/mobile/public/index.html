<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Social Gym</title>
    <meta name="description" content="Log your lifts, beat last time and climb the leaderboard." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F6F8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1B2A" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4f6f8;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The router takes a covered screen out of the layout. Its lists would then measure as
         empty, lose their place and load page after page. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1b2a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Social Gym needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
