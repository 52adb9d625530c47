package smtpmail_test

import (
	"bytes"
	"io"
	"mime"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/notification/smtpmail"
)

const (
	unknownAddress = "unknown@example.lv"
	busyAddress    = "busy@example.lv"
)

// session is the server's side of an SMTP connection.
type session struct {
	received chan<- *mail.Message
}

func (session) Reset()                               {}
func (session) Logout() error                        { return nil }
func (session) Mail(string, *smtp.MailOptions) error { return nil }

func (session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if code, isRefused := map[string]int{unknownAddress: 550, busyAddress: 451}[address]; isRefused {
		return &smtp.SMTPError{Code: code, Message: "cannot deliver to " + address}
	}
	return nil
}

func (s session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := mail.ReadMessage(bytes.NewReader(data))
	s.received <- message
	return err
}

// openListener returns a loopback listener, and the settings that reach it.
func openListener(t *testing.T) (net.Listener, smtpmail.Config) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return listener, smtpmail.Config{Host: "127.0.0.1", Port: port, Security: "none", Timeout: 30 * time.Second, From: "Rosini <info@rosini.example>"}
}

func startSMTPServer(t *testing.T) (smtpmail.Config, <-chan *mail.Message) {
	listener, config := openListener(t)
	received := make(chan *mail.Message, 10)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session{received}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return config, received
}

func openConnection(t *testing.T, config smtpmail.Config) (notification.MailConnection, error) {
	sender, err := smtpmail.NewSender(config)
	require.NoError(t, err)
	return sender.OpenConnection(t.Context())
}

func connectToNewServer(t *testing.T) (notification.MailConnection, <-chan *mail.Message) {
	config, received := startSMTPServer(t)
	connection, err := openConnection(t, config)
	require.NoError(t, err)
	t.Cleanup(connection.Close)
	return connection, received
}

func createMail(address string) notification.Mail {
	return notification.Mail{
		To:             address,
		Subject:        "Iniciatīva ir sasniegusi mērķi",
		TextBody:       "Text",
		HTMLBody:       "<p>HTML</p>",
		UnsubscribeURL: "https://rosini.example/email/unsubscribe/token",
	}
}

func TestSendMail_DeliversTextAndHTML(t *testing.T) {
	connection, received := connectToNewServer(t)

	require.NoError(t, connection.SendMail(createMail("anna@example.lv")))

	message := <-received
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, "Iniciatīva ir sasniegusi mērķi", subject)
	assert.Equal(t, "<anna@example.lv>", message.Header.Get("To"))
	assert.Contains(t, message.Header.Get("Content-Type"), "multipart/alternative")
}

func TestSendMail_SetsOneClickUnsubscribeHeaders(t *testing.T) {
	connection, received := connectToNewServer(t)

	require.NoError(t, connection.SendMail(createMail("anna@example.lv")))

	header := (<-received).Header
	assert.Equal(t, "<https://rosini.example/email/unsubscribe/token>", header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", header.Get("List-Unsubscribe-Post"))
}

func TestSendMail_ReportsPermanentRejection(t *testing.T) {
	connection, _ := connectToNewServer(t)

	assert.ErrorIs(t, connection.SendMail(createMail(unknownAddress)), notification.ErrMailRejected)
}

func TestSendMail_ReportsTemporaryFailureWithoutAddress(t *testing.T) {
	connection, _ := connectToNewServer(t)

	err := connection.SendMail(createMail(busyAddress))

	assert.EqualError(t, err, "sending SMTP RCPT TO command failed with SMTP reply code 451")
}

func TestSendMail_ContinuesAfterRefusedRecipient(t *testing.T) {
	connection, received := connectToNewServer(t)
	require.Error(t, connection.SendMail(createMail(busyAddress)))

	require.NoError(t, connection.SendMail(createMail("anna@example.lv")))

	assert.Len(t, received, 1)
}

func TestOpenConnection_RefusesServerWithoutSTARTTLS(t *testing.T) {
	config, _ := startSMTPServer(t)
	config.Security = "starttls"

	_, err := openConnection(t, config)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestOpenConnection_TimesOutOnSilentServer(t *testing.T) {
	_, config := openListener(t)
	config.Timeout = 50 * time.Millisecond

	_, err := openConnection(t, config)

	assert.ErrorContains(t, err, "timeout")
}

func TestNewSender_NamesInvalidSetting(t *testing.T) {
	for name, config := range map[string]smtpmail.Config{
		"MAIL_FROM":     {Security: "tls"},
		"SMTP_SECURITY": {Security: "ssl", From: "info@rosini.example"},
	} {
		_, err := smtpmail.NewSender(config)
		assert.ErrorContains(t, err, name)
	}
}
