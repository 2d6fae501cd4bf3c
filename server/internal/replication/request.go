package replication

import (
	"encoding/json"
	"fmt"
	"io"

	"sheaf/server/internal/apperror"
)

// maxActionCount exceeds the number of valid actions that fit in MaxReplayBytes. It bounds the results of invalid ones.
const maxActionCount = 50_000

// splitActions returns the JSON of each action in a ReplayRequest, so that each can be rejected on its own.
func splitActions(body io.Reader) ([]json.RawMessage, error) {
	actions, err := readActionsProperty(json.NewDecoder(body))
	if err != nil || actions == nil {
		return nil, apperror.NewInvalidRequest("actions", "expected a JSON object with an array of actions").WithCause(err)
	}
	return actions, nil
}

func readActionsProperty(decoder *json.Decoder) (actions []json.RawMessage, err error) {
	if err := readDelimiter(decoder, '{'); err != nil {
		return nil, err
	}
	for decoder.More() {
		name, err := decoder.Token()
		if err != nil {
			return nil, err
		}
		if name == "actions" {
			actions, err = readArray(decoder)
		} else {
			err = decoder.Decode(new(json.RawMessage))
		}
		if err != nil {
			return nil, err
		}
	}
	return actions, readDelimiter(decoder, '}')
}

func readArray(decoder *json.Decoder) ([]json.RawMessage, error) {
	if err := readDelimiter(decoder, '['); err != nil {
		return nil, err
	}
	elements := []json.RawMessage{}
	for decoder.More() && len(elements) < maxActionCount {
		var element json.RawMessage
		if err := decoder.Decode(&element); err != nil {
			return nil, err
		}
		elements = append(elements, element)
	}
	return elements, readDelimiter(decoder, ']')
}

func readDelimiter(decoder *json.Decoder, expected json.Delim) error {
	token, err := decoder.Token()
	if err != nil {
		return err
	}
	if token != expected {
		return fmt.Errorf("expected %q before offset %d", expected, decoder.InputOffset())
	}
	return nil
}
