// Package swedbank identifies people through Swedbank's bank link, version 009.
package swedbank

import (
	"context"
	"crypto"
	"crypto/rsa"
	"errors"
	"net/url"
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/banklink"
)

// ProductionURL receives the request form.
const ProductionURL = "https://www.swedbank.lv/banklink"

const (
	bankID          = "SWEDBANK_LV"
	protocolVersion = "009"
	requestService  = "4012"
	responseService = "3013"
	timeLayout      = "2006-01-02T15:04:05Z0700"
)

var requestFormat = banklink.MessageFormat{
	Hash:           crypto.SHA512,
	SignedFields:   []string{"VK_SERVICE", "VK_VERSION", "VK_SND_ID", "VK_REC_ID", "VK_NONCE", "VK_RETURN", "VK_DATETIME", "VK_RID"},
	SignatureField: "VK_MAC",
}

var responseFormat = banklink.MessageFormat{
	Hash: crypto.SHA512,
	SignedFields: []string{
		"VK_SERVICE", "VK_VERSION", "VK_DATETIME", "VK_SND_ID", "VK_REC_ID", "VK_NONCE",
		"VK_USER_NAME", "VK_USER_ID", "VK_COUNTRY", "VK_OTHER", "VK_TOKEN", "VK_RID",
	},
	SignatureField: "VK_MAC",
}

// Provider implements identity.Provider.
type Provider struct {
	URL              string
	ClientID         string
	PrivateKey       *rsa.PrivateKey
	BankCertificates banklink.Certificates
}

// GenerateNonce implements identity.Provider.
func (Provider) GenerateNonce() string {
	return banklink.GenerateNumericNonce()
}

// UsesForm implements identity.Provider.
func (Provider) UsesForm() bool {
	return true
}

// BuildRequest implements identity.Provider.
func (p Provider) BuildRequest(attempt identity.Attempt, now time.Time) (identity.Request, error) {
	form := url.Values{
		"VK_SERVICE":  {requestService},
		"VK_VERSION":  {protocolVersion},
		"VK_SND_ID":   {p.ClientID},
		"VK_REC_ID":   {bankID},
		"VK_NONCE":    {attempt.Nonce},
		"VK_RETURN":   {attempt.CallbackURL},
		"VK_DATETIME": {now.In(calendar.Riga).Format(timeLayout)},
		"VK_RID":      {""},
		"VK_ENCODING": {"UTF-8"},
		"VK_LANG":     {banklink.GetLanguageCode(attempt.Language)},
	}
	if err := requestFormat.AddSignature(form, p.PrivateKey); err != nil {
		return identity.Request{}, err
	}
	return identity.Request{URL: p.URL, Form: form}, nil
}

// ReadNonce implements identity.Provider.
func (Provider) ReadNonce(values url.Values) string {
	return values.Get("VK_NONCE")
}

// VerifyResponse implements identity.Provider.
func (p Provider) VerifyResponse(_ context.Context, attempt identity.Attempt, values url.Values, now time.Time) (identity.Assertion, error) {
	if err := responseFormat.VerifySignature(values, p.BankCertificates, now); err != nil {
		return identity.Assertion{}, err
	}
	// One certificate covers three countries, whose personal codes all have 11 digits.
	err := banklink.CheckFields(values, map[string]string{
		"VK_SERVICE": responseService,
		"VK_VERSION": protocolVersion,
		"VK_SND_ID":  bankID,
		"VK_REC_ID":  p.ClientID,
		"VK_COUNTRY": "LV",
		"VK_NONCE":   attempt.Nonce,
	})
	if err != nil {
		return identity.Assertion{}, err
	}
	if err := checkResponseTime(values.Get("VK_DATETIME"), now); err != nil {
		return identity.Assertion{}, err
	}
	return identity.NewAssertion(values.Get("VK_USER_ID"), values.Get("VK_USER_NAME"))
}

// checkResponseTime accepts a UTC offset with or without a colon.
func checkResponseTime(value string, now time.Time) error {
	for _, layout := range []string{timeLayout, time.RFC3339} {
		if responseTime, err := time.Parse(layout, value); err == nil {
			return banklink.CheckTime(responseTime, now)
		}
	}
	return errors.New("VK_DATETIME is not a time with a UTC offset")
}
