package replication

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzParseCursor checks that an accepted cursor survives formatting and parsing.
func FuzzParseCursor(f *testing.F) {
	for _, suffix := range []string{"", ".", ".0", ".42", ".-1", ".9223372036854775808"} {
		f.Add("eca96d82-6b08-42ac-8b0f-e276035b6a79" + suffix)
	}
	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := parseCursor(text)
		if err != nil {
			require.ErrorIs(t, err, errMalformedCursor)
			return
		}
		reparsed, err := parseCursor(parsed.String())
		require.NoError(t, err)
		require.Equal(t, parsed, reparsed)
	})
}
