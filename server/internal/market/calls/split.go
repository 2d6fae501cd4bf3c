package calls

import (
	"regexp"
	"strings"

	"sheaf/server/api"
)

const (
	// A hand-over is at the end of a turn.
	closingBytes         = 350
	maxIntroductionBytes = 200
	// A longer turn is prepared remarks, and not a hand-over or a question.
	maxExchangeBytes = 1800
	// A questioner can exchange greetings for this many turns before asking.
	greetingTurnCount = 7
)

var (
	firstQuestionPattern = regexp.MustCompile(`(?i)\bfirst,? (?:\w+,? ){0,2}(?:question|caller|questioner)s?,? (?:[\w']+,? ){0,5}(?:from|line of)\b|` +
		`\b(?:take|have|go to|for) (?:our|the|your) first (?:question|caller)`)
	questionsPattern = regexp.MustCompile(`(?i)\bquestions?\b|\bQ ?(?:&|and) ?A\b|operator instructions`)
	// presenterPattern matches a hand-over to a host or an executive.
	presenterPattern = regexp.MustCompile(`(?i)\b(?:turn|hand|pass)\w* (?:[\w']+,? ){0,4}(?:over|call|conference|floor),? (?:\w+,? ){0,2}to\b|` +
		`\bintroduce\b|\byour (?:host|speaker)|forward.looking|\bmay begin\b`)
	askingPattern     = regexp.MustCompile(`(?i)\?|\b(?:my|one|two|three|couple of|quick|have a) questions?\b`)
	operatorPattern   = regexp.MustCompile(`(?i)\bpress(?:ing)? (?:the )?(?:star|\*)|operator instructions`)
	invitationPattern = regexp.MustCompile(`(?i)go ahead|line is (?:now )?(?:open|live)|please proceed|line of\b`)
)

// findQuestionsStart returns the index of the first Q&A turn, or len(turns) for a call without questions.
func findQuestionsStart(turns []api.SpeakerTurn) int {
	hasSpoken := map[string]bool{}
	for index := range len(turns) - 1 {
		hasSpoken[turns[index].Speaker] = true
		if !isHandOverToQuestioner(turns, index, hasSpoken) {
			continue
		}
		if len(turns[index].Text) > maxExchangeBytes {
			// The presenter called on the questioner at the end of the prepared remarks.
			return index + 1
		}
		return index
	}
	return len(turns)
}

func isHandOverToQuestioner(turns []api.SpeakerTurn, index int, hasSpoken map[string]bool) bool {
	// The opening turn announces the Q&A, and never starts it.
	if index == 0 {
		return false
	}
	closing, nextTurn := getClosing(turns[index].Text), turns[index+1]
	// "Operator, may we have the first question?" is followed by the actual hand-over.
	if isOperatorTurn(nextTurn) {
		return false
	}
	if match := firstQuestionPattern.FindStringIndex(closing); match != nil && !presenterPattern.MatchString(closing[match[1]:]) {
		return true
	}
	// Without that formula, a mention of questions is followed by a new speaker who asks one.
	if hasSpoken[nextTurn.Speaker] || presenterPattern.MatchString(closing) || presenterPattern.MatchString(nextTurn.Text) {
		return false
	}
	// A moderator can give only the questioner's name, after the previous speaker has invited questions.
	followsInvitation := len(turns[index].Text) <= maxIntroductionBytes && questionsPattern.MatchString(getClosing(turns[index-1].Text))
	return (questionsPattern.MatchString(closing) || followsInvitation) && isAskingQuestion(turns[index+1:])
}

func isOperatorTurn(turn api.SpeakerTurn) bool {
	return strings.EqualFold(turn.Speaker, "operator") || operatorPattern.MatchString(turn.Text) ||
		(firstQuestionPattern.MatchString(turn.Text) && invitationPattern.MatchString(turn.Text))
}

func getClosing(text string) string {
	return text[max(0, len(text)-closingBytes):]
}

// isAskingQuestion reports whether the speaker of turns[0] asks a question before any long remarks.
func isAskingQuestion(turns []api.SpeakerTurn) bool {
	for _, turn := range turns[:min(len(turns), greetingTurnCount)] {
		switch {
		case turn.Speaker != turns[0].Speaker:
		case len(turn.Text) > maxExchangeBytes:
			return false
		case askingPattern.MatchString(turn.Text):
			return true
		}
	}
	return false
}
