package fetch

import (
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func serveHandler(t *testing.T, handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func serveVersionedText(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("ETag", `"v1"`)
	http.ServeContent(writer, request, "", time.Unix(1_700_000_000, 0), strings.NewReader("0123456789"))
}

// redirectUntilZero redirects /N to /N-1, and answers /0.
func redirectUntilZero(writer http.ResponseWriter, request *http.Request) {
	if remainingCount := int(request.URL.Path[1] - '0'); remainingCount > 0 {
		http.Redirect(writer, request, "/"+strconv.Itoa(remainingCount-1), http.StatusFound)
	}
}

func getFromLoopback(t *testing.T, request Request) (*Response, error) {
	return New(netip.Addr.IsLoopback).Get(t.Context(), request)
}

func TestGetReturnsABodyAtTheSizeLimit(t *testing.T) {
	t.Parallel()
	response, err := getFromLoopback(t, Request{URL: serveHandler(t, serveVersionedText), MaxBytes: 10})

	require.NoError(t, err)
	assert.Equal(t, "0123456789", string(response.Body))
}

func TestGetLimitsTheDecompressedSize(t *testing.T) {
	t.Parallel()
	address := serveHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, err := compressor.Write(make([]byte, 100_000))
		assert.NoError(t, errors.Join(err, compressor.Close()))
	})

	_, err := getFromLoopback(t, Request{URL: address, MaxBytes: 1000})

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestGetSendsTheGivenHeader(t *testing.T) {
	t.Parallel()
	address := serveHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Echo", request.UserAgent())
	})

	response, err := getFromLoopback(t, Request{URL: address, Header: http.Header{"User-Agent": {"custom"}}})

	require.NoError(t, err)
	assert.Equal(t, "custom", response.Header.Get("Echo"))
}

func TestGetRevalidatesWithEitherValidator(t *testing.T) {
	t.Parallel()
	address := serveHandler(t, serveVersionedText)
	first, err := getFromLoopback(t, Request{URL: address})
	require.NoError(t, err)

	for _, request := range []Request{{URL: address, ETag: first.ETag}, {URL: address, LastModified: first.LastModified}} {
		second, err := getFromLoopback(t, request)

		require.NoError(t, err)
		assert.True(t, second.IsNotModified)
	}
}

func TestGetReportsAnErrorStatus(t *testing.T) {
	t.Parallel()
	_, err := getFromLoopback(t, Request{URL: serveHandler(t, http.NotFound)})

	var statusError *StatusError
	require.ErrorAs(t, err, &statusError)
	assert.Equal(t, http.StatusNotFound, statusError.StatusCode)
}

func TestGetTimesOutWithoutNamingTheQuery(t *testing.T) {
	t.Parallel()
	address := serveHandler(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

	_, err := getFromLoopback(t, Request{URL: address + "?key=secret", Timeout: 20 * time.Millisecond})

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "secret")
}

func TestGetFollowsFiveRedirects(t *testing.T) {
	t.Parallel()
	response, err := getFromLoopback(t, Request{URL: serveHandler(t, redirectUntilZero) + "/5"})

	require.NoError(t, err)
	assert.Equal(t, "/0", response.URL.Path)
}

func TestGetRefusesASixthRedirect(t *testing.T) {
	t.Parallel()
	_, err := getFromLoopback(t, Request{URL: serveHandler(t, redirectUntilZero) + "/6"})

	assert.ErrorIs(t, err, ErrTooManyRedirects)
}

func TestGetRefusesOtherSchemes(t *testing.T) {
	t.Parallel()
	hostAndPath := strings.TrimPrefix(serveHandler(t, http.NotFound), "http:")

	for _, address := range []string{"ftp:" + hostAndPath, hostAndPath, "http://", ""} {
		_, err := getFromLoopback(t, Request{URL: address})

		assert.ErrorIs(t, err, ErrInvalidURL, address)
	}
}

func TestPolicyAppliesToTheResolvedAddress(t *testing.T) {
	t.Parallel()
	address := strings.Replace(serveHandler(t, serveVersionedText), "127.0.0.1", "localhost", 1)

	_, err := New(IsPublicAddress).Get(t.Context(), Request{URL: address})

	assert.ErrorIs(t, err, ErrAddressRefused)
}

func TestPolicyAppliesToARedirectTarget(t *testing.T) {
	t.Parallel()
	address := serveHandler(t, http.RedirectHandler(serveHandler(t, serveVersionedText), http.StatusFound).ServeHTTP)
	var connectionCount atomic.Int32
	allowFirstConnection := func(netip.Addr) bool { return connectionCount.Add(1) == 1 }

	_, err := New(allowFirstConnection).Get(t.Context(), Request{URL: address})

	assert.ErrorIs(t, err, ErrAddressRefused)
}
