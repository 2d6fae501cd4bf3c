package market

import (
	"context"
	"fmt"

	"sheaf/server/api"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/statements"
)

// GetStatements returns annual statements unless frequency is quarterly. A security without XBRL facts has none.
func (s *Service) GetStatements(ctx context.Context, query SecurityQuery, frequency api.StatementFrequency) (api.StatementSet, error) {
	listing, err := s.resolveListing(ctx, query)
	if err != nil {
		return api.StatementSet{}, err
	}
	entry := newEmptyEntry[statements.Report]()
	if edgar := s.sources.Edgar; edgar != nil && listing.CIK != 0 {
		entry, err = cache.Load(ctx, s.cache, cache.Resource[statements.Report]{
			Kind: "statements", URL: fmt.Sprintf("%s/api/xbrl/companyfacts/CIK%010d.json", edgar.DataURL, listing.CIK),
			Access: &edgar.Access, MaxAge: companyDataMaxAge, MaxBytes: maxDocumentBytes, Parse: statements.Parse,
		})
	}
	selected := entry.Value.Annual
	if frequency == api.StatementFrequencyQuarterly {
		selected = entry.Value.Quarterly
	}
	return api.StatementSet{AsOf: entry.AsOf, IsStale: entry.IsStale, Currency: entry.Value.Currency, Statements: ensureSlice(selected)}, err
}
