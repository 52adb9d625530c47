// Package fakedelivery records pushes and e-mails in memory instead of sending them.
package fakedelivery

import (
	"context"
	"slices"
	"sync"

	"rosini.lv/server/internal/notification"
)

// maxRecordCount bounds the memory of a dev server that notifies many people.
const maxRecordCount = 10_000

// recorder keeps the latest records. It is safe for concurrent use.
type recorder[Record any] struct {
	mutex   sync.Mutex
	records []Record
}

func (r *recorder[Record]) addRecord(record Record) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.records = append(r.records[max(0, len(r.records)+1-maxRecordCount):], record)
}

func (r *recorder[Record]) listRecords() []Record {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.records)
}

// PushSender implements notification.PushSender.
type PushSender struct {
	recorder[notification.Push]
}

// SendPushes records every push as delivered.
func (s *PushSender) SendPushes(_ context.Context, pushes []notification.Push) ([]notification.PushOutcome, error) {
	for _, push := range pushes {
		s.addRecord(push)
	}
	return slices.Repeat([]notification.PushOutcome{notification.PushDelivered}, len(pushes)), nil
}

// ListPushes returns the recorded pushes, oldest first.
func (s *PushSender) ListPushes() []notification.Push {
	return s.listRecords()
}

// Mailbox implements notification.MailSender, and is its own connection.
type Mailbox struct {
	recorder[notification.Mail]
}

// OpenConnection implements notification.MailSender.
func (m *Mailbox) OpenConnection(context.Context) (notification.MailConnection, error) {
	return m, nil
}

// SendMail records mail.
func (m *Mailbox) SendMail(mail notification.Mail) error {
	m.addRecord(mail)
	return nil
}

// Close implements notification.MailConnection.
func (m *Mailbox) Close() {}

// ListMails returns the recorded e-mails, oldest first.
func (m *Mailbox) ListMails() []notification.Mail {
	return m.listRecords()
}
