// Package statements builds income, balance and cash-flow statements from EDGAR's XBRL company facts.
package statements

import (
	"maps"
	"slices"
	"time"

	"sheaf/server/api"
)

// Report holds every statement of one company.
type Report struct {
	Currency  string          `json:"currency"`
	Annual    []api.Statement `json:"annual"`
	Quarterly []api.Statement `json:"quarterly"`
}

// Parse builds the statements of a companyfacts document. It omits lines, periods and statements without a value.
func Parse(body []byte) (Report, error) {
	index, err := parseFacts(body)
	if err != nil {
		return Report{}, err
	}
	currency := index.findCurrency()
	return Report{
		Currency:  currency,
		Annual:    builder{index: index, currency: currency}.buildStatements(),
		Quarterly: builder{index: index, currency: currency, isQuarterly: true}.buildStatements(),
	}, nil
}

type builder struct {
	index       factIndex
	currency    string
	isQuarterly bool
}

// cell is the value of one line in one period.
type cell struct {
	fact
	isDerived bool
}

func (b builder) buildStatements() (statements []api.Statement) {
	periodEnds := b.findPeriodEnds()
	for _, definition := range statementDefinitions {
		if statement := b.buildStatement(definition, periodEnds); len(statement.Lines) > 0 {
			statements = append(statements, statement)
		}
	}
	return statements
}

// findPeriodEnds returns the last day of each fiscal year or quarter, newest first.
func (b builder) findPeriodEnds() []time.Time {
	ends := map[time.Time]bool{}
	for _, definition := range statementDefinitions {
		for _, line := range definition.lines {
			for _, tag := range line.tags {
				for _, candidate := range b.index[seriesKey{tag, b.currency}] {
					if b.isPeriodEnd(candidate, tag) {
						ends[candidate.end] = true
					}
				}
			}
		}
	}
	return slices.SortedFunc(maps.Keys(ends), func(a, b time.Time) int { return b.Compare(a) })
}

func (b builder) isPeriodEnd(candidate fact, tag string) bool {
	// Other balances are also reported for dates without a balance sheet, such as the day of an acquisition.
	isBalanceSheetDate := tag == "Assets"
	if b.isQuarterly {
		return isBalanceSheetDate || candidate.isQuarter() || candidate.isYearToDate()
	}
	// Twelve months in a quarterly report are a trailing total, not a fiscal year.
	return candidate.isInAnnualReport && (isBalanceSheetDate || candidate.isYear())
}

func (b builder) buildStatement(definition statementDefinition, periodEnds []time.Time) api.Statement {
	statement := api.Statement{Kind: definition.kind}
	var columns []map[string]cell
	for _, end := range periodEnds {
		column := map[string]cell{}
		start := end
		for _, line := range slices.Backward(definition.lines) {
			if found, ok := b.findCell(definition.kind, line, end); ok {
				column[line.id] = found
				if !found.isInstant() {
					start = found.start
				}
			}
		}
		if len(column) > 0 {
			addFreeCashFlow(column)
			columns = append(columns, column)
			statement.Periods = append(statement.Periods, api.StatementPeriod{Start: start.Format(time.DateOnly), End: end.Format(time.DateOnly)})
		}
	}
	for _, definition := range definition.lines {
		if line, hasValue := buildLine(definition, columns); hasValue {
			statement.Lines = append(statement.Lines, line)
		}
	}
	return statement
}

// findCell never subtracts across tags, whose definitions differ, and never subtracts per-share amounts or share counts.
func (b builder) findCell(kind api.StatementKind, line lineDefinition, end time.Time) (cell, bool) {
	hasDuration := period.isYear
	if kind == api.StatementKindBalance {
		hasDuration = period.isInstant
	} else if b.isQuarterly {
		hasDuration = period.isQuarter
	}
	for _, tag := range line.tags {
		facts := b.index[seriesKey{tag, line.getXBRLUnit(b.currency)}]
		if reported, ok := findReported(facts, end, hasDuration); ok {
			return cell{fact: reported}, true
		}
		if b.isQuarterly && line.unit == api.StatementLineUnitCurrency {
			if derived, ok := deriveQuarter(facts, end); ok {
				return cell{fact: derived, isDerived: true}, true
			}
		}
	}
	return cell{}, false
}

func addFreeCashFlow(column map[string]cell) {
	operating, hasOperating := column[operatingCashFlowID]
	expenditure, hasExpenditure := column[capitalExpenditureID]
	if hasOperating && hasExpenditure {
		column[freeCashFlowID] = cell{fact: fact{value: operating.value - expenditure.value}, isDerived: true}
	}
}

func buildLine(definition lineDefinition, columns []map[string]cell) (line api.StatementLine, hasValue bool) {
	line = api.StatementLine{
		ID: definition.id, Label: definition.label, Unit: definition.unit, IsTotal: definition.isTotal,
		Values: make([]*float64, len(columns)), DerivedIndexes: []int{},
	}
	for index, column := range columns {
		if found, ok := column[definition.id]; ok {
			line.Values[index], hasValue = &found.value, true
			if found.isDerived {
				line.DerivedIndexes = append(line.DerivedIndexes, index)
			}
		}
	}
	return line, hasValue
}
