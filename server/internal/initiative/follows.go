package initiative

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/pagination"
)

// Followed is an initiative that a user follows.
type Followed = database.ListFollowedInitiativesRow

// CreateFollow makes the user follow a published initiative. It is idempotent, and refuses with not_found.
func (s *Service) CreateFollow(ctx context.Context, userID, initiativeID uuid.UUID) error {
	if _, err := s.GetSummary(ctx, initiativeID); err != nil {
		return err
	}
	err := s.DB.CreateFollow(ctx, database.CreateFollowParams{UserID: userID, InitiativeID: initiativeID, Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("follow initiative %s: %w", initiativeID, err)
	}
	return nil
}

// DeleteFollow makes the user stop following an initiative. It is idempotent.
func (s *Service) DeleteFollow(ctx context.Context, userID, initiativeID uuid.UUID) error {
	if err := s.DB.DeleteFollow(ctx, database.DeleteFollowParams{UserID: userID, InitiativeID: initiativeID}); err != nil {
		return fmt.Errorf("unfollow initiative %s: %w", initiativeID, err)
	}
	return nil
}

// ListFollowed returns a page of the initiatives that the user follows, latest follow first.
func (s *Service) ListFollowed(ctx context.Context, userID uuid.UUID, page pagination.Request) (pagination.Page[Followed], error) {
	bound := page.GetUpperBound()
	rows, err := s.DB.ListFollowedInitiatives(ctx, database.ListFollowedInitiativesParams{
		UserID:     userID,
		BeforeTime: bound.GetTime(),
		BeforeID:   bound.ID,
		RowLimit:   page.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[Followed]{}, fmt.Errorf("list follows of user %s: %w", userID, err)
	}
	return pagination.NewPage(page, rows, func(row Followed) pagination.Cursor {
		return pagination.NewTimeCursor(row.FollowedAt, row.InitiativeSummary.ID)
	}), nil
}
