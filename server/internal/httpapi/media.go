package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

// UploadMedia implements POST /media.
func (h *Handlers) UploadMedia(c *gin.Context) {
	form, err := c.Request.MultipartReader()
	if err != nil {
		writeError(c, apperror.NewInvalidRequest("body", "expected multipart/form-data").WithCause(err))
		return
	}
	stored, err := h.Media.Upload(c.Request.Context(), getSession(c).AccountID, form)
	writeJSON(c, stored, err)
}

// DownloadMedia implements GET /media/{id}.
func (h *Handlers) DownloadMedia(c *gin.Context, id api.ID) {
	file, metadata, err := h.Media.OpenFile(c.Request.Context(), getSession(c).AccountID, id)
	if err != nil {
		writeError(c, err)
		return
	}
	defer file.Close()

	c.Header("Content-Type", metadata.Mime)
	c.Header("Content-Disposition", "attachment")
	c.Header("Content-Security-Policy", "sandbox")
	c.Header("ETag", `"`+metadata.StorageKey+`"`)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}

// finishDeletion answers a request that deleted media rows, and removes their files first if deletionError is nil.
func (h *Handlers) finishDeletion(c *gin.Context, deletionError error) {
	if deletionError == nil {
		if err := h.Media.RemoveDeletedFiles(c.Request.Context()); err != nil {
			h.Logger.Warn("media files remain until the scheduled removal", "error", err)
		}
	}
	writeNoContent(c, deletionError)
}
