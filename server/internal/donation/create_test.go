package donation_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/httpapi"
)

func TestCreateDonation_ChargesVisitor(t *testing.T) {
	f := newFixture(t)

	created := createDonation(f.NewVisitor(), "one_time", 1000)

	assert.Equal(t, httpapi.DonationStatusSucceeded, created.Status)
	assert.Nil(t, created.NextChargeDate)
	assert.EqualValues(t, 1000, f.processor.ListCharges()[0].AmountCents)
}

func TestCreateDonation_ReportsDeclineInRequestLanguage(t *testing.T) {
	f := newFixture(t)

	created := createDonation(f.NewVisitor().WithHeader("Accept-Language", "lv"), "one_time", fakeprocessor.DeclinedAmountCents)

	assert.Equal(t, httpapi.DonationStatusFailed, created.Status)
	assert.Equal(t, new("Karte tika noraidīta."), created.Message)
}

func TestCreateDonation_ErasesNonceAfterCharge(t *testing.T) {
	f := newFixture(t)

	createDonation(f.NewVisitor(), "one_time", 1000)

	assert.True(t, apitest.QueryValue[bool](f.Server, "SELECT nonce IS NULL FROM donation_payments"))
}

func TestCreateDonation_EnforcesAmountRange(t *testing.T) {
	visitor := newFixture(t).NewVisitor()
	expectedStatusCodes := map[int]int{
		-500:    http.StatusUnprocessableEntity,
		199:     http.StatusUnprocessableEntity,
		200:     http.StatusCreated,
		100_000: http.StatusCreated,
		100_001: http.StatusUnprocessableEntity,
		1 << 40: http.StatusBadRequest,
	}
	for amountCents, expected := range expectedStatusCodes {
		assert.Equal(t, expected, postDonation(visitor, uuid.NewString(), "one_time", amountCents).StatusCode, amountCents)
	}
}

func TestCreateDonation_RequiresIdempotencyKey(t *testing.T) {
	response := newFixture(t).NewVisitor().Post("/donations", apitest.JSON{"kind": "one_time", "amount_cents": 1000, "nonce": "nonce"})

	assert.Contains(t, *response.RequireRefusal(http.StatusBadRequest, "invalid_request").Fields, "Idempotency-Key")
}

func TestCreateDonation_RefusesMonthlyFromVisitor(t *testing.T) {
	f := newFixture(t)

	postDonation(f.NewVisitor(), "key", "monthly", 500).RequireRefusal(http.StatusUnauthorized, "unauthenticated")

	assert.Zero(t, f.processor.countCharges())
}

func TestCreateDonation_RefusesWithoutProcessor(t *testing.T) {
	server := apitest.NewServer(t, removeProcessor)

	postDonation(server.NewVisitor(), "key", "one_time", 1000).RequireRefusal(http.StatusConflict, "card_donations_unavailable")
}

func removeProcessor(options *devserver.Options) {
	options.ReplaceDependencies = func(dependencies *app.Dependencies) { dependencies.Processor = nil }
}

func TestCreateDonation_RepeatedKeyReturnsFirstResult(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()
	first := decodeCreated(postDonation(donor, "key", "monthly", 500))

	repeated := decodeCreated(postDonation(donor, "key", "monthly", 500))

	assert.Equal(t, first, repeated)
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCreateDonation_ConcurrentRepeatsChargeOnce(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()

	responses := runConcurrently(20, func(int) apitest.Response { return postDonation(donor, "key", "monthly", 500) })

	first := decodeCreated(responses[0])
	assert.Equal(t, httpapi.DonationStatusSucceeded, first.Status)
	for _, response := range responses {
		assert.Equal(t, first, decodeCreated(response))
	}
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCreateDonation_RefusesKeyWithAnotherBody(t *testing.T) {
	f := newFixture(t)
	decodeCreated(postDonation(f.NewVisitor(), "key", "one_time", 1000))

	postDonation(f.NewVisitor(), "key", "one_time", 2500).RequireRefusal(http.StatusConflict, "idempotency_key_reused")

	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCreateDonation_RefusesKeyOfAnotherUser(t *testing.T) {
	f := newFixture(t)
	decodeCreated(postDonation(f.SignInCitizen(), "key", "one_time", 1000))

	postDonation(f.SignInCitizen(), "key", "one_time", 1000).RequireRefusal(http.StatusConflict, "idempotency_key_reused")
}

func TestCreateDonation_AllowsOneMonthlyAmongConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()

	statusCodes := runConcurrently(3, func(index int) int { return postDonation(donor, strconv.Itoa(index), "monthly", 500).StatusCode })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statusCodes)
	assert.Equal(t, 1, f.processor.countCharges())
}

func TestCreateDonation_AllowsMonthlyAfterDeclinedOne(t *testing.T) {
	donor := newFixture(t).SignInCitizen()
	createDonation(donor, "monthly", fakeprocessor.DeclinedAmountCents)

	assert.Equal(t, httpapi.DonationStatusSucceeded, createDonation(donor, "monthly", 500).Status)
}

func TestCreateDonation_LimitsRequestsPerMinute(t *testing.T) {
	visitor := newFixture(t, apitest.WithRateLimits()).NewVisitor()

	statusCodes := runConcurrently(15, func(index int) int { return postDonation(visitor, strconv.Itoa(index), "one_time", 200).StatusCode })

	assert.Contains(t, statusCodes, http.StatusTooManyRequests)
}

func createDeclines(client *apitest.Client, declineCount int) {
	for index := range declineCount {
		decodeCreated(postDonation(client, "declined-"+strconv.Itoa(index), "one_time", fakeprocessor.DeclinedAmountCents))
	}
}

func TestCreateDonation_RefusesUserAfterFiveDeclines(t *testing.T) {
	donor := newFixture(t).SignInCitizen()
	createDeclines(donor, 5)

	postDonation(donor, "key", "one_time", 1000).RequireRefusal(http.StatusTooManyRequests, "too_many_declines")
}

func TestCreateDonation_DeclineLimitExpires(t *testing.T) {
	f := newFixture(t)
	donor := f.SignInCitizen()
	createDeclines(donor, 5)

	f.Clock.AdvanceBy(10 * time.Minute)

	assert.Equal(t, httpapi.DonationStatusSucceeded, createDonation(donor, "one_time", 1000).Status)
}

func TestCreateDonation_DeclineLimitAllowsRepeatOfEarlierRequest(t *testing.T) {
	donor := newFixture(t).SignInCitizen()
	first := decodeCreated(postDonation(donor, "key", "one_time", 1000))
	createDeclines(donor, 5)

	assert.Equal(t, first, decodeCreated(postDonation(donor, "key", "one_time", 1000)))
}

func TestCreateDonation_VisitorDeclineLimitExcludesUsers(t *testing.T) {
	f := newFixture(t)
	createDeclines(f.NewVisitor(), 50)

	postDonation(f.NewVisitor(), "visitor", "one_time", 1000).RequireRefusal(http.StatusTooManyRequests, "too_many_declines")
	postDonation(f.SignInCitizen(), "user", "one_time", 1000).RequireStatus(http.StatusCreated)
}
