package devserver

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"

	"rosini.lv/server/dev/fixtures"
)

// buildRouter serves the /dev routes in front of apiHandler, and allows both to the preview origins.
func (s *Server) buildRouter(apiHandler http.Handler, previewOrigins []string) http.Handler {
	devRouter := chi.NewRouter()
	s.Provider.AddRoutes(devRouter, s.Clock)
	devRouter.Post("/dev/clock", serveJSON(s.moveClock))
	devRouter.Post("/dev/jobs/nightly", serveJSON(s.runNightlyJobs))
	devRouter.Post("/dev/initiatives", serveJSON(s.createInitiative))
	devRouter.Post("/dev/sessions", s.createSession)
	devRouter.Get("/dev/pushes", serveJSON(s.listPushes))
	devRouter.Get("/dev/emails", serveJSON(s.listEmails))
	devRouter.Get("/dev/charges", serveJSON(s.listCharges))

	handler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, "/dev/") {
			devRouter.ServeHTTP(w, r)
		} else {
			apiHandler.ServeHTTP(w, r)
		}
	})
	if len(previewOrigins) == 0 {
		return handler
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: previewOrigins,
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
	})(handler)
}

// serveJSON adapts a function to a route with an optional JSON request body and a JSON response.
func serveJSON[Request, Response any](handle func(context.Context, Request) (Response, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request Request
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil && !errors.Is(err, io.EOF) {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		response, err := handle(r.Context(), request)
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(response)
	}
}

type clockState struct {
	Now time.Time `json:"now"`
}

func (s *Server) moveClock(_ context.Context, request clockState) (clockState, error) {
	if request.Now.IsZero() {
		return clockState{}, errors.New("now is required, as an RFC 3339 time")
	}
	s.Clock.MoveTo(request.Now)
	return request, nil
}

func (s *Server) runNightlyJobs(ctx context.Context, _ struct{}) (struct{}, error) {
	return struct{}{}, s.RunScheduledTasks(ctx)
}

type initiativeRequest struct {
	fixtures.Initiative
	AuthorToken string `json:"author_token"`
}

func (s *Server) createInitiative(ctx context.Context, request initiativeRequest) (map[string]any, error) {
	if request.AuthorToken != "" {
		session, err := s.Services.Identity.AuthenticateToken(ctx, request.AuthorToken)
		if err != nil {
			return nil, err
		}
		request.AuthorID = &session.UserID
	}
	initiativeID, err := s.Fixtures.CreateInitiative(ctx, request.Initiative)
	if err != nil {
		return nil, err
	}
	return map[string]any{"id": initiativeID}, s.Services.Initiatives.RefreshTrendingScores(ctx)
}
