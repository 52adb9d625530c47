package moderation

import (
	"context"

	"github.com/google/uuid"

	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// Detail is an initiative as a moderator reads it.
type Detail struct {
	draft.Record
	// Similar is empty unless the initiative is in review.
	Similar []initiative.Summary
}

// GetDetail returns an initiative that its author has sent for review at least once.
// It refuses with not_found, also for a draft, which is private.
func (s *Service) GetDetail(ctx context.Context, initiativeID uuid.UUID) (Detail, error) {
	record, err := draft.GetRecord(ctx, s.DB.Queries, initiativeID)
	if err != nil {
		return Detail{}, err
	}
	if record.Status == initiative.Draft {
		return Detail{}, refusal.ErrNotFound
	}
	detail := Detail{Record: record}
	if record.Status == initiative.InReview {
		detail.Similar, err = s.Drafts.ListSimilar(ctx, record.Title, initiativeID)
	}
	return detail, err
}
