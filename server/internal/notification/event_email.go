package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/messages"
)

type emailPageArgs struct {
	PageID int64 `json:"page_id"`
}

func (emailPageArgs) Kind() string { return "email_page" }

// sendEmailPage records each e-mail as soon as it is sent, so that a retry repeats only the failed ones.
func (s *Service) sendEmailPage(ctx context.Context, job *river.Job[emailPageArgs]) error {
	pageID := job.Args.PageID
	page, err := s.getPendingPage(ctx, pageID)
	if err != nil || len(page.recipientIDs) == 0 || s.MailSender == nil {
		return err
	}
	connection, err := s.MailSender.OpenConnection(ctx)
	if err != nil {
		return fmt.Errorf("connect to mail server: %w", err)
	}
	defer connection.Close()

	var failures []error
	for _, userID := range page.recipientIDs {
		if err := s.sendEventEmail(ctx, connection, page.source, userID); err != nil {
			failures = append(failures, err)
			continue
		}
		// A shutdown must not lose the record of what has been sent.
		err := s.DB.RemovePendingRecipient(context.WithoutCancel(ctx), database.RemovePendingRecipientParams{ID: pageID, RecipientID: userID})
		if err != nil {
			return fmt.Errorf("update delivery page %d: %w", pageID, err)
		}
	}
	return errors.Join(failures...)
}

func (s *Service) sendEventEmail(ctx context.Context, connection MailConnection, source database.Notification, userID uuid.UUID) error {
	// The address is read now, since the user can have changed it or unsubscribed after the fan-out.
	recipient, err := s.DB.GetEmailRecipient(ctx, userID)
	if err != nil {
		return ignoreNoRows(fmt.Errorf("get e-mail recipient: %w", err))
	}
	if !recipient.IsConfirmed {
		return nil
	}
	kind, language := getKind(source, userID), string(recipient.Language)
	content := mailContent{
		Subject:         translateHeadline(kind, language),
		InitiativeTitle: source.Title,
		Body:            messages.Translate(language, "notification."+string(kind)+".explanation", nil),
		Note:            source.Note,
	}
	// A rejected draft has no public page.
	if source.SourceKind != string(database.EventKindRejected) {
		content.ActionLabel = messages.Translate(language, "email.open_initiative", nil)
		content.ActionURL = s.PublicURL + "/i/" + source.SubjectID.String()
	}
	return s.sendMail(connection, recipient, content)
}
