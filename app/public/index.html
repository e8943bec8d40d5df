<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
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
        background: #e8e3ef;
        font-synthesis: none;
      }
      #root {
        display: flex;
        margin: 0 auto;
        overflow: hidden;
        background: #fbf7ff;
      }
      /* Fields draw their own focus edge. */
      input,
      textarea {
        outline: none;
      }
      @media (hover: hover) and (min-width: 500px) {
        #root {
          max-width: 410px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
