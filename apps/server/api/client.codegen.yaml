package: apiclient
output: ../internal/apptest/apiclient/client.gen.go
generate:
  client: true
additional-imports:
  - { alias: ., package: goodturn/server/internal/api }
output-options:
  exclude-tags: [raw]
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
