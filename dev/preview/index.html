<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pelletry</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        font-weight: 100 900;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        font-weight: 100 900;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        font-weight: 100 900;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        font-weight: 100 900;
        src: url(/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        font-weight: 100 900;
        src: url(/fonts/Inter-ExtraBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        font-weight: 100 900;
        src: url(/fonts/MaterialDesignIcons.ttf);
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      /* Phones draw no focus ring in a text field and reserve no width for a scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      .date-picker {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: rgb(0 0 0 / 45%);
      }
      .date-picker form {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 12px;
        width: min(320px, 100vw - 64px);
        padding: 16px;
        border-radius: 24px;
        background: light-dark(#fff, #181c33);
      }
      .date-picker :is(input, button) {
        min-width: 0;
        min-height: 54px;
        padding: 0 16px;
        border: 0;
        border-radius: 15px;
        background: light-dark(#e7e9f1, #252a47);
        color: light-dark(#171a2e, #f1f2f9);
        font: 16px Inter-SemiBold;
      }
      .date-picker input {
        grid-column: span 2;
      }
      .date-picker [type='submit'] {
        background: light-dark(#111a4a, #f6d9a0);
        color: light-dark(#fff, #111a4a);
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web&amp;dev=true"></script>
  </body>
</html>
