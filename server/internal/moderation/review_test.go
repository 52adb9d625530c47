package moderation_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func TestApproveInitiative_PublishesWithZeroSignatures(t *testing.T) {
	scenario := createReviewScenario(t)

	scenario.postAction("/approval", apitest.JSON{"revision": 1, "topic": "culture"}).RequireStatus(http.StatusOK)

	detail := scenario.getPublicDetail()
	assert.Equal(t, httpapi.InitiativeStatusCollecting, detail.Status)
	assert.Equal(t, httpapi.TopicCulture, detail.Topic)
	assert.EqualValues(t, 0, detail.SignatureCount)
	assert.EqualValues(t, 10_000, detail.Threshold)
	assert.Equal(t, apitest.StartTime, detail.PublishedAt)
}

func TestApproveInitiative_DefaultDeadlineIsSignableThroughSameDayNextYear(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.postAction("/approval", apitest.JSON{"revision": 1}).RequireStatus(http.StatusOK)
	midnightInRiga := time.Date(2028, time.January, 10, 22, 0, 0, 0, time.UTC)

	scenario.Clock.FreezeAt(midnightInRiga.Add(-time.Second))
	scenario.SignInCitizen().SignInitiative(scenario.initiativeID).RequireStatus(http.StatusCreated)

	scenario.Clock.FreezeAt(midnightInRiga)
	scenario.SignInCitizen().SignInitiative(scenario.initiativeID).RequireRefusal(http.StatusConflict, "closed")
}

func TestApproveInitiative_StoresMidnightAfterDeadlineDate(t *testing.T) {
	scenario := createReviewScenario(t)

	scenario.postAction("/approval", apitest.JSON{"revision": 1, "deadline_date": "2027-07-10"}).RequireStatus(http.StatusOK)

	assert.Equal(t, time.Date(2027, time.July, 10, 21, 0, 0, 0, time.UTC), scenario.getPublicDetail().Deadline)
}

func TestApproveInitiative_RefusesDeadlineDateOutOfRange(t *testing.T) {
	scenario := createReviewScenario(t)
	for deadlineDate, expectedMessage := range map[string]string{
		"2027-01-09": "The date cannot be in the past",
		"2032-01-11": "At most 60 months from today",
	} {
		response := scenario.postAction("/approval", apitest.JSON{"revision": 1, "deadline_date": deadlineDate})

		assert.Equal(t, map[string]string{"deadline_date": expectedMessage}, getFieldErrors(response))
	}
}

func TestApproveInitiative_CopiesDisplayName(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.postAction("/approval", apitest.JSON{"revision": 1}).RequireStatus(http.StatusOK)

	scenario.ExecuteSQL("UPDATE users SET display_name = 'Cits vārds'")

	assert.Equal(t, new("Jānis V."), scenario.getPublicDetail().AuthorDisplayName)
}

func TestApproveInitiative_RefusesUnknownID(t *testing.T) {
	moderator := apitest.NewServer(t).SignInModerator()

	moderator.Post(buildPath(uuid.New(), "/approval"), apitest.JSON{"revision": 1}).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestDecision_RefusesOutdatedRevision(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.ExecuteSQL("UPDATE initiatives SET revision = 2")

	for _, suffix := range []string{"/approval", "/rejection"} {
		scenario.postAction(suffix, apitest.JSON{"revision": 1, "remark": "Jālabo"}).RequireRefusal(http.StatusConflict, "revision_conflict")
	}
}

func TestDecision_OneOfConcurrentDecisionsWins(t *testing.T) {
	scenario := createReviewScenario(t)
	suffixes := []string{"/approval", "/rejection", "/approval", "/rejection"}
	responses := make([]apitest.Response, len(suffixes))

	var group sync.WaitGroup
	for index, suffix := range suffixes {
		group.Go(func() {
			responses[index] = scenario.postAction(suffix, apitest.JSON{"revision": 1, "remark": "Jālabo"})
		})
	}
	group.Wait()

	resultCounts := map[string]int{}
	for _, response := range responses {
		resultCounts[getResult(t, response)]++
	}
	assert.Equal(t, map[string]int{allowed: 1, "invalid_transition": 3}, resultCounts)
	assert.Len(t, scenario.listAuditLog("").Items, 1)
}

func TestRejectInitiative_ShowsNormalizedRemarkToAuthor(t *testing.T) {
	scenario := createReviewScenario(t)

	scenario.postAction("/rejection", apitest.JSON{"revision": 1, "remark": " Precizē.\r\nPaldies! "}).RequireStatus(http.StatusOK)

	response := scenario.SignIn(fixtures.DefaultAuthor).Get("/me/initiatives/" + scenario.initiativeID.String())
	assert.Equal(t, new("Precizē.\nPaldies!"), apitest.DecodeBody[httpapi.AuthoredInitiative](response, http.StatusOK).ModeratorRemark)
}

func TestRejectInitiative_RefusesBlankOrLongRemark(t *testing.T) {
	scenario := createReviewScenario(t)
	for remark, expectedMessage := range map[string]string{
		" \n ":                    "This field is required",
		strings.Repeat("ā", 2001): "At most 2000 characters",
	} {
		response := scenario.postAction("/rejection", apitest.JSON{"revision": 1, "remark": remark})

		assert.Equal(t, map[string]string{"remark": expectedMessage}, getFieldErrors(response))
	}
}

func TestGetDetail_ListsSimilarInitiatives(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.InReview, Title: "Lauku bibliotēku darba laiks"})
	similarID := scenario.CreateInitiative(fixtures.Initiative{Title: "Garāks bibliotēkas darba laiks"})
	scenario.CreateInitiative(fixtures.Initiative{Title: "Suņu pastaigu laukums"})

	similar := scenario.getModeratedDetail().SimilarInitiatives

	if assert.Len(t, similar, 1) {
		assert.Equal(t, similarID, similar[0].ID)
	}
}

func TestGetDetail_HidesDraft(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.Draft})

	scenario.moderator.Get(buildPath(scenario.initiativeID, "")).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestGetDetail_MarksOwnInitiative(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.ExecuteSQL("UPDATE initiatives SET author_id = $1", scenario.moderator.UserID)

	assert.True(t, scenario.getModeratedDetail().IsOwn)
}
