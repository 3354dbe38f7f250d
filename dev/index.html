<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <!-- NativeWind reads its flags from this stylesheet at startup, so it must load before the script. -->
    <link rel="stylesheet" href="/preview/phone.css" />
    <title>Placard preview</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
