package replication

import (
	"errors"
	"io"
	"runtime"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"golang.org/x/sync/errgroup"

	"sheaf/server/internal/apperror"
)

// maxActionCount exceeds the number of valid actions that fit in MaxReplayBytes. It bounds the results of invalid ones.
const maxActionCount = 50_000

// parseActions reads a ReplayRequest. Each action is parsed on its own, in parallel, while the rest is still being read.
func parseActions(body io.Reader) ([]*action, error) {
	var parsers errgroup.Group
	parsers.SetLimit(runtime.GOMAXPROCS(0))
	actionCount := 0
	startParser := json.UnmarshalFromFunc(func(decoder *jsontext.Decoder, element **action) error {
		if actionCount++; actionCount > maxActionCount {
			return errors.New("actions has more than maxActionCount elements")
		}
		value, err := decoder.ReadValue()
		encoded, result := value.Clone(), &action{}
		*element = result
		parsers.Go(func() error {
			*result = parseAction(encoded)
			return nil
		})
		return err
	})

	var request struct {
		Actions []*action `json:"actions"`
	}
	err := json.UnmarshalRead(body, &request,
		json.WithUnmarshalers(startParser), jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	if err = errors.Join(err, parsers.Wait()); err != nil || request.Actions == nil {
		return nil, apperror.NewInvalidRequest("actions", "expected a JSON object with an array of actions").WithCause(err)
	}
	return request.Actions, nil
}
