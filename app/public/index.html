<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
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
      #root:empty::before {
        content: "";
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #e4e4e7;
        border-top-color: #fa6205;
        border-radius: 50%;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::before {
          animation: turn 1s linear infinite;
        }
      }
      /* Paper's switch slides by a transition that no prop turns off. */
      @media (prefers-reduced-motion: reduce) {
        [role="switch"] * {
          transition-duration: 0s !important;
        }
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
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
