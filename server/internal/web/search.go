// Package web searches through a SearXNG instance and extracts the readable text of public pages.
package web

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/fetch"
)

const maxResultCount = 20

var (
	errSearchNotConfigured = apperror.New(apperror.Conflict, "web_search_not_configured", "Web search isn’t set up on this server.")
	errSearchFailed        = apperror.New(apperror.UpstreamFailed, "web_search_failed", "Web search isn’t answering. Try again in a moment.")
)

// Service implements the /web routes.
type Service struct {
	fetcher    *fetch.Fetcher
	searxngURL *url.URL
}

// NewService returns a Service. A nil searxngURL turns search off.
func NewService(fetcher *fetch.Fetcher, searxngURL *url.URL) *Service {
	return &Service{fetcher: fetcher, searxngURL: searxngURL}
}

// IsSearchConfigured reports whether the operator set SEARXNG_URL.
func (s *Service) IsSearchConfigured() bool {
	return s.searxngURL != nil
}

// Search returns the http and https results for query, in rank order.
func (s *Service) Search(ctx context.Context, query string) ([]api.WebSearchResult, error) {
	if !s.IsSearchConfigured() {
		return nil, errSearchNotConfigured
	}
	address := s.searxngURL.JoinPath("search")
	address.RawQuery = url.Values{"q": {query}, "format": {"json"}}.Encode()
	response, err := s.fetcher.Get(ctx, fetch.Request{URL: address.String(), IsOperatorConfigured: true})
	if statusError, ok := errors.AsType[*fetch.StatusError](err); ok && statusError.StatusCode == http.StatusForbidden {
		return nil, errSearchFailed.WithCause(fmt.Errorf("add json to search.formats in the SearXNG settings: %w", err))
	}
	if err != nil {
		return nil, errSearchFailed.WithCause(err)
	}
	results, err := parseSearchResults(response.Body)
	if err != nil {
		return nil, errSearchFailed.WithCause(err)
	}
	return results, nil
}

func parseSearchResults(body []byte) ([]api.WebSearchResult, error) {
	var response struct {
		Results []struct {
			URL     string `json:"url"`
			Title   string `json:"title"`
			Content string `json:"content"`
		} `json:"results"`
		UnresponsiveEngines []any `json:"unresponsive_engines"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("decode SearXNG response: %w", err)
	}
	if len(response.Results) == 0 && len(response.UnresponsiveEngines) > 0 {
		return nil, fmt.Errorf("SearXNG has no results and unresponsive_engines is %v", response.UnresponsiveEngines)
	}
	results := []api.WebSearchResult{}
	for _, result := range response.Results {
		isWebPage := strings.HasPrefix(result.URL, "https://") || strings.HasPrefix(result.URL, "http://")
		if isWebPage && len(results) < maxResultCount {
			results = append(results, api.WebSearchResult{URL: result.URL, Title: result.Title, Snippet: result.Content})
		}
	}
	return results, nil
}
