package donation

import (
	"context"
	"fmt"
	"io"
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/spreadsheet"
)

const (
	totalsMonthCount = 24
	ledgerPageSize   = 1000
)

var ledgerColumns = []string{"time", "amount", "currency", "status", "kind", "period_start", "payment_id", "processor_ref"}

// Totals is the staff's overview of card donations.
type Totals struct {
	ActiveMonthly database.ActiveMonthlyTotal
	Months        []database.DonationMonthTotal
}

// GetTotals returns the sums of the succeeded payments of each of the last 24 months in Riga, and of the active monthly donations.
func (s *Service) GetTotals(ctx context.Context) (Totals, error) {
	activeMonthly, err := s.DB.GetActiveMonthlyTotals(ctx)
	if err != nil {
		return Totals{}, fmt.Errorf("get totals of active monthly donations: %w", err)
	}
	year, month, _ := calendar.GetDate(s.Clock.Now()).Date()
	months, err := s.DB.ListMonthTotals(ctx, time.Date(year, month-totalsMonthCount+1, 1, 0, 0, 0, 0, time.UTC))
	if err != nil {
		return Totals{}, fmt.Errorf("list month totals: %w", err)
	}
	return Totals{ActiveMonthly: activeMonthly, Months: months}, nil
}

// WriteLedger streams the payments of the month that starts on the date monthStart as CSV, or all if it is nil.
// The ledger holds no donor data.
func (s *Service) WriteLedger(ctx context.Context, output io.Writer, monthStart *time.Time, language string) error {
	query := database.ListLedgerPaymentsParams{EndTime: s.Clock.Now().AddDate(0, 0, 1), RowLimit: ledgerPageSize}
	if monthStart != nil {
		query.AfterTime = calendar.GetDayStart(*monthStart)
		query.EndTime = calendar.GetDayStart(calendar.AddMonths(*monthStart, 1))
	}
	columnNames := make([]string, len(ledgerColumns))
	for index, column := range ledgerColumns {
		columnNames[index] = messages.Translate(language, "ledger."+column, nil)
	}
	writer, err := spreadsheet.NewWriter(output, columnNames...)
	if err != nil {
		return err
	}

	for {
		payments, err := s.DB.ListLedgerPayments(ctx, query)
		if err != nil {
			return fmt.Errorf("list payments after %s: %w", query.AfterTime, err)
		}
		for _, payment := range payments {
			if err := writer.WriteRow(formatLedgerRow(payment)...); err != nil {
				return fmt.Errorf("write payment %s: %w", payment.ID, err)
			}
			query.AfterTime, query.AfterID = payment.AttemptedAt, payment.ID
		}
		if len(payments) < ledgerPageSize {
			return writer.Flush()
		}
	}
}

func formatLedgerRow(payment database.ListLedgerPaymentsRow) []spreadsheet.Cell {
	return []spreadsheet.Cell{
		spreadsheet.FormatTime(payment.AttemptedAt),
		spreadsheet.FormatCents(int64(payment.AmountCents)),
		spreadsheet.FormatText(payment.Currency),
		spreadsheet.FormatText(string(payment.Status)),
		spreadsheet.FormatText(string(payment.Kind)),
		spreadsheet.FormatDate(&payment.PeriodStart),
		spreadsheet.FormatText(payment.ID.String()),
		spreadsheet.FormatText(payment.ProcessorRef),
	}
}
