// Package marketstub serves invented market data in every format that the sources file supports, dated relative to today.
package marketstub

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"fmt"
	"net/http"
	"text/template"
	"time"
)

var (
	//go:embed templates
	templateFiles embed.FS
	templates     = template.Must(template.New("").Funcs(template.FuncMap{"millions": formatMillions, "billions": formatBillions}).
			ParseFS(templateFiles, "templates/*"))
)

// renderFunc returns a document, or nil if there is none for request.
type renderFunc func(request *http.Request, now time.Time) ([]byte, error)

// NewHandler serves the addresses that RenderSourcesFile lists.
func NewHandler() http.Handler {
	mux := http.NewServeMux()
	for pattern, render := range map[string]renderFunc{
		"/symbols.csv":                                  renderSymbols,
		"/prices/{assetClass}/{symbol}":                 renderPrices,
		"/ratings/{symbol}":                             renderRatings,
		"/feeds/{id}":                                   renderNewsFeed,
		"/articles/{id}":                                renderArticle,
		"/calls/{symbol}":                               renderCallFeed,
		"/files/company_tickers.json":                   renderTickers,
		"/submissions/{cik}":                            renderSubmissions,
		"/api/xbrl/companyfacts/{cik}":                  renderFacts,
		"/Archives/edgar/data/{cik}/{accession}/{file}": renderFilingFile,
	} {
		mux.Handle("GET "+pattern, render)
	}
	return mux
}

// RenderSourcesFile returns a sources file for the handler at baseURL.
func RenderSourcesFile(baseURL string) ([]byte, error) {
	return renderTemplate("sources.json.tmpl", map[string]any{"BaseURL": baseURL, "Publishers": publishers})
}

// ServeHTTP answers conditional requests, as a real source does.
func (render renderFunc) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, err := render(request, time.Now().UTC())
	switch {
	case err != nil:
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	case body == nil:
		http.NotFound(writer, request)
	default:
		writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(body)))
		http.ServeContent(writer, request, request.URL.Path, time.Time{}, bytes.NewReader(body))
	}
}

func renderTemplate(name string, data any) ([]byte, error) {
	var output bytes.Buffer
	err := templates.ExecuteTemplate(&output, name, data)
	return output.Bytes(), err
}

// getNoise returns a pseudo-random number in [0, 1) that depends only on seeds, so history stays the same between runs.
func getNoise(seeds ...any) float64 {
	digest := sha256.Sum256(fmt.Appendln(nil, seeds...))
	return float64(int(digest[0])<<8|int(digest[1])) / (1 << 16)
}

func pickElement[T any](values []T, seeds ...any) T {
	return values[int(getNoise(seeds...)*float64(len(values)))]
}
