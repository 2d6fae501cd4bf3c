package filings

import (
	"slices"
	"strings"
)

// itemDefinition is an item that a form prescribes.
type itemDefinition struct {
	part, item, title string
}

// itemsByForm lists the items of each form in their prescribed order.
var itemsByForm = map[string][]itemDefinition{
	"10-K": {
		{"I", "1", "Business"},
		{"I", "1A", "Risk Factors"},
		{"I", "1B", "Unresolved Staff Comments"},
		{"I", "1C", "Cybersecurity"},
		{"I", "2", "Properties"},
		{"I", "3", "Legal Proceedings"},
		{"I", "4", "Mine Safety Disclosures"},
		{"II", "5", "Market for Common Equity"},
		{"II", "6", "Reserved"},
		{"II", "7", "Management’s Discussion and Analysis"},
		{"II", "7A", "Quantitative and Qualitative Disclosures About Market Risk"},
		{"II", "8", "Financial Statements and Supplementary Data"},
		{"II", "9", "Changes in and Disagreements with Accountants"},
		{"II", "9A", "Controls and Procedures"},
		{"II", "9B", "Other Information"},
		{"II", "9C", "Disclosure Regarding Foreign Jurisdictions"},
		{"III", "10", "Directors, Executive Officers and Corporate Governance"},
		{"III", "11", "Executive Compensation"},
		{"III", "12", "Security Ownership"},
		{"III", "13", "Certain Relationships and Related Transactions"},
		{"III", "14", "Principal Accountant Fees and Services"},
		{"IV", "15", "Exhibits and Financial Statement Schedules"},
		{"IV", "16", "Form 10-K Summary"},
	},
	"10-Q": {
		{"I", "1", "Financial Statements"},
		{"I", "2", "Management’s Discussion and Analysis"},
		{"I", "3", "Quantitative and Qualitative Disclosures About Market Risk"},
		{"I", "4", "Controls and Procedures"},
		{"II", "1", "Legal Proceedings"},
		{"II", "1A", "Risk Factors"},
		{"II", "2", "Unregistered Sales of Equity Securities"},
		{"II", "3", "Defaults Upon Senior Securities"},
		{"II", "4", "Mine Safety Disclosures"},
		{"II", "5", "Other Information"},
		{"II", "6", "Exhibits"},
	},
	"8-K": {
		{"", "1.01", "Entry into a Material Agreement"},
		{"", "1.02", "Termination of a Material Agreement"},
		{"", "1.03", "Bankruptcy or Receivership"},
		{"", "1.04", "Mine Safety"},
		{"", "1.05", "Material Cybersecurity Incidents"},
		{"", "2.01", "Completion of Acquisition or Disposition"},
		{"", "2.02", "Results of Operations"},
		{"", "2.03", "Creation of a Financial Obligation"},
		{"", "2.04", "Triggering Events That Accelerate an Obligation"},
		{"", "2.05", "Costs of Exit or Disposal Activities"},
		{"", "2.06", "Material Impairments"},
		{"", "3.01", "Notice of Delisting"},
		{"", "3.02", "Unregistered Sales of Equity Securities"},
		{"", "3.03", "Material Modification to Rights of Security Holders"},
		{"", "4.01", "Changes in Certifying Accountant"},
		{"", "4.02", "Non-Reliance on Previous Financial Statements"},
		{"", "5.01", "Changes in Control"},
		{"", "5.02", "Departure or Appointment of Directors or Officers"},
		{"", "5.03", "Amendments to Articles or Bylaws"},
		{"", "5.04", "Temporary Suspension of Trading Under Benefit Plans"},
		{"", "5.05", "Amendments to the Code of Ethics"},
		{"", "5.06", "Change in Shell Company Status"},
		{"", "5.07", "Submission of Matters to a Vote"},
		{"", "5.08", "Shareholder Director Nominations"},
		{"", "6.01", "ABS Informational and Computational Material"},
		{"", "6.02", "Change of Servicer or Trustee"},
		{"", "6.03", "Change in Credit Enhancement"},
		{"", "6.04", "Failure to Make a Required Distribution"},
		{"", "6.05", "Securities Act Updating Disclosure"},
		{"", "6.06", "Static Pool"},
		{"", "7.01", "Regulation FD Disclosure"},
		{"", "8.01", "Other Events"},
		{"", exhibitListItem, "Financial Statements and Exhibits"},
	},
}

const (
	exhibitListItem = "9.01"
	// Filers vary the wording of a title, but rarely its first letters.
	titlePrefixLength = 4
)

// GetBaseForm returns "10-K" for "10-K", the amendment "10-K/A" and the transition report "10-KT".
func GetBaseForm(form string) string {
	return strings.TrimSuffix(strings.TrimSuffix(form, "/A"), "T")
}

func (d itemDefinition) matchesTitle(text string) bool {
	text = strings.TrimLeft(text, "[( ")
	return len(text) >= titlePrefixLength && strings.EqualFold(text[:titlePrefixLength], d.title[:titlePrefixLength])
}

// findDefinitionIndex returns -1 for an unknown item. A 10-Q repeats item numbers, which the title or else the part tells apart.
func findDefinitionIndex(definitions []itemDefinition, part, item, title string) int {
	for _, isMatch := range []func(itemDefinition) bool{
		func(d itemDefinition) bool { return d.item == item && d.matchesTitle(title) },
		func(d itemDefinition) bool { return d.item == item && d.part == part },
		func(d itemDefinition) bool { return d.item == item },
	} {
		if index := slices.IndexFunc(definitions, isMatch); index >= 0 {
			return index
		}
	}
	return -1
}
