// Package sources reads the operator's sources file and expands its URL templates.
package sources

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"strings"

	"sheaf/server/api"
)

// EDGAR blocks a client that exceeds 10 requests a second.
const defaultEdgarRequestsPerMinute = 300

// File is the sources file. docs/trackers.md describes it. A nil source is not configured.
type File struct {
	IsSample    bool      `json:"isSample"`
	Symbols     *Endpoint `json:"symbols"`
	Prices      *Endpoint `json:"prices"`
	Ratings     *Endpoint `json:"ratings"`
	Transcripts *Endpoint `json:"transcripts"`
	Edgar       *Edgar    `json:"edgar"`
	Feeds       []Feed    `json:"feeds"`
}

// Feed is an RSS, Atom or JSON Feed source.
type Feed struct {
	ID   string       `json:"id"`
	Name string       `json:"name"`
	Kind api.FeedKind `json:"kind"`
	Endpoint
}

// Edgar holds the two base addresses of an EDGAR-format source, which share one rate limit.
type Edgar struct {
	WWWURL  string `json:"wwwUrl"`
	DataURL string `json:"dataUrl"`
	Access
}

// Load reads and validates the file at path.
func Load(path string) (*File, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read MARKET_SOURCES_FILE: %w", err)
	}
	file, err := Parse(content)
	if err != nil {
		return nil, fmt.Errorf("parse MARKET_SOURCES_FILE %s: %w", path, err)
	}
	return file, nil
}

// Parse decodes and validates content, and creates the rate limiter of each source.
func Parse(content []byte) (*File, error) {
	var file File
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&file); err != nil {
		return nil, err
	}
	return &file, errors.Join(
		file.Symbols.initialize("symbols", nil),
		file.Prices.initialize("prices", securityPlaceholders),
		file.Ratings.initialize("ratings", securityPlaceholders),
		file.Transcripts.initialize("transcripts", allPlaceholders),
		file.Edgar.initialize(),
		initializeFeeds(file.Feeds),
	)
}

func (e *Edgar) initialize() error {
	if e == nil {
		return nil
	}
	if e.GetHeader().Get("User-Agent") == "" {
		return errors.New(`edgar: headers has no User-Agent, expected "Name contact@address"`)
	}
	e.WWWURL, e.DataURL = strings.TrimRight(e.WWWURL, "/"), strings.TrimRight(e.DataURL, "/")
	return errors.Join(
		validateTemplate("edgar.wwwUrl", e.WWWURL, nil),
		validateTemplate("edgar.dataUrl", e.DataURL, nil),
		e.createLimiter("edgar", defaultEdgarRequestsPerMinute),
	)
}

func initializeFeeds(feeds []Feed) error {
	seenIDs := map[string]bool{}
	for index := range feeds {
		feed := &feeds[index]
		switch {
		case feed.ID == "" || feed.Name == "":
			return fmt.Errorf("feeds[%d]: id and name are required", index)
		case seenIDs[feed.ID]:
			return fmt.Errorf("feeds[%d]: id %q is repeated", index, feed.ID)
		case !feed.Kind.Valid():
			return fmt.Errorf("feeds[%d]: kind is %q, expected news or social", index, feed.Kind)
		}
		seenIDs[feed.ID] = true
		if err := feed.initialize("feed "+feed.ID, allPlaceholders); err != nil {
			return err
		}
	}
	return nil
}
