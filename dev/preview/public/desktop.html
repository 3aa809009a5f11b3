<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pritchel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/desktop.css" />
  </head>
  <body>
    <iframe id="phone" title="Pritchel"></iframe>
    <!-- The page inside the iframe renders the panel here, so that the panel shares its stand-ins. -->
    <aside id="panel" aria-label="Preview controls"></aside>
    <script>
      if (matchMedia('(width < 760px)').matches) location.replace(`/preview${location.search}`);
      else document.getElementById('phone').src = `/preview${location.search}`;
    </script>
  </body>
</html>
