package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

const (
	rigaID        int32 = 1
	rigaThreshold       = 2000
	todayDate           = "2027-01-10"
)

// scenario is a server with one initiative and a signed-in moderator.
type scenario struct {
	*apitest.Server
	moderator    *apitest.Client
	initiativeID uuid.UUID
}

func createScenario(t *testing.T, fixture fixtures.Initiative) scenario {
	t.Helper()
	server := apitest.NewServer(t)
	return scenario{Server: server, moderator: server.SignInModerator(), initiativeID: server.CreateInitiative(fixture)}
}

func createReviewScenario(t *testing.T) scenario {
	t.Helper()
	return createScenario(t, fixtures.Initiative{Status: initiative.InReview})
}

func buildPath(initiativeID uuid.UUID, suffix string) string {
	return "/moderation/initiatives/" + initiativeID.String() + suffix
}

func (s scenario) postAction(suffix string, body apitest.JSON) apitest.Response {
	return s.moderator.Post(buildPath(s.initiativeID, suffix), body)
}

func (s scenario) getPublicDetail() httpapi.InitiativeDetail {
	return apitest.DecodeBody[httpapi.InitiativeDetail](s.NewVisitor().Get("/initiatives/"+s.initiativeID.String()), http.StatusOK)
}

func (s scenario) getModeratedDetail() httpapi.ModeratedInitiative {
	return apitest.DecodeBody[httpapi.ModeratedInitiative](s.moderator.Get(buildPath(s.initiativeID, "")), http.StatusOK)
}

func (s scenario) getLastEvent() httpapi.TimelineEvent {
	timeline := s.getPublicDetail().Timeline
	return timeline[len(timeline)-1]
}

func (s scenario) listQueue(query string) httpapi.QueuePage {
	return apitest.DecodeBody[httpapi.QueuePage](s.moderator.Get("/moderation/initiatives"+query), http.StatusOK)
}

func (s scenario) listAuditLog(query string) httpapi.AuditLogPage {
	return apitest.DecodeBody[httpapi.AuditLogPage](s.moderator.Get("/moderation/audit-log"+query), http.StatusOK)
}

func (s scenario) sealAllCodes() {
	s.ExecuteSQL(`UPDATE signatures SET sealed_personal_code = '\x01'`)
}

func (s scenario) countSealedCodes() int {
	return apitest.QueryValue[int](s.Server, "SELECT count(sealed_personal_code) FROM signatures")
}

func getFieldErrors(response apitest.Response) map[string]string {
	return *response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed").Fields
}
