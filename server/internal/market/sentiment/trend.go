package sentiment

import (
	"time"

	"sheaf/server/api"
)

// TrendDayCount is the length of a trend, including today.
const TrendDayCount = 30

// BuildTrend averages the scores of items for each UTC day. A day without items has a nil score.
func BuildTrend(items []api.NewsItem, now time.Time) api.SentimentTrend {
	scoresByDate := map[string][]float64{}
	for _, item := range items {
		date := item.PublishedAt.UTC().Format(time.DateOnly)
		scoresByDate[date] = append(scoresByDate[date], item.Sentiment)
	}
	var trend api.SentimentTrend
	var allScores []float64
	for dayOffset := 1 - TrendDayCount; dayOffset <= 0; dayOffset++ {
		date := now.UTC().AddDate(0, 0, dayOffset).Format(time.DateOnly)
		scores := scoresByDate[date]
		trend.Days = append(trend.Days, api.SentimentDay{Date: date, Score: getMean(scores), ItemCount: len(scores)})
		allScores = append(allScores, scores...)
	}
	trend.Average = getMean(allScores)
	return trend
}

func getMean(scores []float64) *float64 {
	if len(scores) == 0 {
		return nil
	}
	sum := 0.0
	for _, score := range scores {
		sum += score
	}
	return new(roundScore(sum / float64(len(scores))))
}
