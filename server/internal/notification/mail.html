<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
{{/* Mail programs drop style sheets, so the styles are inline. */}}
<body style="margin: 0; padding: 24px 16px; background: #F5F6F8; color: #16181D; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
  <div style="max-width: 520px; margin: 0 auto; overflow-wrap: anywhere">
    <p style="margin: 0 4px 16px; color: #9E3039; font-size: 22px; font-weight: 700">Rosini</p>
    <div style="padding: 24px; border-radius: 16px; background: #FFFFFF">
      <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{.Subject}}</h1>
      {{- with .InitiativeTitle}}
      <p style="margin: 16px 0 0; padding-left: 12px; border-left: 3px solid #9E3039; font-size: 17px; font-weight: 700">{{.}}</p>
      {{- end}}
      {{- range .ListParagraphs}}
      <p style="margin: 16px 0 0; white-space: pre-line">{{.}}</p>
      {{- end}}
      {{- with .Note}}
      <div style="margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: #F5F6F8">
        <div style="color: #5B616E; font-size: 13px; font-weight: 600">{{$.Translate "email.note_label"}}</div>
        <div style="white-space: pre-line">{{.}}</div>
      </div>
      {{- end}}
      {{- if .ActionURL}}
      <a href="{{.ActionURL}}" style="display: block; margin-top: 24px; padding: 14px 24px; border-radius: 12px; background: #111113; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none">{{.ActionLabel}}</a>
      {{- end}}
    </div>
    <p style="margin: 16px 4px 0; color: #5B616E; font-size: 13px; line-height: 20px">
      {{.Translate "email.footer"}}
      <a href="{{.UnsubscribeURL}}" style="color: #5B616E">{{.Translate "email.unsubscribe"}}</a>
    </p>
  </div>
</body>
</html>
