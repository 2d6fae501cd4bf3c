package test

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"sheaf/server/api"
)

const (
	ownerEmail    = "ada@example.test"
	strangerEmail = "eve@example.test"

	epoch     = "1970-01-01T00:00:00.000Z"
	sunday    = "2024-03-03T12:00:00.000Z"
	monday    = "2024-03-04T12:00:00.000Z"
	tuesday   = "2024-03-05T12:00:00.000Z"
	wednesday = "2024-03-06T12:00:00.000Z"
)

type object = map[string]any

// mutation is a Mutation. Its methods derive later mutations of the same record.
type mutation struct {
	Entity             string   `json:"entity"`
	Record             object   `json:"record"`
	ChangedFields      []string `json:"changedFields,omitempty"`
	BaseContentVersion any      `json:"baseContentVersion,omitempty"`
}

// buildRecord returns the mutation that creates a record on Sunday.
func buildRecord(entity string, fields object) mutation {
	return mutation{Entity: entity, Record: object{"id": uuid.NewString(), "updatedAt": sunday, "deletedAt": nil}}.withFields(fields)
}

func buildPage(title string) mutation {
	return buildRecord("page", object{"parentId": nil, "title": title, "tags": []any{}, "isDatabase": false, "isSample": false})
}

func buildChildPage(parent mutation, title string) mutation {
	return buildPage(title).withFields(object{"parentId": parent.getID()})
}

func buildBlock(page mutation, text string) mutation {
	return buildRecord("block", object{
		"pageId": page.getID(), "order": 1, "type": "text", "content": object{"text": text},
		"checked": nil, "mediaId": nil, "contentVersion": uuid.NewString(),
	})
}

func buildImageBlock(page mutation, mediaID uuid.UUID) mutation {
	return buildBlock(page, "").withFields(object{"type": "image", "mediaId": mediaID})
}

func buildAction(mutations ...mutation) object {
	return object{"id": uuid.NewString(), "kind": "test", "createdAt": api.FormatTimestamp(time.Now()), "payload": object{"mutations": mutations}}
}

func (m mutation) getID() string {
	return m.Record["id"].(string)
}

// withFields returns a copy whose record has fields.
func (m mutation) withFields(fields object) mutation {
	m.Record = maps.Clone(m.Record)
	maps.Copy(m.Record, fields)
	return m
}

func (m mutation) editFields(updatedAt string, fields object) mutation {
	edit := m.withFields(fields).withFields(object{"updatedAt": updatedAt})
	edit.ChangedFields, edit.BaseContentVersion = slices.Collect(maps.Keys(fields)), m.Record["contentVersion"]
	return edit
}

func (m mutation) editText(updatedAt, text string) mutation {
	return m.editFields(updatedAt, object{"content": object{"text": text}, "contentVersion": uuid.NewString()})
}

func (m mutation) deleteRecord(updatedAt string) mutation {
	fields := object{"deletedAt": updatedAt}
	if m.Entity == "block" {
		fields["contentVersion"] = uuid.NewString()
	}
	return m.editFields(updatedAt, fields)
}
