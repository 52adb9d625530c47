package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/text"
)

var (
	titleLimit = text.LengthLimit{Min: 1, Max: 120}
	bodyLimit  = text.LengthLimit{Min: 1, Max: 10_000}
)

// Input is what a moderator writes of a news item.
type Input = database.UpdateNewsItemParams

// PublishItem publishes input and enqueues its notification. A repeat with the same id only replaces the content.
// Only a moderator may call it. It refuses with validation_failed.
func (s *Service) PublishItem(ctx context.Context, authorID uuid.UUID, input Input) (Item, error) {
	return s.saveItem(ctx, input, func(tx database.Tx, input Input) error {
		insertedCount, err := tx.CreateNewsItem(ctx, database.CreateNewsItemParams{
			ID:           input.ID,
			Title:        input.Title,
			Body:         input.Body,
			ImageID:      input.ImageID,
			InitiativeID: input.InitiativeID,
			AuthorID:     authorID,
			Now:          s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		if insertedCount == 0 {
			return tx.UpdateNewsItem(ctx, input)
		}
		return s.Queue.Enqueue(ctx, tx, PublishedArgs{NewsID: input.ID}, nil)
	})
}

// UpdateItem replaces the content of an item, and keeps its date. Only a moderator may call it.
// It refuses with not_found or validation_failed.
func (s *Service) UpdateItem(ctx context.Context, input Input) (Item, error) {
	return s.saveItem(ctx, input, func(tx database.Tx, input Input) error { return tx.UpdateNewsItem(ctx, input) })
}

// DeleteItem deletes an item. It is idempotent. Only a moderator may call it.
func (s *Service) DeleteItem(ctx context.Context, newsID uuid.UUID) error {
	if err := s.DB.DeleteNewsItem(ctx, newsID); err != nil {
		return fmt.Errorf("delete news item %s: %w", newsID, err)
	}
	return nil
}

// saveItem normalizes and validates input, passes it to write, and returns the stored item.
func (s *Service) saveItem(ctx context.Context, input Input, write func(database.Tx, Input) error) (Item, error) {
	input.Title, input.Body = text.NormalizeLine(input.Title), text.Normalize(input.Body)
	if err := s.validateInput(ctx, input); err != nil {
		return Item{}, err
	}
	err := s.DB.RunTransaction(ctx, func(tx database.Tx) error { return write(tx, input) })
	if database.IsViolation(err, "news_items_image_exists") {
		return Item{}, refusal.NewFieldError("image_id", "image_missing")
	}
	if err != nil {
		return Item{}, fmt.Errorf("save news item %s: %w", input.ID, err)
	}
	return s.GetItem(ctx, input.ID)
}

func (s *Service) validateInput(ctx context.Context, input Input) error {
	fields := refusal.Fields{}
	titleLimit.CheckField(fields, "title", input.Title)
	bodyLimit.CheckField(fields, "body", input.Body)
	if input.InitiativeID != nil {
		summary, err := s.DB.GetInitiativeSummary(ctx, *input.InitiativeID)
		if database.IsNoRows(err) || summary.Status == initiative.Removed {
			fields["initiative_id"] = refusal.FieldError{Code: "initiative_not_public"}
		} else if err != nil {
			return fmt.Errorf("get linked initiative %s: %w", *input.InitiativeID, err)
		}
	}
	return fields.ToError()
}
