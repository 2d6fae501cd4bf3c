package statements

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sheaf/server/api"
)

// encodeFacts builds a companyfacts document from rows of "tag unit start..end value form filed".
func encodeFacts(t testing.TB, taxonomy string, rows ...string) []byte {
	t.Helper()
	concepts := map[string]map[string]map[string][]any{}
	for _, row := range rows {
		fields := strings.Fields(row)
		tag, unit := fields[0], fields[1]
		start, end, _ := strings.Cut(fields[2], "..")
		if concepts[tag] == nil {
			concepts[tag] = map[string]map[string][]any{"units": {}}
		}
		concepts[tag]["units"][unit] = append(concepts[tag]["units"][unit],
			map[string]any{"start": start, "end": end, "val": json.RawMessage(fields[3]), "form": fields[4], "filed": fields[5], "fy": ""})
	}
	body, err := json.Marshal(map[string]any{"cik": "1", "facts": map[string]any{taxonomy: concepts}})
	require.NoError(t, err)
	return body
}

func parseRows(t *testing.T, rows ...string) Report {
	t.Helper()
	report, err := Parse(encodeFacts(t, "us-gaap", rows...))
	require.NoError(t, err)
	return report
}

// getValues returns the values of a line by period end.
func getValues(statements []api.Statement, lineID string) map[string]float64 {
	values := map[string]float64{}
	for _, statement := range statements {
		for _, line := range statement.Lines {
			for index, value := range line.Values {
				if line.ID == lineID && value != nil {
					values[statement.Periods[index].End] = *value
				}
			}
		}
	}
	return values
}

func TestTheLatestFilingOfAPeriodWins(t *testing.T) {
	report := parseRows(t, "Revenues USD 2024-01-01..2024-12-31 95 10-K 2026-02-01", "Revenues USD 2024-01-01..2024-12-31 100 10-K 2025-02-01")

	require.Equal(t, map[string]float64{"2024-12-31": 95}, getValues(report.Annual, "revenue"))
}

func TestAProxyStatementIsIgnored(t *testing.T) {
	body := encodeFacts(t, "us-gaap", "NetIncomeLoss USD 2025-01-01..2025-12-31 5000 10-K 2026-02-01", "NetIncomeLoss USD 2025-01-01..2025-12-31 5 DEF14A 2026-04-01")

	report, err := Parse(body)

	require.NoError(t, err)
	require.Equal(t, map[string]float64{"2025-12-31": 5000}, getValues(report.Annual, "netIncome"))
}

func TestAQuarterIsNotItsYearToDateTotal(t *testing.T) {
	report := parseRows(t, "Revenues USD 2025-07-01..2025-09-30 30 10-Q 2025-11-01", "Revenues USD 2025-01-01..2025-09-30 80 10-Q 2025-11-01")

	require.Equal(t, map[string]float64{"2025-09-30": 30}, getValues(report.Quarterly, "revenue"))
}

func TestQuarterlyCashFlowSubtractsThePreviousYearToDate(t *testing.T) {
	report := parseRows(t,
		"NetCashProvidedByUsedInOperatingActivities USD 2025-01-01..2025-03-31 10 10-Q 2025-05-01",
		"NetCashProvidedByUsedInOperatingActivities USD 2025-01-01..2025-06-30 25 10-Q 2025-08-01")

	require.Equal(t, map[string]float64{"2025-03-31": 10, "2025-06-30": 15}, getValues(report.Quarterly, "operatingCashFlow"))
}

func TestTheFourthQuarterIsTheYearLessNineMonthsExceptPerShare(t *testing.T) {
	report := parseRows(t,
		"Revenues USD 2025-01-01..2025-09-30 80 10-Q 2025-11-01", "Revenues USD 2025-01-01..2025-12-31 115 10-K 2026-02-01",
		"EarningsPerShareDiluted USD/shares 2025-01-01..2025-09-30 3 10-Q 2025-11-01",
		"EarningsPerShareDiluted USD/shares 2025-01-01..2025-12-31 4 10-K 2026-02-01")

	require.Equal(t, []api.Statement{{
		Kind:    api.StatementKindIncome,
		Periods: []api.StatementPeriod{{Start: "2025-10-01", End: "2025-12-31"}},
		Lines:   []api.StatementLine{{ID: "revenue", Label: "Revenue", Unit: "currency", IsTotal: true, Values: []*float64{new(35.0)}, DerivedIndexes: []int{0}}},
	}}, report.Quarterly)
}

func TestTheRevenueTagIsChosenForEachPeriod(t *testing.T) {
	report := parseRows(t,
		"Revenues USD 2024-01-01..2024-12-31 19 10-K 2025-02-01",
		"RevenueFromContractWithCustomerExcludingAssessedTax USD 2024-01-01..2024-12-31 30 10-K 2026-02-01",
		"RevenueFromContractWithCustomerExcludingAssessedTax USD 2025-01-01..2025-12-31 22 10-K 2026-02-01")

	require.Equal(t, map[string]float64{"2024-12-31": 19, "2025-12-31": 22}, getValues(report.Annual, "revenue"))
}

func TestTrailingTwelveMonthsAreNotAFiscalYear(t *testing.T) {
	require.Empty(t, parseRows(t, "NetIncomeLoss USD 2024-07-01..2025-06-30 9 10-Q 2025-08-01").Annual)
}

func TestTheAnnualBalanceSheetOmitsQuarterEnds(t *testing.T) {
	report := parseRows(t, "Assets USD ..2025-09-30 90 10-Q 2025-11-01", `Assets USD ..2025-12-31 "100" 10-K 2026-02-01`)

	require.Equal(t, map[string]float64{"2025-12-31": 100}, getValues(report.Annual, "totalAssets"))
}

func TestAForeignFilerIsShownInItsReportingCurrency(t *testing.T) {
	report, err := Parse(encodeFacts(t, "ifrs-full",
		"Revenue EUR 2024-01-01..2024-12-31 90 20-F 2026-03-01", "Revenue EUR 2025-01-01..2025-12-31 100 20-F 2026-03-01",
		"Revenue USD 2025-01-01..2025-12-31 110 20-F 2026-03-01"))

	require.NoError(t, err)
	require.Equal(t, "EUR", report.Currency)
	require.Equal(t, map[string]float64{"2024-12-31": 90, "2025-12-31": 100}, getValues(report.Annual, "revenue"))
}

func FuzzParse(f *testing.F) {
	f.Add(encodeFacts(f, "us-gaap", "Revenues USD 2025-01-01..2025-12-31 1 10-K 2026-02-01", "Assets USD ..never null 10-K x"))
	f.Add([]byte(`{"facts": {"us-gaap": null}}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		// A document that fails to parse has no statements.
		report, _ := Parse(body)
		for _, statement := range append(report.Annual, report.Quarterly...) {
			for _, line := range statement.Lines {
				require.Len(t, line.Values, len(statement.Periods))
			}
		}
	})
}
