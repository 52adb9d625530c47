package citadele

import (
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/beevik/etree"
	dsig "github.com/russellhaering/goxmldsig"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/identity"
)

const (
	fidavistaNamespace = "http://ivis.eps.gov.lv/XMLSchemas/100017/fidavista/v1-1"
	amaiNamespace      = "http://online.citadele.lv/XMLSchemas/amai/"
)

// UsesForm implements identity.Provider.
func (Provider) UsesForm() bool {
	return true
}

// BuildRequest implements identity.Provider.
func (p Provider) BuildRequest(attempt identity.Attempt, now time.Time) (identity.Request, error) {
	document := p.buildRequestDocument(attempt, now)
	if err := p.addSignature(document.Root()); err != nil {
		return identity.Request{}, fmt.Errorf("sign request: %w", err)
	}
	encoded, err := document.WriteToString()
	if err != nil {
		return identity.Request{}, fmt.Errorf("serialize request: %w", err)
	}
	return identity.Request{URL: p.URL, Form: url.Values{documentField: {encoded}}}, nil
}

func (p Provider) buildRequestDocument(attempt identity.Attempt, now time.Time) *etree.Document {
	document := etree.NewDocument()
	document.CreateProcInst("xml", `version="1.0" encoding="UTF-8"`)
	root := document.CreateElement("FIDAVISTA")
	root.CreateAttr("xmlns", fidavistaNamespace)
	root.CreateAttr("xmlns:xsi", "http://www.w3.org/2001/XMLSchema-instance")
	root.CreateAttr("xsi:schemaLocation", fidavistaNamespace+" "+fidavistaNamespace+"/fidavista.xsd")

	header := root.CreateElement("Header")
	header.CreateElement("Timestamp").SetText(strings.Replace(now.In(calendar.Riga).Format(timeLayout+".000"), ".", "", 1))
	header.CreateElement("From").SetText(p.ClientID)

	amai := header.CreateElement("Extension").CreateElement("Amai")
	amai.CreateAttr("xmlns", amaiNamespace)
	amai.CreateAttr("xsi:schemaLocation", amaiNamespace+" "+amaiNamespace+"amai.xsd")
	amai.CreateElement("Request").SetText("AUTHREQ")
	amai.CreateElement("RequestUID").SetText(attempt.Nonce)
	amai.CreateElement("Version").SetText(protocolVersion)
	amai.CreateElement("Language").SetText(strings.ToUpper(string(attempt.Language)))
	amai.CreateElement("ReturnURL").SetText(attempt.CallbackURL)
	amai.CreateElement("SignatureData")
	return document
}

// addSignature puts an enveloped RSA-SHA256 signature of the whole document into SignatureData.
func (p Provider) addSignature(root *etree.Element) error {
	signingContext, err := dsig.NewSigningContext(p.PrivateKey, [][]byte{p.ClientCertificate.Raw})
	if err != nil {
		return err
	}
	signingContext.Prefix = ""
	signingContext.Canonicalizer = dsig.MakeC14N10RecCanonicalizer()
	signature, err := signingContext.ConstructSignature(root, true)
	if err != nil {
		return err
	}
	root.FindElement(signatureDataPath).AddChild(signature)
	return nil
}
