<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stepwell</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #8b9693;
      }

      /* The app at the width of a large phone. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }

      /* A phone's inputs have no focus ring, and a multiline one grows with its text. */
      input,
      textarea {
        outline: none;
      }

      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
