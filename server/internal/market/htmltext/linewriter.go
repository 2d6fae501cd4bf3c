package htmltext

import (
	"bytes"
	"slices"
	"strings"
)

// A cell with several paragraphs and more text than this is page layout, not tabular data.
const maxDataCellBytes = 300

var invisibleCharacters = strings.NewReplacer("\u200B", "", "\uFEFF", "", "\u00AD", "", "\x00", "")

// NormalizeSpaces replaces each run of Unicode white space, no-break spaces included, with one ASCII space.
func NormalizeSpaces(text string) string {
	return strings.Join(strings.Fields(invisibleCharacters.Replace(strings.ToValidUTF8(text, "\uFFFD"))), " ")
}

type lineWriter struct {
	lines          []string
	paragraph      []byte
	isPreformatted bool
	// cells holds the paragraphs of each cell of the open table row.
	cells [][]string
}

func (w *lineWriter) writeText(text []byte) {
	if !w.isPreformatted {
		w.paragraph = append(w.paragraph, text...)
		return
	}
	for line := range bytes.Lines(text) {
		w.paragraph = append(w.paragraph, line...)
		if bytes.HasSuffix(line, []byte("\n")) {
			w.endParagraph()
		}
	}
}

func (w *lineWriter) writeTag(tag string, isStart bool) {
	switch {
	case blockTags[tag]:
		w.endParagraph()
	case tag == "tr" || tag == "table":
		w.endRow()
	case tag == "td" || tag == "th":
		w.endParagraph()
		if isStart {
			w.cells = append(w.cells, nil)
		}
	case tag == "pre":
		w.endParagraph()
		w.isPreformatted = isStart
	}
}

func (w *lineWriter) endParagraph() {
	text := NormalizeSpaces(string(w.paragraph))
	w.paragraph = w.paragraph[:0]
	switch lastIndex := len(w.cells) - 1; {
	case text == "":
	case lastIndex >= 0:
		w.cells[lastIndex] = append(w.cells[lastIndex], text)
	default:
		w.lines = append(w.lines, text)
	}
}

func (w *lineWriter) endRow() {
	w.endParagraph()
	if slices.ContainsFunc(w.cells, isLayoutCell) {
		w.lines = append(w.lines, slices.Concat(w.cells...)...)
	} else if row := joinCells(w.cells); row != "" {
		w.lines = append(w.lines, row)
	}
	w.cells = w.cells[:0]
}

func isLayoutCell(paragraphs []string) bool {
	return len(paragraphs) > 1 && len(strings.Join(paragraphs, " ")) > maxDataCellBytes
}

// joinCells reattaches the currency signs, closing parentheses and percent signs that filings put in cells of their own.
func joinCells(cells [][]string) string {
	var row strings.Builder
	previousText := ""
	for _, paragraphs := range cells {
		text := strings.Join(paragraphs, " ")
		if text == "" {
			continue
		}
		if strings.Trim(previousText, "$€£¥(") != "" && strings.Trim(text, ")%") != "" {
			row.WriteString(" | ")
		}
		row.WriteString(text)
		previousText = text
	}
	return row.String()
}
