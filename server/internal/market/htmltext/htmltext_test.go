package htmltext

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestExtract(t *testing.T) {
	longText := strings.Repeat("x", maxDataCellBytes)
	for name, testCase := range map[string]struct {
		source        string
		expectedLines []string
	}{
		"joins inline elements":        {"<p>Ri<b>sk</b>&#160;&#160;factors</p><p>Next</p>", []string{"Risk factors", "Next"}},
		"drops hidden content":         {`<div style="display: none"><div>a</div>b</div><ix:header>c</ix:header><script>d</script>e`, []string{"e"}},
		"reads past an empty title":    {"<title/><p>Text</p>", []string{"Text"}},
		"keeps preformatted lines":     {"<pre>a\nb</pre>c\nd", []string{"a", "b", "c d"}},
		"attaches signs to figures":    {"<tr><td><p>Loss</p><td>$<td>(1,200<td>)<td><td>4<td>%</tr>", []string{"Loss | $(1,200) | 4%"}},
		"splits a cell that is layout": {"<tr><td><p>Heading</p><p>" + longText + "</p></td></tr>", []string{"Heading", longText}},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedLines, Extract([]byte(testCase.source)).Lines)
		})
	}
}

func TestAlignedLines(t *testing.T) {
	for name, testCase := range map[string]struct {
		source        string
		expectedLines []string
	}{
		"puts a header above its figures": {
			`<tr><td><td colspan=2>2027<td><td colspan=2>2026<tr><td>Sales<td>$<td>8<td><td>$<td>9`, []string{" | 2027 | 2026", "Sales | $8 | $9"},
		},
		"counts a self-closing cell": {
			`<tr><td colspan="3"/><td>2027<tr><td colspan="3">Sales<td>8`, []string{" | 2027", "Sales | 8"},
		},
		"keeps the gap of a missing figure": {
			`<tr><td>Tiles<td>8<td>9<tr><td>Kilns<td>7<td>`, []string{"Tiles | 8 | 9", "Kilns | 7 | "},
		},
		"skips the position that a rowspan covers": {
			`<tr><td rowspan=2>Plant<td>Area<tr><td>(acres)`, []string{"Plant | Area", " | (acres)"},
		},
		"aligns each table separately": {
			`<table><tr><td>a<td>1</table><table><tr><td><td><td>b<td>2</table>`, []string{"a | 1", "b | 2"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedLines, Extract([]byte(testCase.source)).AlignedLines)
		})
	}
}

func FuzzExtract(f *testing.F) {
	f.Add([]byte("<table><tr><td><table><td>a</table>\xff</tr><pre>\n<div style='display:none'>"))
	f.Add([]byte("<tr><td rowspan=2 colspan=3>a<td>$<td>1<tr><td>b<td colspan=999>)<tr><td>c"))
	separatorRemover := strings.NewReplacer(" ", "", "|", "")
	f.Fuzz(func(t *testing.T, source []byte) {
		document := Extract(source)
		for index, line := range document.Lines {
			require.Equal(t, separatorRemover.Replace(line), separatorRemover.Replace(document.AlignedLines[index]))
			require.True(t, line != "" && utf8.ValidString(line) && !strings.Contains(line, "\n"), "line %q", line)
		}
	})
}
