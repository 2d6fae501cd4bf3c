package replication

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"sheaf/server/internal/apperror"
)

var errMalformedCursor = apperror.NewInvalidRequest("since", "expected a cursor from an earlier response")

// cursor is a position in an account's change feed.
type cursor struct {
	databaseID uuid.UUID
	sequence   int64
}

func parseCursor(text string) (cursor, error) {
	idText, sequenceText, _ := strings.Cut(text, ".")
	databaseID, err := uuid.Parse(idText)
	if err != nil {
		return cursor{}, errMalformedCursor
	}
	sequence, err := strconv.ParseInt(sequenceText, 10, 64)
	if err != nil || sequence < 0 {
		return cursor{}, errMalformedCursor
	}
	return cursor{databaseID: databaseID, sequence: sequence}, nil
}

func (c cursor) String() string {
	return c.databaseID.String() + "." + strconv.FormatInt(c.sequence, 10)
}
