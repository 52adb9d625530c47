package fakeidentity

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strconv"

	"github.com/go-chi/chi/v5"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/clock"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// AddRoutes adds the provider's page, which lists the test persons, and the target of its forms.
func (p *Provider) AddRoutes(router chi.Router, clock clock.Clock) {
	router.Get("/dev/identity/{method}", func(w http.ResponseWriter, _ *http.Request) {
		if err := pageTemplate.Execute(w, ListTestPersons(calendar.GetDate(clock.Now()).Year())); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
		}
	})
	router.Post("/dev/identity/{method}", func(w http.ResponseWriter, r *http.Request) {
		values, err := p.buildResponse(r)
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		http.Redirect(w, r, "/identity/callback/"+chi.URLParam(r, "method")+"?"+values.Encode(), http.StatusSeeOther)
	})
}

func (p *Provider) buildResponse(r *http.Request) (url.Values, error) {
	nonce := r.FormValue("state")
	if r.FormValue("decision") == "cancel" {
		return url.Values{"state": {nonce}, "error": {"access_denied"}}, nil
	}
	person := Person{
		PersonalCode: r.FormValue("personal_code"),
		FullName:     r.FormValue("full_name"),
		Citizenship:  r.FormValue("citizenship"),
	}
	if value := r.FormValue("municipality_id"); value != "" {
		municipalityID, err := strconv.ParseInt(value, 10, 32)
		if err != nil {
			return nil, fmt.Errorf("parse municipality_id: %w", err)
		}
		person.MunicipalityID = new(int32(municipalityID))
	}
	return p.BuildCallbackValues(nonce, person)
}
