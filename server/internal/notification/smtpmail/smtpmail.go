// Package smtpmail sends e-mail through the operator's SMTP server.
package smtpmail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"

	"rosini.lv/server/internal/notification"
)

const firstPermanentErrorCode = 500

// Config holds the SMTP settings. An empty Host means that there is no SMTP server.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Timeout applies to the connection, and to each message.
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"30s"`
	From    string        `env:"MAIL_FROM"`
}

var securityOptions = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"tls":      mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// Sender implements notification.MailSender.
type Sender struct {
	client *mail.Client
	from   *netmail.Address
}

// NewSender checks config, and opens no connection.
func NewSender(config Config) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM is %q, expected an address such as Rosini <info@rosini.example>", config.From)
	}
	securityOption, isKnown := securityOptions[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	options := []mail.Option{securityOption, mail.WithPort(config.Port), mail.WithTimeout(config.Timeout)}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// OpenConnection implements notification.MailSender.
func (s *Sender) OpenConnection(ctx context.Context) (notification.MailConnection, error) {
	session, err := s.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", s.client.ServerAddr(), err)
	}
	return &connection{sender: s, session: session}, nil
}

func (s *Sender) buildMessage(content notification.Mail) (*mail.Msg, error) {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	if err := message.To(content.To); err != nil {
		return nil, notification.ErrMailRejected
	}
	// The default Message-ID would reveal the host name of this machine.
	fromDomain := s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]
	message.SetMessageIDWithValue(uuid.NewString() + "@" + fromDomain)
	message.Subject(content.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetListUnsubscribe(content.UnsubscribeURL)
	message.SetListUnsubscribePost()
	message.SetBodyString(mail.TypeTextPlain, content.TextBody)
	message.AddAlternativeString(mail.TypeTextHTML, content.HTMLBody)
	return message, nil
}

type connection struct {
	sender  *Sender
	session *smtp.Client
}

func (c *connection) SendMail(content notification.Mail) error {
	message, err := c.sender.buildMessage(content)
	if err != nil {
		return err
	}
	err = c.sender.client.SendWithSMTPClient(c.session, message)
	// The RSET after an accepted message can fail, and a retry would then send it twice.
	if message.IsDelivered() {
		return nil
	}
	return redactError(err)
}

// redactError keeps only the step and the reply code, since the text of err can hold the address.
func redactError(err error) error {
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return errors.New("SMTP server did not accept the message")
	}
	if sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= firstPermanentErrorCode {
		return notification.ErrMailRejected
	}
	return fmt.Errorf("%s failed with SMTP reply code %d", sendError.Reason, sendError.ErrorCode())
}

// Close ignores errors, since the server has already accepted or refused each message.
func (c *connection) Close() {
	if err := c.session.Quit(); err != nil {
		_ = c.session.Close()
	}
}
