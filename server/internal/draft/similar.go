package draft

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
)

const maxSimilarCount = 3

// ListSimilar returns the published initiatives whose title shares at least two significant words with title,
// the closest first, without excludedID (uuid.Nil excludes nothing). Any identified user may call it.
func (s *Service) ListSimilar(ctx context.Context, title string, excludedID uuid.UUID) ([]initiative.Summary, error) {
	summaries, err := s.DB.ListSimilarInitiatives(ctx, database.ListSimilarInitiativesParams{
		Title:      title,
		ExcludedID: excludedID,
		RowLimit:   maxSimilarCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list similar initiatives: %w", err)
	}
	return summaries, nil
}
