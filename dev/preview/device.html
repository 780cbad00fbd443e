<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nowish</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./device/device.css" />
    <script type="module" src="./device/main.tsx"></script>
  </head>
  <body>
    <div id="app"></div>
  </body>
</html>
