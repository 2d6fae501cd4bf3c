package calls

import (
	"cmp"
	"slices"
	"strings"

	"github.com/mmcdole/gofeed"

	"sheaf/server/api"
	"sheaf/server/internal/market/feeditem"
	"sheaf/server/internal/market/htmltext"
)

const maxCallCount = 40

// transcriptTypes lists the media types of linked transcripts in order of preference.
var transcriptTypes = []string{"application/json", "text/plain", "text/markdown", "text/html"}

// Call is an item of a transcript feed. It has either Text or TranscriptURL.
type Call struct {
	api.EarningsCall
	Text          string `json:"text"`
	TranscriptURL string `json:"transcriptUrl"`
}

// ParseFeed returns the calls of the feed at feedURL, newest first.
func ParseFeed(body []byte, feedURL string) ([]Call, error) {
	items, err := feeditem.ParseAll(body)
	if err != nil {
		return nil, err
	}
	var calls []Call
	for _, item := range items {
		var call Call
		call.ID = feeditem.DeriveID(cmp.Or(item.GUID, item.Link+item.Title+item.Published))
		call.Title = cmp.Or(htmltext.ExtractText(item.Title), "Earnings call")
		if publishedAt := feeditem.GetTime(item); publishedAt != nil {
			call.PublishedAt = &api.Timestamp{Time: *publishedAt}
		}
		text, link := cmp.Or(item.Content, item.Description), findTranscriptLink(item)
		if link == "" && !hasSeveralTurns(text) {
			link = item.Link
		}
		if call.TranscriptURL = feeditem.ResolveLink(feedURL, link); call.TranscriptURL == "" {
			call.Text = strings.TrimSpace(text)
		}
		if call.Text != "" || call.TranscriptURL != "" {
			calls = append(calls, call)
		}
	}
	slices.SortStableFunc(calls, func(a, b Call) int {
		undated := &api.Timestamp{}
		return cmp.Or(b.PublishedAt, undated).Compare(cmp.Or(a.PublishedAt, undated).Time)
	})
	return calls[:min(len(calls), maxCallCount)], nil
}

// findTranscriptLink returns the URL of a podcast:transcript element or of a text enclosure, or "".
func findTranscriptLink(item *gofeed.Item) string {
	for _, mediaType := range transcriptTypes {
		for _, transcript := range item.Extensions["podcast"]["transcript"] {
			if strings.HasPrefix(transcript.Attrs["type"], mediaType) {
				return transcript.Attrs["url"]
			}
		}
		for _, enclosure := range item.Enclosures {
			if strings.HasPrefix(enclosure.Type, mediaType) {
				return enclosure.URL
			}
		}
	}
	return ""
}

// hasSeveralTurns tells a transcript from a description of one.
func hasSeveralTurns(text string) bool {
	turnCount := 0
	for _, line := range splitLines(text) {
		if speakerPattern.MatchString(line) {
			turnCount++
		}
	}
	return turnCount > 1
}
