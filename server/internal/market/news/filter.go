package news

import (
	"regexp"
	"slices"
	"strings"

	"sheaf/server/api"
)

const (
	wordStart = `(?:^|[^\p{Latin}\p{Cyrillic}\p{Greek}\p{N}])`
	wordEnd   = `(?:$|[^\p{Latin}\p{Cyrillic}\p{Greek}\p{N}])`
	// A shorter symbol, such as A or IT, is also an ordinary word.
	minBareSymbolLength = 3
)

var unspacedScript = regexp.MustCompile(`[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}]`)

// Filter selects the items of a general feed that are about one subject.
type Filter struct {
	pattern *regexp.Regexp
}

// NewKeywordFilter matches any of keywords as whole words or their plurals, in any letter case.
func NewKeywordFilter(keywords []string) Filter {
	alternatives := make([]string, len(keywords))
	for index, keyword := range keywords {
		alternatives[index] = buildPhrasePattern(keyword, `(?:e?s)?`)
	}
	return Filter{pattern: regexp.MustCompile(strings.Join(alternatives, "|"))}
}

// NewSecurityFilter matches shortName in any letter case, or symbol in capitals.
func NewSecurityFilter(symbol, shortName string) Filter {
	symbolStart := wordStart
	if len(symbol) < minBareSymbolLength {
		symbolStart = `(?:[$(]|[A-Z]{4}: ?)`
	}
	return Filter{pattern: regexp.MustCompile(symbolStart + quoteText(symbol) + wordEnd + "|" + buildPhrasePattern(shortName, ""))}
}

func buildPhrasePattern(phrase, suffixPattern string) string {
	pattern := `(?i:` + strings.NewReplacer(" ", `[ -]`, "-", `[ -]`).Replace(quoteText(phrase)) + suffixPattern + `)`
	if unspacedScript.MatchString(phrase) {
		return pattern
	}
	return wordStart + pattern + wordEnd
}

// quoteText also replaces invalid UTF-8, which the regexp compiler refuses.
func quoteText(text string) string {
	return regexp.QuoteMeta(strings.ToValidUTF8(text, "\uFFFD"))
}

// SelectItems returns the items whose title or summary matches.
func (f Filter) SelectItems(items []api.NewsItem) []api.NewsItem {
	return slices.DeleteFunc(slices.Clone(items), func(item api.NewsItem) bool {
		return !f.pattern.MatchString(item.Title + "\n" + item.Summary)
	})
}
