package signature_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
)

func TestCreateSignature_IncrementsCount(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{SignatureCount: 4})

	response := server.SignInCitizen().SignInitiative(initiativeID)

	assert.EqualValues(t, 5, apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).SignatureCount)
	assert.Equal(t, 5, apitest.QueryValue[int](server, "SELECT count(*) FROM signatures"))
}

func TestCreateSignature_ReachesThreshold(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 3, SignatureCount: 2})

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	detail := apitest.DecodeBody[httpapi.InitiativeDetail](server.NewVisitor().Get("/initiatives/"+initiativeID.String()), http.StatusOK)
	assert.Equal(t, httpapi.InitiativeStatusThresholdReached, detail.Status)
}
