package identitytest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"math/big"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// CertificateExpiryTime is the end of the validity period of every test certificate.
var CertificateExpiryTime = time.Date(2030, time.January, 1, 0, 0, 0, 0, time.UTC)

// Each key pair is generated on its first use in a test process, so that no key is committed.
var (
	GetClientKeyPair   = sync.OnceValue(generateKeyPair)
	GetBankKeyPair     = sync.OnceValue(generateKeyPair)
	GetNextBankKeyPair = sync.OnceValue(generateKeyPair)
	GetUnknownKeyPair  = sync.OnceValue(generateKeyPair)
)

// KeyPair is an RSA key and its self-signed certificate, in PEM.
type KeyPair struct {
	PrivateKey  string
	Certificate string
}

func generateKeyPair() KeyPair {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	template := &x509.Certificate{
		SerialNumber: big.NewInt(1),
		Subject:      pkix.Name{CommonName: "Rosini test"},
		NotBefore:    CertificateExpiryTime.AddDate(-10, 0, 0),
		NotAfter:     CertificateExpiryTime,
	}
	certificate, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	if err != nil {
		panic(err)
	}
	return KeyPair{
		PrivateKey:  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		Certificate: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate})),
	}
}

// WriteFile stores content for the duration of the test, and returns the path.
func WriteFile(t testing.TB, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	assert.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// BuildBankSettings returns a complete configuration of the bank with settingPrefix, during a key rotation.
func BuildBankSettings(t testing.TB, settingPrefix, bankURL string) map[string]string {
	t.Helper()
	return map[string]string{
		settingPrefix + "URL":                     bankURL,
		settingPrefix + "CLIENT_ID":               ClientID,
		settingPrefix + "PRIVATE_KEY_FILE":        WriteFile(t, GetClientKeyPair().PrivateKey),
		settingPrefix + "CLIENT_CERTIFICATE_FILE": WriteFile(t, GetClientKeyPair().Certificate),
		settingPrefix + "BANK_CERTIFICATES_FILE":  WriteFile(t, GetBankKeyPair().Certificate+GetNextBankKeyPair().Certificate),
	}
}
