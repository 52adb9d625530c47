package donation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
)

func TestSettle_RetryAfterTimeoutChargesOnce(t *testing.T) {
	interceptors := map[string]chargeInterceptor{"request lost": timeOutBeforeCharge, "response lost": timeOutAfterCharge}
	for name, interceptor := range interceptors {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.processor.interceptCharges(interceptor)
			decodeCreated(postDonation(f.NewVisitor(), "key", "one_time", 1000))
			f.processor.interceptCharges(answerNormally)

			retried := decodeCreated(postDonation(f.NewVisitor(), "key", "one_time", 1000))

			assert.Equal(t, httpapi.DonationStatusSucceeded, retried.Status)
			assert.Equal(t, 1, f.processor.countCharges())
		})
	}
}

func TestSettle_TimeoutIsPendingNotFailed(t *testing.T) {
	f := newFixture(t)
	f.processor.interceptCharges(timeOutBeforeCharge)

	assert.Equal(t, httpapi.DonationStatusPending, createDonation(f.NewVisitor(), "one_time", 1000).Status)
}

func TestSettle_JobSendsChargeThatNeverArrived(t *testing.T) {
	f := newFixture(t)
	f.processor.interceptCharges(timeOutBeforeCharge)
	createDonation(f.NewVisitor(), "one_time", 1000)
	f.processor.interceptCharges(answerNormally)

	f.RunScheduledTasks()

	assert.Equal(t, []string{"succeeded"}, f.listPaymentStatuses())
	assert.Equal(t, 1, f.processor.countCharges())
}

// crashAfterCharge ends the database session that would record the charge, as the death of the process does.
func (f fixture) crashAfterCharge(sendCharge func() donation.Charge) (donation.Charge, error) {
	charge := sendCharge()
	f.ExecuteSQL(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle in transaction' AND query LIKE '%GetPendingPayment%'`)
	return charge, nil
}

func TestSettle_JobRecordsChargeAfterCrash(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()
	f.processor.interceptCharges(f.crashAfterCharge)
	postDonation(donor, "key", "monthly", 500).RequireStatus(http.StatusServiceUnavailable)

	f.RunScheduledTasks()

	assert.Equal(t, []string{"succeeded"}, f.listPaymentStatuses())
	assert.NotEmpty(t, f.getMandateRef())
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestSettle_PaymentRowCommitsBeforeCharge(t *testing.T) {
	f := newFixture(t)
	statusesAtCharge := make(chan []string, 1)
	f.processor.interceptCharges(func(sendCharge func() donation.Charge) (donation.Charge, error) {
		statusesAtCharge <- f.listPaymentStatuses()
		return sendCharge(), nil
	})

	createDonation(f.NewVisitor(), "one_time", 1000)

	assert.Equal(t, []string{"pending"}, <-statusesAtCharge)
}

func TestSettle_PollingResolvesPendingDonation(t *testing.T) {
	f := newFixture(t)
	created := createDonation(f.NewVisitor(), "one_time", fakeprocessor.PendingAmountCents)
	require.Equal(t, httpapi.DonationStatusPending, getDonation(f.NewVisitor(), created).Status)

	f.Clock.AdvanceBy(fakeprocessor.PendingDuration)

	assert.Equal(t, httpapi.DonationStatusSucceeded, getDonation(f.NewVisitor(), created).Status)
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestSettle_JobResolvesPendingDonation(t *testing.T) {
	f := newFixture(t)
	createDonation(f.NewVisitor(), "one_time", fakeprocessor.PendingAmountCents)
	f.Clock.AdvanceBy(fakeprocessor.PendingDuration)

	f.RunScheduledTasks()

	assert.Equal(t, "succeeded", apitest.QueryValue[string](f.Server, "SELECT status::text FROM donations"))
}
