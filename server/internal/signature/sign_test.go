package signature_test

import (
	"crypto/rand"
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/nacl/box"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func countSignatureRows(server *apitest.Server) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM signatures")
}

func fetchDetail(server *apitest.Server, initiativeID uuid.UUID) httpapi.InitiativeDetail {
	return apitest.DecodeBody[httpapi.InitiativeDetail](server.NewVisitor().Get("/initiatives/"+initiativeID.String()), http.StatusOK)
}

func TestCreateSignature_IncrementsCount(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{SignatureCount: 4})

	response := server.SignInCitizen().SignInitiative(initiativeID)

	assert.EqualValues(t, 5, apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).SignatureCount)
	assert.EqualValues(t, 5, fetchDetail(server, initiativeID).SignatureCount)
	assert.Equal(t, 5, countSignatureRows(server))
}

func TestCreateSignature_CountsOnTheDayInRiga(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.Clock.FreezeAt(time.Date(2027, time.January, 10, 22, 30, 0, 0, time.UTC))

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, "2027-01-11", apitest.QueryValue[string](server, "SELECT day::text FROM initiative_daily_counts"))
}

func TestCreateSignature_FollowsInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signer := server.SignInCitizen()

	signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	followed := apitest.DecodeBody[httpapi.InitiativePage](signer.Get("/me/follows"), http.StatusOK)
	require.Len(t, followed.Items, 1)
	assert.Equal(t, initiativeID, followed.Items[0].ID)
}

func TestCreateSignature_ReachesThreshold(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 3, SignatureCount: 2})

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	detail := fetchDetail(server, initiativeID)
	assert.Equal(t, httpapi.InitiativeStatusThresholdReached, detail.Status)
	assert.Equal(t, &apitest.StartTime, detail.ThresholdReachedAt)
}

func TestCreateSignature_ThresholdEventNamesNoSigner(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 1})

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Nil(t, apitest.QueryValue[*uuid.UUID](server, "SELECT actor_id FROM initiative_events WHERE kind = 'threshold_reached'"))
}

func TestCreateSignature_ContinuesAfterThreshold(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Status: initiative.ThresholdReached, Threshold: 3, SignatureCount: 3})

	response := server.SignInCitizen().SignInitiative(initiativeID)

	assert.EqualValues(t, 4, apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).SignatureCount)
}

func TestCreateSignature_RecordsOnlyRequiredAffirmations(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	server.SignIn(fakeidentity.Adult).SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"citizenship"}, apitest.QueryValue[[]string](server, "SELECT affirmations FROM signatures"))
}

func TestCreateSignature_HashesDifferBetweenInitiatives(t *testing.T) {
	server := apitest.NewServer(t)
	signer := server.SignInCitizen()

	signer.SignInitiative(server.CreateInitiative(fixtures.Initiative{})).RequireStatus(http.StatusCreated)
	signer.SignInitiative(server.CreateInitiative(fixtures.Initiative{})).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, apitest.QueryValue[int](server, "SELECT count(DISTINCT personal_code_hash) FROM signatures"))
}

func TestCreateSignature_StoresNoSealedCodeWithoutHandoverKey(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Nil(t, apitest.QueryValue[[]byte](server, "SELECT sealed_personal_code FROM signatures"))
}

func TestCreateSignature_StoresCodeSealedForHandoverKey(t *testing.T) {
	publicKey, privateKey, err := box.GenerateKey(rand.Reader)
	require.NoError(t, err)
	server := apitest.NewServer(t, apitest.WithSetting("HANDOVER_PUBLIC_KEY", base64.StdEncoding.EncodeToString(publicKey[:])))
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	server.SignIn(fakeidentity.Person{PersonalCode: "120390-10012", FullName: "Anna Bērziņa"}).SignInitiative(initiativeID)

	sealedCode := apitest.QueryValue[[]byte](server, "SELECT sealed_personal_code FROM signatures")
	personalCode, isOpened := box.OpenAnonymous(nil, sealedCode, publicKey, privateKey)
	require.True(t, isOpened)
	assert.Equal(t, "12039010012", string(personalCode))
}
