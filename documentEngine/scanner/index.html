<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src data: blob:; script-src 'self' file: blob: 'wasm-unsafe-eval'"
    />
    <title>Scanner</title>
  </head>
  <body>
    <script src="scanner.js"></script>
  </body>
</html>
