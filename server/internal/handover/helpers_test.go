package handover_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/spreadsheet"
)

const (
	signerListFile = "signatures.csv"
	coverSheetFile = "cover-sheet.html"

	nameColumnIndex = 1
	codeColumnIndex = 6
)

func buildPath(initiativeID uuid.UUID, fileName string) string {
	return "/moderation/initiatives/" + initiativeID.String() + "/" + fileName
}

// createSubmittedInitiative has signers sign fixture, and records its submission.
func createSubmittedInitiative(server *apitest.Server, fixture fixtures.Initiative, signers ...fakeidentity.Person) uuid.UUID {
	fixture.Status = initiative.ThresholdReached
	initiativeID := server.CreateInitiative(fixture)
	for _, signer := range signers {
		server.SignIn(signer).SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	}
	recordStatus(server, initiativeID, "submitted")
	return initiativeID
}

func recordStatus(server *apitest.Server, initiativeID uuid.UUID, status string) {
	body := apitest.JSON{"status": status, "effective_date": "2027-01-10"}
	server.SignInModerator().Post(buildPath(initiativeID, "status"), body).RequireStatus(http.StatusOK)
}

func exportFile(server *apitest.Server, initiativeID uuid.UUID, fileName string) []byte {
	return server.SignInModerator().Get(buildPath(initiativeID, fileName)).RequireStatus(http.StatusOK).Body
}

// readColumn returns the cells of a CSV file at columnIndex, without the header.
func readColumn(t *testing.T, file []byte, columnIndex int) (cells []string) {
	t.Helper()
	records, err := spreadsheet.NewReader(bytes.NewReader(file)).ReadAll()
	require.NoError(t, err)
	for _, record := range records[1:] {
		cells = append(cells, record[columnIndex])
	}
	return cells
}
