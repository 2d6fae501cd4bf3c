<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src data: blob:; script-src 'self' file: blob: 'wasm-unsafe-eval'; style-src 'self' file: 'unsafe-inline'"
    />
    <title>PDF</title>
    <link rel="stylesheet" href="pdf.css" />
  </head>
  <body>
    <script src="pdf.js"></script>
  </body>
</html>
