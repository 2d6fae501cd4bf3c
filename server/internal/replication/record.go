package replication

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"sheaf/server/api"
)

// Edit times are Unix milliseconds.
const (
	// epochTime is the edit time of a value that no user chose: a default record, or a field outside changedFields.
	epochTime int64 = 0
	// placeholderTime is the edit time of every field of a placeholder page.
	placeholderTime int64 = -1
)

type recordKey struct {
	entity api.EntityName
	id     uuid.UUID
}

func getPageKey(pageID uuid.UUID) recordKey {
	return recordKey{entity: api.EntityNamePage, id: pageID}
}

// fieldValues is a decoded JSON object that has passed schema validation.
type fieldValues map[string]any

// getID returns the UUID in field. The result is not Valid if the field is null or absent.
func (v fieldValues) getID(field string) uuid.NullUUID {
	text, ok := v[field].(string)
	if !ok {
		return uuid.NullUUID{}
	}
	return uuid.NullUUID{UUID: uuid.MustParse(text), Valid: true}
}

func (v fieldValues) isDeleted() bool {
	return v["deletedAt"] != nil
}

// record is the authoritative state of one synced record.
type record struct {
	key    recordKey
	values fieldValues
	// defaultFieldTime is the edit time of every field that is not in fieldTimes.
	defaultFieldTime int64
	fieldTimes       map[string]int64
	// revisedAt is when an edit of this block last produced a revision, or nil.
	revisedAt *time.Time
	isPurged  bool
}

func newPurgedRecord(key recordKey, now time.Time) *record {
	timestamp := api.FormatTimestamp(now)
	return &record{key: key, values: fieldValues{"id": key.id.String(), "updatedAt": timestamp, "deletedAt": timestamp}, isPurged: true}
}

func (r *record) clone() *record {
	result := *r
	result.values = maps.Clone(r.values)
	result.fieldTimes = maps.Clone(r.fieldTimes)
	return &result
}

// getPageID returns the page that the record belongs to; for a page, its parent.
func (r *record) getPageID() uuid.NullUUID {
	return r.values.getID(entities[r.key.entity].pageField)
}

func (r *record) getFieldTime(field string) int64 {
	if editTime, ok := r.fieldTimes[field]; ok {
		return editTime
	}
	return r.defaultFieldTime
}

func (r *record) getLatestFieldTime() int64 {
	latestTime := r.defaultFieldTime
	for _, editTime := range r.fieldTimes {
		latestTime = max(latestTime, editTime)
	}
	return latestTime
}

func (r *record) setFieldTime(field string, editTime int64) {
	if r.fieldTimes == nil {
		r.fieldTimes = map[string]int64{}
	}
	r.fieldTimes[field] = editTime
}

func formatEditTime(editTime int64) string {
	return api.FormatTimestamp(time.UnixMilli(editTime))
}
