package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/pagination"
)

// AuditEntry is an audited action that is not an event of an initiative.
type AuditEntry = database.CreateAuditEntryParams

// AuditLogEntry is a row of the audit log: an AuditEntry or an event of an initiative.
type AuditLogEntry = database.ListAuditLogRow

// RecordAuditEntry stores entry in the transaction of the action that it describes.
func RecordAuditEntry(ctx context.Context, tx database.Tx, entry AuditEntry) error {
	if err := tx.CreateAuditEntry(ctx, entry); err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}

// RecordLedgerExport audits an export of the payment ledger.
func (s *Service) RecordLedgerExport(ctx context.Context, moderatorID uuid.UUID) error {
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		return RecordAuditEntry(ctx, tx, AuditEntry{Action: database.AuditActionLedgerExported, ActorID: &moderatorID, Now: s.Clock.Now()})
	})
}

// ListAuditLog returns a page of the audit log, newest first.
func (s *Service) ListAuditLog(ctx context.Context, page pagination.Request) (pagination.Page[AuditLogEntry], error) {
	entries, err := s.DB.ListAuditLog(ctx, database.ListAuditLogParams{
		BeforeID: page.GetUpperBound().SortKey,
		RowLimit: page.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[AuditLogEntry]{}, fmt.Errorf("list audit log: %w", err)
	}
	return pagination.NewPage(page, entries, func(entry AuditLogEntry) pagination.Cursor {
		return pagination.Cursor{SortKey: entry.ID}
	}), nil
}
