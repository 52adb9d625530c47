package signature

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

const (
	// MaxBatchSize bounds the time for which one batch holds the initiative's row lock.
	MaxBatchSize = 32
	// batchTimeout exceeds the timeout of a request, so it ends no batch that a signer still waits for.
	batchTimeout = 15 * time.Second
)

// batchWriter commits the concurrent signatures of an initiative together. The initiative's row lock is held
// until a commit is on disk, so one commit per signature would limit the rate to that of the disk.
// A signature that arrives alone is written at once.
type batchWriter struct {
	db    *database.DB
	slots lockingSlots

	mutex sync.Mutex
	// queues has a key for each initiative whose drainQueue is running.
	queues map[uuid.UUID][]queuedSignature
}

type queuedSignature struct {
	row         database.CreateSignaturesParams
	isCancelled func() bool
	result      chan<- insertResult
}

// insertResult has a signatureCount of 0 if the signature was not inserted.
type insertResult struct {
	signatureCount int32
	err            error
}

// insertSignature returns the initiative's new count after the commit, or 0 if row needs a transaction of its own.
// It refuses with unavailable if ctx ends first, in which case row may still be committed.
func (w *batchWriter) insertSignature(ctx context.Context, row database.CreateSignaturesParams) (int32, error) {
	result := make(chan insertResult, 1)
	w.enqueueSignature(queuedSignature{row, func() bool { return ctx.Err() != nil }, result})
	select {
	case inserted := <-result:
		return inserted.signatureCount, inserted.err
	case <-ctx.Done():
		return 0, fmt.Errorf("wait for a batch of signatures: %w", refusal.ErrUnavailable)
	}
}

func (w *batchWriter) enqueueSignature(signature queuedSignature) {
	initiativeID := signature.row.InitiativeID
	w.mutex.Lock()
	defer w.mutex.Unlock()
	queue, isDraining := w.queues[initiativeID]
	w.queues[initiativeID] = append(queue, signature)
	if !isDraining {
		go w.drainQueue(initiativeID)
	}
}

func (w *batchWriter) drainQueue(initiativeID uuid.UUID) {
	for batch := w.dequeueBatch(initiativeID); len(batch) > 0; batch = w.dequeueBatch(initiativeID) {
		signatureCounts, err := w.commitBatch(batch)
		for index, signature := range batch {
			signature.result <- insertResult{signatureCounts[index], err}
		}
	}
}

// dequeueBatch returns the oldest signatures whose requests still wait. If there is none, it deletes the queue.
func (w *batchWriter) dequeueBatch(initiativeID uuid.UUID) []queuedSignature {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	queue := slices.DeleteFunc(w.queues[initiativeID], func(signature queuedSignature) bool { return signature.isCancelled() })
	if len(queue) == 0 {
		delete(w.queues, initiativeID)
		return nil
	}
	batchSize := min(len(queue), MaxBatchSize)
	w.queues[initiativeID] = queue[batchSize:]
	return queue[:batchSize]
}

// commitBatch returns a count for each signature of batch, even with an error.
func (w *batchWriter) commitBatch(batch []queuedSignature) (signatureCounts []int32, err error) {
	rows := make([]database.CreateSignaturesParams, len(batch))
	for index, signature := range batch {
		rows[index] = signature.row
	}
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	err = w.slots.runWithSlot(ctx, func() error {
		return w.db.RunOnConnection(ctx, func(queries *database.Queries) (err error) {
			signatureCounts, err = insertRows(ctx, queries, rows)
			return err
		})
	})
	if err == nil {
		return signatureCounts, nil
	}
	if database.IsRejectedStatement(err) {
		// One row can roll back the whole batch. In transactions of their own, only that one fails.
		err = nil
	}
	return make([]int32, len(batch)), err
}

// insertRows sends rows in one round trip, which outside a transaction is also one commit.
// It returns the initiative's count after each row, or 0 for a row that the statement declines.
// queries must hold its connection: the pool would reuse it after QueryRow, while Close still accesses it.
func insertRows(ctx context.Context, queries *database.Queries, rows []database.CreateSignaturesParams) ([]int32, error) {
	signatureCounts := make([]int32, len(rows))
	var rowError error
	results := queries.CreateSignatures(ctx, rows)
	results.QueryRow(func(index int, signatureCount int32, err error) {
		signatureCounts[index] = signatureCount
		if rowError == nil && !database.IsNoRows(err) {
			rowError = err
		}
	})
	// The rows arrive before the commit, whose error only Close reports.
	return signatureCounts, cmp.Or(rowError, results.Close())
}
