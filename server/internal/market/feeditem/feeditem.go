// Package feeditem holds what the news and earnings-call parsers share for RSS, Atom and JSON Feed items.
package feeditem

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"

	"sheaf/server/internal/market/sources"
)

var markupPattern = regexp.MustCompile(`(?i)</[a-z][a-z0-9]*>|<(br|p|img|hr|a|div|script)(\s[^>]*)?/?>|<!--`)

// ParseAll returns the items of a feed.
func ParseAll(body []byte) ([]*gofeed.Item, error) {
	feed, err := gofeed.NewParser().Parse(bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("parse feed: %w", err)
	}
	return feed.Items, nil
}

// GetTime returns the publication time, the update time or nil.
func GetTime(item *gofeed.Item) *time.Time {
	return cmp.Or(item.PublishedParsed, item.UpdatedParsed)
}

// ResolveLink returns link as an absolute http or https URL, or "" if it is not one.
func ResolveLink(feedURL, link string) string {
	link = strings.TrimSpace(link)
	base, err := url.Parse(feedURL)
	if err != nil || link == "" {
		return ""
	}
	// The operator's credentials must not reach a link that users see.
	base.User, base.RawQuery = nil, ""
	resolved, err := base.Parse(link)
	if err != nil || !sources.IsWebURL(resolved.String()) {
		return ""
	}
	return resolved.String()
}

// DeriveID returns a short, URL-safe id that is stable for identity.
func DeriveID(identity string) string {
	digest := sha256.Sum256([]byte(identity))
	return hex.EncodeToString(digest[:8])
}

// HasMarkup tells HTML from plain text with angle brackets, such as "<AAPL.O>" or "<inaudible>". Feeds declare neither reliably.
func HasMarkup(text string) bool {
	return markupPattern.MatchString(text)
}
