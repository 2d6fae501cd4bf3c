package market

import (
	"context"
	"errors"
	"slices"
	"strings"
	"sync"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/htmltext"
	"sheaf/server/internal/market/news"
	"sheaf/server/internal/market/sentiment"
	"sheaf/server/internal/market/sources"
)

const (
	maxNewsItemCount = 100
	// feedsTimeout bounds how long one slow feed delays the others. Its download continues for the next request.
	feedsTimeout = 6 * time.Second
)

type feedRequest struct {
	feed *sources.Feed
	url  string
}

// GetNews returns the latest items about a security.
func (s *Service) GetNews(ctx context.Context, query SecurityQuery) (api.NewsList, error) {
	list, err := s.loadSecurityNews(ctx, query)
	return limitItems(list), err
}

// GetSentiment returns the daily mean score of all cached items about a security.
func (s *Service) GetSentiment(ctx context.Context, query SecurityQuery) (api.SentimentTrend, error) {
	list, err := s.loadSecurityNews(ctx, query)
	trend := sentiment.BuildTrend(list.Items, time.Now())
	trend.AsOf, trend.IsStale = list.AsOf, list.IsStale
	return trend, err
}

// GetTopicFeed returns the latest items for any of keywords. Empty feedIDs selects every feed.
func (s *Service) GetTopicFeed(ctx context.Context, keywords, feedIDs []string) (api.NewsList, error) {
	if s.sources == nil {
		return api.NewsList{}, errNotConfigured
	}
	if keywords = normalizeKeywords(keywords); len(keywords) == 0 {
		return api.NewsList{}, apperror.NewInvalidRequest("keyword", "expected at least one word")
	}
	var requests []feedRequest
	for index := range s.sources.Feeds {
		feed := &s.sources.Feeds[index]
		for _, keyword := range keywords {
			if address, ok := feed.ExpandURL(sources.Values{Query: keyword}); ok && (len(feedIDs) == 0 || slices.Contains(feedIDs, feed.ID)) {
				requests = append(requests, feedRequest{feed: feed, url: address})
			}
		}
	}
	// A static feed has the same URL for every keyword.
	list, err := s.loadFeeds(ctx, slices.Compact(requests), news.NewKeywordFilter(keywords))
	return limitItems(list), err
}

func normalizeKeywords(keywords []string) (normalized []string) {
	for _, keyword := range keywords {
		if keyword = strings.ToLower(htmltext.NormalizeSpaces(keyword)); keyword != "" && !slices.Contains(normalized, keyword) {
			normalized = append(normalized, keyword)
		}
	}
	return normalized
}

func limitItems(list api.NewsList) api.NewsList {
	list.Items = list.Items[:min(len(list.Items), maxNewsItemCount)]
	return list
}

func (s *Service) loadSecurityNews(ctx context.Context, query SecurityQuery) (api.NewsList, error) {
	listing, err := s.resolveListing(ctx, query)
	if err != nil {
		return api.NewsList{}, err
	}
	var requests []feedRequest
	for index := range s.sources.Feeds {
		feed := &s.sources.Feeds[index]
		if address, ok := expandSecurityURL(&feed.Endpoint, listing); ok {
			requests = append(requests, feedRequest{feed: feed, url: address})
		}
	}
	return s.loadFeeds(ctx, requests, news.NewSecurityFilter(listing.Symbol, listing.GetShortName()))
}

// loadFeeds merges the feeds that are available, and fails only if none is. The list is stale if every feed is.
func (s *Service) loadFeeds(ctx context.Context, requests []feedRequest, staticFeedFilter news.Filter) (api.NewsList, error) {
	list := api.NewsList{Items: []api.NewsItem{}, FailedSources: []string{}}
	if len(requests) == 0 {
		list.AsOf.Time = time.Now()
		return list, nil
	}
	ctx, cancel := context.WithTimeout(ctx, feedsTimeout)
	defer cancel()
	entries := make([]cache.Entry[[]api.NewsItem], len(requests))
	loadErrors := make([]error, len(requests))
	var loads sync.WaitGroup
	for index, request := range requests {
		loads.Go(func() { entries[index], loadErrors[index] = s.loadFeed(ctx, request, staticFeedFilter) })
	}
	loads.Wait()
	if !slices.Contains(loadErrors, nil) {
		return api.NewsList{}, errors.Join(loadErrors...)
	}

	list.IsStale = true
	for index, entry := range entries {
		if loadErrors[index] != nil || entry.IsStale {
			list.FailedSources = append(list.FailedSources, requests[index].feed.Name)
		} else {
			list.IsStale = false
		}
		if entry.AsOf.After(list.AsOf.Time) {
			list.AsOf = entry.AsOf
		}
		list.Items = append(list.Items, entry.Value...)
	}
	list.Items, list.FailedSources = news.Deduplicate(list.Items), slices.Compact(list.FailedSources)
	return list, nil
}

func (s *Service) loadFeed(ctx context.Context, request feedRequest, staticFeedFilter news.Filter) (cache.Entry[[]api.NewsItem], error) {
	feed := request.feed
	entry, err := cache.Load(ctx, s.cache, cache.Resource[[]api.NewsItem]{
		Kind: "feed", URL: request.url, Access: &feed.Access, IsRequired: feed.IsStatic(), MaxAge: feedMaxAge,
		Parse: func(body []byte) ([]api.NewsItem, error) { return news.ParseFeed(body, request.url) },
		Merge: func(current, previous []api.NewsItem) []api.NewsItem {
			return news.MergeHistory(current, previous, time.Now())
		},
	})
	if feed.IsStatic() {
		entry.Value = staticFeedFilter.SelectItems(entry.Value)
	}
	for index := range entry.Value {
		entry.Value[index].Source, entry.Value[index].Kind = feed.Name, feed.Kind
	}
	return entry, err
}
