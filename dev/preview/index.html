<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Squeaky</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: ShantellSans-Medium;
        src: url('/assets/assets/fonts/ShantellSans-Medium.ttf');
      }
      @font-face {
        font-family: ShantellSans-Bold;
        src: url('/assets/assets/fonts/ShantellSans-Bold.ttf');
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
      }

      /* As on a phone: text is not selectable and inputs grow with their text. */
      body {
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }

      /* As in Yoga: an icon keeps its size in a crowded row. */
      svg {
        flex-shrink: 0;
      }

      /* react-native-web ignores thumbColor on a switch that is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }

      #toast {
        position: fixed;
        inset: auto 24px 120px;
        z-index: 10000;
        width: fit-content;
        margin: auto;
        padding: 10px 16px;
        border-radius: 20px;
        background: #31353c;
        color: white;
        font:
          15px/21px system-ui,
          sans-serif;
        text-align: center;
        pointer-events: none;
      }
      #toast:empty {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="toast" role="status"></div>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
