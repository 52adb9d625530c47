{{define "head"}}{{with .Content}}
<link rel="stylesheet" href="/static/share.css">
<link rel="canonical" href="{{.URL}}">
<meta name="description" content="{{.Description}}">
<meta property="og:type" content="article">
<meta property="og:site_name" content="Rosini">
<meta property="og:locale" content="[[locale]]">
<meta property="og:url" content="{{.URL}}">
<meta property="og:title" content="{{.Text.Title}}">
<meta property="og:description" content="{{.Description}}">
<meta property="og:image" content="{{.ImageURL}}">
<meta property="og:image:type" content="image/png">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta property="og:image:alt" content="{{.Text.Title}}: {{.Count}} {{.Text.OfThreshold}}">
<meta name="twitter:card" content="summary_large_image">
{{end}}{{end}}

{{define "header"}}
{{if eq .Language "lv"}}<a class="language" href="?lang=en" lang="en" hreflang="en">English</a>
{{else}}<a class="language" href="?lang=lv" lang="lv" hreflang="lv">Latviešu</a>{{end}}
{{end}}

{{define "content"}}{{with .Content}}
<article class="initiative status-{{.Detail.Status}}">
  <header class="hero">
    <p class="meta"><span>{{.Text.Addressee}} · {{.Text.Topic}}</span><span class="badge">{{.Text.Status}}</span></p>
    <h1>{{.Text.Title}}</h1>
    <p>{{if .Detail.AuthorDisplayName}}[[author_prefix]] <strong>{{.Detail.AuthorDisplayName}}</strong> · {{end}}{{.PublishedOn}}</p>
  </header>

  <div class="campaign">
    <section class="card">
      <p class="count"><strong>{{.Count}}</strong> {{.Text.OfThreshold}}</p>
      <progress value="{{.Detail.SignatureCount}}" max="{{.Detail.Threshold}}" aria-label="[[progress]]"></progress>
      <p class="split"><strong>{{.MissingCount}}</strong><span>{{.Text.CollectionDate}}</span></p>
      <a class="button" href="rosini://i/{{.ID}}">[[open_in_app]]</a>
      <p class="hint">{{if .IsOpen}}[[sign_hint]]{{else}}[[closed_hint]]{{end}}</p>
      {{if or .AppLinks.AppStoreURL .AppLinks.PlayStoreURL}}
      <p class="hint stores">[[get_app]]<br>
        {{with .AppLinks.AppStoreURL}}<a href="{{.}}">App Store</a>{{end}}
        {{with .AppLinks.PlayStoreURL}}<a href="{{.}}">Google Play</a>{{end}}
      </p>
      {{end}}
    </section>
    <section class="card qr-code">
      <img src="/i/{{.ID}}/qr.svg" width="144" height="144" loading="lazy" alt="[[qr_code.label]]">
      <p><strong>[[qr_code.title]]</strong><span>[[qr_code.hint]]</span></p>
    </section>
  </div>

  <div class="body">
    <section class="card">
      <h2>[[problem]]</h2>
      <p class="prose">{{.Detail.Problem}}</p>
      <h2>[[solution]]</h2>
      <p class="prose">{{.Detail.Solution}}</p>
    </section>
    <section class="card">
      <h2>[[timeline.title]]</h2>
      <ol class="timeline">
        {{range .Timeline}}
        <li class="{{.State}}">
          <p class="split"><strong>{{.Label}}</strong><span>{{.Date}}</span></p>
          {{with .Note}}<p class="prose secondary">{{.}}</p>{{end}}
          {{with .ReceiptListSHA256}}<p class="digest">[[list_digest]] <code>{{.}}</code></p>{{end}}
        </li>
        {{end}}
      </ol>
    </section>
    <section class="card">
      <h2>[[verification.title]]</h2>
      <p class="secondary">[[verification.text]]</p>
      <a class="text-link" href="/initiatives/{{.ID}}/receipts.txt" rel="nofollow">[[verification.link]]</a>
    </section>
  </div>
</article>
{{end}}{{end}}
