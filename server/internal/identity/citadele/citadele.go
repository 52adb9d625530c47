// Package citadele identifies people through Citadele's Digi:Link, version 5.0, whose messages are signed XML.
package citadele

import (
	"context"
	"crypto/rsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/banklink"
)

const (
	// ProductionURL receives the request form.
	ProductionURL = "https://online.citadele.lv/amai/start.htm"
	// DefaultBankID is the sender of the known sample responses.
	DefaultBankID = "10000"
)

const (
	documentField   = "xmldata"
	protocolVersion = "5.0"
	codeSuccess     = "100"
	codeCancelled   = "200"
	// timeLayout is followed by three digits of milliseconds, with no separator.
	timeLayout = "20060102150405"
)

// Provider implements identity.Provider.
type Provider struct {
	URL      string
	ClientID string
	// BankID is the expected sender of a response.
	BankID     string
	PrivateKey *rsa.PrivateKey
	// ClientCertificate belongs to PrivateKey, and is sent with each request.
	ClientCertificate *x509.Certificate
	BankCertificates  banklink.Certificates
}

// GenerateNonce implements identity.Provider.
func (Provider) GenerateNonce() string {
	return uuid.NewString()
}

// ReadNonce implements identity.Provider.
func (Provider) ReadNonce(values url.Values) string {
	root, err := parseDocument(values.Get(documentField))
	if err != nil {
		return ""
	}
	requestUID := root.FindElement(amaiPath + "/RequestUID")
	if requestUID == nil {
		return ""
	}
	return requestUID.Text()
}

// VerifyResponse implements identity.Provider. A response names no recipient: only its RequestUID makes it ours.
func (p Provider) VerifyResponse(_ context.Context, attempt identity.Attempt, values url.Values, now time.Time) (identity.Assertion, error) {
	fields, err := readSignedFields(values.Get(documentField), p.BankCertificates, now)
	if err != nil {
		return identity.Assertion{}, err
	}
	err = errors.Join(
		banklink.CheckFields(fields, map[string]string{
			"Request":    "AUTHRESP",
			"Version":    protocolVersion,
			"From":       p.BankID,
			"RequestUID": attempt.Nonce,
		}),
		checkTimestamp(fields.Get("Timestamp"), now),
	)
	if err != nil {
		return identity.Assertion{}, err
	}

	switch code := fields.Get("Code"); code {
	case codeSuccess:
		return identity.NewAssertion(fields.Get("PersonCode"), putGivenNamesFirst(fields.Get("Person")))
	case codeCancelled:
		return identity.Assertion{}, identity.ErrCancelled
	default:
		return identity.Assertion{}, fmt.Errorf("response Code is %q, expected %q", code, codeSuccess)
	}
}

func checkTimestamp(timestamp string, now time.Time) error {
	if expectedLength := len(timeLayout + "000"); len(timestamp) != expectedLength {
		return fmt.Errorf("response Timestamp has %d characters, expected %d", len(timestamp), expectedLength)
	}
	return banklink.CheckRigaTime(timeLayout, timestamp[:len(timeLayout)], now)
}
