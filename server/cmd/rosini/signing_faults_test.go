package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
	"rosini.lv/server/dev/fixtures"
)

const (
	signerCount = 48
	// blockCommitStatements make the commit of a signature wait for the session that ran them.
	blockCommitStatements = `
		CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER wait_for_test AFTER INSERT ON signatures INITIALLY DEFERRED
			FOR EACH ROW EXECUTE FUNCTION wait_for_test();
		SELECT pg_advisory_lock(1)`
	lockInitiativesStatements = "BEGIN; SELECT FROM initiatives FOR UPDATE"
)

// startBlockedSigning returns when the request of signer waits for lock. The channel receives its response.
func startBlockedSigning(lock heldLock, signer *apitest.Client, initiativeID uuid.UUID) <-chan apitest.Response {
	response := make(chan apitest.Response, 1)
	go func() { response <- signer.WithTransportErrorsAllowed().SignInitiative(initiativeID) }()
	lock.waitForBlockedSession()
	return response
}

// retrySignatures signs again for each signer, and expects a duplicate for each signature that was acknowledged.
func retrySignatures(t *testing.T, serverURL string, initiativeID uuid.UUID, signers []*apitest.Client, firstResponses []apitest.Response) {
	t.Helper()
	for index, signer := range signers {
		retried := signer.WithServerURL(serverURL).SignInitiative(initiativeID)
		if firstResponses[index].StatusCode == http.StatusCreated {
			retried.RequireRefusal(http.StatusConflict, "duplicate")
		} else {
			assert.Contains(t, []int{http.StatusCreated, http.StatusConflict}, retried.StatusCode)
		}
	}
}

func TestSIGKILL_DuringSigningLosesAndDoublesNoSignature(t *testing.T) {
	server := newFixtureServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signers := server.SignInCitizens(signerCount)
	process, firstURL := startProcess(t, server.Config.DatabaseURL, nil)

	responses := faulttest.SendWithFault(signers, func(signer *apitest.Client) apitest.Response {
		return signer.WithServerURL(firstURL).WithTransportErrorsAllowed().SignInitiative(initiativeID)
	}, process.kill)

	assert.GreaterOrEqual(t, faulttest.CountStatusCodes(responses)[http.StatusCreated], signerCount/3)
	_, secondURL := startProcess(t, server.Config.DatabaseURL, nil)
	faulttest.AssertReceiptsAreListed(t, server.NewVisitor().WithServerURL(secondURL), initiativeID, responses)
	retrySignatures(t, secondURL, initiativeID, signers, responses)
	faulttest.AssertSignatureCount(t, server, signerCount)
}

func TestSIGKILL_DuringCommitMakesRetryADuplicate(t *testing.T) {
	server := newFixtureServer(t)
	initiativeID, signer := server.CreateInitiative(fixtures.Initiative{}), server.SignInCitizen()
	process, firstURL := startProcess(t, server.Config.DatabaseURL, nil)
	lock := holdLock(t, server, blockCommitStatements)
	response := startBlockedSigning(lock, signer.WithServerURL(firstURL), initiativeID)

	process.kill()
	lock.release()

	assert.Zero(t, (<-response).StatusCode)
	_, secondURL := startProcess(t, server.Config.DatabaseURL, nil)
	signer.WithServerURL(secondURL).SignInitiative(initiativeID).RequireRefusal(http.StatusConflict, "duplicate")
	faulttest.AssertSignatureCount(t, server, 1)
}

func TestSIGTERM_LetsRequestFinish(t *testing.T) {
	server := newFixtureServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	process, serverURL := startProcess(t, server.Config.DatabaseURL, nil)
	lock := holdLock(t, server, blockCommitStatements)
	response := startBlockedSigning(lock, server.SignInCitizen().WithServerURL(serverURL), initiativeID)

	process.sendSignal(syscall.SIGTERM)
	visitor := server.NewVisitor().WithServerURL(serverURL).WithTransportErrorsAllowed()
	faulttest.WaitUntil(t, "the process refuses connections", func() bool { return visitor.Get("/health").StatusCode == 0 })
	lock.release()

	assert.Equal(t, http.StatusCreated, (<-response).StatusCode)
	assert.Zero(t, process.waitForExit())
}

// A stopped process, like a host that has lost power, leaves its connections open and its row locks held.
func TestSIGSTOP_DoesNotBlockSigningOnAnotherInstance(t *testing.T) {
	server := newFixtureServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	_, otherURL := startProcess(t, server.Config.DatabaseURL, nil)
	process, stoppedURL := startProcess(t, server.Config.DatabaseURL, map[string]string{"PGOPTIONS": "-c idle_in_transaction_session_timeout=2s"})
	lock := holdLock(t, server, lockInitiativesStatements)
	startBlockedSigning(lock, server.SignInCitizen().WithServerURL(stoppedURL), initiativeID)

	process.sendSignal(syscall.SIGSTOP)
	lock.release()

	server.SignInCitizen().WithServerURL(otherURL).SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
}

func TestTwoInstances_CountEachPersonOnce(t *testing.T) {
	server := newFixtureServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: signerCount / 2})
	_, firstURL := startProcess(t, server.Config.DatabaseURL, nil)
	_, secondURL := startProcess(t, server.Config.DatabaseURL, nil)
	var clients []*apitest.Client
	for _, signer := range server.SignInCitizens(signerCount) {
		clients = append(clients, signer.WithServerURL(firstURL), signer.WithServerURL(secondURL))
	}

	responses := faulttest.SendConcurrently(clients, func(client *apitest.Client) apitest.Response { return client.SignInitiative(initiativeID) })

	assert.Equal(t, map[int]int{http.StatusCreated: signerCount, http.StatusConflict: signerCount}, faulttest.CountStatusCodes(responses))
	faulttest.AssertSignatureCount(t, server, signerCount)
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events WHERE kind = 'threshold_reached'"))
}
