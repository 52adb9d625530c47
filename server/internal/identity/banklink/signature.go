// Package banklink holds what the protocols of the banks share: keys, the length-prefixed signature and time checks.
package banklink

import (
	"crypto"
	"crypto/rsa"
	_ "crypto/sha1"   // Registers crypto.SHA1, which Luminor requires.
	_ "crypto/sha512" // Registers crypto.SHA512.
	"crypto/x509"
	"encoding/base64"
	"fmt"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"
)

// maxFieldLength is the most that a three-digit prefix can state.
const maxFieldLength = 999

// MessageFormat describes the RSA PKCS #1 v1.5 signature of one kind of message.
type MessageFormat struct {
	Hash crypto.Hash
	// SignedFields are in the order of signing.
	SignedFields   []string
	SignatureField string
}

// ComputeDigest hashes the signed fields of message, each as its length in three digits and then its value.
// A length counts characters, not bytes.
func (f MessageFormat) ComputeDigest(message url.Values) ([]byte, error) {
	hash := f.Hash.New()
	for _, field := range f.SignedFields {
		value := message.Get(field)
		length := utf8.RuneCountInString(value)
		if !utf8.ValidString(value) || length > maxFieldLength {
			return nil, fmt.Errorf("%s is not valid UTF-8 of at most %d characters", field, maxFieldLength)
		}
		fmt.Fprintf(hash, "%03d%s", length, value)
	}
	return hash.Sum(nil), nil
}

// AddSignature sets the signature field of message.
func (f MessageFormat) AddSignature(message url.Values, key *rsa.PrivateKey) error {
	digest, err := f.ComputeDigest(message)
	if err != nil {
		return err
	}
	signature, err := rsa.SignPKCS1v15(nil, key, f.Hash, digest)
	if err != nil {
		return fmt.Errorf("compute %s: %w", f.SignatureField, err)
	}
	message.Set(f.SignatureField, base64.StdEncoding.EncodeToString(signature))
	return nil
}

// VerifySignature checks that the key of one of certificates signed message.
func (f MessageFormat) VerifySignature(message url.Values, certificates Certificates, now time.Time) error {
	digest, err := f.ComputeDigest(message)
	if err != nil {
		return err
	}
	// The decoder skips line breaks.
	signature, err := base64.StdEncoding.DecodeString(strings.TrimSpace(message.Get(f.SignatureField)))
	if err != nil || len(signature) == 0 {
		return fmt.Errorf("%s holds no signature in base64", f.SignatureField)
	}
	return certificates.VerifyWithAny(now, func(certificate *x509.Certificate) error {
		return rsa.VerifyPKCS1v15(certificate.PublicKey.(*rsa.PublicKey), f.Hash, digest, signature)
	})
}
