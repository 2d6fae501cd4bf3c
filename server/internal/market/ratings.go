package market

import (
	"context"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/ratings"
)

// GetRatings returns the analyst consensus, which is empty for a security without ratings.
func (s *Service) GetRatings(ctx context.Context, query SecurityQuery) (api.RatingSummary, error) {
	listing, err := s.resolveListing(ctx, query)
	if err != nil {
		return api.RatingSummary{}, err
	}
	entry := newEmptyEntry[[]api.AnalystRating]()
	if address, ok := expandSecurityURL(s.sources.Ratings, listing); ok {
		entry, err = cache.Load(ctx, s.cache, cache.Resource[[]api.AnalystRating]{
			Kind: "ratings", URL: address, Access: &s.sources.Ratings.Access, MaxAge: companyDataMaxAge, Parse: ratings.Parse,
		})
	}
	summary := ratings.Summarize(entry.Value, listing.Currency, time.Now().UTC())
	summary.AsOf, summary.IsStale = entry.AsOf, entry.IsStale
	return summary, err
}
