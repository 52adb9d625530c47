package notification_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/notification"
)

func TestFanOut_ReachesAudienceOfEachEvent(t *testing.T) {
	participants := []string{"author", "follower", "signer"}
	expectedTokens := map[database.EventKind][]string{
		database.EventKindPublished:          {"author", "follower", "signer", "bystander"},
		database.EventKindRejected:           {"author"},
		database.EventKindRemoved:            {"author"},
		database.EventKindClosingSoon:        {"author", "follower"},
		database.EventKindThresholdReached:   participants,
		database.EventKindSubmitted:          participants,
		database.EventKindAccepted:           participants,
		database.EventKindDeclined:           participants,
		database.EventKindExpired:            participants,
		database.EventKindReviewRequested:    nil,
		database.EventKindDeadlineExtended:   nil,
		database.EventKindSignaturesExported: nil,
	}
	for kind, expected := range expectedTokens {
		t.Run(string(kind), func(t *testing.T) {
			server := apitest.NewServer(t)
			initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &signInWithDevice(server, "author").UserID})
			followInitiative(signInWithDevice(server, "follower"), initiativeID)
			signer := signInWithDevice(server, "signer")
			signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
			signer.Delete("/initiatives/" + initiativeID.String() + "/follows").RequireStatus(http.StatusNoContent)
			signInWithDevice(server, "bystander")

			recordEvent(t, server, initiativeID, kind)

			assert.ElementsMatch(t, expected, listPushedTokens(server))
			for _, push := range server.PushSender.ListPushes() {
				assert.NotEmpty(t, push.Title, "title of the %s push", push.Kind)
			}
		})
	}
}

func TestThreshold_AuthorWhoSignedAndFollowsGetsOneMessage(t *testing.T) {
	server := apitest.NewServer(t)
	author := signInWithDevice(server, "author")
	server.ConfirmEmail(author, "author@example.lv")
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Threshold: 1})

	author.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"author"}, listPushedTokens(server))
	assert.Equal(t, []string{"author@example.lv"}, listMailedAddresses(server))
	assert.Equal(t, []string{"threshold_reached", "approved"}, listInboxKinds(author))
}

func TestThreshold_FollowerWhoHasNotSignedGetsOneMessage(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Threshold: 3, SignatureCount: 2})
	follower := signInWithDevice(server, "follower")
	server.ConfirmEmail(follower, "follower@example.lv")
	followInitiative(follower, initiativeID)

	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"follower"}, listPushedTokens(server))
	assert.Equal(t, []string{"follower@example.lv"}, listMailedAddresses(server))
}

func TestExpiry_ConcurrentJobsSendOneMessagePerPerson(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{
		AuthorID: &signInWithDevice(server, "author").UserID,
		Deadline: apitest.StartTime.Add(30 * 24 * time.Hour),
	})
	signInWithDevice(server, "signer").SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	server.RunScheduledTasks()
	advanceClock(server, 31*24*time.Hour)

	var runs sync.WaitGroup
	for range 2 {
		runs.Go(func() { assert.NoError(t, server.Jobs.RunAllTasks(t.Context())) })
	}
	runs.Wait()

	assert.ElementsMatch(t, []string{"author", "signer"}, listPushedTokens(server))
}

func TestRejection_IsInLanguageOfAuthor(t *testing.T) {
	server := apitest.NewServer(t)
	author := signInWithDevice(server, "author")
	author.Patch("/me", apitest.JSON{"language": "lv"}).RequireStatus(http.StatusOK)
	server.ConfirmEmail(author, "author@example.lv")
	server.SignInModerator().Patch("/me", apitest.JSON{"language": "en"}).RequireStatus(http.StatusOK)
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Status: initiative.InReview})

	moderateInitiative(server, initiativeID, "rejection", apitest.JSON{"revision": 1, "remark": "Precizē risinājumu."})

	assert.Equal(t, "Tava iniciatīva ir jālabo", requireOnePush(t, server).Title)
	assert.Equal(t, "Tava iniciatīva ir jālabo", requireOneMail(t, server).Subject)
}

