<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0069D9" />
    <meta
      name="description"
      content="Find and sell used kite, wing and foil gear near your spot."
    />
    <title>Kite Gear</title>
    <link rel="icon" type="image/svg+xml" href="../assets/icon.svg" />
  </head>
  <body>
    <noscript>Kite Gear needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
