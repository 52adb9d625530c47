package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

func TestUpdateProfile_StoresNormalizedDisplayName(t *testing.T) {
	user := apitest.NewServer(t).SignInCitizen()

	user.Patch("/me", apitest.JSON{"display_name": "  Anna   no Ogres "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Anna no Ogres", apitest.DecodeBody[httpapi.User](user.Get("/me"), http.StatusOK).DisplayName)
}

func TestUpdateProfile_KeepsAbsentFields(t *testing.T) {
	user := apitest.NewServer(t).SignInCitizen()
	expected := apitest.DecodeBody[httpapi.User](user.Get("/me"), http.StatusOK)
	expected.Language = "lv"

	response := user.Patch("/me", apitest.JSON{"language": "lv"})

	assert.Equal(t, expected, apitest.DecodeBody[httpapi.User](response, http.StatusOK))
}

func TestUpdateProfile_RefusesInvalidDisplayName(t *testing.T) {
	user := apitest.NewServer(t).SignInCitizen()
	for name, displayName := range map[string]string{
		"blank":                  "   ",
		"61 characters":          strings.Repeat("ā", 61),
		"right-to-left override": "Anna \u202eB.",
	} {
		t.Run(name, func(t *testing.T) {
			response := user.Patch("/me", apitest.JSON{"display_name": displayName})

			assert.Contains(t, *response.RequireRefusal(http.StatusUnprocessableEntity, "validation_failed").Fields, "display_name")
		})
	}
}
