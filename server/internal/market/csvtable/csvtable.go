// Package csvtable reads comma-separated files whose columns are identified by a header row.
package csvtable

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

var (
	// A comma is a thousands separator only beside a decimal point or another comma: "1,234" alone is ambiguous.
	numberPattern   = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+|\d{1,3}(,\d{3})+\.\d+|\d{1,3}(,\d{3}){2,})([eE][+-]?\d{1,2})?$`)
	nonAlphanumeric = regexp.MustCompile(`[^a-z0-9]+`)
	lineEndings     = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	nullValues      = []string{"", "null", "nan", "n/a", "na", "#n/a", "none", "-"}
	timeLayouts     = []string{time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04Z07:00", "2006-01-02T15:04:05", "2006-01-02T15:04", time.DateOnly}
)

// Row is one record below the header.
type Row struct {
	lineNumber    int
	fields        []string
	columnIndexes map[string]int
}

// NormalizeName keeps only letters and digits, in lower case, so "Adj Close" equals "adj_close".
func NormalizeName(name string) string {
	return nonAlphanumeric.ReplaceAllString(strings.ToLower(name), "")
}

// Parse returns the rows below the first record that has all requiredColumns, which are normalized names.
func Parse(body []byte, requiredColumns ...string) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(lineEndings.Replace(strings.TrimPrefix(string(body), "\uFEFF"))))
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = true
	var header []string
	var columnIndexes map[string]int
	var rows []Row
	for {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		switch {
		case isBlank(fields) || slices.Equal(fields, header):
		case columnIndexes == nil:
			header = fields
			if columnIndexes, err = indexColumns(fields, requiredColumns); err != nil {
				return nil, err
			}
		case len(fields) > len(header) && !isBlank(fields[len(header):]):
			return nil, fmt.Errorf("line %d has %d fields, expected %d; quote a value that contains a comma", lineNumber, len(fields), len(header))
		default:
			rows = append(rows, Row{lineNumber: lineNumber, fields: fields, columnIndexes: columnIndexes})
		}
	}
	if columnIndexes == nil {
		return nil, fmt.Errorf("expected comma-separated UTF-8 with a header that has the columns %v", requiredColumns)
	}
	return rows, nil
}

func isBlank(fields []string) bool {
	return strings.TrimSpace(strings.Join(fields, "")) == ""
}

// indexColumns returns nil if fields is not the header.
func indexColumns(fields, requiredColumns []string) (map[string]int, error) {
	indexes := map[string]int{}
	for index, field := range fields {
		name := NormalizeName(field)
		if _, isRepeated := indexes[name]; !isRepeated {
			indexes[name] = index
		} else if slices.Contains(requiredColumns, name) {
			return nil, fmt.Errorf("header repeats the column %q", name)
		}
	}
	for _, column := range requiredColumns {
		if _, ok := indexes[column]; !ok {
			return nil, nil
		}
	}
	return indexes, nil
}

// GetText returns the trimmed value of column, or "" if the row or the file lacks it.
func (r Row) GetText(column string) string {
	if index, ok := r.columnIndexes[column]; ok && index < len(r.fields) {
		return strings.Join(strings.Fields(r.fields[index]), " ")
	}
	return ""
}

// ParseNumber returns nil for an empty or null value.
func (r Row) ParseNumber(column string) (*float64, error) {
	text := r.GetText(column)
	if slices.Contains(nullValues, strings.ToLower(text)) {
		return nil, nil
	}
	value, err := strconv.ParseFloat(strings.ReplaceAll(text, ",", ""), 64)
	if err != nil || !numberPattern.MatchString(text) {
		return nil, r.NewError(column, "a number such as 1234.56")
	}
	return &value, nil
}

// ParseTime parses an ISO 8601 date or time. A value without an offset is UTC.
func (r Row) ParseTime(column string) (time.Time, error) {
	text := strings.Replace(r.GetText(column), " ", "T", 1)
	for _, layout := range timeLayouts {
		if value, err := time.Parse(layout, text); err == nil {
			return value, nil
		}
	}
	return time.Time{}, r.NewError(column, "an ISO date such as 2027-01-31")
}

// NewError returns an error that names the line, the column and its value.
func (r Row) NewError(column, expected string) error {
	return fmt.Errorf("line %d: %s is %.40q, expected %s", r.lineNumber, column, r.GetText(column), expected)
}
