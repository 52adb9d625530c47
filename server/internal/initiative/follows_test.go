package initiative_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func createFollowsPath(server *apitest.Server, fixture fixtures.Initiative) string {
	return "/initiatives/" + server.CreateInitiative(fixture).String() + "/follows"
}

func listFollowed(client *apitest.Client) []httpapi.InitiativeSummary {
	return apitest.DecodeBody[httpapi.InitiativePage](client.Get("/me/follows"), http.StatusOK).Items
}

func TestFollowInitiative_IsIdempotent(t *testing.T) {
	server := apitest.NewServer(t)
	path := createFollowsPath(server, fixtures.Initiative{})
	user := server.SignInCitizen()

	user.Post(path, nil).RequireStatus(http.StatusNoContent)
	user.Post(path, nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, listFollowed(user), 1)
}

func TestFollowInitiative_HidesUnpublished(t *testing.T) {
	server := apitest.NewServer(t)
	path := createFollowsPath(server, fixtures.Initiative{Status: initiative.Draft})

	server.SignInCitizen().Post(path, nil).RequireRefusal(http.StatusNotFound, "not_found")
}

func TestUnfollowInitiative_RemovesOnlyOwnFollow(t *testing.T) {
	server := apitest.NewServer(t)
	path := createFollowsPath(server, fixtures.Initiative{})
	user, otherUser := server.SignInCitizen(), server.SignInCitizen()
	user.Post(path, nil)
	otherUser.Post(path, nil)

	user.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFollowed(user))
	assert.Len(t, listFollowed(otherUser), 1)
}
