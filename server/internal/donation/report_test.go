package donation_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/spreadsheet"
)

func TestGetDonation_HidesDonationOfAnotherUser(t *testing.T) {
	f, _, created := newMonthlyFixture(t)

	f.SignInCitizen().Get(getDonationPath(created)).RequireRefusal(http.StatusNotFound, "not_found")
	f.NewVisitor().Get(getDonationPath(created)).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestListDonations_PagesOwnDonationsWithPayments(t *testing.T) {
	f, donor, monthly := newMonthlyFixture(t)
	f.runTasksOn("2027-02-10")
	oneTime := createDonation(donor, "one_time", 2500)
	createDonation(f.SignInCitizen(), "one_time", 1000)

	firstPage := apitest.DecodeBody[httpapi.ListDonations200JSONResponse](donor.Get("/me/donations?limit=1"), http.StatusOK)
	lastPage := apitest.DecodeBody[httpapi.ListDonations200JSONResponse](donor.Get("/me/donations?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, oneTime.ID, firstPage.Items[0].ID)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, monthly.ID, lastPage.Items[0].ID)
	assert.Len(t, lastPage.Items[0].Payments, 2)
}

func getSummary(client *apitest.Client) httpapi.DonationSummary {
	return apitest.DecodeBody[httpapi.DonationSummary](client.Get("/me/donations/summary"), http.StatusOK)
}

func TestGetSummary_IsEmptyForNewUser(t *testing.T) {
	assert.Equal(t, httpapi.DonationSummary{}, getSummary(newFixture(t).SignInCitizen()))
}

func TestGetSummary_SumsSucceededPayments(t *testing.T) {
	f, donor, _ := newMonthlyFixture(t)
	f.runTasksOn("2027-02-10")
	createDonation(donor, "one_time", fakeprocessor.DeclinedAmountCents)

	summary := getSummary(donor)

	assert.EqualValues(t, 1000, summary.TotalCents)
	assert.EqualValues(t, 2, summary.DonationCount)
}

func TestGetSummary_PrefersRunningMonthlyDonation(t *testing.T) {
	_, donor, first := newMonthlyFixture(t)
	cancelDonation(donor, first)
	second := createDonation(donor, "monthly", 1000)

	assert.Equal(t, &second, getSummary(donor).Monthly)
}

// newLedgerFixture has 5 EUR monthly and a declined 13 EUR on 10 January, and 25 EUR at 00:30 on 1 February in Riga.
func newLedgerFixture(t *testing.T) fixture {
	t.Helper()
	f, _, _ := newMonthlyFixture(t)
	f.Clock.AdvanceBy(time.Minute)
	createDonation(f.NewVisitor(), "one_time", fakeprocessor.DeclinedAmountCents)
	f.Clock.FreezeAt(time.Date(2027, time.January, 31, 22, 30, 0, 0, time.UTC))
	createDonation(f.NewVisitor(), "one_time", 2500)
	return f
}

func getTotals(f fixture) httpapi.DonationTotals {
	return apitest.DecodeBody[httpapi.DonationTotals](f.SignInModerator().Get("/moderation/donation-totals"), http.StatusOK)
}

func TestGetTotals_SumsSucceededPaymentsByRigaMonth(t *testing.T) {
	totals := getTotals(newLedgerFixture(t))

	expected := httpapi.DonationTotals{
		ActiveMonthlyCount: 1,
		ActiveMonthlyCents: 500,
		Months: []httpapi.DonationMonthTotal{
			{Month: "2027-02", PaymentCount: 1, OneTimeCents: 2500},
			{Month: "2027-01", PaymentCount: 1, MonthlyCents: 500},
		},
	}
	assert.Equal(t, expected, totals)
}

func TestGetTotals_ExcludesCancelledMonthlyDonation(t *testing.T) {
	f, donor, created := newMonthlyFixture(t)
	createDonation(f.SignInCitizen(), "monthly", 1000)

	cancelDonation(donor, created)

	assert.EqualValues(t, 1, getTotals(f).ActiveMonthlyCount)
	assert.EqualValues(t, 1000, getTotals(f).ActiveMonthlyCents)
}

func TestGetTotals_ExcludesMonthlyDonationOfDeletedUser(t *testing.T) {
	f, donor, _ := newMonthlyFixture(t)

	f.ExecuteSQL("DELETE FROM users WHERE id = $1", donor.UserID)

	assert.Zero(t, getTotals(f).ActiveMonthlyCount)
}

func TestGetTotals_CountsRenewedMonthlyDonationOnce(t *testing.T) {
	f, _, _ := newMonthlyFixture(t)

	f.runTasksOn("2027-02-10")

	assert.EqualValues(t, 1, getTotals(f).ActiveMonthlyCount)
}

func TestGetTotals_AddsRenewalToItsMonth(t *testing.T) {
	f := newLedgerFixture(t)

	f.runTasksOn("2027-02-10")

	assert.Equal(t, httpapi.DonationMonthTotal{Month: "2027-02", PaymentCount: 2, OneTimeCents: 2500, MonthlyCents: 500}, getTotals(f).Months[0])
}

func TestGetTotals_OmitsMonthWhosePaymentsAreCorrectedToFailed(t *testing.T) {
	f := newLedgerFixture(t)

	f.ExecuteSQL("UPDATE donation_payments SET status = 'failed' WHERE period_start = '2027-02-01'")

	assert.Equal(t, []httpapi.DonationMonthTotal{{Month: "2027-01", PaymentCount: 1, MonthlyCents: 500}}, getTotals(f).Months)
}

func TestGetTotals_OmitsMonthsBeforeTheLast24(t *testing.T) {
	f := newLedgerFixture(t)

	f.Clock.FreezeAt(time.Date(2029, time.January, 15, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, []httpapi.DonationMonthTotal{{Month: "2027-02", PaymentCount: 1, OneTimeCents: 2500}}, getTotals(f).Months)
}

func readLedger(t *testing.T, f fixture, query string) [][]string {
	t.Helper()
	response := f.SignInModerator().Get("/moderation/payments.csv" + query).RequireStatus(http.StatusOK)
	records, err := spreadsheet.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(t, err)
	return records
}

func TestLedger_ListsPaymentsOfOneMonth(t *testing.T) {
	records := readLedger(t, newLedgerFixture(t), "?month=2027-01")

	require.Len(t, records, 3)
	assert.Equal(t, []string{"Time (Riga)", "Amount", "Currency", "Status", "Kind"}, records[0][:5])
	assert.Equal(t, []string{"2027-01-10 12:00:00", "5,00", "EUR", "succeeded", "monthly"}, records[1][:5])
	assert.Equal(t, []string{"2027-01-10 12:01:00", "13,00", "EUR", "failed", "one_time"}, records[2][:5])
}

func TestLedger_ListsEveryPaymentAcrossQueryPages(t *testing.T) {
	f, _, created := newMonthlyFixture(t)
	f.ExecuteSQL(`INSERT INTO donation_payments (donation_id, period_start, status, attempted_at, checked_at)
		SELECT $1, date '2000-01-01' + day, 'succeeded', $2, $2 FROM generate_series(1, 2500) day`, created.ID, apitest.StartTime)

	assert.Len(t, readLedger(t, f, ""), 1+1+2500)
}

func TestLedger_ExportIsAudited(t *testing.T) {
	f := newFixture(t)

	readLedger(t, f, "")

	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, "SELECT count(*) FROM audit_entries WHERE action = 'ledger_exported'"))
}

func TestLedger_RefusesInvalidMonth(t *testing.T) {
	newFixture(t).SignInModerator().Get("/moderation/payments.csv?month=2027-13").RequireRefusal(http.StatusBadRequest, "invalid_request")
}

func TestStaffRoutes_RefuseCitizen(t *testing.T) {
	citizen := newFixture(t).SignInCitizen()

	for _, path := range []string{"/moderation/donation-totals", "/moderation/payments.csv"} {
		citizen.Get(path).RequireRefusal(http.StatusForbidden, "forbidden")
	}
}
