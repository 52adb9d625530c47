package initiative_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
)

func TestListInitiatives_Search(t *testing.T) {
	const roads, youth, tram = "Ceļu remonts", "Atbalsts jauniešiem", "Jauns tramvajs uz 100% elektrības"
	server := apitest.NewServer(t)
	server.CreateInitiative(fixtures.Initiative{Title: roads, Problem: "Bedres bojā automašīnas."})
	server.CreateInitiative(fixtures.Initiative{Title: youth, Solution: "Celtniecības prakse un drošas bibliotēkas."})
	server.CreateInitiative(fixtures.Initiative{Title: tram})
	server.CreateInitiative(fixtures.Initiative{Title: "Ceļu melnraksts", Status: initiative.Draft})

	testCases := map[string]struct {
		search   string
		expected []string
	}{
		"no diacritics":             {"celu", []string{roads}},
		"upper case":                {"CEĻU", []string{roads}},
		"decomposed diacritics":     {"cel\u0327u", []string{roads}},
		"another case ending":       {"ceļiem", []string{roads}},
		"consonant change":          {"jaunietis", []string{youth}},
		"stem that ends in aj":      {"tramvaju", []string{tram}},
		"adjective ending":          {"drošā bibliotēka", []string{youth}},
		"word of the problem":       {"bedre", []string{roads}},
		"start of a title word":     {"rem", []string{roads}},
		"start of a long text word": {"automaš", []string{roads}},
		"words in another order":    {"  remonts   ceļš ", []string{roads}},
		"every word must occur":     {"ceļu tramvajs", []string{}},
		"query operators are text":  {`100% & !tramvajs:* | '\`, []string{tram}},
		"punctuation only":          {"%_", []string{}},
		"white space only":          {" ", []string{roads, youth, tram}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expected, listTitles(server, "search="+url.QueryEscape(testCase.search)))
		})
	}
}
