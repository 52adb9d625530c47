package draft

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/refusal"
)

// Record is an initiative in any status, as its author and the moderators read it.
type Record struct {
	database.AuthoredInitiative
	// ModeratorRemark is the remark of the latest rejection.
	ModeratorRemark *string
	// ReviewHistory holds the submissions for review and the rejections; Timeline holds the public events.
	ReviewHistory []initiative.TimelineEvent
	Timeline      []initiative.TimelineEvent
}

// GetRecord returns any initiative, so the caller checks who may read it. It refuses an unknown id with not_found.
func GetRecord(ctx context.Context, queries *database.Queries, initiativeID uuid.UUID) (Record, error) {
	row, err := queries.GetAuthoredInitiative(ctx, initiativeID)
	if err != nil {
		return Record{}, fmt.Errorf("get initiative %s: %w", initiativeID, database.RefuseIfNoRows(err))
	}
	return BuildRecord(row)
}

// GetAuthored returns an initiative to its author. It refuses anyone else with not_found.
func (s *Service) GetAuthored(ctx context.Context, authorID, initiativeID uuid.UUID) (Record, error) {
	record, err := GetRecord(ctx, s.DB.Queries, initiativeID)
	if err != nil {
		return Record{}, err
	}
	if !isAuthor(record.AuthorID, authorID) {
		return Record{}, refusal.ErrNotFound
	}
	return record, nil
}

// ListAuthored returns a page of the author's initiatives in every status, newest first.
func (s *Service) ListAuthored(ctx context.Context, authorID uuid.UUID, page pagination.Request) (pagination.Page[Record], error) {
	bound := page.GetUpperBound()
	rows, err := s.DB.ListAuthoredInitiatives(ctx, database.ListAuthoredInitiativesParams{
		AuthorID:   authorID,
		BeforeTime: bound.GetTime(),
		BeforeID:   bound.ID,
		RowLimit:   page.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[Record]{}, fmt.Errorf("list initiatives of author %s: %w", authorID, err)
	}
	records := make([]Record, len(rows))
	for index, row := range rows {
		if records[index], err = BuildRecord(row); err != nil {
			return pagination.Page[Record]{}, err
		}
	}
	return pagination.NewPage(page, records, func(record Record) pagination.Cursor {
		return pagination.NewTimeCursor(record.CreatedAt, record.ID)
	}), nil
}

// BuildRecord decodes a row of the view authored_initiatives.
func BuildRecord(row database.AuthoredInitiative) (Record, error) {
	var events []initiative.TimelineEvent
	if err := json.Unmarshal(row.Events, &events); err != nil {
		return Record{}, fmt.Errorf("decode events of initiative %s: %w", row.ID, err)
	}
	record := Record{AuthoredInitiative: row}
	if row.PublishedAt == nil {
		record.AuthorDisplayName = row.CurrentDisplayName
	}
	for _, event := range events {
		switch event.Kind {
		case database.EventKindRejected:
			record.ModeratorRemark = event.Note
			record.ReviewHistory = append(record.ReviewHistory, event)
		case database.EventKindReviewRequested:
			record.ReviewHistory = append(record.ReviewHistory, event)
		case database.EventKindPublished, database.EventKindDeadlineExtended, database.EventKindThresholdReached,
			database.EventKindSubmitted, database.EventKindAccepted, database.EventKindDeclined,
			database.EventKindExpired, database.EventKindRemoved:
			record.Timeline = append(record.Timeline, event)
		}
	}
	return record, nil
}
