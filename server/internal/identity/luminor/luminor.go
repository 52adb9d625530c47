// Package luminor identifies people through Luminor's bank link, version 101.
package luminor

import (
	"context"
	"crypto"
	"crypto/rsa"
	"errors"
	"net/url"
	"time"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/banklink"
)

// ProductionURL receives the request form.
const ProductionURL = "https://ib.luminor.lv/login/rid_login.php"

const (
	bankID          = "RIKOLV2X"
	protocolVersion = "101"
	requestService  = "3001"
	responseService = "2001"
	timeLayout      = "20060102150405"
)

var requestFormat = banklink.MessageFormat{
	Hash:           crypto.SHA1,
	SignedFields:   []string{"VK_SERVICE", "VK_VERSION", "VK_SND_ID", "VK_STAMP", "VK_RETURN"},
	SignatureField: "VK_MAC",
}

var responseFormat = banklink.MessageFormat{
	Hash: crypto.SHA1,
	SignedFields: []string{
		"VK_SERVICE", "VK_VERSION", "VK_SND_ID", "VK_REC_ID", "VK_STAMP", "VK_T_NO",
		"VK_PER_CODE", "VK_PER_FNAME", "VK_PER_LNAME", "VK_COM_CODE", "VK_COM_NAME", "VK_TIME",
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
func (p Provider) BuildRequest(attempt identity.Attempt, _ time.Time) (identity.Request, error) {
	form := url.Values{
		"VK_SERVICE": {requestService},
		"VK_VERSION": {protocolVersion},
		"VK_SND_ID":  {p.ClientID},
		"VK_STAMP":   {attempt.Nonce},
		"VK_RETURN":  {attempt.CallbackURL},
		"VK_LANG":    {banklink.GetLanguageCode(attempt.Language)},
	}
	if err := requestFormat.AddSignature(form, p.PrivateKey); err != nil {
		return identity.Request{}, err
	}
	return identity.Request{URL: p.URL, Form: form}, nil
}

// ReadNonce implements identity.Provider.
func (Provider) ReadNonce(values url.Values) string {
	return values.Get("VK_STAMP")
}

// VerifyResponse implements identity.Provider. A response that names only a company identifies nobody.
func (p Provider) VerifyResponse(_ context.Context, attempt identity.Attempt, values url.Values, now time.Time) (identity.Assertion, error) {
	if err := responseFormat.VerifySignature(values, p.BankCertificates, now); err != nil {
		return identity.Assertion{}, err
	}
	err := errors.Join(
		banklink.CheckFields(values, map[string]string{
			"VK_SERVICE": responseService,
			"VK_VERSION": protocolVersion,
			"VK_SND_ID":  bankID,
			"VK_REC_ID":  p.ClientID,
			"VK_STAMP":   attempt.Nonce,
		}),
		banklink.CheckLatvianCodeFormat(values, "VK_PER_CODE"),
		banklink.CheckRigaTime(timeLayout, values.Get("VK_TIME"), now),
	)
	if err != nil {
		return identity.Assertion{}, err
	}
	return identity.NewAssertion(values.Get("VK_PER_CODE"), values.Get("VK_PER_FNAME")+" "+values.Get("VK_PER_LNAME"))
}
