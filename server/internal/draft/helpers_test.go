package draft_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

// buildBody returns a complete draft with a new id, overridden by fields.
func buildBody(fields apitest.JSON) apitest.JSON {
	body := apitest.JSON{
		"id":          uuid.New(),
		"target_type": "parliament",
		"title":       "Vakara autobusi uz Madlienu",
		"problem":     strings.Repeat("ā", 100),
		"solution":    strings.Repeat("ē", 100),
	}
	maps.Copy(body, fields)
	return body
}

func startServerWithAuthor(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.SignInCitizen()
}

func createInitiative(author *apitest.Client, fields apitest.JSON) httpapi.AuthoredInitiative {
	return apitest.DecodeBody[httpapi.AuthoredInitiative](author.Post("/initiatives", buildBody(fields)), http.StatusCreated)
}

// sendUpdate edits the revision of edited.
func sendUpdate(client *apitest.Client, edited httpapi.AuthoredInitiative, fields apitest.JSON) apitest.Response {
	body := buildBody(fields)
	body["id"], body["revision"] = edited.ID, edited.Revision
	return client.Put("/initiatives/"+edited.ID.String(), body)
}

func updateInitiative(author *apitest.Client, edited httpapi.AuthoredInitiative, fields apitest.JSON) httpapi.AuthoredInitiative {
	return apitest.DecodeBody[httpapi.AuthoredInitiative](sendUpdate(author, edited, fields), http.StatusOK)
}

func getInitiative(author *apitest.Client, initiativeID uuid.UUID) httpapi.AuthoredInitiative {
	return apitest.DecodeBody[httpapi.AuthoredInitiative](author.Get("/me/initiatives/"+initiativeID.String()), http.StatusOK)
}

func rejectInitiative(server *apitest.Server, submitted httpapi.AuthoredInitiative, remark string) {
	path := "/moderation/initiatives/" + submitted.ID.String() + "/rejection"
	server.SignInModerator().Post(path, apitest.JSON{"revision": submitted.Revision, "remark": remark}).RequireStatus(http.StatusOK)
}

func countInitiatives(server *apitest.Server) int {
	return apitest.QueryValue[int](server, "SELECT count(*) FROM initiatives")
}
