<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- The browser itself refuses any request to another origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f5ef;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that focus shows on dark buttons and on pale ones. */
      :focus-visible {
        outline: 3px solid #1b2437;
        outline-offset: -2px;
      }
      button:focus-visible,
      [role='radio']:focus-visible {
        box-shadow: 0 0 0 4px #ffe08a;
        z-index: 1;
      }
      /* A field thickens its own box. */
      input:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* The sum keeps focus all through typing, so its ring is quieter. */
      [role='img']:focus-visible {
        outline: 2px solid #6f8fe8;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Sumlight needs JavaScript.</p>
      <p lang="mi">Me whai JavaScript a Sumlight.</p>
      <p lang="de">Sumlight braucht JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
