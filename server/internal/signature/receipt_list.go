package signature

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

const receiptPageSize = 5000

// WriteReceiptList writes the receipt codes of an initiative to w, in byte order, each followed by a line feed.
//
// It reads one page at a time, so a slow w holds neither a connection nor the whole list. Every signature
// that exists during the whole call is written exactly once.
func WriteReceiptList(ctx context.Context, queries *database.Queries, initiativeID uuid.UUID, w io.Writer) error {
	page := database.ListReceiptCodesParams{InitiativeID: initiativeID, RowLimit: receiptPageSize}
	for {
		codes, err := queries.ListReceiptCodes(ctx, page)
		if err != nil {
			return fmt.Errorf("list receipt codes of initiative %s: %w", initiativeID, err)
		}
		if len(codes) == 0 {
			return nil
		}
		if _, err := io.WriteString(w, strings.Join(codes, "\n")+"\n"); err != nil {
			return fmt.Errorf("write receipt codes of initiative %s: %w", initiativeID, err)
		}
		page.AfterCode = codes[len(codes)-1]
	}
}

// ComputeReceiptListSHA256 returns the digest of what WriteReceiptList writes, in hexadecimal.
// The caller has locked the initiative row in tx, so that the list cannot change meanwhile.
func ComputeReceiptListSHA256(ctx context.Context, tx database.Tx, initiativeID uuid.UUID) (string, error) {
	digest := sha256.New()
	if err := WriteReceiptList(ctx, tx.Queries, initiativeID, digest); err != nil {
		return "", err
	}
	return hex.EncodeToString(digest.Sum(nil)), nil
}
