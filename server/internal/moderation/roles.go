package moderation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"rosini.lv/server/internal/database"
)

// ErrUnknownPerson means that no account has the personal code.
var ErrUnknownPerson = errors.New("no account has this personal code; the person must identify in the app once first")

var roleAuditActions = map[database.UserRole]database.AuditAction{
	database.UserRoleModerator: database.AuditActionRoleGranted,
	database.UserRoleCitizen:   database.AuditActionRoleRevoked,
}

// SetRole gives role to the user with personalCodeHash and signs that user out, unless the user has it already.
// It returns the user as before the change. Only the operator's command calls it.
func SetRole(
	ctx context.Context, db *database.DB, personalCodeHash []byte, role database.UserRole, now time.Time,
) (user database.User, err error) {
	err = db.RunTransaction(ctx, func(tx database.Tx) error {
		user, err = tx.LockUserByPersonalCodeHash(ctx, personalCodeHash)
		if database.IsNoRows(err) {
			return ErrUnknownPerson
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if user.Role == role {
			return nil
		}
		if err := tx.UpdateUserRole(ctx, database.UpdateUserRoleParams{ID: user.ID, Role: role}); err != nil {
			return fmt.Errorf("set role of user %s to %s: %w", user.ID, role, err)
		}
		return RecordAuditEntry(ctx, tx, AuditEntry{Action: roleAuditActions[role], SubjectUserID: &user.ID, Now: now})
	})
	return user, err
}
