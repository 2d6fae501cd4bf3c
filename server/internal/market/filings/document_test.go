package filings

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

const documentURL = "https://edgar.test/Archives/edgar/data/1/000000000127000001/main.htm"

// parseParagraphs returns the text of each section by label.
func parseParagraphs(t *testing.T, form string, paragraphs ...string) map[string]string {
	t.Helper()
	document, err := ParseDocument([]byte("<p>"+strings.Join(paragraphs, "</p><p>")), api.Filing{Form: form})
	require.NoError(t, err)
	texts := map[string]string{}
	for _, section := range document.Sections {
		texts[section.Label] = section.Text
	}
	return texts
}

func TestContentsTableIsSkippedEvenWhenItsLastEntryHasTheLongerBody(t *testing.T) {
	texts := parseParagraphs(t, "10-K",
		"Item 1A. Risk Factors", "Item 16. Form 10-K Summary", "This report contains forward-looking statements.",
		"Item&#160;1A.&#160;&#160;Risk Factors", "Demand may fall.", "Item 16. Form 10-K Summary", "None.")

	require.Equal(t, map[string]string{"Part I, Item 1A": "Demand may fall.", "Part IV, Item 16": "None."}, texts)
}

func TestQuarterlyItemsAreKeyedByPart(t *testing.T) {
	texts := parseParagraphs(t, "10-Q",
		"PART I — FINANCIAL INFORMATION", "Item 1. Condensed Statements", "Revenue grew.", "PART II", "Item 1. Litigation", "None.")

	require.Equal(t, map[string]string{"Part I, Item 1": "Revenue grew.", "Part II, Item 1": "None."}, texts)
}

func TestHeadingLayouts(t *testing.T) {
	for _, heading := range []string{
		"ITEM 1A: RISK FACTORS", "Item 1A — Risk Factors", "Item 1(a). Risk Factors", "Part I, Item 1A. Risk Factors",
		"Item 1A.<br>Risk Factors", "<table><tr><td>Item 1A.<td>Risk Factors</table>", "I<span>tem</span> 1A",
	} {
		require.Equal(t, map[string]string{"Part I, Item 1A": "Body."}, parseParagraphs(t, "10-K", heading, "Body."), heading)
	}
}

func TestACrossReferenceDoesNotStartASection(t *testing.T) {
	for _, reference := range []string{"Item 1A of this report lists the risks.", "Item 1A. Risk Factors"} {
		texts := parseParagraphs(t, "10-K",
			"Item 1A. Risk Factors", "Demand for our products may fall sharply.",
			"Item 7. Management's Discussion", "Revenue grew in each of our three segments.",
			reference, "This paragraph is longer than the risk factors, and belongs to the discussion.", "Item 8. Financial Statements", "Tables.")

		require.Equal(t, "Demand for our products may fall sharply.", texts["Part I, Item 1A"], reference)
	}
}

func TestAPageHeaderDoesNotSplitItsItem(t *testing.T) {
	texts := parseParagraphs(t, "10-K", "Item 1. Business", "The first page describes our products.", "Item 1. Business (continued)", "Second page.")

	require.Regexp(t, `(?s)^The first page.*Second page\.$`, texts["Part I, Item 1"])
}

func TestSignaturesEndTheLastItem(t *testing.T) {
	texts := parseParagraphs(t, "8-K", "ITEM 9.01(d). Exhibits", "Press release.", "SIGNATURES", "A. Name")

	require.Equal(t, map[string]string{"Item 9.01": "Press release."}, texts)
}

func TestAReportWithoutItemHeadingsIsOneSection(t *testing.T) {
	text := strings.Repeat("x", minUnstructuredBytes)

	require.Equal(t, map[string]string{"Main text": text}, parseParagraphs(t, "10-K", text))
}

// parseOwnHeadings parses a report that has a contents table and a long cover, followed by paragraphs.
func parseOwnHeadings(t *testing.T, paragraphs ...string) map[string]string {
	t.Helper()
	contents := "<table><tr><td>About us<td>4<tr><td>Our year<td>9<tr><td>What could go wrong<td>21</table>"
	texts := parseParagraphs(t, "10-K", append([]string{contents, strings.Repeat("x", minUnstructuredBytes)}, paragraphs...)...)
	delete(texts, "Opening pages")
	return texts
}

