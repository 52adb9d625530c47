package draft_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/draft"
	"rosini.lv/server/internal/httpapi"
)

func createDrafts(author *apitest.Client, draftCount int) {
	for range draftCount {
		createInitiative(author, nil)
	}
}

func TestCreateDraft_StoresIncompleteDraft(t *testing.T) {
	_, author := startServerWithAuthor(t)

	created := createInitiative(author, apitest.JSON{"target_type": "municipality", "title": "Par", "problem": "", "solution": ""})

	assert.Equal(t, httpapi.InitiativeStatusDraft, created.Status)
	assert.Equal(t, "Par", getInitiative(author, created.ID).Title)
}

func TestCreateDraft_SubmitsForReview(t *testing.T) {
	_, author := startServerWithAuthor(t)

	created := createInitiative(author, apitest.JSON{"submit": true})

	assert.Equal(t, httpapi.InitiativeStatusInReview, created.Status)
}

func TestCreateDraft_NormalizesText(t *testing.T) {
	_, author := startServerWithAuthor(t)

	created := createInitiative(author, apitest.JSON{"title": " Dros\u030ci\n  ceļi ", "problem": " Pirmā\r\nOtrā\n"})

	assert.Equal(t, "Droši ceļi", created.Title)
	assert.Equal(t, "Pirmā\nOtrā", created.Problem)
}

func TestCreateDraft_AcceptsLongestTextInCodePoints(t *testing.T) {
	_, author := startServerWithAuthor(t)
	body := buildBody(apitest.JSON{
		"submit":   true,
		"title":    strings.Repeat("ā", 120),
		"problem":  strings.Repeat("🚲", 5000),
		"solution": strings.Repeat("a\u0304", 5000),
	})

	author.Post("/initiatives", body).RequireStatus(http.StatusCreated)
}

func TestCreateDraft_NamesInvalidField(t *testing.T) {
	server, author := startServerWithAuthor(t)
	testCases := map[string]struct {
		fields                         apitest.JSON
		expectedField, expectedMessage string
	}{
		"short title":          {apitest.JSON{"submit": true, "title": "Par ceļu "}, "title", "At least 10 characters"},
		"short problem":        {apitest.JSON{"submit": true, "problem": strings.Repeat("ā", 50)}, "problem", "At least 100 characters"},
		"empty solution":       {apitest.JSON{"submit": true, "solution": ""}, "solution", "At least 100 characters"},
		"long title":           {apitest.JSON{"title": strings.Repeat("ā", 121)}, "title", "At most 120 characters"},
		"long problem":         {apitest.JSON{"problem": strings.Repeat("ā", 5001)}, "problem", "At most 5000 characters"},
		"long reply":           {apitest.JSON{"submit": true, "reply": strings.Repeat("ā", 1001)}, "reply", "At most 1000 characters"},
		"no municipality":      {apitest.JSON{"submit": true, "target_type": "municipality"}, "municipality_id", "Choose a municipality"},
		"unknown municipality": {apitest.JSON{"target_type": "municipality", "municipality_id": 9999}, "municipality_id", "Choose a municipality"},
		"Saeima with a municipality": {
			apitest.JSON{"municipality_id": 1}, "municipality_id", "An initiative to the Saeima has no municipality",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := author.Post("/initiatives", buildBody(testCase.fields))

			refusal := response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed")
			assert.Equal(t, map[string]string{testCase.expectedField: testCase.expectedMessage}, *refusal.Fields)
			assert.Zero(t, countInitiatives(server))
		})
	}
}

func TestCreateDraft_StoresRepeatedIDOnce(t *testing.T) {
	server, author := startServerWithAuthor(t)
	body := buildBody(apitest.JSON{"submit": true})

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { assert.Equal(t, http.StatusCreated, author.Post("/initiatives", body).StatusCode) })
	}
	requests.Wait()

	assert.Equal(t, 1, countInitiatives(server))
	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM initiative_events"))
}

func TestCreateDraft_RefusesRepeatedIDWithOtherText(t *testing.T) {
	_, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	response := author.Post("/initiatives", buildBody(apitest.JSON{"id": created.ID, "title": "Cits nosaukums"}))

	response.RequireRefusal(http.StatusConflict, "revision_conflict")
	assert.Equal(t, created.Title, getInitiative(author, created.ID).Title)
}

func TestCreateDraft_RefusesIDOfAnotherAuthor(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	response := server.SignInCitizen().Post("/initiatives", buildBody(apitest.JSON{"id": created.ID}))

	response.RequireRefusal(http.StatusNotFound, "not_found")
}

func TestCreateDraft_RefusesVisitor(t *testing.T) {
	server := apitest.NewServer(t)

	server.NewVisitor().Post("/initiatives", buildBody(nil)).RequireRefusal(http.StatusUnauthorized, "unauthenticated")
}

func TestCreateDraft_HoldsLimitUnderConcurrentRequests(t *testing.T) {
	server, author := startServerWithAuthor(t)
	createDrafts(author, draft.MaxUnpublishedCount-1)

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { author.Post("/initiatives", buildBody(nil)) })
	}
	requests.Wait()

	assert.Equal(t, draft.MaxUnpublishedCount, countInitiatives(server))
}

func TestCreateDraft_AtLimit(t *testing.T) {
	server, author := startServerWithAuthor(t)
	// A published initiative does not count towards the limit.
	server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID})
	createDrafts(author, draft.MaxUnpublishedCount-1)
	last := createInitiative(author, nil)

	t.Run("refuses a new draft", func(*testing.T) {
		author.Post("/initiatives", buildBody(nil)).RequireRefusal(http.StatusConflict, "draft_limit_reached")
	})
	t.Run("accepts a repeat", func(*testing.T) {
		author.Post("/initiatives", buildBody(apitest.JSON{"id": last.ID})).RequireStatus(http.StatusCreated)
	})
}
