package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/refusal"
)

// InboxItem is a notification as one user sees it.
type InboxItem struct {
	ID   uuid.UUID
	Kind Kind
	// SubjectID is the id of the news item or of the initiative.
	SubjectID uuid.UUID
	Title     string
	Note      *string
	IsAuthor  bool
	IsUnread  bool
	CreatedAt time.Time
}

func buildInboxItem(source database.Notification, user database.User) InboxItem {
	item := InboxItem{
		ID:        source.ID,
		Kind:      getKind(source, user.ID),
		SubjectID: source.SubjectID,
		Title:     source.Title,
		Note:      source.Note,
		IsAuthor:  isAuthor(source, user.ID),
		IsUnread:  user.NotificationsReadAt == nil || source.CreatedAt.After(*user.NotificationsReadAt),
		CreatedAt: source.CreatedAt,
	}
	if source.IsRemoved && !item.IsAuthor {
		item.Title = ""
	}
	return item
}

// ListInbox returns a page of the user's notifications, latest first. It holds every event of an initiative
// since the user wrote, signed or followed it; and new initiatives and news, if their preference is on.
func (s *Service) ListInbox(ctx context.Context, user database.User, page pagination.Request) (pagination.Page[InboxItem], error) {
	bound := page.GetUpperBound()
	sources, err := s.DB.ListInbox(ctx, database.ListInboxParams{
		UserID:            user.ID,
		UserCreatedAt:     user.CreatedAt,
		AuthorKinds:       listSourceKinds(roleAuthor),
		FollowerKinds:     listSourceKinds(roleFollower),
		SignerKinds:       listSourceKinds(roleSigner),
		HasNewInitiatives: user.NotifyNewInitiatives,
		HasNews:           user.NotifyNews,
		BeforeTime:        bound.GetTime(),
		BeforeID:          bound.ID,
		RowLimit:          page.GetRowLimit(),
	})
	if err != nil {
		return pagination.Page[InboxItem]{}, fmt.Errorf("list inbox of user %s: %w", user.ID, err)
	}
	items := make([]InboxItem, len(sources))
	for index, source := range sources {
		items[index] = buildInboxItem(source, user)
	}
	return pagination.NewPage(page, items, func(item InboxItem) pagination.Cursor {
		return pagination.NewTimeCursor(item.CreatedAt, item.ID)
	}), nil
}

// GetInboxItem resolves the notification id of a push. It refuses with not_found unless the user is in its audience.
func (s *Service) GetInboxItem(ctx context.Context, user database.User, notificationID uuid.UUID) (InboxItem, error) {
	source, err := s.DB.GetNotification(ctx, notificationID)
	if err != nil {
		return InboxItem{}, fmt.Errorf("get notification %s: %w", notificationID, database.RefuseIfNoRows(err))
	}
	isParticipant, err := s.DB.HasSignedOrFollows(ctx, database.HasSignedOrFollowsParams{UserID: user.ID, InitiativeID: source.SubjectID})
	if err != nil {
		return InboxItem{}, fmt.Errorf("check participation of user %s: %w", user.ID, err)
	}
	roles := roleEveryone
	if isAuthor(source, user.ID) {
		roles |= roleAuthor
	}
	if isParticipant {
		roles |= roleFollower | roleSigner
	}
	if !audiences[source.SourceKind].includes(roles) {
		return InboxItem{}, refusal.ErrNotFound
	}
	return buildInboxItem(source, user), nil
}

// MarkInboxRead marks the user's notifications up to readAt as read, but no future ones.
func (s *Service) MarkInboxRead(ctx context.Context, userID uuid.UUID, readAt time.Time) error {
	if now := s.Clock.Now(); readAt.After(now) {
		readAt = now
	}
	if err := s.DB.AdvanceNotificationsReadAt(ctx, database.AdvanceNotificationsReadAtParams{ID: userID, ReadAt: readAt}); err != nil {
		return fmt.Errorf("mark inbox of user %s as read: %w", userID, err)
	}
	return nil
}
