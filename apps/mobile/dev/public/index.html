<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Recado preview</title>
    <style>
      html, body, #root { height: 100% }
      body { overflow: hidden; margin: 0; background: #a3a3a3 }
      #root { display: flex; overflow: hidden; max-width: 430px; margin: 0 auto }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea { field-sizing: content }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
