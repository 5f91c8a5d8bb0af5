<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunsquat preview</title>
    <link rel="icon" href="/assets/dev/page/favicon.svg" />
    <link rel="stylesheet" href="/assets/dev/page/fonts.css" />
    <link rel="stylesheet" href="/assets/dev/page/index.css" />
    <link rel="stylesheet" href="/assets/dev/page/panel.css" />
  </head>
  <body>
    <main>
      <iframe title="Phone" src="/assets/dev/page/frame.html"></iframe>
    </main>
    <div id="panel"></div>
  </body>
</html>
