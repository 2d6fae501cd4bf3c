package prices

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

func parseSeries(t *testing.T, content string) Series {
	t.Helper()
	series, err := Parse([]byte(content))
	require.NoError(t, err)
	return series
}

func TestQuoteIsTheLatestBarOfANewestFirstFile(t *testing.T) {
	quote := parseSeries(t, "Date,Adj Close,Close\n2027-01-05,1,110\n2027-01-04,1,100\n").Quote

	require.Equal(t, []float64{110, 100, 10, 10}, []float64{quote.Price, *quote.PreviousClose, *quote.Change, *quote.ChangePercent})
}

func TestAsOfIsTheLastBarThatHasAClose(t *testing.T) {
	quote := parseSeries(t, "Date,Close\n2027-01-04,100\n2027-01-05,null\n").Quote

	require.Equal(t, "2027-01-04T00:00:00.000Z", api.FormatTimestamp(quote.AsOf.Time))
}

func TestASingleBarHasNoChange(t *testing.T) {
	require.Nil(t, parseSeries(t, "Date,Close\n2027-01-04,100\n").Quote.Change)
}

func TestIntradayChangeIsFromThePreviousDayInTheSourcesOffset(t *testing.T) {
	quote := parseSeries(t, "Date,Close\n2027-01-04T16:00:00-05:00,100\n2027-01-05T16:00:00-05:00,104\n2027-01-05T19:30:00-05:00,105\n").Quote

	require.Equal(t, new(100.0), quote.PreviousClose)
}

func TestLocalMidnightIsADate(t *testing.T) {
	quote := parseSeries(t, "Date,Close\n2027-01-05 00:00:00+09:00,100\n").Quote

	require.True(t, quote.IsDateOnly)
	require.Equal(t, "2027-01-05T00:00:00.000Z", api.FormatTimestamp(quote.AsOf.Time))
}

func TestHistoryKeepsFiveYears(t *testing.T) {
	require.Len(t, parseSeries(t, "Date,Close\n2021-01-04,1\n2022-01-04,2\n2027-01-04,3\n").Points, 2)
}

func TestParseFailsWithoutTheHeader(t *testing.T) {
	_, err := Parse([]byte("No data"))

	require.ErrorContains(t, err, "columns [date close]")
}

func FuzzParse(f *testing.F) {
	f.Add([]byte("Date,Close\n2027-01-05,2\n2027-01-04,0\n2027-01-04,null\n"))
	f.Add([]byte("date,adj close\n2027-01-05 09:30,1e3"))
	f.Fuzz(func(t *testing.T, body []byte) {
		if series, err := Parse(body); err == nil {
			require.NotEmpty(t, series.Points)
			require.True(t, slices.IsSortedFunc(series.Points, func(a, b api.PricePoint) int { return a.Time.Compare(b.Time.Time) }))
		}
	})
}
