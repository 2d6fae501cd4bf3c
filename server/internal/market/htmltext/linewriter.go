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
	// cells holds the cells of the open row of table.
	cells                  []tableCell
	table                  table
	alignedRowsByLineIndex map[int]string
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
	case blockTags[tag] || cellTags[tag]:
		w.endParagraph()
	case tag == "tr":
		w.endRow()
		if isStart {
			w.table.rowIndex++
		}
	case tag == "table":
		w.endTable()
	case tag == "pre":
		w.endParagraph()
		w.isPreformatted = isStart
	}
}

func (w *lineWriter) startCell(columnSpan, rowSpan int) {
	startIndex := 0
	if len(w.cells) > 0 {
		startIndex = w.cells[len(w.cells)-1].endIndex
	}
	w.cells = append(w.cells, w.table.createCell(startIndex, columnSpan, rowSpan))
}

func (w *lineWriter) endParagraph() {
	text := NormalizeSpaces(string(w.paragraph))
	w.paragraph = w.paragraph[:0]
	switch lastIndex := len(w.cells) - 1; {
	case text == "":
	case lastIndex >= 0:
		w.cells[lastIndex].paragraphs = append(w.cells[lastIndex].paragraphs, text)
	default:
		w.lines = append(w.lines, text)
	}
}

func (w *lineWriter) endRow() {
	w.endParagraph()
	if slices.ContainsFunc(w.cells, isLayoutCell) {
		for _, cell := range w.cells {
			w.lines = append(w.lines, cell.paragraphs...)
		}
	} else if cells := mergeSigns(w.cells); len(cells) > 0 {
		w.table.rows = append(w.table.rows, tableRow{lineIndex: len(w.lines), cells: cells})
		w.lines = append(w.lines, joinCells(cells))
	}
	w.cells = w.cells[:0]
}

func (w *lineWriter) endTable() {
	w.endRow()
	w.table.writeAlignedRows(w.alignedRowsByLineIndex)
	w.table = table{}
}

func (w *lineWriter) getAlignedLines() []string {
	lines := slices.Clone(w.lines)
	for lineIndex, row := range w.alignedRowsByLineIndex {
		lines[lineIndex] = row
	}
	return lines
}

func isLayoutCell(cell tableCell) bool {
	return len(cell.paragraphs) > 1 && len(cell.getText()) > maxDataCellBytes
}
