package donation_test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fakeclock"
	"rosini.lv/server/dev/fakeprocessor"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
)

// chargeInterceptor runs in place of CreateCharge. Calling sendCharge delivers the request to the processor.
type chargeInterceptor func(sendCharge func() donation.Charge) (donation.Charge, error)

// spyProcessor injects faults, and counts every delivered request. A count of 1 therefore shows that
// the server sent one charge, whether or not the processor would have recognized a repeat.
type spyProcessor struct {
	*fakeprocessor.Processor
	chargeCount atomic.Int32
	interceptor atomic.Value
}

func (p *spyProcessor) CreateCharge(ctx context.Context, request donation.ChargeRequest) (donation.Charge, error) {
	return p.interceptor.Load().(chargeInterceptor)(func() donation.Charge {
		p.chargeCount.Add(1)
		charge, _ := p.Processor.CreateCharge(ctx, request)
		return charge
	})
}

func (p *spyProcessor) interceptCharges(interceptor chargeInterceptor) {
	p.interceptor.Store(interceptor)
}

func (p *spyProcessor) countCharges() int {
	return int(p.chargeCount.Load())
}

func answerNormally(sendCharge func() donation.Charge) (donation.Charge, error) {
	return sendCharge(), nil
}

func timeOutBeforeCharge(func() donation.Charge) (donation.Charge, error) {
	return donation.Charge{}, context.DeadlineExceeded
}

func timeOutAfterCharge(sendCharge func() donation.Charge) (donation.Charge, error) {
	sendCharge()
	return donation.Charge{}, context.DeadlineExceeded
}

type fixture struct {
	*apitest.Server
	processor *spyProcessor
	// useSharedFakes gives a further instance the same clock and processor.
	useSharedFakes apitest.Option
}

func newFixture(t *testing.T, options ...apitest.Option) fixture {
	t.Helper()
	clock := &fakeclock.Clock{}
	clock.FreezeAt(apitest.StartTime)
	processor := &spyProcessor{Processor: fakeprocessor.New(clock)}
	processor.interceptCharges(answerNormally)
	useSharedFakes := func(serverOptions *devserver.Options) {
		serverOptions.Clock = clock
		serverOptions.ReplaceDependencies = func(dependencies *app.Dependencies) { dependencies.Processor = processor }
	}
	return fixture{apitest.NewServer(t, append(options, useSharedFakes)...), processor, useSharedFakes}
}

// setDate moves the clock to noon in Riga on date.
func (f fixture) setDate(date string) {
	f.Clock.FreezeAt(calendar.GetDayStart(parseDate(date)).Add(12 * time.Hour))
}

func (f fixture) runTasksOn(date string) {
	f.setDate(date)
	f.RunScheduledTasks()
}

func (f fixture) listPaymentStatuses() []string {
	return apitest.QueryValue[[]string](f.Server, "SELECT array_agg(status::text ORDER BY period_start) FROM donation_payments")
}

func (f fixture) getMandateRef() string {
	return apitest.QueryValue[string](f.Server, "SELECT processor_ref FROM donations")
}

func parseDate(date string) time.Time {
	parsed, err := time.Parse(time.DateOnly, date)
	if err != nil {
		panic(err)
	}
	return parsed
}

func postDonation(client *apitest.Client, idempotencyKey, kind string, amountCents int) apitest.Response {
	body := apitest.JSON{"kind": kind, "amount_cents": amountCents, "nonce": "nonce-" + idempotencyKey}
	return client.WithHeader("Idempotency-Key", idempotencyKey).Post("/donations", body)
}

func decodeCreated(response apitest.Response) httpapi.Donation {
	return apitest.DecodeBody[httpapi.Donation](response, http.StatusCreated)
}

func createDonation(client *apitest.Client, kind string, amountCents int) httpapi.Donation {
	return decodeCreated(postDonation(client, uuid.NewString(), kind, amountCents))
}

func getDonationPath(donation httpapi.Donation) string {
	return "/donations/" + donation.ID.String()
}

func getDonation(client *apitest.Client, donation httpapi.Donation) httpapi.Donation {
	return apitest.DecodeBody[httpapi.Donation](client.Get(getDonationPath(donation)), http.StatusOK)
}

func runConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var waitGroup sync.WaitGroup
	for index := range results {
		waitGroup.Go(func() { results[index] = run(index) })
	}
	waitGroup.Wait()
	return results
}
