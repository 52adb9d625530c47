// Package spreadsheet streams CSV for Excel with Latvian regional settings: UTF-8 with a byte order mark,
// semicolons between cells, and a decimal comma.
package spreadsheet

import (
	"bufio"
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode/utf8"

	"rosini.lv/server/internal/calendar"
)

const (
	// byteOrderMark makes Excel read UTF-8 instead of the system code page.
	byteOrderMark = "\uFEFF"
	separator     = ';'
	// formulaPrefixes are the characters with which a spreadsheet starts to evaluate a cell.
	formulaPrefixes = "=+-@"
	// bufferBytes replaces the 4,096 of package csv, with which a download spends its time in system calls.
	bufferBytes = 64 << 10
)

// Cell is a value that is safe to open. Only the Format functions create one.
type Cell struct {
	value string
}

// FormatText returns a text cell. Text that a spreadsheet would evaluate gets a leading apostrophe.
func FormatText(text string) Cell {
	if firstRune, _ := utf8.DecodeRuneInString(strings.TrimSpace(text)); strings.ContainsRune(formulaPrefixes, firstRune) {
		return Cell{"'" + text}
	}
	return Cell{text}
}

// FormatInteger returns a number cell.
func FormatInteger(number int64) Cell {
	return Cell{fmt.Sprint(number)}
}

// FormatCents returns a number cell with an amount in euros, such as 5,50.
func FormatCents(cents int64) Cell {
	sign := ""
	if cents < 0 {
		sign, cents = "-", -cents
	}
	return Cell{fmt.Sprintf("%s%d,%02d", sign, cents/100, cents%100)}
}

// FormatDate returns a date cell, which is empty if date is nil.
func FormatDate(date *time.Time) Cell {
	if date == nil {
		return Cell{}
	}
	return Cell{date.Format(time.DateOnly)}
}

// FormatTime returns a cell with the date and time of instant in Riga.
func FormatTime(instant time.Time) Cell {
	return Cell{instant.In(calendar.Riga).Format(time.DateTime)}
}

// Writer writes rows through a buffer of fixed size.
type Writer struct {
	csvWriter *csv.Writer
}

// NewWriter starts a file with the header row columnNames. The caller must call Flush after the last row.
func NewWriter(output io.Writer, columnNames ...string) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, fmt.Errorf("write byte order mark: %w", err)
	}
	csvWriter := csv.NewWriter(bufio.NewWriterSize(output, bufferBytes))
	csvWriter.Comma = separator
	csvWriter.UseCRLF = true
	if err := csvWriter.Write(columnNames); err != nil {
		return nil, fmt.Errorf("write header row: %w", err)
	}
	return &Writer{csvWriter: csvWriter}, nil
}

// WriteRow appends one row.
func (w *Writer) WriteRow(cells ...Cell) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		record[index] = cell.value
	}
	return w.csvWriter.Write(record)
}

// Flush writes the buffered rows, and returns the first error of any write.
func (w *Writer) Flush() error {
	w.csvWriter.Flush()
	return w.csvWriter.Error()
}

// NewReader returns a reader of the records of a file that a Writer wrote, header row included.
func NewReader(input io.Reader) *csv.Reader {
	bufferedInput := bufio.NewReader(input)
	// A failed Peek or Discard fails again in the first Read, which reports it.
	if prefix, _ := bufferedInput.Peek(len(byteOrderMark)); string(prefix) == byteOrderMark {
		_, _ = bufferedInput.Discard(len(byteOrderMark))
	}
	csvReader := csv.NewReader(bufferedInput)
	csvReader.Comma = separator
	return csvReader
}
