<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nowish preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/layout.css" />
    <link rel="stylesheet" href="./panel/controls.css" />
    <link rel="stylesheet" href="./panel/phone.css" />
    <script type="module" src="./panel/main.tsx"></script>
  </head>
  <body>
    <div id="panel"></div>
  </body>
</html>
