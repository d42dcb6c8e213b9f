<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#000000" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icons/apple-touch.png" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Black until the theme is known, as on a phone's splash screen: a white flash hurts. */
      html {
        background: #000;
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        overflow: hidden;
      }
      dialog[open] {
        all: unset;
        position: fixed;
        inset: 0;
        display: flex;
      }
      :focus-visible:not(h1) {
        outline-style: solid;
        outline-width: 3px !important;
        outline-color: var(--focus-ring) !important;
        outline-offset: 1px !important;
      }
      /* A title takes the focus only so that a screen reader says it. */
      h1 {
        outline: none;
      }
      /* Or a change of text size would scroll its own buttons from under the finger. */
      * {
        overflow-anchor: none;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #ff0">This calculator needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
