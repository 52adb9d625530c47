{{define "content"}}
<section class="card notice">
  {{template "star"}}
  <h1>{{.Title}}</h1>
  <p class="secondary">{{.Content.Message}}</p>
  {{with .Content.FormButtonLabel}}<form method="post"><button class="button">{{.}}</button></form>{{end}}
  {{with .Content.AppLinkLabel}}<a class="button" href="rosini://">{{.}}</a>{{end}}
</section>
{{end}}
