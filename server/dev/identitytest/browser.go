package identitytest

import (
	"html"
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	formPattern  = regexp.MustCompile(`<form method="post" action="([^"]*)">`)
	inputPattern = regexp.MustCompile(`<input type="hidden" name="([^"]*)" value="([^"]*)">`)
)

// Browser keeps cookies, and follows redirects until one leads to the app. It is safe for concurrent use.
type Browser struct {
	t      testing.TB
	client *http.Client
}

// Page is a response to a browser.
type Page struct {
	StatusCode int
	Header     http.Header
	Body       string
	// ReturnLink is the target of a redirect to the app.
	ReturnLink string
}

// NewBrowser returns a browser with no cookies.
func NewBrowser(t testing.TB) *Browser {
	t.Helper()
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	return &Browser{t: t, client: &http.Client{
		Jar:       jar,
		Transport: &http.Transport{DisableKeepAlives: true},
		CheckRedirect: func(request *http.Request, _ []*http.Request) error {
			if request.URL.Scheme != "http" {
				return http.ErrUseLastResponse
			}
			return nil
		},
	}}
}

// Get opens pageURL.
func (b *Browser) Get(pageURL string) Page {
	response, err := b.client.Get(pageURL)
	return b.readPage(response, err)
}

// PostForm posts values to actionURL.
func (b *Browser) PostForm(actionURL string, values url.Values) Page {
	response, err := b.client.PostForm(actionURL, values)
	return b.readPage(response, err)
}

// SubmitForms submits the form of page and of each next page, and returns the first page with no form.
func (b *Browser) SubmitForms(page Page) Page {
	form := formPattern.FindStringSubmatch(page.Body)
	if form == nil {
		return page
	}
	values := url.Values{}
	for _, input := range inputPattern.FindAllStringSubmatch(page.Body, -1) {
		values.Add(html.UnescapeString(input[1]), html.UnescapeString(input[2]))
	}
	return b.SubmitForms(b.PostForm(html.UnescapeString(form[1]), values))
}

func (b *Browser) readPage(response *http.Response, err error) Page {
	if !assert.NoError(b.t, err) {
		return Page{}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	assert.NoError(b.t, err)
	return Page{StatusCode: response.StatusCode, Header: response.Header, Body: string(body), ReturnLink: response.Header.Get("Location")}
}

// GetAuthorizationCode returns the code in the return link, or "" if there is none.
func (p Page) GetAuthorizationCode() string {
	_, authorizationCode, _ := strings.Cut(p.ReturnLink, ReturnURL+"?authorization_code=")
	return authorizationCode
}

// AssertReturnError fails the test unless the page redirects to the app with expectedError.
func (p Page) AssertReturnError(t testing.TB, expectedError string) {
	t.Helper()
	assert.Equal(t, ReturnURL+"?error="+expectedError, p.ReturnLink)
}
