// Package filings parses EDGAR filing lists and splits filing documents by part and item.
package filings

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"sheaf/server/api"
)

var (
	accessionNumberPattern = regexp.MustCompile(`^\d{10}-\d{2}-\d{6}$`)
	fileNamePattern        = regexp.MustCompile(`^\w[\w.-]*$`)
)

// ParseSubmissions returns the recent 10-K, 10-Q and 8-K filings, newest first. archiveURL is the company's directory.
func ParseSubmissions(body []byte, archiveURL string) ([]api.Filing, error) {
	var submissions struct {
		Filings struct {
			// The fields are parallel arrays.
			Recent *struct {
				AccessionNumber, FilingDate, ReportDate, Form, Items, PrimaryDocument []string
			}
		}
	}
	if err := json.Unmarshal(body, &submissions); err != nil {
		return nil, fmt.Errorf("decode submissions: %w", err)
	}
	recent := submissions.Filings.Recent
	if recent == nil {
		return nil, errors.New("submissions has no filings.recent")
	}
	filings := []api.Filing{}
	for index, accessionNumber := range recent.AccessionNumber {
		form, fileName := getElement(recent.Form, index), getElement(recent.PrimaryDocument, index)
		if itemsByForm[GetBaseForm(form)] == nil || !accessionNumberPattern.MatchString(accessionNumber) || !fileNamePattern.MatchString(fileName) {
			continue
		}
		filings = append(filings, api.Filing{
			AccessionNumber: accessionNumber,
			Form:            form,
			FilingDate:      getElement(recent.FilingDate, index),
			ReportDate:      getElement(recent.ReportDate, index),
			ItemTitles:      getItemTitles(getElement(recent.Items, index)),
			URL:             archiveURL + "/" + strings.ReplaceAll(accessionNumber, "-", "") + "/" + fileName,
		})
	}
	slices.SortStableFunc(filings, func(a, b api.Filing) int { return cmp.Compare(b.FilingDate, a.FilingDate) })
	return filings, nil
}

func getElement(values []string, index int) string {
	if index < len(values) {
		return values[index]
	}
	return ""
}

// getItemTitles names the 8-K items of a list such as "2.02,9.01".
func getItemTitles(itemList string) []string {
	titles := []string{}
	for _, definition := range itemsByForm["8-K"] {
		if definition.item != exhibitListItem && strings.Contains(itemList, definition.item) {
			titles = append(titles, definition.title)
		}
	}
	return titles
}
