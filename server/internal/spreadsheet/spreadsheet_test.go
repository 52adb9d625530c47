package spreadsheet_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/spreadsheet"
)

func writeFile(t *testing.T, columnNames []string, cells ...spreadsheet.Cell) *bytes.Buffer {
	t.Helper()
	var file bytes.Buffer
	writer, err := spreadsheet.NewWriter(&file, columnNames...)
	require.NoError(t, err)
	require.NoError(t, writer.WriteRow(cells...))
	require.NoError(t, writer.Flush())
	return &file
}

func TestWriter_WritesByteOrderMarkSemicolonsAndCRLF(t *testing.T) {
	file := writeFile(t, []string{"Vārds", "Summa"}, spreadsheet.FormatText("Ķēniņš"), spreadsheet.FormatCents(550))

	assert.Equal(t, "\xEF\xBB\xBFVārds;Summa\r\nĶēniņš;5,50\r\n", file.String())
}

func TestWriter_FormatsCell(t *testing.T) {
	testCases := map[string]struct {
		cell     spreadsheet.Cell
		expected string
	}{
		"formula":                  {spreadsheet.FormatText("=1+1"), "'=1+1"},
		"formula with plus":        {spreadsheet.FormatText("+1"), "'+1"},
		"formula with minus":       {spreadsheet.FormatText("-1"), "'-1"},
		"function call":            {spreadsheet.FormatText("@SUM(A1)"), "'@SUM(A1)"},
		"formula after a tab":      {spreadsheet.FormatText("\t=1+1"), "'\t=1+1"},
		"hyphenated surname":       {spreadsheet.FormatText("Liepa-Kalniņa"), "Liepa-Kalniņa"},
		"separator, quote, a line": {spreadsheet.FormatText("a;\"b\"\n=c"), "a;\"b\"\n=c"},
		"integer":                  {spreadsheet.FormatInteger(10000), "10000"},
		"negative cents":           {spreadsheet.FormatCents(-5), "-0,05"},
		"date":                     {spreadsheet.FormatDate(new(time.Date(1985, 3, 15, 0, 0, 0, 0, time.UTC))), "1985-03-15"},
		"missing date":             {spreadsheet.FormatDate(nil), ""},
		"time in Riga":             {spreadsheet.FormatTime(time.Date(2027, 7, 10, 21, 0, 0, 0, time.UTC)), "2027-07-11 00:00:00"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			file := writeFile(t, []string{"number", "value"}, spreadsheet.FormatInteger(1), testCase.cell)

			records, err := spreadsheet.NewReader(file).ReadAll()

			require.NoError(t, err)
			assert.Equal(t, [][]string{{"number", "value"}, {"1", testCase.expected}}, records)
		})
	}
}
