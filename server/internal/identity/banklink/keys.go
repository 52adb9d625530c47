package banklink

import (
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"time"
)

// Certificates are the pinned certificates of one bank. There are several while the bank rotates its key.
type Certificates []*x509.Certificate

// ParseCertificates reads one or more PEM certificates with RSA keys.
func ParseCertificates(encoded []byte) (Certificates, error) {
	var certificates Certificates
	for block, rest := pem.Decode(encoded); block != nil; block, rest = pem.Decode(rest) {
		certificate, err := x509.ParseCertificate(block.Bytes)
		if err != nil {
			return nil, fmt.Errorf("parse certificate %d: %w", len(certificates)+1, err)
		}
		if certificate.PublicKeyAlgorithm != x509.RSA {
			return nil, fmt.Errorf("certificate %d has a key of type %s, expected RSA", len(certificates)+1, certificate.PublicKeyAlgorithm)
		}
		certificates = append(certificates, certificate)
	}
	if len(certificates) == 0 {
		return nil, errors.New("no PEM certificate found")
	}
	return certificates, nil
}

// VerifyWithAny succeeds if verify accepts one of the certificates that are valid at now.
func (c Certificates) VerifyWithAny(now time.Time, verify func(*x509.Certificate) error) error {
	validCount := 0
	for _, certificate := range c {
		if now.Before(certificate.NotBefore) || now.After(certificate.NotAfter) {
			continue
		}
		validCount++
		if verify(certificate) == nil {
			return nil
		}
	}
	return fmt.Errorf("signature matches no bank certificate (%d configured, %d within their validity period)", len(c), validCount)
}

// ParsePrivateKey reads an unencrypted RSA key in PEM, as PKCS #1 or PKCS #8.
func ParsePrivateKey(encoded []byte) (*rsa.PrivateKey, error) {
	block, _ := pem.Decode(encoded)
	if block == nil {
		return nil, errors.New("no PEM private key found")
	}
	if key, err := x509.ParsePKCS1PrivateKey(block.Bytes); err == nil {
		return key, nil
	}
	parsed, err := x509.ParsePKCS8PrivateKey(block.Bytes)
	key, isRSA := parsed.(*rsa.PrivateKey)
	if err != nil || !isRSA {
		return nil, fmt.Errorf("PEM block %q is not an unencrypted RSA private key", block.Type)
	}
	return key, nil
}
