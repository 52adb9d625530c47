package initiative_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func fetchNewInitiative(server *apitest.Server, fixture fixtures.Initiative) apitest.Response {
	return server.NewVisitor().Get("/initiatives/" + server.CreateInitiative(fixture).String())
}

func TestGetInitiative_ListsTimelineOldestFirst(t *testing.T) {
	server := apitest.NewServer(t)

	detail := apitest.DecodeBody[httpapi.InitiativeDetail](fetchNewInitiative(server, fixtures.Initiative{Status: initiative.Accepted}), http.StatusOK)

	var kinds []httpapi.TimelineEventKind
	for _, event := range detail.Timeline {
		kinds = append(kinds, event.Kind)
	}
	assert.Equal(t, []httpapi.TimelineEventKind{"published", "threshold_reached", "submitted", "accepted"}, kinds)
}

func TestGetInitiative_OmitsReviewRemarks(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.ExecuteSQL(`INSERT INTO initiative_events (initiative_id, kind, note, occurred_at, created_at)
		VALUES ($1, 'rejected', 'private remark', now(), now())`, initiativeID)

	response := server.NewVisitor().Get("/initiatives/" + initiativeID.String()).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), "private remark")
}

func TestGetInitiative_HidesUnpublished(t *testing.T) {
	server := apitest.NewServer(t)

	for _, status := range []initiative.Status{initiative.Draft, initiative.InReview, initiative.Rejected} {
		fetchNewInitiative(server, fixtures.Initiative{Status: status}).RequireRefusal(http.StatusNotFound, "not_found")
	}
}

func TestGetInitiative_ShowsOnlyReasonOfRemoved(t *testing.T) {
	server := apitest.NewServer(t)

	response := fetchNewInitiative(server, fixtures.Initiative{
		Status: initiative.Removed, Title: "unlawful", Problem: "unlawful", Solution: "unlawful", Note: "Personal data",
	})

	detail := apitest.DecodeBody[httpapi.InitiativeDetail](response, http.StatusOK)
	assert.NotContains(t, string(response.Body), "unlawful")
	assert.Nil(t, detail.AuthorDisplayName)
	require.Len(t, detail.Timeline, 1)
	assert.Equal(t, new("Personal data"), detail.Timeline[0].Note)
}
