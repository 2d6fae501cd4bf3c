package calls

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

const (
	presentation = `Operator: Welcome. Later we will hold a question-and-answer session. I now turn the call over to Ada Lane.
Ada Lane: Thank you. We will take questions at the end. I will hand the call over to our CFO. Ben?
Ben O'Neil: Why did sales grow? Prices rose. Operator, may we have the first question?
`
	question       = "\nCy de Wit: Good morning.\nAda Lane: Morning.\nCy de Wit: How are margins?\nBen O'Neil: Stable."
	jsonTranscript = `{"version": "1.0.0", "segments": [{"speaker": "Ada", "startTime": 0, "body": "Sales"}, {"body": "grew."}, {"speaker": "Ben", "body": "Yes."}]}`
	linkedFeed     = `<rss version="2.0" xmlns:podcast="https://podcastindex.org/namespace/1.0"><channel><item><title>Q1</title>
		<description>A summary.</description><podcast:transcript url="/q1.json" type="application/json"/></item></channel></rss>`
)

func parseText(t *testing.T, text string) api.Transcript {
	t.Helper()
	transcript, err := ParseTranscript([]byte(text))
	require.NoError(t, err)
	return transcript
}

func TestQuestionsStartAtTheHandOverToTheFirstQuestioner(t *testing.T) {
	for _, handOver := range []string{
		"Our first question comes from the line of Cy de Wit.",
		"We'll take our first question from Cy de Wit.",
		"If you have a question, press star one. And from Alder Research, we have Cy de Wit.",
		"Cy de Wit, Alder Research.",
	} {
		t.Run(handOver, func(t *testing.T) {
			require.Len(t, parseText(t, presentation+"Operator: "+handOver+question).Presentation, 3)
		})
	}
}

func TestPreparedRemarksThatEndWithTheHandOverStayInThePresentation(t *testing.T) {
	remarks := "Ada Lane: Welcome.\nBen O'Neil: " + strings.Repeat("Sales grew. ", 200) + "The first question is from Cy."

	require.Equal(t, "Cy de Wit", parseText(t, remarks+question).QuestionsAndAnswers[0].Speaker)
}

func TestAPresenterWhoInvitesQuestionsIsNotAQuestioner(t *testing.T) {
	remarks := "Operator: Questions will follow.\nAda Lane: Sales grew.\nBen O'Neil: We are ready for questions.\nOperator: Cy de Wit, go ahead."

	require.Len(t, parseText(t, remarks+question).Presentation, 3)
}

func TestACallWithoutQuestionersHasNoQuestionsPart(t *testing.T) {
	require.Empty(t, parseText(t, presentation+"Operator: There are no questions. Goodbye.").QuestionsAndAnswers)
}

func TestAnExplicitMarkerSetsTheSplit(t *testing.T) {
	transcript := parseText(t, "Ada: Welcome.\r\n\r\n## Q&A\r\n\r\nCy: Tell me about margins.")

	require.Equal(t, []api.SpeakerTurn{{Speaker: "Cy", Text: "Tell me about margins."}}, transcript.QuestionsAndAnswers)
}

func TestASentenceWithAColonContinuesTheTurn(t *testing.T) {
	transcript := parseText(t, "Ada Lane -- CEO: Hello <inaudible>.\nWe have one goal: growth.")

	require.Equal(t, []api.SpeakerTurn{{Speaker: "Ada Lane -- CEO", Text: "Hello <inaudible>.\nWe have one goal: growth."}}, transcript.Presentation)
}

func TestJSONSegmentsOfOneSpeakerFormOneTurn(t *testing.T) {
	require.Equal(t, []api.SpeakerTurn{{Speaker: "Ada", Text: "Sales grew."}, {Speaker: "Ben", Text: "Yes."}}, parseText(t, jsonTranscript).Presentation)
}

func TestParseFeedResolvesALinkedTranscript(t *testing.T) {
	calls, err := ParseFeed([]byte(linkedFeed), "https://calls.test/acme")

	require.NoError(t, err)
	require.Equal(t, "https://calls.test/q1.json", calls[0].TranscriptURL)
}

func TestANameOnItsOwnLineStartsATurn(t *testing.T) {
	transcript := parseText(t, "Operator\n\nWelcome.\n\nAda Park -- Chief Executive Officer\n\nThanks.\nSales rose.")

	require.Equal(t, []api.SpeakerTurn{
		{Speaker: "Operator", Text: "Welcome."},
		{Speaker: "Ada Park -- Chief Executive Officer", Text: "Thanks.\nSales rose."},
	}, transcript.Presentation)
}

func TestASubheadingAmongNamesWithColonsIsNotASpeaker(t *testing.T) {
	transcript := parseText(t, "Operator: Welcome.\nAda Park: Thanks.\nOutlook\nSales will rise.")

	require.Equal(t, "Thanks.\nOutlook\nSales will rise.", transcript.Presentation[1].Text)
}

func FuzzParseTranscript(f *testing.F) {
	for _, text := range []string{presentation + question, jsonTranscript, "## Q&A", "<p>Ada:</p><p>Q&amp;A</p>\xff"} {
		f.Add([]byte(text))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		if transcript, err := ParseTranscript(body); err == nil {
			require.NotEmpty(t, append(transcript.Presentation, transcript.QuestionsAndAnswers...))
		}
	})
}

func FuzzParseFeed(f *testing.F) {
	f.Add([]byte(linkedFeed))
	f.Add([]byte(`{"version": "https://jsonfeed.org/version/1.1", "items": [{"id": "1", "content_text": "A: a\nB: b"}, {}]}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		// A feed that fails to parse has no calls.
		calls, _ := ParseFeed(body, "https://calls.test/acme")
		for _, call := range calls {
			require.NotEqual(t, call.Text == "", call.TranscriptURL == "")
		}
	})
}
