package notification_test

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakedelivery"
	"rosini.lv/server/internal/app"
	"rosini.lv/server/internal/notification"
)

// pushSenderFunc implements notification.PushSender.
type pushSenderFunc func(ctx context.Context, pushes []notification.Push) ([]notification.PushOutcome, error)

func (send pushSenderFunc) SendPushes(ctx context.Context, pushes []notification.Push) ([]notification.PushOutcome, error) {
	return send(ctx, pushes)
}

func withPushSender(send pushSenderFunc) apitest.Option {
	return withDependencies(func(dependencies *app.Dependencies) { dependencies.PushSender = send })
}

// withHangingGateway counts each call in callCount, and returns from it only when the server stops.
func withHangingGateway(callCount *atomic.Int32) apitest.Option {
	return withPushSender(func(ctx context.Context, _ []notification.Push) ([]notification.PushOutcome, error) {
		callCount.Add(1)
		<-ctx.Done()
		return nil, ctx.Err()
	})
}

// failingMailbox fails the e-mail with the given position in the order of sending, counted from 1.
type failingMailbox struct {
	fakedelivery.Mailbox
	failingPosition int32
	failure         error
	attemptCount    atomic.Int32
}

func (m *failingMailbox) OpenConnection(context.Context) (notification.MailConnection, error) {
	return m, nil
}

func (m *failingMailbox) SendMail(mail notification.Mail) error {
	if m.attemptCount.Add(1) == m.failingPosition {
		return m.failure
	}
	return m.Mailbox.SendMail(mail)
}

func withMailSender(sender notification.MailSender) apitest.Option {
	return withDependencies(func(dependencies *app.Dependencies) { dependencies.MailSender = sender })
}

type hangingMailSender struct{}

func (hangingMailSender) OpenConnection(ctx context.Context) (notification.MailConnection, error) {
	<-ctx.Done()
	return nil, ctx.Err()
}

func signInWithEmail(server *apitest.Server, address string) *apitest.Client {
	client := server.SignInCitizen()
	server.ConfirmEmail(client, address)
	return client
}

// insertUsersWithDevices inserts userCount users, each with one push token.
func insertUsersWithDevices(server *apitest.Server, userCount int) {
	server.ExecuteSQL(`
		WITH inserted AS (
			INSERT INTO users (personal_code_hash, full_name, display_name, language, identified_at, id_method, created_at)
			SELECT sha256(number::text::bytea), 'Name', 'Name', 'lv', $2, 'bank_1', $2 FROM generate_series(1, $1) AS number
			RETURNING id
		)
		INSERT INTO push_tokens (token, platform, user_id, session_token_digest, updated_at)
		SELECT id::text, 'android', id, '', $2 FROM inserted`, userCount, server.Clock.Now())
}

func TestPush_RetryRepeatsOnlyFailedRecipient(t *testing.T) {
	var delivered fakedelivery.PushSender
	server := apitest.NewServer(t, withPushSender(func(ctx context.Context, pushes []notification.Push) ([]notification.PushOutcome, error) {
		if len(pushes) < 3 {
			return delivered.SendPushes(ctx, pushes)
		}
		_, err := delivered.SendPushes(ctx, []notification.Push{pushes[0], pushes[2]})
		return []notification.PushOutcome{notification.PushDelivered, notification.PushFailed, notification.PushDelivered}, err
	}))

	notifyFollowers(t, server, signInWithDevice(server, "first"), signInWithDevice(server, "second"), signInWithDevice(server, "third"))

	waitForRetries(t, server)
	tokens := mapSlice(delivered.ListPushes(), func(push notification.Push) string { return push.Token })
	assert.ElementsMatch(t, []string{"first", "second", "third"}, tokens)
}

func TestEmail_RetryRepeatsOnlyFailedRecipient(t *testing.T) {
	mailbox := &failingMailbox{failingPosition: 2, failure: errors.New("mailbox is busy")}
	server := apitest.NewServer(t, withMailSender(mailbox))
	expected := []string{"first@example.lv", "second@example.lv", "third@example.lv"}

	notifyFollowers(t, server, mapSlice(expected, func(address string) *apitest.Client { return signInWithEmail(server, address) })...)

	waitForRetries(t, server)
	assert.ElementsMatch(t, expected, mapSlice(mailbox.ListMails(), func(mail notification.Mail) string { return mail.To }))
}

