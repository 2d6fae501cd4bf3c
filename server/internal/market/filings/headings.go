package filings

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"
)

const (
	maxTitleBytes = 220
	// In a contents table, most entries are followed by less text than this.
	maxContentsGapBytes = 30
	titlePunctuation    = " .:|-–—"
)

var (
	partPattern = regexp.MustCompile(`(?i)^part (IV|I{1,3})\b(?:[ .,:|–—-]*(?:(?:financial|other) information)?[ .,:|–—-]*)`)
	// The groups are the item number and its letter. The rest covers "9.01(d)", "9A(T)" and "Items 1 and 2".
	itemPattern       = regexp.MustCompile(`(?i)^items?[ .|]*(\d\.\d\d|\d{1,2}|I\b)(?:\.?([A-C])\b| ?\(([A-C])\)| ([A-C])\.)?(?: ?\([a-z]\))*(?:\.?(?:,| and| &) \d{1,2}(?:\.\d\d|[A-C])?\b)*`)
	sentenceRemainder = regexp.MustCompile(`^[\p{Ll}\d,;)"“”]`)
	pageNumberSuffix  = regexp.MustCompile(`(?i)[ .|](?:F-)?\d{1,3}(?: ?[-–] ?\d{1,3})?$`)
)

// heading is a line that can start an item.
type heading struct {
	definitionIndex int
	lineIndex       int
	bodyLineIndex   int
	title           string
	// bodyBytes is the length of the text up to the next heading.
	bodyBytes int
}

// findHeadings returns the heading of each item that the document has, in document order.
func findHeadings(lines []string, definitions []itemDefinition) []heading {
	candidates := findCandidates(lines, definitions)
	measureBodies(candidates, lines)
	candidates = slices.DeleteFunc(candidates[countContentsEntries(candidates):], func(candidate heading) bool {
		return pageNumberSuffix.MatchString(candidate.title)
	})
	candidates = removePageHeaders(candidates)
	measureBodies(candidates, lines)
	return selectBestCandidates(candidates)
}

func findCandidates(lines []string, definitions []itemDefinition) (candidates []heading) {
	part := ""
	for lineIndex, line := range lines {
		if match := partPattern.FindStringSubmatch(line); match != nil && len(line) <= maxTitleBytes {
			part, line = strings.ToUpper(match[1]), line[len(match[0]):]
		}
		match := itemPattern.FindStringSubmatch(line)
		if match == nil {
			continue
		}
		// Some filers write "Item I" for "Item 1".
		item := strings.Replace(strings.ToUpper(match[1]), "I", "1", 1)
		if !strings.Contains(item, ".") {
			item += strings.ToUpper(match[2] + match[3] + match[4])
		}
		title, nextLine := strings.Trim(line[len(match[0]):], titlePunctuation), getElement(lines, lineIndex+1)
		definitionIndex := findDefinitionIndex(definitions, part, item, cmp.Or(title, nextLine))
		if definitionIndex < 0 || sentenceRemainder.MatchString(title) {
			continue
		}
		definition := definitions[definitionIndex]
		candidate := heading{definitionIndex: definitionIndex, lineIndex: lineIndex, bodyLineIndex: lineIndex + 1, title: title}
		switch {
		case title == "" && len(nextLine) <= maxTitleBytes && definition.matchesTitle(nextLine):
			candidate.title, candidate.bodyLineIndex = strings.Trim(nextLine, titlePunctuation), lineIndex+2
		case len(title) > maxTitleBytes && !definition.matchesTitle(title):
			continue
		case len(title) > maxTitleBytes || (strings.Contains(title, ". ") && !pageNumberSuffix.MatchString(title)):
			// A run-in heading shares its paragraph with the body.
			candidate.title, candidate.bodyLineIndex = definition.title, lineIndex
		}
		candidates = append(candidates, candidate)
	}
	return candidates
}

// getBody returns the lines between headings[index] and the next heading.
func getBody(headings []heading, index int, lines []string) []string {
	endIndex := len(lines)
	if index+1 < len(headings) {
		endIndex = headings[index+1].lineIndex
	}
	return lines[min(headings[index].bodyLineIndex, endIndex):endIndex]
}

func measureBodies(headings []heading, lines []string) {
	for index := range headings {
		headings[index].bodyBytes = countBytes(getBody(headings, index, lines))
	}
}

func countBytes(lines []string) (byteCount int) {
	for _, line := range lines {
		byteCount += len(line)
	}
	return byteCount
}

// countContentsEntries returns the length of the leading run of headings that are mostly without a body and end where an
// item repeats. Body length alone is not enough: the last entry is followed by the whole introduction.
func countContentsEntries(candidates []heading) int {
	seenItems := map[int]bool{}
	emptyCount := 0
	for index, candidate := range candidates {
		if seenItems[candidate.definitionIndex] {
			if 2*emptyCount >= index {
				return index
			}
			return 0
		}
		seenItems[candidate.definitionIndex] = true
		if candidate.bodyBytes < maxContentsGapBytes {
			emptyCount++
		}
	}
	return 0
}

// removePageHeaders removes the "Item 7" or "Item 7. (continued)" that some filers repeat on every page.
func removePageHeaders(candidates []heading) []heading {
	hasTitledHeading := map[int]bool{}
	for _, candidate := range candidates {
		if candidate.title != "" {
			hasTitledHeading[candidate.definitionIndex] = true
		}
	}
	candidates = slices.DeleteFunc(candidates, func(candidate heading) bool {
		return candidate.title == "" && hasTitledHeading[candidate.definitionIndex]
	})
	return slices.CompactFunc(candidates, func(a, b heading) bool { return a.definitionIndex == b.definitionIndex })
}

// selectBestCandidates keeps, for each item, the occurrence with the longest body. It prefers occurrences that are in the
// prescribed order with their neighbors, which a cross-reference on a line of its own is not.
func selectBestCandidates(candidates []heading) []heading {
	bestByItem := map[int]heading{}
	isBestInOrder := map[int]bool{}
	for index, candidate := range candidates {
		item := candidate.definitionIndex
		isInOrder := (index == 0 || candidates[index-1].definitionIndex < item) &&
			(index == len(candidates)-1 || item < candidates[index+1].definitionIndex)
		best, hasBest := bestByItem[item]
		isLonger := isInOrder == isBestInOrder[item] && candidate.bodyBytes > best.bodyBytes
		if !hasBest || isLonger || (isInOrder && !isBestInOrder[item]) {
			bestByItem[item], isBestInOrder[item] = candidate, isInOrder
		}
	}
	return slices.SortedFunc(maps.Values(bestByItem), func(a, b heading) int { return cmp.Compare(a.lineIndex, b.lineIndex) })
}
