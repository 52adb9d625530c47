package initiative_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

const day = 24 * time.Hour

// listTitles follows the cursors of the list with query, two items a page, and returns every title.
func listTitles(server *apitest.Server, query string) []string {
	titles := []string{}
	for cursorParameter := ""; ; {
		response := server.NewVisitor().Get("/initiatives?limit=2&" + query + cursorParameter)
		page := apitest.DecodeBody[httpapi.InitiativePage](response, http.StatusOK)
		for _, item := range page.Items {
			titles = append(titles, item.Title)
		}
		if page.NextCursor == nil {
			return titles
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func createOnePerStatus(server *apitest.Server) {
	for _, status := range []initiative.Status{
		initiative.Draft, initiative.InReview, initiative.Rejected, initiative.Collecting, initiative.ThresholdReached,
		initiative.Submitted, initiative.Accepted, initiative.Declined, initiative.Expired, initiative.Removed,
	} {
		server.CreateInitiative(fixtures.Initiative{Title: string(status), Status: status})
	}
}

func TestListInitiatives_ShowsSignableByDefault(t *testing.T) {
	server := apitest.NewServer(t)
	createOnePerStatus(server)
	server.CreateInitiative(fixtures.Initiative{Title: "past deadline", Status: initiative.ThresholdReached, Deadline: apitest.StartTime})

	assert.ElementsMatch(t, []string{"collecting", "threshold_reached"}, listTitles(server, ""))
}

func TestListInitiatives_AllOmitsUnpublishedAndRemoved(t *testing.T) {
	server := apitest.NewServer(t)
	createOnePerStatus(server)

	expected := []string{"collecting", "threshold_reached", "submitted", "accepted", "declined", "expired"}
	assert.ElementsMatch(t, expected, listTitles(server, "status=all"))
}

func TestListInitiatives_Filters(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{Title: "Saeima", Topic: "health"})
	server.CreateInitiative(fixtures.Initiative{Title: "Rīga", Topic: "transport", MunicipalityID: new(int32(1))})
	server.CreateInitiative(fixtures.Initiative{Title: "Jelgava", Topic: "health", MunicipalityID: new(int32(3))})
	server.CreateInitiative(fixtures.Initiative{Title: "Accepted", Status: initiative.Accepted})

	for query, expected := range map[string][]string{
		"status=accepted":                       {"Accepted"},
		"target_type=parliament":                {"Saeima"},
		"target_type=municipality":              {"Rīga", "Jelgava"},
		"municipality_id=1":                     {"Rīga"},
		"topic=health":                          {"Saeima", "Jelgava"},
		"topic=health&target_type=municipality": {"Jelgava"},
	} {
		assert.ElementsMatch(t, expected, listTitles(server, query), query)
	}
}

func TestListInitiatives_SortOrders(t *testing.T) {
	server := apitest.NewServer(t)
	now := apitest.StartTime
	server.CreateInitiative(fixtures.Initiative{Title: "A", SignatureCount: 501, PublishedAt: now.Add(-300 * day), Deadline: now.Add(2 * day)})
	server.CreateInitiative(fixtures.Initiative{Title: "B", SignatureCount: 500, PublishedAt: now.Add(-5 * day), Deadline: now.Add(3 * day)})
	server.CreateInitiative(fixtures.Initiative{Title: "C", SignatureCount: 502, PublishedAt: now.Add(-30 * day), Deadline: now.Add(4 * day)})
	server.CreateInitiative(fixtures.Initiative{Title: "D", SignatureCount: 0, PublishedAt: now.Add(-day), Deadline: now.Add(day)})
	server.RunScheduledTasks()

	for sort, expected := range map[string][]string{
		"trending":     {"B", "C", "A", "D"},
		"newest":       {"D", "B", "C", "A"},
		"most_signed":  {"C", "A", "B", "D"},
		"closing_soon": {"D", "A", "B", "C"},
	} {
		assert.Equal(t, expected, listTitles(server, "sort="+sort), sort)
	}
}

func TestListInitiatives_EverySortOrderPagesTheSameSet(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{Title: "other topic"})
	var expected []string
	for index := range 7 {
		expected = append(expected, fmt.Sprint("equal sort keys ", index))
		server.CreateInitiative(fixtures.Initiative{Title: expected[index], Topic: "health"})
	}

	for _, sort := range []string{"trending", "newest", "most_signed", "closing_soon"} {
		assert.ElementsMatch(t, expected, listTitles(server, "topic=health&sort="+sort), sort)
	}
}

func TestListInitiatives_RejectsInvalidCursor(t *testing.T) {
	server := apitest.NewServer(t)

	refusal := server.NewVisitor().Get("/initiatives?cursor=abc").RequireRefusal(http.StatusUnprocessableEntity, "validation_failed")

	assert.Contains(t, *refusal.Fields, "cursor")
}

func TestRefreshTrendingScores_DropsSignaturesAfterSevenDays(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignInCitizen().SignInitiative(server.CreateInitiative(fixtures.Initiative{}))
	refreshScoreAfter := func(duration time.Duration) int {
		server.Clock.FreezeAt(apitest.StartTime.Add(duration))
		server.RunScheduledTasks()
		return apitest.QueryValue[int](server, "SELECT trending_score FROM initiatives")
	}

	assert.Equal(t, 1, refreshScoreAfter(6*day))
	assert.Equal(t, 0, refreshScoreAfter(7*day))
}

func TestListMunicipalities_ListsAll42WithThresholds(t *testing.T) {
	server := apitest.NewServer(t)

	page := apitest.DecodeBody[httpapi.ListMunicipalities200JSONResponse](server.NewVisitor().Get("/municipalities"), http.StatusOK)

	assert.Len(t, page.Items, 42)
	assert.Equal(t, httpapi.Municipality{ID: 1, Name: "Rīgas valstspilsēta", SignatureThreshold: 2000}, page.Items[0])
}
