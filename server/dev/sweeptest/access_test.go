package sweeptest

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
)

func TestModerationPaths_RequireModerator(t *testing.T) {
	runForEachOperation(t, isUnderPath("/moderation"), func(t *testing.T, o operation) {
		assert.True(t, requiresModerator(o) && requiresToken(o))
	})
}

func TestPersonalPaths_RequireTokenAndAreNotCacheable(t *testing.T) {
	runForEachOperation(t, isUnderPath("/me"), func(t *testing.T, o operation) {
		assert.True(t, requiresToken(o))
		assert.NotContains(t, o.Extensions, "x-cacheable")
	})
}

func TestNoToken_IsUnauthenticated(t *testing.T) {
	s := newSweep(t)
	runForEachOperation(t, requiresToken, func(t *testing.T, o operation) {
		received := s.sendRequest(t, s.buildValidRequest(t, o).withHeader("Authorization", ""))

		assertRefusedWith(t, o, received, http.StatusUnauthorized, "no token")
	})
}

func TestInvalidToken_IsUnauthenticated(t *testing.T) {
	s := newSweep(t)
	signedOutUser := s.SignInModerator()
	signedOutUser.Delete("/session").RequireStatus(http.StatusNoContent)
	authorizations := []string{
		"Bearer " + signedOutUser.Token, "Bearer", "Bearer \xff", "Bearer " + strings.Repeat("a", oversizedLength), "Basic " + s.moderator.Token,
	}

	runForEachOperation(t, readsToken, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for _, authorization := range authorizations {
			assertRefusedWith(t, o, s.sendRequest(t, valid.withHeader("Authorization", authorization)), http.StatusUnauthorized, authorization)
		}
	})
}

func TestCitizenToken_IsForbiddenOnModeratorOperation(t *testing.T) {
	s := newSweep(t)
	citizen := s.SignInCitizen()
	runForEachOperation(t, requiresModerator, func(t *testing.T, o operation) {
		received := s.sendRequest(t, s.buildValidRequest(t, o).withHeader("Authorization", "Bearer "+citizen.Token))

		assertRefusedWith(t, o, received, http.StatusForbidden, "citizen's token")
	})
}

// readsResourceByID omits two deletions that answer 204 for any id: of the caller's own follow, and of a news item.
func readsResourceByID(o operation) bool {
	return hasUUIDInPath(o) && !slices.Contains([]string{"unfollowInitiative", "deleteNewsItem"}, o.OperationID)
}

func TestPrivateResource_IsRefusedToStranger(t *testing.T) {
	s := newSweep(t)
	owner, stranger := s.SignInCitizen(), s.SignInCitizen()
	privateIDs := map[string]uuid.UUID{"donation": createDonation(owner), "notification": s.createRejectionNotification(owner)}
	for _, status := range []initiative.Status{initiative.Draft, initiative.InReview, initiative.Rejected} {
		privateIDs[string(status)] = s.CreateInitiative(fixtures.Initiative{Status: status, AuthorID: &owner.UserID})
	}

	runForEachOperation(t, readsResourceByID, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o)
		for kind, privateID := range privateIDs {
			for _, authorization := range []string{"", "Bearer " + stranger.Token} {
				assertRefused(t, o, s.sendRequest(t, valid.withValue(idPosition, privateID).withHeader("Authorization", authorization)), kind)
			}
		}
	})
}

func TestDraftAndDonation_AreRefusedToModerator(t *testing.T) {
	s := newSweep(t)
	owner := s.SignInCitizen()
	privateIDs := map[string]uuid.UUID{
		"donation": createDonation(owner),
		"draft":    s.CreateInitiative(fixtures.Initiative{Status: initiative.Draft, AuthorID: &owner.UserID}),
	}

	runForEachOperation(t, readsResourceByID, func(t *testing.T, o operation) {
		valid := s.buildValidRequest(t, o).withHeader("Authorization", "Bearer "+s.moderator.Token)
		for kind, privateID := range privateIDs {
			assertRefused(t, o, s.sendRequest(t, valid.withValue(idPosition, privateID)), kind)
		}
	})
}

func TestSigner_IsNamedOnlyInSignerList(t *testing.T) {
	s := newSweep(t)
	signer := s.SignIn(fakeidentity.Person{PersonalCode: "230984-10031", FullName: "Zane Vilcane", Citizenship: "LV"})
	author := s.SignInCitizen()
	initiativeID := s.CreateInitiative(fixtures.Initiative{Threshold: 1, AuthorID: &author.UserID})
	signer.SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	submission := apitest.JSON{"status": "submitted", "effective_date": apitest.StartTime.Format(time.DateOnly)}
	s.moderator.Post("/moderation/initiatives/"+initiativeID.String()+"/status", submission).RequireStatus(http.StatusOK)

	runForEachOperation(t, func(o operation) bool { return o.method == http.MethodGet }, func(t *testing.T, o operation) {
		read := s.buildValidRequest(t, o).withValue(idPosition, initiativeID)
		if !requiresModerator(o) {
			read = read.withHeader("Authorization", "Bearer "+author.Token)
		}

		body := s.sendRequest(t, read).body

		assert.Equal(t, o.OperationID == "exportSignerList", strings.Contains(body, "Zane"))
		assert.NotContains(t, body, signer.UserID.String())
	})
}
