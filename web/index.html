<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#2563EB" />
    <title>Lastspan</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <script type="module" src="/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <main id="https-required" hidden>
      <p>Open Lastspan at its https:// address.</p>
      <p lang="es">Abre Lastspan en su dirección https://.</p>
      <p lang="pt-BR">Abra o Lastspan no endereço https://.</p>
    </main>
  </body>
</html>
