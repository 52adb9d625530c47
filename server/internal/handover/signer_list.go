package handover

import (
	"context"
	"encoding/hex"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/signature"
	"rosini.lv/server/internal/spreadsheet"
)

const (
	pageSize = 2000

	sealedCodeColumnName   = "Šifrēts personas kods"
	personalCodeColumnName = "Personas kods"
	anonymizedSignerName   = "(dati dzēsti)"
)

var methodNames = map[identity.Method]string{
	identity.MethodSwedbank:  "Swedbank",
	identity.MethodSEB:       "SEB",
	identity.MethodCitadele:  "Citadele",
	identity.MethodLuminor:   "Luminor",
	identity.MethodEParaksts: "eParaksts",
}

var affirmationNames = map[string]string{
	signature.AffirmationAge:         "vecums",
	signature.AffirmationCitizenship: "pilsonība",
	signature.AffirmationResidency:   "dzīvesvieta vai īpašums",
}

// SignerList is an authorized and audited export, which Write produces.
type SignerList struct {
	service        *Service
	initiativeID   uuid.UUID
	hasSealedCodes bool
}

// OpenSignerList authorizes the export of an initiative's signers for the moderator of session, and audits it.
// It refuses with not_found, own_initiative, not_submitted or session_expired.
func (s *Service) OpenSignerList(ctx context.Context, session identity.Session, initiativeID uuid.UUID) (SignerList, error) {
	counts, err := s.authorizeExport(ctx, session, initiativeID, func(tx database.Tx) error {
		event := initiative.Event{InitiativeID: initiativeID, ActorID: &session.UserID}
		return s.Initiatives.RecordEvent(ctx, tx, database.EventKindSignaturesExported, event)
	})
	if err != nil {
		return SignerList{}, err
	}
	return SignerList{service: s, initiativeID: initiativeID, hasSealedCodes: counts.SealedCodeCount > 0}, nil
}

// Write streams the list as CSV, one row per signature. It reads a page at a time, so a slow output
// holds neither a connection nor the whole list. After an error the output is incomplete.
func (l SignerList) Write(ctx context.Context, output io.Writer) error {
	columnNames := []string{"Nr.", "Vārds, uzvārds", "Dzimšanas datums", "Parakstīts (Rīgas laiks)", "Identifikācija", "Apliecinājumi"}
	if l.hasSealedCodes {
		columnNames = append(columnNames, sealedCodeColumnName)
	}
	writer, err := spreadsheet.NewWriter(output, columnNames...)
	if err != nil {
		return err
	}
	rowCount, err := l.writeRows(ctx, writer)
	if err != nil {
		return fmt.Errorf("write signers of initiative %s: %w", l.initiativeID, err)
	}

	// An outcome recorded during the export erases the sealed codes of the pages not yet read.
	summary, err := l.service.Initiatives.GetSummary(ctx, l.initiativeID)
	if err != nil {
		return err
	}
	if summary.Status != initiative.Submitted {
		return fmt.Errorf("initiative %s became %s during an export of %d rows", l.initiativeID, summary.Status, rowCount)
	}
	return writer.Flush()
}

func (l SignerList) writeRows(ctx context.Context, writer *spreadsheet.Writer) (rowCount int64, err error) {
	page := database.ListHandoverRowsParams{InitiativeID: l.initiativeID, AfterHash: []byte{}, RowLimit: pageSize}
	for {
		rows, err := l.service.DB.ListHandoverRows(ctx, page)
		if err != nil || len(rows) == 0 {
			return rowCount, err
		}
		for _, row := range rows {
			rowCount++
			if err := writer.WriteRow(l.buildCells(rowCount, row)...); err != nil {
				return rowCount, err
			}
		}
		page.AfterHash = rows[len(rows)-1].PersonalCodeHash
	}
}

func (l SignerList) buildCells(rowNumber int64, row database.ListHandoverRowsRow) []spreadsheet.Cell {
	signerName := anonymizedSignerName
	if row.FullName != nil {
		signerName = *row.FullName
	}
	affirmations := make([]string, len(row.Affirmations))
	for index, affirmation := range row.Affirmations {
		affirmations[index] = affirmationNames[affirmation]
	}
	cells := []spreadsheet.Cell{
		spreadsheet.FormatInteger(rowNumber),
		spreadsheet.FormatText(signerName),
		spreadsheet.FormatDate(row.BirthDate),
		spreadsheet.FormatTime(row.SignedAt),
		spreadsheet.FormatText(methodNames[row.Method]),
		spreadsheet.FormatText(strings.Join(affirmations, ", ")),
	}
	if l.hasSealedCodes {
		cells = append(cells, spreadsheet.FormatText(hex.EncodeToString(row.SealedPersonalCode)))
	}
	return cells
}
