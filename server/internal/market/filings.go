package market

import (
	"context"
	"fmt"
	"path"
	"slices"

	"sheaf/server/api"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/market/cache"
	"sheaf/server/internal/market/filings"
)

var errFilingNotFound = apperror.New(apperror.NotFound, "filing_not_found", "This filing isn’t among the company’s recent filings.")

// GetFilings lists the recent 10-K, 10-Q and 8-K filings. A security without a CIK has none.
func (s *Service) GetFilings(ctx context.Context, query SecurityQuery) (api.FilingList, error) {
	listing, err := s.resolveListing(ctx, query)
	if err != nil {
		return api.FilingList{}, err
	}
	entry := newEmptyEntry[[]api.Filing]()
	if edgar := s.sources.Edgar; edgar != nil && listing.CIK != 0 {
		archiveURL := fmt.Sprintf("%s/Archives/edgar/data/%d", edgar.WWWURL, listing.CIK)
		entry, err = cache.Load(ctx, s.cache, cache.Resource[[]api.Filing]{
			Kind: "submissions", URL: fmt.Sprintf("%s/submissions/CIK%010d.json", edgar.DataURL, listing.CIK),
			Access: &edgar.Access, MaxAge: submissionsMaxAge, MaxBytes: maxDocumentBytes,
			Parse: func(body []byte) ([]api.Filing, error) { return filings.ParseSubmissions(body, archiveURL) },
		})
	}
	return api.FilingList{AsOf: entry.AsOf, IsStale: entry.IsStale, Filings: ensureSlice(entry.Value)}, err
}

// GetFilingSections returns the text of one listed filing.
func (s *Service) GetFilingSections(ctx context.Context, query SecurityQuery, accessionNumber string) (api.FilingDocument, error) {
	list, err := s.GetFilings(ctx, query)
	if err != nil {
		return api.FilingDocument{}, err
	}
	index := slices.IndexFunc(list.Filings, func(filing api.Filing) bool { return filing.AccessionNumber == accessionNumber })
	if index < 0 {
		return api.FilingDocument{}, errFilingNotFound
	}
	filing := list.Filings[index]
	entry, err := cache.Load(ctx, s.cache, cache.Resource[filings.Document]{
		Kind: "filing", URL: filing.URL, Access: &s.sources.Edgar.Access, IsRequired: true, MaxAge: documentMaxAge, MaxBytes: maxDocumentBytes,
		Parse: func(body []byte) (filings.Document, error) { return filings.ParseDocument(body, filing) },
	})
	if err != nil {
		return api.FilingDocument{}, err
	}
	var exhibits []api.FilingSection
	if filings.GetBaseForm(filing.Form) == "8-K" {
		exhibits, err = s.loadExhibits(ctx, filing, entry.Value.LinkedFileNames)
	}
	return api.FilingDocument{AsOf: entry.AsOf, IsStale: entry.IsStale, Filing: filing, Sections: slices.Concat(entry.Value.Sections, exhibits)}, err
}

// loadExhibits fails if an exhibit cannot be read, because an 8-K without its press release would mislead.
func (s *Service) loadExhibits(ctx context.Context, filing api.Filing, linkedFileNames []string) ([]api.FilingSection, error) {
	directoryURL, primaryFileName := path.Split(filing.URL)
	access := &s.sources.Edgar.Access
	// Filings before 2017 do not link to their exhibits.
	index, err := cache.Load(ctx, s.cache, cache.Resource[[]string]{
		Kind: "filing-index", URL: directoryURL + "index.json", Access: access, MaxAge: companyDataMaxAge, Parse: filings.ParseDirectoryIndex,
	})
	if err != nil && len(linkedFileNames) == 0 {
		return nil, err
	}
	var exhibits []api.FilingSection
	for _, fileName := range filings.SelectExhibits(slices.Concat(linkedFileNames, index.Value), primaryFileName) {
		exhibit, err := cache.Load(ctx, s.cache, cache.Resource[api.FilingSection]{
			Kind: "exhibit", URL: directoryURL + fileName, Access: access, MaxAge: companyDataMaxAge, MaxBytes: maxDocumentBytes,
			Parse: func(body []byte) (api.FilingSection, error) { return filings.ParseExhibit(body, fileName), nil },
		})
		if err != nil {
			return nil, err
		}
		if exhibit.Value.Text != "" {
			exhibits = append(exhibits, exhibit.Value)
		}
	}
	return exhibits, nil
}
