package app

import (
	"time"

	"goodturn/server/internal/httpapi"
	"goodturn/server/internal/jobs"
)

// listJobs returns every periodic job. docs/operations.md describes them.
func listJobs(services httpapi.Services) []jobs.Job {
	return []jobs.Job{
		{Name: "live:end_abandoned_sessions", Interval: 5 * time.Second, Run: services.Live.EndAbandonedSessions},
		{Name: "live:send_due_reminders", Interval: 15 * time.Second, Run: services.Live.SendDueReminders},
		{Name: "live:cancel_overdue_sessions", Interval: 30 * time.Second, Run: services.Live.CancelOverdueSessions},
		{Name: "ledger:release_earnings", Interval: time.Minute, Run: services.Ledger.ReleaseEarnings},
		{Name: "tier:renew_subscriptions", Interval: time.Minute, Run: services.Tier.RenewSubscriptions},
		{Name: "creator:evaluate_eligibility", Interval: time.Minute, Run: services.Creator.EvaluateEligibility},
		{Name: "media:delete_unused_media", Interval: time.Minute, Run: services.Media.DeleteUnusedMedia},
		{Name: "auth:delete_expired_rows", Interval: 10 * time.Minute, Run: services.Auth.DeleteExpiredRows},
	}
}
