package httpapi

import (
	"bytes"
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"

	"sheaf/server/internal/apperror"
)

// minCompressedBytes leaves the small responses of live editing uncompressed: a gzip writer allocates about 1 MB.
const minCompressedBytes = 8 << 10

// readJSON decodes the body into target. If that fails, it writes the error and returns false.
func readJSON(c *gin.Context, target any) bool {
	if err := c.ShouldBindJSON(target); err != nil {
		writeError(c, apperror.NewInvalidRequest("body", "expected JSON").WithCause(err))
		return false
	}
	return true
}

// writeJSON writes err if it is not nil, and otherwise body with status 200.
func writeJSON(c *gin.Context, body any, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

// writeNoContent writes err if it is not nil, and otherwise status 204.
func writeNoContent(c *gin.Context, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// writeEncodedJSON is writeJSON for a body that is already JSON. It compresses a large body if the client accepts gzip.
func writeEncodedJSON(c *gin.Context, body []byte, err error) {
	isCompressed := len(body) >= minCompressedBytes && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
	if err == nil && isCompressed {
		body, err = compressBody(body)
	}
	if err != nil {
		writeError(c, err)
		return
	}
	if isCompressed {
		c.Header("Content-Encoding", "gzip")
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", body)
}

func compressBody(body []byte) ([]byte, error) {
	var output bytes.Buffer
	writer, err := gzip.NewWriterLevel(&output, gzip.BestSpeed)
	if err != nil {
		return nil, err
	}
	_, err = writer.Write(body)
	err = errors.Join(err, writer.Close())
	return output.Bytes(), err
}

// getValue returns the value of an optional field or parameter, or the zero value if it is absent.
func getValue[T any](optional *T) (value T) {
	if optional != nil {
		value = *optional
	}
	return value
}
