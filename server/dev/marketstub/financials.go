package marketstub

import (
	"encoding/json"
	"math"
	"net/http"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	reportedYearCount = 4
	filingDelayDays   = 26
	grossMargin       = 0.46
	netMargin         = 0.25
	cashFlowMargin    = 0.3
	cashToRevenue     = 0.35
)

// Each tag's value is a share of the period's revenue.
var (
	incomeShares = map[string]float64{
		"Revenues": 1, "CostOfRevenue": 1 - grossMargin, "GrossProfit": grossMargin, "ResearchAndDevelopmentExpense": 0.09,
		"SellingGeneralAndAdministrativeExpense": 0.07, "OperatingIncomeLoss": 0.3, "IncomeTaxExpenseBenefit": 0.05, "NetIncomeLoss": netMargin,
	}
	cashFlowShares = map[string]float64{
		"DepreciationDepletionAndAmortization": 0.03, "ShareBasedCompensation": 0.025, "NetCashProvidedByUsedInOperatingActivities": cashFlowMargin,
		"PaymentsToAcquirePropertyPlantAndEquipment": 0.04, "NetCashProvidedByUsedInInvestingActivities": -0.05, "PaymentsOfDividends": 0.04,
		"PaymentsForRepurchaseOfCommonStock": 0.2, "NetCashProvidedByUsedInFinancingActivities": -0.24,
	}
	balanceShares = map[string]float64{
		"CashAndCashEquivalentsAtCarryingValue": cashToRevenue, "AccountsReceivableNetCurrent": 0.3, "InventoryNet": 0.08, "AssetsCurrent": 1.5,
		"Assets": 3.7, "LiabilitiesCurrent": 1.3, "LongTermDebtNoncurrent": 0.9, "Liabilities": 2.9, "StockholdersEquity": 0.8,
	}
)

// quarter is one fiscal quarter of a company. The facts, filings and calls all take their figures from it.
type quarter struct {
	Company                      security
	Number                       int
	YearStart, Start, End, Filed time.Time
	Revenue, YearToDateRevenue   float64
}

// getQuarters returns whole fiscal years, oldest first. The last annual report was filed within the past month.
func getQuarters(company security, now time.Time) (quarters []quarter) {
	year, month, _ := now.AddDate(0, 0, -filingDelayDays).Date()
	for index := range 4 * reportedYearCount {
		start := time.Date(year-reportedYearCount, month+time.Month(3*index), 1, 0, 0, 0, 0, time.UTC)
		growth := 0.76 + 0.016*float64(index) + 0.05*getNoise(company.Name, index)
		current := quarter{Company: company, Number: index%4 + 1, YearStart: start, Start: start, End: start.AddDate(0, 3, -1)}
		current.Filed = current.End.AddDate(0, 0, filingDelayDays-company.cik%4)
		current.Revenue = math.Round(company.baseRevenue*growth/1e6) * 1e6
		current.YearToDateRevenue = current.Revenue
		if current.Number > 1 {
			current.YearStart = quarters[index-1].YearStart
			current.YearToDateRevenue += quarters[index-1].YearToDateRevenue
		}
		quarters = append(quarters, current)
	}
	return quarters
}

func (q quarter) getForm() string {
	if q.Number == 4 {
		return "10-K"
	}
	return "10-Q"
}

// getFigures returns the data of the filing and call templates.
func (q quarter) getFigures(revenue float64) map[string]any {
	return map[string]any{
		"Company": q.Company, "End": q.End.Format("January 2, 2006"), "Ordinal": q.getOrdinal(), "Revenue": revenue,
		"GrossProfit": revenue * grossMargin, "NetIncome": revenue * netMargin,
		"CashFlow": q.YearToDateRevenue * cashFlowMargin, "Cash": q.Revenue * cashToRevenue,
	}
}

func (q quarter) getOrdinal() string {
	return []string{"first", "second", "third", "fourth"}[q.Number-1]
}

func formatMillions(amount float64) string {
	return message.NewPrinter(language.English).Sprintf("%.0f", amount/1e6)
}

func formatBillions(amount float64) string {
	return message.NewPrinter(language.English).Sprintf("$%.2f billion", amount/1e9)
}

type concept struct {
	Units map[string][]map[string]any `json:"units"`
}

// renderFacts reports as real filers do: cash flow only for the year to date, and no fourth quarter.
func renderFacts(request *http.Request, now time.Time) ([]byte, error) {
	company, ok := findCompany(request)
	if !ok {
		return nil, nil
	}
	shareCount := math.Round(30*company.baseRevenue/company.basePrice/1e6) * 1e6
	concepts := map[string]concept{}
	for _, current := range getQuarters(company, now) {
		addFact := func(tag, unit string, start time.Time, value float64) {
			fact := map[string]any{"end": current.End.Format(time.DateOnly), "val": value, "form": current.getForm(), "filed": current.Filed.Format(time.DateOnly)}
			if !start.IsZero() {
				fact["start"] = start.Format(time.DateOnly)
			}
			concepts[tag] = concept{Units: map[string][]map[string]any{unit: append(concepts[tag].Units[unit], fact)}}
		}
		start, revenue := current.Start, current.Revenue
		if current.Number == 4 {
			start, revenue = current.YearStart, current.YearToDateRevenue
		}
		for tag, share := range incomeShares {
			addFact(tag, "USD", start, math.Round(revenue*share))
			if current.Number == 3 {
				addFact(tag, "USD", current.YearStart, math.Round(current.YearToDateRevenue*share))
			}
		}
		addFact("EarningsPerShareDiluted", "USD/shares", start, math.Round(100*revenue*netMargin/shareCount)/100)
		addFact("WeightedAverageNumberOfDilutedSharesOutstanding", "shares", start, shareCount)
		for tag, share := range cashFlowShares {
			addFact(tag, "USD", current.YearStart, math.Round(current.YearToDateRevenue*share))
		}
		for tag, share := range balanceShares {
			addFact(tag, "USD", time.Time{}, math.Round(current.Revenue*share))
		}
	}
	return json.Marshal(map[string]any{"cik": company.cik, "entityName": company.Name, "facts": map[string]any{"us-gaap": concepts}})
}
