package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sheaf/server/internal/apischema"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/auth"
	"sheaf/server/internal/media"
	"sheaf/server/internal/replication"
)

const (
	defaultMaxBodyBytes    = 64 << 10
	multipartOverheadBytes = 64 << 10
	maxTranscriptBytes     = 2 << 20
	defaultTimeout         = 2 * time.Minute
	transferTimeout        = time.Hour

	sessionKey = "session"
)

// routeLimits overrides the defaults for one operation. A zero field keeps its default.
type routeLimits struct {
	maxBodyBytes  int64
	tooLargeError *apperror.Error
	timeout       time.Duration
	// isBodyValidatedByService marks a body that is streamed, or validated one record at a time.
	isBodyValidatedByService bool
}

var limitsByOperationID = map[string]routeLimits{
	"replayQueue":     {maxBodyBytes: replication.MaxReplayBytes, isBodyValidatedByService: true},
	"putPage":         {maxBodyBytes: replication.MaxActionBytes, isBodyValidatedByService: true},
	"putBlock":        {maxBodyBytes: replication.MaxActionBytes, isBodyValidatedByService: true},
	"splitTranscript": {maxBodyBytes: maxTranscriptBytes},
	"downloadMedia":   {timeout: transferTimeout},
	"uploadMedia": {
		maxBodyBytes:             media.MaxFileBytes + multipartOverheadBytes,
		tooLargeError:            media.ErrTooLarge,
		timeout:                  transferTimeout,
		isBodyValidatedByService: true,
	},
}

// newRequestGuard returns the middleware that sets a request's deadline and runs checkRequest.
func (h *Handlers) newRequestGuard() gin.HandlerFunc {
	operations := getOperationsByRoute()
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		limits := limitsByOperationID[operation.OperationID]

		deadline := time.Now().Add(cmp.Or(limits.timeout, defaultTimeout))
		ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		controller := http.NewResponseController(c.Writer)
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			writeError(c, err)
			return
		}

		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		if err := h.checkRequest(c, operation, limits); err != nil {
			writeError(c, err)
			return
		}
		c.Next()
	}
}

// checkRequest authenticates and limits the body before it validates, because validation reads the body.
func (h *Handlers) checkRequest(c *gin.Context, operation *openapi3.Operation, limits routeLimits) error {
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
		session, err := h.Auth.Authenticate(c.Request.Context(), getToken(c.Request))
		if err != nil {
			return err
		}
		c.Set(sessionKey, session)
	}

	maxBodyBytes := cmp.Or(limits.maxBodyBytes, defaultMaxBodyBytes)
	if c.Request.ContentLength > maxBodyBytes {
		return cmp.Or(limits.tooLargeError, errBodyTooLarge)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)

	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return apischema.ValidateRequest(c.Request, operation, pathParameters, limits.isBodyValidatedByService)
}

// getOperationsByRoute keys the operations by method and Gin path, such as "PUT /pages/:id".
func getOperationsByRoute() map[string]*openapi3.Operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*openapi3.Operation{}
	for path, pathItem := range apischema.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = operation
		}
	}
	return operations
}

// getToken returns the token of the Authorization header or of a "bearer.<token>" WebSocket subprotocol.
func getToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	for _, subprotocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(subprotocol, "bearer."); ok {
			return token
		}
	}
	return ""
}

// getSession returns the caller's session. It panics on a public route.
func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}
