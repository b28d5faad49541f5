<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Rubban preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 40px;
        min-height: 100vh;
        margin: 0;
        background: #d9e0e8;
        color: #16202c;
        font: 14px/1.5 system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0f172a;
        border-radius: 36px;
        background: #0b2545;
        box-shadow: 0 24px 48px #0f172a40;
      }
      aside {
        width: 320px;
        max-height: 100vh;
        overflow-y: auto;
      }
      fieldset {
        display: grid;
        gap: 8px;
        margin: 0 0 12px;
        padding: 12px;
        border: 0;
        border-radius: 12px;
        background: #fff;
      }
      legend {
        float: left;
        font-weight: 600;
      }
      @media (max-width: 480px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Rubban" allow="autoplay; clipboard-write"></iframe>
    <aside>
      <h1>Rubban preview</h1>
      <p>These controls drive the stand-ins for the phone's hardware.</p>
      <div id="controls"></div>
    </aside>
  </body>
</html>
