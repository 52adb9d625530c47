package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func (s scenario) createWaitingInitiative(dayCount int) uuid.UUID {
	return s.CreateInitiative(fixtures.Initiative{Status: initiative.InReview, PublishedAt: apitest.StartTime.AddDate(0, 0, -dayCount)})
}

func listIDs(page httpapi.QueuePage) (ids []uuid.UUID) {
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestListQueue_PaginatesOldestFirst(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.Draft})
	secondID, thirdID, firstID := scenario.createWaitingInitiative(2), scenario.createWaitingInitiative(1), scenario.createWaitingInitiative(3)

	firstPage := scenario.listQueue("?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := scenario.listQueue("?limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{firstID, secondID}, listIDs(firstPage))
	assert.Equal(t, []uuid.UUID{thirdID}, listIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListQueue_AppendsResubmission(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.Rejected})
	waitingID := scenario.createWaitingInitiative(1)

	scenario.SignIn(fixtures.DefaultAuthor).Put("/initiatives/"+scenario.initiativeID.String(), buildDraftBody(true)).RequireStatus(http.StatusOK)

	queue := scenario.listQueue("")
	require.Equal(t, []uuid.UUID{waitingID, scenario.initiativeID}, listIDs(queue))
	assert.False(t, queue.Items[0].IsResubmission)
	assert.True(t, queue.Items[1].IsResubmission)
}

func TestListQueue_SelectsByStatus(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.ThresholdReached})
	submittedID := scenario.CreateInitiative(fixtures.Initiative{Status: initiative.Submitted})

	assert.Equal(t, []uuid.UUID{scenario.initiativeID}, listIDs(scenario.listQueue("?status=threshold_reached")))
	assert.Equal(t, []uuid.UUID{submittedID}, listIDs(scenario.listQueue("?status=submitted")))
}

func TestCountQueues_CountsEachStatus(t *testing.T) {
	scenario := createReviewScenario(t)
	for _, status := range allStatuses {
		scenario.CreateInitiative(fixtures.Initiative{Status: status})
	}

	counts := apitest.DecodeBody[httpapi.QueueCounts](scenario.moderator.Get("/moderation/queue-counts"), http.StatusOK)

	assert.Equal(t, httpapi.QueueCounts{InReview: 2, ThresholdReached: 1, Submitted: 1}, counts)
}
