// Package seed fills an empty development database with a fictional community. It calls the
// services in date order on a back-dated clock, so every score and balance is the sum of real events.
package seed

import (
	"cmp"
	"context"
	"fmt"
	"io/fs"
	"slices"
	"time"

	"github.com/google/uuid"

	"goodturn/server/dev/fakes"
	"goodturn/server/internal/database"
	"goodturn/server/internal/httpapi"
)

// historyLength is how long ago the members signed up.
const historyLength = 210 * day

// step is an action that happened age ago.
type step struct {
	age time.Duration
	run func(ctx context.Context) error
}

type seeder struct {
	httpapi.Services
	db         *database.DB
	steps      []step
	memberKeys []string
	userIDs    map[string]uuid.UUID
	staffID    uuid.UUID
}

// PopulateDatabase seeds a database that has no users. clock must be the services' clock.
func PopulateDatabase(ctx context.Context, db *database.DB, services httpapi.Services, clock *fakes.Clock) error {
	hasUsers, err := database.HasRows(db.WithContext(ctx).Table("users"))
	if err != nil || hasUsers {
		return err
	}
	s := &seeder{Services: services, db: db, userIDs: map[string]uuid.UUID{}}
	if err := s.planSteps(); err != nil {
		return err
	}

	startedAt := time.Now()
	defer func() { clock.Set(time.Now()) }()
	slices.SortStableFunc(s.steps, func(first, second step) int { return cmp.Compare(second.age, first.age) })
	for _, step := range s.steps {
		clock.Set(startedAt.Add(-step.age))
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("run seed step of age %s: %w", step.age, err)
		}
	}
	return nil
}

func (s *seeder) planSteps() error {
	paths, err := fs.Glob(files, "data/*.yaml")
	if err != nil {
		return err
	}
	for _, path := range paths {
		data, err := readDataset(path)
		if err != nil {
			return err
		}
		planEach(data.Members, s.planMember)
		planEach(data.Communities, s.planCommunity)
		planEach(data.Contributions, s.planContribution)
		planEach(data.Opportunities, s.planOpportunity)
		planEach(data.Creators, s.planCreator)
		planEach(data.Threads, s.planThread)
		planEach(data.LiveSessions, s.planLiveSession)
	}
	s.planDailyJobs()
	return nil
}

func planEach[Entry any](entries []Entry, planEntry func(Entry)) {
	for _, entry := range entries {
		planEntry(entry)
	}
}

func (s *seeder) addStep(age time.Duration, run func(ctx context.Context) error) {
	s.steps = append(s.steps, step{age: age, run: run})
}

// deriveID returns the id of the community or tier with the given name.
func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(name))
}

// dropResult returns only the error of a service call.
func dropResult[Result any](_ Result, err error) error {
	return err
}
