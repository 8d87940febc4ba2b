<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Busbar</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f3f2ee;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1114;
        }
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring on a text field and no permanent scroll bar. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* Focusing a control in a sheet that is still sliding in would scroll the sheet's container. */
      [role="dialog"] > div {
        /* biome-ignore lint/complexity/noImportantStyles: overrides the container's inline style. */
        overflow: clip !important;
      }
      #phone-screen * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <noscript>The Busbar preview needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
