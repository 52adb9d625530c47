package identity_test

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/hex"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/nacl/box"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/identitytest"
	"rosini.lv/server/internal/identity"
)

func generateHashKey(t *testing.T) (key identity.HashKey) {
	require.NoError(t, key.UnmarshalText([]byte(identitytest.RunCommand(t, "", "openssl", "rand", "-base64", "32"))))
	return key
}

func startServerWithHandoverKey(t *testing.T) (server *apitest.Server, publicKey, privateKey *[32]byte) {
	publicKey, privateKey, err := box.GenerateKey(rand.Reader)
	require.NoError(t, err)
	return apitest.NewServer(t, apitest.WithSetting("HANDOVER_PUBLIC_KEY", base64.StdEncoding.EncodeToString(publicKey[:]))), publicKey, privateKey
}

func countSealedCodes(server *apitest.Server) int {
	return apitest.QueryValue[int](server,
		"SELECT (SELECT count(sealed_personal_code) FROM sessions) + (SELECT count(sealed_personal_code) FROM identity_sessions)")
}

func TestHashKey_RejectsWeakKey(t *testing.T) {
	for name, encoded := range map[string]string{
		"not base64":      "correct horse battery staple, twice over!",
		"31 bytes":        base64.StdEncoding.EncodeToString(generateHashKey(t)[:31]),
		"all zero":        base64.StdEncoding.EncodeToString(make([]byte, 32)),
		"a repeated word": base64.StdEncoding.EncodeToString([]byte(strings.Repeat("changeme", 4))),
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, new(identity.HashKey).UnmarshalText([]byte(encoded)), "PERSONAL_CODE_HASH_KEY")
		})
	}
}

func TestCheckFingerprint_AcceptsOnlyKeyOfDatabase(t *testing.T) {
	server := apitest.NewServer(t)

	assert.ErrorContains(t, generateHashKey(t).CheckFingerprint(t.Context(), server.DB), "not the key that this database was created with")
	assert.NoError(t, server.Config.HashKey.CheckFingerprint(t.Context(), server.DB))
}

func TestIdentification_StoresHMACOfPersonalCode(t *testing.T) {
	server := apitest.NewServer(t)
	expected := identitytest.RunCommand(t, "12039010012",
		"openssl", "dgst", "-sha256", "-binary", "-mac", "HMAC", "-macopt", "hexkey:"+hex.EncodeToString(server.Config.HashKey))

	userID := server.SignIn(fakeidentity.Adult).UserID

	assert.Equal(t, []byte(expected), apitest.QueryValue[[]byte](server, "SELECT personal_code_hash FROM users WHERE id = $1", userID))
}

func TestHashSigner_DiffersBetweenInitiatives(t *testing.T) {
	key, personalCodeHash := generateHashKey(t), []byte("personal code hash")

	assert.NotEqual(t, key.HashSigner(uuid.New(), personalCodeHash), key.HashSigner(uuid.New(), personalCodeHash))
}

func TestHandoverKey_RejectsMalformedKey(t *testing.T) {
	assert.ErrorContains(t, new(identity.HandoverKey).UnmarshalText([]byte("c2hvcnQ=")), "HANDOVER_PUBLIC_KEY")
}

func TestSealedCode_IsNotStoredWithoutHandoverKey(t *testing.T) {
	server := apitest.NewServer(t)

	server.SignIn(fakeidentity.Adult)

	assert.Zero(t, countSealedCodes(server))
}

func TestSealedCode_OpensWithPrivateKey(t *testing.T) {
	server, publicKey, privateKey := startServerWithHandoverKey(t)

	server.SignIn(fakeidentity.Adult)

	sealedCode := apitest.QueryValue[[]byte](server, "SELECT sealed_personal_code FROM sessions")
	personalCode, isOpened := box.OpenAnonymous(nil, sealedCode, publicKey, privateKey)
	require.True(t, isOpened)
	assert.Equal(t, "12039010012", string(personalCode))
}

func TestSealedCode_IsErasedWhenSigningWindowEnds(t *testing.T) {
	server, _, _ := startServerWithHandoverKey(t)
	server.SignIn(fakeidentity.Adult)
	// This identification is never exchanged for a token.
	confirmPerson(startFlow(t, server), fakeidentity.NewFormat)

	server.Clock.AdvanceBy(10*time.Minute - time.Second)
	server.RunScheduledTasks()
	assert.Equal(t, 2, countSealedCodes(server))

	server.Clock.AdvanceBy(time.Second)
	server.RunScheduledTasks()
	assert.Zero(t, countSealedCodes(server))
}
