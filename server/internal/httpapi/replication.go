package httpapi

import (
	"github.com/gin-gonic/gin"

	"sheaf/server/api"
)

// ReplayQueue implements POST /queue/replay.
func (h *Handlers) ReplayQueue(c *gin.Context) {
	result, err := h.Replication.Replay(c.Request.Context(), getSession(c), c.Request.Body)
	writeJSON(c, result, err)
}

// ListChanges implements GET /changes. Request validation has set the default limit.
func (h *Handlers) ListChanges(c *gin.Context, params api.ListChangesParams) {
	feed, err := h.Replication.ListChanges(c.Request.Context(), getSession(c).AccountID, getValue(params.Since), *params.Limit)
	writeEncodedJSON(c, feed, err)
}

// ListPages implements GET /pages.
func (h *Handlers) ListPages(c *gin.Context) {
	pages, err := h.Replication.ListPages(c.Request.Context(), getSession(c).AccountID)
	writeJSON(c, gin.H{"pages": pages}, err)
}

// PutPage implements PUT /pages/{id}.
func (h *Handlers) PutPage(c *gin.Context, id api.ID) {
	h.putRecord(c, api.EntityNamePage, id)
}

// PutBlock implements PUT /blocks/{id}.
func (h *Handlers) PutBlock(c *gin.Context, id api.ID) {
	h.putRecord(c, api.EntityNameBlock, id)
}

func (h *Handlers) putRecord(c *gin.Context, entityName api.EntityName, id api.ID) {
	var body any
	if !readJSON(c, &body) {
		return
	}
	stored, err := h.Replication.PutRecord(c.Request.Context(), getSession(c), entityName, id, body)
	writeJSON(c, stored, err)
}

// PurgePage implements DELETE /pages/{id}.
func (h *Handlers) PurgePage(c *gin.Context, id api.ID) {
	h.finishDeletion(c, h.Replication.PurgePage(c.Request.Context(), getSession(c).AccountID, id))
}

// ListRevisions implements GET /pages/{id}/revisions. Request validation has set the default limit.
func (h *Handlers) ListRevisions(c *gin.Context, id api.ID, params api.ListRevisionsParams) {
	revisions, err := h.Replication.ListRevisions(c.Request.Context(), getSession(c).AccountID, id, getValue(params.Before), *params.Limit)
	writeJSON(c, revisions, err)
}
