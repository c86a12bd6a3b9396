<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title></title>
  </head>
  <body>
    <noscript><aside>Turn on JavaScript to search, sign in or start a car.</aside></noscript>
    <div id="root"></div>
  </body>
</html>
