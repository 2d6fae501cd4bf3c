// Package fetch makes every outbound HTTP request of the server, with a timeout and size and redirect limits.
package fetch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"syscall"
	"time"
)

const (
	defaultTimeout   = 15 * time.Second
	defaultMaxBytes  = 5 << 20
	maxHeaderBytes   = 256 << 10
	maxRedirectCount = 5
	userAgent        = "Sheaf/1.0"
)

// Errors that Get wraps.
var (
	ErrInvalidURL       = errors.New("URL is not an absolute http or https URL")
	ErrAddressRefused   = errors.New("address policy refuses the IP address")
	ErrTooManyRedirects = errors.New("redirect limit exceeded")
	ErrTooLarge         = errors.New("response body exceeds the size limit")
)

// StatusError reports a response whose status is neither 2xx nor the 304 of a conditional request.
type StatusError struct {
	StatusCode int
	Header     http.Header
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("response has status %d", e.StatusCode)
}

// Request describes a GET request. Only URL is required.
type Request struct {
	URL string
	// IsOperatorConfigured exempts the request from the address policy. Set it only if the URL's host is from the configuration.
	IsOperatorConfigured bool
	// Header is added to the request and can replace the User-Agent.
	Header http.Header
	// Timeout covers the whole exchange. The default is 15 seconds.
	Timeout time.Duration
	// MaxBytes limits the decompressed body. The default is 5 MB.
	MaxBytes int64
	// ETag and LastModified are the validators of an earlier Response. Either makes the request conditional.
	ETag         string
	LastModified string
}

// Response is a successful response with its complete body.
type Response struct {
	// URL is the address after redirects.
	URL          *url.URL
	Header       http.Header
	Body         []byte
	ETag         string
	LastModified string
	// IsNotModified is set for a 304 response, whose Body is empty.
	IsNotModified bool
}

// Fetcher is safe for concurrent use.
type Fetcher struct {
	// The clients have separate connection pools, so a user-supplied URL never reuses an unchecked connection.
	userClient     *http.Client
	operatorClient *http.Client
}

// New returns a Fetcher that applies isAddressAllowed to user-supplied URLs.
func New(isAddressAllowed AddressPolicy) *Fetcher {
	// Control runs after name resolution for each connection, so it also covers redirects and DNS rebinding.
	checkAddress := func(_, address string, _ syscall.RawConn) error {
		if parsed, err := netip.ParseAddrPort(address); err != nil || !isAddressAllowed(parsed.Addr()) {
			return ErrAddressRefused
		}
		return nil
	}
	return &Fetcher{userClient: newClient(&net.Dialer{Control: checkAddress}), operatorClient: newClient(&net.Dialer{})}
}

func newClient(dialer *net.Dialer) *http.Client {
	return &http.Client{
		Transport: &http.Transport{
			DialContext:            dialer.DialContext,
			ForceAttemptHTTP2:      true,
			MaxIdleConns:           100,
			IdleConnTimeout:        time.Minute,
			TLSHandshakeTimeout:    defaultTimeout,
			MaxResponseHeaderBytes: maxHeaderBytes,
		},
		CheckRedirect: func(request *http.Request, previous []*http.Request) error {
			if len(previous) > maxRedirectCount {
				return ErrTooManyRedirects
			}
			// The previous URL's query can contain an API key.
			request.Header.Del("Referer")
			return nil
		},
	}
}

// Get sends request. Its errors name the host and omit the path and query, which can contain a key or a user's words.
func (f *Fetcher) Get(ctx context.Context, request Request) (*Response, error) {
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(request.Timeout, defaultTimeout))
	defer cancel()
	httpRequest, err := buildRequest(ctx, request)
	if err != nil {
		return nil, err
	}
	client := f.userClient
	if request.IsOperatorConfigured {
		client = f.operatorClient
	}
	httpResponse, err := client.Do(httpRequest)
	if err != nil {
		// Do always returns a *url.Error, whose message has the whole URL.
		return nil, fmt.Errorf("fetch from host %s: %w", httpRequest.URL.Host, errors.Unwrap(err))
	}
	defer httpResponse.Body.Close()

	response, err := readResponse(request, httpResponse)
	if err != nil {
		return nil, fmt.Errorf("fetch from host %s: %w", httpRequest.URL.Host, err)
	}
	return response, nil
}

func buildRequest(ctx context.Context, request Request) (*http.Request, error) {
	result, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil || (result.URL.Scheme != "http" && result.URL.Scheme != "https") || result.URL.Hostname() == "" {
		return nil, ErrInvalidURL
	}
	result.Header.Set("User-Agent", userAgent)
	maps.Copy(result.Header, request.Header)
	if request.ETag != "" {
		result.Header.Set("If-None-Match", request.ETag)
	}
	if request.LastModified != "" {
		result.Header.Set("If-Modified-Since", request.LastModified)
	}
	return result, nil
}

func readResponse(request Request, httpResponse *http.Response) (*Response, error) {
	header := httpResponse.Header
	response := &Response{URL: httpResponse.Request.URL, Header: header, ETag: header.Get("ETag"), LastModified: header.Get("Last-Modified")}
	if httpResponse.StatusCode == http.StatusNotModified && (request.ETag != "" || request.LastModified != "") {
		response.IsNotModified = true
		response.ETag, response.LastModified = cmp.Or(response.ETag, request.ETag), cmp.Or(response.LastModified, request.LastModified)
		return response, nil
	}
	if httpResponse.StatusCode < 200 || httpResponse.StatusCode > 299 {
		return nil, &StatusError{StatusCode: httpResponse.StatusCode, Header: header}
	}
	maxBytes := cmp.Or(request.MaxBytes, defaultMaxBytes)
	if httpResponse.ContentLength > maxBytes {
		return nil, ErrTooLarge
	}
	body, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxBytes+1))
	if err != nil {
		return nil, err
	}
	if int64(len(body)) > maxBytes {
		return nil, ErrTooLarge
	}
	response.Body = body
	return response, nil
}
