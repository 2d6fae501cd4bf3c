package cache

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"sheaf/server/internal/fetch"
)

const (
	// downloadTimeout covers the wait for the rate limit and the request.
	downloadTimeout  = time.Minute
	requestTimeout   = 25 * time.Second
	defaultRatePause = time.Minute
	maxRatePause     = time.Hour
)

// download is the outcome of a successful request. A nil payload leaves the stored one unchanged.
type download struct {
	payload, summary   []byte
	etag, lastModified string
}

// refreshResource records a failure of the source in the row, and returns only database errors.
func refreshResource[T any](ctx context.Context, store *Store, resource Resource[T]) error {
	key := resource.getKey()
	// Another request can have completed a refresh since the caller read the row.
	stored, err := store.readRow(ctx, key, payloadColumn)
	if err != nil || !stored.isDue {
		return err
	}
	result, err := downloadResource(ctx, store.fetcher, resource, stored)
	if err != nil {
		store.logger.Warn("market source failed", "source", resource.Access.Label, "kind", resource.Kind, "error", err)
		return store.recordFailure(ctx, key)
	}
	return store.recordSuccess(ctx, key, resource.MaxAge, result)
}

func downloadResource[T any](ctx context.Context, fetcher *fetch.Fetcher, resource Resource[T], stored row) (download, error) {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()
	if err := resource.Access.WaitForLimit(ctx); err != nil {
		return download{}, err
	}
	request := fetch.Request{URL: resource.URL, Timeout: requestTimeout, MaxBytes: resource.MaxBytes, ETag: stored.etag, LastModified: stored.lastModified}
	if !resource.IsThirdParty {
		request.IsOperatorConfigured, request.Header = true, resource.Access.GetHeader()
	}
	response, err := fetcher.Get(ctx, request)
	if statusError, ok := errors.AsType[*fetch.StatusError](err); ok {
		// A 404 for a document that the source had earlier is treated as an outage.
		if statusError.StatusCode == http.StatusNotFound && stored.content == nil && !resource.IsRequired {
			return download{}, nil
		}
		if statusError.StatusCode == http.StatusTooManyRequests {
			resource.Access.PauseRequests(min(getRetryAfter(statusError.Header), maxRatePause))
		}
	}
	if err != nil {
		return download{}, err
	}
	result := download{etag: response.ETag, lastModified: response.LastModified}
	if !response.IsNotModified {
		result.payload, result.summary, err = encodeDocument(resource, response.Body, stored.content)
	}
	return result, err
}

func encodeDocument[T any](resource Resource[T], body, previousPayload []byte) (payload, summary []byte, err error) {
	// This runs outside the router's recovery middleware, where a parser's panic would end the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("parser panicked: %v", recovered)
		}
	}()
	value, err := resource.Parse(body)
	if err != nil {
		return nil, nil, err
	}
	if resource.Merge != nil {
		var previous T
		if previousPayload != nil {
			if err := json.Unmarshal(previousPayload, &previous); err != nil {
				return nil, nil, fmt.Errorf("decode the stored payload: %w", err)
			}
		}
		value = resource.Merge(value, previous)
	}
	if resource.Summarize != nil {
		if summary, err = json.Marshal(resource.Summarize(value)); err != nil {
			return nil, nil, err
		}
	}
	payload, err = json.Marshal(value)
	return payload, summary, err
}

func getRetryAfter(header http.Header) time.Duration {
	value := header.Get("Retry-After")
	if seconds, err := strconv.ParseInt(value, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(value); err == nil {
		return time.Until(retryAt)
	}
	return defaultRatePause
}
