// Package prices parses price CSV files and derives quotes.
package prices

import (
	"errors"
	"maps"
	"math"
	"slices"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/market/csvtable"
)

const (
	historyYears = 5
	// historyMarginDays keeps the close before the longest range, from which its change is measured.
	historyMarginDays   = 7
	intradayDays        = 7
	sparklinePointCount = 30
)

// Series is the parsed form of a price file. Quote has no security fields.
type Series struct {
	Points []api.PricePoint `json:"points"`
	Quote  api.Quote        `json:"quote"`
}

// Parse reads the Date and Close columns in any row order, and skips rows whose close is null.
func Parse(body []byte) (Series, error) {
	points, err := parsePoints(body)
	if err != nil {
		return Series{}, err
	}
	if len(points) == 0 {
		return Series{}, errors.New("price file has no row with a close")
	}
	isDateOnly := !slices.ContainsFunc(points, func(point api.PricePoint) bool { return point.Time.Format(time.TimeOnly) != "00:00:00" })
	lastTime := points[len(points)-1].Time
	historyStart, intradayStart := lastTime.AddDate(-historyYears, 0, -historyMarginDays), lastTime.AddDate(0, 0, -intradayDays)

	var series Series
	var dailyCloses []float64
	for index, point := range points {
		isDailyClose := index == len(points)-1 || !getTradingDate(point).Equal(getTradingDate(points[index+1]))
		if isDailyClose {
			dailyCloses = append(dailyCloses, point.Close)
		}
		if point.Time.After(intradayStart) || (isDailyClose && point.Time.After(historyStart)) {
			if isDateOnly {
				point.Time.Time = getTradingDate(point)
			}
			series.Points = append(series.Points, point)
		}
	}
	series.Quote = buildQuote(dailyCloses)
	series.Quote.AsOf, series.Quote.IsDateOnly = series.Points[len(series.Points)-1].Time, isDateOnly
	return series, nil
}

// parsePoints returns the bars oldest first. Of two rows with the same time, the later row wins.
func parsePoints(body []byte) ([]api.PricePoint, error) {
	closeColumn := "close"
	rows, err := csvtable.Parse(body, "date", closeColumn)
	if err != nil {
		closeColumn = "adjclose"
		var adjustedErr error
		if rows, adjustedErr = csvtable.Parse(body, "date", closeColumn); adjustedErr != nil {
			return nil, err
		}
	}
	pointsByTime := map[int64]api.PricePoint{}
	for _, row := range rows {
		closePrice, err := row.ParseNumber(closeColumn)
		if err != nil {
			return nil, err
		}
		if closePrice == nil {
			continue
		}
		barTime, err := row.ParseTime("date")
		if err != nil {
			return nil, err
		}
		pointsByTime[barTime.Unix()] = api.PricePoint{Time: api.Timestamp{Time: barTime}, Close: *closePrice}
	}
	return slices.SortedFunc(maps.Values(pointsByTime), func(a, b api.PricePoint) int { return a.Time.Compare(b.Time.Time) }), nil
}

// getTradingDate returns the bar's date in the source's own offset, as midnight UTC.
func getTradingDate(point api.PricePoint) time.Time {
	year, month, day := point.Time.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func buildQuote(dailyCloses []float64) api.Quote {
	dayCount := len(dailyCloses)
	quote := api.Quote{Price: dailyCloses[dayCount-1], Sparkline: dailyCloses[max(0, dayCount-sparklinePointCount):]}
	if dayCount > 1 {
		previousClose := dailyCloses[dayCount-2]
		quote.PreviousClose, quote.Change = &previousClose, new(quote.Price-previousClose)
		if previousClose != 0 {
			quote.ChangePercent = new(*quote.Change / math.Abs(previousClose) * 100)
		}
	}
	return quote
}
