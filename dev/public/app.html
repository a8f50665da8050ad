<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tapsheet</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: NotoSans-Regular;
        src: url('/assets/assets/fonts/NotoSans-Regular.ttf');
      }
      @font-face {
        font-family: NotoSans-Medium;
        src: url('/assets/assets/fonts/NotoSans-Medium.ttf');
      }
      @font-face {
        font-family: NotoSans-Bold;
        src: url('/assets/assets/fonts/NotoSans-Bold.ttf');
      }
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
        height: 100vh;
      }
      dialog {
        pointer-events: auto;
      }
    </style>
  </head>
  <body>
    <script src="/dev/preview/app-entry.bundle?platform=web"></script>
  </body>
</html>
