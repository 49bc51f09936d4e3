<!doctype html>
<html lang="da">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Feltbog</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #12384a; }
      #root { display: flex; }
      * { scroll-padding: 8px; }
      :focus-visible, input:focus-within { outline: 3px solid #2f8fbf; outline-offset: 2px; }
      /* These fill their frame, which would cut off a ring outside them. */
      main > section:focus-visible, [role="application"]:focus-visible, li :focus-visible { outline-offset: -3px; }
      h1:focus-visible { outline: none; }
      @media (hover: hover) {
        :is(a, button:enabled, [role="radio"]):hover { box-shadow: inset 0 0 0 100vmax #7fa9ba24; }
      }
      /* A low window, as at 400% zoom, has no room for bars that stay put. */
      @media (max-height: 400px) {
        #root main { overflow-y: auto; }
        #root main > section { flex: 1 0 auto; }
      }
    </style>
  </head>
  <body>
    <noscript>Feltbog kræver JavaScript. Feltbog needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
