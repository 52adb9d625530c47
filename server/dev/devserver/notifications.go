package devserver

import "context"

type sentMessages struct {
	Items []map[string]any `json:"items"`
}

func (s *Server) listPushes(context.Context, struct{}) (sentMessages, error) {
	sent := sentMessages{Items: []map[string]any{}}
	for _, push := range s.PushSender.ListPushes() {
		sent.Items = append(sent.Items, map[string]any{
			"token":    push.Token,
			"platform": push.Platform,
			"title":    push.Title,
			"body":     push.Body,
			"data":     map[string]any{"kind": push.Kind, "notification_id": push.NotificationID},
		})
	}
	return sent, nil
}

func (s *Server) listEmails(context.Context, struct{}) (sentMessages, error) {
	sent := sentMessages{Items: []map[string]any{}}
	for _, mail := range s.Mailbox.ListMails() {
		sent.Items = append(sent.Items, map[string]any{
			"to":              mail.To,
			"subject":         mail.Subject,
			"text":            mail.TextBody,
			"html":            mail.HTMLBody,
			"unsubscribe_url": mail.UnsubscribeURL,
		})
	}
	return sent, nil
}
