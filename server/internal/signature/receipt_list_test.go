package signature_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/signature"
)

func downloadReceiptList(server *apitest.Server, initiativeID uuid.UUID) []byte {
	return server.NewVisitor().Get("/initiatives/" + initiativeID.String() + "/receipts.txt").RequireStatus(http.StatusOK).Body
}

func downloadReceiptCodes(server *apitest.Server, initiativeID uuid.UUID) []string {
	return strings.Fields(string(downloadReceiptList(server, initiativeID)))
}

func TestGetReceiptList_HoldsOnlyTheCode(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID, _, receiptCode := createSignedInitiative(server, fixtures.Initiative{})

	assert.Equal(t, receiptCode+"\n", string(downloadReceiptList(server, initiativeID)))
}

func TestGetReceiptList_IsSortedAndCompleteAcrossPages(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{SignatureCount: 5001})

	codes := downloadReceiptCodes(server, initiativeID)

	assert.Len(t, codes, 5001)
	assert.IsIncreasing(t, codes)
}

func TestGetReceiptList_IsEmptyWithoutSignatures(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{SignatureCount: 3})
	unsignedID := server.CreateInitiative(fixtures.Initiative{})

	assert.Empty(t, downloadReceiptList(server, unsignedID))
}

func TestComputeReceiptListSHA256_MatchesPublicDownload(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{SignatureCount: 25})

	var actual string
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx database.Tx) (err error) {
		actual, err = signature.ComputeReceiptListSHA256(t.Context(), tx, initiativeID)
		return err
	}))

	assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(downloadReceiptList(server, initiativeID))), actual)
}
