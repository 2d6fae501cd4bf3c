package symbols

import (
	"cmp"
	"regexp"
	"strings"

	"sheaf/server/api"
)

var (
	assetClassPreference = []api.AssetClass{api.AssetClassStock, api.AssetClassEtf, api.AssetClassCrypto, api.AssetClassIndex}
	classSeparators      = strings.NewReplacer(".", "-", "/", "-", " ", "-")
	legalSuffixPattern   = regexp.MustCompile(`(?i)([\s,&]+(inc|incorporated|corp|corporation|co|company|ltd|limited|plc|l\.?p|n\.?v|s\.?a|ag|se|class [a-c])\.?|\s*[/\\][a-z ]{2,4}[/\\]?)+$`)
)

// Directory is an immutable index of listings.
type Directory struct {
	entries []*entry
	// entriesBySymbol holds the entries of each normalized symbol in order of preference.
	entriesBySymbol map[string][]*entry
}

type entry struct {
	Listing
	normalizedSymbol string
	lowerCaseName    string
}

// NewDirectory merges the operator's listings with EDGAR's. An EDGAR ticker that the operator lists as a stock
// or an ETF is the same security, and only contributes its CIK.
func NewDirectory(operatorListings, edgarListings []Listing) *Directory {
	directory := &Directory{entriesBySymbol: map[string][]*entry{}}
	for _, assetClass := range assetClassPreference {
		for _, listing := range operatorListings {
			if listing.AssetClass == assetClass && directory.findEntry(listing.Symbol, assetClass) == nil {
				directory.addListing(listing)
			}
		}
	}
	for _, listing := range edgarListings {
		existing := cmp.Or(directory.findEntry(listing.Symbol, api.AssetClassStock), directory.findEntry(listing.Symbol, api.AssetClassEtf))
		if existing == nil {
			directory.addListing(listing)
		} else if existing.CIK == 0 {
			existing.CIK = listing.CIK
		}
	}
	return directory
}

func (d *Directory) addListing(listing Listing) {
	added := &entry{Listing: listing, normalizedSymbol: normalizeSymbol(listing.Symbol), lowerCaseName: strings.ToLower(listing.Name)}
	d.entries = append(d.entries, added)
	d.entriesBySymbol[added.normalizedSymbol] = append(d.entriesBySymbol[added.normalizedSymbol], added)
}

func (d *Directory) findEntry(symbol string, assetClass api.AssetClass) *entry {
	for _, candidate := range d.entriesBySymbol[normalizeSymbol(symbol)] {
		if assetClass == "" || candidate.AssetClass == assetClass {
			return candidate
		}
	}
	return nil
}

// FindListing resolves symbol. An empty assetClass selects the preferred listing.
func (d *Directory) FindListing(symbol string, assetClass api.AssetClass) (Listing, bool) {
	if found := d.findEntry(symbol, assetClass); found != nil {
		return found.Listing, true
	}
	return Listing{}, false
}

// Search ranks exact symbols first, then prefixes of a symbol or name, then other matches in the name.
func (d *Directory) Search(query string, maxCount int) []api.Security {
	symbol, name := normalizeSymbol(query), strings.ToLower(strings.TrimSpace(query))
	exactMatches := []api.Security{}
	if symbol == "" {
		return exactMatches
	}
	var prefixMatches, nameMatches []api.Security
	for _, candidate := range d.entries {
		switch {
		case candidate.normalizedSymbol == symbol:
			exactMatches = append(exactMatches, candidate.Security)
		case strings.HasPrefix(candidate.normalizedSymbol, symbol) || strings.HasPrefix(candidate.lowerCaseName, name):
			prefixMatches = append(prefixMatches, candidate.Security)
		case strings.Contains(candidate.lowerCaseName, name):
			nameMatches = append(nameMatches, candidate.Security)
		}
	}
	matches := append(append(exactMatches, prefixMatches...), nameMatches...)
	return matches[:min(len(matches), maxCount)]
}

// normalizeSymbol maps " brk.b ", "$BRK/B" and "BRK-B" to the same key.
func normalizeSymbol(symbol string) string {
	return classSeparators.Replace(strings.ToUpper(strings.TrimPrefix(strings.TrimSpace(symbol), "$")))
}

// GetShortName returns the name as headlines write it: "Apple" for "Apple Inc.".
func (l Listing) GetShortName() string {
	return cmp.Or(legalSuffixPattern.ReplaceAllString(l.Name, ""), l.Symbol)
}
