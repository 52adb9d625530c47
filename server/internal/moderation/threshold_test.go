package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
)

func (s scenario) patchThreshold(municipalityID int32, threshold int) apitest.Response {
	return s.moderator.Patch(fmt.Sprintf("/moderation/municipalities/%d", municipalityID), apitest.JSON{"signature_threshold": threshold})
}

func TestUpdateThreshold_AppliesToLaterPublication(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.InReview, MunicipalityID: new(rigaID)})

	scenario.patchThreshold(rigaID, 3).RequireStatus(http.StatusOK)
	scenario.postAction("/approval", apitest.JSON{"revision": 1}).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 3, scenario.getPublicDetail().Threshold)
}

func TestUpdateThreshold_LeavesPublishedInitiative(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{MunicipalityID: new(rigaID), Threshold: rigaThreshold})

	scenario.patchThreshold(rigaID, 3).RequireStatus(http.StatusOK)

	assert.EqualValues(t, rigaThreshold, scenario.getPublicDetail().Threshold)
}

func TestUpdateThreshold_RefusesValueOutOfRange(t *testing.T) {
	scenario := createReviewScenario(t)

	for _, threshold := range []int{0, 100_001} {
		assert.Contains(t, *scenario.patchThreshold(rigaID, threshold).RequireRefusal(http.StatusBadRequest, "invalid_request").Fields, "signature_threshold")
	}
}

func TestUpdateThreshold_RefusesUnknownMunicipality(t *testing.T) {
	createReviewScenario(t).patchThreshold(9999, 3).RequireRefusal(http.StatusNotFound, "not_found")
}
