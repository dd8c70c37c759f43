<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Jeda preview</title>
    <style>
      body {
        margin: 0;
        padding: 24px;
        display: flex;
        gap: 32px;
        justify-content: center;
        align-items: flex-start;
        background: #e9e6ee;
        font:
          14px Roboto,
          system-ui,
          sans-serif;
      }
      iframe {
        position: sticky;
        top: 24px;
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 64px);
        border: 8px solid #1c1b1f;
        border-radius: 32px;
      }
      #panel {
        max-width: 680px;
        columns: 300px;
      }
      fieldset {
        margin: 0 0 12px;
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
        break-inside: avoid;
        border: 0;
        border-radius: 12px;
        padding: 12px;
        background: #fff;
      }
      legend {
        float: left;
        width: 100%;
        font-weight: 600;
      }
      fieldset p {
        width: 100%;
        margin: 0;
        color: #49454f;
      }
      button,
      select,
      input {
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="/"></iframe>
    <div id="panel"></div>
  </body>
</html>
