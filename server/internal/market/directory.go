package market

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/symbols"
)

const (
	maxSearchResultCount = 25
	// Every route resolves a symbol, so the index of the cached lists is kept in memory for this long.
	snapshotMaxAge           = time.Minute
	incompleteSnapshotMaxAge = 2 * time.Second
)

var errSymbolNotFound = apperror.New(apperror.NotFound, "symbol_not_found", "Symbol not found")

type directorySnapshot struct {
	*symbols.Directory
	asOf      api.Timestamp
	isStale   bool
	expiresAt time.Time
	// loadErr is set if a list is missing. A symbol that the other list lacks is then not known to be unknown.
	loadErr error
}

// SearchSymbols returns the securities whose symbol or name matches query.
func (s *Service) SearchSymbols(ctx context.Context, query string) (api.SecurityList, error) {
	if s.sources == nil {
		return api.SecurityList{}, errNotConfigured
	}
	snapshot := s.getDirectory(ctx)
	securities := snapshot.Search(query, maxSearchResultCount)
	if len(securities) == 0 && snapshot.loadErr != nil {
		return api.SecurityList{}, snapshot.loadErr
	}
	return api.SecurityList{AsOf: snapshot.asOf, IsStale: snapshot.isStale, Securities: securities}, nil
}

func (s *Service) resolveListing(ctx context.Context, query SecurityQuery) (symbols.Listing, error) {
	if s.sources == nil {
		return symbols.Listing{}, errNotConfigured
	}
	var assetClass api.AssetClass
	if query.AssetClass != nil {
		assetClass = *query.AssetClass
	}
	snapshot := s.getDirectory(ctx)
	if listing, ok := snapshot.FindListing(query.Symbol, assetClass); ok {
		return listing, nil
	}
	if snapshot.loadErr != nil {
		return symbols.Listing{}, snapshot.loadErr
	}
	return symbols.Listing{}, errSymbolNotFound
}

func (s *Service) getDirectory(ctx context.Context) *directorySnapshot {
	if snapshot := s.directory.Load(); snapshot == nil || time.Now().After(snapshot.expiresAt) {
		<-s.directoryLoads.DoChan("", func() (any, error) {
			s.directory.Store(s.loadDirectory(context.WithoutCancel(ctx)))
			return nil, nil
		})
	}
	return s.directory.Load()
}

func (s *Service) loadDirectory(ctx context.Context) *directorySnapshot {
	snapshot := &directorySnapshot{asOf: api.Timestamp{Time: time.Now()}}
	var operatorListings, edgarListings []symbols.Listing
	if endpoint := s.sources.Symbols; endpoint != nil {
		operatorListings = s.loadListings(ctx, snapshot, cache.Resource[[]symbols.Listing]{
			Kind: "symbols", URL: endpoint.URL, Access: &endpoint.Access, Parse: symbols.ParseCSV,
		})
	}
	if edgar := s.sources.Edgar; edgar != nil {
		edgarListings = s.loadListings(ctx, snapshot, cache.Resource[[]symbols.Listing]{
			Kind: "tickers", URL: edgar.WWWURL + "/files/company_tickers.json", Access: &edgar.Access, Parse: symbols.ParseEdgarTickers,
		})
	}
	if s.sources.Symbols == nil && s.sources.Edgar == nil {
		snapshot.loadErr = errNotConfigured
	}
	snapshot.Directory = symbols.NewDirectory(operatorListings, edgarListings)
	snapshot.expiresAt = time.Now().Add(snapshotMaxAge)
	if snapshot.loadErr != nil {
		snapshot.expiresAt = time.Now().Add(incompleteSnapshotMaxAge)
	}
	return snapshot
}

// loadListings returns one symbol list, and records its age or its failure in snapshot.
func (s *Service) loadListings(ctx context.Context, snapshot *directorySnapshot, resource cache.Resource[[]symbols.Listing]) []symbols.Listing {
	resource.MaxAge, resource.MaxBytes, resource.IsRequired = symbolListMaxAge, maxDocumentBytes, true
	entry, err := cache.Load(ctx, s.cache, resource)
	if err != nil {
		snapshot.loadErr, snapshot.isStale = errors.Join(snapshot.loadErr, fmt.Errorf("load %s: %w", resource.Kind, err)), true
		return nil
	}
	snapshot.isStale = snapshot.isStale || entry.IsStale
	if entry.AsOf.Before(snapshot.asOf.Time) {
		snapshot.asOf = entry.AsOf
	}
	return entry.Value
}
