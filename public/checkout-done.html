<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Go back to the app</title>
    <style>
      body {
        max-width: 24rem;
        margin: 20vh auto;
        padding: 16px;
        background: #0b0d12;
        color: #f3f5f9;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      h1,
      h2 {
        margin: 32px 0 8px;
        font-size: 1.375rem;
      }
      p {
        margin: 0;
        color: #98a1b3;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Go back to the app</h1>
      <p>You can close this page. If you paid, Pro starts there in a moment.</p>
      <h2 lang="es">Vuelve a la app</h2>
      <p lang="es">Puedes cerrar esta página. Si pagaste, Pro se activará allí en un momento.</p>
    </main>
  </body>
</html>
