package handover_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
)

func TestCoverSheet_HoldsTextAndItsDigest(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{Title: "Ceļu remonts", Problem: "Ceļi ir bedraini.", Solution: "Salabot tos."})

	page := string(exportFile(server, initiativeID, coverSheetFile))

	textDigest := fmt.Sprintf("%x", sha256.Sum256([]byte("Ceļu remonts\n\nCeļi ir bedraini.\n\nSalabot tos.")))
	for _, expected := range []string{"Ceļu remonts", "Ceļi ir bedraini.", "Salabot tos.", textDigest} {
		assert.Contains(t, page, expected)
	}
}

func TestCoverSheet_HoldsCountsAndDates(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{SignatureCount: 2}, fakeidentity.Adult)

	page := string(exportFile(server, initiativeID, coverSheetFile))

	assert.Contains(t, page, "Parakstu skaits</th><td><strong>3<")
	assert.Contains(t, page, "dzēstiem personas datiem</th><td>2<")
	assert.Contains(t, page, "Publicēšanas datums</th><td>11.12.2026<")
	assert.Contains(t, page, "Iesniegšanas datums</th><td>10.01.2027<")
}

func TestCoverSheet_HoldsDigestOfReceiptList(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{}, fakeidentity.Adult)
	receiptList := server.NewVisitor().Get("/initiatives/" + initiativeID.String() + "/receipts.txt").RequireStatus(http.StatusOK)

	page := string(exportFile(server, initiativeID, coverSheetFile))

	assert.Contains(t, page, fmt.Sprintf("%x", sha256.Sum256(receiptList.Body)))
}

func TestCoverSheet_EscapesUserText(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{Title: "<b>Ceļi</b> & tilti"})

	assert.Contains(t, string(exportFile(server, initiativeID, coverSheetFile)), "<h1>&lt;b&gt;Ceļi&lt;/b&gt; &amp; tilti</h1>")
}
