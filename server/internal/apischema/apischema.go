// Package apischema validates requests and values against the OpenAPI document.
package apischema

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
)

// GetDocument returns the parsed OpenAPI document, which callers must not modify.
// It panics if the embedded file is malformed.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return document
})

var validationOptions = []openapi3.SchemaValidationOption{
	// The details contain the invalid value, which can be the user's note.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
		"date-time": openapi3.NewCallbackValidator(validateDateTime),
	}),
}

// GetSchema returns the component schema with the given name.
func GetSchema(name string) *openapi3.Schema {
	return GetDocument().Components.Schemas[name].Value
}

// ValidateValue checks a decoded JSON value. The error names the invalid property, or valueName for the value itself.
func ValidateValue(schema *openapi3.Schema, value any, valueName string) error {
	if err := schema.VisitJSON(value, validationOptions...); err != nil {
		return describeError(err, valueName)
	}
	return nil
}

// ValidateRequest checks the parameters of request, and its body unless isBodyExcluded. It does not check security.
func ValidateRequest(request *http.Request, operation *openapi3.Operation, pathParameters map[string]string, isBodyExcluded bool) error {
	// The route has no security requirement, because the validator would read the whole body to check one.
	route := &routers.Route{
		Spec:      &openapi3.T{OpenAPI: GetDocument().OpenAPI},
		PathItem:  &openapi3.PathItem{},
		Operation: &openapi3.Operation{Parameters: operation.Parameters, RequestBody: operation.RequestBody},
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParameters,
		Route:      route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: isBodyExcluded, SchemaValidationOptions: validationOptions},
	})
	if err == nil {
		return nil
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return describeError(err, requestError.Parameter.Name)
	}
	return describeError(err, "body")
}

func describeError(err error, valueName string) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalidRequest(valueName, "the value is missing or malformed").WithCause(err)
	}
	field := cmp.Or(strings.Join(schemaError.JSONPointer(), "."), valueName)
	return apperror.NewInvalidRequest(field, cmp.Or(schemaError.Reason, "the value doesn’t match its schema"))
}

func validateUUID(value string) error {
	// uuid.Validate also accepts the URN, braced and unhyphenated forms, which have other lengths.
	if len(value) != 36 || uuid.Validate(value) != nil {
		return errors.New("expected a hyphenated UUID")
	}
	return nil
}

func validateDateTime(value string) error {
	parsed, err := time.Parse(time.RFC3339, value)
	if year := parsed.UTC().Year(); err != nil || year < 0 || year > 9999 {
		return errors.New("expected an RFC 3339 timestamp")
	}
	return nil
}
