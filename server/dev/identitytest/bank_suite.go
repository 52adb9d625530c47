package identitytest

import (
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
)

// RunBankTests checks what every bank adapter must do, whatever its protocol.
func RunBankTests(t *testing.T, protocol Protocol) {
	t.Run("identifies a person whose name has diacritics", protocol.testWholeFlow)
	t.Run("ends a forged response as failed and logs only the cause", protocol.testForgedResponse)
	t.Run("rejects a response that is delivered again", protocol.testRepeatedResponse)
	t.Run("rejects a response that is replayed in another identity session", protocol.testReplayedResponse)
	t.Run("accepts the second certificate of a rotation", protocol.testRotatedKey)
	t.Run("rejects an expired certificate", protocol.testExpiredCertificate)
	t.Run("rejects a name changed after signing", protocol.testChangedName)
	t.Run("rejects a foreign personal code", protocol.testForeignCode)
	t.Run("checks the time of a response", protocol.testResponseTime)
}

func (p Protocol) testWholeFlow(t *testing.T) {
	bank := p.StartBank(t)
	flow := StartFlow(t, bank.Server, p.Method)

	grant := flow.RequireGrant(flow.OpenProviderURL())

	assert.Equal(t, "Žanete Ķēniņa-Ābola", grant.User.FullName)
	assert.Equal(t, "2000-02-29", apitest.QueryValue[string](bank.Server, "SELECT birth_date::text FROM users WHERE id = $1", grant.User.ID))
}

func (p Protocol) testForgedResponse(t *testing.T) {
	bank := p.StartBank(t)
	bank.Statement.Signer = GetUnknownKeyPair()

	page := StartFlow(t, bank.Server, p.Method).OpenProviderURL()

	page.AssertReturnError(t, "failed")
	assert.Contains(t, bank.Log.String(), "signature matches no bank certificate")
	bank.Log.AssertOmits(t, "290200-20017", "29020020017", bank.Statement.GivenName, bank.Statement.Surname)
}

func (p Protocol) testRepeatedResponse(t *testing.T) {
	bank := p.StartBank(t)
	flow := StartFlow(t, bank.Server, p.Method)
	flow.RequireGrant(flow.OpenProviderURL())

	flow.PostCallback(bank.LastResponse).AssertReturnError(t, "failed")
}

func (p Protocol) testReplayedResponse(t *testing.T) {
	bank := p.StartBank(t)
	firstFlow := StartFlow(t, bank.Server, p.Method)
	firstFlow.RequireGrant(firstFlow.OpenProviderURL())
	secondFlow := StartFlow(t, bank.Server, p.Method)
	secondFlow.Browser.Get(secondFlow.ProviderURL)

	secondFlow.PostCallback(bank.LastResponse).AssertReturnError(t, "failed")
}

func (p Protocol) testRotatedKey(t *testing.T) {
	statement := NewStatement()
	statement.Signer = GetNextBankKeyPair()

	_, err := p.BuildExchange(t, statement).VerifyAt(t, statement.Time)

	assert.NoError(t, err)
}

func (p Protocol) testExpiredCertificate(t *testing.T) {
	statement := NewStatement()
	statement.Time = CertificateExpiryTime.Add(time.Second)

	_, err := p.BuildExchange(t, statement).VerifyAt(t, statement.Time)

	assert.ErrorContains(t, err, "0 within their validity period")
}

func (p Protocol) testChangedName(t *testing.T) {
	statement := NewStatement()
	exchange := p.BuildExchange(t, statement)
	for field := range exchange.Response {
		exchange.Response.Set(field, strings.ReplaceAll(exchange.Response.Get(field), statement.GivenName, "ŽANETA"))
	}

	_, err := exchange.VerifyAt(t, statement.Time)

	assert.ErrorContains(t, err, "signature matches no bank certificate")
}

