<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-ui"></div>
    <template id="phone-frame">
      <main class="frame-layout">
        <nav aria-label="Preview scenarios">
          <h1>Vedic Timing</h1>
          <p>
            A browser preview of the phone app. Pickers, notifications and sharing are stand-ins for
            the phone’s own.
          </p>
          <h2>Erase this preview and start with</h2>
          <a href="/">A fresh install</a>
          <a href="/?sample=full&amp;notifications=granted">A sample chart, plans and journal</a>
          <a href="/?sample=unknown-time">An unknown birth time</a>
        </nav>
        <div class="phone"><iframe title="Vedic Timing"></iframe></div>
      </main>
    </template>
    <template id="startup-error">
      <main class="startup-error">
        <h1>The preview could not start</h1>
        <pre role="alert"></pre>
        <p>The URL parameters are listed in docs/preview.md.</p>
        <a href="/" target="_top">Open without parameters</a>
      </main>
    </template>
  </body>
</html>
