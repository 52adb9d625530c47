// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/refusal"
)

const (
	defaultLimit = 20
	sortKeySize  = 8
	cursorSize   = sortKeySize + len(uuid.UUID{})
)

// maximumTime sorts after every stored time, and bounds the sort key of a cursor.
var maximumTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Cursor is the position of the last row of a page.
type Cursor struct {
	// SortKey is a count, a sequence number, or a time in Unix microseconds.
	SortKey int64
	// ID orders the rows with an equal SortKey.
	ID uuid.UUID
}

// NewTimeCursor returns the cursor of a row in a list that is sorted by time.
func NewTimeCursor(sortTime time.Time, id uuid.UUID) Cursor {
	return Cursor{SortKey: sortTime.UnixMicro(), ID: id}
}

// GetTime returns the SortKey of a cursor from NewTimeCursor.
func (c Cursor) GetTime() time.Time {
	return time.UnixMicro(c.SortKey).UTC()
}

func (c Cursor) encode() string {
	sortKey := binary.BigEndian.AppendUint64(nil, uint64(c.SortKey))
	return base64.RawURLEncoding.EncodeToString(append(sortKey, c.ID[:]...))
}

// Request selects a page.
type Request struct {
	// Cursor is nil for the first page.
	Cursor *Cursor
	Limit  int
}

// ParseRequest reads the optional cursor and limit parameters of a list operation.
func ParseRequest(encodedCursor *string, limit *int) (Request, error) {
	request := Request{Limit: defaultLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if encodedCursor == nil {
		return request, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*encodedCursor)
	if err != nil || len(decoded) != cursorSize {
		return Request{}, refusal.NewFieldError("cursor", "invalid")
	}
	sortKey := binary.BigEndian.Uint64(decoded)
	if sortKey > uint64(maximumTime.UnixMicro()) {
		return Request{}, refusal.NewFieldError("cursor", "invalid")
	}
	request.Cursor = &Cursor{SortKey: int64(sortKey), ID: uuid.UUID(decoded[sortKeySize:])}
	return request, nil
}

// GetUpperBound returns the exclusive bound of a descending list: for the first page, one after every row.
func (r Request) GetUpperBound() Cursor {
	if r.Cursor == nil {
		return NewTimeCursor(maximumTime, uuid.Max)
	}
	return *r.Cursor
}

// GetRowLimit returns the number of rows to read: one more than the page, which shows whether another follows.
func (r Request) GetRowLimit() int32 {
	return int32(r.Limit) + 1
}

// Page is one page of a list.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NewPage builds the page for request from up to request.GetRowLimit() rows.
func NewPage[T any](request Request, rows []T, getCursor func(T) Cursor) Page[T] {
	if len(rows) <= request.Limit {
		return Page[T]{Items: rows}
	}
	items := rows[:request.Limit]
	return Page[T]{Items: items, NextCursor: new(getCursor(items[len(items)-1]).encode())}
}
