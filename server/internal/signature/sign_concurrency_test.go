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
	"rosini.lv/server/dev/fixtures"
)

const concurrentSignerCount = 200

func signInCitizens(server *apitest.Server, count int) []*apitest.Client {
	signers := make([]*apitest.Client, count)
	for index := range signers {
		signers[index] = server.SignInCitizen()
	}
	return signers
}

// signConcurrently returns the number of responses with each status code.
func signConcurrently(signers []*apitest.Client, initiativeID uuid.UUID) map[int]int {
	statusCodes := make([]int, len(signers))
	var group sync.WaitGroup
	for index, signer := range signers {
		group.Go(func() { statusCodes[index] = signer.SignInitiative(initiativeID).StatusCode })
	}
	group.Wait()

	responseCounts := map[int]int{}
	for _, statusCode := range statusCodes {
		responseCounts[statusCode]++
	}
	return responseCounts
}

func TestCreateSignature_TwentyRequestsOfOnePersonCountOnce(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	responseCounts := signConcurrently(slices.Repeat(signInCitizens(server, 1), 20), initiativeID)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, responseCounts)
	assert.EqualValues(t, 1, fetchDetail(server, initiativeID).SignatureCount)
	assert.Equal(t, 1, countSignatureRows(server))
}

func TestCreateSignature_TwoHundredPeopleCountExactly(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 100})

	responseCounts := signConcurrently(signInCitizens(server, concurrentSignerCount), initiativeID)

	assert.Equal(t, map[int]int{http.StatusCreated: concurrentSignerCount}, responseCounts)
	assert.EqualValues(t, concurrentSignerCount, fetchDetail(server, initiativeID).SignatureCount)
	assert.Equal(t, concurrentSignerCount, countSignatureRows(server))
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events WHERE kind = 'threshold_reached'"))
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'initiative_event_recorded'"))
}

func TestCreateSignature_ListAnswersWhileSignersWaitForLock(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signers := signInCitizens(server, concurrentSignerCount)
	lockHolder, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	_, err = lockHolder.Exec(t.Context(), "BEGIN; SELECT FROM initiatives FOR UPDATE")
	require.NoError(t, err)

	responseCounts := make(chan map[int]int)
	go func() { responseCounts <- signConcurrently(signers, initiativeID) }()
	require.Eventually(t, func() bool {
		return apitest.QueryValue[int](server,
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") >= 4
	}, 10*time.Second, 10*time.Millisecond)

	for range 20 {
		assert.Equal(t, http.StatusOK, server.NewVisitor().Get("/initiatives").StatusCode)
	}

	assert.NoError(t, lockHolder.Close(t.Context()))
	assert.Equal(t, map[int]int{http.StatusCreated: concurrentSignerCount}, <-responseCounts)
}
