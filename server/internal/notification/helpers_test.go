package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/devserver"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/notification"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

func withDependencies(replace func(*app.Dependencies)) apitest.Option {
	return func(options *devserver.Options) { options.ReplaceDependencies = replace }
}

func registerToken(client *apitest.Client, token string) {
	client.Put("/me/push-tokens", apitest.JSON{"token": token, "platform": "ios"}).RequireStatus(http.StatusNoContent)
}

// signInWithDevice signs in a new citizen whose phone has the push token.
func signInWithDevice(server *apitest.Server, token string) *apitest.Client {
	client := server.SignInCitizen()
	registerToken(client, token)
	return client
}

func followInitiative(client *apitest.Client, initiativeID uuid.UUID) {
	client.Post("/initiatives/"+initiativeID.String()+"/follows", nil).RequireStatus(http.StatusNoContent)
}

func turnOffPreference(client *apitest.Client, name string) {
	client.Patch("/me", apitest.JSON{"notification_preferences": apitest.JSON{name: false}}).RequireStatus(http.StatusOK)
}

func moderateInitiative(server *apitest.Server, initiativeID uuid.UUID, action string, body apitest.JSON) {
	server.SignInModerator().Post("/moderation/initiatives/"+initiativeID.String()+"/"+action, body).RequireStatus(http.StatusOK)
	server.WaitForJobs()
}

// recordEvent records an event a minute later, and does not wait for its jobs.
func recordEvent(t *testing.T, server *apitest.Server, initiativeID uuid.UUID, kind database.EventKind) {
	t.Helper()
	advanceClock(server, time.Minute)
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx database.Tx) error {
		return server.Services.Initiatives.RecordEvent(t.Context(), tx, kind, initiative.Event{InitiativeID: initiativeID})
	}))
}

// notifyFollowers makes the clients follow a new initiative, and records that it reached its threshold.
func notifyFollowers(t *testing.T, server *apitest.Server, clients ...*apitest.Client) uuid.UUID {
	t.Helper()
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	for _, client := range clients {
		followInitiative(client, initiativeID)
	}
	recordEvent(t, server, initiativeID, database.EventKindThresholdReached)
	return initiativeID
}

func enqueueJob(t *testing.T, server *apitest.Server, args river.JobArgs) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx database.Tx) error {
		return server.Services.Notifications.Queue.Enqueue(t.Context(), tx, args, nil)
	}))
}

// publishNews publishes an item a minute later, and does not wait for its jobs.
func publishNews(server *apitest.Server, title string) uuid.UUID {
	advanceClock(server, time.Minute)
	response := server.SignInModerator().Post("/moderation/news", apitest.JSON{"title": title, "body": "Body"})
	return apitest.DecodeBody[httpapi.NewsItem](response, http.StatusCreated).ID
}

func advanceClock(server *apitest.Server, duration time.Duration) {
	server.Clock.FreezeAt(server.Clock.Now().Add(duration))
}

// waitForRetries returns when every job has completed, and skips the backoff of the failed ones.
func waitForRetries(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		server.ExecuteSQL("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state IN ('available', 'retryable')")
		return !apitest.QueryValue[bool](server, "SELECT EXISTS (SELECT FROM river_job WHERE state <> 'completed')")
	}, waitTimeout, pollInterval)
}

// listPushedTokens waits for the jobs, and returns the token of each push.
func listPushedTokens(server *apitest.Server) []string {
	server.WaitForJobs()
	return mapSlice(server.PushSender.ListPushes(), func(push notification.Push) string { return push.Token })
}

// listMailedAddresses waits for the jobs, and returns the address of each e-mail.
func listMailedAddresses(server *apitest.Server) []string {
	server.WaitForJobs()
	return mapSlice(server.Mailbox.ListMails(), func(mail notification.Mail) string { return mail.To })
}

func requireOnePush(t *testing.T, server *apitest.Server) notification.Push {
	t.Helper()
	require.Len(t, listPushedTokens(server), 1)
	return server.PushSender.ListPushes()[0]
}

func requireOneMail(t *testing.T, server *apitest.Server) notification.Mail {
	t.Helper()
	require.Len(t, listMailedAddresses(server), 1)
	return server.Mailbox.ListMails()[0]
}

func getProfile(client *apitest.Client) httpapi.User {
	return apitest.DecodeBody[httpapi.User](client.Get("/me"), http.StatusOK)
}

func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	var targets []Target
	for _, source := range sources {
		targets = append(targets, convert(source))
	}
	return targets
}
