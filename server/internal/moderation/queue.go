package moderation

import (
	"cmp"
	"context"
	"fmt"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/pagination"
)

// QueueItem is an initiative that waits for a moderator.
type QueueItem = database.ListQueueRow

// QueueCounts holds the length of each queue.
type QueueCounts = database.CountQueuesRow

// CountQueues returns how many initiatives wait for a review, for the submission, and for the outcome.
func (s *Service) CountQueues(ctx context.Context) (QueueCounts, error) {
	counts, err := s.DB.CountQueues(ctx)
	if err != nil {
		return QueueCounts{}, fmt.Errorf("count moderation queues: %w", err)
	}
	return counts, nil
}

// ListQueue returns a page of the initiatives in status, longest waiting first. An empty status means in_review.
func (s *Service) ListQueue(ctx context.Context, status initiative.Status, page pagination.Request) (pagination.Page[QueueItem], error) {
	params := database.ListQueueParams{Status: cmp.Or(status, initiative.InReview), RowLimit: page.GetRowLimit()}
	if page.Cursor != nil {
		params.AfterTime, params.AfterID = page.Cursor.GetTime(), page.Cursor.ID
	}
	items, err := s.DB.ListQueue(ctx, params)
	if err != nil {
		return pagination.Page[QueueItem]{}, fmt.Errorf("list %s queue: %w", params.Status, err)
	}
	return pagination.NewPage(page, items, func(item QueueItem) pagination.Cursor {
		return pagination.NewTimeCursor(item.WaitingSince, item.ID)
	}), nil
}
