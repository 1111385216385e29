<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Wheel Life</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#fcf7f6, #0f0a0e);
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80808066 transparent;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>Wheel Life needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
