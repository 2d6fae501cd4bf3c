package sentiment

import "strings"

// The lexicon is model-labelled. It omits words that are negative only outside finance, such as "liability", "tax" and
// "gross". Regular inflections are generated, and irregular ones are listed.
var (
	positiveWords = inflectWords(`beat outperform upgrade bullish strong stronger strongest strength robust solid upbeat optimistic
		optimism profitable win won approve approval breakthrough success successful succeed exceed surpass improve improvement
		recover recovery rebound resilient boom buyback tailwind undervalued overweight positive good great better best excellent
		impressive impress confident stellar blowout thrive favorable favourable benefit tops topped love`)

	negativeWords = inflectWords(`miss underperform downgrade bearish weak weaker weakest weakness weaken poor disappoint
		disappointment downbeat pessimistic gloomy warn bankruptcy bankrupt insolvency insolvent default fraud scandal lawsuit sue
		probe investigation investigate subpoena indict fined penalty recall breach hack outage layoff writedown impairment
		restatement restate delist halt suspend delay shortage shortfall struggle fail failure crisis recession downturn slowdown
		selloff headwind overvalued underweight negative bad worse worst worsen threat threaten hurt reject ban turmoil
		unprofitable disruption dilution resign terrible awful trouble violation`)

	risingWords = inflectWords(`rise rose risen gain jump surge soar rally climb grow grew grown growth increase raise boost lift
		hike expand widen wider accelerate double higher spike mount deepen swell skyrocket`)

	fallingWords = inflectWords(`fall fell fallen drop decline slump plunge plummet tumble sink sank sunk slide slid slip dip crash
		collapse shrink shrank cut slash lower reduce decrease narrow narrower ease slow cool fade lose lost tank trim`)

	// adverseSubjects are quantities whose rise is bad and whose fall is good, with their score when no direction is given.
	adverseSubjects = map[string]float64{
		"loss": -1, "losses": -1, "deficit": -1, "fear": -1, "fears": -1, "concern": -1, "concerns": -1, "worries": -1,
		"doubt": -1, "doubts": -1, "uncertainty": -0.5, "risk": -0.5, "risks": -0.5, "pressure": -0.5,
		"cost": 0, "costs": 0, "expenses": 0, "debt": 0, "inflation": 0, "unemployment": 0, "churn": 0, "tariffs": 0,
		"outflows": -0.5, "delinquencies": 0, "volatility": 0, "rates": 0, "taxes": 0, "liabilities": 0,
	}

	negationWords = inflectWords(`not no never without neither nor cannot unlikely hardly avoid avert deny dismiss`)

	// phraseReplacements rewrites an expression to one lexicon word, or removes it if it carries no sentiment.
	phraseReplacements = indexPhrases(map[string][]string{
		"positive": {
			"record high", "all time high", "sets a record", "record revenue", "record profit", "record sales", "record earnings",
			"record quarter", "record inflows", "above estimates", "above expectations", "ahead of estimates", "better than expected",
			"better than feared", "swings to profit", "returns to profit", "shares up", "stock up",
		},
		"negative": {
			"record low", "all time low", "chapter 11", "going concern", "below estimates", "below expectations", "falls short",
			"fell short", "fall short", "job cuts", "cuts jobs", "lays off", "laid off", "sell off", "write down", "write off",
			"class action", "shares down", "stock down", "not meet", "fails to meet", "failed to meet",
		},
		"not": {"fails to", "failed to", "fail to", "unable to", "no longer"},
		"":    {"not only", "no doubt", "best buy", "capital gains", "this fall", "good morning", "risk factors", "no 1"},
	})
)

func inflectWords(words string) map[string]bool {
	forms := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		stem, lastLetter := word[:len(word)-1], word[len(word)-1:]
		suffixed := []string{word, word + "s", word + "es", word + "ed", word + "ing", word + "ings", word + lastLetter + "ed", word + lastLetter + "ing"}
		switch lastLetter {
		case "e":
			suffixed = append(suffixed, word+"d", stem+"ing")
		case "y":
			suffixed = append(suffixed, stem+"ies", stem+"ied")
		}
		for _, form := range suffixed {
			forms[form] = true
		}
	}
	return forms
}

func indexPhrases(phrasesByReplacement map[string][]string) map[string]string {
	replacements := map[string]string{}
	for replacement, phrases := range phrasesByReplacement {
		for _, phrase := range phrases {
			replacements[phrase] = replacement
		}
	}
	return replacements
}
