<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F8FB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1322" media="(prefers-color-scheme: dark)" />
    <meta name="referrer" content="no-referrer" />
    <title>PDF to Podcast</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./shell.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="../index.web.js"></script>
  </body>
</html>
