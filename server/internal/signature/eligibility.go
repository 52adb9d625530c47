package signature

import (
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

const minimumAge = 16

// The requirements that a signer affirms when the identification does not prove them.
const (
	AffirmationAge         = "age"
	AffirmationCitizenship = "citizenship"
	AffirmationResidency   = "residency"
)

// Refusals of a signer whose data contradicts a requirement.
var (
	ErrTooYoung    = refusal.New(refusal.Forbidden, "too_young")
	ErrNotCitizen  = refusal.New(refusal.Forbidden, "not_citizen")
	ErrNotResident = refusal.New(refusal.Forbidden, "not_resident")
)

// CheckEligibility returns what user must affirm to sign an initiative addressed to municipalityID,
// which is nil for the Saeima. It refuses with too_young, not_citizen or not_resident.
func CheckEligibility(user database.User, municipalityID *int32, now time.Time) (requiredAffirmations []string, err error) {
	requiredAffirmations = []string{}

	if user.BirthDate == nil {
		requiredAffirmations = append(requiredAffirmations, AffirmationAge)
	} else if !hasReachedMinimumAge(*user.BirthDate, now) {
		return nil, ErrTooYoung
	}

	if user.IsCitizen == nil {
		requiredAffirmations = append(requiredAffirmations, AffirmationCitizenship)
	} else if !*user.IsCitizen {
		return nil, ErrNotCitizen
	}

	if municipalityID == nil {
		return requiredAffirmations, nil
	}
	if user.MunicipalityID == nil {
		requiredAffirmations = append(requiredAffirmations, AffirmationResidency)
	} else if *user.MunicipalityID != *municipalityID {
		return nil, ErrNotResident
	}
	return requiredAffirmations, nil
}

// hasReachedMinimumAge relies on AddDate, which turns 29 February into 1 March in a common year.
func hasReachedMinimumAge(birthDate, now time.Time) bool {
	return !calendar.GetDate(now).Before(birthDate.AddDate(minimumAge, 0, 0))
}
