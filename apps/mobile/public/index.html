<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script src="/warm-up.js" async></script>
  </head>
  <body>
    <noscript>Placecard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
