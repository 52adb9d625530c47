package signature_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/signature"
)

func TestCheckEligibility(t *testing.T) {
	now := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	adultBirthDate, childBirthDate := new(now.AddDate(-30, 0, 0)), new(now.AddDate(-15, 0, 0))
	riga, ogre := new(int32(1)), new(int32(28))

	testCases := map[string]struct {
		user                 database.User
		municipalityID       *int32
		expectedAffirmations []string
		expectedError        error
	}{
		"proven citizen affirms nothing": {
			user: database.User{BirthDate: adultBirthDate, IsCitizen: new(true)}, expectedAffirmations: []string{},
		},
		"unknown age and citizenship are affirmed": {
			expectedAffirmations: []string{"age", "citizenship"},
		},
		"unknown residency is affirmed for a municipality": {
			user: database.User{BirthDate: adultBirthDate, IsCitizen: new(true)}, municipalityID: riga,
			expectedAffirmations: []string{"residency"},
		},
		"proven resident affirms nothing": {
			user: database.User{BirthDate: adultBirthDate, IsCitizen: new(true), MunicipalityID: riga}, municipalityID: riga,
			expectedAffirmations: []string{},
		},
		"child is refused": {
			user: database.User{BirthDate: childBirthDate}, expectedError: signature.ErrTooYoung,
		},
		"non-citizen is refused": {
			user: database.User{IsCitizen: new(false)}, expectedError: signature.ErrNotCitizen,
		},
		"resident of another municipality is refused": {
			user: database.User{MunicipalityID: ogre}, municipalityID: riga, expectedError: signature.ErrNotResident,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, err := signature.CheckEligibility(testCase.user, testCase.municipalityID, now)

			assert.ErrorIs(t, err, testCase.expectedError)
			assert.Equal(t, testCase.expectedAffirmations, actual)
		})
	}
}

func TestCheckEligibility_LeapDayBirthdayIsFirstOfMarchInCommonYear(t *testing.T) {
	user := database.User{BirthDate: new(time.Date(2084, time.February, 29, 0, 0, 0, 0, time.UTC))}

	_, februaryError := signature.CheckEligibility(user, nil, time.Date(2100, time.February, 28, 12, 0, 0, 0, time.UTC))
	_, marchError := signature.CheckEligibility(user, nil, time.Date(2100, time.March, 1, 12, 0, 0, 0, time.UTC))

	assert.ErrorIs(t, februaryError, signature.ErrTooYoung)
	assert.NoError(t, marchError)
}
