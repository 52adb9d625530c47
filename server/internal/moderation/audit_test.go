package moderation_test

import (
	"fmt"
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

func TestListAuditLog_HasNextCursorAtMaxPageSize(t *testing.T) {
	for table, insertRows := range map[string]string{
		"audit_entries": `
			INSERT INTO audit_entries (action, created_at) SELECT 'ledger_exported', now() FROM generate_series(1, $1)`,
		"initiative_events": `
			INSERT INTO initiative_events (initiative_id, kind, occurred_at, created_at)
			SELECT id, 'rejected', now(), now() FROM initiatives, generate_series(1, $1)`,
	} {
		t.Run(table, func(t *testing.T) {
			scenario := createReviewScenario(t)
			pageSize := apitest.GetMaxPageSize(t)
			scenario.ExecuteSQL(insertRows, pageSize+1)

			page := scenario.listAuditLog(fmt.Sprint("?limit=", pageSize))

			assert.Len(t, page.Items, pageSize)
			assert.NotNil(t, page.NextCursor)
		})
	}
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

// createRejectedScenario returns the author, and what the audit log must keep of the rejection after a deletion.
func createRejectedScenario(t *testing.T) (rejected scenario, author *apitest.Client, expectedEntry httpapi.AuditLogEntry) {
	server := apitest.NewServer(t)
	author = server.SignInCitizen()
	initiativeID := server.CreateInitiative(fixtures.Initiative{Status: initiative.InReview, AuthorID: &author.UserID})
	rejected = scenario{Server: server, moderator: server.SignInModerator(), initiativeID: initiativeID}
	rejected.postAction("/rejection", apitest.JSON{"revision": 1, "remark": "Remove your address."}).RequireStatus(http.StatusOK)
	return rejected, author, httpapi.AuditLogEntry{
		ID:        rejected.listAuditLog("").Items[0].ID,
		Action:    httpapi.AuditLogEntryActionRejected,
		ActorName: &fakeidentity.Moderator.FullName,
		CreatedAt: apitest.StartTime,
	}
}

func TestListAuditLog_KeepsModeratorAndTimeOfRejectionAfterInitiativeIsDeleted(t *testing.T) {
	scenario, author, expectedEntry := createRejectedScenario(t)
	scenario.Clock.AdvanceBy(time.Hour)

	author.Delete("/initiatives/" + scenario.initiativeID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []httpapi.AuditLogEntry{expectedEntry}, scenario.listAuditLog("").Items)
}

func TestListAuditLog_KeepsModeratorAndTimeOfRejectionAfterAuthorIsAnonymized(t *testing.T) {
	scenario, author, expectedEntry := createRejectedScenario(t)
	author.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	scenario.Clock.AdvanceBy(14 * 24 * time.Hour)

	scenario.RunScheduledTasks()

	scenario.moderator = scenario.SignInModerator()
	assert.Equal(t, []httpapi.AuditLogEntry{expectedEntry}, scenario.listAuditLog("").Items)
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
