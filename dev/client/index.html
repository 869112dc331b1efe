<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1c1f20" />
    <title>Ripieno</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./web.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
