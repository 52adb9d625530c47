package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/messages"
)

const maxPushTokensPerUser = 10

// Push is a message to one device.
type Push struct {
	Token    string
	Platform database.PushPlatform
	PushContent
}

// PushContent is what a push shows and carries.
type PushContent struct {
	Title          string
	Body           string
	Kind           Kind
	NotificationID uuid.UUID
}

// PushOutcome is the result of one push.
type PushOutcome int

// The outcomes.
const (
	PushDelivered PushOutcome = iota
	// PushFailed is retried.
	PushFailed
	// PushTokenUnregistered deletes the token.
	PushTokenUnregistered
)

// PushSender hands pushes to the phone vendors.
type PushSender interface {
	// SendPushes returns one outcome for each of at most 500 pushes, in their order. After an error, all are retried.
	SendPushes(ctx context.Context, pushes []Push) ([]PushOutcome, error)
}

// RegisterPushToken gives token to the user of session, until that session signs out.
func (s *Service) RegisterPushToken(ctx context.Context, session identity.Session, token string, platform database.PushPlatform) error {
	err := s.DB.UpsertPushToken(ctx, database.UpsertPushTokenParams{
		Token:              token,
		Platform:           platform,
		UserID:             session.UserID,
		SessionTokenDigest: session.TokenDigest,
		Now:                s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("store push token of user %s: %w", session.UserID, err)
	}
	err = s.DB.DeleteExcessPushTokens(ctx, database.DeleteExcessPushTokensParams{UserID: session.UserID, KeptCount: maxPushTokensPerUser})
	if err != nil {
		return fmt.Errorf("delete excess push tokens of user %s: %w", session.UserID, err)
	}
	return nil
}

type pushPageArgs struct {
	PageID int64 `json:"page_id"`
}

func (pushPageArgs) Kind() string { return "push_page" }

// sendPushPage fails while a recipient is pending, so that River retries it for those recipients only.
func (s *Service) sendPushPage(ctx context.Context, job *river.Job[pushPageArgs]) error {
	pageID := job.Args.PageID
	page, err := s.getPendingPage(ctx, pageID)
	if err != nil || len(page.recipientIDs) == 0 || s.PushSender == nil {
		return err
	}
	recipients, err := s.DB.ListPushRecipients(ctx, page.recipientIDs)
	if err != nil {
		return fmt.Errorf("list recipients of delivery page %d: %w", pageID, err)
	}
	outcomes, err := s.PushSender.SendPushes(ctx, buildPushes(page.source, recipients))
	if err != nil {
		return fmt.Errorf("send pushes of delivery page %d: %w", pageID, err)
	}

	tokenIDs := map[PushOutcome][]uuid.UUID{PushFailed: {}}
	for index, outcome := range outcomes {
		tokenIDs[outcome] = append(tokenIDs[outcome], recipients[index].ID)
	}
	// A shutdown must not lose the record of what has been sent.
	ctx = context.WithoutCancel(ctx)
	err = s.DB.SetPendingRecipients(ctx, database.SetPendingRecipientsParams{ID: pageID, PendingRecipientIds: tokenIDs[PushFailed]})
	if err != nil {
		return fmt.Errorf("update delivery page %d: %w", pageID, err)
	}
	if err := s.DB.DeletePushTokens(ctx, tokenIDs[PushTokenUnregistered]); err != nil {
		return fmt.Errorf("delete unregistered push tokens: %w", err)
	}
	if failedCount := len(tokenIDs[PushFailed]); failedCount > 0 {
		return fmt.Errorf("%d of %d pushes of delivery page %d failed", failedCount, len(outcomes), pageID)
	}
	return nil
}

func buildPushes(source database.Notification, recipients []database.ListPushRecipientsRow) []Push {
	type variant struct {
		kind     Kind
		language database.Language
	}
	contents := map[variant]PushContent{}
	pushes := make([]Push, len(recipients))
	for index, recipient := range recipients {
		key := variant{getKind(source, recipient.UserID), recipient.Language}
		if _, isBuilt := contents[key]; !isBuilt {
			contents[key] = buildPushContent(source, key.kind, string(key.language))
		}
		pushes[index] = Push{Token: recipient.Token, Platform: recipient.Platform, PushContent: contents[key]}
	}
	return pushes
}

// buildPushContent names the subject only if everyone is told of it: a push crosses the vendor's servers
// and the lock screen, and must not show what the recipient has signed.
func buildPushContent(source database.Notification, kind Kind, language string) PushContent {
	content := PushContent{Title: translateHeadline(kind, language), Kind: kind, NotificationID: source.ID}
	if kind == KindNewInitiative || kind == KindNews {
		content.Body = source.Title
	} else {
		content.Body = messages.Translate(language, "notification.push_body", nil)
	}
	return content
}

func translateHeadline(kind Kind, language string) string {
	return messages.Translate(language, "notification."+string(kind)+".headline", nil)
}
