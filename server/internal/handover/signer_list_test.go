package handover_test

import (
	"bytes"
	"io"
	"net/http"
	"runtime"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fakeidentity"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/handover"
	"rosini.lv/server/internal/httpapi"
	"rosini.lv/server/internal/identity"
	"rosini.lv/server/internal/initiative"
)

func TestSignerList_HoldsNameBirthDateTimeMethodAndAffirmations(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{}, fakeidentity.Adult)

	response := server.SignInModerator().Get(buildPath(initiativeID, signerListFile)).RequireStatus(http.StatusOK)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "\uFEFFNr.;Vārds, uzvārds;Dzimšanas datums;Parakstīts (Rīgas laiks);Identifikācija;Apliecinājumi\r\n"+
		"1;Anna Bērziņa;1990-03-12;2027-01-10 12:00:00;Swedbank;pilsonība\r\n", string(response.Body))
}

func TestSignerList_KeepsNamesAsText(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{},
		fakeidentity.Person{PersonalCode: "010180-10001", FullName: "Ķēniņš"},
		fakeidentity.Person{PersonalCode: "010180-10002", FullName: "=1+1"})

	file := exportFile(server, initiativeID, signerListFile)

	assert.ElementsMatch(t, []string{"Ķēniņš", "'=1+1"}, readColumn(t, file, nameColumnIndex))
}

func TestSignerList_HasRowForAnonymizedSigner(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{}, fakeidentity.Adult, fakeidentity.NewFormat)
	server.ExecuteSQL("DELETE FROM users WHERE full_name = $1", fakeidentity.Adult.FullName)

	names := readColumn(t, exportFile(server, initiativeID, signerListFile), nameColumnIndex)

	assert.ElementsMatch(t, []string{"(dati dzēsti)", fakeidentity.NewFormat.FullName}, names)
	assert.Len(t, names, apitest.QueryValue[int](server, "SELECT signature_count FROM initiatives"))
}

func TestSignerList_RefusesAuthor(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{}, fakeidentity.Adult)

	server.SignIn(fixtures.DefaultAuthor).Get(buildPath(initiativeID, signerListFile)).RequireRefusal(http.StatusForbidden, "forbidden")
}

func TestExport_NeedsIdentificationWithin10Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{})
	moderator := server.SignInModerator()

	server.Clock.FreezeAt(apitest.StartTime.Add(identity.SigningWindow))

	for _, fileName := range []string{signerListFile, coverSheetFile} {
		moderator.Get(buildPath(initiativeID, fileName)).RequireRefusal(http.StatusForbidden, "session_expired")
	}
}

func TestExport_IsAudited(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{})

	for fileName, expectedAction := range map[string]string{signerListFile: "signatures_exported", coverSheetFile: "cover_sheet_exported"} {
		exportFile(server, initiativeID, fileName)

		entry := apitest.DecodeBody[httpapi.AuditLogPage](server.SignInModerator().Get("/moderation/audit-log"), http.StatusOK).Items[0]
		assert.EqualValues(t, expectedAction, entry.Action)
		assert.Equal(t, &fakeidentity.Moderator.FullName, entry.ActorName)
		assert.Equal(t, &initiativeID, entry.InitiativeID)
	}
}

func openSignerList(t *testing.T, server *apitest.Server, initiativeID uuid.UUID) handover.SignerList {
	session := identity.Session{Session: database.Session{UserID: server.SignInModerator().UserID, IdentifiedAt: apitest.StartTime}}
	list, err := server.Services.Handover.OpenSignerList(t.Context(), session, initiativeID)
	require.NoError(t, err)
	return list
}

func TestSignerList_FailsIfOutcomeIsRecordedDuringExport(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := createSubmittedInitiative(server, fixtures.Initiative{}, fakeidentity.Adult)
	list := openSignerList(t, server, initiativeID)

	recordStatus(server, initiativeID, "accepted")

	assert.ErrorContains(t, list.Write(t.Context(), io.Discard), "became accepted")
}

// heapSampler discards what it receives, and measures the live heap after every few writes.
type heapSampler struct {
	writeCount, lineCount, byteCount int
	maxHeapBytes                     int64
}

func (s *heapSampler) Write(data []byte) (int, error) {
	const writesPerSample = 100
	if s.writeCount%writesPerSample == 0 {
		s.maxHeapBytes = max(s.maxHeapBytes, measureLiveHeap())
	}
	s.writeCount++
	s.lineCount += bytes.Count(data, []byte("\n"))
	s.byteCount += len(data)
	return len(data), nil
}

func measureLiveHeap() int64 {
	var statistics runtime.MemStats
	runtime.GC()
	runtime.ReadMemStats(&statistics)
	return int64(statistics.HeapAlloc)
}

func TestSignerList_Exports100000SignaturesInConstantMemory(t *testing.T) {
	const signatureCount, maxHeapGrowthBytes = 100_000, 2 << 20
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Status: initiative.Submitted, SignatureCount: signatureCount})
	server.ExecuteSQL("ANALYZE signatures")
	list := openSignerList(t, server, initiativeID)
	var sampler heapSampler
	initialHeapBytes := measureLiveHeap()

	require.NoError(t, list.Write(t.Context(), &sampler))

	t.Logf("wrote %d bytes; the live heap grew by at most %d bytes", sampler.byteCount, sampler.maxHeapBytes-initialHeapBytes)
	assert.Equal(t, signatureCount+1, sampler.lineCount)
	assert.Less(t, sampler.maxHeapBytes-initialHeapBytes, int64(maxHeapGrowthBytes))
}
