<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daysack</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        background: #8d9691;
      }
      /* Holds the app at phone width. The transform also confines its fixed-position modals. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws no focus outline around a text field and no permanent scroll bar. */
      input,
      textarea {
        outline: none;
      }
      /* A phone sizes a multiline input to its text. */
      textarea {
        field-sizing: content;
        resize: none;
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone a covered screen keeps its layout. The browser's stack removes it, so a
         covered list would measure every row as 0 high and load all of its pages. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A phone does not draw an inactive tab. The browser only moves it behind the active one. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
