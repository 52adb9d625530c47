package identitytest

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"net/url"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// RunCommand returns the standard output of a command that must succeed. A missing command fails the test.
func RunCommand(t testing.TB, input, name string, arguments ...string) string {
	t.Helper()
	var errorOutput bytes.Buffer
	command := exec.CommandContext(t.Context(), name, arguments...)
	command.Stdin, command.Stderr = strings.NewReader(input), &errorOutput
	output, err := command.Output()
	assert.NoError(t, err, "%s %s: %s", name, arguments[0], &errorOutput)
	return string(output)
}

// JoinWithLengths builds the text that a bank link signs, independently of package banklink.
// fieldNames is separated by spaces.
func JoinWithLengths(message url.Values, fieldNames string) string {
	var joined strings.Builder
	for name := range strings.FieldsSeq(fieldNames) {
		fmt.Fprintf(&joined, "%03d%s", len([]rune(message.Get(name))), message.Get(name))
	}
	return joined.String()
}

// SignWithOpenSSL returns the signature of text in base64, with line breaks as a bank may send them.
func SignWithOpenSSL(t testing.TB, digestName, text string, signer KeyPair) string {
	t.Helper()
	signature := RunCommand(t, text, "openssl", "dgst", "-"+digestName, "-sign", WriteFile(t, signer.PrivateKey))
	encoded := base64.StdEncoding.EncodeToString([]byte(signature))
	return encoded[:len(encoded)/2] + "\r\n" + encoded[len(encoded)/2:] + "\r\n"
}

// VerifyWithOpenSSL fails the test unless the client's key made the base64 signature of text.
func VerifyWithOpenSSL(t testing.TB, digestName, text, encodedSignature string) {
	t.Helper()
	signature, err := base64.StdEncoding.DecodeString(encodedSignature)
	assert.NoError(t, err)
	publicKey := RunCommand(t, GetClientKeyPair().Certificate, "openssl", "x509", "-pubkey", "-noout")
	RunCommand(t, text, "openssl", "dgst", "-"+digestName, "-verify", WriteFile(t, publicKey), "-signature", WriteFile(t, string(signature)))
}
