package statements

import (
	"strings"

	"sheaf/server/api"
)

const (
	operatingCashFlowID  = "operatingCashFlow"
	capitalExpenditureID = "capitalExpenditure"
	freeCashFlowID       = "freeCashFlow"
)

type lineDefinition struct {
	id, label string
	unit      api.StatementLineUnit
	isTotal   bool
	// tags lists us-gaap and then ifrs-full concepts in order of preference. The choice is made for each period.
	tags []string
}

type statementDefinition struct {
	kind  api.StatementKind
	lines []lineDefinition
}

var statementDefinitions = []statementDefinition{
	{api.StatementKindIncome, []lineDefinition{
		defineTotal("revenue", "Revenue", `Revenues RegulatedAndUnregulatedOperatingRevenue RevenuesNetOfInterestExpense
			RevenueFromContractWithCustomerExcludingAssessedTax RevenueFromContractWithCustomerIncludingAssessedTax SalesRevenueNet
			Revenue RevenueFromContractsWithCustomers`),
		defineAmount("costOfRevenue", "Cost of revenue", `CostOfRevenue CostOfGoodsAndServicesSold CostOfSales`),
		defineTotal("grossProfit", "Gross profit", `GrossProfit`),
		defineAmount("researchAndDevelopment", "Research and development", `ResearchAndDevelopmentExpense
			ResearchAndDevelopmentExpenseExcludingAcquiredInProcessCost`),
		defineAmount("sellingGeneralAndAdministrative", "SG&A expenses", `SellingGeneralAndAdministrativeExpense`),
		defineAmount("salesAndMarketing", "Sales and marketing", `SellingAndMarketingExpense`),
		defineAmount("generalAndAdministrative", "General and admin.", `GeneralAndAdministrativeExpense AdministrativeExpense`),
		defineTotal("operatingIncome", "Operating income", `OperatingIncomeLoss ProfitLossFromOperatingActivities`),
		defineAmount("pretaxIncome", "Income before tax", `IncomeLossFromContinuingOperationsBeforeIncomeTaxesExtraordinaryItemsNoncontrollingInterest
			IncomeLossFromContinuingOperationsBeforeIncomeTaxesMinorityInterestAndIncomeLossFromEquityMethodInvestments ProfitLossBeforeTax`),
		defineAmount("incomeTax", "Income tax", `IncomeTaxExpenseBenefit IncomeTaxExpenseContinuingOperations`),
		defineTotal("netIncome", "Net income", `NetIncomeLoss ProfitLossAttributableToOwnersOfParent ProfitLoss`),
		defineLine("basicEps", "EPS, basic", api.StatementLineUnitPerShare, `EarningsPerShareBasic EarningsPerShareBasicAndDiluted
			BasicEarningsLossPerShare`),
		defineLine("dilutedEps", "EPS, diluted", api.StatementLineUnitPerShare, `EarningsPerShareDiluted EarningsPerShareBasicAndDiluted
			DilutedEarningsLossPerShare`),
		defineLine("dilutedShares", "Diluted shares", api.StatementLineUnitShares, `WeightedAverageNumberOfDilutedSharesOutstanding
			WeightedAverageNumberOfShareOutstandingBasicAndDiluted AdjustedWeightedAverageShares`),
	}},
	{api.StatementKindBalance, []lineDefinition{
		defineAmount("cash", "Cash and equivalents", `CashAndCashEquivalentsAtCarryingValue CashAndCashEquivalents`),
		defineAmount("shortTermInvestments", "Short-term investments", `ShortTermInvestments MarketableSecuritiesCurrent
			AvailableForSaleSecuritiesDebtSecuritiesCurrent`),
		defineAmount("receivables", "Receivables", `AccountsReceivableNetCurrent ReceivablesNetCurrent TradeAndOtherCurrentReceivables`),
		defineAmount("inventory", "Inventory", `InventoryNet Inventories`),
		defineTotal("currentAssets", "Current assets", `AssetsCurrent CurrentAssets`),
		defineAmount("propertyAndEquipment", "Property and equipment", `PropertyPlantAndEquipmentNet PropertyPlantAndEquipment`),
		defineAmount("goodwill", "Goodwill", `Goodwill`),
		defineTotal("totalAssets", "Total assets", `Assets`),
		defineAmount("payables", "Accounts payable", `AccountsPayableCurrent TradeAndOtherCurrentPayables`),
		defineTotal("currentLiabilities", "Current liabilities", `LiabilitiesCurrent CurrentLiabilities`),
		defineAmount("longTermDebt", "Long-term debt", `LongTermDebtNoncurrent LongTermDebtAndCapitalLeaseObligations
			ConvertibleDebtNoncurrent LongtermBorrowings`),
		defineTotal("totalLiabilities", "Total liabilities", `Liabilities`),
		defineAmount("retainedEarnings", "Retained earnings", `RetainedEarningsAccumulatedDeficit RetainedEarnings`),
		defineTotal("shareholdersEquity", "Shareholders’ equity", `StockholdersEquity EquityAttributableToOwnersOfParent`),
		defineTotal("totalEquity", "Equity with minority interests", `StockholdersEquityIncludingPortionAttributableToNoncontrollingInterest Equity`),
	}},
	{api.StatementKindCashFlow, []lineDefinition{
		defineAmount("depreciation", "Depreciation and amortization", `DepreciationDepletionAndAmortization DepreciationAndAmortization
			DepreciationAmortizationAndAccretionNet DepreciationAndAmortisationExpense`),
		defineAmount("shareBasedCompensation", "Share-based compensation", `ShareBasedCompensation AdjustmentsForSharebasedPayments`),
		defineTotal(operatingCashFlowID, "Operating cash flow", `NetCashProvidedByUsedInOperatingActivities
			NetCashProvidedByUsedInOperatingActivitiesContinuingOperations CashFlowsFromUsedInOperatingActivities`),
		defineAmount(capitalExpenditureID, "Capital expenditure", `PaymentsToAcquirePropertyPlantAndEquipment PaymentsToAcquireProductiveAssets
			PurchaseOfPropertyPlantAndEquipmentClassifiedAsInvestingActivities`),
		defineAmount("acquisitions", "Acquisitions", `PaymentsToAcquireBusinessesNetOfCashAcquired`),
		defineTotal("investingCashFlow", "Investing cash flow", `NetCashProvidedByUsedInInvestingActivities
			NetCashProvidedByUsedInInvestingActivitiesContinuingOperations CashFlowsFromUsedInInvestingActivities`),
		defineAmount("dividends", "Dividends paid", `PaymentsOfDividends PaymentsOfDividendsCommonStock DividendsPaidClassifiedAsFinancingActivities`),
		defineAmount("shareRepurchases", "Share repurchases", `PaymentsForRepurchaseOfCommonStock`),
		defineTotal("financingCashFlow", "Financing cash flow", `NetCashProvidedByUsedInFinancingActivities
			NetCashProvidedByUsedInFinancingActivitiesContinuingOperations CashFlowsFromUsedInFinancingActivities`),
		defineTotal(freeCashFlowID, "Free cash flow", ""),
	}},
}

func defineLine(id, label string, unit api.StatementLineUnit, tags string) lineDefinition {
	return lineDefinition{id: id, label: label, unit: unit, tags: strings.Fields(tags)}
}

func defineAmount(id, label, tags string) lineDefinition {
	return defineLine(id, label, api.StatementLineUnitCurrency, tags)
}

func defineTotal(id, label, tags string) lineDefinition {
	line := defineAmount(id, label, tags)
	line.isTotal = true
	return line
}

func (l lineDefinition) getXBRLUnit(currency string) string {
	switch l.unit {
	case api.StatementLineUnitPerShare:
		return currency + "/shares"
	case api.StatementLineUnitShares:
		return "shares"
	default:
		return currency
	}
}
