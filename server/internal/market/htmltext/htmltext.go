// Package htmltext reduces HTML to lines of plain text in one pass.
package htmltext

import (
	"bytes"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/net/html"
)

var (
	blockTags   = newSet("p div br li ul ol dl dt dd h1 h2 h3 h4 h5 h6 hr section article header footer blockquote center caption figcaption text")
	cellTags    = newSet("td th")
	hiddenTags  = newSet("script style title template noscript iframe ix:header")
	hidingStyle = regexp.MustCompile(`(?i)display\s*:\s*none`)
)

// Document is the visible content of an HTML document.
type Document struct {
	// Lines has one entry for each paragraph or table row, with single ASCII spaces. " | " separates cells.
	Lines []string
	// AlignedLines is Lines with the empty cells that put the rows of each table in columns.
	AlignedLines []string
	// Links has the href of each anchor.
	Links []string
}

// ExtractText returns the visible text of fragment on one line.
func ExtractText(fragment string) string {
	return strings.Join(Extract([]byte(fragment)).Lines, " ")
}

// Extract uses the tokenizer and builds no tree, so its time is linear in the size of source.
func Extract(source []byte) Document {
	tokenizer := html.NewTokenizer(bytes.NewReader(source))
	writer := lineWriter{alignedRowsByLineIndex: map[int]string{}}
	var links []string
	for {
		switch tokenType := tokenizer.Next(); tokenType {
		case html.ErrorToken:
			// A bytes.Reader has no other error than io.EOF.
			writer.endTable()
			return Document{Lines: writer.lines, AlignedLines: writer.getAlignedLines(), Links: links}
		case html.TextToken:
			writer.writeText(tokenizer.Text())
		case html.StartTagToken:
			name, hasAttributes := tokenizer.TagName()
			tag := string(name)
			if hiddenTags[tag] || (tag == "div" && hasAttributes && hidingStyle.MatchString(readAttribute(tokenizer, "style"))) {
				skipElement(tokenizer, tag)
				continue
			}
			if tag == "a" && hasAttributes {
				links = append(links, readAttribute(tokenizer, "href"))
			}
			writer.writeTag(tag, true)
			if cellTags[tag] {
				writer.startCell(readSpans(tokenizer))
			}
		case html.EndTagToken, html.SelfClosingTagToken:
			// In XHTML, <title/> has no content, but the tokenizer would read the rest of the document as its text.
			tokenizer.NextIsNotRawText()
			name, _ := tokenizer.TagName()
			writer.writeTag(string(name), false)
			if tokenType == html.SelfClosingTagToken && cellTags[string(name)] {
				writer.startCell(readSpans(tokenizer))
			}
		case html.CommentToken, html.DoctypeToken:
		}
	}
}

func readAttribute(tokenizer *html.Tokenizer, name string) string {
	for {
		key, value, hasMore := tokenizer.TagAttr()
		if string(key) == name {
			return string(value)
		}
		if !hasMore {
			return ""
		}
	}
}

// readSpans returns 1 for a span that is missing or not a positive number.
func readSpans(tokenizer *html.Tokenizer) (columnSpan, rowSpan int) {
	for {
		key, value, hasMore := tokenizer.TagAttr()
		switch string(key) {
		case "colspan":
			columnSpan, _ = strconv.Atoi(string(value))
		case "rowspan":
			rowSpan, _ = strconv.Atoi(string(value))
		}
		if !hasMore {
			return max(1, columnSpan), max(1, rowSpan)
		}
	}
}

func skipElement(tokenizer *html.Tokenizer, tag string) {
	for depth := 1; depth > 0; {
		tokenType := tokenizer.Next()
		name, _ := tokenizer.TagName()
		switch {
		case tokenType == html.ErrorToken:
			return
		case tokenType == html.StartTagToken && string(name) == tag:
			depth++
		case tokenType == html.EndTagToken && string(name) == tag:
			depth--
		}
	}
}

func newSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
