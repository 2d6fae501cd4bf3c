package filings

import (
	"cmp"
	"errors"
	"regexp"
	"slices"
	"strings"

	"sheaf/server/api"
	"sheaf/server/internal/market/htmltext"
)

const (
	// More text than this before the first item is part of the report, not its cover and contents.
	maxCoverBytes = 30_000
	// More text than this after the signatures is financial statements, not names.
	minAppendixBytes = 10_000
	// A shorter document without any item is an error page that the source sent with status 200.
	minUnstructuredBytes = 2_000
)

var (
	paginationPattern = regexp.MustCompile(`(?i)^(?:\d{1,3}|(?:back to )?(?:table of )?contents|part (?:IV|I{1,3})\b[ .:|–—-]*(?:(?:financial|other) information)?|[^|]{0,60}\| (?:Q\d )?\d{4} form 10-[KQ] \| \d{1,3})$`)
	signaturesPattern = regexp.MustCompile(`(?i)^[ |]*signatures?\.?[ |]*$`)
)

// Document is the primary document of a filing.
type Document struct {
	Sections []api.FilingSection `json:"sections"`
	// LinkedFileNames lists the other documents of the filing that this one links to.
	LinkedFileNames []string `json:"linkedFileNames"`
}

// ParseDocument splits the HTML of filing by part and item. It omits the cover, the contents table and the signatures.
func ParseDocument(body []byte, filing api.Filing) (Document, error) {
	content := htmltext.Extract(body)
	lines := content.Lines
	definitions := itemsByForm[GetBaseForm(filing.Form)]
	headings := findHeadings(lines, definitions)
	if len(headings) == 0 && countBytes(lines) < minUnstructuredBytes {
		return Document{}, errors.New("filing document has no item and almost no text")
	}

	document := Document{LinkedFileNames: getLinkedFileNames(content.Links, filing.URL)}
	// Some annual and quarterly reports use headings of their own, and name the items only in an index at the end.
	if len(headings) == 0 {
		document.addOwnSections(findOwnHeadings(lines), content.AlignedLines)
	} else if preamble := lines[:headings[0].lineIndex]; countBytes(preamble) > maxCoverBytes {
		document.addOwnSections(findOwnHeadings(preamble), content.AlignedLines[:len(preamble)])
	}
	for index, itemHeading := range headings {
		itemLines := getBody(headings, index, content.AlignedLines)
		var appendix []string
		if signaturesIndex := slices.IndexFunc(itemLines, signaturesPattern.MatchString); signaturesIndex >= 0 && index == len(headings)-1 {
			itemLines, appendix = itemLines[:signaturesIndex], itemLines[signaturesIndex:]
		}
		document.addItemSection(definitions[itemHeading.definitionIndex], itemHeading.title, itemLines)
		if countBytes(appendix) > minAppendixBytes {
			document.addUnnumberedSection("Pages after the signatures", appendix)
		}
	}
	return document, nil
}

func (d *Document) addItemSection(definition itemDefinition, title string, lines []string) {
	label := "Item " + definition.item
	if definition.part != "" {
		label = "Part " + definition.part + ", " + label
	}
	d.Sections = append(d.Sections, api.FilingSection{
		Part: definition.part, Item: definition.item, Label: label, Title: cmp.Or(title, definition.title), Text: joinBodyLines(lines),
	})
}

func (d *Document) addOwnSections(headings []ownHeading, lines []string) {
	if len(headings) == 0 {
		d.addUnnumberedSection("Main text", lines)
		return
	}
	label, startIndex := "Opening pages", 0
	for _, nextHeading := range headings {
		// A heading with no text of its own also covers its first subheading.
		if nextHeading.lineIndex == startIndex {
			continue
		}
		d.addUnnumberedSection(label, lines[startIndex:nextHeading.lineIndex])
		label, startIndex = nextHeading.title, nextHeading.bodyLineIndex
	}
	d.addUnnumberedSection(label, lines[startIndex:])
}

func (d *Document) addUnnumberedSection(label string, lines []string) {
	d.Sections = append(d.Sections, api.FilingSection{Label: label, Text: joinBodyLines(lines)})
}

func joinBodyLines(lines []string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(lines), paginationPattern.MatchString), "\n")
}
