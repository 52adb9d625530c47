package signature_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
)

func TestCreateSignature_RejectsVisitor(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	server.NewVisitor().SignInitiative(initiativeID).RequireRefusal(http.StatusUnauthorized, "unauthenticated")
}

func TestCreateSignature_RejectsSamePersonThroughAnotherProvider(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.SignIn(fakeidentity.Person{PersonalCode: "12039010012", FullName: "Anna Bērziņa"}).SignInitiative(initiativeID)
	server.Clock.AdvanceBy(48 * time.Hour)
	samePerson := fakeidentity.Person{PersonalCode: "PNOLV-120390-10012", FullName: "ANNA BĒRZIŅA"}

	response := server.SignInWith(samePerson, identity.MethodEParaksts, database.LanguageEn).SignInitiative(initiativeID)

	refusal := response.RequireRefusal(http.StatusConflict, "duplicate")
	assert.Equal(t, &apitest.StartTime, refusal.SignedAt)
	assert.Equal(t, "You already signed this on 10 Jan 2027", refusal.Message)
	assert.Equal(t, 1, countSignatureRows(server))
}

func TestCreateSignature_RetryAfterSigningWindowIsDuplicate(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signer := server.SignInCitizen()
	signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	server.Clock.AdvanceBy(identity.SigningWindow)

	signer.SignInitiative(initiativeID).RequireRefusal(http.StatusConflict, "duplicate")
}

func TestCreateSignature_RejectsOldIdentification(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	signer := server.SignInCitizen()
	server.Clock.AdvanceBy(identity.SigningWindow)

	signer.SignInitiative(initiativeID).RequireRefusal(http.StatusForbidden, "session_expired")
}

func TestCreateSignature_DeadlineIsMidnightInRiga(t *testing.T) {
	server := apitest.NewServer(t)
	deadline := calendar.GetDeadline(time.Date(2027, time.July, 10, 0, 0, 0, 0, time.UTC))
	initiativeID := server.CreateInitiative(fixtures.Initiative{Deadline: deadline})

	server.Clock.FreezeAt(time.Date(2027, time.July, 10, 20, 59, 59, 0, time.UTC))
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	server.Clock.FreezeAt(time.Date(2027, time.July, 10, 21, 0, 0, 0, time.UTC))
	server.SignInCitizen().SignInitiative(initiativeID).RequireRefusal(http.StatusConflict, "closed")
}

func TestCreateSignature_AgeChangesAtMidnightInRiga(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	server.Clock.FreezeAt(time.Date(2027, time.January, 10, 21, 59, 59, 0, time.UTC))
	signer := server.SignIn(fakeidentity.Person{PersonalCode: "110111-20001", FullName: "Elza Krūmiņa"})

	signer.SignInitiative(initiativeID).RequireRefusal(http.StatusForbidden, "too_young")
	assert.Zero(t, countSignatureRows(server))

	server.Clock.AdvanceBy(time.Second)
	signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
}

func TestCreateSignature_RejectsMissingAffirmation(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	response := server.SignIn(fakeidentity.NewFormat).
		Post("/initiatives/"+initiativeID.String()+"/signatures", apitest.JSON{"affirmations": []string{"citizenship"}})

	response.RequireRefusal(http.StatusForbidden, "affirmation_required")
}

func TestCreateSignature_RejectsClosedStatuses(t *testing.T) {
	server := apitest.NewServer(t)
	signer := server.SignInCitizen()

	for _, status := range []initiative.Status{
		initiative.Submitted, initiative.Accepted, initiative.Declined, initiative.Expired, initiative.Removed,
	} {
		initiativeID := server.CreateInitiative(fixtures.Initiative{Status: status})
		signer.SignInitiative(initiativeID).RequireRefusal(http.StatusConflict, "closed")
	}
}

func TestCreateSignature_HidesUnpublishedInitiative(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Status: initiative.InReview})

	server.SignInCitizen().SignInitiative(initiativeID).RequireRefusal(http.StatusNotFound, "not_found")
}
