package donation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
)

// newMonthlyFixture returns a donor whose monthly donation started on 2027-01-10 with one charge.
func newMonthlyFixture(t *testing.T) (fixture, *apitest.Client, httpapi.Donation) {
	t.Helper()
	f := newFixture(t)
	donor := f.SignInCitizen()
	return f, donor, createDonation(donor, "monthly", 500)
}

func TestGetPeriod(t *testing.T) {
	testCases := []struct{ startDate, date, expectedStart, expectedNextStart string }{
		{"2027-01-10", "2027-01-10", "2027-01-10", "2027-02-10"},
		{"2027-01-10", "2027-02-09", "2027-01-10", "2027-02-10"},
		{"2027-01-10", "2028-01-09", "2027-12-10", "2028-01-10"},
		{"2027-01-31", "2027-02-27", "2027-01-31", "2027-02-28"},
		{"2027-01-31", "2027-02-28", "2027-02-28", "2027-03-31"},
		{"2027-01-31", "2028-02-29", "2028-02-29", "2028-03-31"},
		{"2028-02-29", "2029-03-01", "2029-02-28", "2029-03-29"},
	}
	for _, testCase := range testCases {
		actualStart, actualNextStart := donation.GetPeriod(parseDate(testCase.startDate), parseDate(testCase.date))

		assert.Equal(t, parseDate(testCase.expectedStart), actualStart, testCase)
		assert.Equal(t, parseDate(testCase.expectedNextStart), actualNextStart, testCase)
	}
}

func TestRenewal_StartsAtMidnightInRiga(t *testing.T) {
	f, _, _ := newMonthlyFixture(t)
	f.Clock.FreezeAt(time.Date(2027, time.February, 9, 21, 59, 59, 0, time.UTC))
	f.RunScheduledTasks()
	require.Equal(t, 1, f.processor.countCharges())

	f.Clock.AdvanceBy(time.Second)
	f.RunScheduledTasks()

	assert.Equal(t, []string{"succeeded", "succeeded"}, f.listPaymentStatuses())
}

func TestRenewal_ChargesOncePerPeriod(t *testing.T) {
	f, _, _ := newMonthlyFixture(t)

	for _, date := range []string{"2027-02-10", "2027-02-10", "2027-03-09"} {
		f.runTasksOn(date)
	}

	assert.Equal(t, 2, f.processor.countCharges())
}

func TestRenewal_AfterRestoreOfOlderBackupChargesNothingAgain(t *testing.T) {
	f, _, _ := newMonthlyFixture(t)
	f.runTasksOn("2027-02-10")
	f.ExecuteSQL("DELETE FROM donation_payments WHERE period_start = '2027-02-10'; UPDATE donations SET next_charge_date = '2027-02-10'")

	f.runTasksOn("2027-02-11")

	assert.Equal(t, []string{"succeeded", "succeeded"}, f.listPaymentStatuses())
	assert.Equal(t, 2, f.processor.countCharges())
}

func TestRenewal_ReturnsTo31stAfterShorterMonth(t *testing.T) {
	f := newFixture(t)
	f.setDate("2027-01-31")
	donor := f.SignInCitizen()
	created := createDonation(donor, "monthly", 500)
	require.Equal(t, "2027-02-28", created.NextChargeDate.String())

	f.runTasksOn("2027-02-28")

	assert.Equal(t, "2027-03-31", getDonation(donor, created).NextChargeDate.String())
}

func TestRenewal_SkipsPeriodsMissedInDowntime(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)

	f.runTasksOn("2027-03-20")
	f.runTasksOn("2027-03-21")

	assert.Equal(t, 2, f.processor.countCharges())
	assert.Equal(t, "2027-04-10", getDonation(donor, created).NextChargeDate.String())
}

