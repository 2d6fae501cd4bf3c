package sources

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
)

const defaultRequestsPerMinute = 240

var (
	securityPlaceholders = []string{"{symbol}", "{name}", "{cik}", "{assetClass}"}
	queryPlaceholders    = []string{"{query}", "{searchTerms}"}
	allPlaceholders      = slices.Concat(securityPlaceholders, queryPlaceholders)
	placeholderPattern   = regexp.MustCompile(`\{[^{}]*\}`)
)

// Endpoint is a source with one URL template.
type Endpoint struct {
	URL string `json:"url"`
	Access
}

// Values holds the replacement of each placeholder.
type Values struct {
	Symbol, Name, CIK, AssetClass, Query string
}

func (e *Endpoint) initialize(label string, allowedPlaceholders []string) error {
	if e == nil {
		return nil
	}
	if err := validateTemplate(label, e.URL, allowedPlaceholders); err != nil {
		return err
	}
	return e.createLimiter(label, defaultRequestsPerMinute)
}

// validateTemplate omits template from its errors, because a URL can contain an API key.
func validateTemplate(label, template string, allowedPlaceholders []string) error {
	// url.Parse refuses a brace in the scheme, user, host or port.
	if !IsWebURL(template) {
		return fmt.Errorf("%s: expected an http or https URL without a placeholder in its host", label)
	}
	for _, placeholder := range placeholderPattern.FindAllString(template, -1) {
		if !slices.Contains(allowedPlaceholders, placeholder) {
			return fmt.Errorf("%s: placeholder %s is not one of %v", label, placeholder, allowedPlaceholders)
		}
	}
	return nil
}

// ExpandURL returns the URL for values. ok is false if the template needs a value that is empty.
func (e *Endpoint) ExpandURL(values Values) (address string, ok bool) {
	replacements := map[string]string{
		"{symbol}": values.Symbol, "{name}": values.Name, "{cik}": values.CIK, "{assetClass}": values.AssetClass,
		"{query}": values.Query, "{searchTerms}": values.Query,
	}
	ok = true
	address = placeholderPattern.ReplaceAllStringFunc(e.URL, func(placeholder string) string {
		value := replacements[placeholder]
		// A value of only dots would be a relative path segment.
		ok = ok && strings.Trim(value, ".") != ""
		// %20 is a space in both a path and a query, and + only in a query.
		return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
	})
	return address, ok
}

// IsStatic reports whether the template has no placeholder.
func (e *Endpoint) IsStatic() bool {
	return !placeholderPattern.MatchString(e.URL)
}

// SupportsTopics reports whether the template can be expanded without a security.
func (e *Endpoint) SupportsTopics() bool {
	_, ok := e.ExpandURL(Values{Query: "keyword"})
	return ok
}

// IsWebURL reports whether address is an absolute http or https URL.
func IsWebURL(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Hostname() != ""
}
