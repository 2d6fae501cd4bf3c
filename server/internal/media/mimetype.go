package media

import (
	"mime"
	"strings"

	"sheaf/server/api"
)

// getSafeMIMEType returns the media type of a Content-Type header if it is an image, audio, video or PDF type that a
// browser does not parse as XML, and application/octet-stream otherwise.
func getSafeMIMEType(contentType string) string {
	mimeType, _, err := mime.ParseMediaType(contentType)
	if err != nil || getKind(mimeType) == "" || strings.HasSuffix(mimeType, "xml") {
		return "application/octet-stream"
	}
	return mimeType
}

// getKind returns the kind of mimeType, or an empty string if it has none.
func getKind(mimeType string) api.MediaKind {
	if mimeType == "application/pdf" {
		return api.MediaKindPdf
	}
	for _, kind := range []api.MediaKind{api.MediaKindImage, api.MediaKindAudio, api.MediaKindVideo} {
		if strings.HasPrefix(mimeType, string(kind)+"/") {
			return kind
		}
	}
	return ""
}
