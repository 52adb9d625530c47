package identity

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"time"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/jobs"
	"rosini.lv/server/internal/refusal"
)

const (
	// IdentitySessionLifetime is the time from the start of an identification to the exchange for a token.
	IdentitySessionLifetime = 10 * time.Minute
	// SigningWindow is the time after an identification in which its token can sign.
	SigningWindow = 10 * time.Minute
	// DefaultProviderTimeout is the time that a provider has to answer the requests of one callback.
	DefaultProviderTimeout = 10 * time.Second

	citizenTokenLifetime   = 90 * 24 * time.Hour
	moderatorTokenLifetime = 12 * time.Hour
	// identitySessionRetention outlasts the period in which any provider's response could be replayed.
	identitySessionRetention = 3 * time.Hour
)

// Refusals of this package.
var (
	ErrSessionExpired       = refusal.New(refusal.Forbidden, "session_expired")
	ErrIdentificationFailed = refusal.New(refusal.Forbidden, "identification_failed")
)

// Service runs identifications and sessions.
type Service struct {
	DB          *database.DB
	Clock       clock.Clock
	Logger      *slog.Logger
	Providers   map[Method]Provider
	HashKey     HashKey
	HandoverKey HandoverKey
	// AllowedReturnURLs lists where the browser may go after an identification. An entry with no path allows any path.
	AllowedReturnURLs []string
	// ProviderTimeout limits the verification of one response. Zero means DefaultProviderTimeout.
	ProviderTimeout time.Duration
}

// ListMethods returns the methods that have a provider.
func (s *Service) ListMethods() []Method {
	return slices.Sorted(maps.Keys(s.Providers))
}

// RegisterJobs schedules the removal of expired identification data.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.AddTask(jobs.Task{Name: "erase_unused_sealed_codes", Schedule: jobs.RepeatEvery(time.Minute), Run: s.eraseUnusedSealedCodes})
	registry.AddTask(jobs.Task{Name: "purge_expired_sessions", Schedule: jobs.Nightly, Run: s.purgeExpiredSessions})
}

func (s *Service) eraseUnusedSealedCodes(ctx context.Context) error {
	return s.DB.EraseSealedCodesOfOldIdentifications(ctx, s.Clock.Now().Add(-SigningWindow))
}

func (s *Service) purgeExpiredSessions(ctx context.Context) error {
	now := s.Clock.Now()
	if err := s.DB.DeleteExpiredIdentitySessions(ctx, now.Add(-identitySessionRetention)); err != nil {
		return err
	}
	return s.DB.DeleteExpiredSessions(ctx, database.DeleteExpiredSessionsParams{
		CitizenIdentifiedBefore:   now.Add(-citizenTokenLifetime),
		ModeratorIdentifiedBefore: now.Add(-moderatorTokenLifetime),
	})
}
