// Package notification tells people of events: by push, by e-mail and in the inbox.
package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/jobs"
)

const (
	// maxDeliveryAttempts spans about 11 hours with River's backoff.
	maxDeliveryAttempts = 12
	// deliveryPageLifetime outlasts the last attempt of a page's job.
	deliveryPageLifetime = 48 * time.Hour
	// pushTokenLifetime outlasts a collection and its outcome for a user who never opens the app.
	pushTokenLifetime = 2 * 365 * 24 * time.Hour
)

// Service delivers notifications, and holds the inbox, the push tokens and the e-mail addresses.
type Service struct {
	DB      *database.DB
	Clock   clock.Clock
	Queue   *jobs.Queue
	HashKey identity.HashKey
	// PublicURL is the origin of the links in an e-mail.
	PublicURL string
	// PushSender is nil if the server sends no push.
	PushSender PushSender
	// MailSender is nil if the server sends no e-mail.
	MailSender MailSender
}

// RegisterJobs adds the fan-out, the deliveries and the nightly cleanup.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, s.fanOutEvent)
	jobs.AddWorker(registry, s.fanOutNews)
	jobs.AddWorker(registry, s.sendPushPage)
	jobs.AddWorker(registry, s.sendEmailPage)
	jobs.AddWorker(registry, s.sendPersonalEmail)
	jobs.AddWorker(registry, s.sendConfirmationEmail)
	registry.AddTask(jobs.Task{Name: "delete_old_notification_data", Schedule: jobs.Nightly, Run: s.deleteOldData})
}

func (s *Service) deleteOldData(ctx context.Context) error {
	now := s.Clock.Now()
	err := errors.Join(
		s.DB.DeleteOldDeliveryPages(ctx, now.Add(-deliveryPageLifetime)),
		s.DB.DeleteOldPushTokens(ctx, now.Add(-pushTokenLifetime)),
		s.DB.DeleteOldEmailConfirmationRequests(ctx, now.Add(-confirmationLimitWindow)),
	)
	if err != nil {
		return fmt.Errorf("delete old notification data: %w", err)
	}
	return nil
}

// ignoreNoRows ends a job whose row has been deleted since the job was enqueued.
func ignoreNoRows(err error) error {
	if database.IsNoRows(err) {
		return nil
	}
	return err
}
