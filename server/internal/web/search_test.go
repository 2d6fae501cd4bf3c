package web

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzParseSearchResults checks that a SearXNG response yields only http and https results.
func FuzzParseSearchResults(f *testing.F) {
	for _, body := range []string{"", "null", `{"results":[null,{"url":"javascript:a"},{"url":"https://example.test"}]}`} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		results, err := parseSearchResults(body)

		require.Equal(t, err == nil, results != nil)
		for _, result := range results {
			require.Regexp(t, `^https?://`, result.URL)
		}
	})
}
