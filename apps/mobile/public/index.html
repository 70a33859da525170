<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121212" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A pull at the top of a form would otherwise reload the page. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      progress {
        margin: auto;
        accent-color: gray;
      }
    </style>
  </head>
  <body>
    <noscript>Turn JavaScript on to use this app.</noscript>
    <div id="root"><progress aria-label="Loading"></progress></div>
  </body>
</html>
