<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tapsheet preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: dark;
        font:
          14px system-ui,
          sans-serif;
        accent-color: #62c268;
      }
      body,
      p {
        margin: 0;
      }
      main {
        display: flex;
        height: 100vh;
        background: #45484d;
      }
      aside {
        display: flex;
        flex: none;
        flex-direction: column;
        gap: 6px;
        width: 240px;
        padding: 16px;
        overflow: auto;
        background: #1c1c1c;
      }
      section {
        display: flex;
        flex: 1;
        padding: 16px;
        overflow: auto;
      }
      iframe {
        flex: none;
        margin: auto;
        border: 0;
        border-radius: 20px;
        background: #000;
      }
      h1 {
        margin: 0 0 6px;
        font-size: 17px;
      }
      h2 {
        margin: 12px 0 0;
        font-size: 13px;
        color: #62c268;
      }
      small {
        color: #a6a6a6;
      }
      p code {
        user-select: all;
      }
      button,
      select,
      .row input {
        min-width: 0;
        padding: 8px;
        border: 0;
        border-radius: 8px;
        background: #303030;
        font: inherit;
        text-align: left;
      }
      .row {
        display: flex;
        gap: 6px;
      }
      .row button {
        flex: 1 0 auto;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <script src="/dev/preview/panel-entry.bundle?platform=web"></script>
  </body>
</html>
