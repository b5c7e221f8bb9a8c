<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; font-src data:; img-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <title>First page</title>
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="export.css" />
  </head>
  <body>
    <script src="export.js"></script>
  </body>
</html>
