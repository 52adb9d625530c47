package draft_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

const remark = "Norādi, kuros laikos reisi ir vajadzīgi."

func TestUpdateDraft_StoresNextRevision(t *testing.T) {
	_, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	updated := updateInitiative(author, created, apitest.JSON{"title": "Jauns nosaukums"})

	assert.Equal(t, "Jauns nosaukums", updated.Title)
	assert.Equal(t, created.Revision+1, updated.Revision)
}

func TestUpdateDraft_AcceptsOneOfTwoEditsOfSameRevision(t *testing.T) {
	_, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	statusCodes := make([]int, 2)
	var requests sync.WaitGroup
	for index, title := range []string{"No pirmā tālruņa", "No otrā tālruņa"} {
		requests.Go(func() { statusCodes[index] = sendUpdate(author, created, apitest.JSON{"title": title}).StatusCode })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statusCodes)
}

func TestUpdateDraft_RefusesOldRevision(t *testing.T) {
	_, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)
	updated := updateInitiative(author, created, apitest.JSON{"title": "No pirmā tālruņa"})

	response := sendUpdate(author, created, apitest.JSON{"title": "No otrā tālruņa"})

	response.RequireRefusal(http.StatusConflict, "revision_conflict")
	assert.Equal(t, updated, getInitiative(author, created.ID))
}

func TestUpdateDraft_RepeatChangesNothing(t *testing.T) {
	_, author := startServerWithAuthor(t)
	for name, isSubmission := range map[string]bool{"save": false, "submission": true} {
		t.Run(name, func(t *testing.T) {
			created := createInitiative(author, nil)
			fields := apitest.JSON{"title": "Jauns nosaukums", "submit": isSubmission}
			expected := updateInitiative(author, created, fields)

			assert.Equal(t, expected, updateInitiative(author, created, fields))
		})
	}
}

func TestUpdateDraft_RepeatAfterRejectionDoesNotResubmit(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)
	rejectInitiative(server, updateInitiative(author, created, apitest.JSON{"submit": true}), remark)

	response := sendUpdate(author, created, apitest.JSON{"submit": true})

	response.RequireRefusal(http.StatusConflict, "revision_conflict")
}

func TestUpdateDraft_RefusedSubmissionKeepsEveryField(t *testing.T) {
	_, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	response := sendUpdate(author, created, apitest.JSON{"submit": true, "problem": strings.Repeat("ā", 50)})

	response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, created, getInitiative(author, created.ID))
}

func TestUpdateDraft_RefusesInitiativeInReview(t *testing.T) {
	_, author := startServerWithAuthor(t)
	submitted := createInitiative(author, apitest.JSON{"submit": true})

	response := sendUpdate(author, submitted, apitest.JSON{"title": "Jauns nosaukums"})

	response.RequireRefusal(http.StatusConflict, "invalid_transition")
}

func TestUpdateDraft_KeepsRejectedStatusUntilResubmission(t *testing.T) {
	server, author := startServerWithAuthor(t)
	submitted := createInitiative(author, apitest.JSON{"submit": true})
	rejectInitiative(server, submitted, remark)

	updated := updateInitiative(author, getInitiative(author, submitted.ID), apitest.JSON{"title": "Jauns nosaukums"})

	assert.Equal(t, httpapi.InitiativeStatusRejected, updated.Status)
}

func TestUpdateDraft_RefusesAnotherUser(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	sendUpdate(server.SignInCitizen(), created, nil).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestDeleteDraft_DeletesRejectedInitiative(t *testing.T) {
	server, author := startServerWithAuthor(t)
	submitted := createInitiative(author, apitest.JSON{"submit": true})
	rejectInitiative(server, submitted, remark)

	author.Delete("/initiatives/" + submitted.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, countInitiatives(server))
}

func TestDeleteDraft_RefusesInitiativeInReview(t *testing.T) {
	_, author := startServerWithAuthor(t)
	submitted := createInitiative(author, apitest.JSON{"submit": true})

	author.Delete("/initiatives/"+submitted.ID.String()).RequireRefusal(http.StatusConflict, "invalid_transition")
}

func TestDeleteDraft_RefusesAnotherUser(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	server.SignInCitizen().Delete("/initiatives/"+created.ID.String()).RequireRefusal(http.StatusNotFound, "not_found")
}
