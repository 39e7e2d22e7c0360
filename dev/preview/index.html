<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <title>Hoodpin preview</title>
  </head>
  <body>
    <iframe src="./app.html" title="Hoodpin" allow="clipboard-write"></iframe>
    <aside id="control-panel"></aside>
  </body>
</html>
