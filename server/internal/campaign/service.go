// Package campaign reports how a collection is going, and reminds people before it closes.
package campaign

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
)

// DailyCount is the number of signatures made on one day in Riga and not withdrawn.
type DailyCount = database.ListDailyCountsRow

// Service reads the public figures of initiatives.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Initiatives *initiative.Service
}

// GetPublicSummary returns the summary of an initiative whose figures anyone may read.
// It refuses an unknown, unpublished or removed one with not_found.
func (s *Service) GetPublicSummary(ctx context.Context, initiativeID uuid.UUID) (initiative.Summary, error) {
	summary, err := s.Initiatives.GetSummary(ctx, initiativeID)
	if err == nil && summary.Status == initiative.Removed {
		return initiative.Summary{}, refusal.ErrNotFound
	}
	return summary, err
}

// ListDailyCounts returns the days that have signatures, oldest first. It refuses as GetPublicSummary does.
func (s *Service) ListDailyCounts(ctx context.Context, initiativeID uuid.UUID) ([]DailyCount, error) {
	if _, err := s.GetPublicSummary(ctx, initiativeID); err != nil {
		return nil, err
	}
	dailyCounts, err := s.DB.ListDailyCounts(ctx, initiativeID)
	if err != nil {
		return nil, fmt.Errorf("list daily counts of initiative %s: %w", initiativeID, err)
	}
	return dailyCounts, nil
}
