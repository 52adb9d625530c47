package sweeptest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
)

func TestDatabaseOutage_GivesUnavailableAndNeverInternalError(t *testing.T) {
	proxy := faulttest.StartDatabaseProxy(t)
	s := newSweep(t, apitest.WithSetting("DATABASE_URL", proxy.DatabaseURL))
	validRequests := map[string]request{}
	for _, o := range listOperations(t) {
		validRequests[o.OperationID] = s.buildValidRequest(t, o)
	}
	s.WaitForJobs()

	proxy.StartOutage()
	defer proxy.EndOutage()

	for operationID, valid := range validRequests {
		statusCode := s.sendRequest(t, valid).statusCode
		// An operation with no token can finish without a query.
		if readsToken(valid.operation) || statusCode >= http.StatusInternalServerError {
			assert.Equal(t, http.StatusServiceUnavailable, statusCode, operationID)
		}
	}
}
