package account_test

import (
	"net/http"

	"github.com/google/uuid"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
)

// Every personal value of a full account holds its surname, so that one search finds them all.
var (
	owner       = fakeidentity.Person{PersonalCode: "230984-10031", FullName: "Zane Vilcane"}
	otherPerson = fakeidentity.Person{PersonalCode: "300787-10060", FullName: "Edgars Strazds"}
)

const ownerSurname, otherSurname = "Vilcane", "Strazds"

// fullAccount is a user with every kind of record.
type fullAccount struct {
	*apitest.Client
	signedID, authoredID uuid.UUID
}

func createFullAccount(server *apitest.Server, person fakeidentity.Person, surname string) fullAccount {
	user := server.SignIn(person)
	user.Patch("/me", apitest.JSON{"display_name": surname, "email": surname + "@example.com"}).RequireStatus(http.StatusOK)
	user.Put("/me/push-tokens", apitest.JSON{"token": "token-" + surname, "platform": "ios"}).RequireStatus(http.StatusNoContent)
	user.WithHeader("Idempotency-Key", uuid.NewString()).
		Post("/donations", apitest.JSON{"kind": "monthly", "amount_cents": 500, "nonce": "test-nonce"}).RequireStatus(http.StatusCreated)

	account := fullAccount{
		Client:     user,
		signedID:   server.CreateInitiative(fixtures.Initiative{}),
		authoredID: server.CreateInitiative(fixtures.Initiative{AuthorID: &user.UserID}),
	}
	user.SignInitiative(account.signedID).RequireStatus(http.StatusCreated)
	server.CreateInitiative(fixtures.Initiative{AuthorID: &user.UserID, Status: initiative.InReview, Title: "Draft of " + surname})
	server.ExecuteSQL(`
		INSERT INTO initiative_events (initiative_id, kind, actor_id, note, occurred_at, created_at)
		VALUES ($1, 'review_requested', $2, $3, now(), now())`, account.authoredID, user.UserID, "Regards, "+surname)
	server.WaitForJobs()
	return account
}
