package sources

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestParseRejectsAnInvalidFile(t *testing.T) {
	for expectedError, content := range map[string]string{
		`unknown field "price"`:             `{"price": {}}`,
		"without a placeholder in its host": `{"prices": {"url": "https://{symbol}.example.test/"}}`,
		"expected an http or https URL":     `{"prices": {"url": "ftp://example.test/{symbol}"}}`,
		"placeholder {ticker}":              `{"prices": {"url": "https://example.test/{ticker}"}}`,
		"requestsPerMinute is -1":           `{"prices": {"url": "https://example.test/", "requestsPerMinute": -1}}`,
		"no User-Agent":                     `{"edgar": {"wwwUrl": "https://example.test", "dataUrl": "https://example.test"}}`,
		`kind is "blog"`:                    `{"feeds": [{"id": "a", "name": "A", "kind": "blog", "url": "https://example.test"}]}`,
		`id "a" is repeated`:                `{"feeds": [{"id": "a", "name": "A", "kind": "news", "url": "https://example.test"}, {"id": "a", "name": "B"}]}`,
	} {
		t.Run(expectedError, func(t *testing.T) {
			_, err := Parse([]byte(content))
			require.ErrorContains(t, err, expectedError)
		})
	}
}

func TestExpandURLPercentEncodesValues(t *testing.T) {
	endpoint := Endpoint{URL: "https://example.test/{symbol}?q={searchTerms}"}

	address, _ := endpoint.ExpandURL(Values{Symbol: "^A/B", Query: "S&P 500 #{symbol}"})

	require.Equal(t, "https://example.test/%5EA%2FB?q=S%26P%20500%20%23%7Bsymbol%7D", address)
}

func TestExpandURLRefusesAMissingValueOrADotSegment(t *testing.T) {
	for _, query := range []string{"", ".."} {
		_, ok := (&Endpoint{URL: "https://example.test/tags/{query}/feed"}).ExpandURL(Values{Query: query})
		require.False(t, ok, "query %q", query)
	}
}

func TestRateLimitAdmitsOneRequestInEachInterval(t *testing.T) {
	file, err := Parse([]byte(`{"prices": {"url": "https://example.test/{symbol}", "requestsPerMinute": 1}}`))
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	require.NoError(t, file.Prices.WaitForLimit(ctx))
	require.ErrorContains(t, file.Prices.WaitForLimit(ctx), "would exceed context deadline")
}

func FuzzParse(f *testing.F) {
	f.Add(`{"feeds": [{"id": "a", "name": "A", "kind": "news", "url": "https://example.test/{query}"}]}`, "@other.test/")
	f.Add(`{"edgar": null, "feeds": [{}]}`, "")
	f.Fuzz(func(t *testing.T, content, query string) {
		file, err := Parse([]byte(content))
		if err != nil {
			return
		}
		for _, feed := range file.Feeds {
			address, _ := feed.ExpandURL(Values{Query: query})
			require.True(t, IsWebURL(address), address)
		}
	})
}
