// Package metrics exposes Prometheus metrics and Go profiles for one server instance.
package metrics

import (
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"goodturn/server/internal/database"
)

// Registry holds the metrics of one instance.
type Registry struct {
	gatherer        prometheus.Gatherer
	requestDuration *prometheus.HistogramVec
	jobRuns         *prometheus.CounterVec
}

// NewRegistry returns a Registry that also reports on the process and on pool.
func NewRegistry(pool *database.Pool) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool.DB, "goodturn"),
	)
	factory := promauto.With(registry)
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "goodturn_sql_statements_total",
		Help: "SQL statements sent to PostgreSQL, including BEGIN and COMMIT.",
	}, func() float64 { return float64(pool.GetStatementCount()) })

	return &Registry{
		gatherer: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "goodturn_http_request_duration_seconds",
			Help: "Duration of HTTP requests by OpenAPI operation id and status.",
		}, []string{"operation", "status"}),
		jobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "goodturn_job_runs_total",
			Help: "Runs of periodic jobs by name and result.",
		}, []string{"name", "result"}),
	}
}

// RecordRequest records one finished HTTP request.
func (r *Registry) RecordRequest(operationID string, status int, duration time.Duration) {
	r.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RecordJobRun records one run of a periodic job, which returned err.
func (r *Registry) RecordJobRun(name string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	r.jobRuns.WithLabelValues(name, result).Inc()
}

// NewHandler returns the handler of /metrics and /debug/pprof/. It has no authentication.
func (r *Registry) NewHandler() http.Handler {
	routes := http.NewServeMux()
	routes.Handle("/metrics", promhttp.HandlerFor(r.gatherer, promhttp.HandlerOpts{}))
	routes.HandleFunc("/debug/pprof/", pprof.Index)
	routes.HandleFunc("/debug/pprof/profile", pprof.Profile)
	routes.HandleFunc("/debug/pprof/trace", pprof.Trace)
	return routes
}
