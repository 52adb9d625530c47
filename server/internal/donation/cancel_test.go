package donation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
)

func cancelDonation(client *apitest.Client, donation httpapi.Donation) {
	client.Delete(getDonationPath(donation)).RequireStatus(http.StatusNoContent)
}

func TestCancel_StopsRenewals(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)

	cancelDonation(donor, created)
	f.runTasksOn("2027-02-10")

	assert.Equal(t, httpapi.DonationStatusCancelled, getDonation(donor, created).Status)
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCancel_RevokesMandate(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	mandateRef := f.getMandateRef()

	cancelDonation(donor, created)
	f.RunScheduledTasks()

	assert.True(t, f.processor.IsMandateDeclined(mandateRef))
	assert.True(t, apitest.QueryValue[bool](f.Server, "SELECT processor_ref IS NULL FROM donations"))
}

func TestCancel_RepeatLeavesNewDonationActive(t *testing.T) {
	_, donor, first := newMonthlyFixture(t)
	cancelDonation(donor, first)
	second := createDonation(donor, "monthly", 1000)

	cancelDonation(donor, first)

	assert.Equal(t, httpapi.DonationStatusSucceeded, getDonation(donor, second).Status)
}

func TestCancel_RefusesAnotherUser(t *testing.T) {
	f, _, created := newMonthlyFixture(t)

	f.SignInModerator().Delete(getDonationPath(created)).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestCancel_RefusesOneTimeDonation(t *testing.T) {
	donor := newFixture(t).SignInCitizen()

	donor.Delete(getDonationPath(createDonation(donor, "one_time", 1000))).RequireRefusal(http.StatusConflict, "donation_not_monthly")
}

func TestCancel_DropsRenewalThatNeverReachedProcessor(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	f.processor.interceptCharges(timeOutBeforeCharge)
	f.runTasksOn("2027-02-10")

	cancelDonation(donor, created)
	f.processor.interceptCharges(answerNormally)
	f.runTasksOn("2027-02-11")

	assert.Equal(t, []string{"succeeded", "failed"}, f.listPaymentStatuses())
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCancel_KeepsUnconfirmedChargePendingWhileItMayArrive(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	f.processor.interceptCharges(timeOutBeforeCharge)
	f.runTasksOn("2027-02-10")

	cancelDonation(donor, created)
	f.Clock.AdvanceBy(59 * time.Minute)
	f.RunScheduledTasks()

	assert.Equal(t, []string{"succeeded", "pending"}, f.listPaymentStatuses())
}

func TestCancel_RecordsEarlierChargeWithoutReactivating(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()
	created := createDonation(donor, "monthly", fakeprocessor.PendingAmountCents)

	cancelDonation(donor, created)
	f.runTasksOn("2027-02-10")

	assert.Equal(t, []string{"succeeded"}, f.listPaymentStatuses())
	assert.Equal(t, httpapi.DonationStatusCancelled, getDonation(donor, created).Status)
}

func TestCancel_WaitsForChargeInProgress(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	cancelStatusCodes := make(chan int, 1)
	f.processor.interceptCharges(func(sendCharge func() donation.Charge) (donation.Charge, error) {
		go func() { cancelStatusCodes <- donor.Delete(getDonationPath(created)).StatusCode }()
		assert.Eventually(t, f.isCancellationBlocked, 10*time.Second, 10*time.Millisecond)
		return sendCharge(), nil
	})

	f.runTasksOn("2027-02-10")

	assert.Equal(t, http.StatusNoContent, <-cancelStatusCodes)
	assert.Equal(t, []string{"succeeded", "succeeded"}, f.listPaymentStatuses())
	assert.Nil(t, getDonation(donor, created).NextChargeDate)
}

func (f fixture) isCancellationBlocked() bool {
	return apitest.QueryValue[bool](f.Server, `SELECT EXISTS (SELECT FROM pg_stat_activity
		WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%CancelMonthlyDonation%')`)
}

func TestCancelForAccountDeletion_EndsMonthlyDonation(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)

	require.NoError(t, f.DB.RunTransaction(t.Context(), func(tx database.Tx) error {
		return f.Services.Donations.CancelForAccountDeletion(t.Context(), tx, donor.UserID)
	}))

	assert.Equal(t, new(httpapi.DonationEndReasonAccountDeletion), getDonation(donor, created).EndReason)
}

func TestDeleteUser_LeavesNoChargeableMandate(t *testing.T) {
	f, donor, _ := newMonthlyFixture(t)
	mandateRef := f.getMandateRef()

	f.ExecuteSQL("DELETE FROM users WHERE id = $1", donor.UserID)
	f.runTasksOn("2027-02-10")

	assert.Equal(t, 1, f.processor.countCharges())
	assert.True(t, f.processor.IsMandateDeclined(mandateRef))
}

func TestDeleteUser_KeepsPaymentsWithoutLink(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)

	f.ExecuteSQL("DELETE FROM users WHERE id = $1", donor.UserID)

	assert.Equal(t, []string{"succeeded"}, f.listPaymentStatuses())
	assert.True(t, apitest.QueryValue[bool](f.Server, "SELECT user_id IS NULL FROM donations"))
	f.NewVisitor().Get(getDonationPath(created)).RequireRefusal(http.StatusNotFound, "not_found")
}
