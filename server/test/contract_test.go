package test

import (
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/apischema"
	"sheaf/server/internal/servertest"
)

// route is an operation of the OpenAPI document.
type route struct {
	*openapi3.Operation
	method string
	path   string
}

func listRoutes() (routes []route) {
	for path, pathItem := range apischema.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, route{Operation: operation, method: method, path: path})
		}
	}
	return routes
}

func (r route) getPath(id string) string {
	return strings.ReplaceAll(r.path, "{id}", id)
}

func listRoutesWithBody() []route {
	return slices.DeleteFunc(listRoutes(), func(route route) bool { return route.RequestBody == nil })
}

func TestOpenAPIDocumentIsValid(t *testing.T) {
	t.Parallel()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestOnlyListedRoutesAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient("")

	var publicOperationIDs []string
	for _, route := range listRoutes() {
		if client.Send(route.method, route.getPath(uuid.NewString()), nil).StatusCode != http.StatusUnauthorized {
			publicOperationIDs = append(publicOperationIDs, route.OperationID)
		}
	}

	assert.ElementsMatch(t, []string{"getHealth", "register", "login", "requestSignInCode", "verifySignInCode"}, publicOperationIDs)
}

func TestUploadWithoutATokenIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	connection := startRawRequest(t, server, server.NewClient("").NewRequest(http.MethodPost, "/media", nil), 100<<20, nil)

	assert.Contains(t, readRawResponse(t, connection), "401 Unauthorized")
}

func TestEveryRouteRefusesMalformedBodies(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUp(ownerEmail)

	for _, route := range listRoutesWithBody() {
		for _, body := range []string{"", "{", "null", "[]", "{}", `"text"`, "\xff\x00", `{"actions":1,"email":1,"id":1e999}`, strings.Repeat("[", 20_000)} {
			response := client.SendRequest(client.NewRequest(route.method, route.getPath(uuid.NewString()), strings.NewReader(body)))

			require.Equal(t, http.StatusBadRequest, response.StatusCode, "%s with body %.20q", route.OperationID, body)
			assert.NotNil(t, response.RequireError(http.StatusBadRequest, "invalid_request").Field, route.OperationID)
		}
	}
}

func TestEveryRouteRefusesAnOversizedContentLength(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	for _, route := range listRoutesWithBody() {
		connection := startRawRequest(t, server, phone.NewRequest(route.method, route.getPath(uuid.NewString()), nil), 1<<30, nil)

		status := make([]byte, len("HTTP/1.1 413"))
		_, err := io.ReadFull(connection, status)
		require.NoError(t, err)
		assert.Equal(t, "HTTP/1.1 413", string(status), route.OperationID)
	}
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient("")
	request := client.NewRequest(http.MethodPost, "/auth/login", strings.NewReader(strings.Repeat(" ", 65<<10)))
	request.ContentLength = -1

	client.SendRequest(request).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestEveryRouteNamesAMalformedID(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	for _, route := range listRoutes() {
		if strings.Contains(route.path, "{id}") {
			failure := phone.Send(route.method, route.getPath("not-a-uuid%00"), nil).RequireError(http.StatusBadRequest, "invalid_request")
			assert.Equal(t, new("id"), failure.Field, route.OperationID)
		}
	}
}

func TestInvalidLimitNamesTheParameter(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	for _, limit := range []string{"0", "5001", "many", "1.5", ""} {
		failure := phone.Get("/changes?limit="+limit).RequireError(http.StatusBadRequest, "invalid_request")
		assert.Equal(t, new("limit"), failure.Field, limit)
	}
}

func TestUnknownRouteReturnsAnErrorBody(t *testing.T) {
	t.Parallel()
	servertest.Start(t).NewClient("").Get("/dev/mail").RequireError(http.StatusNotFound, "route_not_found")
}
