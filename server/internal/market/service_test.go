package market

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sheaf/server/internal/market/cache"
)

func TestConcurrentMissesShareOneFetch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var requests errgroup.Group
	for range 20 {
		requests.Go(func() error {
			_, err := f.GetQuote(t.Context(), acme)
			return err
		})
	}

	require.NoError(t, requests.Wait())
	require.Len(t, f.getRequestHeaders("/prices/ACME"), 1)
}

func TestARequestCarriesTheHeadersOfItsSource(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.cacheExpiredQuote()

	require.Equal(t, "operator-key", f.getRequestHeaders("/prices/ACME")[0].Get("X-Api-Key"))
}

func TestARefreshIsConditionalAndKeepsAnUnmodifiedDocument(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setHandler("/prices/ACME", newBodyHandler(pricesCSV, time.Now()))
	f.cacheExpiredQuote()

	quote, err := f.GetQuote(t.Context(), acme)

	require.NoError(t, err)
	require.NotEmpty(t, f.getRequestHeaders("/prices/ACME")[1].Get("If-Modified-Since"))
	require.False(t, quote.IsStale)
}

func TestAFailingSourceLeavesStaleData(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]http.HandlerFunc{
		"status 404":                    http.NotFound,
		"status 200 without the header": newBodyHandler("<html>Maintenance</html>", time.Time{}),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.cacheExpiredQuote()
			f.setHandler("/prices/ACME", handler)

			quote, err := f.GetQuote(t.Context(), acme)

			require.NoError(t, err)
			require.True(t, quote.IsStale)
			require.Equal(t, []float64{100}, quote.Sparkline)
		})
	}
}

func TestAFailureIsNotRetriedByTheNextRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setStatus("/prices/ACME", http.StatusInternalServerError)

	for range 2 {
		_, err := f.GetQuote(t.Context(), acme)
		require.ErrorIs(t, err, cache.ErrSourceFailed)
	}

	require.Len(t, f.getRequestHeaders("/prices/ACME"), 1)
}

func TestAMissingSymbolListIsAnOutageAndNotAnUnknownSymbol(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setStatus("/symbols", http.StatusNotFound)

	_, err := f.GetQuote(t.Context(), acme)

	require.ErrorIs(t, err, cache.ErrSourceFailed)
}

func TestStatus429PausesTheWholeSource(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setStatus("/prices/BOLT", http.StatusTooManyRequests)

	for _, symbol := range []string{"BOLT", "ACME"} {
		_, err := f.GetQuote(t.Context(), SecurityQuery{Symbol: symbol})
		require.ErrorIs(t, err, cache.ErrSourceFailed)
	}

	require.Empty(t, f.getRequestHeaders("/prices/ACME"))
}

func TestAFailingFeedLeavesTheOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setBody("/search", buildRSS("Orders rise"))
	f.setStatus("/general", http.StatusBadGateway)

	news, err := f.GetNews(t.Context(), acme)

	require.NoError(t, err)
	require.Len(t, news.Items, 1)
	require.Equal(t, []string{"General"}, news.FailedSources)
}

func TestAGeneralFeedIsFilteredBySecurity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setBody("/general", buildRSS("Bolt opens a plant", "Acme opens a plant"))

	news, err := f.GetNews(t.Context(), acme)

	require.NoError(t, err)
	require.Len(t, news.Items, 1)
	require.Equal(t, "Acme opens a plant", news.Items[0].Title)
}

func TestATranscriptOnAnotherHostIsSubjectToTheAddressPolicy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherHost := httptest.NewServer(newBodyHandler("Ada: Welcome.", time.Time{}))
	defer otherHost.Close()
	f.setBody("/calls/ACME", `<rss version="2.0"><channel><item><link>`+otherHost.URL+`</link></item></channel></rss>`)
	list, err := f.GetEarningsCalls(t.Context(), acme)
	require.NoError(t, err)

	_, err = f.GetCallTranscript(t.Context(), acme, list.Calls[0].ID)

	require.ErrorIs(t, err, cache.ErrSourceFailed)
}

func TestRefreshTrackedLoadsOnlyTrackedSecurities(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertRecord("tracked", `{"symbol": "ACME", "assetClass": "stock"}`, false)
	f.insertRecord("tracked", `{"symbol": "UNKNOWN", "assetClass": "stock"}`, false)
	f.insertRecord("tracked", `{"symbol": "BOLT", "assetClass": "stock"}`, true)

	require.NoError(t, f.RefreshTracked(t.Context()))

	require.Len(t, f.getRequestHeaders("/prices/ACME"), 1)
	require.Empty(t, f.getRequestHeaders("/prices/BOLT"))
}

func TestRefreshTrackedLoadsEachKeywordOfATopic(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertRecord("topic", `{"keywords": ["solar", "wind"], "sources": ["search"]}`, false)

	require.NoError(t, f.RefreshTracked(t.Context()))

	require.Len(t, f.getRequestHeaders("/search"), 2)
}