func (p Protocol) testForeignCode(t *testing.T) {
	statement := NewStatement()
	statement.PersonalCode = "PNOEE-38001085718"

	_, err := p.BuildExchange(t, statement).VerifyAt(t, statement.Time)

	assert.ErrorContains(t, err, "personal code")
}

func (p Protocol) testResponseTime(t *testing.T) {
	// At this instant the clocks in Riga go from 04:00 back to 03:00.
	summerTimeEnd := time.Date(2027, time.October, 31, 1, 0, 0, 0, time.UTC)
	testCases := []struct {
		name         string
		responseTime time.Time
		delay        time.Duration
		isAccepted   bool
	}{
		{"300 seconds old", apitest.StartTime, 300 * time.Second, true},
		{"301 seconds old", apitest.StartTime, 301 * time.Second, false},
		{"301 seconds ahead", apitest.StartTime, -301 * time.Second, false},
		{"an hour old", apitest.StartTime, time.Hour, false},
		{"in summer time", summerTimeEnd.AddDate(0, -3, 0), 0, true},
		{"in the first pass of the repeated hour", summerTimeEnd.Add(-30 * time.Minute), time.Second, true},
		{"in the second pass of the repeated hour", summerTimeEnd.Add(30 * time.Minute), time.Second, true},
		{"across the end of summer time", summerTimeEnd.Add(-time.Minute), 2 * time.Minute, true},
		{"stale within the repeated hour", summerTimeEnd.Add(-30 * time.Minute), 20 * time.Minute, false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			statement := NewStatement()
			statement.Time = testCase.responseTime

			_, err := p.BuildExchange(t, statement).VerifyAt(t, statement.Time.Add(testCase.delay))

			if testCase.isAccepted {
				assert.NoError(t, err)
			} else {
				assert.ErrorContains(t, err, "response time is off")
			}
		})
	}
}

// RunFieldTests checks that the adapter rejects a signed response with each of invalidFields, and names that field.
func RunFieldTests(t *testing.T, protocol Protocol, invalidFields map[string]string) {
	for field, value := range invalidFields {
		t.Run(field, func(t *testing.T) {
			_, err := protocol.VerifyWithOverrides(t, map[string]string{field: value})

			assert.ErrorContains(t, err, field)
		})
	}
}

// FuzzBankResponse splices arbitrary text into one field of a valid response.
// The adapter must not panic, and whatever it accepts must be the person that the bank signed.
func FuzzBankResponse(f *testing.F, protocol Protocol) {
	exchange := protocol.BuildExchange(f, NewStatement())
	expected, err := exchange.VerifyAt(f, apitest.StartTime)
	require.NoError(f, err)
	fields := slices.Sorted(maps.Keys(exchange.Response))

	for fieldIndex, field := range fields {
		middle := uint(len(exchange.Response.Get(field)) / 2)
		for _, insertion := range []string{"", "\x00", "\xff", "003", "<a>", "<!---->", strings.Repeat("Ā", 1000)} {
			f.Add(uint(fieldIndex), middle, uint(0), insertion)
			f.Add(uint(fieldIndex), uint(0), ^uint(0), insertion)
		}
	}
	f.Fuzz(func(t *testing.T, fieldIndex, offset, removedCount uint, insertion string) {
		field := fields[fieldIndex%uint(len(fields))]
		mutated := exchange
		mutated.Response = maps.Clone(exchange.Response)
		mutated.Response.Set(field, spliceText(exchange.Response.Get(field), offset, removedCount, insertion))

		mutated.Provider.ReadNonce(mutated.Response)
		if actual, err := mutated.VerifyAt(t, apitest.StartTime); err == nil {
			assert.Equal(t, expected, actual)
		}
	})
}

func spliceText(text string, offset, removedCount uint, insertion string) string {
	start := offset % uint(len(text)+1)
	end := start + min(removedCount, uint(len(text))-start)
	return text[:start] + insertion + text[end:]
}
