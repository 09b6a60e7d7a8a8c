<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#2563EB" />
    <title>Lastspan demo</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <script type="module" src="/main.ts"></script>
  </head>
  <body>
    <aside id="demo-panel" aria-label="Demo controls">
      <details>
        <summary>Test logins</summary>
        <ul></ul>
      </details>
      <output></output>
      <select aria-label="Fault">
        <option value="">No fault</option>
        <optgroup label="Writes" data-writes-only>
          <option value="forbidden">403 No permission</option>
          <option value="conflict">409 Conflict</option>
          <option value="internal_error">500 Server error</option>
          <option value="lost_reply">Lost reply</option>
        </optgroup>
        <optgroup label="Every request">
          <option value="network_error">Dead zone</option>
          <option value="timeout">Timeout</option>
          <option value="unauthorized">401 Signed out</option>
        </optgroup>
      </select>
    </aside>
    <div id="root"></div>
  </body>
</html>
