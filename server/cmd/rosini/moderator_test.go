package main

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/internal/httpapi"
)

const queuePath = "/moderation/initiatives"

// startServerForCommands starts a server that knows fakeidentity.Adult, and gives the commands its settings.
func startServerForCommands(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	server.SignIn(fakeidentity.Adult)
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	t.Setenv("PERSONAL_CODE_HASH_KEY", base64.StdEncoding.EncodeToString(server.Config.HashKey))
	return server
}

func TestModeratorGrant_ReadsCodeFromInputAndGrantsRole(t *testing.T) {
	server := startServerForCommands(t)

	output, err := runCommand(t, " 12039010012\n", "moderator", "grant")

	require.NoError(t, err)
	assert.Contains(t, output, "Anna Bērziņa now has the role moderator")
	server.SignIn(fakeidentity.Adult).Get(queuePath).RequireStatus(http.StatusOK)
}

func TestModeratorGrant_IsAuditedOnce(t *testing.T) {
	server := startServerForCommands(t)

	requireCommand(t, "moderator", "grant", fakeidentity.Adult.PersonalCode)
	requireCommand(t, "moderator", "grant", fakeidentity.Adult.PersonalCode)

	entries := apitest.DecodeBody[httpapi.AuditLogPage](server.SignInModerator().Get("/moderation/audit-log"), http.StatusOK).Items
	require.Len(t, entries, 1)
	assert.Equal(t, httpapi.AuditLogEntryActionRoleGranted, entries[0].Action)
	assert.Equal(t, fakeidentity.Adult.FullName, entries[0].Subject)
}

func TestModeratorGrant_FailsForPersonWithoutAccount(t *testing.T) {
	startServerForCommands(t)

	_, err := runCommand(t, "", "moderator", "grant", fakeidentity.NewFormat.PersonalCode)

	assert.ErrorContains(t, err, "must identify in the app once first")
}

func TestModeratorRevoke_EndsSessionsAndAccess(t *testing.T) {
	server := startServerForCommands(t)
	moderator := server.SignInModerator()

	requireCommand(t, "moderator", "revoke", fakeidentity.Moderator.PersonalCode)

	moderator.Get(queuePath).RequireRefusal(http.StatusUnauthorized, "unauthenticated")
	server.SignInModerator().Get(queuePath).RequireRefusal(http.StatusForbidden, "forbidden")
}

func TestModeratorList_PrintsNames(t *testing.T) {
	startServerForCommands(t)

	assert.Equal(t, "Ilze Kalniņa\n", requireCommand(t, "moderator", "list"))
}
