package marketstub

import (
	"fmt"
	"math"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
)

const day = 24 * time.Hour

type security struct {
	Symbol, Name, ShortName, AssetClass string
	basePrice                           float64
	// A company has a CIK, a quarterly revenue and a description of what it sells.
	cik         int
	baseRevenue float64
	Business    string
}

var securities = []security{
	{"AAPL", "Apple Inc.", "Apple", "stock", 230, 320193, 96e9, "phones, computers and related services"},
	{"MSFT", "Microsoft Corp", "Microsoft", "stock", 465, 789019, 68e9, "software and cloud services"},
	{"NVDA", "Nvidia Corp", "Nvidia", "stock", 150, 1045810, 38e9, "processors and networking equipment"},
	{"BRK-B", "Berkshire Hathaway Inc", "Berkshire Hathaway", "stock", 480, 1067983, 92e9, "insurance, energy and freight services"},
	{"BTC", "Bristol Tile Company", "Bristol Tile", "stock", 42, 9000001, 0.31e9, "ceramic tiles and installation services"},
	{"QQQ", "Nasdaq-100 ETF", "Nasdaq-100 ETF", "etf", 540, 0, 0, ""},
	{"VOO", "Vanguard S&P 500 ETF", "Vanguard S&P 500 ETF", "etf", 560, 0, 0, ""},
	{"BTC", "Bitcoin", "Bitcoin", "crypto", 91000, 0, 0, ""},
	{"ETH", "Ethereum", "Ethereum", "crypto", 3300, 0, 0, ""},
	{"DOGE", "Dogecoin", "Dogecoin", "crypto", 0.21, 0, 0, ""},
	{"SPX", "S&P 500", "S&P 500", "index", 6100, 0, 0, ""},
	{"N225", "Nikkei 225", "Nikkei 225", "index", 39000, 0, 0, ""},
}

var analystFirms = []string{
	"Alder Street Research", "Birchline Capital", "Cobalt & Finch", "Dunmore Securities", "Eastgate Partners",
	"Fernhill Equity", "Greywater Advisors", "Harrow Lane", "Ironbridge Markets",
}

func findSecurity(isMatch func(security) bool) (security, bool) {
	if index := slices.IndexFunc(securities, isMatch); index >= 0 {
		return securities[index], true
	}
	return security{}, false
}

// findCompany reads the path value "symbol", or "cik" as either 320193 or CIK0000320193.json.
func findCompany(request *http.Request) (security, bool) {
	cik := strings.TrimLeft(strings.TrimSuffix(request.PathValue("cik"), ".json"), "CIK0")
	return findSecurity(func(candidate security) bool {
		return candidate.cik != 0 && (candidate.Symbol == request.PathValue("symbol") || strconv.Itoa(candidate.cik) == cik)
	})
}

// renderSymbols lists what the EDGAR ticker file does not.
func renderSymbols(*http.Request, time.Time) ([]byte, error) {
	body := []byte("symbol,name,assetClass,currency,cik,sourceSymbol\n")
	for _, listed := range securities {
		if listed.AssetClass == "index" {
			body = fmt.Appendf(body, "%s,%s,index,,,\n", listed.Symbol, listed.Name)
		} else if listed.cik == 0 {
			body = fmt.Appendf(body, "%s,%s,%s,USD,,\n", listed.Symbol, listed.Name, listed.AssetClass)
		}
	}
	return body, nil
}

func renderPrices(request *http.Request, now time.Time) ([]byte, error) {
	listed, ok := findSecurity(func(candidate security) bool {
		return candidate.Symbol == request.PathValue("symbol") && candidate.AssetClass == request.PathValue("assetClass")
	})
	if !ok {
		return nil, nil
	}
	body := []byte("Date,Open,High,Low,Close,Volume\n")
	for date := now.AddDate(-5, -1, 0).Truncate(day); date.Add(day).Before(now); date = date.Add(day) {
		if isWeekend := date.Weekday() == time.Saturday || date.Weekday() == time.Sunday; isWeekend && listed.AssetClass != "crypto" {
			continue
		}
		openPrice, closePrice := listed.getPrice(date.Add(-day)), listed.getPrice(date)
		precision := 2
		if listed.basePrice < 1 {
			precision = 5
		}
		body = fmt.Appendf(body, "%s,%.*f,%.*f,%.*f,%.*f,%d\n", date.Format(time.DateOnly), precision, openPrice,
			precision, max(openPrice, closePrice), precision, min(openPrice, closePrice), precision, closePrice, 1_000_000+date.YearDay())
	}
	return body, nil
}

// getPrice adds waves of several lengths and daily noise to the base price.
func (s security) getPrice(date time.Time) float64 {
	dayNumber := float64(date.Unix() / int64(day.Seconds()))
	logChange := 0.012 * (getNoise(s.Name, dayNumber) - 0.5)
	for _, periodDays := range []float64{9, 23, 71, 263, 1900} {
		logChange += 0.0009 * math.Pow(periodDays, 0.72) * math.Sin(2*math.Pi*dayNumber/periodDays+s.basePrice*periodDays)
	}
	return s.basePrice * math.Exp(logChange)
}

// renderRatings gives each firm a current rating and an earlier one that the consensus must ignore.
func renderRatings(request *http.Request, now time.Time) ([]byte, error) {
	company, ok := findCompany(request)
	if !ok {
		return nil, nil
	}
	upsides := map[string]float64{"strong_buy": 1.26, "buy": 1.14, "hold": 1, "sell": 0.84}
	body := []byte("date,firm,rating,target,currency,url\n")
	for index, firm := range analystFirms {
		for _, ageDays := range []int{200 + 9*index, 3 + 9*index} {
			date := now.AddDate(0, 0, -ageDays)
			rating := pickElement([]string{"strong_buy", "strong_buy", "buy", "buy", "buy", "hold", "hold", "sell"}, company.Name, ageDays)
			body = fmt.Appendf(body, "%s,%s,%s,%.0f,USD,\n", date.Format(time.DateOnly), firm, rating, company.getPrice(date)*upsides[rating])
		}
	}
	return body, nil
}
