package faulttest_test

import (
	"context"
	"net"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/faulttest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/donation"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity"
)

const (
	// hangingRequestCount exceeds the 10 connections of a test server's pool.
	hangingRequestCount = 12
	// concurrentCallLimit is the number of calls that an instance makes at once to the gateway, SMTP or the processor.
	concurrentCallLimit = 4
)

// assertCoreRoutesAnswer signs in, reads and signs.
func assertCoreRoutesAnswer(t *testing.T, server *apitest.Server) {
	t.Helper()
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	user := server.SignInCitizen()
	for _, path := range []string{"/health", "/initiatives", "/initiatives/" + initiativeID.String(), "/me"} {
		assert.Equal(t, http.StatusOK, user.Get(path).StatusCode, path)
	}
	assert.Equal(t, http.StatusCreated, user.SignInitiative(initiativeID).StatusCode)
}

func withPushGateway(gateway *faulttest.HangingServer) apitest.Option {
	return apitest.WithSetting("PUSH_GATEWAY_URL", "http://"+gateway.Address)
}

func withSMTPServer(t *testing.T, smtpServer *faulttest.HangingServer) apitest.Option {
	host, port, err := net.SplitHostPort(smtpServer.Address)
	require.NoError(t, err)
	return func(options *devserver.Options) {
		options.Environment["SMTP_HOST"], options.Environment["SMTP_PORT"] = host, port
		options.Environment["MAIL_FROM"] = "info@rosini.example"
	}
}

func publishNews(server *apitest.Server) {
	server.SignInModerator().Post("/moderation/news", apitest.JSON{"title": "Title", "body": "Body"}).RequireStatus(http.StatusCreated)
}

func requestConfirmationEmail(server *apitest.Server) {
	server.SignInCitizen().Patch("/me", apitest.JSON{"email": "anna@example.lv"}).RequireStatus(http.StatusOK)
}

func waitForConnections(t *testing.T, hanging *faulttest.HangingServer, expectedCount int64) {
	t.Helper()
	faulttest.WaitUntil(t, "the hanging server has the connections", func() bool { return hanging.ConnectionCount.Load() >= expectedCount })
}

func TestHangingPushGateway_LeavesRoutesAnswering(t *testing.T) {
	gateway := faulttest.StartHangingServer(t)
	server := apitest.NewServer(t, withPushGateway(gateway))
	signInWithDevice(server)

	for range hangingRequestCount {
		publishNews(server)
	}

	waitForConnections(t, gateway, concurrentCallLimit)
	assertCoreRoutesAnswer(t, server)
}

func TestHangingPushGateway_IsCalledAgainAfterTimeout(t *testing.T) {
	gateway := faulttest.StartHangingServer(t)
	server := apitest.NewServer(t, withPushGateway(gateway), apitest.WithSetting("PUSH_GATEWAY_TIMEOUT", "100ms"))
	signInWithDevice(server)

	publishNews(server)

	waitForConnections(t, gateway, 2)
}

func TestHangingSMTPServer_LeavesRoutesAnswering(t *testing.T) {
	smtpServer := faulttest.StartHangingServer(t)
	server := apitest.NewServer(t, withSMTPServer(t, smtpServer))

	for range hangingRequestCount {
		requestConfirmationEmail(server)
	}

	waitForConnections(t, smtpServer, concurrentCallLimit)
	assertCoreRoutesAnswer(t, server)
}

func TestHangingSMTPServer_IsCalledAgainAfterTimeout(t *testing.T) {
	smtpServer := faulttest.StartHangingServer(t)
	server := apitest.NewServer(t, withSMTPServer(t, smtpServer), apitest.WithSetting("SMTP_TIMEOUT", "100ms"))

	requestConfirmationEmail(server)

	waitForConnections(t, smtpServer, 2)
}

// callBlocker blocks calls to an outside service until release is called.
type callBlocker struct {
	callCount atomic.Int64
	released  context.Context
	release   context.CancelFunc
}

func newCallBlocker(t *testing.T) *callBlocker {
	blocker := &callBlocker{}
	blocker.released, blocker.release = context.WithCancel(t.Context())
	return blocker
}

// blockCall ignores the call's timeout, which would otherwise free a starved pool before the test notices.
func (b *callBlocker) blockCall() {
	b.callCount.Add(1)
	<-b.released.Done()
}

func (b *callBlocker) waitForCalls(t *testing.T, expectedCount int64) {
	t.Helper()
	faulttest.WaitUntil(t, "the calls are blocked", func() bool { return b.callCount.Load() >= expectedCount })
}

func withDependencies(replace func(*app.Dependencies)) apitest.Option {
	return func(options *devserver.Options) { options.ReplaceDependencies = replace }
}

// hangingProcessor charges, and then withholds its response.
type hangingProcessor struct {
	donation.Processor
	blocker *callBlocker
}

func (p hangingProcessor) CreateCharge(ctx context.Context, request donation.ChargeRequest) (donation.Charge, error) {
	charge, err := p.Processor.CreateCharge(ctx, request)
	p.blocker.blockCall()
	return charge, err
}

func TestHangingProcessor_LeavesRoutesAnswering(t *testing.T) {
	blocker := newCallBlocker(t)
	server := apitest.NewServer(t, withDependencies(func(dependencies *app.Dependencies) {
		dependencies.Processor = hangingProcessor{dependencies.Processor, blocker}
	}))
	donors := server.SignInCitizens(hangingRequestCount)

	var requests sync.WaitGroup
	for _, donor := range donors {
		requests.Go(func() { postDonation(donor) })
	}

	blocker.waitForCalls(t, concurrentCallLimit)
	assertCoreRoutesAnswer(t, server)
	blocker.release()
	requests.Wait()
	assertEachDonorIsChargedOnce(t, server, donors)
}

type hangingProvider struct {
	identity.Provider
	blocker *callBlocker
}

func (p hangingProvider) VerifyResponse(ctx context.Context, attempt identity.Attempt, values url.Values, now time.Time) (identity.Assertion, error) {
	p.blocker.blockCall()
	return p.Provider.VerifyResponse(ctx, attempt, values, now)
}

// startIdentification returns the path of the callback of a new eParaksts identification.
func startIdentification(t *testing.T, visitor *apitest.Client) (callbackPath string) {
	body := apitest.JSON{"method": "esign", "code_challenge": strings.Repeat("a", 43), "return_url": "rosini://identity"}
	started := apitest.DecodeBody[httpapi.IdentitySession](visitor.Post("/identity/sessions", body), http.StatusCreated)
	providerURL, err := url.Parse(started.ProviderURL)
	require.NoError(t, err)
	return "/identity/callback/esign?" + providerURL.RawQuery
}

func TestHangingProvider_LeavesRoutesAndOtherProvidersAnswering(t *testing.T) {
	blocker := newCallBlocker(t)
	server := apitest.NewServer(t, withDependencies(func(dependencies *app.Dependencies) {
		dependencies.Providers[identity.MethodEParaksts] = hangingProvider{dependencies.Providers[identity.MethodEParaksts], blocker}
	}))
	visitor := server.NewVisitor()

	var requests sync.WaitGroup
	for range hangingRequestCount {
		callbackPath := startIdentification(t, visitor)
		requests.Go(func() { assert.Equal(t, http.StatusSeeOther, visitor.Get(callbackPath).StatusCode) })
	}

	blocker.waitForCalls(t, hangingRequestCount)
	assertCoreRoutesAnswer(t, server)
	blocker.release()
	requests.Wait()
}
