package metrics

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"

	"rosini.lv/server/internal/database"
)

const jobCountTimeout = 3 * time.Second

var (
	connectionsInUse = prometheus.NewDesc(
		"rosini_database_connections_in_use", "Connections of this instance that run a query or a transaction.", nil, nil)
	connectionWaitSeconds = prometheus.NewDesc(
		"rosini_database_connection_wait_seconds_total", "Time spent waiting for a free connection.", nil, nil)
	jobCount = prometheus.NewDesc(
		"rosini_jobs", "Jobs of all instances that are due, wait for a retry, or have failed for good.", []string{"kind", "state"}, nil)
)

type databaseCollector struct {
	db *database.DB
}

func (databaseCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- connectionsInUse
	descriptions <- connectionWaitSeconds
	descriptions <- jobCount
}

func (c databaseCollector) Collect(metrics chan<- prometheus.Metric) {
	pool := c.db.Pool.Stat()
	metrics <- prometheus.MustNewConstMetric(connectionsInUse, prometheus.GaugeValue, float64(pool.AcquiredConns()))
	metrics <- prometheus.MustNewConstMetric(connectionWaitSeconds, prometheus.CounterValue, pool.EmptyAcquireWaitTime().Seconds())
	if err := c.collectJobCounts(metrics); err != nil {
		metrics <- prometheus.NewInvalidMetric(jobCount, err)
	}
}

// collectJobCounts reads River's table, which sqlc does not know.
func (c databaseCollector) collectJobCounts(metrics chan<- prometheus.Metric) error {
	ctx, cancel := context.WithTimeout(context.Background(), jobCountTimeout)
	defer cancel()
	rows, err := c.db.Pool.Query(ctx, `
		SELECT kind, state::text, count(*) FROM river_job
		WHERE state IN ('available', 'retryable', 'discarded')
		GROUP BY kind, state`)
	if err != nil {
		return err
	}
	var kind, state string
	var count float64
	_, err = pgx.ForEachRow(rows, []any{&kind, &state, &count}, func() error {
		metrics <- prometheus.MustNewConstMetric(jobCount, prometheus.GaugeValue, count, kind, state)
		return nil
	})
	return err
}
