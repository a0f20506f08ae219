<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wattleway preview</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <!-- A popover is drawn in the top layer, so the phone-shaped body does not clip it. -->
    <aside id="controls" popover="manual" aria-label="Preview controls"></aside>
  </body>
</html>