func TestOwnHeadingsFromTheContentsTableStartSections(t *testing.T) {
	texts := parseOwnHeadings(t, "ABOUT US", "We make tiles.", "Our year", "Sales rose.", "What could go wrong", "Kilns fail.")

	require.Equal(t, map[string]string{"About us": "We make tiles.", "Our year": "Sales rose.", "What could go wrong": "Kilns fail."}, texts)
}

func TestARunInOwnHeadingKeepsItsParagraph(t *testing.T) {
	texts := parseOwnHeadings(t, "About us", "We make tiles.", "OUR YEAR. Sales rose.", "What could go wrong", "Kilns fail.")

	require.Equal(t, "OUR YEAR. Sales rose.", texts["Our year"])
}

func TestAnOwnHeadingOutOfOrderDoesNotStartASection(t *testing.T) {
	texts := parseOwnHeadings(t, "About us", "What could go wrong", "See below.", "Our year", "Sales rose.", "What could go wrong", "Kilns fail.")

	require.Equal(t, "Kilns fail.", texts["What could go wrong"])
}

func TestARomanItemNumberIsItemOne(t *testing.T) {
	require.Equal(t, map[string]string{"Part I, Item 1": "Body."}, parseParagraphs(t, "10-K", "ITEM I. BUSINESS", "Body."))
}

func TestAnErrorPageIsNotAFiling(t *testing.T) {
	_, err := ParseDocument([]byte("<h1>Request rate exceeded</h1>"), api.Filing{Form: "10-K"})

	require.ErrorContains(t, err, "no item")
}

func TestOnlyLinksInsideTheFilingAreExhibits(t *testing.T) {
	links := []string{"release.htm#top", "/data/1/000000000127000001/deck.htm", "https://other.test/a.htm", "../earlier/b.htm", "#toc"}

	require.Equal(t, []string{"release.htm", "deck.htm"}, getLinkedFileNames(links, documentURL))
}

func TestSelectExhibitsPutsThePressReleaseFirst(t *testing.T) {
	fileNames := []string{"main.htm", "a-ex10_1.htm", "b-ex99_1.htm", "b-ex99_1.htm", "R1.htm", "0001-index.html", "logo.jpg"}

	require.Equal(t, []string{"b-ex99_1.htm", "a-ex10_1.htm"}, SelectExhibits(fileNames, "main.htm"))
}

func TestParseExhibitReadsItsNumberFromTheSubmissionHeader(t *testing.T) {
	exhibit := ParseExhibit([]byte("<DOCUMENT>\n<TYPE>EX-99.2\n<FILENAME>a.htm\n<TEXT>\n<p>Sales rose.</p>"), "a.htm")

	require.Equal(t, api.FilingSection{Item: "EX-99.2", Label: "Exhibit 99.2", Text: "Sales rose."}, exhibit)
}

func FuzzParseDocument(f *testing.F) {
	f.Add([]byte("<p>Item 1.</p><p>Business</p><p>Item 1.</p><p>Item 1A</p><p>SIGNATURES"), "10-K")
	f.Add([]byte("<p>Part II Item 1. Legal. None.</p><a href=''>"), "10-Q/A")
	f.Add([]byte("<DOCUMENT><TYPE><TEXT>Items 2.02 and 7.01"), "8-K")
	f.Add([]byte("<p>One | 1<p>Two | 2<p>Three | 3<p>One<p>TWO. Text<p>Three<p>"+strings.Repeat("x", minUnstructuredBytes)), "10-K")
	f.Fuzz(func(t *testing.T, body []byte, form string) {
		require.NotEmpty(t, ParseExhibit(body, "a.htm").Label)
		// A document that fails to parse has no sections.
		document, _ := ParseDocument(body, api.Filing{Form: form, URL: documentURL})
		var labels []string
		for _, section := range document.Sections {
			require.NotContains(t, labels, section.Label)
			labels = append(labels, section.Label)
		}
	})
}
