// Package webstub serves a few articles, and a search over them in SearXNG's JSON format.
package webstub

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"
	"slices"
	"strings"
	"unicode"
)

var (
	//go:embed articles.json
	articlesJSON []byte
	//go:embed article.html.tmpl
	articleHTML     string
	articleTemplate = template.Must(template.New("article").Parse(articleHTML))

	stopWords = strings.Fields("about and are but can does for from has have how into its more most not than that the what when which why will with")
)

type article struct {
	Slug       string   `json:"slug"`
	SiteName   string   `json:"siteName"`
	Title      string   `json:"title"`
	Paragraphs []string `json:"paragraphs"`
}

type searchResult struct {
	URL     string `json:"url"`
	Title   string `json:"title"`
	Content string `json:"content"`
	Score   int    `json:"score"`
}

// NewHandler serves GET /search and GET /articles/{slug}.
func NewHandler() (http.Handler, error) {
	var articles []article
	if err := json.Unmarshal(articlesJSON, &articles); err != nil {
		return nil, fmt.Errorf("decode articles.json: %w", err)
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /search", func(writer http.ResponseWriter, request *http.Request) {
		results := searchArticles(articles, request.URL.Query().Get("q"), "http://"+request.Host)
		writer.Header().Set("Content-Type", "application/json")
		if err := json.NewEncoder(writer).Encode(map[string]any{"results": results, "unresponsive_engines": []string{}}); err != nil {
			slog.Warn("write search results", "error", err)
		}
	})
	for _, article := range articles {
		mux.HandleFunc("GET /articles/"+article.Slug, func(writer http.ResponseWriter, _ *http.Request) {
			if err := articleTemplate.Execute(writer, article); err != nil {
				slog.Warn("write article", "slug", article.Slug, "error", err)
			}
		})
	}
	return mux, nil
}

// searchArticles ranks articles by how often they contain the keywords of query.
func searchArticles(articles []article, query, baseURL string) []searchResult {
	queryKeywords := getKeywords(query)
	results := []searchResult{}
	for _, article := range articles {
		score := 0
		for _, keyword := range getKeywords(article.Title + " " + strings.Join(article.Paragraphs, " ")) {
			if slices.Contains(queryKeywords, keyword) {
				score++
			}
		}
		if score > 0 {
			results = append(results, searchResult{
				URL: baseURL + "/articles/" + article.Slug, Title: article.Title, Content: article.Paragraphs[0], Score: score,
			})
		}
	}
	slices.SortStableFunc(results, func(first, second searchResult) int { return second.Score - first.Score })
	return results
}

func getKeywords(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool { return !unicode.IsLetter(character) })
	return slices.DeleteFunc(words, func(word string) bool { return len(word) < 3 || slices.Contains(stopWords, word) })
}
