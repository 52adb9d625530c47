// Package metrics exposes the server's Prometheus metrics. No label identifies a person or an initiative.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"rosini.lv/server/internal/database"
)

// Metrics is the registry of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns the metrics of the process, of its requests, and of db.
func New(db *database.DB) *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "rosini_http_request_duration_seconds",
			Help:    "Duration of HTTP requests, by route pattern.",
			Buckets: []float64{.001, .005, .025, .1, .5, 2, 10},
		}, []string{"method", "route", "status"}),
	}
	metrics.registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		metrics.requestDurations,
		databaseCollector{db},
	)
	return metrics
}

// ObserveRequest records a request. route is its pattern, or "" if none matched.
func (m *Metrics) ObserveRequest(method, route string, statusCode int, duration time.Duration) {
	// The method of an unmatched request is any text that the client chooses, which would be an unbounded label.
	if route == "" {
		method = ""
	}
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(statusCode)).Observe(duration.Seconds())
}

// NewHandler returns the handler of GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}
