package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/apperror"
	"sheaf/server/internal/database"
)

var (
	errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large", "This is too large to send.").WithField("body")
	errUnavailable  = apperror.New(apperror.Unavailable, "unavailable", "The server is having trouble. Try again in a moment.")
	errInternal     = apperror.New(apperror.Internal, "internal_error", "Something went wrong on the server. Try again.")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Internal:        http.StatusInternalServerError,
	apperror.UpstreamFailed:  http.StatusBadGateway,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.StorageFull:     http.StatusInsufficientStorage,
}

// writeError ends the request with the response for err. A 5xx is logged, unless the client has disconnected.
func writeError(c *gin.Context, err error) {
	clientError := getClientError(err)
	status := statusByKind[clientError.Kind]
	if status >= http.StatusInternalServerError && !errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	}
	c.AbortWithStatusJSON(status, clientError.ToResponse())
}

func getClientError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return clientError
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return errUnavailable
	}
	return errInternal
}
