package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

func countRecords(export httpapi.ExportData200JSONResponse) map[string]int {
	return map[string]int{
		"sessions":     len(export.Sessions),
		"push_devices": len(export.PushDevices),
		"signatures":   len(export.Signatures),
		"follows":      len(export.Follows),
		"initiatives":  len(export.Initiatives),
		"donations":    len(export.Donations),
	}
}

func TestExportData_OfEmptyAccount(t *testing.T) {
	server := apitest.NewServer(t)
	createFullAccount(server, otherPerson, otherSurname)

	export := apitest.DecodeBody[httpapi.ExportData200JSONResponse](server.SignIn(owner).Get("/me/export"), http.StatusOK)

	assert.Equal(t, owner.FullName, export.Profile["full_name"])
	expected := map[string]int{"sessions": 1, "push_devices": 0, "signatures": 0, "follows": 0, "initiatives": 0, "donations": 0}
	assert.Equal(t, expected, countRecords(export))
}

func TestExportData_OfFullAccountHoldsOnlyOwnData(t *testing.T) {
	server := apitest.NewServer(t)
	account := createFullAccount(server, owner, ownerSurname)
	createFullAccount(server, otherPerson, otherSurname).SignInitiative(account.authoredID)

	response := account.Get("/me/export")

	export := apitest.DecodeBody[httpapi.ExportData200JSONResponse](response, http.StatusOK)
	expected := map[string]int{"sessions": 1, "push_devices": 1, "signatures": 1, "follows": 1, "initiatives": 2, "donations": 1}
	assert.Equal(t, expected, countRecords(export))
	assert.NotContains(t, string(response.Body), otherSurname)
}
