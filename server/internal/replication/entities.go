package replication

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"sheaf/server/api"
	"sheaf/server/internal/apischema"
)

// pageReferenceFields are the field names through which a record belongs to a page.
var pageReferenceFields = []string{"parentId", "pageId", "databaseId", "rowPageId", "sourcePageId"}

// entities describes each value of EntityName. It is read from the OpenAPI document, so a new entity needs no Go code.
var entities = loadEntities()

type entity struct {
	schema *openapi3.Schema
	// mergedFields are the fields that have an edit time: all except id, updatedAt and ignoredFields.
	mergedFields []string
	// ignoredFields are marked x-ignored. They are accepted and not stored.
	ignoredFields   []string
	timestampFields []string
	// pageField is the entity's member of pageReferenceFields, or empty.
	pageField string
}

func loadEntities() map[api.EntityName]*entity {
	result := map[api.EntityName]*entity{}
	for _, value := range apischema.GetSchema("EntityName").Enum {
		name := value.(string)
		result[api.EntityName(name)] = describeEntity(apischema.GetSchema(strings.ToUpper(name[:1]) + name[1:]))
	}
	return result
}

func describeEntity(schema *openapi3.Schema) *entity {
	result := &entity{schema: schema}
	for field, property := range schema.Properties {
		if property.Value.Extensions["x-ignored"] == true {
			result.ignoredFields = append(result.ignoredFields, field)
			continue
		}
		if field != "id" && field != "updatedAt" {
			result.mergedFields = append(result.mergedFields, field)
		}
		if property.Value.Format == "date-time" {
			result.timestampFields = append(result.timestampFields, field)
		}
		if slices.Contains(pageReferenceFields, field) {
			result.pageField = field
		}
	}
	return result
}

// addDefaults gives each absent optional field its schema default.
func (e *entity) addDefaults(values fieldValues) {
	for _, field := range e.mergedFields {
		if _, isPresent := values[field]; !isPresent {
			values[field] = e.schema.Properties[field].Value.Default
		}
	}
}
