package moderation_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

var thresholdTime = time.Date(2027, time.January, 5, 15, 0, 0, 0, time.UTC)

func createSubmissionScenario(t *testing.T) scenario {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.ThresholdReached, Threshold: 3, SignatureCount: 3})
	scenario.ExecuteSQL("UPDATE initiatives SET threshold_reached_at = $1", thresholdTime)
	return scenario
}

func (s scenario) recordStatus(status string) {
	s.postAction("/status", buildStatusBody(status)).RequireStatus(http.StatusOK)
}

func TestRecordStatus_KeepsTimelineInOrder(t *testing.T) {
	for effectiveDate, expectedTime := range map[string]time.Time{
		"2027-01-05": thresholdTime,
		"2027-01-08": time.Date(2027, time.January, 7, 22, 0, 0, 0, time.UTC),
		todayDate:    apitest.StartTime,
	} {
		t.Run(effectiveDate, func(t *testing.T) {
			scenario := createSubmissionScenario(t)

			scenario.postAction("/status", apitest.JSON{"status": "submitted", "effective_date": effectiveDate}).RequireStatus(http.StatusOK)

			assert.Equal(t, &expectedTime, scenario.getPublicDetail().SubmittedAt)
		})
	}
}

func TestRecordStatus_RefusesInvalidField(t *testing.T) {
	scenario := createSubmissionScenario(t)
	testCases := []struct {
		body                           apitest.JSON
		expectedField, expectedMessage string
	}{
		{apitest.JSON{"status": "submitted"}, "effective_date", "This field is required"},
		{apitest.JSON{"status": "submitted", "effective_date": "2027-01-11"}, "effective_date", "The date cannot be in the future"},
		{apitest.JSON{"status": "submitted", "effective_date": "2027-01-04"}, "effective_date", "The date cannot be before the previous step"},
		{apitest.JSON{"status": "submitted", "effective_date": todayDate, "public_note": strings.Repeat("a", 1001)}, "public_note", "At most 1000 characters"},
		{apitest.JSON{"status": "removed", "public_note": " "}, "public_note", "This field is required"},
	}
	for _, testCase := range testCases {
		response := scenario.postAction("/status", testCase.body)

		assert.Equal(t, map[string]string{testCase.expectedField: testCase.expectedMessage}, getFieldErrors(response))
	}
}

func TestRecordStatus_RefusesOutcomeBeforeSubmission(t *testing.T) {
	scenario := createSubmissionScenario(t)
	scenario.recordStatus("submitted")

	response := scenario.postAction("/status", apitest.JSON{"status": "accepted", "effective_date": "2027-01-09"})

	assert.Equal(t, map[string]string{"effective_date": "The date cannot be before the previous step"}, getFieldErrors(response))
}

func TestRecordStatus_PublishesNote(t *testing.T) {
	scenario := createSubmissionScenario(t)

	scenario.recordStatus("submitted")

	assert.Equal(t, new("Piezīme"), scenario.getLastEvent().Note)
}

func TestRecordStatus_SubmissionStoresDigestOfReceiptList(t *testing.T) {
	scenario := createSubmissionScenario(t)

	scenario.recordStatus("submitted")

	receiptList := scenario.NewVisitor().Get("/initiatives/" + scenario.initiativeID.String() + "/receipts.txt").RequireStatus(http.StatusOK)
	assert.Equal(t, new(fmt.Sprintf("%x", sha256.Sum256(receiptList.Body))), scenario.getLastEvent().ReceiptListSha256)
}

func TestRecordStatus_SubmissionClosesSigning(t *testing.T) {
	scenario := createSubmissionScenario(t)

	scenario.recordStatus("submitted")

	scenario.SignInCitizen().SignInitiative(scenario.initiativeID).RequireRefusal(http.StatusConflict, "closed")
}

func TestRecordStatus_SubmissionRepairsCount(t *testing.T) {
	scenario := createSubmissionScenario(t)
	scenario.ExecuteSQL("UPDATE initiatives SET signature_count = 7")

	scenario.recordStatus("submitted")

	assert.EqualValues(t, 3, scenario.getPublicDetail().SignatureCount)
}

func TestRecordStatus_DeclinedCardKeepsCount(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Status: initiative.Submitted, Threshold: 3, SignatureCount: 3})

	scenario.recordStatus("declined")
	scenario.RunScheduledTasks()

	page := apitest.DecodeBody[httpapi.InitiativePage](scenario.NewVisitor().Get("/initiatives?status=declined"), http.StatusOK)
	if assert.Len(t, page.Items, 1) {
		assert.EqualValues(t, 3, page.Items[0].SignatureCount)
	}
}

func TestRecordStatus_RemovalHidesTextAndKeepsSignatures(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{SignatureCount: 3})

	scenario.postAction("/status", apitest.JSON{"status": "removed", "public_note": "Prettiesisks saturs"}).RequireStatus(http.StatusOK)

	assert.Empty(t, scenario.getPublicDetail().Title)
	assert.Equal(t, new("Prettiesisks saturs"), scenario.getLastEvent().Note)
	assert.Equal(t, 3, apitest.QueryValue[int](scenario.Server, "SELECT count(*) FROM signatures"))
}

func TestRecordStatus_ErasesSealedCodesWhenNoHandoverCanFollow(t *testing.T) {
	testCases := []struct {
		source        initiative.Status
		target        string
		expectedCount int
	}{
		{initiative.ThresholdReached, "submitted", 3},
		{initiative.Submitted, "accepted", 0},
		{initiative.Submitted, "declined", 0},
		{initiative.Collecting, "removed", 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.target, func(t *testing.T) {
			scenario := createScenario(t, fixtures.Initiative{Status: testCase.source, SignatureCount: 3})
			scenario.sealAllCodes()

			scenario.recordStatus(testCase.target)

			assert.Equal(t, testCase.expectedCount, scenario.countSealedCodes())
		})
	}
}

func TestExtendDeadline_MovesDeadlineAndShowsInTimeline(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{})

	scenario.postAction("/deadline-extension", apitest.JSON{"deadline_date": "2028-01-31"}).RequireStatus(http.StatusOK)

	assert.Equal(t, time.Date(2028, time.January, 31, 22, 0, 0, 0, time.UTC), scenario.getPublicDetail().Deadline)
	assert.Equal(t, httpapi.TimelineEventKindDeadlineExtended, scenario.getLastEvent().Kind)
}

func TestExtendDeadline_RefusesCurrentDeadlineDate(t *testing.T) {
	scenario := createScenario(t, fixtures.Initiative{Deadline: time.Date(2027, time.July, 10, 21, 0, 0, 0, time.UTC)})

	response := scenario.postAction("/deadline-extension", apitest.JSON{"deadline_date": "2027-07-10"})

	assert.Equal(t, map[string]string{"deadline_date": "Choose a date after the current deadline"}, getFieldErrors(response))
}
