package: api
output: api.gen.go
generate:
  models: true
  # No strict-server: it decodes a whole replay into typed structs, so one invalid action would fail the batch.
  gin-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date-time:
          type: Timestamp
compatibility:
  always-prefix-enum-values: true
