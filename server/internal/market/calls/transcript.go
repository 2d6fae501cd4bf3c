// Package calls parses earnings-call feeds and transcripts, and splits a call into presentation and Q&A.
package calls

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"sheaf/server/api"
	"sheaf/server/internal/market/feeditem"
	"sheaf/server/internal/market/htmltext"
)

var (
	// A speaker is up to six capitalized words or name particles, then an optional affiliation.
	speakerPattern = regexp.MustCompile(`^(?:\*\*)?([\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]{0,24}` +
		`(?: (?:[\p{Lu}\p{Lo}\d][\p{L}\p{M}\d.'’-]*|de|del|der|den|di|da|du|la|le|van|von|bin|al|speaker|analyst|participant)){0,5}` +
		`(?:(?:,| [-–—]{1,2}) \p{Lu}[^:.?!]{0,70}\.?| \([^)]{1,70}\))?)(?:\*\*)?(?::(?:\*\*)?(?: |$)|：)`)
	markerPattern = regexp.MustCompile(`(?i)^[#* ]*(?:Q ?& ?A|questions?[ -](?:and|&)[ -]answers?)(?: session)?[:* ]*$`)
)

// ParseTranscript parses `Speaker: words` paragraphs, as text or HTML, or a Podcasting 2.0 JSON transcript.
func ParseTranscript(body []byte) (api.Transcript, error) {
	text := strings.TrimSpace(strings.TrimPrefix(string(body), "\uFEFF"))
	builder := turnBuilder{markerIndex: -1}
	if strings.HasPrefix(text, "{") {
		if err := builder.addSegments(text); err != nil {
			return api.Transcript{}, err
		}
	} else {
		builder.addLines(markSpeakerLines(splitLines(text)))
	}
	builder.endTurn()
	turns := builder.turns
	if len(turns) == 0 {
		return api.Transcript{}, errors.New("transcript has no text")
	}
	splitIndex := builder.markerIndex
	if splitIndex < 0 {
		splitIndex = findQuestionsStart(turns)
	}
	return api.Transcript{Presentation: turns[:splitIndex], QuestionsAndAnswers: turns[splitIndex:]}, nil
}

func splitLines(text string) []string {
	if feeditem.HasMarkup(text) {
		return htmltext.Extract([]byte(text)).Lines
	}
	lines := strings.FieldsFunc(text, func(character rune) bool { return character == '\n' || character == '\r' })
	for index, line := range lines {
		lines[index] = htmltext.NormalizeSpaces(line)
	}
	return lines
}

// markSpeakerLines appends a colon to each name on a line of its own, if most speakers of lines are written that way.
func markSpeakerLines(lines []string) []string {
	lines = slices.DeleteFunc(lines, func(line string) bool { return line == "" })
	var nameIndexes []int
	colonCount := 0
	for index, line := range lines {
		if speakerPattern.MatchString(line) {
			colonCount++
		} else if index+1 < len(lines) && isBareName(line) && !isBareName(lines[index+1]) {
			nameIndexes = append(nameIndexes, index)
		}
	}
	if len(nameIndexes) > max(1, colonCount) {
		for _, index := range nameIndexes {
			lines[index] += ":"
		}
	}
	return lines
}

func isBareName(line string) bool {
	return !strings.HasSuffix(line, ".") && speakerPattern.FindString(line+":") == line+":"
}

type turnBuilder struct {
	turns   []api.SpeakerTurn
	speaker string
	text    strings.Builder
	// markerIndex is the number of turns before an explicit Q&A line, or -1.
	markerIndex int
}

func (b *turnBuilder) addLines(lines []string) {
	for _, line := range lines {
		if markerPattern.MatchString(line) {
			b.endTurn()
			b.markerIndex = len(b.turns)
			continue
		}
		if match := speakerPattern.FindStringSubmatch(line); match != nil {
			b.endTurn()
			b.speaker, line = match[1], line[len(match[0]):]
		}
		if isHeading := strings.HasPrefix(line, "# ") || strings.HasPrefix(line, "##"); line != "" && !isHeading {
			b.text.WriteString(line + "\n")
		}
	}
}

// addSegments joins consecutive segments of one speaker, which can be as short as a word.
func (b *turnBuilder) addSegments(document string) error {
	var transcript struct {
		Segments []struct{ Speaker, Body string }
	}
	if err := json.Unmarshal([]byte(document), &transcript); err != nil {
		return fmt.Errorf("decode JSON transcript: %w", err)
	}
	for _, segment := range transcript.Segments {
		if speaker := htmltext.NormalizeSpaces(segment.Speaker); speaker != "" && speaker != b.speaker {
			b.endTurn()
			b.speaker = speaker
		}
		b.text.WriteString(htmltext.NormalizeSpaces(segment.Body) + " ")
	}
	return nil
}

func (b *turnBuilder) endTurn() {
	if text := strings.TrimSpace(b.text.String()); text != "" {
		b.turns = append(b.turns, api.SpeakerTurn{Speaker: b.speaker, Text: text})
	}
	b.text.Reset()
}
