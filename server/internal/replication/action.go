package replication

import (
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"sheaf/server/internal/apischema"
	"sheaf/server/internal/apperror"
)

// Size limits, in bytes of JSON.
const (
	MaxReplayBytes = 10 << 20
	MaxActionBytes = 1 << 20
)

var errActionTooLarge = apperror.New(apperror.TooLarge, "action_too_large",
	"This change is too large to sync. The limit is 1 MB.").WithField("payload")

// action is the mutations of one user operation.
type action struct {
	// idText is the id as it was sent. It is the only field besides rejection that an invalid action has.
	idText    string
	id        uuid.UUID
	mutations []*mutation
	// rejection is an *apperror.Error if the action is not applied.
	rejection error
}

func parseAction(encoded []byte) action {
	var object map[string]any
	// AllowInvalidUTF8 replaces an unpaired surrogate with U+FFFD.
	decodeError := json.Unmarshal(encoded, &object, jsontext.AllowInvalidUTF8(true))
	var result action
	result.idText, _ = object["id"].(string)
	switch {
	case len(encoded) > MaxActionBytes:
		result.rejection = errActionTooLarge
	case decodeError != nil:
		result.rejection = apperror.NewInvalidRequest("action", "expected a JSON object with unique names and finite numbers")
	default:
		result.rejection = result.readObject(object)
	}
	return result
}

func (a *action) readObject(object map[string]any) error {
	if err := apischema.ValidateValue(apischema.GetSchema("Action"), object, "action"); err != nil {
		return err
	}
	elements := object["payload"].(map[string]any)["mutations"].([]any)
	mutations := make([]*mutation, len(elements))
	for index, element := range elements {
		parsed, err := parseMutation(element.(map[string]any))
		if err != nil {
			return err
		}
		mutations[index] = parsed
	}
	a.id, a.mutations = uuid.MustParse(a.idText), mutations
	return nil
}
