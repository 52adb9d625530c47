package signature_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
	"rosini.lv/server/dev/fixtures"
)

const concurrentSignerCount = 200

// signConcurrently returns the number of responses with each status code.
func signConcurrently(signers []*apitest.Client, initiativeID uuid.UUID) map[int]int {
	responses := make([]apitest.Response, len(signers))
	var group sync.WaitGroup
	for index, signer := range signers {
		group.Go(func() { responses[index] = signer.SignInitiative(initiativeID) })
	}
	group.Wait()
	return faulttest.CountStatusCodes(responses)
}

func TestCreateSignature_TwentyRequestsOfOnePersonCountOnce(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	responseCounts := signConcurrently(slices.Repeat(server.SignInCitizens(1), 20), initiativeID)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, responseCounts)
	assert.EqualValues(t, 1, fetchDetail(server, initiativeID).SignatureCount)
	assert.Equal(t, 1, countSignatureRows(server))
}

func TestCreateSignature_TwoHundredPeopleCountExactly(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 100})

	responseCounts := signConcurrently(server.SignInCitizens(concurrentSignerCount), initiativeID)

	assert.Equal(t, map[int]int{http.StatusCreated: concurrentSignerCount}, responseCounts)
	assert.EqualValues(t, concurrentSignerCount, fetchDetail(server, initiativeID).SignatureCount)
	assert.Equal(t, concurrentSignerCount, countSignatureRows(server))
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events WHERE kind = 'threshold_reached'"))
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'initiative_event_recorded'"))
}

// signBehindUpdate starts the signers while update holds the initiative's row lock, and returns once the first
// batch waits for it. commitUpdate lets them continue, and returns the result of signConcurrently.
func signBehindUpdate(t *testing.T, server *apitest.Server, update string, signers []*apitest.Client) (commitUpdate func() map[int]int) {
	initiativeID := apitest.QueryValue[uuid.UUID](server, "SELECT id FROM initiatives")
	lockHolder, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	_, err = lockHolder.Exec(t.Context(), "BEGIN; "+update)
	require.NoError(t, err)

	responseCounts := make(chan map[int]int)
	go func() { responseCounts <- signConcurrently(signers, initiativeID) }()
	require.Eventually(t, func() bool {
		return apitest.QueryValue[int](server,
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, 10*time.Second, 10*time.Millisecond)

	return func() map[int]int {
		_, err := lockHolder.Exec(t.Context(), "COMMIT")
		require.NoError(t, err)
		require.NoError(t, lockHolder.Close(t.Context()))
		return <-responseCounts
	}
}

func TestCreateSignature_ListAnswersWhileSignersWaitForLock(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{})
	commitUpdate := signBehindUpdate(t, server, "SELECT FROM initiatives FOR UPDATE", server.SignInCitizens(concurrentSignerCount))

	for range 20 {
		assert.Equal(t, http.StatusOK, server.NewVisitor().Get("/initiatives").StatusCode)
	}

	assert.Equal(t, map[int]int{http.StatusCreated: concurrentSignerCount}, commitUpdate())
}

// Unlike signatures, withdrawals share no connection, so only the locking slots keep them from taking the pool.
func TestWithdrawSignature_ListAnswersWhileWithdrawalsWaitForLock(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	commitUpdate := signBehindUpdate(t, server, "SELECT FROM initiatives FOR UPDATE", server.SignInCitizens(1))
	var withdrawals sync.WaitGroup
	for _, signer := range server.SignInCitizens(20) {
		withdrawals.Go(func() { signer.Delete("/me/signatures/" + initiativeID.String()) })
	}

	for range 20 {
		assert.Equal(t, http.StatusOK, server.NewVisitor().Get("/initiatives").StatusCode)
	}

	commitUpdate()
	withdrawals.Wait()
}

func TestCreateSignature_RefusesSignerWhoWaitedWhileInitiativeClosed(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{})
	commitUpdate := signBehindUpdate(t, server, "UPDATE initiatives SET status = 'removed'", server.SignInCitizens(1))

	assert.Equal(t, map[int]int{http.StatusConflict: 1}, commitUpdate())
	assert.Equal(t, 0, countSignatureRows(server))
}

func TestCreateSignature_AcceptsSignerWhoWaitedWhileThresholdWasReached(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{})
	commitUpdate := signBehindUpdate(t, server, "UPDATE initiatives SET status = 'threshold_reached'", server.SignInCitizens(1))

	assert.Equal(t, map[int]int{http.StatusCreated: 1}, commitUpdate())
	assert.Equal(t, 1, countSignatureRows(server))
}
