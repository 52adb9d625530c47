package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/news"
)

const (
	// pushPageSize is the largest batch that FCM accepts.
	pushPageSize = 500
	// emailPageSize lets a page finish within the job timeout at 2 s per e-mail.
	emailPageSize = 25

	// River works lower numbers first. A single e-mail, for which someone is waiting, has the default of 1.
	personalPagePriority  = 2
	broadcastPagePriority = 3
)

func (s *Service) fanOutEvent(ctx context.Context, job *river.Job[initiative.EventRecordedArgs]) error {
	notificationID, err := s.DB.GetEventNotificationID(ctx, job.Args.EventID)
	if err != nil {
		return ignoreNoRows(fmt.Errorf("get notification id of event %d: %w", job.Args.EventID, err))
	}
	return s.fanOutNotification(ctx, notificationID)
}

func (s *Service) fanOutNews(ctx context.Context, job *river.Job[news.PublishedArgs]) error {
	return s.fanOutNotification(ctx, job.Args.NewsID)
}

// fanOutNotification stores the recipients in pages and enqueues a job for each page, in one transaction.
// It is idempotent.
func (s *Service) fanOutNotification(ctx context.Context, notificationID uuid.UUID) error {
	source, err := s.DB.GetNotification(ctx, notificationID)
	if err != nil {
		return ignoreNoRows(fmt.Errorf("get notification %s: %w", notificationID, err))
	}
	members, hasAudience := audiences[source.SourceKind]
	if !hasAudience {
		return nil
	}
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		pages, err := tx.CreateDeliveryPages(ctx, database.CreateDeliveryPagesParams{
			NotificationID:        source.ID,
			NotificationCreatedAt: source.CreatedAt,
			SubjectID:             source.SubjectID,
			AuthorID:              source.AuthorID,
			IsNews:                source.SourceKind == string(KindNews),
			ReachesFollowers:      members.includes(roleFollower),
			ReachesSigners:        members.includes(roleSigner),
			ReachesEveryone:       members.includes(roleEveryone),
			HasPush:               s.PushSender != nil,
			HasEmail:              s.MailSender != nil,
			PushPageSize:          pushPageSize,
			EmailPageSize:         emailPageSize,
			Now:                   s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create delivery pages of notification %s: %w", source.ID, err)
		}
		for _, page := range pages {
			if err := s.enqueuePage(ctx, tx, page, members); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) enqueuePage(ctx context.Context, tx database.Tx, page database.CreateDeliveryPagesRow, members audience) error {
	options := &river.InsertOpts{Queue: jobs.PushQueue, MaxAttempts: maxDeliveryAttempts, Priority: personalPagePriority}
	if page.Channel == database.DeliveryChannelEmail {
		options.Queue = jobs.EmailQueue
		return s.Queue.Enqueue(ctx, tx, emailPageArgs{PageID: page.ID}, options)
	}
	if members.includes(roleEveryone) {
		options.Priority = broadcastPagePriority
	}
	return s.Queue.Enqueue(ctx, tx, pushPageArgs{PageID: page.ID}, options)
}

// pendingPage is a notification and the recipients of one page who have not received it.
type pendingPage struct {
	source       database.Notification
	recipientIDs []uuid.UUID
}

// getPendingPage returns no recipients if the subject has been deleted or removed since the fan-out.
func (s *Service) getPendingPage(ctx context.Context, pageID int64) (pendingPage, error) {
	page, err := s.DB.GetDeliveryPage(ctx, pageID)
	if err != nil {
		return pendingPage{}, ignoreNoRows(fmt.Errorf("get delivery page %d: %w", pageID, err))
	}
	source, err := s.DB.GetNotification(ctx, page.NotificationID)
	if err != nil {
		return pendingPage{}, ignoreNoRows(fmt.Errorf("get notification %s: %w", page.NotificationID, err))
	}
	if source.IsRemoved && source.SourceKind != string(database.EventKindRemoved) {
		return pendingPage{}, nil
	}
	return pendingPage{source: source, recipientIDs: page.PendingRecipientIds}, nil
}
