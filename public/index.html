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
    <meta name="theme-color" content="#F7F5EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#11151F" media="(prefers-color-scheme: dark)" />
    <script>
      // A saved choice applies before the app has loaded, so the page never flashes.
      try {
        const { appearance = 'device' } = JSON.parse(localStorage.getItem('settings'));
        document.documentElement.dataset.appearance = appearance;
      } catch {
        // Nothing is saved, so the page follows the device.
      }
    </script>
    <style>
      :root {
        color-scheme: only light;
        --page: #f7f5ef;
        --ring: #1b2437;
        --outer-ring: #ffe08a;
      }
      :root[data-appearance='dark'] {
        color-scheme: dark;
        --page: #11151f;
        --ring: #f1f3f8;
        --outer-ring: #b07d0a;
      }
      @media (prefers-color-scheme: dark) {
        :root:not([data-appearance='light']) {
          color-scheme: dark;
          --page: #11151f;
          --ring: #f1f3f8;
          --outer-ring: #b07d0a;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* Two rings, so that focus shows on dark buttons and on pale ones. */
      :focus-visible {
        outline: 3px solid var(--ring);
        outline-offset: -2px;
      }
      button:focus-visible,
      [role='radio']:focus-visible {
        box-shadow: 0 0 0 4px var(--outer-ring);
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
