package banklink_test

import (
	"crypto"
	"crypto/sha512"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity/banklink"
)

var format = banklink.MessageFormat{Hash: crypto.SHA512, SignedFields: []string{"SERVICE", "EMPTY", "NAME"}, SignatureField: "MAC"}

func TestComputeDigest_PrefixesLengthInCharacters(t *testing.T) {
	expected := sha512.Sum512([]byte("0043013" + "000" + "010DACE ĀBOLA"))

	actual, err := format.ComputeDigest(url.Values{"SERVICE": {"3013"}, "NAME": {"DACE ĀBOLA"}, "UNSIGNED": {"LAT"}})

	require.NoError(t, err)
	assert.Equal(t, expected[:], actual)
}

func TestComputeDigest_RejectsValueWithNoThreeDigitLength(t *testing.T) {
	for name, value := range map[string]string{"1000 characters": strings.Repeat("A", 1000), "invalid UTF-8": "\xc2BOLA"} {
		t.Run(name, func(t *testing.T) {
			_, err := format.ComputeDigest(url.Values{"NAME": {value}})

			assert.EqualError(t, err, "NAME is not valid UTF-8 of at most 999 characters")
		})
	}
}

func TestVerifySignature_RejectsMissingSignature(t *testing.T) {
	err := format.VerifySignature(url.Values{"SERVICE": {"3013"}}, nil, apitest.StartTime)

	assert.EqualError(t, err, "MAC holds no signature in base64")
}

func TestParsePrivateKey_ReadsPKCS8FromOpenSSL(t *testing.T) {
	pkcs1 := identitytest.GetClientKeyPair().PrivateKey
	expected, err := banklink.ParsePrivateKey([]byte(pkcs1))
	require.NoError(t, err)

	actual, err := banklink.ParsePrivateKey([]byte(identitytest.RunCommand(t, pkcs1, "openssl", "pkcs8", "-topk8", "-nocrypt")))

	require.NoError(t, err)
	assert.True(t, expected.Equal(actual))
}

func TestParseCertificates_RejectsNonRSAKey(t *testing.T) {
	certificate := identitytest.RunCommand(t, "",
		"openssl", "req", "-x509", "-newkey", "ed25519", "-nodes", "-subj", "/CN=test", "-keyout", identitytest.WriteFile(t, ""))

	_, err := banklink.ParseCertificates([]byte(certificate))

	assert.ErrorContains(t, err, "expected RSA")
}
