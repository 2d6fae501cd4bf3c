// Package market answers the /market routes from the cache of the operator's sources. Its sub-packages parse the formats.
package market

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/fetch"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/sources"
	"sheaf/server/internal/market/symbols"
)

// How long each kind of document is served before its source is asked again.
const (
	pricesMaxAge      = time.Minute
	feedMaxAge        = 10 * time.Minute
	submissionsMaxAge = 25 * time.Minute
	companyDataMaxAge = 3 * time.Hour
	symbolListMaxAge  = 6 * time.Hour
	documentMaxAge    = 7 * 24 * time.Hour
)

const maxDocumentBytes = 64 << 20

var errNotConfigured = apperror.New(apperror.Conflict, "market_not_configured", "Market data isn’t set up on this server.")

// Service implements the /market routes.
type Service struct {
	// sources is nil if the operator has no sources file.
	sources        *sources.File
	pool           *pgxpool.Pool
	cache          *cache.Store
	directory      atomic.Pointer[directorySnapshot]
	directoryLoads singleflight.Group
}

// SecurityQuery identifies a security. A nil AssetClass selects the preferred listing of Symbol.
type SecurityQuery struct {
	Symbol     string
	AssetClass *api.AssetClass
}

// NewService reads the sources file at sourcesPath. An empty sourcesPath turns market data off.
func NewService(pool *pgxpool.Pool, fetcher *fetch.Fetcher, logger *slog.Logger, sourcesPath string) (service *Service, err error) {
	service = &Service{pool: pool, cache: cache.NewStore(pool, fetcher, logger)}
	if sourcesPath != "" {
		service.sources, err = sources.Load(sourcesPath)
	}
	return service, err
}

// DescribeSources returns the part of the sources file that users may see.
func (s *Service) DescribeSources() api.MarketSources {
	description := api.MarketSources{Feeds: []api.MarketFeed{}}
	if s.sources == nil {
		return description
	}
	description.IsConfigured, description.IsSample = true, s.sources.IsSample
	for _, feed := range s.sources.Feeds {
		description.Feeds = append(description.Feeds, api.MarketFeed{ID: feed.ID, Name: feed.Name, Kind: feed.Kind, SupportsTopics: feed.SupportsTopics()})
	}
	return description
}

// DeleteUnusedCacheRows is a scheduled task.
func (s *Service) DeleteUnusedCacheRows(ctx context.Context) error {
	return s.cache.DeleteUnusedRows(ctx)
}

// expandSecurityURL returns false if endpoint is nil or needs a value that listing lacks.
func expandSecurityURL(endpoint *sources.Endpoint, listing symbols.Listing) (string, bool) {
	if endpoint == nil {
		return "", false
	}
	values := sources.Values{
		Symbol: cmp.Or(listing.SourceSymbol, listing.Symbol), Name: listing.Name, AssetClass: string(listing.AssetClass), Query: listing.GetShortName(),
	}
	if listing.CIK != 0 {
		values.CIK = fmt.Sprintf("%010d", listing.CIK)
	}
	return endpoint.ExpandURL(values)
}

// newEmptyEntry is the result for a security that a source does not cover.
func newEmptyEntry[T any]() cache.Entry[T] {
	return cache.Entry[T]{AsOf: api.Timestamp{Time: time.Now()}}
}

// ensureSlice makes a nil slice encode as [] and not as null.
func ensureSlice[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
