package moderation_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/api"
	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

const (
	allowed = "allowed"
	// deleted stands for the status of an initiative that no longer exists.
	deleted = "deleted"
)

type statuses = []initiative.Status

var allStatuses = statuses{
	"draft", "in_review", "rejected", "collecting", "threshold_reached", "submitted", "accepted", "declined", "expired", "removed",
}

type action struct {
	name, method, path string
	body               apitest.JSON
	// sources are the statuses that allow the action. target is the status after it, if it changes.
	sources statuses
	target  initiative.Status
	// statusRefusal is the code with which any other status refuses it.
	statusRefusal string
}

func buildDraftBody(isSubmission bool) apitest.JSON {
	return apitest.JSON{
		"revision": 1, "submit": isSubmission, "target_type": "parliament", "title": "Labots nosaukums",
		"problem": strings.Repeat("a", 100), "solution": strings.Repeat("b", 100),
	}
}

func buildStatusBody(status string) apitest.JSON {
	return apitest.JSON{"status": status, "effective_date": todayDate, "public_note": "Piezīme"}
}

var authorActions = []action{
	{"edit", "PUT", "/initiatives/%s", buildDraftBody(false), statuses{"draft", "rejected"}, "", "invalid_transition"},
	{"request review", "PUT", "/initiatives/%s", buildDraftBody(true), statuses{"draft", "rejected"}, "in_review", "invalid_transition"},
	{"delete", "DELETE", "/initiatives/%s", nil, statuses{"draft", "rejected"}, deleted, "invalid_transition"},
}

var moderatorActions = []action{
	{"approve", "POST", "/moderation/initiatives/%s/approval", apitest.JSON{"revision": 1}, statuses{"in_review"}, "collecting", "invalid_transition"},
	{"reject", "POST", "/moderation/initiatives/%s/rejection", apitest.JSON{"revision": 1, "remark": "Jālabo"}, statuses{"in_review"}, "rejected", "invalid_transition"},
	{"submit", "POST", "/moderation/initiatives/%s/status", buildStatusBody("submitted"), statuses{"threshold_reached"}, "submitted", "invalid_transition"},
	{"accept", "POST", "/moderation/initiatives/%s/status", buildStatusBody("accepted"), statuses{"submitted"}, "accepted", "invalid_transition"},
	{"decline", "POST", "/moderation/initiatives/%s/status", buildStatusBody("declined"), statuses{"submitted"}, "declined", "invalid_transition"},
	{"remove", "POST", "/moderation/initiatives/%s/status", buildStatusBody("removed"), statuses{"collecting", "threshold_reached", "expired"}, "removed", "invalid_transition"},
	{"extend", "POST", "/moderation/initiatives/%s/deadline-extension", apitest.JSON{"deadline_date": "2029-01-01"}, statuses{"collecting", "threshold_reached"}, "", "invalid_transition"},
	{"export list", "GET", "/moderation/initiatives/%s/signatures.csv", nil, statuses{"submitted"}, "", "not_submitted"},
	{"export cover sheet", "GET", "/moderation/initiatives/%s/cover-sheet.html", nil, statuses{"submitted"}, "", "not_submitted"},
}

type role struct {
	name           string
	client, author *apitest.Client
	// The result of an author's and of a moderator's action, in a status that allows it.
	authorResult, moderatorResult string
}

func TestActions_DependOnStatusAndRole(t *testing.T) {
	server := apitest.NewServer(t)
	author, moderator := server.SignInCitizen(), server.SignInModerator()
	roles := []role{
		{"visitor", server.NewVisitor(), author, "unauthenticated", "unauthenticated"},
		{"citizen", server.SignInCitizen(), author, "not_found", "forbidden"},
		{"author", author, author, allowed, "forbidden"},
		{"moderator", moderator, author, "not_found", allowed},
		{"moderator who is the author", moderator, moderator, allowed, "own_initiative"},
	}
	for _, role := range roles {
		for _, status := range allStatuses {
			for _, action := range authorActions {
				runActionTest(t, server, role, status, action, role.authorResult)
			}
			for _, action := range moderatorActions {
				runActionTest(t, server, role, status, action, role.moderatorResult)
			}
		}
	}
}

func runActionTest(t *testing.T, server *apitest.Server, role role, status initiative.Status, action action, expectedResult string) {
	if expectedResult == allowed && !slices.Contains(action.sources, status) {
		expectedResult = action.statusRefusal
	}
	expectedStatus := status
	if expectedResult == allowed && action.target != "" {
		expectedStatus = action.target
	}

	t.Run(fmt.Sprintf("%s/%s/%s", role.name, status, action.name), func(t *testing.T) {
		initiativeID := server.CreateInitiative(fixtures.Initiative{Status: status, AuthorID: &role.author.UserID})

		response := role.client.SendRequest(action.method, fmt.Sprintf(action.path, initiativeID), getOptionalBody(action))

		assert.Equal(t, expectedResult, getResult(t, response))
		assert.EqualValues(t, expectedStatus, apitest.QueryValue[string](server,
			"SELECT coalesce((SELECT status::text FROM initiatives WHERE id = $1), $2)", initiativeID, deleted))
	})
}

// getOptionalBody avoids a nil map in an interface, which the client would send as JSON null.
func getOptionalBody(action action) any {
	if action.body == nil {
		return nil
	}
	return action.body
}

// getResult returns allowed, or the code of the refusal.
func getResult(t *testing.T, response apitest.Response) string {
	if response.StatusCode < http.StatusMultipleChoices {
		return allowed
	}
	var refusal httpapi.Refusal
	require.NoError(t, json.Unmarshal(response.Body, &refusal))
	return refusal.Code
}

func TestModerationRoutes_RefuseCitizen(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	scenario := createReviewScenario(t)
	citizen := scenario.SignInCitizen()

	for path, pathItem := range document.Paths.Map() {
		if !strings.HasPrefix(path, "/moderation/") {
			continue
		}
		for method := range pathItem.Operations() {
			response := citizen.SendRequest(method, strings.ReplaceAll(path, "{id}", scenario.initiativeID.String()), nil)

			assert.Equal(t, "forbidden", getResult(t, response), "%s %s", method, path)
		}
	}
}
