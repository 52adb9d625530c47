package notification

import (
	"github.com/google/uuid"

	"rosini.lv/server/internal/database"
)

// Kind is what a notification tells one recipient. It is the kind of the event, except for these.
type Kind string

// The kinds that differ from the kind of an event.
const (
	// KindApproved is a publication as its author is told of it.
	KindApproved Kind = "approved"
	// KindNewInitiative is a publication as everyone else is told of it.
	KindNewInitiative Kind = "new_initiative"
	KindNews          Kind = "news"
)

// audience is a set of roles in which people are told of a notification.
type audience uint8

const (
	roleAuthor audience = 1 << iota
	roleFollower
	roleSigner
	roleEveryone

	participants = roleAuthor | roleFollower | roleSigner
)

// audiences maps the source_kind of a notification to its audience. Nobody is told of any other event.
var audiences = map[string]audience{
	string(database.EventKindPublished):        roleAuthor | roleEveryone,
	string(database.EventKindRejected):         roleAuthor,
	string(database.EventKindRemoved):          roleAuthor,
	string(database.EventKindClosingSoon):      roleAuthor | roleFollower,
	string(database.EventKindThresholdReached): participants,
	string(database.EventKindSubmitted):        participants,
	string(database.EventKindAccepted):         participants,
	string(database.EventKindDeclined):         participants,
	string(database.EventKindExpired):          participants,
	string(KindNews):                           roleEveryone,
}

func (a audience) includes(role audience) bool {
	return a&role != 0
}

// listSourceKinds returns the source kinds whose audience includes role.
func listSourceKinds(role audience) []string {
	var sourceKinds []string
	for sourceKind, members := range audiences {
		if members.includes(role) {
			sourceKinds = append(sourceKinds, sourceKind)
		}
	}
	return sourceKinds
}

func isAuthor(source database.Notification, userID uuid.UUID) bool {
	return source.AuthorID != nil && *source.AuthorID == userID
}

// getKind returns what source tells the user.
func getKind(source database.Notification, userID uuid.UUID) Kind {
	switch {
	case source.SourceKind != string(database.EventKindPublished):
		return Kind(source.SourceKind)
	case isAuthor(source, userID):
		return KindApproved
	default:
		return KindNewInitiative
	}
}
