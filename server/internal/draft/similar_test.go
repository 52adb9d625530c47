package draft_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/initiative"
)

func TestListSimilar(t *testing.T) {
	const (
		crossings = "Par drošām gājēju pārejām pie skolām"
		lighting  = "Apgaismot gājēju pārejas visā Latvijā"
		libraries = "Par bibliotēkām visā Latvijā"
	)
	server, author := startServerWithAuthor(t)
	for _, title := range []string{crossings, lighting, libraries} {
		server.CreateInitiative(fixtures.Initiative{Title: title})
	}
	server.CreateInitiative(fixtures.Initiative{Title: "Nakts vilcieni uz Liepāju", Status: initiative.InReview})
	server.CreateInitiative(fixtures.Initiative{Title: "Nakts vilcieni uz Valku", Status: initiative.Removed})

	testCases := map[string]struct {
		title          string
		expectedTitles []string
	}{
		"closest first, in any case and inflection": {"DROSA gajeju pareja", []string{crossings, lighting}},
		"the only significant word":                 {"Par bibliotēku", []string{libraries}},
		"one shared word of several":                {"Brīvpusdienas skolās", nil},
		"shared function words":                     {"Par ūdeni visā Latvijā", nil},
		"unpublished and removed initiatives":       {"Nakts vilcieni", nil},
		"query operators":                           {`gājēju & !(pāreja:* | 'skola\`, []string{crossings, lighting}},
		"no word":                                   {"?!", nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := author.Get("/similar-initiatives?title=" + url.QueryEscape(testCase.title))

			var titles []string
			for _, item := range apitest.DecodeBody[httpapi.InitiativePage](response, http.StatusOK).Items {
				titles = append(titles, item.Title)
			}
			assert.Equal(t, testCase.expectedTitles, titles)
		})
	}
}
