package fakeidentity

import (
	"errors"
	"fmt"
	"strings"

	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/text"
)

// Person is what someone enters on the fake provider's page.
type Person struct {
	PersonalCode string `json:"personal_code"`
	FullName     string `json:"full_name"`
	// Citizenship is a country code, or empty if the provider does not report it.
	Citizenship    string `json:"citizenship"`
	MunicipalityID *int32 `json:"municipality_id"`
}

// TestPerson is a sample person on the fake provider's page.
type TestPerson struct {
	Person
	Description string
}

// The test persons whose personal code is constant.
var (
	Adult      = Person{PersonalCode: "120390-10012", FullName: "Anna Bērziņa"}
	NonCitizen = Person{PersonalCode: "070772-10038", FullName: "Oļegs Smirnovs", Citizenship: "none"}
	NewFormat  = Person{PersonalCode: "320000-12340", FullName: "Marta Ozola-Kļaviņa"}
	Moderator  = Person{PersonalCode: "150385-12346", FullName: "Ilze Kalniņa"}
)

// ListTestPersons returns the sample persons. The teenagers' birth years follow currentYear, so that their ages stay.
func ListTestPersons(currentYear int) []TestPerson {
	buildCode := func(age int) string { return fmt.Sprintf("0101%02d-20010", (currentYear-age)%100) }
	return []TestPerson{
		{Adult, "Adult"},
		{Person{PersonalCode: buildCode(17), FullName: "Kārlis Liepiņš", Citizenship: "LV"}, "17-year-old citizen"},
		{Person{PersonalCode: buildCode(15), FullName: "Elza Krūmiņa", Citizenship: "LV"}, "15-year-old citizen"},
		{NonCitizen, "Not a citizen"},
		{NewFormat, "New-format code, with no birth date"},
		{Moderator, "Moderator"},
	}
}

// BuildAssertion returns what the fake provider states about the person.
func (p Person) BuildAssertion() (identity.Assertion, error) {
	code, err := identity.ParsePersonalCode(p.PersonalCode)
	if err != nil {
		return identity.Assertion{}, err
	}
	assertion := identity.Assertion{PersonalCode: code, FullName: text.NormalizeLine(p.FullName), MunicipalityID: p.MunicipalityID}
	if assertion.FullName == "" {
		return identity.Assertion{}, errors.New("full_name is empty")
	}
	if citizenship := strings.TrimSpace(p.Citizenship); citizenship != "" {
		assertion.IsCitizen = new(strings.EqualFold(citizenship, "LV"))
	}
	return assertion, nil
}
