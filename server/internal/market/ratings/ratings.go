// Package ratings parses analyst ratings and computes their consensus.
package ratings

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/market/csvtable"
	"sheaf/server/internal/market/sources"
	"sheaf/server/internal/market/symbols"
)

// A rating's score is its index in ratingScale minus holdIndex, from -2 to 2.
const holdIndex = 2

var ratingScale = []api.RatingValue{api.RatingValueStrongSell, api.RatingValueSell, api.RatingValueHold, api.RatingValueBuy, api.RatingValueStrongBuy}

// Parse parses `date,firm,rating,target,currency,url`. The last three columns are optional.
func Parse(body []byte) ([]api.AnalystRating, error) {
	rows, err := csvtable.Parse(body, "date", "firm", "rating")
	if err != nil {
		return nil, err
	}
	ratings := make([]api.AnalystRating, len(rows))
	for index, row := range rows {
		if ratings[index], err = parseRow(row); err != nil {
			return nil, err
		}
	}
	return ratings, nil
}

func parseRow(row csvtable.Row) (rating api.AnalystRating, err error) {
	date, err := row.ParseTime("date")
	if err != nil {
		return rating, err
	}
	rating.Date, rating.Firm, rating.Currency = date.Format(time.DateOnly), row.GetText("firm"), symbols.NormalizeCurrency(row.GetText("currency"))
	if rating.Firm == "" {
		return rating, row.NewError("firm", "a name")
	}
	ratingName := csvtable.NormalizeName(row.GetText("rating"))
	scaleIndex := slices.IndexFunc(ratingScale, func(value api.RatingValue) bool { return csvtable.NormalizeName(string(value)) == ratingName })
	if scaleIndex < 0 {
		return rating, row.NewError("rating", "strong_buy, buy, hold, sell or strong_sell")
	}
	rating.Rating = ratingScale[scaleIndex]
	if sources.IsWebURL(row.GetText("url")) {
		rating.URL = row.GetText("url")
	}
	target, err := row.ParseNumber("target")
	// Sources write 0 for a rating without a target.
	if target != nil && *target > 0 {
		rating.Target = target
	}
	return rating, err
}

// Summarize uses each firm's latest rating of the year before now. Targets in other currencies than currency are not averaged.
func Summarize(ratings []api.AnalystRating, currency string, now time.Time) api.RatingSummary {
	summary := api.RatingSummary{Ratings: selectLatestRatings(ratings, now)}
	if len(summary.Ratings) == 0 {
		return summary
	}
	currency = cmp.Or(currency, summary.Ratings[0].Currency)
	scoreSum := 0
	var targets []float64
	for index := range summary.Ratings {
		rating := &summary.Ratings[index]
		rating.Currency = cmp.Or(rating.Currency, currency)
		scoreSum += slices.Index(ratingScale, rating.Rating) - holdIndex
		if rating.Target != nil && rating.Currency == currency {
			targets = append(targets, *rating.Target)
		}
	}
	summary.Consensus = new(ratingScale[holdIndex+int(math.Round(float64(scoreSum)/float64(len(summary.Ratings))))])
	summary.Targets = summarizeTargets(targets, currency)
	return summary
}

func selectLatestRatings(ratings []api.AnalystRating, now time.Time) []api.AnalystRating {
	// Tomorrow in UTC is already today east of it.
	firstDate, lastDate := now.AddDate(-1, 0, 0).Format(time.DateOnly), now.AddDate(0, 0, 1).Format(time.DateOnly)
	newestFirst := slices.Clone(ratings)
	// Of two rows with the same date, the later row wins.
	slices.Reverse(newestFirst)
	slices.SortStableFunc(newestFirst, func(a, b api.AnalystRating) int { return cmp.Compare(b.Date, a.Date) })

	latest := []api.AnalystRating{}
	seenFirms := map[string]bool{}
	for _, rating := range newestFirst {
		if firm := strings.ToLower(rating.Firm); !seenFirms[firm] && rating.Date >= firstDate && rating.Date <= lastDate {
			seenFirms[firm] = true
			latest = append(latest, rating)
		}
	}
	return latest
}

func summarizeTargets(targets []float64, currency string) *api.PriceTargets {
	count := len(targets)
	if count == 0 {
		return nil
	}
	slices.Sort(targets)
	sum := 0.0
	for _, target := range targets {
		sum += target
	}
	return &api.PriceTargets{
		Currency: currency, Count: count, Low: targets[0], High: targets[count-1],
		Mean: sum / float64(count), Median: (targets[(count-1)/2] + targets[count/2]) / 2,
	}
}
