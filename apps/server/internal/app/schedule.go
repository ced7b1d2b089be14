package app

import (
	"time"

	"goodturn/server/internal/httpapi"
	"goodturn/server/internal/jobs"
)

// listJobs returns every periodic job. docs/operations.md describes them.
func listJobs(services httpapi.Services) []jobs.Job {
	return []jobs.Job{
		{Name: "auth:delete_expired_rows", Interval: 10 * time.Minute, Run: services.Auth.DeleteExpiredRows},
	}
}
