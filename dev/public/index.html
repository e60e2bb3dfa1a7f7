<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Lastbox</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text input, and lets text shrink in a row. */
      input,
      textarea {
        outline: none;
      }
      [dir='auto'] {
        min-width: 0;
      }
      /* A browser would scroll a sheet's frame to a field that has focus while the sheet slides in. */
      [role='dialog'] {
        overflow: clip !important;
      }
      /* On a phone, a multiline input grows with its text and a long placeholder is truncated. */
      textarea {
        field-sizing: content;
      }
      input {
        text-overflow: ellipsis;
      }
      /* On a phone, a covered screen keeps its layout. With display: none, its list would measure
         every row as 0 high and mount all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
