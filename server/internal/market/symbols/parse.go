// Package symbols parses symbol lists and resolves and searches securities.
package symbols

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"sheaf/server/api"
	"sheaf/server/internal/market/csvtable"
)

// Listing is a security with the identifiers that its sources use.
type Listing struct {
	api.Security
	// CIK is the EDGAR company key, or 0.
	CIK uint64 `json:"cik"`
	// SourceSymbol replaces Symbol in URL templates if it is not empty.
	SourceSymbol string `json:"sourceSymbol"`
}

// ParseCSV parses `symbol,name,assetClass,currency,cik,sourceSymbol`. The last three columns are optional.
func ParseCSV(body []byte) ([]Listing, error) {
	rows, err := csvtable.Parse(body, "symbol", "name", "assetclass")
	if err != nil {
		return nil, err
	}
	listings := make([]Listing, len(rows))
	for index, row := range rows {
		if listings[index], err = parseRow(row); err != nil {
			return nil, err
		}
	}
	return listings, nil
}

func parseRow(row csvtable.Row) (listing Listing, err error) {
	listing.Symbol = strings.ToUpper(row.GetText("symbol"))
	listing.Name = row.GetText("name")
	listing.AssetClass = api.AssetClass(strings.ToLower(row.GetText("assetclass")))
	listing.Currency = NormalizeCurrency(row.GetText("currency"))
	listing.SourceSymbol = row.GetText("sourcesymbol")
	if listing.Symbol == "" {
		return Listing{}, row.NewError("symbol", "a symbol")
	}
	if !listing.AssetClass.Valid() {
		return Listing{}, row.NewError("assetclass", "stock, etf, crypto or index")
	}
	if cik := row.GetText("cik"); cik != "" {
		if listing.CIK, err = strconv.ParseUint(cik, 10, 64); err != nil {
			return Listing{}, row.NewError("cik", "digits")
		}
	}
	return listing, nil
}

// NormalizeCurrency returns code in upper case. "GBp" means pence, so it becomes GBX and not GBP.
func NormalizeCurrency(code string) string {
	if code == "GBp" {
		return "GBX"
	}
	return strings.ToUpper(code)
}

// ParseEdgarTickers parses company_tickers.json and keeps its order, which is by company size.
func ParseEdgarTickers(body []byte) ([]Listing, error) {
	var companies map[int]struct {
		CIK    json.Number `json:"cik_str"`
		Ticker string      `json:"ticker"`
		Title  string      `json:"title"`
	}
	if err := json.Unmarshal(body, &companies); err != nil {
		return nil, fmt.Errorf("decode company tickers: %w", err)
	}
	var listings []Listing
	for _, rank := range slices.Sorted(maps.Keys(companies)) {
		company := companies[rank]
		if cik, err := strconv.ParseUint(company.CIK.String(), 10, 64); err == nil && company.Ticker != "" {
			security := api.Security{Symbol: strings.ToUpper(company.Ticker), Name: company.Title, AssetClass: api.AssetClassStock, Currency: "USD"}
			listings = append(listings, Listing{Security: security, CIK: cik})
		}
	}
	if len(listings) == 0 {
		return nil, errors.New("company tickers has no entry with cik_str and ticker")
	}
	return listings, nil
}
