package ratings

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

const header = "date,firm,rating,target,currency,url\n"

var now = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

func summarizeRows(t *testing.T, rows string) api.RatingSummary {
	t.Helper()
	ratings, err := Parse([]byte(header + rows))
	require.NoError(t, err)
	return Summarize(ratings, "USD", now)
}

func TestConsensusUsesEachFirmsLatestRating(t *testing.T) {
	summary := summarizeRows(t, "2026-12-01,Alder,Strong Buy\n2026-06-01,alder,strong_sell\n2026-11-01,Birch,hold\n")

	require.Equal(t, new(api.RatingValueBuy), summary.Consensus)
}

func TestRatingsOlderThanAYearGiveNoConsensus(t *testing.T) {
	require.Nil(t, summarizeRows(t, "2026-01-08,Alder,buy,100\n").Consensus)
}

func TestTargetsExcludeMissingValuesAndOtherCurrencies(t *testing.T) {
	summary := summarizeRows(t, "2026-12-01,A,buy,100,USD\n2026-12-01,B,buy,110\n2026-12-01,C,buy,150,usd\n2026-12-01,D,buy,,USD\n2026-12-01,E,buy,9000,JPY\n")

	require.Equal(t, &api.PriceTargets{Currency: "USD", Count: 3, Low: 100, Median: 110, Mean: 120, High: 150}, summary.Targets)
}

func TestParseDropsALinkThatIsNotHTTP(t *testing.T) {
	require.Empty(t, summarizeRows(t, "2026-12-01,A,buy,1,USD,javascript:run()\n").Ratings[0].URL)
}

func TestParseNamesAnUnknownRating(t *testing.T) {
	_, err := Parse([]byte(header + "2026-12-01,Alder,accumulate\n"))

	require.ErrorContains(t, err, `line 2: rating is "accumulate"`)
}

func FuzzParse(f *testing.F) {
	f.Add([]byte(header + "2026-12-01,A,strong_sell,10,USD,\n2026-12-01,B,sell,0,,\n"))
	f.Fuzz(func(t *testing.T, body []byte) {
		if ratings, err := Parse(body); err == nil {
			summary := Summarize(ratings, "", now)
			require.Equal(t, len(summary.Ratings) > 0, summary.Consensus != nil)
		}
	})
}
