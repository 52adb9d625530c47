package citadele

import (
	"crypto/x509"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"time"

	"github.com/beevik/etree"
	dsig "github.com/russellhaering/goxmldsig"

	"rosini.lv/server/internal/identity/banklink"
)

const (
	maxDocumentBytes  = 16 << 10
	amaiPath          = "Header/Extension/Amai"
	signatureDataPath = amaiPath + "/SignatureData"
)

// signatureElementNames are the XML-DSig elements that an enveloped RSA signature can hold.
var signatureElementNames = []string{
	"SignedInfo", "CanonicalizationMethod", "SignatureMethod", "Reference", "Transforms", "Transform",
	"InclusiveNamespaces", "DigestMethod", "DigestValue", "SignatureValue",
	"KeyInfo", "KeyName", "KeyValue", "RSAKeyValue", "Modulus", "Exponent",
	"X509Data", "X509IssuerSerial", "X509IssuerName", "X509SerialNumber", "X509SKI", "X509SubjectName", "X509Certificate",
}

// parseDocument returns the unverified root element. It drops the parser's errors, which can quote the document.
func parseDocument(encoded string) (*etree.Element, error) {
	if len(encoded) > maxDocumentBytes {
		return nil, fmt.Errorf("%s has %d bytes, expected at most %d", documentField, len(encoded), maxDocumentBytes)
	}
	document := etree.NewDocument()
	if err := document.ReadFromString(encoded); err != nil {
		return nil, fmt.Errorf("%s is not well-formed XML", documentField)
	}
	if len(document.ChildElements()) != 1 || document.Root().Tag != "FIDAVISTA" {
		return nil, fmt.Errorf("%s must have exactly one root element, FIDAVISTA", documentField)
	}
	return document.Root(), nil
}

// readSignedFields verifies a response, and returns the text of its header fields by element name.
func readSignedFields(encoded string, certificates banklink.Certificates, now time.Time) (url.Values, error) {
	root, err := parseDocument(encoded)
	if err != nil {
		return nil, err
	}
	signedRoot, err := verifySignature(root, certificates, now)
	if err != nil {
		return nil, err
	}
	fields := url.Values{}
	for _, element := range slices.Concat(signedRoot.FindElements("Header/*"), signedRoot.FindElements(amaiPath+"/*")) {
		if fields.Has(element.Tag) {
			return nil, fmt.Errorf("element %s is repeated", element.Tag)
		}
		fields.Set(element.Tag, element.Text())
	}
	return fields, nil
}

// verifySignature returns a tree that is parsed from the signed bytes only.
func verifySignature(root *etree.Element, certificates banklink.Certificates, now time.Time) (signedRoot *etree.Element, err error) {
	signatures := root.FindElements(signatureDataPath + "/Signature")
	if len(signatures) != 1 {
		return nil, fmt.Errorf("response has %d signatures, expected 1", len(signatures))
	}
	signature := signatures[0]
	// The digest covers nothing inside the signature, so an element inserted there leaves it valid.
	for _, element := range signature.FindElements(".//*") {
		if !slices.Contains(signatureElementNames, element.Tag) {
			return nil, errors.New("signature holds an element that is not part of XML-DSig")
		}
	}
	// Without KeyInfo, goxmldsig verifies with the one certificate of its store.
	for _, keyInfo := range signature.SelectElements("KeyInfo") {
		signature.RemoveChild(keyInfo)
	}

	err = certificates.VerifyWithAny(now, func(certificate *x509.Certificate) (err error) {
		validationContext := dsig.NewDefaultValidationContext(&dsig.MemoryX509CertificateStore{Roots: []*x509.Certificate{certificate}})
		validationContext.Clock = dsig.NewFakeClockAt(now)
		signedRoot, err = validationContext.Validate(root)
		return err
	})
	return signedRoot, err
}
