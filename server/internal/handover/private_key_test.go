package handover_test

import (
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/handover"
)

func generateKey(t *testing.T) handover.PrivateKey {
	key, err := handover.GeneratePrivateKey()
	require.NoError(t, err)
	return key
}

// exportSealedList returns a list with one signer whose code is sealed for key, and one with no code.
func exportSealedList(t *testing.T, key handover.PrivateKey) []byte {
	server := apitest.NewServer(t, apitest.WithSetting("HANDOVER_PUBLIC_KEY", key.EncodePublicKey()))
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{SignatureCount: 1}, fakeidentity.Adult)
	return exportFile(server, initiativeID, signerListFile)
}

func TestDecryptSignerList_RestoresPersonalCodes(t *testing.T) {
	key := generateKey(t)
	var output bytes.Buffer

	result, err := handover.DecryptSignerList(bytes.NewReader(exportSealedList(t, key)), &output, []handover.PrivateKey{generateKey(t), key})

	require.NoError(t, err)
	assert.Equal(t, handover.DecryptionResult{RowCount: 2, MissingCodeCount: 1}, result)
	assert.ElementsMatch(t, []string{fakeidentity.Adult.PersonalCode, ""}, readColumn(t, output.Bytes(), codeColumnIndex))
}

func TestDecryptSignerList_FailsWithOtherKey(t *testing.T) {
	sealedList := exportSealedList(t, generateKey(t))

	_, err := handover.DecryptSignerList(bytes.NewReader(sealedList), io.Discard, []handover.PrivateKey{generateKey(t)})

	assert.ErrorContains(t, err, "the private key does not open the sealed code")
}

func TestDecryptSignerList_FailsWithoutSealedColumn(t *testing.T) {
	_, err := handover.DecryptSignerList(strings.NewReader("Nr.;Vārds\r\n1;Anna\r\n"), io.Discard, nil)

	assert.ErrorContains(t, err, "not a signer list with sealed codes")
}

func TestParsePrivateKey_RejectsTruncatedKey(t *testing.T) {
	_, err := handover.ParsePrivateKey(generateKey(t).Encode()[:20])

	assert.ErrorContains(t, err, "32 bytes in base64")
}
