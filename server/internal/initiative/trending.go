package initiative

import (
	"context"
	"fmt"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
)

const trendingDayCount = 7

// RefreshTrendingScores sets each score to the signatures of the last 7 days, today included.
func (s *Service) RefreshTrendingScores(ctx context.Context) error {
	firstDay := calendar.GetDate(s.Clock.Now()).AddDate(0, 0, 1-trendingDayCount)
	changedScores, err := s.DB.ListChangedTrendingScores(ctx, firstDay)
	if err != nil {
		return fmt.Errorf("list changed trending scores: %w", err)
	}
	// One statement per row, so that no signer waits for the whole refresh.
	for _, changed := range changedScores {
		err := s.DB.UpdateTrendingScore(ctx, database.UpdateTrendingScoreParams{ID: changed.ID, TrendingScore: changed.TrendingScore})
		if err != nil {
			return fmt.Errorf("update trending score of initiative %s: %w", changed.ID, err)
		}
	}
	return nil
}
