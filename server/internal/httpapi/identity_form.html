{{define "content"}}
<section class="card notice">
  {{template "star"}}
  <h1>{{.Title}}</h1>
  <p class="secondary">{{.Content.Message}}</p>
  <form method="post" action="{{.Content.Request.URL}}">
    {{range $name, $values := .Content.Request.Form}}{{range $values}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}
    <button class="button">{{.Content.ButtonLabel}}</button>
  </form>
</section>
<script nonce="{{.Content.ScriptNonce}}">document.forms[0].submit();</script>
{{end}}
