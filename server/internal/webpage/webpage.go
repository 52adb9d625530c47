// Package webpage renders the server's web pages in one layout, and serves their static files.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
)

// contentSecurityPolicy allows no script. A page that needs one sets its own policy before Write.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; base-uri 'none'; frame-ancestors 'none'"

const typicalPageBytes = 8 << 10

var (
	//go:embed layout.html
	layoutSource string
	//go:embed notice.html
	noticeSource string
	//go:embed static
	staticFiles embed.FS

	noticeTemplate = MustParse(noticeSource)
)

// Page is the data of a template. Its content template reads Content.
type Page struct {
	Language string
	Title    string
	Content  any
}

// Template is a page in the layout.
type Template struct {
	parsed *template.Template
}

// MustParse parses source, which defines the template "content", and optionally "head" and "header".
func MustParse(source string) Template {
	return Template{template.Must(template.Must(template.New("layout").Parse(layoutSource)).Parse(source))}
}

// Write responds with the page. If it returns an error, it has written nothing.
func (t Template) Write(w http.ResponseWriter, statusCode int, page Page) error {
	var body bytes.Buffer
	body.Grow(typicalPageBytes)
	if err := t.parsed.Execute(&body, page); err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	if w.Header().Get("Content-Security-Policy") == "" {
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Referrer-Policy", "strict-origin")
	w.WriteHeader(statusCode)
	// A write fails only if the client has disconnected.
	_, _ = body.WriteTo(w)
	return nil
}

// Notice is a page with one message and at most one action.
type Notice struct {
	Language, Title, Message string
	// FormButtonLabel, if set, adds a button that posts to the page's own URL.
	FormButtonLabel string
	// AppLinkLabel, if set, adds a button that opens the app.
	AppLinkLabel string
}

// WriteNotice responds with notice. If it returns an error, it has written nothing.
func WriteNotice(w http.ResponseWriter, statusCode int, notice Notice) error {
	return noticeTemplate.Write(w, statusCode, Page{Language: notice.Language, Title: notice.Title, Content: notice})
}

// ServeStaticFile serves the files under /static/.
func ServeStaticFile(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(w, r, staticFiles, r.URL.Path)
}
