package account_test

import (
	"crypto/rand"
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/nacl/box"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

const gracePeriod = 14 * 24 * time.Hour

func requestDeletion(user *apitest.Client) httpapi.User {
	return apitest.DecodeBody[httpapi.User](user.Post("/me/deletion-request", nil), http.StatusOK)
}

func anonymizeUser(server *apitest.Server, user *apitest.Client) {
	requestDeletion(user)
	server.Clock.AdvanceBy(gracePeriod)
	server.RunScheduledTasks()
}

// findTablesContaining returns the tables, River's included, with a row that holds searchText in any letter case.
func findTablesContaining(server *apitest.Server, searchText string) []string {
	var matchingTables []string
	for _, table := range apitest.QueryValue[[]string](server,
		"SELECT array_agg(quote_ident(tablename)) FROM pg_tables WHERE schemaname = 'public'") {
		if apitest.QueryValue[bool](server, "SELECT EXISTS (SELECT FROM "+table+" AS row WHERE row::text ILIKE $1)", "%"+searchText+"%") {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestRequestDeletion_RecordsRequestAndDueTime(t *testing.T) {
	server := apitest.NewServer(t)

	user := requestDeletion(server.SignInCitizen())

	assert.Equal(t, &apitest.StartTime, user.DeletionRequestedAt)
	assert.Equal(t, new(apitest.StartTime.Add(gracePeriod)), user.DeletionDueAt)
}

func TestRequestDeletion_RepeatKeepsFirstTime(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	requestDeletion(user)
	server.Clock.AdvanceBy(time.Hour)

	assert.Equal(t, &apitest.StartTime, requestDeletion(user).DeletionRequestedAt)
}

func TestRequestDeletion_CancelsMonthlyDonationAtOnce(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)

	requestDeletion(account.Client)

	assert.Equal(t, "cancelled", apitest.QueryValue[string](server, "SELECT status::text FROM donations"))
}

func TestAnonymizeDueUsers_WaitsForGracePeriod(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	requestDeletion(user)
	server.Clock.AdvanceBy(gracePeriod - time.Second)

	server.RunScheduledTasks()

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestCancelDeletion_KeepsAccount(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	requestDeletion(user)

	user.Delete("/me/deletion-request").RequireStatus(http.StatusOK)

	server.Clock.AdvanceBy(gracePeriod)
	server.RunScheduledTasks()
	assert.Nil(t, apitest.DecodeBody[httpapi.User](user.Get("/me"), http.StatusOK).DeletionRequestedAt)
}

func TestAnonymizeDueUsers_LeavesNameAndEmailInNoTable(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)
	require.Subset(t, findTablesContaining(server, ownerSurname), []string{"users", "initiatives", "initiative_events", "push_tokens"})

	anonymizeUser(server, account.Client)

	assert.Empty(t, findTablesContaining(server, ownerSurname))
}

func TestAnonymizeDueUsers_LeavesNoLinkToUser(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)

	anonymizeUser(server, account.Client)

	// River deletes a finished job after a day of real time, which the test clock does not move.
	server.ExecuteSQL("DELETE FROM river_job WHERE state = 'completed'")
	assert.Empty(t, findTablesContaining(server, account.UserID.String()))
}

func TestAnonymizeDueUsers_KeepsOtherUsers(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)
	createFullAccount(server, otherPerson, otherSurname)
	expectedTables := findTablesContaining(server, otherSurname)

	anonymizeUser(server, account.Client)

	assert.ElementsMatch(t, expectedTables, findTablesContaining(server, otherSurname))
}

func TestAnonymizeDueUsers_KeepsOnlyDayOfSignature(t *testing.T) {
	publicKey, _, err := box.GenerateKey(rand.Reader)
	require.NoError(t, err)
	server := apitest.NewServer(t, apitest.WithSetting("HANDOVER_PUBLIC_KEY", base64.StdEncoding.EncodeToString(publicKey[:])))
	account := createFullAccount(server, owner, ownerSurname)

	anonymizeUser(server, account.Client)

	midnightInRiga := time.Date(2027, time.January, 9, 22, 0, 0, 0, time.UTC)
	assert.Equal(t, midnightInRiga, apitest.QueryValue[time.Time](server, "SELECT signed_at FROM signatures"))
	assert.Nil(t, apitest.QueryValue[[]byte](server, "SELECT sealed_personal_code FROM signatures"))
}

func TestAnonymizeDueUsers_KeepsPublishedInitiativeWithoutAuthor(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)

	anonymizeUser(server, account.Client)

	detail := apitest.DecodeBody[httpapi.InitiativeDetail](server.NewVisitor().Get("/initiatives/"+account.authoredID.String()), http.StatusOK)
	assert.Nil(t, detail.AuthorDisplayName)
}

func TestAnonymizeDueUsers_ReturningPersonCannotSignTwice(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)

	anonymizeUser(server, account.Client)

	server.SignIn(owner).SignInitiative(account.signedID).RequireRefusal(http.StatusConflict, "duplicate")
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT signature_count FROM initiatives WHERE id = $1", account.signedID))
}
