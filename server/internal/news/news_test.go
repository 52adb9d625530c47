package news_test

import (
	"fmt"
	"net/http"
	"strings"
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

func publishItem(server *apitest.Server, body apitest.JSON) httpapi.NewsItem {
	return apitest.DecodeBody[httpapi.NewsItem](server.SignInModerator().Post("/moderation/news", body), http.StatusCreated)
}

func fetchItem(server *apitest.Server, newsID uuid.UUID) httpapi.NewsItem {
	return apitest.DecodeBody[httpapi.NewsItem](server.NewVisitor().Get("/news/"+newsID.String()), http.StatusOK)
}

func listItems(server *apitest.Server, query string) httpapi.ListNews200JSONResponse {
	return apitest.DecodeBody[httpapi.ListNews200JSONResponse](server.NewVisitor().Get("/news?"+query), http.StatusOK)
}

func countPublishedJobs(server *apitest.Server) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM river_job WHERE kind = 'news_published'")
}

func TestPublishNewsItem_StoresNormalizedText(t *testing.T) {
	server := apitest.NewServer(t)

	published := publishItem(server, apitest.JSON{"title": " Labas \n ziņas ", "body": "Pirmā\r\n\r\nOtrā\n"})

	item := fetchItem(server, published.ID)
	assert.Equal(t, "Labas ziņas", item.Title)
	assert.Equal(t, "Pirmā\n\nOtrā", item.Body)
}

func TestPublishNewsItem_RepeatPublishesOnce(t *testing.T) {
	server := apitest.NewServer(t)
	body := apitest.JSON{"id": uuid.New(), "title": "Ziņa", "body": "Teksts"}

	publishItem(server, body)
	publishItem(server, body)

	assert.Len(t, listItems(server, "").Items, 1)
	assert.Equal(t, 1, countPublishedJobs(server))
}

func TestPublishNewsItem_NamesEachInvalidField(t *testing.T) {
	server := apitest.NewServer(t)
	draftID := server.CreateInitiative(fixtures.Initiative{Status: initiative.Draft})

	response := server.SignInModerator().Post("/moderation/news",
		apitest.JSON{"title": strings.Repeat("ā", 121), "body": " ", "initiative_id": draftID})

	assert.Equal(t, map[string]string{
		"title":         "At most 120 characters",
		"body":          "This field is required",
		"initiative_id": "This initiative is not public",
	}, *response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed").Fields)
}

func TestPublishNewsItem_RejectsCitizen(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.SignInCitizen().Post("/moderation/news", apitest.JSON{"title": "Ziņa", "body": "Teksts"})

	response.RequireRefusal(http.StatusForbidden, "forbidden")
}

func TestUpdateNewsItem_KeepsDateAndNotifiesNoOne(t *testing.T) {
	server := apitest.NewServer(t)
	published := publishItem(server, apitest.JSON{"title": "Ziņa", "body": "Teksts"})
	server.Clock.AdvanceBy(time.Hour)

	server.SignInModerator().Put("/moderation/news/"+published.ID.String(), apitest.JSON{"title": "Labota", "body": "Teksts"})

	item := fetchItem(server, published.ID)
	assert.Equal(t, "Labota", item.Title)
	assert.Equal(t, published.PublishedAt, item.PublishedAt)
	assert.Equal(t, 1, countPublishedJobs(server))
}

func TestDeleteNewsItem_RemovesItem(t *testing.T) {
	server := apitest.NewServer(t)
	published := publishItem(server, apitest.JSON{"title": "Ziņa", "body": "Teksts"})

	server.SignInModerator().Delete("/moderation/news/" + published.ID.String()).RequireStatus(http.StatusNoContent)

	server.NewVisitor().Get("/news/"+published.ID.String()).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestListNews_PagesLatestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	publishItem(server, apitest.JSON{"title": "Vecāka", "body": "Teksts"})
	server.Clock.AdvanceBy(time.Hour)
	publishItem(server, apitest.JSON{"title": "Jaunāka", "body": "Teksts"})

	firstPage := listItems(server, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listItems(server, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Jaunāka", "Vecāka"}, []string{firstPage.Items[0].Title, secondPage.Items[0].Title})
}

func TestListNews_HasNextCursorAtMaxPageSize(t *testing.T) {
	server := apitest.NewServer(t)
	pageSize := apitest.GetMaxPageSize(t)
	server.ExecuteSQL(`
		INSERT INTO news_items (id, title, body, published_at)
		SELECT gen_random_uuid(), 'Ziņa', 'Teksts', now() FROM generate_series(1, $1)`, pageSize+1)

	page := listItems(server, fmt.Sprint("limit=", pageSize))

	assert.Len(t, page.Items, pageSize)
	assert.NotNil(t, page.NextCursor)
}

func TestListNews_FiltersByInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Title: "Ceļu remonts"})
	publishItem(server, apitest.JSON{"title": "Bez saites", "body": "Teksts"})
	publishItem(server, apitest.JSON{"title": "Ar saiti", "body": "Teksts", "initiative_id": initiativeID})

	items := listItems(server, "initiative_id="+initiativeID.String()).Items

	require.Len(t, items, 1)
	assert.Equal(t, new("Ceļu remonts"), items[0].InitiativeTitle)
}

func TestGetNewsItem_DropsLinkToRemovedInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	published := publishItem(server, apitest.JSON{"title": "Ziņa", "body": "Teksts", "initiative_id": initiativeID})

	server.ExecuteSQL("UPDATE initiatives SET status = 'removed'")

	assert.Nil(t, fetchItem(server, published.ID).InitiativeTitle)
}
