package filings

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

// Fewer matching titles than this are a coincidence, not the structure of the report.
const minOwnHeadingCount = 3

var (
	// The groups are the title and the page number. Cells with a part or an item can precede or follow the page number.
	contentsEntryPattern = regexp.MustCompile(`(?i)^([^|]*\pL{3}[^|]*)(?: \| (?:[IV]+|\d{1,2}[A-C]?)){0,2} \| (\d{1,3})(?: \| part [^|]*)?$`)
	// The group is a title in capitals that shares its paragraph with the body.
	runInTitlePattern = regexp.MustCompile(`^([^\p{Ll}|]{4,})\. \p{Lu}`)
)

// ownHeading is a line that repeats a title from the contents table of a report.
type ownHeading struct {
	// rank sorts the entries by page number, and then by their position in the table.
	rank          int
	lineIndex     int
	bodyLineIndex int
	title         string
}

// findOwnHeadings returns the headings of a report that does not number its items, in document order.
func findOwnHeadings(lines []string) []ownHeading {
	entriesByKey := readContentsEntries(lines)
	var candidates []ownHeading
	for lineIndex, line := range lines {
		title, bodyLineIndex := line, lineIndex+1
		if match := runInTitlePattern.FindStringSubmatch(line); match != nil && line != strings.ToUpper(line) {
			title, bodyLineIndex = match[1], lineIndex
		}
		if len(title) > maxTitleBytes {
			continue
		}
		if entry, isListed := entriesByKey[getTitleKey(title)]; isListed && lineIndex > entry.lineIndex {
			entry.lineIndex, entry.bodyLineIndex = lineIndex, bodyLineIndex
			candidates = append(candidates, entry)
		}
	}
	if headings := selectOrderedHeadings(candidates); len(headings) >= minOwnHeadingCount {
		return headings
	}
	return nil
}

// readContentsEntries returns the first entry for each title in the leading maxCoverBytes of lines.
func readContentsEntries(lines []string) map[string]ownHeading {
	entriesByKey := map[string]ownHeading{}
	byteCount := 0
	for lineIndex, line := range lines {
		if byteCount += len(line); byteCount > maxCoverBytes {
			break
		}
		match := contentsEntryPattern.FindStringSubmatch(line)
		if match == nil {
			continue
		}
		key := getTitleKey(match[1])
		if _, isRepeated := entriesByKey[key]; !isRepeated {
			// The pattern admits only digits.
			pageNumber, _ := strconv.Atoi(match[2])
			entriesByKey[key] = ownHeading{rank: pageNumber*maxCoverBytes + lineIndex, lineIndex: lineIndex, title: match[1]}
		}
	}
	return entriesByKey
}

// getTitleKey keeps only letters and digits, in lower case, because a table and a heading often punctuate differently.
func getTitleKey(title string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, title)
}

// selectOrderedHeadings returns the longest subsequence of candidates that is in the order of the contents table, with the
// earliest occurrence of each title. That excludes page headers, and a subheading that repeats another section's title.
func selectOrderedHeadings(candidates []ownHeading) []ownHeading {
	// lastIndexes[n] is the candidate that ends the best subsequence of length n+1.
	var lastIndexes []int
	previousIndexes := make([]int, len(candidates))
	for index, candidate := range candidates {
		length, isRepeated := slices.BinarySearchFunc(lastIndexes, candidate.rank, func(lastIndex, rank int) int {
			return cmp.Compare(candidates[lastIndex].rank, rank)
		})
		if isRepeated {
			continue
		}
		if length > 0 {
			previousIndexes[index] = lastIndexes[length-1]
		}
		lastIndexes = slices.Replace(lastIndexes, length, min(length+1, len(lastIndexes)), index)
	}
	if len(lastIndexes) == 0 {
		return nil
	}

	headings := make([]ownHeading, len(lastIndexes))
	candidateIndex := lastIndexes[len(lastIndexes)-1]
	for index := range slices.Backward(headings) {
		headings[index], candidateIndex = candidates[candidateIndex], previousIndexes[candidateIndex]
	}
	return headings
}
