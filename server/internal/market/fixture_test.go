package market

import (
	"log"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sheaf/server/internal/databasetest"
	"sheaf/server/internal/fetch"
)

const (
	pricesCSV       = "Date,Close\n2027-01-04,100\n"
	sourcesTemplate = `{
		"symbols": {"url": "BASE/symbols", "requestsPerMinute": 60000},
		"prices": {"url": "BASE/prices/{symbol}", "requestsPerMinute": 60000, "headers": {"x-api-key": "operator-key"}},
		"transcripts": {"url": "BASE/calls/{symbol}", "requestsPerMinute": 60000},
		"feeds": [
			{"id": "search", "name": "Search", "kind": "news", "url": "BASE/search?q={query}", "requestsPerMinute": 60000},
			{"id": "general", "name": "General", "kind": "news", "url": "BASE/general", "requestsPerMinute": 60000}
		]}`
)

var acme = SecurityQuery{Symbol: "ACME"}

func TestMain(m *testing.M) {
	if err := databasetest.RunWithTemplate(m); err != nil {
		log.Fatal(err)
	}
}

// fixture is a Service on a new database, and a source whose responses a test can change.
type fixture struct {
	*Service
	t        *testing.T
	mutex    sync.Mutex
	handlers map[string]http.HandlerFunc
	headers  map[string][]http.Header
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, handlers: map[string]http.HandlerFunc{}, headers: map[string][]http.Header{}}
	f.setBody("/symbols", "symbol,name,assetClass\nACME,Acme Inc.,stock\nBOLT,Bolt Corp,stock\n")
	f.setBody("/prices/ACME", pricesCSV)
	source := httptest.NewServer(f)
	t.Cleanup(source.Close)

	path := filepath.Join(t.TempDir(), "sources.json")
	require.NoError(t, os.WriteFile(path, []byte(strings.ReplaceAll(sourcesTemplate, "BASE", source.URL)), 0o600))
	refuseAddress := func(netip.Addr) bool { return false }
	var err error
	f.Service, err = NewService(databasetest.OpenMigrated(t), fetch.New(refuseAddress), slog.New(slog.DiscardHandler), path)
	require.NoError(t, err)
	return f
}

func (f *fixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	handler, ok := f.handlers[request.URL.Path]
	f.headers[request.URL.Path] = append(f.headers[request.URL.Path], request.Header)
	f.mutex.Unlock()
	if !ok {
		handler = http.NotFound
	}
	handler(writer, request)
}

func (f *fixture) setHandler(path string, handler http.HandlerFunc) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.handlers[path] = handler
}

func (f *fixture) setBody(path, body string) {
	f.setHandler(path, newBodyHandler(body, time.Time{}))
}

func (f *fixture) setStatus(path string, status int) {
	f.setHandler(path, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })
}

// getRequestHeaders returns the header of each request that path has received.
func (f *fixture) getRequestHeaders(path string) []http.Header {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.headers[path]
}

func (f *fixture) executeSQL(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.pool.Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

// cacheExpiredQuote leaves a cached quote of ACME whose refresh is due.
func (f *fixture) cacheExpiredQuote() {
	f.t.Helper()
	_, err := f.GetQuote(f.t.Context(), acme)
	require.NoError(f.t, err)
	f.executeSQL(`UPDATE market_cache SET refresh_at = now()`)
}

func (f *fixture) insertRecord(entity, data string, isDeleted bool) {
	f.t.Helper()
	f.executeSQL(`
		INSERT INTO records (owner_id, id, sequence, received_at, default_field_time, byte_count, is_deleted, is_purged, entity, data)
		VALUES (gen_random_uuid(), gen_random_uuid(), 1, now(), 0, 0, $1, false, $2, $3)`, isDeleted, entity, data)
}

func newBodyHandler(body string, modifiedAt time.Time) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		http.ServeContent(writer, request, "", modifiedAt, strings.NewReader(body))
	}
}

func buildRSS(titles ...string) string {
	return `<rss version="2.0"><channel><item><title>` + strings.Join(titles, `</title></item><item><title>`) + `</title></item></channel></rss>`
}
