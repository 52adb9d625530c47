// Package faulttest injects faults into a test's own server, and checks what must hold afterwards.
// Its tests cover the database and the outside services; those that signal a process are in cmd/rosini.
package faulttest

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
	workerCount  = 8
)

// WaitUntil stops the test unless condition becomes true within waitTimeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// SendConcurrently calls send for each client on workerCount goroutines, and returns the responses in the order of clients.
func SendConcurrently(clients []*apitest.Client, send func(*apitest.Client) apitest.Response) []apitest.Response {
	responses := make([]apitest.Response, len(clients))
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < len(clients); index += workerCount {
				responses[index] = send(clients[index])
			}
		})
	}
	workers.Wait()
	return responses
}

// SendWithFault is SendConcurrently, and calls injectFault after a third of the responses, while other requests are in progress.
func SendWithFault(clients []*apitest.Client, send func(*apitest.Client) apitest.Response, injectFault func()) []apitest.Response {
	var responseCount atomic.Int64
	return SendConcurrently(clients, func(client *apitest.Client) apitest.Response {
		response := send(client)
		if responseCount.Add(1) == int64(len(clients)/3) {
			injectFault()
		}
		return response
	})
}

// CountStatusCodes returns the number of responses with each status code.
func CountStatusCodes(responses []apitest.Response) map[int]int {
	responseCounts := map[int]int{}
	for _, response := range responses {
		responseCounts[response.StatusCode]++
	}
	return responseCounts
}

// AssertReceiptsAreListed checks that the public receipt list holds the code of every acknowledged signature.
func AssertReceiptsAreListed(t testing.TB, visitor *apitest.Client, initiativeID uuid.UUID, responses []apitest.Response) {
	t.Helper()
	list := visitor.Get("/initiatives/" + initiativeID.String() + "/receipts.txt").RequireStatus(http.StatusOK)
	listedCodes := strings.Fields(string(list.Body))
	for _, response := range responses {
		if response.StatusCode == http.StatusCreated {
			assert.Contains(t, listedCodes, apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).ReceiptCode)
		}
	}
}

// AssertSignatureCount checks the rows, the stored count and the daily counts of the database's one signed initiative.
func AssertSignatureCount(t testing.TB, server *apitest.Server, expectedCount int) {
	t.Helper()
	for _, query := range []string{
		"SELECT count(*) FROM signatures",
		"SELECT sum(signature_count) FROM initiatives",
		"SELECT sum(signature_count) FROM initiative_daily_counts",
	} {
		assert.Equal(t, expectedCount, apitest.QueryValue[int](server, query), query)
	}
}
