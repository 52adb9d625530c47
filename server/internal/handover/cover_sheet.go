package handover

import (
	"bytes"
	"context"
	"crypto/sha256"
	_ "embed" // For the template.
	"fmt"
	"html/template"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/messages"
	"rosini.lv/server/internal/moderation"
)

const documentLanguage = "lv"

//go:embed cover_sheet.html
var coverSheetSource string

var coverSheetTemplate = template.Must(template.New("cover_sheet").Funcs(template.FuncMap{
	"formatDate": func(instant time.Time) string {
		return calendar.FormatDate(calendar.GetDate(instant), documentLanguage)
	},
	"formatNumber": func(number int32) string { return messages.FormatNumber(documentLanguage, int(number)) },
}).Parse(coverSheetSource))

type coverSheet struct {
	initiative.Detail
	PublicURL         string
	AnonymizedCount   int32
	TextSHA256        string
	ReceiptListSHA256 *string
	CreatedAt         time.Time
}

// RenderCoverSheet returns the printable HTML page that accompanies the signer list, and audits the export.
// It refuses with not_found, own_initiative, not_submitted or session_expired.
func (s *Service) RenderCoverSheet(ctx context.Context, session identity.Session, initiativeID uuid.UUID, publicURL string) ([]byte, error) {
	now := s.Clock.Now()
	counts, err := s.authorizeExport(ctx, session, initiativeID, func(tx database.Tx) error {
		return moderation.RecordAuditEntry(ctx, tx, moderation.AuditEntry{
			Action:       database.AuditActionCoverSheetExported,
			ActorID:      &session.UserID,
			InitiativeID: &initiativeID,
			Now:          now,
		})
	})
	if err != nil {
		return nil, err
	}
	detail, err := s.Initiatives.GetPublished(ctx, initiativeID)
	if err != nil {
		return nil, err
	}

	sheet := coverSheet{
		Detail:          detail,
		PublicURL:       publicURL,
		AnonymizedCount: counts.AnonymizedCount,
		TextSHA256:      computeTextSHA256(detail),
		CreatedAt:       now,
	}
	for _, event := range detail.Timeline {
		if event.Kind == database.EventKindSubmitted {
			sheet.ReceiptListSHA256 = event.ReceiptListSHA256
		}
	}
	var page bytes.Buffer
	if err := coverSheetTemplate.Execute(&page, sheet); err != nil {
		return nil, fmt.Errorf("render cover sheet of initiative %s: %w", initiativeID, err)
	}
	return page.Bytes(), nil
}

// computeTextSHA256 hashes the title, the problem and the solution in UTF-8, with two line feeds between them.
func computeTextSHA256(detail initiative.Detail) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(detail.Title+"\n\n"+detail.Problem+"\n\n"+detail.Solution)))
}
