package: httpapi
output: internal/httpapi/api.gen.go
generate:
  chi-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-tags: [browser]
