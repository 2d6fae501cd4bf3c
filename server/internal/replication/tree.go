package replication

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

// maxPageDepth counts a root page as depth 1.
const maxPageDepth = 64

var errPageTooDeep = apperror.New(apperror.Invalid, "page_too_deep",
	"Pages can be nested up to 64 levels deep. Move this page higher up.").WithField("parentId")

// putPage stores page, at the root if its parent would form a cycle or stays purged. stored may be nil.
func (c *changeSet) putPage(ctx context.Context, stored, page *record) error {
	c.putRecord(page)
	if stored != nil && stored.getPageID() == page.getPageID() {
		return nil
	}
	hasParent, err := c.restorePageOf(ctx, page)
	if err != nil {
		return err
	}
	ancestors, err := c.getAncestors(ctx, page)
	if err != nil {
		return err
	}
	if !hasParent || slices.Contains(ancestors, page) {
		page.values["parentId"] = nil
	} else if len(ancestors) >= maxPageDepth {
		return errPageTooDeep
	}
	return nil
}

// putPageContent stores a record that can belong to a page. A tombstone on a purged page is stored without its content.
func (c *changeSet) putPageContent(ctx context.Context, content *record) error {
	hasPage, err := c.restorePageOf(ctx, content)
	if err != nil {
		return err
	}
	if content.getPageID().Valid && !hasPage {
		content = newPurgedRecord(content.key, c.now)
	}
	c.putRecord(content)
	return nil
}

// restorePageOf stores a placeholder if the page of child is missing, or is purged while child is not deleted.
// It reports whether child has a page afterwards.
func (c *changeSet) restorePageOf(ctx context.Context, child *record) (bool, error) {
	pageID := child.getPageID()
	if !pageID.Valid {
		return false, nil
	}
	page, err := c.getRecord(ctx, getPageKey(pageID.UUID))
	if err != nil {
		return false, err
	}
	if page != nil && page.isPurged && child.values.isDeleted() {
		return false, nil
	}
	if page == nil || page.isPurged {
		c.putRecord(newPlaceholderPage(pageID.UUID))
	}
	return true, nil
}

// getAncestors returns the pages above page, nearest first. In a cycle, the result includes page.
func (c *changeSet) getAncestors(ctx context.Context, page *record) ([]*record, error) {
	var ancestors []*record
	for parentID := page.getPageID(); parentID.Valid; {
		parent, err := c.getRecord(ctx, getPageKey(parentID.UUID))
		if err != nil {
			return nil, err
		}
		if parent == nil || slices.Contains(ancestors, parent) {
			break
		}
		ancestors = append(ancestors, parent)
		parentID = parent.getPageID()
	}
	return ancestors, nil
}

// newPlaceholderPage returns a root page that any mutation of that page replaces whole.
func newPlaceholderPage(pageID uuid.UUID) *record {
	values := fieldValues{
		"id":         pageID.String(),
		"updatedAt":  formatEditTime(epochTime),
		"deletedAt":  nil,
		"parentId":   nil,
		"title":      "Recovered page",
		"tags":       []any{},
		"isDatabase": false,
		"isSample":   false,
	}
	entities[api.EntityNamePage].addDefaults(values)
	return &record{key: getPageKey(pageID), values: values, defaultFieldTime: placeholderTime}
}
