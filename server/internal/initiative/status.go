package initiative

import (
	"slices"
	"time"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

// Status is a state of the initiative state machine.
type Status = database.InitiativeStatus

// The statuses.
const (
	Draft            = database.InitiativeStatusDraft
	InReview         = database.InitiativeStatusInReview
	Rejected         = database.InitiativeStatusRejected
	Collecting       = database.InitiativeStatusCollecting
	ThresholdReached = database.InitiativeStatusThresholdReached
	Submitted        = database.InitiativeStatusSubmitted
	Accepted         = database.InitiativeStatusAccepted
	Declined         = database.InitiativeStatusDeclined
	Expired          = database.InitiativeStatusExpired
	Removed          = database.InitiativeStatusRemoved
)

// Role is the capacity in which a transition is made.
type Role string

// The roles.
const (
	RoleAuthor    Role = "author"
	RoleModerator Role = "moderator"
	RoleSystem    Role = "system"
)

// ErrInvalidTransition refuses an action that the initiative's status does not allow.
var ErrInvalidTransition = refusal.New(refusal.Conflict, "invalid_transition")

type transitionRule struct {
	sources   []Status
	role      Role
	eventKind database.EventKind
}

// transitionRules is the whole state flow, by target status.
var transitionRules = map[Status]transitionRule{
	InReview:         {[]Status{Draft, Rejected}, RoleAuthor, database.EventKindReviewRequested},
	Collecting:       {[]Status{InReview}, RoleModerator, database.EventKindPublished},
	Rejected:         {[]Status{InReview}, RoleModerator, database.EventKindRejected},
	ThresholdReached: {[]Status{Collecting}, RoleSystem, database.EventKindThresholdReached},
	Expired:          {[]Status{Collecting}, RoleSystem, database.EventKindExpired},
	Submitted:        {[]Status{ThresholdReached}, RoleModerator, database.EventKindSubmitted},
	Accepted:         {[]Status{Submitted}, RoleModerator, database.EventKindAccepted},
	Declined:         {[]Status{Submitted}, RoleModerator, database.EventKindDeclined},
	Removed:          {[]Status{Collecting, ThresholdReached, Expired}, RoleModerator, database.EventKindRemoved},
}

// CheckTransition refuses with invalid_transition unless role may move an initiative from source to target.
func CheckTransition(source, target Status, role Role) error {
	if rule := transitionRules[target]; rule.role != role || !slices.Contains(rule.sources, source) {
		return ErrInvalidTransition
	}
	return nil
}

// IsOpen reports whether an initiative accepts signatures at now.
func IsOpen(status Status, deadline, now time.Time) bool {
	return (status == Collecting || status == ThresholdReached) && now.Before(deadline)
}
