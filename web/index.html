<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Runs an orchestra, band or choir, and connects musicians." />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1c1f20" />
    <title>Ripieno</title>
    <link rel="icon" type="image/svg+xml" href="./favicon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-180.png" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Ripieno needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
