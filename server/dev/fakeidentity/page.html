<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test identification</title>
    <style>
      body { font: 16px/1.5 system-ui, sans-serif; margin: 0 auto; max-width: 28rem; padding: 16px; background: #f5f6f8; color: #16181d; }
      h1 { font-size: 22px; margin-bottom: 0; }
      h2 { font-size: 17px; margin-top: 24px; }
      p, small { color: #5b616e; }
      button, input { box-sizing: border-box; width: 100%; min-height: 48px; margin-bottom: 8px; padding: 8px 16px; border: 1px solid #e4e6eb; border-radius: 12px; background: #fff; color: inherit; font: inherit; }
      .person { text-align: left; }
      .primary { background: #111113; color: #fff; font-weight: 600; }
      small { display: block; }
    </style>
  </head>
  <body>
    <main>
      <h1>Test identification</h1>
      <p>This page of the dev server stands in for the bank or eParaksts. Choose a sample person.</p>
      {{range .}}
      <form method="post">
        <input type="hidden" name="personal_code" value="{{.PersonalCode}}" />
        <input type="hidden" name="full_name" value="{{.FullName}}" />
        <input type="hidden" name="citizenship" value="{{.Citizenship}}" />
        <button class="person" name="decision" value="confirm">
          <strong>{{.FullName}}</strong> <small>{{.Description}} · {{.PersonalCode}}</small>
        </button>
      </form>
      {{end}}
      <h2>Someone else</h2>
      <form method="post">
        <label>Personal code <input name="personal_code" required /></label>
        <label>Full name <input name="full_name" required /></label>
        <button class="primary" name="decision" value="confirm">Confirm</button>
        <button name="decision" value="cancel" formnovalidate>Cancel</button>
      </form>
    </main>
  </body>
</html>
