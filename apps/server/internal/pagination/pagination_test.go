package pagination_test

import (
	"bytes"
	"cmp"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"goodturn/server/internal/apperror"
	"goodturn/server/internal/apptest"
	"goodturn/server/internal/pagination"
)

const seedCount = 60

// insertRandomKey draws ranks and times from small ranges, so that most rows tie on them.
func insertRandomKey(server *apptest.Server, random *rand.Rand) pagination.Key {
	key := pagination.Key{
		Rank: random.IntN(3) - 1,
		Time: time.UnixMicro(1_900_000_000_000_000 + random.Int64N(4)),
		ID:   uuid.UUID(lo.Times(16, func(int) byte { return byte(random.Uint32()) })),
	}
	server.ExecSQL("INSERT INTO items (rank, time, id) VALUES (?, ?, ?)", key.Rank, key.Time, key.ID)
	return key
}

func sortIDs(keys []pagination.Key, order pagination.Order) []uuid.UUID {
	slices.SortFunc(keys, func(a, b pagination.Key) int {
		rankComparison := lo.Ternary(order.RankColumn == "", 0, cmp.Compare(a.Rank, b.Rank))
		return cmp.Or(rankComparison, a.Time.Compare(b.Time), bytes.Compare(a.ID[:], b.ID[:]))
	})
	if !order.IsAscending {
		slices.Reverse(keys)
	}
	return lo.Map(keys, getID)
}

func getID(key pagination.Key, _ int) uuid.UUID { return key.ID }

func TestPagesReturnEachRowOnceInOrderWhileRowsAreInserted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.ExecSQL("CREATE TABLE items (rank integer, time timestamptz, id uuid PRIMARY KEY)")

	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		server.ExecSQL("DELETE FROM items")
		order := pagination.Order{
			RankColumn: lo.Ternary(random.IntN(2) == 0, "rank", ""), TimeColumn: "time", IDColumn: "id", IsAscending: random.IntN(2) == 0,
		}
		expectedIDs := sortIDs(lo.Times(random.IntN(25), func(int) pagination.Key { return insertRandomKey(server, random) }), order)

		actualIDs, insertedIDs := []uuid.UUID{}, []uuid.UUID{}
		for cursor := new(""); cursor != nil; {
			request := pagination.Request{Cursor: *cursor, Limit: 1 + random.IntN(8)}
			rows, nextCursor, err := pagination.FetchPage(server.DB.WithContext(t.Context()).Table("items"), request, order,
				func(row pagination.Key) pagination.Key { return row })
			require.NoError(t, err, "seed %d", seed)
			require.LessOrEqual(t, len(rows), request.Limit, "seed %d", seed)
			actualIDs, cursor = append(actualIDs, lo.Map(rows, getID)...), nextCursor
			require.Empty(t, lo.FindDuplicates(actualIDs), "seed %d", seed)
			insertedIDs = append(insertedIDs, insertRandomKey(server, random).ID)
		}

		require.Equal(t, expectedIDs, lo.Without(actualIDs, insertedIDs...), "seed %d", seed)
	}
}

func FuzzDecodeCursor(f *testing.F) {
	validCursor := *lo.Must(pagination.EncodeCursor(pagination.Key{Rank: 3, Time: time.Unix(0, 0), ID: uuid.Max}))
	for _, seed := range []string{validCursor, validCursor[:20], "", "!", "bnVsbA", "e30"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		key, err := pagination.DecodeCursor[pagination.Key](cursor)
		if err != nil {
			assert.True(t, apperror.IsKind(err, apperror.Invalid))
		} else if key != nil {
			encoded := lo.Must(pagination.EncodeCursor(key))
			assert.Equal(t, encoded, lo.Must(pagination.EncodeCursor(lo.Must(pagination.DecodeCursor[pagination.Key](*encoded)))))
		}
	})
}
