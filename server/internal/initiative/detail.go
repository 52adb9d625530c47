package initiative

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// Detail is everything public about an initiative.
type Detail struct {
	Summary
	Problem            string
	Solution           string
	AuthorDisplayName  *string
	ThresholdReachedAt *time.Time
	OutcomeAt          *time.Time
	Timeline           []TimelineEvent
}

// TimelineEvent is a public event.
type TimelineEvent struct {
	Kind              database.EventKind `json:"kind"`
	OccurredAt        time.Time          `json:"occurred_at"`
	Note              *string            `json:"note"`
	ReceiptListSHA256 *string            `json:"receipt_list_sha256"`
}

// GetPublished returns a published initiative, and of a removed one only its removal.
// Anyone may call it. It refuses an unpublished or unknown id with not_found.
func (s *Service) GetPublished(ctx context.Context, initiativeID uuid.UUID) (Detail, error) {
	row, err := s.DB.GetPublishedInitiative(ctx, initiativeID)
	if err != nil {
		return Detail{}, fmt.Errorf("get initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
	}
	var timeline []TimelineEvent
	if err := json.Unmarshal(row.Timeline, &timeline); err != nil {
		return Detail{}, fmt.Errorf("decode timeline of initiative %s: %w", initiativeID, err)
	}

	if row.InitiativeSummary.Status == Removed {
		removal := slices.DeleteFunc(timeline, func(event TimelineEvent) bool { return event.Kind != database.EventKindRemoved })
		return Detail{Summary: row.InitiativeSummary, Timeline: removal}, nil
	}
	return Detail{
		Summary:            row.InitiativeSummary,
		Problem:            row.Problem,
		Solution:           row.Solution,
		AuthorDisplayName:  row.AuthorDisplayName,
		ThresholdReachedAt: row.ThresholdReachedAt,
		OutcomeAt:          row.OutcomeAt,
		Timeline:           timeline,
	}, nil
}

// GetSummary returns the summary of a published initiative. It refuses an unpublished or unknown id with not_found.
func (s *Service) GetSummary(ctx context.Context, initiativeID uuid.UUID) (Summary, error) {
	summary, err := s.DB.GetInitiativeSummary(ctx, initiativeID)
	if err != nil {
		return Summary{}, fmt.Errorf("get summary of initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
	}
	return summary, nil
}
