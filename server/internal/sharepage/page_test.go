package sharepage_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
	"rosini.lv/server/internal/initiative"
)

func requestPage(server *apitest.Server, fixture fixtures.Initiative, query string) apitest.Response {
	return server.NewVisitor().Get("/i/" + server.CreateInitiative(fixture).String() + query)
}

func readPage(server *apitest.Server, fixture fixtures.Initiative, query string) string {
	return string(requestPage(server, fixture, query).RequireStatus(http.StatusOK).Body)
}

func TestGetSharePage_ShowsTextCountAndTimeline(t *testing.T) {
	fixture := fixtures.Initiative{Title: "Koki Rīgā", Problem: "Koku ir maz.", Solution: "Stādīt.", SignatureCount: 1375, Threshold: 2000}

	page := readPage(apitest.NewServer(t), fixture, "")

	for _, expected := range []string{
		"<h1>Koki Rīgā</h1>", "Koku ir maz.", "Stādīt.", "<strong>1,375</strong> of 2,000 signatures", "625 to go", "Published",
	} {
		assert.Contains(t, page, expected)
	}
}

func TestGetSharePage_HasOpenGraphTags(t *testing.T) {
	server := apitest.NewServer(t)
	path := "/i/" + server.CreateInitiative(fixtures.Initiative{Title: "Koki Rīgā", Problem: "Koku\nir maz.", SignatureCount: 3}).String()

	page := string(server.NewVisitor().Get(path).Body)

	assert.Contains(t, page, `<meta property="og:title" content="Koki Rīgā">`)
	assert.Contains(t, page, `<meta property="og:description" content="Koku ir maz.">`)
	assert.Contains(t, page, `<meta property="og:url" content="`+server.URL+path+`">`)
	assert.Contains(t, page, `<meta property="og:image" content="`+server.URL+path+`/image.png?lang=en&amp;count=3">`)
}

func TestGetSharePage_CutsDescriptionAtWordBoundary(t *testing.T) {
	page := readPage(apitest.NewServer(t), fixtures.Initiative{Problem: strings.Repeat("ēēēēēē ", 100)}, "")

	assert.Contains(t, page, `name="description" content="`+strings.TrimSpace(strings.Repeat("ēēēēēē ", 28))+`…">`)
}

func TestGetSharePage_KeepsHTMLAsText(t *testing.T) {
	const markup = `"></title><script>alert(1)</script>`
	const escaped = `&#34;&gt;&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt;`

	page := readPage(apitest.NewServer(t), fixtures.Initiative{Title: markup, Problem: markup, Solution: markup, Note: markup}, "")

	assert.NotContains(t, page, "<script")
	assert.Contains(t, page, "<h1>"+escaped+"</h1>")
	assert.Contains(t, page, `<meta property="og:title" content="`+escaped+`">`)
}

func TestGetSharePage_PrefersLangParameterToHeader(t *testing.T) {
	page := readPage(apitest.NewServer(t), fixtures.Initiative{}, "?lang=lv")

	assert.Contains(t, page, `<html lang="lv">`)
	assert.Contains(t, page, "Atvērt lietotnē")
}

func TestGetSharePage_VariesByAcceptLanguage(t *testing.T) {
	response := requestPage(apitest.NewServer(t), fixtures.Initiative{}, "")

	assert.Contains(t, response.Header.Values("Vary"), "Accept-Language")
}

func TestGetSharePage_NamesEachPublishedStatus(t *testing.T) {
	server := apitest.NewServer(t)
	for status, expected := range map[initiative.Status]string{
		initiative.ThresholdReached: "Threshold reached",
		initiative.Submitted:        "Submitted to the Saeima",
		initiative.Accepted:         "Accepted",
		initiative.Declined:         "Declined",
		initiative.Expired:          "Deadline passed",
	} {
		assert.Contains(t, readPage(server, fixtures.Initiative{Status: status}, ""), "<strong>"+expected+"</strong>")
	}
}

func TestGetSharePage_ShowsReceiptListDigest(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{Status: initiative.Submitted, SignatureCount: 3})
	receiptList := server.NewVisitor().Get("/initiatives/" + initiativeID.String() + "/receipts.txt").Body

	response := server.NewVisitor().Get("/i/" + initiativeID.String())

	assert.Contains(t, string(response.Body), fmt.Sprintf("<code>%x</code>", sha256.Sum256(receiptList)))
}

func TestGetSharePage_LinksToConfiguredStore(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("APP_STORE_URL", "https://store.example/rosini"))

	page := readPage(server, fixtures.Initiative{}, "")

	assert.Contains(t, page, `<a href="https://store.example/rosini">App Store</a>`)
	assert.NotContains(t, page, "Google Play")
}

func TestGetSharePage_AnswersUnpublishedLikeUnknown(t *testing.T) {
	server := apitest.NewServer(t)
	expected := server.NewVisitor().Get("/i/unknown").RequireStatus(http.StatusNotFound)

	for _, status := range []initiative.Status{initiative.Draft, initiative.InReview, initiative.Rejected} {
		actual := requestPage(server, fixtures.Initiative{Status: status}, "").RequireStatus(http.StatusNotFound)
		assert.Equal(t, string(expected.Body), string(actual.Body))
	}
}

func TestGetSharePage_ShowsOnlyReasonOfRemoval(t *testing.T) {
	fixture := fixtures.Initiative{Title: "Unlawful title", Status: initiative.Removed, Note: "It incites hatred."}

	page := string(requestPage(apitest.NewServer(t), fixture, "").RequireStatus(http.StatusGone).Body)

	assert.Contains(t, page, fixture.Note)
	assert.NotContains(t, page, fixture.Title)
}
