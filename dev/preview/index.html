<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sheaf</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'MaterialDesignIcons';
        src: url('/MaterialDesignIcons.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        text-rendering: geometricPrecision;
        overflow: hidden;
      }
      body,
      #root {
        display: flex;
        flex-direction: column;
      }
      #root {
        flex: 1;
        min-height: 0;
      }
      /* A phone draws no focus ring on text fields, and hides a decorative view completely. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      [aria-hidden='true'] input[type='checkbox'] {
        display: none;
      }
      /* On a phone a sheet mounts with its content. Here it is empty for a frame, and must not take the focus yet. */
      body > div:not(:has([role='button'])) {
        visibility: hidden;
      }
      /* On a phone, a detached screen keeps its layout. Rows that measured zero would make a list render them all. */
      #root div[style*='display: none'] {
        display: flex !important;
      }
      #root div[style*='display: none'],
      #root div[style*='display: none'] * {
        visibility: hidden !important;
      }
      #controls {
        display: flex;
        flex-wrap: wrap;
        gap: 4px 16px;
        padding: 6px 12px;
        background: #12131a;
        color: #eceef5;
        font: 12px Inter-Regular;
      }
      @media (max-width: 699px) {
        #controls {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="controls" aria-label="Simulated device"></aside>
    <script src="/dev/preview/main.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
