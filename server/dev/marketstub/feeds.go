package marketstub

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

const newsDayCount = 30

type publisher struct {
	ID, Name, Kind, format string
	// Query is the query part of the URL template. A publisher without one has a single feed for every subject.
	Query string
}

var publishers = []publisher{
	{"wire", "Sample Wire", "news", "rss", "?q={query}"},
	{"daily", "Sample Daily", "news", "rss", "?q={searchTerms}"},
	{"markets", "Sample Markets", "news", "atom", "?symbol={symbol}&class={assetClass}"},
	{"ledger", "The Sample Ledger", "news", "atom", "?q={query}"},
	{"courier", "Sample Courier", "news", "json", "?q={query}"},
	{"observer", "Sample Observer", "news", "rss", "?q={query}"},
	{"dispatch", "Sample Dispatch", "news", "json", "?q={query}"},
	{"digest", "Sample Digest", "news", "rss", ""},
	{"forum", "Sample Forum", "social", "atom", "?q={query}"},
	{"posts", "Sample Posts", "social", "json", "?q={query}"},
}

var (
	companyHeadlines = []string{
		"%s sets a record for services revenue in the holiday quarter", "%s suppliers warn of tighter component supply this spring",
		"What to watch in the next %s earnings call", "%s beats estimates and raises its full-year outlook",
		"Regulators open an investigation into %s contract terms", "Analysts upgrade %s as costs fall",
		"%s names a new head of operations", "%s margins improve for a third straight quarter",
		"%s expands its buyback after strong cash flow", "%s orders slow in Europe", "%s wins a multi-year government contract",
	}
	assetHeadlines = []string{
		"%s climbs as inflation eases", "%s slips after a week of heavy trading", "What moved %s this week",
		"%s closes at a record high", "%s rebounds on strong inflows", "%s falls as recession fears mount", "How long-term savers use %s",
	}
	topicHeadlines = []string{
		"Investment in %s rises for a third year", "Five open questions about %s", "New rules on %s face a delay",
		"A pilot project on %s reports strong results", "What the latest survey says about %s", "Costs of %s fall faster than forecast",
		"Skills shortage threatens plans for %s", "Inside the small town that bet on %s",
	}
	socialPosts = []string{
		"Spent the weekend reading up on %s. Better than expected.", "Is anyone else following %s this month?", "Not impressed by the latest %s numbers.",
	}
)

type feedItem struct {
	ID        string    `json:"id"`
	URL       string    `json:"url,omitempty"`
	Title     string    `json:"title,omitempty"`
	Text      string    `json:"content_text"`
	Published time.Time `json:"date_published"`
}

func renderNewsFeed(request *http.Request, now time.Time) ([]byte, error) {
	index := slices.IndexFunc(publishers, func(candidate publisher) bool { return candidate.ID == request.PathValue("id") })
	if index < 0 {
		return nil, nil
	}
	source, query := publishers[index], request.URL.Query()
	var items []feedItem
	isSecurityFeed := false
	for _, listed := range securities {
		isRequested := listed.Symbol == query.Get("symbol") && listed.AssetClass == query.Get("class")
		if isRequested || source.Query == "" || strings.EqualFold(listed.ShortName, query.Get("q")) {
			headlines := assetHeadlines
			if listed.cik != 0 {
				headlines = companyHeadlines
			}
			items, isSecurityFeed = append(items, buildItems(source, listed.ShortName, headlines, request.Host, now)...), true
		}
	}
	if !isSecurityFeed && query.Has("q") {
		items = buildItems(source, query.Get("q"), topicHeadlines, request.Host, now)
	}
	return renderFeed(source.format, source.Name, items, now)
}

// buildItems assigns each story to one publisher. The first publisher also reprints some, and some days have no story.
func buildItems(source publisher, subject string, headlines []string, host string, now time.Time) (items []feedItem) {
	const storyInterval = 6 * time.Hour
	for published := now.Truncate(storyInterval); now.Sub(published) < newsDayCount*day; published = published.Add(-storyInterval) {
		storyNumber := int(published.Unix() / int64(storyInterval.Seconds()))
		author := pickElement(publishers, subject, storyNumber)
		isReprint := source == publishers[0] && author != source && author.Kind == "news" && storyNumber%3 == 0
		isQuietDay := now.Sub(published) > 2*day && published.YearDay()%7 == 0
		if isQuietDay || (author != source && !isReprint) {
			continue
		}
		item := feedItem{Published: published, Text: fmt.Sprintf(socialPosts[storyNumber%len(socialPosts)], subject)}
		if source.Kind == "news" {
			item.Title = fmt.Sprintf(headlines[(storyNumber+len(subject))%len(headlines)], subject)
			item.Text = fmt.Sprintf("An invented report about %s, written as sample data.", subject)
		}
		if isReprint {
			item.Published = published.Add(time.Second)
		}
		item.URL = fmt.Sprintf("http://%s/articles/%s-%d?title=%s", host, source.ID, storyNumber, url.QueryEscape(cmp.Or(item.Title, item.Text)))
		item.ID = item.URL
		items = append(items, item)
	}
	return items
}

func renderArticle(request *http.Request, _ time.Time) ([]byte, error) {
	return renderTemplate("article.html.tmpl", request.URL.Query().Get("title"))
}

func renderCallFeed(request *http.Request, now time.Time) ([]byte, error) {
	company, ok := findCompany(request)
	if !ok {
		return nil, nil
	}
	var items []feedItem
	quarters := getQuarters(company, now)
	for _, current := range quarters[len(quarters)-4:] {
		text, err := renderTemplate("call.txt.tmpl", current.getFigures(current.Revenue))
		if err != nil {
			return nil, err
		}
		title := fmt.Sprintf("Q%d fiscal %d", current.Number, current.YearStart.AddDate(1, 0, -1).Year())
		items = append(items, feedItem{ID: company.Symbol + current.End.Format(time.DateOnly), Title: title, Text: string(text), Published: current.Filed.Add(21 * time.Hour)})
	}
	return renderFeed("json", company.Name+" earnings calls", items, now)
}

func renderFeed(format, title string, items []feedItem, now time.Time) ([]byte, error) {
	if format == "json" {
		return json.Marshal(map[string]any{"version": "https://jsonfeed.org/version/1.1", "title": title, "items": append([]feedItem{}, items...)})
	}
	return renderTemplate(format+".xml.tmpl", map[string]any{"Title": title, "Items": items, "Updated": now.Truncate(time.Hour)})
}
