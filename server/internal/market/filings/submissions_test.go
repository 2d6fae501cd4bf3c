package filings

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

const submissionsJSON = `{"cik": "1", "filings": {"recent": {
	"accessionNumber": ["0000000001-27-000002", "0000000001-27-000001"], "form": ["4", "8-K/A"], "filingDate": ["2027-01-05", "2027-01-04"],
	"items": ["", "2.02,9.01"], "primaryDocument": ["form4.xml", "main.htm"]}}}`

func TestParseSubmissionsKeepsOnlyReports(t *testing.T) {
	filings, err := ParseSubmissions([]byte(submissionsJSON), "https://edgar.test/Archives/edgar/data/1")

	require.NoError(t, err)
	require.Equal(t, []api.Filing{{
		AccessionNumber: "0000000001-27-000001", Form: "8-K/A", FilingDate: "2027-01-04", ItemTitles: []string{"Results of Operations"}, URL: documentURL,
	}}, filings)
}

func TestParseSubmissionsFailsForOtherJSON(t *testing.T) {
	_, err := ParseSubmissions([]byte(`{"message": "maintenance"}`), "")

	require.ErrorContains(t, err, "no filings.recent")
}

func FuzzParseListings(f *testing.F) {
	f.Add([]byte(submissionsJSON))
	f.Add([]byte(`{"directory": {"item": [{"name": "../a.htm"}, {"name": "ex99.htm"}]}, "filings": {"recent": {"accessionNumber": ["x"]}}}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		// A list that fails to parse is nil.
		filings, _ := ParseSubmissions(body, "")
		for _, filing := range filings {
			require.Regexp(t, `^/\d{18}/[^/?]+$`, filing.URL)
		}
		fileNames, _ := ParseDirectoryIndex(body)
		for _, fileName := range SelectExhibits(fileNames, "") {
			require.NotContains(t, fileName, "/")
		}
	})
}
