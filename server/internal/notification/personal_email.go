// Package notification tells people of events: by push, by e-mail and in the inbox.
package notification

import (
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"rosini.lv/server/internal/jobs"
)

// PersonalEmailArgs is the job that sends one e-mail, such as a receipt, in the user's language.
// It sends nothing to a user who has no confirmed address.
type PersonalEmailArgs struct {
	UserID uuid.UUID `json:"user_id"`
	// MessageID names the messages "<MessageID>.subject" and "<MessageID>.body" of package messages.
	// They can use {{.Amount}}, {{.Date}} and {{.Reference}}. An empty line separates paragraphs.
	MessageID   string    `json:"message_id"`
	AmountCents int       `json:"amount_cents"`
	OccurredAt  time.Time `json:"occurred_at"`
	Reference   string    `json:"reference"`
}

// Kind implements river.JobArgs.
func (PersonalEmailArgs) Kind() string { return "personal_email" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PersonalEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.EmailQueue}
}
