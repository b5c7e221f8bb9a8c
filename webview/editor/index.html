<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; font-src data:; img-src data: blob:; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Markdown editor</title>
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="editor.css" />
  </head>
  <body>
    <script src="editor.js"></script>
  </body>
</html>
