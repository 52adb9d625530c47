package signature_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/httpapi"
)

const (
	propertySeedCount   = 4
	propertyStepCount   = 50
	propertyPersonCount = 5
	deletionGracePeriod = 14 * 24 * time.Hour
)

type expectedSignature struct {
	receiptCode string
	day         string
}

// countModel applies each action to the server and to its own record of who has signed.
type countModel struct {
	t      *testing.T
	server *apitest.Server
	// signatures maps each initiative to its signatures by personal code.
	signatures map[uuid.UUID]map[string]expectedSignature
}

func (m *countModel) signInitiative(person fakeidentity.Person, initiativeID uuid.UUID) {
	response := m.server.SignIn(person).SignInitiative(initiativeID)
	if _, hasSigned := m.signatures[initiativeID][person.PersonalCode]; hasSigned {
		response.RequireRefusal(http.StatusConflict, "duplicate")
		return
	}
	m.signatures[initiativeID][person.PersonalCode] = expectedSignature{
		receiptCode: apitest.DecodeBody[httpapi.CreatedSignature](response, http.StatusCreated).ReceiptCode,
		day:         calendar.GetDate(m.server.Clock.Now()).Format(time.DateOnly),
	}
}

func (m *countModel) withdrawSignature(person fakeidentity.Person, initiativeID uuid.UUID) {
	withdrawSignature(m.server.SignIn(person), initiativeID).RequireStatus(http.StatusOK)
	delete(m.signatures[initiativeID], person.PersonalCode)
}

// anonymizePerson leaves the model as it is: the signatures of a deleted account stay counted.
func (m *countModel) anonymizePerson(person fakeidentity.Person) {
	client := m.server.SignIn(person)
	client.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	m.server.Clock.AdvanceBy(deletionGracePeriod)
	require.NoError(m.t, m.server.Services.Accounts.AnonymizeDueUsers(m.t.Context()))
	require.Zero(m.t, apitest.QueryValue[int](m.server, "SELECT count(*) FROM users WHERE id = $1", client.UserID))
}

func (m *countModel) requireServerMatches(initiativeID uuid.UUID, stepIndex int) {
	var expectedCodes []string
	expectedDailyCounts := map[string]int32{}
	for _, expected := range m.signatures[initiativeID] {
		expectedCodes = append(expectedCodes, expected.receiptCode)
		expectedDailyCounts[expected.day]++
	}

	path := "/initiatives/" + initiativeID.String()
	visitor := m.server.NewVisitor()
	detail := apitest.DecodeBody[httpapi.InitiativeDetail](visitor.Get(path), http.StatusOK)
	rowCount := apitest.QueryValue[int](m.server, "SELECT count(*) FROM signatures WHERE initiative_id = $1", initiativeID)
	dailyCounts := map[string]int32{}
	for _, item := range apitest.DecodeBody[httpapi.ListDailyCounts200JSONResponse](visitor.Get(path+"/daily-counts"), http.StatusOK).Items {
		dailyCounts[item.Day.String()] = item.SignatureCount
	}

	require.EqualValues(m.t, len(expectedCodes), detail.SignatureCount, "count after step %d", stepIndex)
	require.Equal(m.t, len(expectedCodes), rowCount, "rows after step %d", stepIndex)
	require.Equal(m.t, expectedDailyCounts, dailyCounts, "daily totals after step %d", stepIndex)
	require.ElementsMatch(m.t, expectedCodes, downloadReceiptCodes(m.server, initiativeID), "receipt lines after step %d", stepIndex)
}

func runRandomActions(t *testing.T, random *rand.Rand) {
	server := apitest.NewServer(t)
	fixture := fixtures.Initiative{Threshold: 3, Deadline: apitest.StartTime.AddDate(5, 0, 0)}
	initiativeIDs := []uuid.UUID{server.CreateInitiative(fixture), server.CreateInitiative(fixture)}
	model := countModel{t, server, map[uuid.UUID]map[string]expectedSignature{initiativeIDs[0]: {}, initiativeIDs[1]: {}}}

	for stepIndex := range propertyStepCount {
		// The steps cross midnight in Riga and in UTC, and the changes of summer time.
		server.Clock.AdvanceBy(time.Duration(random.IntN(18*60)) * time.Minute)
		initiativeID := initiativeIDs[random.IntN(len(initiativeIDs))]
		person := fakeidentity.Person{PersonalCode: fmt.Sprintf("010180-1%04d", random.IntN(propertyPersonCount)), FullName: "Ilze Ozola"}

		switch random.IntN(6) {
		case 0, 1, 2:
			model.signInitiative(person, initiativeID)
		case 3, 4:
			model.withdrawSignature(person, initiativeID)
		default:
			model.anonymizePerson(person)
		}
		for _, checkedID := range initiativeIDs {
			model.requireServerMatches(checkedID, stepIndex)
		}
	}
}

func TestRandomActions_KeepCountRowsDailyTotalsAndReceiptLinesEqual(t *testing.T) {
	for seed := range uint64(propertySeedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) { runRandomActions(t, rand.New(rand.NewPCG(seed, 0))) })
	}
}
