package signature_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
)

func fetchSigningStatus(client *apitest.Client, initiativeID uuid.UUID) httpapi.SigningStatus {
	return apitest.DecodeBody[httpapi.SigningStatus](client.Get("/initiatives/"+initiativeID.String()+"/signing-status"), http.StatusOK)
}

func TestGetSigningStatus_ListsRequiredAffirmations(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{MunicipalityID: new(int32(1))})

	actual := fetchSigningStatus(server.SignIn(fakeidentity.Adult), initiativeID)

	assert.Equal(t, httpapi.SigningStatus{RequiredAffirmations: []httpapi.Affirmation{"citizenship", "residency"}}, actual)
}

func TestGetSigningStatus_ReportsRefusal(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	actual := fetchSigningStatus(server.SignIn(fakeidentity.NonCitizen), initiativeID)

	assert.Equal(t, new("not_citizen"), actual.RefusalCode)
}

func TestGetSigningStatus_ReportsExistingSignature(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signer := server.SignInCitizen()
	created := apitest.DecodeBody[httpapi.CreatedSignature](signer.SignInitiative(initiativeID), http.StatusCreated)

	actual := fetchSigningStatus(signer, initiativeID)

	assert.Equal(t, httpapi.SigningStatus{
		SignedAt:             &created.SignedAt,
		ReceiptCode:          &created.ReceiptCode,
		IsFollowing:          true,
		RefusalCode:          new("duplicate"),
		RequiredAffirmations: []httpapi.Affirmation{},
	}, actual)
}

func TestListSignatures_PagesOwnSignaturesLatestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	firstID, secondID := server.CreateInitiative(fixtures.Initiative{}), server.CreateInitiative(fixtures.Initiative{})
	server.SignInCitizen().SignInitiative(server.CreateInitiative(fixtures.Initiative{}))
	signer := server.SignInCitizen()
	signer.SignInitiative(firstID)
	server.Clock.AdvanceBy(time.Minute)
	signer.SignInitiative(secondID)

	firstPage := apitest.DecodeBody[httpapi.InitiativePage](signer.Get("/me/signatures?limit=1"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.DecodeBody[httpapi.InitiativePage](signer.Get("/me/signatures?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []uuid.UUID{secondID, firstID}, []uuid.UUID{firstPage.Items[0].ID, secondPage.Items[0].ID})
	assert.Nil(t, secondPage.NextCursor)
}
