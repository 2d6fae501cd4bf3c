package csvtable

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseReadsTheSameValueFromEachLayout(t *testing.T) {
	for name, content := range map[string]string{
		"byte order mark":     "\uFEFFClose,Date\n1234.5,x\n",
		"carriage returns":    "Date,Close\rx,1234.5\r",
		"title and blank row": "Daily prices\n\nDate,Close\n,\nx,1234.5\n",
		"padding":             "Date , CLOSE \r\nx , 1234.5 \r\n",
		"repeated header":     "Date,Close\nx,1234.5\nDate,Close\n",
		"thousands separator": "Date,Close\nx,\"1,234.50\"\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := Parse([]byte(content), "date", "close")
			require.NoError(t, err)
			require.Len(t, rows, 1)
			value, err := rows[0].ParseNumber("close")
			require.NoError(t, err)
			require.Equal(t, new(1234.5), value)
		})
	}
}

func TestParseNumberRefusesAnAmbiguousOrInfiniteValue(t *testing.T) {
	for _, text := range []string{"1,234", "1.234,5", "Inf", "0x1p4"} {
		rows, err := Parse([]byte("close\n\""+text+"\""), "close")
		require.NoError(t, err)
		_, err = rows[0].ParseNumber("close")
		require.ErrorContains(t, err, `line 2: close is "`+text+`"`)
	}
}

func TestParseRefusesARowThatAnUnquotedCommaShifts(t *testing.T) {
	_, err := Parse([]byte("date,close\n2027-01-04,1,234.50\n"), "close")

	require.ErrorContains(t, err, "line 2 has 3 fields, expected 2")
}
