package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func listActions(page httpapi.AuditLogPage) (actions []string) {
	for _, entry := range page.Items {
		actions = append(actions, string(entry.Action))
	}
	return actions
}

func TestListAuditLog_PaginatesEventsAndEntriesNewestFirst(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.patchThreshold(rigaID, 3).RequireStatus(http.StatusOK)
	scenario.postAction("/approval", apitest.JSON{"revision": 1}).RequireStatus(http.StatusOK)
	scenario.postAction("/deadline-extension", apitest.JSON{"deadline_date": "2029-01-01"}).RequireStatus(http.StatusOK)
	scenario.recordStatus("removed")

	firstPage := scenario.listAuditLog("?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := scenario.listAuditLog("?limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"removed", "deadline_extended"}, listActions(firstPage))
	assert.Equal(t, []string{"published", "threshold_changed"}, listActions(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListAuditLog_DescribesThresholdChange(t *testing.T) {
	scenario := createReviewScenario(t)

	scenario.patchThreshold(rigaID, 2500).RequireStatus(http.StatusOK)

	entry := scenario.listAuditLog("").Items[0]
	assert.Equal(t, httpapi.AuditLogEntry{
		ID:            entry.ID,
		Action:        httpapi.AuditLogEntryActionThresholdChanged,
		ActorName:     &fakeidentity.Moderator.FullName,
		Subject:       "Rīgas valstspilsēta",
		PreviousValue: new("2000"),
		NewValue:      new("2500"),
		CreatedAt:     apitest.StartTime,
	}, entry)
}

func TestListAuditLog_HoldsBothDatesOfExtension(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Deadline: time.Date(2027, time.July, 10, 21, 0, 0, 0, time.UTC)})

	scenario.postAction("/deadline-extension", apitest.JSON{"deadline_date": "2027-07-11"}).RequireStatus(http.StatusOK)

	entry := scenario.listAuditLog("").Items[0]
	assert.Equal(t, new("2027-07-10"), entry.PreviousValue)
	assert.Equal(t, new("2027-07-11"), entry.NewValue)
}

func TestListAuditLog_DoesNotNameSignerWhoReachedThreshold(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Threshold: 1})

	scenario.SignInCitizen().SignInitiative(scenario.initiativeID).RequireStatus(http.StatusCreated)

	entry := scenario.listAuditLog("").Items[0]
	assert.Equal(t, httpapi.AuditLogEntryActionThresholdReached, entry.Action)
	assert.Nil(t, entry.ActorName)
}

func TestModeration_LoadsAfterAuthorIsAnonymized(t *testing.T) {
	scenario := createReviewScenario(t)
	scenario.CreateInitiative(fixtures.Initiative{Status: initiative.InReview})
	scenario.postAction("/approval", apitest.JSON{"revision": 1}).RequireStatus(http.StatusOK)

	scenario.ExecuteSQL("DELETE FROM users WHERE role = 'citizen'")

	assert.Len(t, scenario.listQueue("").Items, 1)
	assert.Equal(t, []string{"published"}, listActions(scenario.listAuditLog("")))
	assert.Equal(t, httpapi.InitiativeStatusCollecting, scenario.getModeratedDetail().Status)
}
