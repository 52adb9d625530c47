package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/notification"
)

func signInWithUnconfirmedEmail(server *apitest.Server) *apitest.Client {
	client := server.SignInCitizen()
	server.ExecuteSQL("UPDATE users SET email = 'unconfirmed@example.lv' WHERE id = $1", client.UserID)
	return client
}

func TestEventEmail_LinksToInitiative(t *testing.T) {
	server := apitest.NewServer(t)

	initiativeID := notifyFollowers(t, server, signInWithEmail(server, "anna@example.lv"))

	assert.Contains(t, requireOneMail(t, server).TextBody, server.URL+"/i/"+initiativeID.String())
}

func TestEventEmail_EscapesTitleInHTML(t *testing.T) {
	server := apitest.NewServer(t)
	author := signInWithEmail(server, "anna@example.lv")
	initiativeID := server.CreateInitiative(fixtures.Initiative{AuthorID: &author.UserID, Title: "<b>Ceļi</b> & tilti"})

	recordEvent(t, server, initiativeID, database.EventKindSubmitted)

	assert.Contains(t, requireOneMail(t, server).HTMLBody, "&lt;b&gt;Ceļi&lt;/b&gt; &amp; tilti")
}

func TestEventEmail_SkipsUnconfirmedAddress(t *testing.T) {
	server := apitest.NewServer(t)

	notifyFollowers(t, server, signInWithUnconfirmedEmail(server))

	assert.Empty(t, listMailedAddresses(server))
}

func TestPersonalEmail_StatesAmountAndDate(t *testing.T) {
	server := apitest.NewServer(t)
	donor := signInWithEmail(server, "anna@example.lv")

	enqueueJob(t, server, notification.PersonalEmailArgs{
		UserID:      donor.UserID,
		MessageID:   "email.donation_receipt",
		AmountCents: 100_005,
		OccurredAt:  apitest.StartTime,
	})

	body := requireOneMail(t, server).TextBody
	assert.Contains(t, body, "€1,000.05")
	assert.Contains(t, body, "10 Jan 2027")
}

func TestPersonalEmail_SkipsUnconfirmedAddress(t *testing.T) {
	server := apitest.NewServer(t)

	enqueueJob(t, server, notification.PersonalEmailArgs{UserID: signInWithUnconfirmedEmail(server).UserID, MessageID: "email.donation_receipt"})

	assert.Empty(t, listMailedAddresses(server))
}
