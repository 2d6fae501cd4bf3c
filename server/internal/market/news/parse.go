// Package news parses feeds into scored plain-text items, and filters and deduplicates them.
package news

import (
	"cmp"
	"html"
	"slices"
	"strings"
	"time"

	"sheaf/server/api"
	"sheaf/server/internal/market/feeditem"
	"sheaf/server/internal/market/htmltext"
	"sheaf/server/internal/market/sentiment"
)

const (
	maxTitleLength     = 280
	maxSummaryLength   = 500
	maxStoredItemCount = 1000
)

// ParseFeed returns the items of the feed at feedURL, without Source and Kind. An undated item has the zero time.
func ParseFeed(body []byte, feedURL string) ([]api.NewsItem, error) {
	entries, err := feeditem.ParseAll(body)
	if err != nil {
		return nil, err
	}
	items := []api.NewsItem{}
	for _, entry := range entries {
		text := toPlainText(cmp.Or(entry.Description, entry.Content))
		// A social post has text and no title.
		title := truncateText(cmp.Or(toPlainText(entry.Title), text), maxTitleLength)
		if title == "" {
			continue
		}
		item := api.NewsItem{Title: title, URL: feeditem.ResolveLink(feedURL, entry.Link)}
		if text != title {
			item.Summary = truncateText(text, maxSummaryLength)
		}
		if publishedAt := feeditem.GetTime(entry); publishedAt != nil {
			item.PublishedAt.Time = *publishedAt
		}
		item.ID = feeditem.DeriveID(cmp.Or(getCanonicalURL(item.URL), entry.GUID+title))
		item.Sentiment = sentiment.Score(item.Title, item.Summary)
		items = append(items, item)
	}
	return items, nil
}

// MergeHistory adds the previous items that have left the feed and that the sentiment trend still needs.
// An undated or future-dated item gets the time at which it was first seen.
func MergeHistory(current, previous []api.NewsItem, now time.Time) []api.NewsItem {
	previousByID := map[string]api.NewsItem{}
	for _, item := range previous {
		previousByID[item.ID] = item
	}
	merged := []api.NewsItem{}
	for _, item := range current {
		if item.PublishedAt.Unix() <= 0 || item.PublishedAt.After(now) {
			item.PublishedAt = cmp.Or(previousByID[item.ID].PublishedAt, api.Timestamp{Time: now})
		}
		delete(previousByID, item.ID)
		merged = append(merged, item)
	}
	for _, item := range previousByID {
		if item.PublishedAt.After(now.AddDate(0, 0, -sentiment.TrendDayCount)) {
			merged = append(merged, item)
		}
	}
	slices.SortFunc(merged, compareNewestFirst)
	return merged[:min(len(merged), maxStoredItemCount)]
}

func compareNewestFirst(a, b api.NewsItem) int {
	return cmp.Or(b.PublishedAt.Compare(a.PublishedAt.Time), cmp.Compare(a.ID, b.ID), cmp.Compare(b.Source, a.Source))
}

func toPlainText(text string) string {
	if feeditem.HasMarkup(text) {
		return htmltext.ExtractText(text)
	}
	return htmltext.NormalizeSpaces(html.UnescapeString(text))
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return strings.TrimSpace(string(characters[:maxLength-1])) + "…"
}
