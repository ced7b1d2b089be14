package reputation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/database"
	"goodturn/server/internal/model"
	"goodturn/server/internal/reputation"
)

const dayDuration = 24 * time.Hour

// fixture calls the package as a feature does, for one recipient and one of their posts.
type fixture struct {
	t         *testing.T
	server    *apptest.Server
	recipient *apptest.User
	actor     *apptest.User
	postID    uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewServer(t)
	recipient := server.CreateUser()
	return fixture{t: t, server: server, recipient: recipient, actor: server.CreateUser(), postID: recipient.PublishText().ID}
}

func (f fixture) runTransaction(run func(tx *database.Tx) error) {
	f.t.Helper()
	assert.NoError(f.t, f.server.DB.RunTransaction(f.t.Context(), run))
}

func (f fixture) newAward(kind api.ReputationEventKind) reputation.Award {
	return reputation.Award{UserID: f.recipient.ID, Kind: kind, RefID: uuid.New(), ActorID: &f.actor.ID, ContributionID: &f.postID}
}

func (f fixture) awardPoints(award reputation.Award) (points int) {
	f.runTransaction(func(tx *database.Tx) (err error) {
		points, err = reputation.AwardPoints(tx, award)
		return err
	})
	return points
}

func (f fixture) reverseAward(award reputation.Award) (points int) {
	f.runTransaction(func(tx *database.Tx) (err error) {
		points, err = reputation.ReverseAward(tx, award.UserID, award.Kind, award.RefID)
		return err
	})
	return points
}

func (f fixture) awardMarks(markCount int) []reputation.Award {
	return lo.Times(markCount, func(int) reputation.Award {
		award := f.newAward(api.ReputationEventKindHelpfulMark)
		f.awardPoints(award)
		return award
	})
}

func (f fixture) reversePostAwards(remover model.Remover) {
	f.runTransaction(func(tx *database.Tx) error { return reputation.ReverseContributionAwards(tx, f.postID, remover) })
}

func (f fixture) restorePostAwards() {
	f.runTransaction(func(tx *database.Tx) error { return reputation.RestoreContributionAwards(tx, f.postID) })
}

func (f fixture) getReputation() int {
	return f.recipient.GetAccount().Reputation
}
