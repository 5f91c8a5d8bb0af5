<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sunsquat</title>
    <link rel="stylesheet" href="/assets/dev/page/fonts.css" />
    <link rel="stylesheet" href="/assets/dev/page/frame.css" />
    <link rel="stylesheet" href="/assets/dev/page/systemScreens.css" />
    <link rel="stylesheet" href="/assets/dev/page/timeWheel.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system">
      <div class="build-status" role="status">
        <h1>Building Sunsquat…</h1>
        <p>The first bundle can take a few minutes.</p>
      </div>
    </div>
    <script>
      async function showBuildError(bundleUrl) {
        const { message } = await (await fetch(bundleUrl)).json();
        const status = document.querySelector(".build-status");
        status.classList.add("failed");
        status.querySelector("h1").textContent = "The build failed";
        // Metro colours its code frame with ANSI escape sequences.
        status.querySelector("p").textContent = message.replace(
          /\x1b\[[\d;]*m/g,
          "",
        );
      }
    </script>
    <script
      defer
      src="/dev/main.bundle?platform=web&dev=true"
      onerror="showBuildError(this.src)"
    ></script>
  </body>
</html>
