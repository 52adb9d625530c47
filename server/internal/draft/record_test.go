package draft_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func listInitiativeIDs(author *apitest.Client, query string) (initiativeIDs []uuid.UUID, nextCursor *string) {
	page := apitest.DecodeBody[httpapi.ListAuthoredInitiatives200JSONResponse](author.Get("/me/initiatives"+query), http.StatusOK)
	for _, item := range page.Items {
		initiativeIDs = append(initiativeIDs, item.ID)
	}
	return initiativeIDs, page.NextCursor
}

func TestGetAuthored_HoldsRemarksAndRepliesInOrder(t *testing.T) {
	server, author := startServerWithAuthor(t)
	submitted := createInitiative(author, apitest.JSON{"submit": true})
	firstRemark, reply, latestRemark := "Norādi reisu laikus.", "Pievienoju laikus.", "Norādi arī maršrutu."
	rejectInitiative(server, submitted, firstRemark)
	resubmitted := updateInitiative(author, getInitiative(author, submitted.ID), apitest.JSON{"submit": true, "reply": reply})
	rejectInitiative(server, resubmitted, latestRemark)

	record := getInitiative(author, submitted.ID)

	assert.Equal(t, &latestRemark, record.ModeratorRemark)
	assert.Equal(t, []httpapi.ReviewEvent{
		{Kind: "review_requested", OccurredAt: apitest.StartTime},
		{Kind: "rejected", OccurredAt: apitest.StartTime, Note: &firstRemark},
		{Kind: "review_requested", OccurredAt: apitest.StartTime, Note: &reply},
		{Kind: "rejected", OccurredAt: apitest.StartTime, Note: &latestRemark},
	}, record.ReviewHistory)
}

func TestGetAuthored_HoldsTimelineOfPublishedInitiative(t *testing.T) {
	server, author := startServerWithAuthor(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Status: initiative.Submitted})
	public := apitest.DecodeBody[httpapi.InitiativeDetail](author.Get("/initiatives/"+initiativeID.String()), http.StatusOK)

	assert.Equal(t, public.Timeline, getInitiative(author, initiativeID).Timeline)
}

func TestGetAuthored_FollowsDisplayNameUntilPublication(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)
	publishedID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID})

	author.Patch("/me", apitest.JSON{"display_name": "Anna no Ogres"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Anna no Ogres", *getInitiative(author, created.ID).AuthorDisplayName)
	assert.Equal(t, created.AuthorDisplayName, getInitiative(author, publishedID).AuthorDisplayName)
}

func TestGetAuthored_RefusesAnotherUser(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)

	server.SignInCitizen().Get("/me/initiatives/"+created.ID.String()).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestListAuthored_OmitsInitiativesOfOthers(t *testing.T) {
	server, author := startServerWithAuthor(t)
	created := createInitiative(author, nil)
	createInitiative(server.SignInCitizen(), nil)

	initiativeIDs, _ := listInitiativeIDs(author, "")

	assert.Equal(t, []uuid.UUID{created.ID}, initiativeIDs)
}

func TestListAuthored_PagesNewestFirst(t *testing.T) {
	server, author := startServerWithAuthor(t)
	older := createInitiative(author, nil)
	server.Clock.FreezeAt(apitest.StartTime.Add(time.Minute))
	newer := createInitiative(author, nil)

	firstPage, cursor := listInitiativeIDs(author, "?limit=1")
	require.NotNil(t, cursor)
	secondPage, _ := listInitiativeIDs(author, "?limit=1&cursor="+*cursor)

	assert.Equal(t, []uuid.UUID{newer.ID}, firstPage)
	assert.Equal(t, []uuid.UUID{older.ID}, secondPage)
}
