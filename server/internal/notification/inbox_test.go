package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func getInboxPage(client *apitest.Client, query string) httpapi.ListNotifications200JSONResponse {
	return apitest.DecodeBody[httpapi.ListNotifications200JSONResponse](client.Get("/me/notifications"+query), http.StatusOK)
}

func listInbox(client *apitest.Client) []httpapi.Notification {
	return getInboxPage(client, "").Items
}

func listInboxKinds(client *apitest.Client) []string {
	return mapSlice(listInbox(client), func(item httpapi.Notification) string { return string(item.Kind) })
}

func listUnreadFlags(client *apitest.Client) []bool {
	return mapSlice(listInbox(client), func(item httpapi.Notification) bool { return item.IsUnread })
}

func markRead(client *apitest.Client, readAt time.Time) {
	client.Put("/me/notifications-read-at", apitest.JSON{"read_at": readAt}).RequireStatus(http.StatusNoContent)
}

func TestListInbox_MergesEventsAndNewsLatestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	notifyFollowers(t, server, user)
	publishNews(server, "News")
	recordEvent(t, server, server.CreateInitiative(fixtures.Initiative{}), database.EventKindPublished)

	assert.Equal(t, []string{"new_initiative", "news", "threshold_reached"}, listInboxKinds(user))
}

func TestListInbox_OmitsWhatPrecedesAccountAndFollow(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := notifyFollowers(t, server)
	publishNews(server, "News")
	advanceClock(server, time.Minute)
	user := server.SignInCitizen()

	followInitiative(user, initiativeID)

	assert.Empty(t, listInbox(user))
}

func TestListInbox_KeepsOnlyPersonalEventsWhenPreferencesAreOff(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	for _, preference := range []string{"new_initiatives", "my_signatures", "news"} {
		turnOffPreference(user, preference)
	}
	notifyFollowers(t, server, user)
	publishNews(server, "News")
	recordEvent(t, server, server.CreateInitiative(fixtures.Initiative{}), database.EventKindPublished)

	assert.Equal(t, []string{"threshold_reached"}, listInboxKinds(user))
}

func TestListInbox_ShowsRemarkToAuthor(t *testing.T) {
	server := apitest.NewServer(t)
	author := server.SignInCitizen()
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Status: initiative.InReview})

	moderateInitiative(server, initiativeID, "rejection", apitest.JSON{"revision": 1, "remark": "Name the law."})

	items := listInbox(author)
	require.Len(t, items, 1)
	assert.Equal(t, new("Name the law."), items[0].Note)
	assert.True(t, items[0].IsAuthor)
}

func TestListInbox_HidesTitleOfRemovedInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	follower := server.SignInCitizen()
	initiativeID := notifyFollowers(t, server, follower)
	recordEvent(t, server, initiativeID, database.EventKindPublished)

	moderateInitiative(server, initiativeID, "status", apitest.JSON{"status": "removed", "public_note": "Unlawful content."})

	items := listInbox(follower)
	require.Len(t, items, 1)
	assert.Empty(t, items[0].Title)
}

func TestListInbox_PagesThroughItemsOfEqualTime(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	notifyFollowers(t, server, user)
	server.ExecuteSQL(`
		INSERT INTO news_items (id, title, body, published_at)
		SELECT gen_random_uuid(), 'News', 'Body', $1 FROM generate_series(1, 4)`, server.Clock.Now())

	first := getInboxPage(user, "?limit=3")
	second := getInboxPage(user, "?limit=3&cursor="+*first.NextCursor)

	assert.Equal(t, listInbox(user), append(first.Items, second.Items...))
	assert.Len(t, second.Items, 2)
	assert.Nil(t, second.NextCursor)
}

func TestMarkInboxRead_LeavesLaterItemUnread(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	publishNews(server, "Seen")
	seen := listInbox(user)[0]
	publishNews(server, "Published while the inbox was open")

	markRead(user, seen.CreatedAt)

	assert.Equal(t, []bool{true, false}, listUnreadFlags(user))
}

func TestMarkInboxRead_NeverMovesBack(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	publishNews(server, "News")
	markRead(user, server.Clock.Now())

	markRead(user, apitest.StartTime)

	assert.Equal(t, []bool{false}, listUnreadFlags(user))
}

func TestMarkInboxRead_DoesNotCoverFutureItems(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignInCitizen()
	markRead(user, apitest.StartTime.AddDate(1, 0, 0))

	publishNews(server, "News")

	assert.Equal(t, []bool{true}, listUnreadFlags(user))
}

func TestGetInboxItem_ResolvesPushToInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	follower := signInWithDevice(server, "follower")
	initiativeID := notifyFollowers(t, server, follower)

	response := follower.Get("/me/notifications/" + requireOnePush(t, server).NotificationID.String())

	assert.Equal(t, initiativeID, apitest.DecodeBody[httpapi.Notification](response, http.StatusOK).SubjectID)
}

func TestGetInboxItem_RefusesUserOutsideAudience(t *testing.T) {
	server := apitest.NewServer(t)
	notifyFollowers(t, server, signInWithDevice(server, "follower"))

	response := server.SignInCitizen().Get("/me/notifications/" + requireOnePush(t, server).NotificationID.String())

	response.RequireRefusal(http.StatusNotFound, "not_found")
}

func TestUpdatePreferences_KeepsAbsentOnes(t *testing.T) {
	user := apitest.NewServer(t).SignInCitizen()
	turnOffPreference(user, "news")

	turnOffPreference(user, "new_initiatives")

	assert.Equal(t, httpapi.NotificationPreferences{MySignatures: true, MyInitiatives: true}, getProfile(user).NotificationPreferences)
}
