package news

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"

	"sheaf/server/api"
)

const (
	// A title that recurs after this interval, as a daily market report does, is another story.
	duplicateTitleInterval = 20 * time.Hour
	minHeadlineWordCount   = 4
)

var (
	trackingParameter = regexp.MustCompile(`^(utm_.*|mc_.*|fbclid|gclid|ref|cmpid|ncid|mod|guccounter)$`)
	// publisherSuffix matches the " - Example Wire" that aggregators append.
	publisherSuffix = regexp.MustCompile(`\s[-–—|](\s\p{Lu}[\p{L}.'’]*){1,4}$`)
	titleWord       = regexp.MustCompile(`[\p{L}\p{N}]+`)
)

// Deduplicate keeps the earliest of the items that share an address or a headline, and returns them newest first.
func Deduplicate(items []api.NewsItem) []api.NewsItem {
	unique := []api.NewsItem{}
	seenIDs := map[string]bool{}
	timesByTitle := map[string]time.Time{}
	for _, item := range slices.Backward(slices.SortedFunc(slices.Values(items), compareNewestFirst)) {
		title := normalizeTitle(item.Title)
		earlierTime, hasTitle := timesByTitle[title]
		isDuplicate := seenIDs[item.ID] || (hasTitle && item.PublishedAt.Sub(earlierTime) < duplicateTitleInterval)
		seenIDs[item.ID] = true
		if !isDuplicate {
			timesByTitle[title] = item.PublishedAt.Time
			unique = append(unique, item)
		}
	}
	slices.Reverse(unique)
	return unique
}

func normalizeTitle(title string) string {
	if headline := publisherSuffix.ReplaceAllString(title, ""); len(strings.Fields(headline)) >= minHeadlineWordCount {
		title = headline
	}
	if words := titleWord.FindAllString(strings.ToLower(title), -1); len(words) > 0 {
		return strings.Join(words, " ")
	}
	return title
}

// getCanonicalURL drops the parts of address that do not identify an article. It returns "" for an empty address.
func getCanonicalURL(address string) string {
	parsed, err := url.Parse(address)
	if err != nil || address == "" {
		return ""
	}
	query := parsed.Query()
	for name := range query {
		if trackingParameter.MatchString(name) {
			query.Del(name)
		}
	}
	return strings.TrimPrefix(strings.ToLower(parsed.Host), "www.") + strings.TrimSuffix(parsed.Path, "/") + "?" + query.Encode()
}
