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
      :focus-visible { outline: 3px solid #2f8fbf; outline-offset: 2px; }
    </style>
  </head>
  <body>
    <noscript>Feltbog kræver JavaScript. Feltbog needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
