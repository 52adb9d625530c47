package signature_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity"
)

var withdrawingSigner = fakeidentity.Person{PersonalCode: "010180-19999", FullName: "Ilze Ozola", Citizenship: "LV"}

func withdrawSignature(client *apitest.Client, initiativeID uuid.UUID) apitest.Response {
	return client.Delete("/me/signatures/" + initiativeID.String())
}

// createSignedInitiative returns an initiative that withdrawingSigner has just signed, the signer's client, and the receipt code.
func createSignedInitiative(server *apitest.Server, fixture fixtures.Initiative) (uuid.UUID, *apitest.Client, string) {
	initiativeID := server.CreateInitiative(fixture)
	signer := server.SignIn(withdrawingSigner)
	created := apitest.DecodeBody[httpapi.CreatedSignature](signer.SignInitiative(initiativeID), http.StatusCreated)
	return initiativeID, signer, created.ReceiptCode
}

func TestWithdrawSignature_DecrementsCount(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{SignatureCount: 4})

	response := withdrawSignature(signer, initiativeID)

	assert.EqualValues(t, 4, apitest.DecodeBody[httpapi.Withdrawal](response, http.StatusOK).SignatureCount)
}

func TestWithdrawSignature_RemovesCodeFromReceiptList(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, receiptCode := createSignedInitiative(server, fixtures.Initiative{SignatureCount: 4})

	withdrawSignature(signer, initiativeID).RequireStatus(http.StatusOK)

	assert.NotContains(t, downloadReceiptCodes(server, initiativeID), receiptCode)
}

func TestWithdrawSignature_CountsConcurrentRepeatsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{SignatureCount: 4})

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, withdrawSignature(signer, initiativeID).StatusCode) })
	}
	requests.Wait()

	assert.Equal(t, 4, apitest.QueryValue[int](server, "SELECT signature_count FROM initiatives"))
}

func TestWithdrawSignature_LeavesOtherPeoplesSignatures(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, _, receiptCode := createSignedInitiative(server, fixtures.Initiative{})

	withdrawSignature(server.SignInCitizen(), initiativeID).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{receiptCode}, downloadReceiptCodes(server, initiativeID))
}

func TestWithdrawSignature_DecrementsTheDayOfSigningInRiga(t *testing.T) {
	server := apitest.NewServer(t)
	server.Clock.FreezeAt(time.Date(2027, time.January, 10, 22, 30, 0, 0, time.UTC))
	initiativeID, _, _ := createSignedInitiative(server, fixtures.Initiative{})
	server.Clock.AdvanceBy(72 * time.Hour)

	withdrawSignature(server.SignIn(withdrawingSigner), initiativeID).RequireStatus(http.StatusOK)

	assert.Zero(t, apitest.QueryValue[int](server, "SELECT signature_count FROM initiative_daily_counts WHERE day = '2027-01-11'"))
}

func TestWithdrawSignature_RefusesStaleIdentification(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{})
	server.Clock.AdvanceBy(identity.SigningWindow)

	withdrawSignature(signer, initiativeID).RequireRefusal(http.StatusForbidden, "session_expired")
}

func TestWithdrawSignature_RefusesAfterDeadline(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{Deadline: apitest.StartTime.Add(time.Minute)})
	server.Clock.AdvanceBy(time.Minute)

	withdrawSignature(signer, initiativeID).RequireRefusal(http.StatusConflict, "closed")
}

func TestWithdrawSignature_RefusesAfterSubmission(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{Threshold: 1})
	server.ExecuteSQL("UPDATE initiatives SET status = 'submitted'")

	withdrawSignature(signer, initiativeID).RequireRefusal(http.StatusConflict, "closed")
}

func TestWithdrawSignature_AllowsSigningAgainWithNewCode(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, firstCode := createSignedInitiative(server, fixtures.Initiative{})
	withdrawSignature(signer, initiativeID).RequireStatus(http.StatusOK)

	response := signer.SignInitiative(initiativeID)

	assert.NotEqual(t, firstCode, apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).ReceiptCode)
}

func TestWithdrawSignature_NeverRepeatsThresholdEvent(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, signer, _ := createSignedInitiative(server, fixtures.Initiative{Threshold: 3, SignatureCount: 2})

	withdrawSignature(signer, initiativeID).RequireStatus(http.StatusOK)
	signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events WHERE kind = 'threshold_reached'"))
}
