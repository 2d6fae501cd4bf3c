package marketstub

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"
)

const exhibitFileName = "ex99-1.htm"

type filing struct {
	quarter
	form, items, accessionNumber string
}

func (f filing) getFileName() string {
	return strings.ToLower(f.form) + ".htm"
}

// getFilings returns a periodic report and an earnings 8-K for each of the last six quarters, newest first.
func getFilings(company security, now time.Time) (filings []filing) {
	quarters := getQuarters(company, now)
	for _, current := range slices.Backward(quarters[len(quarters)-6:]) {
		prefix := fmt.Sprintf("%010d-%s", company.cik, current.Filed.Format("06-0102"))
		filings = append(filings, filing{current, current.getForm(), "", prefix + "02"}, filing{current, "8-K", "2.02,9.01", prefix + "01"})
	}
	return filings
}

func renderTickers(*http.Request, time.Time) ([]byte, error) {
	companies := map[int]any{}
	for _, company := range securities {
		if company.cik != 0 {
			companies[len(companies)] = map[string]any{"cik_str": company.cik, "ticker": company.Symbol, "title": company.Name}
		}
	}
	return json.Marshal(companies)
}

func renderSubmissions(request *http.Request, now time.Time) ([]byte, error) {
	company, ok := findCompany(request)
	if !ok {
		return nil, nil
	}
	recent := map[string][]string{}
	for _, listed := range getFilings(company, now) {
		for name, value := range map[string]string{
			"accessionNumber": listed.accessionNumber, "filingDate": listed.Filed.Format(time.DateOnly), "reportDate": listed.End.Format(time.DateOnly),
			"form": listed.form, "items": listed.items, "primaryDocument": listed.getFileName(),
		} {
			recent[name] = append(recent[name], value)
		}
	}
	return json.Marshal(map[string]any{"name": company.Name, "filings": map[string]any{"recent": recent}})
}

func renderFilingFile(request *http.Request, now time.Time) ([]byte, error) {
	company, ok := findCompany(request)
	if !ok {
		return nil, nil
	}
	for _, listed := range getFilings(company, now) {
		if strings.ReplaceAll(listed.accessionNumber, "-", "") != request.PathValue("accession") {
			continue
		}
		switch fileName := request.PathValue("file"); fileName {
		case "index.json":
			return fmt.Appendf(nil, `{"directory":{"item":[{"name":%q},{"name":%q}]}}`, listed.getFileName(), exhibitFileName), nil
		case "10-k.htm":
			return renderTemplate(fileName+".tmpl", listed.getFigures(listed.YearToDateRevenue))
		case listed.getFileName(), exhibitFileName:
			return renderTemplate(fileName+".tmpl", listed.getFigures(listed.Revenue))
		}
	}
	return nil, nil
}
