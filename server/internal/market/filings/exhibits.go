package filings

import (
	"cmp"
	"encoding/json"
	"fmt"
	"path"
	"regexp"
	"slices"
	"strings"

	"sheaf/server/api"
	"sheaf/server/internal/market/htmltext"
)

const maxExhibitCount = 5

var (
	htmlFileName = regexp.MustCompile(`(?i)^\w[\w.-]*\.html?$`)
	// EDGAR adds index pages and XBRL viewer pages (R1.htm) to every directory.
	generatedFileName = regexp.MustCompile(`(?i)^R\d+\.htm|index(-headers)?\.html?$`)
	// submissionHeader matches the SGML wrapper in which EDGAR serves an exhibit.
	submissionHeader    = regexp.MustCompile(`(?is)^\s*<DOCUMENT>\s*<TYPE>(?:EX-([\d.]+))?.*?<TEXT>`)
	exhibitNumberInName = regexp.MustCompile(`(?i)ex(?:hibit|h)?[-_ ]?(99|10)[-_.dx]?0?(\d)?`)
)

// getLinkedFileNames returns the names of the links that stay in the directory of documentURL.
func getLinkedFileNames(links []string, documentURL string) (fileNames []string) {
	accessionDirectory := "/" + path.Base(path.Dir(documentURL)) + "/"
	for _, link := range links {
		address, _, _ := strings.Cut(link, "#")
		directory, fileName := path.Split(address)
		if fileName != "" && (directory == "" || directory == "./" || strings.HasSuffix(directory, accessionDirectory)) {
			fileNames = append(fileNames, fileName)
		}
	}
	return fileNames
}

// ParseDirectoryIndex returns the file names in the index.json of a filing.
func ParseDirectoryIndex(body []byte) (fileNames []string, err error) {
	var index struct {
		Directory struct{ Item []struct{ Name string } }
	}
	if err := json.Unmarshal(body, &index); err != nil {
		return nil, fmt.Errorf("decode filing index: %w", err)
	}
	for _, item := range index.Directory.Item {
		fileNames = append(fileNames, item.Name)
	}
	return fileNames, nil
}

// SelectExhibits returns the HTML exhibits among fileNames, press releases (exhibit 99) first.
func SelectExhibits(fileNames []string, primaryFileName string) []string {
	var pressReleases, others []string
	for _, fileName := range slices.Compact(slices.Sorted(slices.Values(fileNames))) {
		switch {
		case fileName == primaryFileName || !htmlFileName.MatchString(fileName) || generatedFileName.MatchString(fileName):
		case strings.HasPrefix(findExhibitNumber(fileName), "99"):
			pressReleases = append(pressReleases, fileName)
		default:
			others = append(others, fileName)
		}
	}
	exhibits := slices.Concat(pressReleases, others)
	return exhibits[:min(len(exhibits), maxExhibitCount)]
}

func findExhibitNumber(text string) string {
	if match := exhibitNumberInName.FindStringSubmatch(text); match != nil {
		return strings.TrimSuffix(match[1]+"."+match[2], ".")
	}
	return ""
}

// ParseExhibit returns an exhibit as one section. Its number is from the SGML header, the file name or the first line.
func ParseExhibit(body []byte, fileName string) api.FilingSection {
	declaredNumber := ""
	if match := submissionHeader.FindSubmatch(body); match != nil {
		declaredNumber, body = string(match[1]), body[len(match[0]):]
	}
	lines := htmltext.Extract(body).AlignedLines
	number := cmp.Or(declaredNumber, findExhibitNumber(fileName), findExhibitNumber(getElement(lines, 0)))
	return api.FilingSection{Item: "EX-" + number, Label: strings.TrimSpace("Exhibit " + number), Text: joinBodyLines(lines)}
}
