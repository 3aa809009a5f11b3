<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Pritchel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <p class="notice">This device is now open in another tab. You can close this one.</p>
  </body>
</html>
