package campaign_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func TestListDailyCounts_GroupsByDayInRiga(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.Clock.FreezeAt(time.Date(2027, time.January, 10, 21, 59, 59, 0, time.UTC))
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	server.Clock.AdvanceBy(time.Second)
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	response := server.NewVisitor().Get("/initiatives/" + initiativeID.String() + "/daily-counts")

	assert.JSONEq(t, `{
		"items": [{"day": "2027-01-10", "signature_count": 1}, {"day": "2027-01-11", "signature_count": 2}],
		"next_cursor": null
	}`, string(response.Body))
}

func TestPublicRoutes_HideUnpublishedAndRemovedInitiatives(t *testing.T) {
	server := apitest.NewServer(t)
	for _, status := range []initiative.Status{initiative.Draft, initiative.InReview, initiative.Rejected, initiative.Removed} {
		initiativeID := server.CreateInitiative(fixtures.Initiative{Status: status}).String()
		for _, path := range []string{
			"/initiatives/" + initiativeID + "/daily-counts",
			"/initiatives/" + initiativeID + "/receipts.txt",
			"/initiatives/" + initiativeID + "/live",
			"/i/" + initiativeID + "/image.png",
			"/i/" + initiativeID + "/qr.svg",
		} {
			assert.Equal(t, http.StatusNotFound, server.NewVisitor().Get(path).StatusCode, "%s in status %s", path, status)
		}
	}
}

func TestGetSigningStatus_ReportsAuthorship(t *testing.T) {
	server := apitest.NewServer(t)
	author := server.SignInCitizen()
	path := "/initiatives/" + server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID}).String() + "/signing-status"

	assert.True(t, apitest.DecodeBody[httpapi.SigningStatus](author.Get(path), http.StatusOK).IsAuthor)
	assert.False(t, apitest.DecodeBody[httpapi.SigningStatus](server.SignInCitizen().Get(path), http.StatusOK).IsAuthor)
}

func getDeadlineInDays(dayCount int) time.Time {
	return calendar.GetDeadline(calendar.GetDate(apitest.StartTime).AddDate(0, 0, dayCount))
}

func countReminders(server *apitest.Server) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events WHERE kind = 'closing_soon'")
}

func TestRecordClosingSoon_SelectsOpenInitiativesWithAWeekLeft(t *testing.T) {
	testCases := map[string]struct {
		fixture       fixtures.Initiative
		expectedCount int
	}{
		"8 days left":       {fixtures.Initiative{Deadline: getDeadlineInDays(8)}, 0},
		"7 days left":       {fixtures.Initiative{Deadline: getDeadlineInDays(7)}, 1},
		"threshold reached": {fixtures.Initiative{Deadline: getDeadlineInDays(7), Status: initiative.ThresholdReached}, 1},
		"submitted":         {fixtures.Initiative{Deadline: getDeadlineInDays(7), Status: initiative.Submitted}, 0},
		"deadline passed":   {fixtures.Initiative{Deadline: getDeadlineInDays(-1), Status: initiative.ThresholdReached}, 0},
		"in review":         {fixtures.Initiative{Deadline: getDeadlineInDays(7), Status: initiative.InReview}, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			server.CreateInitiative(testCase.fixture)

			server.RunScheduledTasks()

			assert.Equal(t, testCase.expectedCount, countReminders(server))
		})
	}
}

func TestRecordClosingSoon_SendsNothingEarlyOnStartAtNight(t *testing.T) {
	server := apitest.NewServer(t)
	server.Clock.FreezeAt(time.Date(2027, time.January, 10, 3, 0, 0, 0, calendar.Riga))
	server.CreateInitiative(fixtures.Initiative{Deadline: getDeadlineInDays(7)})

	server.RunScheduledTasks()

	assert.Zero(t, countReminders(server))
}

func TestRecordClosingSoon_DoesNotRepeatOnTheNextDay(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{Deadline: getDeadlineInDays(7)})
	server.RunScheduledTasks()
	server.Clock.AdvanceBy(24 * time.Hour)

	server.RunScheduledTasks()

	assert.Equal(t, 1, countReminders(server))
}

func TestRecordClosingSoon_RecordsOneEventForConcurrentRuns(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{Deadline: getDeadlineInDays(7)})

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(func() { assert.NoError(t, server.Services.Campaigns.RecordClosingSoon(t.Context())) })
	}
	runs.Wait()

	assert.Equal(t, 1, countReminders(server))
}
