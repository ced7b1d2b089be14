version: '2'
run:
  build-tags: [system]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    errcheck:
      check-blank: true
    nolintlint:
      require-explanation: true
      require-specific: true
    misspell:
      ignore-rules: [cancelled, cancelling]
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/apptest/**']
          deny:
            - pkg: goodturn/server/dev
              desc: production code receives fakes from an entry point
            - pkg: goodturn/server/internal/apptest
              desc: only tests use apptest
        asynq:
          files: ['$all', '!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: only package jobs uses asynq
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [goodturn/server]
