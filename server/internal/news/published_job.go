package news

import "github.com/google/uuid"

// PublishedArgs is the job that follows the publication of an item, and never an edit.
// Package notification works it. The item may have been deleted by then.
type PublishedArgs struct {
	NewsID uuid.UUID `json:"news_id"`
}

// Kind implements river.JobArgs.
func (PublishedArgs) Kind() string { return "news_published" }
