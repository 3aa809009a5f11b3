<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pritchel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/picker.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/settings.js"></script>
    <script src="/canvaskit.js"></script>
    <script type="module" src="/load-bundle.js"></script>
  </body>
</html>
