// Package seb identifies people through SEB's e-link.
//
// The protocol has no nonce. The cookie of the form page ties a response to its identity session,
// and the digest of the signed fields keeps it from being accepted twice.
package seb

import (
	"context"
	"crypto"
	"crypto/rand"
	"errors"
	"net/url"
	"regexp"
	"time"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/identity/banklink"
)

// ProductionURL receives the request form.
const ProductionURL = "https://ibanka.seb.lv/ipc/epakindex.jsp"

const (
	bankID          = "SEBUB"
	protocolVersion = "001"
	requestService  = "0005"
	responseService = "0001"
	timeLayout      = "02.01.2006 15:04:05"
)

var responseFormat = banklink.MessageFormat{
	Hash:           crypto.SHA512,
	SignedFields:   []string{"IB_SND_ID", "IB_SERVICE", "IB_REC_ID", "IB_USER", "IB_DATE", "IB_TIME", "IB_USER_INFO", "IB_VERSION"},
	SignatureField: "IB_CRC",
}

var userNamePattern = regexp.MustCompile(`(?:^|;)\s*(?:NAME|USER)=([^;]*)`)

// Provider implements identity.Provider.
type Provider struct {
	URL              string
	ClientID         string
	BankCertificates banklink.Certificates
}

// GenerateNonce implements identity.Provider. Only the cookie carries this nonce.
func (Provider) GenerateNonce() string {
	return rand.Text()
}

// UsesForm implements identity.Provider.
func (Provider) UsesForm() bool {
	return true
}

// BuildRequest implements identity.Provider. The bank takes the callback URL from the contract.
func (p Provider) BuildRequest(attempt identity.Attempt, _ time.Time) (identity.Request, error) {
	return identity.Request{URL: p.URL, Form: url.Values{
		"IB_SND_ID":  {p.ClientID},
		"IB_SERVICE": {requestService},
		"IB_LANG":    {banklink.GetLanguageCode(attempt.Language)},
	}}, nil
}

// ReadNonce implements identity.Provider.
func (Provider) ReadNonce(url.Values) string {
	return ""
}

// VerifyResponse implements identity.Provider.
func (p Provider) VerifyResponse(_ context.Context, _ identity.Attempt, values url.Values, now time.Time) (identity.Assertion, error) {
	if err := p.checkResponse(values, now); err != nil {
		return identity.Assertion{}, err
	}
	nameMatch := userNamePattern.FindStringSubmatch(values.Get("IB_USER_INFO"))
	if nameMatch == nil {
		return identity.Assertion{}, errors.New("IB_USER_INFO has no NAME or USER entry")
	}
	assertion, err := identity.NewAssertion(values.Get("IB_USER"), nameMatch[1])
	if err != nil {
		return identity.Assertion{}, err
	}
	assertion.ResponseDigest, err = responseFormat.ComputeDigest(values)
	return assertion, err
}

func (p Provider) checkResponse(values url.Values, now time.Time) error {
	if err := responseFormat.VerifySignature(values, p.BankCertificates, now); err != nil {
		return err
	}
	return errors.Join(
		banklink.CheckFields(values, map[string]string{
			"IB_SERVICE": responseService,
			"IB_VERSION": protocolVersion,
			"IB_SND_ID":  bankID,
			"IB_REC_ID":  p.ClientID,
		}),
		banklink.CheckLatvianCodeFormat(values, "IB_USER"),
		banklink.CheckRigaTime(timeLayout, values.Get("IB_DATE")+" "+values.Get("IB_TIME"), now),
	)
}
