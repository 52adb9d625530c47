package moderation_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

// deadline is the first midnight in Riga after apitest.StartTime.
var deadline = time.Date(2027, time.January, 10, 22, 0, 0, 0, time.UTC)

func (s scenario) runNightlyJobsAt(now time.Time) {
	s.Clock.FreezeAt(now)
	s.RunScheduledTasks()
}

func TestExpiry_DependsOnStatusAndTime(t *testing.T) {
	testCases := map[string]struct {
		status, expectedStatus initiative.Status
		now                    time.Time
	}{
		"before the deadline":        {initiative.Collecting, initiative.Collecting, deadline.Add(-time.Second)},
		"at the deadline":            {initiative.Collecting, initiative.Expired, deadline},
		"with the threshold reached": {initiative.ThresholdReached, initiative.ThresholdReached, deadline},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			scenario := createScenario(t, fixtures.Initiative{Status: testCase.status, Deadline: deadline})

			scenario.runNightlyJobsAt(testCase.now)

			assert.EqualValues(t, testCase.expectedStatus, scenario.getPublicDetail().Status)
		})
	}
}

func TestExpiry_TwoDaysLateShowsDeadlineInTimeline(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Deadline: deadline})

	scenario.runNightlyJobsAt(deadline.AddDate(0, 0, 2))

	assert.Equal(t, httpapi.TimelineEvent{Kind: httpapi.TimelineEventKindExpired, OccurredAt: deadline}, scenario.getLastEvent())
}

func TestExpiry_ErasesSealedCodesOfThatInitiativeOnly(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Deadline: deadline, SignatureCount: 3})
	scenario.CreateInitiative(fixtures.Initiative{SignatureCount: 2})
	scenario.sealAllCodes()

	scenario.runNightlyJobsAt(deadline)

	assert.Equal(t, 2, scenario.countSealedCodes())
}

func TestExpiry_ConcurrentRunsRecordOneEvent(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Deadline: deadline})
	scenario.Clock.FreezeAt(deadline)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, scenario.Services.Moderation.RecountAndExpireInitiatives(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, 1, apitest.QueryValue[int](scenario.Server, "SELECT count(*) FROM initiative_events WHERE kind = 'expired'"))
}

func TestRecount_RepairsAndLogsCorruptedCount(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{SignatureCount: 3})
	scenario.ExecuteSQL("UPDATE initiatives SET signature_count = 99")

	scenario.RunScheduledTasks()

	assert.EqualValues(t, 3, scenario.getPublicDetail().SignatureCount)
	entry := scenario.listAuditLog("").Items[0]
	assert.Equal(t, httpapi.AuditLogEntryActionCountRepaired, entry.Action)
	assert.Equal(t, []*string{new("99"), new("3")}, []*string{entry.PreviousValue, entry.NewValue})
}

func TestRecount_PreventsExpiryOfUndercountedInitiative(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Threshold: 3, SignatureCount: 3, Deadline: deadline})
	scenario.ExecuteSQL("UPDATE initiatives SET signature_count = 2")

	scenario.runNightlyJobsAt(deadline)

	assert.Equal(t, httpapi.InitiativeStatusThresholdReached, scenario.getPublicDetail().Status)
}

func TestRecount_LosesNoConcurrentSignature(t *testing.T) {
	const signerCount = 10
	scenario := createScenario(t, fixtures.Initiative{})
	scenario.ExecuteSQL("UPDATE initiatives SET signature_count = 99")

	var group sync.WaitGroup
	for range signerCount {
		signer := scenario.SignInCitizen()
		group.Go(func() { assert.Equal(t, http.StatusCreated, signer.SignInitiative(scenario.initiativeID).StatusCode) })
	}
	assert.NoError(t, scenario.Services.Moderation.RecountAndExpireInitiatives(t.Context()))
	group.Wait()

	assert.EqualValues(t, signerCount, scenario.getPublicDetail().SignatureCount)
}