func TestEmail_PermanentRejectionIsNotRetried(t *testing.T) {
	mailbox := &failingMailbox{failingPosition: 1, failure: notification.ErrMailRejected}
	server := apitest.NewServer(t, withMailSender(mailbox))

	notifyFollowers(t, server, signInWithEmail(server, "gone@example.lv"))

	waitForRetries(t, server)
	assert.EqualValues(t, 1, mailbox.attemptCount.Load())
}

func TestPush_DeletesUnregisteredToken(t *testing.T) {
	server := apitest.NewServer(t, withPushSender(func(context.Context, []notification.Push) ([]notification.PushOutcome, error) {
		return []notification.PushOutcome{notification.PushTokenUnregistered}, nil
	}))

	notifyFollowers(t, server, signInWithDevice(server, "uninstalled"))

	server.WaitForJobs()
	assert.Zero(t, apitest.QueryValue[int](server, "SELECT count(*) FROM push_tokens"))
}

func TestFanOut_ReachesEachDeviceOnceAcrossPages(t *testing.T) {
	server := apitest.NewServer(t)
	insertUsersWithDevices(server, 1201)

	publishNews(server, "News")

	tokens := listPushedTokens(server)
	assert.Len(t, tokens, 1201)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(tokens))), 1201)
	assert.Equal(t, 3, apitest.QueryValue[int](server, "SELECT count(*) FROM delivery_pages"))
}

// River runs a job again if its server is killed after the work but before the job is marked as completed.
func TestFanOut_RepeatedJobsSendNothingAgain(t *testing.T) {
	server := apitest.NewServer(t)
	follower := signInWithDevice(server, "follower")
	server.ConfirmEmail(follower, "follower@example.lv")
	notifyFollowers(t, server, follower)
	server.WaitForJobs()

	server.ExecuteSQL("UPDATE river_job SET state = 'available', finalized_at = NULL WHERE kind <> 'scheduled_task'")

	assert.Len(t, listPushedTokens(server), 1)
	assert.Len(t, listMailedAddresses(server), 1)
}

func TestFanOut_ContinuesOnAnotherInstanceAfterStop(t *testing.T) {
	sharedDatabase := apitest.WithSetting("DATABASE_URL", apitest.CreateDatabase(t))
	t.Run("the first instance stops while it waits for the gateway", func(t *testing.T) {
		var callCount atomic.Int32
		server := apitest.NewServer(t, sharedDatabase, withHangingGateway(&callCount))
		insertUsersWithDevices(server, 501)
		publishNews(server, "News")
		require.Eventually(t, func() bool { return callCount.Load() == 2 }, waitTimeout, pollInterval)
	})

	server := apitest.NewServer(t, sharedDatabase)

	waitForRetries(t, server)
	assert.Len(t, listPushedTokens(server), 501)
}

func TestHangingGateway_DoesNotBlockEmail(t *testing.T) {
	var callCount atomic.Int32
	server := apitest.NewServer(t, withHangingGateway(&callCount))
	insertUsersWithDevices(server, 2500)
	publishNews(server, "News")
	require.Eventually(t, func() bool { return callCount.Load() == 4 }, waitTimeout, pollInterval)

	notifyFollowers(t, server, signInWithEmail(server, "follower@example.lv"))

	assert.Eventually(t, func() bool { return len(server.Mailbox.ListMails()) == 1 }, waitTimeout, pollInterval)
}

func TestHangingMailServer_DoesNotBlockPush(t *testing.T) {
	server := apitest.NewServer(t, withMailSender(hangingMailSender{}))
	for range 5 {
		server.SignInCitizen().Patch("/me", apitest.JSON{"email": "anna@example.lv"}).RequireStatus(http.StatusOK)
	}

	notifyFollowers(t, server, signInWithDevice(server, "follower"))

	assert.Eventually(t, func() bool { return len(server.PushSender.ListPushes()) == 1 }, waitTimeout, pollInterval)
}

func TestFanOut_CreatesNoPagesWithoutSenders(t *testing.T) {
	server := apitest.NewServer(t, withDependencies(func(dependencies *app.Dependencies) {
		dependencies.PushSender, dependencies.MailSender = nil, nil
	}))
	follower := signInWithDevice(server, "follower")
	server.ConfirmEmail(follower, "follower@example.lv")

	notifyFollowers(t, server, follower)

	waitForRetries(t, server)
	assert.Zero(t, apitest.QueryValue[int](server, "SELECT count(*) FROM delivery_pages"))
}
