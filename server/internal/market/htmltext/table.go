package htmltext

import (
	"cmp"
	"slices"
	"strings"
)

const (
	cellSeparator = " | "
	// A table with more columns than this is not aligned, which keeps the output linear in the size of the source.
	maxColumnCount = 40
	// maxGridWidth bounds the grid positions that a rowspan can cover.
	maxGridWidth = 256
	// A longer cell that is alone in its row is a paragraph, such as a footnote.
	maxLabelBytes = 120
)

// tableCell covers the grid positions from startIndex up to endIndex. Filings spend several positions on each column.
type tableCell struct {
	paragraphs           []string
	startIndex, endIndex int
}

type tableRow struct {
	lineIndex int
	cells     []tableCell
}

// table collects the filled cells of an HTML table, to find the columns that they share.
type table struct {
	rows     []tableRow
	rowIndex int
	// freeRowIndexes has, for each grid position, the first row that no rowspan covers.
	freeRowIndexes [maxGridWidth]int
}

// createCell returns a cell at the first grid position from startIndex that is free in the current row.
func (t *table) createCell(startIndex, columnSpan, rowSpan int) tableCell {
	for startIndex < maxGridWidth && t.freeRowIndexes[startIndex] > t.rowIndex {
		startIndex++
	}
	endIndex := startIndex + min(columnSpan, maxGridWidth)
	for index := startIndex; index < min(endIndex, maxGridWidth); index++ {
		t.freeRowIndexes[index] = t.rowIndex + rowSpan
	}
	return tableCell{startIndex: startIndex, endIndex: endIndex}
}

// findColumnIndexes returns the fewest grid positions such that every cell covers one, in ascending order.
func (t *table) findColumnIndexes() (columnIndexes []int) {
	var cells []tableCell
	for _, row := range t.rows {
		cells = append(cells, row.cells...)
	}
	slices.SortFunc(cells, func(a, b tableCell) int { return cmp.Compare(a.endIndex, b.endIndex) })
	for _, cell := range cells {
		if len(columnIndexes) == 0 || columnIndexes[len(columnIndexes)-1] < cell.startIndex {
			columnIndexes = append(columnIndexes, cell.endIndex-1)
		}
	}
	return columnIndexes
}

// writeAlignedRows adds each row to rowsByLineIndex with one cell for each column. A cell takes the first column that it covers.
func (t *table) writeAlignedRows(rowsByLineIndex map[int]string) {
	columnIndexes := t.findColumnIndexes()
	if len(columnIndexes) > maxColumnCount {
		return
	}
	for _, row := range t.rows {
		if len(row.cells) == 1 && len(row.cells[0].getText()) > maxLabelBytes {
			continue
		}
		texts := make([]string, len(columnIndexes))
		for _, cell := range row.cells {
			index, _ := slices.BinarySearch(columnIndexes, cell.startIndex)
			texts[index] = cell.getText()
		}
		rowsByLineIndex[row.lineIndex] = strings.Join(texts, cellSeparator)
	}
}

func (c tableCell) getText() string {
	return strings.Join(c.paragraphs, " ")
}

// mergeSigns returns the filled cells, with the currency signs, parentheses and percent signs that filings put in cells
// of their own attached to their figures.
func mergeSigns(cells []tableCell) (mergedCells []tableCell) {
	previousText := ""
	for _, cell := range cells {
		text := cell.getText()
		switch {
		case text == "":
			continue
		case !isOneFigure(previousText, text):
			mergedCells = append(mergedCells, cell)
		default:
			lastCell := &mergedCells[len(mergedCells)-1]
			lastCell.paragraphs, lastCell.endIndex = []string{lastCell.getText() + text}, cell.endIndex
		}
		previousText = mergedCells[len(mergedCells)-1].getText()
	}
	return mergedCells
}

// isOneFigure reports whether one of two adjacent cells holds only signs, and the left one is not a paragraph.
func isOneFigure(leftText, rightText string) bool {
	if leftText == "" || len(leftText) > maxLabelBytes {
		return false
	}
	return strings.Trim(leftText, "$€£¥(") == "" || strings.Trim(rightText, ")%") == ""
}

func joinCells(cells []tableCell) string {
	texts := make([]string, len(cells))
	for index, cell := range cells {
		texts[index] = cell.getText()
	}
	return strings.Join(texts, cellSeparator)
}
