package test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/app"
	"sheaf/server/internal/fetch"
	"sheaf/server/internal/servertest"
)

// serveResponse starts a loopback server that answers every request alike, and returns its URL.
func serveResponse(t *testing.T, status int, contentType, body string) *url.URL {
	site := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", contentType)
		writer.WriteHeader(status)
		_, err := io.WriteString(writer, body)
		assert.NoError(t, err)
	}))
	t.Cleanup(site.Close)
	return &url.URL{Scheme: "http", Host: site.Listener.Addr().String()}
}

func getArticle(client *servertest.Client, address string) servertest.Response {
	return client.Get("/web/article?url=" + url.QueryEscape(address))
}

func searchWeb(client *servertest.Client, query string) []api.WebSearchResult {
	return servertest.Decode[api.WebSearchResultList](client.Get("/web/search?q=" + url.QueryEscape(query))).Results
}

func startWithSearchEngine(t *testing.T, address *url.URL) *servertest.Client {
	return servertest.Start(t, func(options *app.Options) { options.Config.SearXNGURL = address }).SignUp(ownerEmail)
}

func TestSearchPassesTheWholeQueryToTheEngine(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	results := searchWeb(phone.Client, "R&D #1 pumped hydro")

	require.Len(t, results, 1)
	assert.Equal(t, "Pumped hydro still holds most of the world's stored energy", results[0].Title)
}

func TestSearchIsOffWithoutAnEngine(t *testing.T) {
	t.Parallel()
	client := startWithSearchEngine(t, nil)

	assert.False(t, servertest.Decode[api.WebCapabilities](client.Get("/web/capabilities")).IsSearchConfigured)
	client.Get("/web/search?q=batteries").RequireError(http.StatusConflict, "web_search_not_configured")
}

func TestSearchOmitsResultsThatAreNotWebPages(t *testing.T) {
	t.Parallel()
	body := `{"results":[{"url":"magnet:?xt=1"},{"url":"https://example.test/a","title":"A","content":null}]}`
	client := startWithSearchEngine(t, serveResponse(t, http.StatusOK, "application/json", body))

	assert.Equal(t, []api.WebSearchResult{{URL: "https://example.test/a", Title: "A"}}, searchWeb(client, "batteries"))
}

func TestSearchFailsWhenTheEngineRefusesJSON(t *testing.T) {
	t.Parallel()
	client := startWithSearchEngine(t, serveResponse(t, http.StatusForbidden, "text/html", ""))

	client.Get("/web/search?q=batteries").RequireError(http.StatusBadGateway, "web_search_failed")
}

func TestSearchFailsWhenNoEngineResponded(t *testing.T) {
	t.Parallel()
	body := `{"results":[],"unresponsive_engines":[["engine","timeout"]]}`
	client := startWithSearchEngine(t, serveResponse(t, http.StatusOK, "application/json", body))

	client.Get("/web/search?q=batteries").RequireError(http.StatusBadGateway, "web_search_failed")
}

func TestArticleHasItsParagraphsWithoutNavigation(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	article := servertest.Decode[api.WebArticle](getArticle(phone.Client, searchWeb(phone.Client, "pumped")[0].URL))

	assert.Equal(t, "Waterworks Review", article.SiteName)
	assert.Len(t, strings.Split(article.Text, "\n\n"), 3)
	assert.NotContains(t, article.Text, "Subscribe")
}

func TestArticleIsDecodedWithItsDeclaredCharset(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	site := serveResponse(t, http.StatusOK, "text/html; charset=iso-8859-1", "<p>Un r\xe9sum\xe9.</p>")

	assert.Equal(t, "Un résumé.", servertest.Decode[api.WebArticle](getArticle(phone.Client, site.String())).Text)
}

func TestArticleWithoutHTMLTextIsUnreadable(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	for contentType, body := range map[string]string{"application/pdf": "%PDF-1.7", "text/html": "<script>render()</script>"} {
		site := serveResponse(t, http.StatusOK, contentType, body)
		getArticle(phone.Client, site.String()).RequireError(http.StatusUnprocessableEntity, "article_unreadable")
	}
}

func TestArticleThatTheSiteRefusesIsUnavailable(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	site := serveResponse(t, http.StatusUnauthorized, "text/html", "")

	getArticle(phone.Client, site.String()).RequireError(http.StatusBadGateway, "article_unavailable")
}

func TestArticleRefusesMalformedURL(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	getArticle(phone.Client, "not a link").RequireError(http.StatusBadRequest, "invalid_url")
}

func TestProductionPolicyRefusesArticleOnTheSearchEngineHost(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, func(options *app.Options) { options.AddressPolicy = fetch.IsPublicAddress }).SignUp(ownerEmail)
	loopbackURL := searchWeb(client, "pumped")[0].URL

	getArticle(client, loopbackURL).RequireError(http.StatusBadRequest, "url_not_allowed")
}
