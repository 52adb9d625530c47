// Package news publishes the platform's news, with cover images.
package news

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/pagination"
)

// Summary is what a card shows of a news item.
type Summary = database.NewsSummary

// Item is a news item with its text.
type Item = database.GetNewsItemRow

// Service reads and publishes news.
type Service struct {
	DB     *database.DB
	Clock  clock.Clock
	Queue  *jobs.Queue
	Bucket *blob.Bucket

	// conversionMutex allows one decoded photo in memory at a time; the largest takes several hundred megabytes.
	conversionMutex sync.Mutex
}

// RegisterJobs schedules the deletion of unused images.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "delete_unused_news_images", Schedule: jobs.Nightly, Run: s.deleteUnusedImages})
}

// ListItems returns a page of news, latest first: of one initiative, or all if initiativeID is nil. Anyone may call it.
func (s *Service) ListItems(ctx context.Context, initiativeID *uuid.UUID, page pagination.Request) (pagination.Page[Summary], error) {
	summaries, err := s.readSummaries(ctx, initiativeID, page)
	if err != nil {
		return pagination.Page[Summary]{}, fmt.Errorf("list news: %w", err)
	}
	return pagination.NewPage(page, summaries, func(summary Summary) pagination.Cursor {
		return pagination.NewTimeCursor(summary.PublishedAt, summary.ID)
	}), nil
}

func (s *Service) readSummaries(ctx context.Context, initiativeID *uuid.UUID, page pagination.Request) ([]Summary, error) {
	bound := page.GetUpperBound()
	if initiativeID == nil {
		return s.DB.ListNews(ctx, database.ListNewsParams{BeforeTime: bound.GetTime(), BeforeID: bound.ID, RowLimit: page.GetRowLimit()})
	}
	return s.DB.ListNewsOfInitiative(ctx, database.ListNewsOfInitiativeParams{
		InitiativeID: *initiativeID,
		BeforeTime:   bound.GetTime(),
		BeforeID:     bound.ID,
		RowLimit:     page.GetRowLimit(),
	})
}

// GetItem returns a news item. Anyone may call it. It refuses with not_found.
func (s *Service) GetItem(ctx context.Context, newsID uuid.UUID) (Item, error) {
	item, err := s.DB.GetNewsItem(ctx, newsID)
	if err != nil {
		return Item{}, fmt.Errorf("get news item %s: %w", newsID, database.RefuseIfNoRows(err))
	}
	return item, nil
}
