package test

import (
	"cmp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"sheaf/server/internal/apischema"
)

func getEntitySchema(entity string) *openapi3.Schema {
	return apischema.GetSchema(strings.ToUpper(entity[:1]) + entity[1:])
}

// buildSampleRecord returns the mutation that creates a minimal valid record of entity.
func buildSampleRecord(entity string) mutation {
	return buildRecord(entity, buildSampleValue(getEntitySchema(entity)).(object))
}

// buildSampleValue returns a minimal value that matches schema.
func buildSampleValue(schema *openapi3.Schema) any {
	switch {
	case schema.Nullable:
		return nil
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Min != nil:
		return *schema.Min
	case schema.Type.Is("object"):
		properties := object{}
		for _, name := range schema.Required {
			properties[name] = buildSampleValue(schema.Properties[name].Value)
		}
		return properties
	case schema.Type.Is("string"):
		return cmp.Or(map[string]string{"uuid": uuid.NewString(), "date-time": sunday, "date": "2024-03-03"}[schema.Format], "sample")
	default:
		return object{"array": []any{}, "boolean": false, "number": 1, "integer": 1}[schema.Type.Slice()[0]]
	}
}
