package api

import (
	"encoding/json"
	"fmt"
	"time"
)

// FormatTimestamp formats value as JavaScript's toISOString does: UTC with three fractional digits.
func FormatTimestamp(value time.Time) string {
	return value.UTC().Format("2006-01-02T15:04:05.000Z")
}

// Timestamp is the Go type of every `format: date-time` value.
type Timestamp struct {
	time.Time
}

// MarshalJSON encodes the time with FormatTimestamp.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return json.Marshal(FormatTimestamp(t.Time))
}

// Scan implements sql.Scanner for timestamptz columns.
func (t *Timestamp) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan timestamp: source has type %T, expected time.Time", source)
	}
	t.Time = value
	return nil
}
