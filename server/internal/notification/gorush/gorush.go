// Package gorush sends pushes through the operator's own gorush gateway (github.com/appleboy/gorush),
// which holds the APNs and FCM credentials. The gateway reports failures only with `core.sync: true`.
package gorush

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"rosini.lv/server/internal/notification"
)

const maxResponseBytes = 4 << 20

// Config holds the gateway's settings. An empty URL means that there is no gateway.
type Config struct {
	// URL is the gateway's origin, to which the sender appends /api/push.
	URL string `env:"PUSH_GATEWAY_URL"`
	// BearerToken is one of the gateway's api.auth.tokens, if it has any.
	BearerToken string        `env:"PUSH_GATEWAY_TOKEN"`
	Timeout     time.Duration `env:"PUSH_GATEWAY_TIMEOUT" envDefault:"60s"`
	// APNsTopic is the app's iOS bundle identifier.
	APNsTopic string `env:"PUSH_APNS_TOPIC" envDefault:"lv.rosini.app"`
}

// Sender implements notification.PushSender.
type Sender struct {
	config  Config
	pushURL string
	client  *http.Client
	logger  *slog.Logger
}

// NewSender checks config, and makes no request.
func NewSender(config Config, logger *slog.Logger) (*Sender, error) {
	gatewayURL, err := url.Parse(config.URL)
	if err != nil || gatewayURL.Host == "" || (gatewayURL.Scheme != "http" && gatewayURL.Scheme != "https") {
		return nil, fmt.Errorf("PUSH_GATEWAY_URL is %q, expected an origin such as http://gorush:8088", config.URL)
	}
	return &Sender{
		config:  config,
		pushURL: gatewayURL.JoinPath("api/push").String(),
		client:  &http.Client{Timeout: config.Timeout},
		logger:  logger,
	}, nil
}

// SendPushes implements notification.PushSender, with one request.
func (s *Sender) SendPushes(ctx context.Context, pushes []notification.Push) ([]notification.PushOutcome, error) {
	if len(pushes) == 0 {
		return nil, nil
	}
	batches := groupPushes(pushes)
	request := pushRequest{}
	for _, grouped := range batches {
		request.Notifications = append(request.Notifications, buildNotification(grouped, s.config.APNsTopic))
	}
	response, err := s.postRequest(ctx, request)
	if err != nil {
		return nil, err
	}
	outcomes, failureCounts := readOutcomes(response, batches, len(pushes))
	for reason, failureCount := range failureCounts {
		s.logger.WarnContext(ctx, "push gateway reported failures", "reason", reason, "failure_count", failureCount)
	}
	return outcomes, nil
}

func (s *Sender) postRequest(ctx context.Context, body pushRequest) (pushResponse, error) {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return pushResponse{}, fmt.Errorf("encode push request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.pushURL, bytes.NewReader(encodedBody))
	if err != nil {
		return pushResponse{}, fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if s.config.BearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+s.config.BearerToken)
	}

	response, err := s.client.Do(request)
	if err != nil {
		return pushResponse{}, fmt.Errorf("post to push gateway: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return pushResponse{}, fmt.Errorf("push gateway responded with status %d", response.StatusCode)
	}
	var decoded pushResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&decoded); err != nil {
		return pushResponse{}, fmt.Errorf("decode response of push gateway: %w", err)
	}
	return decoded, nil
}
