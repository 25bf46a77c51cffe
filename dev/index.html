<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Hitotsu preview</title>
    <link rel="icon" href="/app-icon.svg" />
    <style>
      @font-face {
        font-family: Nunito-Regular;
        src: url(/Nunito-Regular.ttf);
      }
      @font-face {
        font-family: Nunito-SemiBold;
        src: url(/Nunito-SemiBold.ttf);
      }
      @font-face {
        font-family: Nunito-ExtraBold;
        src: url(/Nunito-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: auto;
      }
      /* As on a phone: fields have no focus ring, and multiline fields grow with their text. */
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
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
