package media

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzGetSafeMIMEType checks that the result is always a single media type that a browser does not run.
func FuzzGetSafeMIMEType(f *testing.F) {
	for _, contentType := range []string{"", "IMAGE/PNG; name=a", "image/svg+xml", "text/html", "image/png, text/html", "audio/mp4\r\nA: b"} {
		f.Add(contentType)
	}
	f.Fuzz(func(t *testing.T, contentType string) {
		mimeType := getSafeMIMEType(contentType)

		require.Regexp(t, `^(application/(pdf|octet-stream)|(image|audio|video)/[^\s,;\x00]+)$`, mimeType)
		require.NotRegexp(t, `xml$`, mimeType)
	})
}