func TestApproval_TellsAuthorAndOthersDifferently(t *testing.T) {
	server := apitest.NewServer(t)
	author := signInWithDevice(server, "author")
	signInWithDevice(server, "bystander")
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Status: initiative.InReview})

	moderateInitiative(server, initiativeID, "approval", apitest.JSON{"revision": 1})

	kindsByToken := mapSlice(server.PushSender.ListPushes(), func(push notification.Push) string { return push.Token + " " + string(push.Kind) })
	assert.ElementsMatch(t, []string{"author approved", "bystander new_initiative"}, kindsByToken)
}

func TestFanOut_RespectsEachPreference(t *testing.T) {
	preferences := []string{"new_initiatives", "my_signatures", "my_initiatives", "news"}
	governedKinds := []notification.Kind{"new_initiative", "submitted", "rejected", "news"}
	for index, preference := range preferences {
		t.Run(preference, func(t *testing.T) {
			server := apitest.NewServer(t)
			user := signInWithDevice(server, "device")
			followedID := server.CreateInitiative(fixtures.Initiative{})
			followInitiative(user, followedID)
			turnOffPreference(user, preference)

			recordEvent(t, server, server.CreateInitiative(fixtures.Initiative{}), database.EventKindPublished)
			recordEvent(t, server, followedID, database.EventKindSubmitted)
			recordEvent(t, server, server.CreateInitiative(fixtures.Initiative{AuthorID: &user.UserID}), database.EventKindRejected)
			publishNews(server, "News")

			require.Len(t, listPushedTokens(server), len(governedKinds)-1)
			pushedKinds := mapSlice(server.PushSender.ListPushes(), func(push notification.Push) notification.Kind { return push.Kind })
			assert.NotContains(t, pushedKinds, governedKinds[index])
		})
	}
}

func TestPush_DoesNotNameFollowedInitiative(t *testing.T) {
	server := apitest.NewServer(t)

	initiativeID := notifyFollowers(t, server, signInWithDevice(server, "follower"))

	push := requireOnePush(t, server)
	assert.Equal(t, "An initiative reached its threshold", push.Title)
	assert.Equal(t, "Open Rosini to see the details.", push.Body)
	assert.NotEqual(t, initiativeID, push.NotificationID)
}

func TestNews_PushShowsTitle(t *testing.T) {
	server := apitest.NewServer(t)
	signInWithDevice(server, "device")

	publishNews(server, "Committee backs a deposit")

	assert.Equal(t, "Committee backs a deposit", requireOnePush(t, server).Body)
}

func TestNews_EditSendsNoSecondMessage(t *testing.T) {
	server := apitest.NewServer(t)
	user := signInWithDevice(server, "device")
	newsID := publishNews(server, "News")
	markRead(user, server.Clock.Now())
	advanceClock(server, time.Minute)

	server.SignInModerator().Put("/moderation/news/"+newsID.String(), apitest.JSON{"title": "Edited", "body": "Body"}).RequireStatus(http.StatusOK)

	assert.Len(t, listPushedTokens(server), 1)
	assert.Equal(t, []bool{false}, listUnreadFlags(user))
}

func TestBroadcast_SendsNoEmail(t *testing.T) {
	server := apitest.NewServer(t)
	server.ConfirmEmail(server.SignInCitizen(), "anna@example.lv")

	publishNews(server, "News")
	recordEvent(t, server, server.CreateInitiative(fixtures.Initiative{}), database.EventKindPublished)

	assert.Empty(t, listMailedAddresses(server))
}

func TestFanOut_CompletesForDeletedEvent(t *testing.T) {
	server := apitest.NewServer(t)

	enqueueJob(t, server, initiative.EventRecordedArgs{EventID: 404})

	server.WaitForJobs()
	assert.Equal(t, "completed", apitest.QueryValue[string](server, "SELECT state::text FROM river_job WHERE kind = 'initiative_event_recorded'"))
}
