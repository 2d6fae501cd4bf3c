package replication

import (
	"reflect"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"sheaf/server/api"
)

const editRevisionInterval = 10 * time.Minute

// contentFields are the fields of a block that change together.
var contentFields = []string{"type", "content", "mediaId", "deletedAt", "contentVersion"}

func isContentField(field string) bool {
	return slices.Contains(contentFields, field)
}

// revision is block content that a merge displaced.
type revision struct {
	// block holds the displaced content.
	block    fieldValues
	pageID   uuid.UUID
	reason   api.RevisionReason
	editTime int64
}

// getRevision returns the content to keep from the merge of incoming into the block stored, or nil.
func getRevision(stored, merged *record, incoming *mutation, now time.Time) *revision {
	if stored == nil || stored.isPurged || !slices.Contains(incoming.changedFields, "content") {
		return nil
	}
	editTime, storedTime := incoming.getEditTime(now), stored.getFieldTime("content")
	displaced := &revision{block: stored.values, pageID: merged.getPageID().UUID, editTime: storedTime}
	isConcurrent := !incoming.isUnversioned && incoming.baseContentVersion != stored.values.getID("contentVersion")
	if !isWinningEdit(editTime, storedTime) {
		// A default record holds no text that the user wrote.
		if editTime == epochTime || hasEqualContent(incoming.values, stored.values) {
			return nil
		}
		displaced.block, displaced.editTime, isConcurrent = incoming.values, editTime, true
	}

	isReplaced := !hasEqualContent(displaced.block, merged.values)
	// An unversioned client may never have seen the content that it overwrites, so that content is always kept.
	isEditRevisionDue := incoming.isUnversioned || stored.revisedAt == nil || now.Sub(*stored.revisedAt) >= editRevisionInterval
	switch {
	case displaced.block.isDeleted():
		return nil
	case isReplaced && isConcurrent:
		displaced.reason = api.RevisionReasonConflict
	case isEmptyBlock(displaced.block):
		return nil
	case merged.values.isDeleted():
		displaced.reason = api.RevisionReasonDeletion
	case isReplaced && isEditRevisionDue:
		displaced.reason = api.RevisionReasonEdit
	default:
		return nil
	}
	return displaced
}

func hasEqualContent(first, second fieldValues) bool {
	return first["type"] == second["type"] && first["mediaId"] == second["mediaId"] && reflect.DeepEqual(first["content"], second["content"])
}

func isEmptyBlock(block fieldValues) bool {
	for _, value := range block["content"].(map[string]any) {
		if value != "" {
			return false
		}
	}
	return block["mediaId"] == nil
}

// newConflictRecord returns the blockConflict record of a conflict revision. Its id derives from the losing version,
// so a version that several devices send again after a restore is one conflict.
func newConflictRecord(loser *revision, now time.Time) (*record, error) {
	block := loser.block
	version, err := json.Marshal([]any{block["contentVersion"], block["type"], block["content"], block["mediaId"]}, json.Deterministic(true))
	if err != nil {
		return nil, err
	}
	id := uuid.NewSHA1(block.getID("id").UUID, version)
	return &record{
		key:              recordKey{entity: api.EntityNameBlockConflict, id: id},
		defaultFieldTime: epochTime,
		values: fieldValues{
			"id":        id.String(),
			"updatedAt": api.FormatTimestamp(now),
			"deletedAt": nil,
			"pageId":    loser.pageID.String(),
			"blockId":   block["id"],
			"type":      block["type"],
			"content":   block["content"],
			"mediaId":   block["mediaId"],
			"editedAt":  formatEditTime(loser.editTime),
		},
	}, nil
}
