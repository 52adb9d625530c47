package main

import (
	"fmt"
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/identity"
)

// writeSealedList runs keygen in a new working directory, and writes sealed.csv with one code sealed for that key.
func writeSealedList(t *testing.T, personalCode string) {
	t.Chdir(t.TempDir())
	setting := strings.TrimSpace(requireCommand(t, "handover", "keygen"))
	var publicKey identity.HandoverKey
	require.NoError(t, publicKey.UnmarshalText([]byte(strings.TrimPrefix(setting, "HANDOVER_PUBLIC_KEY="))))
	code, err := identity.ParsePersonalCode(personalCode)
	require.NoError(t, err)
	sealedCode, err := publicKey.SealPersonalCode(code)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile("sealed.csv", fmt.Appendf(nil, "Nr.;Šifrēts personas kods\r\n1;%x\r\n", sealedCode), ownerOnlyPermissions))
}

func TestHandoverDecrypt_OpensCodesSealedWithKeygenKey(t *testing.T) {
	writeSealedList(t, "010180-10001")

	requireCommand(t, "handover", "decrypt", "sealed.csv", "decrypted.csv")

	decrypted, err := os.ReadFile("decrypted.csv")
	require.NoError(t, err)
	assert.Equal(t, "\uFEFFNr.;Personas kods\r\n1;010180-10001\r\n", string(decrypted))
}

func TestHandoverDecrypt_LeavesNoFileAfterFailure(t *testing.T) {
	writeSealedList(t, "010180-10001")
	requireCommand(t, "handover", "keygen", "--private-key-file=other.key")

	_, err := runCommand(t, "", "handover", "decrypt", "--private-key-file=other.key", "sealed.csv", "decrypted.csv")

	assert.ErrorContains(t, err, "row 1: the private key does not open")
	assert.NoFileExists(t, "decrypted.csv")
}

func TestHandoverKeygen_DoesNotOverwriteKey(t *testing.T) {
	t.Chdir(t.TempDir())
	requireCommand(t, "handover", "keygen")

	_, err := runCommand(t, "", "handover", "keygen")

	assert.ErrorIs(t, err, fs.ErrExist)
}

func TestHandoverKeygen_WritesKeyForOwnerOnly(t *testing.T) {
	t.Chdir(t.TempDir())

	requireCommand(t, "handover", "keygen")

	fileInfo, err := os.Stat("handover.key")
	require.NoError(t, err)
	assert.EqualValues(t, 0o600, fileInfo.Mode().Perm())
}
