package account

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"

	"goodturn/server/internal/database"
)

// lockAffectedRows locks the rows that deletion changes, in the order that other transactions use.
// The final FOR UPDATE blocks every insert that references the user, so the counters that later steps
// compute stay exact. It can deadlock with such an insert, which is why DeleteAccount retries.
func lockAffectedRows(tx *database.Tx, userID uuid.UUID) error {
	const lockInOrder = " ORDER BY id FOR NO KEY UPDATE"
	return execStatements(tx, userID,
		`SELECT FROM contributions WHERE id IN (
			SELECT id FROM contributions WHERE author_id = @user
			UNION ALL SELECT contribution_id FROM replies WHERE author_id = @user
			UNION ALL SELECT contribution_id FROM helpful_marks WHERE user_id = @user
			UNION ALL SELECT contribution_id FROM poll_votes WHERE user_id = @user
			UNION ALL SELECT contribution_id FROM challenge_participants WHERE user_id = @user)`+lockInOrder,
		`SELECT FROM replies WHERE id IN (
			SELECT id FROM replies WHERE author_id = @user
			UNION ALL SELECT reply_id FROM helpful_marks WHERE user_id = @user)`+lockInOrder,
		"SELECT FROM communities WHERE id IN (SELECT community_id FROM memberships WHERE user_id = @user)"+lockInOrder,
		"SELECT FROM threads WHERE id IN (SELECT thread_id FROM thread_members WHERE user_id = @user)"+lockInOrder,
		"SELECT FROM live_sessions WHERE host_id = @user"+lockInOrder,
		"SELECT FROM tiers WHERE creator_id = @user"+lockInOrder,
		`SELECT FROM users WHERE id IN (
			SELECT followee_id FROM follows WHERE follower_id = @user
			UNION ALL SELECT follower_id FROM follows WHERE followee_id = @user
			UNION ALL SELECT @user)`+lockInOrder,
		"SELECT FROM users WHERE id = @user FOR UPDATE",
	)
}

// deleteUser corrects follow counts, clears the references that have no foreign key, and deletes the
// users row, which cascades to the user's other rows and anonymizes the ledger.
func deleteUser(tx *database.Tx, userID uuid.UUID) error {
	return execStatements(tx, userID,
		"UPDATE users SET follower_count = follower_count - 1 WHERE id IN (SELECT followee_id FROM follows WHERE follower_id = @user)",
		"UPDATE users SET following_count = following_count - 1 WHERE id IN (SELECT follower_id FROM follows WHERE followee_id = @user)",
		"UPDATE audit_entries SET target_id = NULL WHERE target_user_id = @user AND target_id = target_user_id",
		"DELETE FROM activities WHERE ref_id = @user AND starts_with(kind, 'tier_')",
		"DELETE FROM email_codes WHERE email = (SELECT email FROM users WHERE id = @user)",
		"DELETE FROM failed_code_attempts WHERE email = (SELECT email FROM users WHERE id = @user)",
		"DELETE FROM users WHERE id = @user",
	)
}

func execStatements(tx *database.Tx, userID uuid.UUID, statements ...string) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, sql.Named("user", userID)).Error; err != nil {
			return fmt.Errorf("execute %.40q: %w", statement, err)
		}
	}
	return nil
}
