<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Text in a row shrinks below its longest word, as it does on a phone. */
      :where([dir='auto']) {
        min-width: 0;
      }
      /* A multiline TextInput grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web also gives a list's style to its RefreshControl, which doubles a flip. */
      div:has(> [data-testid='comment-list']) {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
