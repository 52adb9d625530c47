package signature_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/faulttest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/signature"
)

// blockedQueue is an initiative whose first signature waits for the row lock, so that later ones form one batch.
type blockedQueue struct {
	t            *testing.T
	server       *apitest.Server
	initiativeID uuid.UUID
	releaseLock  func() map[int]int

	signers         sync.WaitGroup
	signatureCounts [3]int32
	errors          [3]error
}

func newBlockedQueue(t *testing.T, fixture fixtures.Initiative) *blockedQueue {
	server := apitest.NewServer(t)
	queue := &blockedQueue{t: t, server: server, initiativeID: server.CreateInitiative(fixture)}
	queue.releaseLock = signBehindUpdate(t, server, "SELECT FROM initiatives FOR UPDATE", server.SignInCitizens(1))
	return queue
}

// enqueueSigners returns when the signature of each signer is in the queue, in that order.
func (q *blockedQueue) enqueueSigners(ctx context.Context, signers ...*apitest.Client) {
	service := q.server.Services.Signatures
	for _, signer := range signers {
		session, err := q.server.Services.Identity.AuthenticateToken(ctx, signer.Token)
		require.NoError(q.t, err)
		index := service.CountQueuedSignatures()
		q.signers.Go(func() {
			created, err := service.CreateSignature(ctx, session, q.initiativeID, nil)
			q.signatureCounts[index], q.errors[index] = created.SignatureCount, err
		})
		faulttest.WaitUntil(q.t, "the signature is queued", func() bool { return service.CountQueuedSignatures() > index })
	}
}

// drainQueue returns when every signer has a result.
func (q *blockedQueue) drainQueue() {
	assert.Equal(q.t, map[int]int{http.StatusCreated: 1}, q.releaseLock())
	q.signers.Wait()
}

func TestBatch_CommitsQueuedSignaturesTogether(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{})
	queue.enqueueSigners(t.Context(), queue.server.SignInCitizens(3)...)

	queue.drainQueue()

	assert.Equal(t, 4, countSignatureRows(queue.server))
	assert.Equal(t, 2, apitest.QueryValue[int](queue.server, "SELECT count(DISTINCT xmin::text) FROM signatures"))
}

func TestBatch_GivesEachSignerTheirOwnCount(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{})
	queue.enqueueSigners(t.Context(), queue.server.SignInCitizens(3)...)

	queue.drainQueue()

	assert.Equal(t, [3]int32{2, 3, 4}, queue.signatureCounts)
}

func TestBatch_RefusesSecondSignatureOfOnePerson(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{})
	repeatingSigner := queue.server.SignInCitizen()
	queue.enqueueSigners(t.Context(), repeatingSigner, repeatingSigner, queue.server.SignInCitizen())

	queue.drainQueue()

	assert.Equal(t, [3]int32{2, 0, 3}, queue.signatureCounts)
	assert.ErrorContains(t, queue.errors[1], signature.ErrDuplicate.Code)
}

func TestBatch_ReachesThresholdOnce(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{Threshold: 3})
	queue.enqueueSigners(t.Context(), queue.server.SignInCitizens(3)...)

	queue.drainQueue()

	assert.ElementsMatch(t, []int32{2, 3, 4}, queue.signatureCounts)
	assert.Equal(t, 1, apitest.QueryValue[int](queue.server, "SELECT count(*) FROM initiative_events WHERE kind = 'threshold_reached'"))
}

func TestBatch_FailsOnlySignerWhoseAccountWasDeleted(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{})
	signers := queue.server.SignInCitizens(3)
	queue.enqueueSigners(t.Context(), signers...)
	queue.server.ExecuteSQL("DELETE FROM users WHERE id = $1", signers[1].UserID)

	queue.drainQueue()

	assert.ElementsMatch(t, []int32{2, 0, 3}, queue.signatureCounts)
	assert.Error(t, queue.errors[1])
}

func TestBatch_SkipsSignatureOfCancelledRequest(t *testing.T) {
	queue := newBlockedQueue(t, fixtures.Initiative{})
	ctx, cancel := context.WithCancel(t.Context())
	queue.enqueueSigners(ctx, queue.server.SignInCitizen())
	queue.enqueueSigners(t.Context(), queue.server.SignInCitizen())
	cancel()

	queue.drainQueue()

	assert.ErrorIs(t, queue.errors[0], refusal.ErrUnavailable)
	assert.Equal(t, 2, countSignatureRows(queue.server))
}

func TestBatch_AcknowledgesNoSignatureWhoseCommitFails(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.ExecuteSQL(`
		CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
		CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON signatures INITIALLY DEFERRED
			FOR EACH ROW EXECUTE FUNCTION fail_commit()`)

	server.SignInCitizen().SignInitiative(initiativeID).RequireRefusal(http.StatusServiceUnavailable, "unavailable")

	assert.Equal(t, 0, countSignatureRows(server))
}
