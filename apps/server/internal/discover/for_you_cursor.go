package discover

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"goodturn/server/internal/api"
	"goodturn/server/internal/pagination"
)

// packedEntryLength is one byte for the reason and 16 for the id.
const packedEntryLength = 17

// reasonKinds assigns each reason its byte in a cursor.
var reasonKinds = []api.FeedReasonKind{
	api.FeedReasonKindFollowedAuthor,
	api.FeedReasonKindJoinedCommunity,
	api.FeedReasonKindSharedTag,
	api.FeedReasonKindUnansweredQuestion,
	api.FeedReasonKindOpenNeed,
}

// forYouCursor is the state of one pass through For you. A client can alter it, so visibility is
// checked again when a page is loaded.
type forYouCursor struct {
	StartedAt time.Time                   `json:"s"`
	Positions [sourceCount]pagination.Key `json:"p"`
	// Unserved holds the ranked entries that no page has returned yet.
	Unserved feedEntries `json:"u"`
	// LastAuthorID wrote the last entry that was ranked.
	LastAuthorID uuid.UUID `json:"a"`
	// IsExhausted is true if no source has a candidate after its position.
	IsExhausted bool `json:"e"`
}

// decodeForYouCursor returns the start of a new pass if encoded is empty.
func decodeForYouCursor(encoded string, now time.Time) (*forYouCursor, error) {
	cursor, err := pagination.DecodeCursor[forYouCursor](encoded)
	if err != nil || cursor != nil {
		return cursor, err
	}
	positions := [sourceCount]pagination.Key{initialPosition, initialPosition, initialPosition}
	return &forYouCursor{StartedAt: now, Positions: positions}, nil
}

type feedEntry struct {
	contributionID uuid.UUID
	reasonKind     api.FeedReasonKind
}

// feedEntries is serialized as packed bytes, which keeps a full window within a cursor's maximum length.
type feedEntries []feedEntry

// MarshalJSON implements json.Marshaler.
func (e feedEntries) MarshalJSON() ([]byte, error) {
	packed := make([]byte, 0, len(e)*packedEntryLength)
	for _, entry := range e {
		packed = append(packed, byte(slices.Index(reasonKinds, entry.reasonKind)))
		packed = append(packed, entry.contributionID[:]...)
	}
	return json.Marshal(packed)
}

// UnmarshalJSON implements json.Unmarshaler.
func (e *feedEntries) UnmarshalJSON(data []byte) error {
	var packed []byte
	if err := json.Unmarshal(data, &packed); err != nil {
		return err
	}
	for chunk := range slices.Chunk(packed, packedEntryLength) {
		if len(chunk) != packedEntryLength || int(chunk[0]) >= len(reasonKinds) {
			return fmt.Errorf("feed entry %d is malformed", len(*e))
		}
		*e = append(*e, feedEntry{contributionID: uuid.UUID(chunk[1:]), reasonKind: reasonKinds[chunk[0]]})
	}
	return nil
}
