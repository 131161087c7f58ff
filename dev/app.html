<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Paintloupe</title>
    <link rel="icon" href="../assets/icon/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./app/app.css" />
  </head>
  <body>
    <div id="root"></div>

    <dialog id="gallery" aria-label="Photo library">
      <form method="dialog">
        <header>
          <h2>Photos</h2>
          <button value="">Cancel</button>
        </header>
        <div class="photos">
          <button value="daylight">
            <img src="../test/fixtures/images/knight.jpg" alt="" />
            Knight in daylight
          </button>
          <button value="warmLamp">
            <img src="../test/fixtures/images/knight-warm-lamp.jpg" alt="" />
            Knight under a warm lamp
          </button>
        </div>
        <button value="file" class="wide">Choose a file…</button>
      </form>
    </dialog>

    <dialog id="system-settings" aria-label="System settings">
      <form method="dialog">
        <header>
          <h2>System settings</h2>
          <button>Done</button>
        </header>
        <p>A phone opens its own settings here. In the preview, use the permission switches.</p>
      </form>
    </dialog>

    <script type="module" src="./app/main.js"></script>
  </body>
</html>
