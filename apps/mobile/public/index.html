<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Crewgrid</title>
    <style>
      /* react-native-web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The splash screen, shown until the bundle and the fonts have loaded. */
      #root:empty {
        background: #0f172a url("/logo.svg") center / 56px no-repeat;
      }
      #root:empty::after {
        content: "Loading Crewgrid…";
        margin: auto;
        padding-top: 104px;
        color: #b4bcc8;
        font:
          15px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Crewgrid needs JavaScript. Turn it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>
