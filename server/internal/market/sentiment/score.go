// Package sentiment scores English financial text with a lexicon and aggregates the scores by day.
package sentiment

import (
	"math"
	"regexp"
	"slices"
	"strings"
)

const (
	titleWeight = 2
	// normalizationConstant maps one sentiment word in a title to ±0.5.
	normalizationConstant = 12
	subjectWindow         = 3
	negationWindow        = 3
	// "Not bad" is weaker than "good".
	negationFactor     = -0.75
	maxPhraseWordCount = 3
)

var (
	clauseBoundary = regexp.MustCompile(`[.,;:!?](\s|$)|[—–]|\s(but|as|while|after|despite|amid|although|yet|and|on)\s`)
	wordPattern    = regexp.MustCompile(`[\p{L}\p{N}]+`)
	contractions   = strings.NewReplacer("won't", "not", "won’t", "not", "n't", " not", "n’t", " not")
)

// Score returns a value from -1 to 1, and 0 for text without a lexicon word.
func Score(title, summary string) float64 {
	sum := titleWeight*sumClauses(title) + sumClauses(summary)
	return roundScore(sum / math.Sqrt(sum*sum+normalizationConstant))
}

func roundScore(score float64) float64 {
	return math.Round(score*1000) / 1000
}

func sumClauses(text string) (sum float64) {
	for _, clause := range clauseBoundary.Split(contractions.Replace(strings.ToLower(text)), -1) {
		sum += sumWords(replacePhrases(wordPattern.FindAllString(clause, -1)))
	}
	return sum
}

// replacePhrases applies phraseReplacements, longest phrase first.
func replacePhrases(words []string) (result []string) {
	for len(words) > 0 {
		word, consumedCount := words[0], 1
		for wordCount := min(maxPhraseWordCount, len(words)); wordCount > 1; wordCount-- {
			if replacement, ok := phraseReplacements[strings.Join(words[:wordCount], " ")]; ok {
				word, consumedCount = replacement, wordCount
				break
			}
		}
		result, words = append(result, word), words[consumedCount:]
	}
	return result
}

func sumWords(words []string) (sum float64) {
	for index := range words {
		value := scoreWord(words, index)
		if slices.ContainsFunc(words[max(0, index-negationWindow):index], func(word string) bool { return negationWords[word] }) {
			value *= negationFactor
		}
		sum += value
	}
	return sum
}

// scoreWord scores "losses narrow" once, at the direction word, whose sign an adverse subject inverts.
func scoreWord(words []string, index int) float64 {
	switch word := words[index]; {
	case positiveWords[word]:
		return 1
	case negativeWords[word]:
		return -1
	case isDirection(word):
		if risingWords[word] == hasAdverseSubject(words, index) {
			return -1
		}
		return 1
	case isAdverseSubject(word) && !hasNeighbor(words, index, isDirection):
		return adverseSubjects[word]
	default:
		return 0
	}
}

func isDirection(word string) bool {
	return risingWords[word] || fallingWords[word]
}

func isAdverseSubject(word string) bool {
	_, ok := adverseSubjects[word]
	return ok
}

// hasAdverseSubject also accepts a distant subject in a clause such as "costs of new grid batteries fall".
func hasAdverseSubject(words []string, index int) bool {
	return hasNeighbor(words, index, isAdverseSubject) || (index > 1 && isAdverseSubject(words[0]) && words[1] == "of")
}

func hasNeighbor(words []string, index int, isMatch func(string) bool) bool {
	return slices.ContainsFunc(words[max(0, index-subjectWindow):min(len(words), index+subjectWindow+1)], isMatch)
}
