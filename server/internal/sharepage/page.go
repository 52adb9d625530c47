package sharepage

import (
	"context"
	_ "embed" // For page.html.
	"errors"
	"fmt"
	"html"
	"net/http"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/webpage"
)

const maxDescriptionLength = 200

var (
	//go:embed page.html
	pageSource    string
	labelPattern  = regexp.MustCompile(`\[\[[\w.]+]]`)
	pageTemplates = map[string]webpage.Template{"lv": mustParsePage("lv"), "en": mustParsePage("en")}
)

// mustParsePage replaces each [[name]] in page.html with the message "share.<name>", once instead of on each request.
func mustParsePage(language string) webpage.Template {
	return webpage.MustParse(labelPattern.ReplaceAllStringFunc(pageSource, func(label string) string {
		return html.EscapeString(translator{language}.translate(strings.Trim(label, "[]")))
	}))
}

// PageRequest selects a share page.
type PageRequest struct {
	InitiativeID uuid.UUID
	Language     string
	PublicURL    string
}

type pageContent struct {
	Text         summaryText
	Detail       initiative.Detail
	AppLinks     AppLinks
	ID           string
	URL          string
	ImageURL     string
	Description  string
	Count        string
	MissingCount string
	PublishedOn  string
	IsOpen       bool
	Timeline     []timelineStep
}

// WritePage responds with an initiative's page: with status 404 if it is unknown or unpublished,
// and 410 if it was removed. If it returns an error, it has written nothing.
func (s *Service) WritePage(ctx context.Context, w http.ResponseWriter, request PageRequest) error {
	t := translator{request.Language}
	detail, err := s.initiatives.GetPublished(ctx, request.InitiativeID)
	switch {
	case errors.Is(err, refusal.ErrNotFound):
		return webpage.WriteNotice(w, http.StatusNotFound, t.buildNotice("not_found"))
	case err != nil:
		return err
	case detail.Status == initiative.Removed:
		notice := t.buildNotice("removed")
		if len(detail.Timeline) > 0 && detail.Timeline[0].Note != nil {
			notice.Message = *detail.Timeline[0].Note
		}
		return webpage.WriteNotice(w, http.StatusGone, notice)
	}
	content := s.buildContent(t, detail, BuildURL(request.PublicURL, detail.ID))
	return pageTemplates[t.language].Write(w, http.StatusOK, webpage.Page{Language: t.language, Title: detail.Title, Content: content})
}

// WriteErrorPage responds with a page that asks the reader to try again.
func WriteErrorPage(w http.ResponseWriter, language string) error {
	return webpage.WriteNotice(w, http.StatusServiceUnavailable, translator{language}.buildNotice("unavailable"))
}

func (t translator) buildNotice(name string) webpage.Notice {
	return webpage.Notice{
		Language:     t.language,
		Title:        t.translate(name + ".title"),
		Message:      t.translate(name + ".message"),
		AppLinkLabel: t.translate("open_rosini"),
	}
}

func (s *Service) buildContent(t translator, detail initiative.Detail, pageURL string) *pageContent {
	now := s.clock.Now()
	content := &pageContent{
		Text:     t.describeSummary(detail.Summary, now),
		Detail:   detail,
		AppLinks: s.AppLinks,
		ID:       detail.ID.String(),
		URL:      pageURL,
		// The server ignores the count parameter. Social networks cache an image by its URL.
		ImageURL:     fmt.Sprintf("%s/image.png?lang=%s&count=%d", pageURL, t.language, detail.SignatureCount),
		Description:  truncateText(detail.Problem, maxDescriptionLength),
		Count:        t.formatNumber(detail.SignatureCount),
		MissingCount: t.translate("enough_signatures"),
		PublishedOn:  calendar.FormatDate(calendar.GetDate(detail.PublishedAt), t.language),
		IsOpen:       initiative.IsOpen(detail.Status, detail.Deadline, now),
		Timeline:     t.buildTimeline(detail),
	}
	if detail.SignatureCount < detail.Threshold {
		content.MissingCount = t.translateWithCount("to_go", detail.Threshold-detail.SignatureCount)
	}
	return content
}

// truncateText returns the first words of text on one line: at most maxLength characters, and an ellipsis if any are left out.
func truncateText(text string, maxLength int) string {
	var words []string
	length := -1
	for word := range strings.FieldsSeq(text) {
		if length += 1 + utf8.RuneCountInString(word); length > maxLength {
			return strings.Join(words, " ") + "…"
		}
		words = append(words, word)
	}
	return strings.Join(words, " ")
}
