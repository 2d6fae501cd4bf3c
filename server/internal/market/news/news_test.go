package news

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/market/sources"
)

const (
	feedURL  = "https://user:secret@wire.test/feed?key=secret"
	atomFeed = `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title type="html">AT&amp;amp;T &lt;b>gains&lt;/b></title><link href="/a"/></entry></feed>`
	jsonFeed = `{"version": "https://jsonfeed.org/version/1.1", "title": "T", "items": [{"id": "1", "url": "/a", "content_html": "<p>AT&amp;T gains</p>"}]}`
)

var now = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

func buildRSS(title, link string) string {
	return `<rss version="2.0"><channel><item><title><![CDATA[` + title + `]]></title><link>` + link + `</link></item></channel></rss>`
}

func parseItem(t *testing.T, feed string) api.NewsItem {
	t.Helper()
	items, err := ParseFeed([]byte(feed), feedURL)
	require.NoError(t, err)
	require.Len(t, items, 1)
	return items[0]
}

func buildItem(id, title string, age time.Duration) api.NewsItem {
	return api.NewsItem{ID: id, Title: title, PublishedAt: api.Timestamp{Time: now.Add(-age)}}
}

func TestParseFeedReducesEachFormatToPlainText(t *testing.T) {
	for _, feed := range []string{buildRSS("AT&amp;T <i>gains</i><script>x</script>", "/a"), atomFeed, jsonFeed} {
		require.Equal(t, "AT&T gains", parseItem(t, feed).Title)
	}
}

func TestParseFeedKeepsAngleBracketsThatAreNotMarkup(t *testing.T) {
	require.Equal(t, "Acme <ACME.O> at <5%", parseItem(t, buildRSS("Acme <ACME.O> at <5%", "")).Title)
}

func TestParseFeedResolvesALinkWithoutTheOperatorsCredentials(t *testing.T) {
	require.Equal(t, "https://wire.test/a", parseItem(t, buildRSS("Title", "/a")).URL)
}

func TestParseFeedDropsALinkThatIsNotHTTP(t *testing.T) {
	require.Empty(t, parseItem(t, buildRSS("Title", "javascript:run()")).URL)
}

func TestTrackingParametersDoNotChangeTheID(t *testing.T) {
	require.Equal(t, parseItem(t, buildRSS("A", "https://wire.test/a")).ID, parseItem(t, buildRSS("B", "http://www.wire.test/a/?utm_source=x")).ID)
}

func TestDeduplicateKeepsTheEarliestCopyOfAHeadline(t *testing.T) {
	original := buildItem("a", "Acme wins a large order", 2*time.Hour)

	items := Deduplicate([]api.NewsItem{buildItem("b", "Acme Wins a Large Order! - Example Wire", time.Hour), original})

	require.Equal(t, []api.NewsItem{original}, items)
}

func TestDeduplicateKeepsAHeadlineThatRecursDaily(t *testing.T) {
	require.Len(t, Deduplicate([]api.NewsItem{buildItem("a", "Market report", 0), buildItem("b", "Market report", 24*time.Hour)}), 2)
}

func TestMergeHistoryKeepsItemsThatLeftTheFeedForThirtyDays(t *testing.T) {
	recent := buildItem("recent", "A", 29*24*time.Hour)

	require.Equal(t, []api.NewsItem{recent}, MergeHistory(nil, []api.NewsItem{recent, buildItem("old", "B", 31*24*time.Hour)}, now))
}

func TestAnUndatedItemKeepsTheTimeItWasFirstSeen(t *testing.T) {
	undated := []api.NewsItem{{ID: "a"}}

	items := MergeHistory(undated, MergeHistory(undated, nil, now), now.Add(time.Hour))

	require.Equal(t, now, items[0].PublishedAt.Time)
}

func TestKeywordFilter(t *testing.T) {
	filter := NewKeywordFilter([]string{"ai", "heat pump", "c++", "电池"})
	for title, expectedCount := range map[string]int{"AI rules": 1, "Heat-pumps sell": 1, "C++ at 40": 1, "固态电池量产": 1, "He said": 0} {
		require.Len(t, filter.SelectItems([]api.NewsItem{{Title: title}}), expectedCount, title)
	}
}

func TestSecurityFilterNeedsAMarkBeforeAShortSymbol(t *testing.T) {
	filter := NewSecurityFilter("A", "Acme")
	for title, expectedCount := range map[string]int{"$A jumps": 1, "Shares (NYSE: A) jump": 1, "ACME’s plan": 1, "A quiet day": 0} {
		require.Len(t, filter.SelectItems([]api.NewsItem{{Title: title}}), expectedCount, title)
	}
}

func FuzzParseFeed(f *testing.F) {
	for _, feed := range []string{buildRSS("Title", "//other.test/a"), atomFeed, jsonFeed, "<html>"} {
		f.Add([]byte(feed), "gains")
	}
	f.Add([]byte(jsonFeed), "(\xff[-")
	f.Fuzz(func(t *testing.T, body []byte, keyword string) {
		// A feed that fails to parse has no items.
		items, _ := ParseFeed(body, feedURL)
		require.Subset(t, items, Deduplicate(NewKeywordFilter([]string{keyword}).SelectItems(items)))
		for _, item := range items {
			require.True(t, item.Title != "" && (item.URL == "" || sources.IsWebURL(item.URL)), "item %+v", item)
		}
	})
}
