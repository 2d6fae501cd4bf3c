package statements

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"time"
)

var (
	annualForm   = regexp.MustCompile(`^(10-KT?|20-F|40-F)(/A)?$`)
	interimForm  = regexp.MustCompile(`^(10-QT?|6-K)(/A)?$`)
	currencyUnit = regexp.MustCompile(`^[A-Z]{3}$`)
)

// period has a zero start for a balance. A fact's fy, fp and frame are ignored: they describe the filing or the calendar.
type period struct {
	start, end time.Time
}

func (p period) hasDayCount(minimum, maximum int) bool {
	dayCount := int(p.end.Sub(p.start).Hours()/24) + 1
	return !p.start.IsZero() && dayCount >= minimum && dayCount <= maximum
}

func (p period) isInstant() bool    { return p.start.IsZero() }
func (p period) isQuarter() bool    { return p.hasDayCount(80, 120) }
func (p period) isYear() bool       { return p.hasDayCount(350, 380) }
func (p period) isYearToDate() bool { return p.hasDayCount(121, 380) }

type fact struct {
	period
	value            float64
	filedDate        string
	isInAnnualReport bool
}

type seriesKey struct {
	tag, unit string
}

// factIndex holds the facts of each tag and unit, latest filing first.
type factIndex map[seriesKey][]fact

type rawFact struct {
	Start, End, Form, Filed string
	Val                     json.RawMessage
}

func parseFacts(body []byte) (factIndex, error) {
	var company struct {
		Facts map[string]map[string]struct{ Units map[string][]rawFact }
	}
	if err := json.Unmarshal(body, &company); err != nil {
		return nil, fmt.Errorf("decode company facts: %w", err)
	}
	if company.Facts == nil {
		return nil, errors.New("company facts has no facts object")
	}
	index := factIndex{}
	for _, taxonomy := range []string{"us-gaap", "ifrs-full"} {
		for tag, concept := range company.Facts[taxonomy] {
			for unit, rawFacts := range concept.Units {
				key := seriesKey{tag, unit}
				for _, raw := range slices.Backward(rawFacts) {
					if parsed, ok := parseFact(raw); ok {
						index[key] = append(index[key], parsed)
					}
				}
				slices.SortStableFunc(index[key], func(a, b fact) int { return cmp.Compare(b.filedDate, a.filedDate) })
			}
		}
	}
	return index, nil
}

// parseFact returns false for a malformed fact, and for one from a form without financial statements.
func parseFact(raw rawFact) (fact, bool) {
	parsed := fact{filedDate: raw.Filed, isInAnnualReport: annualForm.MatchString(raw.Form)}
	// json.Number also accepts a number in quotation marks.
	var number json.Number
	decodeErr := json.Unmarshal(raw.Val, &number)
	var valueErr, startErr, endErr error
	parsed.value, valueErr = number.Float64()
	parsed.end, endErr = time.Parse(time.DateOnly, raw.End)
	if raw.Start != "" {
		parsed.start, startErr = time.Parse(time.DateOnly, raw.Start)
	}
	isReport := parsed.isInAnnualReport || interimForm.MatchString(raw.Form)
	return parsed, isReport && errors.Join(decodeErr, valueErr, startErr, endErr) == nil
}

// findCurrency returns the commonest currency among the facts filed in the latest year. A foreign filer can add a
// translation into dollars for one period, and a company can change its reporting currency.
func (index factIndex) findCurrency() string {
	latestYear := ""
	factCounts := map[string]int{}
	for key, facts := range index {
		if !currencyUnit.MatchString(key.unit) {
			continue
		}
		for _, candidate := range facts {
			year := candidate.filedDate[:min(len("2006"), len(candidate.filedDate))]
			if year > latestYear {
				latestYear = year
				clear(factCounts)
			}
			if year == latestYear {
				factCounts[key.unit]++
			}
		}
	}
	if len(factCounts) == 0 {
		return ""
	}
	return slices.MaxFunc(slices.Sorted(maps.Keys(factCounts)), func(a, b string) int { return cmp.Compare(factCounts[a], factCounts[b]) })
}

// findReported returns the latest filed fact that ends on end and has the expected duration.
func findReported(facts []fact, end time.Time, hasDuration func(period) bool) (fact, bool) {
	for _, candidate := range facts {
		if candidate.end.Equal(end) && hasDuration(candidate.period) {
			return candidate, true
		}
	}
	return fact{}, false
}

// deriveQuarter subtracts the previous year-to-date fact from the one that ends on end.
func deriveQuarter(facts []fact, end time.Time) (fact, bool) {
	for _, total := range facts {
		if !total.end.Equal(end) || !total.isYearToDate() {
			continue
		}
		for _, previous := range facts {
			if !previous.start.Equal(total.start) {
				continue
			}
			if quarter := (period{previous.end.AddDate(0, 0, 1), end}); quarter.isQuarter() {
				return fact{period: quarter, value: total.value - previous.value}, true
			}
		}
	}
	return fact{}, false
}
