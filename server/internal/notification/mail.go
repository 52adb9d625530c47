package notification

import (
	"context"
	_ "embed" // For the e-mail templates.
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/messages"
)

// Mail is an e-mail to one address.
type Mail struct {
	To       string
	Subject  string
	TextBody string
	HTMLBody string
	// UnsubscribeURL accepts the POST of RFC 8058.
	UnsubscribeURL string
}

// ErrMailRejected means that the mail server refuses the recipient for good, so that a retry is useless.
var ErrMailRejected = errors.New("mail server rejected the recipient permanently")

// MailSender hands e-mail to a mail server. Its errors must not hold an address, since jobs store them.
type MailSender interface {
	OpenConnection(ctx context.Context) (MailConnection, error)
}

// MailConnection sends any number of e-mails, one at a time.
type MailConnection interface {
	SendMail(mail Mail) error
	Close()
}

var (
	//go:embed mail.html
	htmlMailSource string
	//go:embed mail.txt
	textMailSource string

	htmlMailTemplate = htmltemplate.Must(htmltemplate.New("mail.html").Parse(htmlMailSource))
	textMailTemplate = texttemplate.Must(texttemplate.New("mail.txt").Parse(textMailSource))
)

type emailRecipient = database.GetEmailRecipientRow

// mailContent is the part of an e-mail that differs between its kinds.
type mailContent struct {
	Subject string
	// InitiativeTitle, Note and the action are optional.
	InitiativeTitle string
	// Body has an empty line between paragraphs.
	Body        string
	Note        *string
	ActionLabel string
	ActionURL   string
}

// mailLayout is the data of the templates.
type mailLayout struct {
	mailContent
	Language       string
	UnsubscribeURL string
}

func (l mailLayout) Translate(messageID string) string {
	return messages.Translate(l.Language, messageID, nil)
}

func (l mailLayout) ListParagraphs() []string {
	return strings.Split(l.Body, "\n\n")
}

// sendMail returns nil after a permanent rejection, for which nothing remains to be done.
func (s *Service) sendMail(connection MailConnection, recipient emailRecipient, content mailContent) error {
	layout := mailLayout{mailContent: content, Language: string(recipient.Language), UnsubscribeURL: s.buildLinkURL(PurposeUnsubscribe, recipient)}
	var textBody, htmlBody strings.Builder
	if err := errors.Join(textMailTemplate.Execute(&textBody, layout), htmlMailTemplate.Execute(&htmlBody, layout)); err != nil {
		return fmt.Errorf("render e-mail: %w", err)
	}
	err := connection.SendMail(Mail{
		To:             recipient.Email,
		Subject:        content.Subject,
		TextBody:       textBody.String(),
		HTMLBody:       htmlBody.String(),
		UnsubscribeURL: layout.UnsubscribeURL,
	})
	if err != nil && !errors.Is(err, ErrMailRejected) {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}

// sendSingleMail is sendMail on a connection of its own.
func (s *Service) sendSingleMail(ctx context.Context, recipient emailRecipient, content mailContent) error {
	if s.MailSender == nil {
		return nil
	}
	connection, err := s.MailSender.OpenConnection(ctx)
	if err != nil {
		return fmt.Errorf("connect to mail server: %w", err)
	}
	defer connection.Close()
	return s.sendMail(connection, recipient, content)
}
