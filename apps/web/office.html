<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Office</title>
    <script type="module" src="./src/office/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>The office needs JavaScript.</noscript>
  </body>
</html>
