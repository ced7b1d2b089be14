package seed

import (
	"embed"
	"fmt"
	"io/fs"
	"strings"
	"time"

	"github.com/goccy/go-yaml"
)

//go:embed data media
var files embed.FS

const day = 24 * time.Hour

// dataset is the content of one file in data/. Entries name members by key, and communities and
// tiers by name.
type dataset struct {
	Members       []memberEntry       `json:"members"`
	Communities   []communityEntry    `json:"communities"`
	Contributions []contributionEntry `json:"contributions"`
	Opportunities []opportunityEntry  `json:"opportunities"`
	Creators      []creatorEntry      `json:"creators"`
	Threads       []threadEntry       `json:"threads"`
	LiveSessions  []liveSessionEntry  `json:"liveSessions"`
}

// duration is a time.Duration that also accepts days, as in "40d".
type duration struct{ time.Duration }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *duration) UnmarshalText(text []byte) (err error) {
	dayCount, isInDays := strings.CutSuffix(string(text), "d")
	if !isInDays {
		d.Duration, err = time.ParseDuration(string(text))
		return err
	}
	d.Duration, err = time.ParseDuration(dayCount + "h")
	d.Duration *= day / time.Hour
	return err
}

func readDataset(path string) (dataset, error) {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return dataset{}, err
	}
	var data dataset
	if err := yaml.UnmarshalWithOptions(content, &data, yaml.Strict()); err != nil {
		return dataset{}, fmt.Errorf("parse %s: %w", path, err)
	}
	return data, nil
}
