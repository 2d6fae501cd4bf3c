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

func FuzzExtract(f *testing.F) {
	f.Add([]byte("<table><tr><td><table><td>a</table>\xff</tr><pre>\n<div style='display:none'>"))
	f.Fuzz(func(t *testing.T, source []byte) {
		for _, line := range Extract(source).Lines {
			require.True(t, line != "" && utf8.ValidString(line) && !strings.Contains(line, "\n"), "line %q", line)
		}
	})
}
