package market

import (
	"context"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/prices"
	"sheaf/server/internal/market/symbols"
)

var errPricesUnavailable = apperror.New(apperror.Unprocessable, "prices_unavailable", "This server has no prices for this symbol.")

// GetQuote returns the last bar and its change from the previous day's close.
func (s *Service) GetQuote(ctx context.Context, query SecurityQuery) (api.Quote, error) {
	listing, resource, err := s.resolvePrices(ctx, query)
	if err != nil {
		return api.Quote{}, err
	}
	entry, err := cache.LoadSummary[*api.Quote](ctx, s.cache, resource)
	if err != nil {
		return api.Quote{}, err
	}
	if entry.Value == nil {
		return api.Quote{}, errPricesUnavailable
	}
	quote := *entry.Value
	quote.Symbol, quote.Name, quote.AssetClass, quote.Currency = listing.Symbol, listing.Name, listing.AssetClass, listing.Currency
	quote.IsStale = entry.IsStale
	return quote, nil
}

// GetPriceHistory returns five years of prices.
func (s *Service) GetPriceHistory(ctx context.Context, query SecurityQuery) (api.PriceHistory, error) {
	_, resource, err := s.resolvePrices(ctx, query)
	if err != nil {
		return api.PriceHistory{}, err
	}
	entry, err := cache.Load(ctx, s.cache, resource)
	if err != nil {
		return api.PriceHistory{}, err
	}
	series := entry.Value
	if len(series.Points) == 0 {
		return api.PriceHistory{}, errPricesUnavailable
	}
	return api.PriceHistory{AsOf: series.Quote.AsOf, IsStale: entry.IsStale, IsDateOnly: series.Quote.IsDateOnly, Points: series.Points}, nil
}

func (s *Service) resolvePrices(ctx context.Context, query SecurityQuery) (listing symbols.Listing, resource cache.Resource[prices.Series], err error) {
	if listing, err = s.resolveListing(ctx, query); err != nil {
		return listing, resource, err
	}
	address, ok := expandSecurityURL(s.sources.Prices, listing)
	if !ok {
		return listing, resource, errPricesUnavailable
	}
	return listing, cache.Resource[prices.Series]{
		Kind: "prices", URL: address, Access: &s.sources.Prices.Access, MaxAge: pricesMaxAge,
		Parse:     prices.Parse,
		Summarize: func(series prices.Series) any { return series.Quote },
	}, nil
}
