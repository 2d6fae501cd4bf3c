package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/servertest"
)

// The subtests only read, so they share one server.
func TestMarketRoutesOnTheSampleSources(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUp("analyst@example.com")

	t.Run("a quote needs only a symbol in any spelling", func(t *testing.T) {
		for query, expectedSymbol := range map[string]string{"%20aapl%20": "AAPL", "BRK.B": "BRK-B", "BRK-B": "BRK-B"} {
			require.Equal(t, expectedSymbol, servertest.Decode[api.Quote](client.Get("/market/quote?symbol="+query)).Symbol)
		}
	})
	t.Run("the asset class selects among securities with one symbol", func(t *testing.T) {
		require.Equal(t, "Bristol Tile Company", servertest.Decode[api.Quote](client.Get("/market/quote?symbol=BTC&assetClass=stock")).Name)
	})
	t.Run("an unknown symbol is not found on any route", func(t *testing.T) {
		for _, route := range []string{"quote", "history", "news", "sentiment", "statements", "ratings", "filings", "calls"} {
			body := client.Get("/market/"+route+"?symbol=NO%00PE").RequireError(http.StatusNotFound, "symbol_not_found")
			require.Equal(t, "Symbol not found", body.Message)
		}
	})
	t.Run("news comes from at least eight sources", func(t *testing.T) {
		sourceNames := map[string]bool{}
		for _, item := range servertest.Decode[api.NewsList](client.Get("/market/news?symbol=AAPL")).Items {
			sourceNames[item.Source] = true
		}
		require.GreaterOrEqual(t, len(sourceNames), 8)
	})
	t.Run("four quarters add up to the year", func(t *testing.T) {
		annual := servertest.Decode[api.StatementSet](client.Get("/market/statements?symbol=AAPL")).Statements[0].Lines[0].Values
		quarters := servertest.Decode[api.StatementSet](client.Get("/market/statements?symbol=AAPL&period=quarterly")).Statements[0].Lines[0].Values
		require.Equal(t, annual[0], new(*quarters[0]+*quarters[1]+*quarters[2]+*quarters[3]))
	})
	t.Run("an 8-K includes its exhibit", func(t *testing.T) {
		currentReport := servertest.Decode[api.FilingList](client.Get("/market/filings?symbol=AAPL")).Filings[1]
		document := servertest.Decode[api.FilingDocument](client.Get("/market/filings/" + currentReport.AccessionNumber + "/sections?symbol=AAPL"))
		require.Equal(t, "Exhibit 99.1", document.Sections[len(document.Sections)-1].Label)
	})
	t.Run("a security without a CIK has an empty filing list", func(t *testing.T) {
		require.Equal(t, []api.Filing{}, servertest.Decode[api.FilingList](client.Get("/market/filings?symbol=ETH")).Filings)
	})
	t.Run("a listed call has a split transcript", func(t *testing.T) {
		call := servertest.Decode[api.EarningsCallList](client.Get("/market/calls?symbol=AAPL")).Calls[0]
		transcript := servertest.Decode[api.CallTranscript](client.Get("/market/calls/" + call.ID + "?symbol=AAPL")).Transcript
		require.Contains(t, transcript.QuestionsAndAnswers[0].Text, "Our first question")
	})
	t.Run("a topic feed reads only the chosen sources", func(t *testing.T) {
		items := servertest.Decode[api.NewsList](client.Get("/market/topic-feed?keyword=solar&keyword=wind&source=forum")).Items
		require.NotEmpty(t, items)
		for _, item := range items {
			require.Equal(t, "Sample Forum", item.Source)
		}
	})
	t.Run("a pasted transcript can be larger than the default body limit", func(t *testing.T) {
		response := client.Send(http.MethodPost, "/market/transcripts/split", api.TranscriptText{Text: "Ada: " + strings.Repeat("word ", 70_000)})
		require.Len(t, servertest.Decode[api.Transcript](response).Presentation, 1)
	})
}

func TestMarketIsNotConfiguredWithoutASourcesFile(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, func(options *app.Options) { options.Config.MarketSourcesFile = "" }).SignUp("analyst@example.com")

	require.False(t, servertest.Decode[api.MarketSources](client.Get("/market/sources")).IsConfigured)
	client.Get("/market/quote?symbol=AAPL").RequireError(http.StatusConflict, "market_not_configured")
}
