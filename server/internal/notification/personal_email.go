package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/messages"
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
	return river.InsertOpts{Queue: jobs.EmailQueue, MaxAttempts: maxDeliveryAttempts}
}

func (s *Service) sendPersonalEmail(ctx context.Context, job *river.Job[PersonalEmailArgs]) error {
	args := job.Args
	recipient, err := s.DB.GetEmailRecipient(ctx, args.UserID)
	if err != nil {
		return ignoreNoRows(fmt.Errorf("get e-mail recipient: %w", err))
	}
	if !recipient.IsConfirmed {
		return nil
	}
	language := string(recipient.Language)
	data := map[string]any{
		"Amount":    formatAmount(language, args.AmountCents),
		"Date":      calendar.FormatDate(calendar.GetDate(args.OccurredAt), language),
		"Reference": args.Reference,
	}
	return s.sendSingleMail(ctx, recipient, mailContent{
		Subject: messages.Translate(language, args.MessageID+".subject", data),
		Body:    messages.Translate(language, args.MessageID+".body", data),
	})
}

func formatAmount(language string, amountCents int) string {
	return messages.Translate(language, "email.amount", map[string]any{
		"Euros": messages.FormatNumber(language, amountCents/100),
		"Cents": fmt.Sprintf("%02d", amountCents%100),
	})
}
