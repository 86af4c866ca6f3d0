<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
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
        overscroll-behavior: none;
        background: #fff;
        -webkit-text-size-adjust: 100%;
        /* No Japanese line begins with a small kana or ー. */
        line-break: strict;
      }
      #root {
        display: flex;
      }
      [data-drag] {
        touch-action: none;
        user-select: none;
        -webkit-user-select: none;
      }
      /* It scrolls itself. The browser would scroll a hidden overflow to whatever has the focus. */
      [data-clipped] {
        overflow: clip !important;
      }
      [data-moving] {
        will-change: transform;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1a1a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This page needs JavaScript. このページには JavaScript が必要です。</noscript>
    <div id="root"></div>
  </body>
</html>
