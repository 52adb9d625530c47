package httpapi

import (
	"context"

	"rosini.lv/server/internal/identity"
)

// GetCurrentUser implements GET /me.
func (h *Handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	return GetCurrentUser200JSONResponse(convertUser(getSession(ctx))), nil
}

func convertUser(session identity.Session) User {
	user := session.User
	return User{
		ID:                  user.ID,
		FullName:            user.FullName,
		BirthDate:           convertOptionalDate(user.BirthDate),
		DisplayName:         user.DisplayName,
		Email:               user.Email,
		Role:                UserRole(user.Role),
		Language:            Language(user.Language),
		IDMethod:            IdentificationMethod(session.Method),
		IdentifiedAt:        session.IdentifiedAt,
		SigningWindowEndsAt: session.GetSigningWindowEnd(),
		DeletionRequestedAt: user.DeletionRequestedAt,
	}
}
