<!doctype html>
<html lang="lv">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>Kolektīvais iesniegums: {{.Title}}</title>
    <style>
      @page { size: A4; margin: 18mm 20mm; }
      body { max-width: 170mm; margin: 0 auto; font: 10.5pt/1.45 Inter, system-ui, sans-serif; color: #16181d; overflow-wrap: anywhere; }
      @media screen { body { padding: 16px; } }
      header { display: flex; align-items: center; gap: 8pt; padding-bottom: 8pt; border-bottom: 2pt solid #9e3039; }
      header strong { flex: 1; font-size: 15pt; }
      h1 { margin: 4pt 0 12pt; font-size: 18pt; line-height: 1.25; }
      h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
      p { margin: 0; }
      table { width: 100%; border-collapse: collapse; break-inside: avoid; }
      th, td { padding: 3pt 0; border-bottom: 0.5pt solid #c9ccd4; text-align: left; vertical-align: top; }
      th { width: 50%; padding-right: 12pt; font-weight: normal; }
      th, .secondary { color: #5b616e; }
      code { display: block; font-size: 9.5pt; }
      .addressee { margin-top: 14pt; }
      .text { white-space: pre-wrap; }
      .digest { margin-bottom: 6pt; break-inside: avoid; }
      .blank th, .blank td { padding-top: 14pt; }
    </style>
  </head>
  <body>
    <header>
      <svg width="26" height="26" viewBox="0 0 100 100" aria-hidden="true">
        <path fill="#9e3039" d="M30 0 50 20 70 0V30H100L80 50 100 70H70V100L50 80 30 100V70H0L20 50 0 30H30Z" />
      </svg>
      <strong>Rosini</strong>
      <span class="secondary">Kolektīvais iesniegums</span>
    </header>

    <p class="addressee">Adresāts: <strong>{{with .MunicipalityName}}{{.}}{{else}}Latvijas Republikas Saeima{{end}}</strong></p>
    <h1>{{.Title}}</h1>
    <table>
      <tr><th>Parakstu skaits</th><td><strong>{{formatNumber .SignatureCount}}</strong></td></tr>
      {{- if .AnonymizedCount}}
      <tr><th>No tiem ar dzēstiem personas datiem</th><td>{{formatNumber .AnonymizedCount}}</td></tr>
      {{- end}}
      <tr><th>Nepieciešamais parakstu skaits</th><td>{{formatNumber .Threshold}}</td></tr>
      <tr><th>Publicēšanas datums</th><td>{{formatDate .PublishedAt}}</td></tr>
      <tr><th>Nepieciešamais skaits sasniegts</th><td>{{formatDate .ThresholdReachedAt}}</td></tr>
      <tr><th>Iesniegšanas datums</th><td>{{formatDate .SubmittedAt}}</td></tr>
    </table>

    <h2>Prasījums</h2>
    <p class="text">{{.Solution}}</p>
    <h2>Pamatojums</h2>
    <p class="text">{{.Problem}}</p>

    <h2>Pārbaudes dati</h2>
    <p class="digest">
      <span class="secondary">Teksta SHA-256 (nosaukums, pamatojums un prasījums, atdalīti ar tukšu rindu)</span>
      <code>{{.TextSHA256}}</code>
      <code>{{.PublicURL}}/i/{{.ID}}</code>
    </p>
    {{- if .ReceiptListSHA256}}
    <p class="digest">
      <span class="secondary">Publiskā kvīšu saraksta SHA-256</span>
      <code>{{.ReceiptListSHA256}}</code>
      <code>{{.PublicURL}}/initiatives/{{.ID}}/receipts.txt</code>
    </p>
    {{- end}}

    <h2>Iesniedzēju pārstāvis</h2>
    <table class="blank">
      <tr><th>Vārds, uzvārds</th><td></td></tr>
      <tr><th>Adrese, tālrunis, e-pasts</th><td></td></tr>
      <tr><th>Datums, paraksts</th><td></td></tr>
    </table>
    <p class="secondary addressee">Pielikumā: parakstītāju saraksts (CSV). Sagatavots {{formatDate .CreatedAt}}.</p>
  </body>
</html>
