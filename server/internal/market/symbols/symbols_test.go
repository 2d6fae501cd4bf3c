package symbols

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

const (
	symbolsCSV  = "symbol,name,assetClass,currency,cik,sourceSymbol\nBTC,Bitcoin,crypto,USD,,BTC-USD\nSPY,Index Fund,ETF,usd,,\n"
	tickersJSON = `{"0": {"cik_str": 1, "ticker": "BRK-B", "title": "Holding Inc"}, "1": {"cik_str": "2", "ticker": "SPY", "title": "Trust"},
		"2": {"cik_str": 3, "ticker": "BTCX", "title": "Miner Corp"}, "3": {"cik_str": 4, "ticker": "BTC", "title": "Tile Co"}}`
)

func buildDirectory(t *testing.T) *Directory {
	t.Helper()
	operatorListings, err := ParseCSV([]byte(symbolsCSV))
	require.NoError(t, err)
	edgarListings, err := ParseEdgarTickers([]byte(tickersJSON))
	require.NoError(t, err)
	return NewDirectory(operatorListings, edgarListings)
}

func TestFindListingAcceptsEachSpellingOfASymbol(t *testing.T) {
	for _, symbol := range []string{"BRK-B", "BRK.B", " brk.b ", "$BRK/B"} {
		listing, _ := buildDirectory(t).FindListing(symbol, "")
		require.Equal(t, "BRK-B", listing.Symbol, "symbol %q", symbol)
	}
}

func TestFindListingPrefersTheOperatorsListWithoutAnAssetClass(t *testing.T) {
	listing, _ := buildDirectory(t).FindListing("BTC", "")

	require.Equal(t, "Bitcoin", listing.Name)
}

func TestFindListingSeparatesAssetClasses(t *testing.T) {
	listing, _ := buildDirectory(t).FindListing("BTC", api.AssetClassStock)

	require.Equal(t, "Tile Co", listing.Name)
}

func TestAnETFInBothListsIsOneSecurity(t *testing.T) {
	securities := buildDirectory(t).Search("spy", 10)

	require.Equal(t, []api.Security{{Symbol: "SPY", Name: "Index Fund", AssetClass: api.AssetClassEtf, Currency: "USD"}}, securities)
}

func TestSearchRanksExactSymbolsBeforePrefixes(t *testing.T) {
	securities := buildDirectory(t).Search("btc", 10)

	require.Len(t, securities, 3)
	require.Equal(t, "BTCX", securities[2].Symbol)
}

func TestGetShortNameDropsLegalSuffixes(t *testing.T) {
	for name, expected := range map[string]string{"Acme Inc.": "Acme", "ACME & CO /DE/": "ACME", "Costco": "Costco"} {
		require.Equal(t, expected, Listing{Security: api.Security{Name: name}}.GetShortName())
	}
}

func FuzzParseListings(f *testing.F) {
	f.Add([]byte(symbolsCSV), []byte(tickersJSON))
	f.Add([]byte("symbol,name,assetClass\n\"A"), []byte(`{"x": 1}`))
	f.Fuzz(func(t *testing.T, csvBody, tickersBody []byte) {
		// A list that fails to parse is nil.
		operatorListings, _ := ParseCSV(csvBody)
		edgarListings, _ := ParseEdgarTickers(tickersBody)
		directory := NewDirectory(operatorListings, edgarListings)
		for _, listing := range append(operatorListings, edgarListings...) {
			_, ok := directory.FindListing(listing.Symbol, "")
			require.True(t, ok, listing.Symbol)
		}
	})
}
