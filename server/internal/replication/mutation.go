package replication

import (
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"sheaf/server/api"
	"sheaf/server/internal/apischema"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/database"
)

const (
	maxBlockContentBytes = 256 << 10
	// maxNestingDepth keeps free-form JSON within the stack limit of PostgreSQL's parser.
	maxNestingDepth = 100
)

var (
	errContentTooLarge = apperror.New(apperror.TooLarge, "content_too_large",
		"This block is too long to sync. Split it into shorter blocks.").WithField("content")
	errNestingTooDeep = apperror.NewInvalidRequest("record", "values are nested more than 100 levels deep")
)

// mutation is a record's new state, validated and normalized.
type mutation struct {
	key recordKey
	// values has every stored field of the entity.
	values    fieldValues
	updatedAt time.Time
	// changedFields is a subset of the entity's mergedFields.
	changedFields []string
	// hasFieldList reports whether the client sent changedFields.
	hasFieldList       bool
	baseContentVersion uuid.NullUUID
	// isUnversioned marks a block from a client that sent neither contentVersion nor baseContentVersion.
	isUnversioned bool
}

// parseMutation takes an object that matches the Mutation schema and validates its record.
func parseMutation(object fieldValues) (*mutation, error) {
	entityName := api.EntityName(object["entity"].(string))
	entity := entities[entityName]
	if err := apischema.ValidateValue(entity.schema, object["record"], "record"); err != nil {
		return nil, err
	}
	if _, err := sanitizeValue(object["record"], 0); err != nil {
		return nil, err
	}
	values := fieldValues(object["record"].(map[string]any))
	result := &mutation{
		key:                recordKey{entity: entityName, id: values.getID("id").UUID},
		values:             values,
		changedFields:      getChangedFields(entity, values, object["changedFields"]),
		hasFieldList:       object["changedFields"] != nil,
		baseContentVersion: object.getID("baseContentVersion"),
	}
	if err := result.normalizeValues(entity); err != nil {
		return nil, err
	}
	if entityName == api.EntityNameBlock {
		return result, result.normalizeBlock()
	}
	return result, nil
}

// getChangedFields returns the merged fields that listedFields names or, without a list, those that values has.
func getChangedFields(entity *entity, values fieldValues, listedFields any) []string {
	list, hasList := listedFields.([]any)
	return slices.DeleteFunc(slices.Clone(entity.mergedFields), func(field string) bool {
		if hasList {
			return !slices.Contains(list, any(field))
		}
		_, isPresent := values[field]
		return !isPresent
	})
}

func (m *mutation) normalizeValues(entity *entity) error {
	for _, field := range entity.ignoredFields {
		delete(m.values, field)
	}
	entity.addDefaults(m.values)
	for _, field := range entity.timestampFields {
		text, ok := m.values[field].(string)
		if !ok {
			continue
		}
		parsed, err := time.Parse(time.RFC3339, text)
		if err != nil {
			return apperror.NewInvalidRequest(field, "expected an RFC 3339 timestamp")
		}
		if field == "updatedAt" {
			m.updatedAt = parsed
		} else {
			m.values[field] = api.FormatTimestamp(parsed)
		}
	}
	return nil
}

func (m *mutation) normalizeBlock() error {
	content, err := json.Marshal(m.values["content"])
	if err != nil || len(content) > maxBlockContentBytes {
		return errContentTooLarge.WithCause(err)
	}
	if m.values["contentVersion"] == nil {
		m.values["contentVersion"] = uuid.NewString()
		m.isUnversioned = !m.baseContentVersion.Valid
	}
	if slices.ContainsFunc(m.changedFields, isContentField) {
		m.changedFields = append(slices.DeleteFunc(m.changedFields, isContentField), contentFields...)
	}
	return nil
}

// getEditTime returns updatedAt, clamped to the range from the epoch to now.
func (m *mutation) getEditTime(now time.Time) int64 {
	return min(max(m.updatedAt.UnixMilli(), epochTime), now.UnixMilli())
}

// sanitizeValue applies database.SanitizeText to every string and key of a decoded JSON value, in place.
func sanitizeValue(value any, depth int) (sanitized any, err error) {
	if depth > maxNestingDepth {
		return nil, errNestingTooDeep
	}
	switch typed := value.(type) {
	case string:
		if text := database.SanitizeText(typed); text != typed {
			return text, nil
		}
	case []any:
		for index, element := range typed {
			if typed[index], err = sanitizeValue(element, depth+1); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, element := range typed {
			sanitizedKey := database.SanitizeText(key)
			if sanitizedKey != key {
				delete(typed, key)
			}
			if typed[sanitizedKey], err = sanitizeValue(element, depth+1); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}
