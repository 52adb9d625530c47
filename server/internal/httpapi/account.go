package httpapi

import (
	"context"

	"rosini.lv/server/internal/account"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/notification"
)

// GetCurrentUser implements GET /me.
func (h *Handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	return GetCurrentUser200JSONResponse(convertUser(getSession(ctx))), nil
}

// UpdateCurrentUser implements PATCH /me.
func (h *Handlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	session := getSession(ctx)
	preferences := getValue(request.Body.NotificationPreferences)
	user, err := h.Accounts.UpdateProfile(ctx, session.UserID, account.ProfileUpdate{
		DisplayName: request.Body.DisplayName,
		Language:    (*database.Language)(request.Body.Language),
		Email:       request.Body.Email.Value,
		Preferences: notification.PreferencesUpdate{
			NewInitiatives: preferences.NewInitiatives,
			MySignatures:   preferences.MySignatures,
			MyInitiatives:  preferences.MyInitiatives,
			News:           preferences.News,
		},
	})
	if err != nil {
		return nil, err
	}
	session.User = user
	return UpdateCurrentUser200JSONResponse(convertUser(session)), nil
}

func convertUser(session identity.Session) User {
	user := session.User
	return User{
		ID:                  user.ID,
		FullName:            user.FullName,
		BirthDate:           convertOptionalDate(user.BirthDate),
		DisplayName:         user.DisplayName,
		Email:               user.Email,
		EmailConfirmedAt:    user.EmailConfirmedAt,
		Role:                UserRole(user.Role),
		Language:            Language(user.Language),
		IDMethod:            IdentificationMethod(session.Method),
		IdentifiedAt:        session.IdentifiedAt,
		SigningWindowEndsAt: session.GetSigningWindowEnd(),
		DeletionRequestedAt: user.DeletionRequestedAt,
		DeletionDueAt:       account.GetDeletionTime(user),
		NotificationPreferences: NotificationPreferences{
			NewInitiatives: user.NotifyNewInitiatives,
			MySignatures:   user.NotifyMySignatures,
			MyInitiatives:  user.NotifyMyInitiatives,
			News:           user.NotifyNews,
		},
	}
}
