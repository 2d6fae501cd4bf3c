package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

// Client sends HTTP requests to a Server as one device.
type Client struct {
	Token   string
	baseURL string
	t       testing.TB
}

// Response is a response with its complete body.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
	t          testing.TB
}

// NewRequest returns a JSON request with the client's token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// SendRequest sends request and reads the response.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.SendRequest(c.NewRequest(method, path, &encoded))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.StatusCode, "body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) (body api.Error) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// Decode requires status 200 and returns the decoded body.
func Decode[T any](response Response) (body T) {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
