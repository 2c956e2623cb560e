<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Scheduling and time clock for field teams" />
    <meta name="theme-color" content="#F2F3F6" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <noscript>Timesheet Planning needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
