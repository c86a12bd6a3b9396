<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#1C1C1E" />
    <meta
      name="description"
      content="Subscribe to a car by the month, with warranty, maintenance and roadside help included. Return it any time with five days' notice."
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f4f4f5;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #c2410c;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to browse cars.</noscript>
    <div id="root"></div>
  </body>
</html>
