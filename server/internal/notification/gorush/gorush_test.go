package gorush_test

import (
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
	"rosini.lv/server/internal/notification/gorush"
)

const (
	firstToken        = "0123456789-first-token-abcdefghij"
	secondToken       = "0123456789-second-token-abcdefghij"
	maskedSecondToken = "**********-second-token-**********"
)

var content = notification.PushContent{
	Title:          "Title",
	Body:           "Body",
	Kind:           "submitted",
	NotificationID: uuid.MustParse("7b0a3c1e-5f64-4d2b-9c87-1a2b3c4d5e6f"),
}

func createPushes(platform database.PushPlatform) []notification.Push {
	return []notification.Push{
		{Token: firstToken, Platform: platform, PushContent: content},
		{Token: secondToken, Platform: platform, PushContent: content},
	}
}

func createSender(t *testing.T, config gorush.Config, handle http.HandlerFunc) *gorush.Sender {
	routes := http.NewServeMux()
	routes.Handle("POST /api/push", handle)
	gateway := httptest.NewServer(routes)
	t.Cleanup(gateway.Close)
	config.URL, config.APNsTopic = gateway.URL+"/", "lv.rosini.app"
	sender, err := gorush.NewSender(config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return sender
}

// recordRequest sends pushes, and returns the request that the gateway receives.
func recordRequest(t *testing.T, config gorush.Config, pushes []notification.Push) (header http.Header, body string) {
	sender := createSender(t, config, func(w http.ResponseWriter, r *http.Request) {
		encodedBody, _ := io.ReadAll(r.Body)
		header, body = r.Header, string(encodedBody)
		fmt.Fprint(w, `{"success": "ok", "counts": 2, "logs": []}`)
	})
	_, err := sender.SendPushes(t.Context(), pushes)
	require.NoError(t, err)
	return header, body
}

func TestSendPushes_NestsDataUnderBodyForIOS(t *testing.T) {
	_, body := recordRequest(t, gorush.Config{}, createPushes(database.PushPlatformIos))

	assert.JSONEq(t, fmt.Sprintf(`{"notifications": [{
		"notif_id": "0", "platform": 1, "tokens": [%q, %q], "title": "Title", "message": "Body", "sound": "default",
		"topic": "lv.rosini.app", "push_type": "alert", "collapse_id": %[3]q,
		"data": {"body": {"kind": "submitted", "notification_id": %[3]q}}
	}]}`, firstToken, secondToken, content.NotificationID), body)
}

func TestSendPushes_SendsFlatDataAndNoTopicForAndroid(t *testing.T) {
	_, body := recordRequest(t, gorush.Config{}, createPushes(database.PushPlatformAndroid))

	assert.JSONEq(t, fmt.Sprintf(`{"notifications": [{
		"notif_id": "0", "platform": 2, "tokens": [%q, %q], "title": "Title", "message": "Body", "sound": "default",
		"android": {"notification": {"channel_id": "default", "tag": %[3]q}},
		"data": {"kind": "submitted", "notification_id": %[3]q}
	}]}`, firstToken, secondToken, content.NotificationID), body)
}

func TestSendPushes_SendsBearerToken(t *testing.T) {
	header, _ := recordRequest(t, gorush.Config{BearerToken: "secret"}, createPushes(database.PushPlatformIos))

	assert.Equal(t, "Bearer secret", header.Get("Authorization"))
}

func TestSendPushes_ReadsOutcomesFromLogs(t *testing.T) {
	const delivered, failed, unregistered = notification.PushDelivered, notification.PushFailed, notification.PushTokenUnregistered
	for name, testCase := range map[string]struct {
		batchID, token, reason string
		expected               []notification.PushOutcome
	}{
		"APNs unregistered": {"0", secondToken, "Unregistered", []notification.PushOutcome{delivered, unregistered}},
		"FCM unregistered":  {"0", secondToken, "Requested entity was not found.", []notification.PushOutcome{delivered, unregistered}},
		"masked token":      {"0", maskedSecondToken, "BadDeviceToken", []notification.PushOutcome{delivered, unregistered}},
		"temporary failure": {"0", secondToken, "ServiceUnavailable", []notification.PushOutcome{delivered, failed}},
		"failure of batch":  {"0", "", "fcm service send message error", []notification.PushOutcome{failed, failed}},
		"another batch":     {"1", "", "fcm service send message error", []notification.PushOutcome{delivered, delivered}},
	} {
		t.Run(name, func(t *testing.T) {
			sender := createSender(t, gorush.Config{}, func(w http.ResponseWriter, _ *http.Request) {
				entry := map[string]string{"notif_id": testCase.batchID, "type": "failed-push", "token": testCase.token, "error": testCase.reason}
				assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"success": "ok", "counts": 2, "logs": []any{entry}}))
			})

			actual, err := sender.SendPushes(t.Context(), createPushes(database.PushPlatformIos))

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestSendPushes_FailsOnErrorStatus(t *testing.T) {
	sender := createSender(t, gorush.Config{}, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusUnauthorized) })

	_, err := sender.SendPushes(t.Context(), createPushes(database.PushPlatformIos))

	assert.ErrorContains(t, err, "status 401")
}

func TestSendPushes_TimesOutOnHangingGateway(t *testing.T) {
	sender := createSender(t, gorush.Config{Timeout: 50 * time.Millisecond}, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	_, err := sender.SendPushes(t.Context(), createPushes(database.PushPlatformIos))

	assert.ErrorContains(t, err, "Timeout")
}

func TestNewSender_RefusesURLWithoutScheme(t *testing.T) {
	_, err := gorush.NewSender(gorush.Config{URL: "gorush:8088"}, slog.Default())

	assert.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
