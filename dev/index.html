<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Paintloupe preview</title>
    <link rel="icon" href="../assets/icon/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./frame/frame.css" />
    <link rel="stylesheet" href="./frame/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./frame/main.js"></script>
  </body>
</html>
