version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - misspell
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
  exclusions:
    rules:
      # Deferred closes in this module release read-only files, response bodies and sockets.
      - linters: [errcheck]
        source: 'defer .*\.Close\(\)$'

formatters:
  enable:
    - gofmt