func TestRenewal_TwoInstancesChargeEachDonationOnce(t *testing.T) {
	const donorCount = 10
	f := newFixture(t)
	instances := []*apitest.Server{
		f.Server,
		apitest.NewServer(t, f.useSharedFakes, apitest.WithSetting("DATABASE_URL", f.Config.DatabaseURL)),
	}
	for range donorCount {
		createDonation(f.SignInCitizen(), "monthly", 500)
	}
	f.setDate("2027-02-10")

	failures := runConcurrently(4, func(index int) error { return instances[index%2].Services.Donations.RenewDonations(t.Context()) })

	assert.Equal(t, make([]error, 4), failures)
	assert.Equal(t, 2*donorCount, f.processor.countCharges())
	assert.Equal(t, 2*donorCount, apitest.QueryValue[int](f.Server, "SELECT count(*) FROM donation_payments WHERE status = 'succeeded'"))
}

func TestRenewal_TimeoutChargesOnce(t *testing.T) {
	f, _, _ := newMonthlyFixture(t)
	f.processor.interceptCharges(timeOutAfterCharge)
	f.runTasksOn("2027-02-10")

	f.runTasksOn("2027-02-11")

	assert.Equal(t, []string{"succeeded", "succeeded"}, f.listPaymentStatuses())
	assert.Equal(t, 2, f.processor.countCharges())
}

func TestRenewal_FailureKeepsDonationActiveWithMessage(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	f.processor.SetMandateDeclined(f.getMandateRef(), true)

	f.runTasksOn("2027-02-10")

	actual := getDonation(donor, created)
	assert.Equal(t, httpapi.DonationStatusSucceeded, actual.Status)
	assert.Equal(t, new("The card was declined."), actual.Message)
	assert.Equal(t, "2027-02-11", actual.NextChargeDate.String())
}

func TestRenewal_SuccessfulRetryRestoresSchedule(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	f.processor.SetMandateDeclined(f.getMandateRef(), true)
	f.runTasksOn("2027-02-10")
	f.processor.SetMandateDeclined(f.getMandateRef(), false)

	f.runTasksOn("2027-02-11")

	actual := getDonation(donor, created)
	assert.Nil(t, actual.Message)
	assert.Equal(t, "2027-03-10", actual.NextChargeDate.String())
	assert.Equal(t, []string{"succeeded", "succeeded"}, f.listPaymentStatuses())
}

// failEveryRenewal runs the tasks on each day from 10 to 20 February, and returns the days with a charge.
func (f fixture) failEveryRenewal() (chargeDays []int) {
	f.processor.SetMandateDeclined(f.getMandateRef(), true)
	for day := 10; day <= 20; day++ {
		previousCount := f.processor.countCharges()
		f.Clock.FreezeAt(time.Date(2027, time.February, day, 10, 0, 0, 0, time.UTC))
		f.RunScheduledTasks()
		if f.processor.countCharges() > previousCount {
			chargeDays = append(chargeDays, day)
		}
	}
	return chargeDays
}

func TestRenewal_RetriesOverOneWeekThenStops(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)

	chargeDays := f.failEveryRenewal()

	assert.Equal(t, []int{10, 11, 13, 17}, chargeDays)
	actual := getDonation(donor, created)
	assert.Equal(t, httpapi.DonationStatusCancelled, actual.Status)
	assert.Equal(t, new(httpapi.DonationEndReasonRenewalFailed), actual.EndReason)
}

func (f fixture) listMailSubjects() (subjects []string) {
	f.WaitForJobs()
	for _, mail := range f.Mailbox.ListMails() {
		subjects = append(subjects, mail.Subject)
	}
	return subjects
}

func TestEmail_SendsOneReceiptForRepeatedRequest(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()
	f.ConfirmEmail(donor, "donor@example.lv")

	for range 2 {
		postDonation(donor, "key", "one_time", 1250).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{"Thank you for donating €12.50"}, f.listMailSubjects())
}

func TestEmail_ReportsFirstFailedRenewalAndStop(t *testing.T) {
	f, donor, _ := newMonthlyFixture(t)
	f.WaitForJobs()
	f.ConfirmEmail(donor, "donor@example.lv")

	f.failEveryRenewal()

	expected := []string{"Your monthly donation did not go through", "Your monthly donation has stopped"}
	assert.Equal(t, expected, f.listMailSubjects())
}
