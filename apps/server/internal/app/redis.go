package app

import (
	"errors"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/redis/go-redis/v9/maintnotifications"
)

// go-redis prints connection failures as plain text through a global logger. Its callers log the
// same failures through slog.
func init() {
	logging.Disable()
}

func parseRedisOptions(redisURL string) (*redis.Options, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error repeats the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[USER:PASSWORD@]HOST:PORT[/DATABASE]")
	}
	options.MaintNotificationsConfig = &maintnotifications.Config{Mode: maintnotifications.ModeDisabled}
	return options, nil
}

// newRequestRedisClient returns a client that does not retry and obeys context deadlines, so that
// requests do not wait for an unavailable Redis.
func newRequestRedisClient(options redis.Options) *redis.Client {
	options.MaxRetries = -1
	options.DialerRetries = 1
	options.ContextTimeoutEnabled = true
	return redis.NewClient(&options)
}
