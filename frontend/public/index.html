<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0A0A0F" />
    <meta name="description" content="See where the night is happening." />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0f;
        color: #fff;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #252530 transparent;
      }
      /* As on a phone, a long word breaks before it pushes its text out of the box. */
      body [dir='auto'],
      body [dir='auto'] span {
        overflow-wrap: anywhere;
      }
      input {
        text-overflow: ellipsis;
      }
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
      /* A control's photo or gradient would be painted over its own outline. */
      [role]:not([role='dialog']):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        z-index: 1;
        border: 2px solid #fff;
        border-radius: inherit;
        pointer-events: none;
      }
      /* Their caret shows the focus. */
      input:not([type='date'], [type='time']):focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Nightlife needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
