package sentiment

import (
	"cmp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

func TestScoreSign(t *testing.T) {
	for title, expectedSign := range map[string]int{
		"Acme beats estimates and raises guidance":  1,
		"Acme's losses narrow":                      1,
		"Acme is not expected to default":           1,
		"Stocks rally as inflation eases":           1,
		"Costs of new grid batteries fall":          1,
		"Acme cuts guidance":                        -1,
		"Costs rise at Acme":                        -1,
		"Acme didn’t beat estimates":                -1,
		"Acme fails to win approval":                -1,
		"Acme posts a loss":                         -1,
		"Acme files for Chapter 11":                 -1,
		"No deal yet, Acme shares plunge":           -1,
		"Acme reports its tax liability on Tuesday": 0,
		"Best Buy names a new director":             0,
	} {
		t.Run(title, func(t *testing.T) {
			require.Equal(t, expectedSign, cmp.Compare(Score(title, ""), 0))
		})
	}
}

func TestTitleOutweighsSummary(t *testing.T) {
	require.Positive(t, Score("Sales surge", "Margins slip"))
}

func TestADayWithoutNewsIsAGapAndANeutralDayIsZero(t *testing.T) {
	now := time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)
	items := []api.NewsItem{{PublishedAt: api.Timestamp{Time: now}, Sentiment: 0.5}, {PublishedAt: api.Timestamp{Time: now}, Sentiment: -0.5}}

	days := BuildTrend(items, now).Days

	require.Equal(t, []api.SentimentDay{{Date: "2027-01-08"}, {Date: "2027-01-09", Score: new(0.0), ItemCount: 2}}, days[TrendDayCount-2:])
}

func FuzzScore(f *testing.F) {
	f.Add("not not record high", "losses losses widen \xff")
	f.Fuzz(func(t *testing.T, title, summary string) {
		require.InDelta(t, 0, Score(title, summary), 1)
	})
}
