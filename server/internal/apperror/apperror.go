// Package apperror defines the errors that are reported to clients.
package apperror

import "sheaf/server/api"

// Kind classifies an Error. Package httpapi maps each Kind to an HTTP status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Unprocessable
	RateLimited
	Internal
	UpstreamFailed
	Unavailable
	StorageFull
)

// Error is a failure with a stable Code and a Message that the app can show unchanged.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Field names the invalid request field, if there is one.
	Field string
	cause error
}

// ErrSessionInvalid reports a missing, expired or revoked session, or one whose account is deleted.
var ErrSessionInvalid = New(Unauthenticated, "session_invalid", "You’ve been signed out. Sign in again.")

// New returns an Error without a field or a cause.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidRequest returns the Error for a field that breaks the API contract.
func NewInvalidRequest(field, reason string) *Error {
	return New(Invalid, "invalid_request", "“"+field+"” isn’t valid: "+reason+".").WithField(field)
}

// WithField returns a copy that names the invalid request field.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

// WithCause returns a copy that wraps cause. The cause is logged and never sent to the client.
func (e *Error) WithCause(cause error) *Error {
	result := *e
	result.cause = cause
	return &result
}

// ToResponse returns the part of the error that the client receives.
func (e *Error) ToResponse() *api.Error {
	response := &api.Error{Code: e.Code, Message: e.Message}
	if e.Field != "" {
		response.Field = &e.Field
	}
	return response
}

func (e *Error) Error() string {
	if e.cause != nil {
		return e.Code + ": " + e.cause.Error()
	}
	return e.Code + ": " + e.Message
}

func (e *Error) Unwrap() error {
	return e.cause
}

// Is reports whether target is an Error with the same Code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
