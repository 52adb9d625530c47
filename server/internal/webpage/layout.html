<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Title}} · Rosini</title>
<link rel="icon" href="/static/icon.svg">
<link rel="stylesheet" href="/static/base.css">
{{block "head" .}}<meta name="robots" content="noindex">{{end}}
</head>
<body>
<header class="site-header"><div><span class="brand">{{template "star"}}Rosini</span>{{block "header" .}}{{end}}</div></header>
<main>{{template "content" .}}</main>
</body>
</html>
{{define "star"}}<svg viewBox="0 0 100 100" aria-hidden="true"><path d="M30 0 50 20 70 0V30H100L80 50 100 70H70V100L50 80 30 100V70H0L20 50 0 30H30Z"/></svg>{{end}}
