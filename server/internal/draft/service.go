// Package draft holds an author's side of an initiative: saving, submitting and deleting its text,
// and reading it in any status.
package draft

import (
	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// MaxUnpublishedCount is how many drafts, initiatives in review and rejected ones an author may have at once.
const MaxUnpublishedCount = 50

// The refusals of this package.
var (
	ErrRevisionConflict  = refusal.New(refusal.Conflict, "revision_conflict")
	ErrDraftLimitReached = refusal.New(refusal.Conflict, "draft_limit_reached")
)

// Service reads and changes the initiatives of their authors.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Initiatives *initiative.Service
}
