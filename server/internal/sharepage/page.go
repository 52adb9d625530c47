package sharepage

import (
	"context"
	_ "embed" // For page.html.
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/refusal"
	"rosini.lv/server/internal/webpage"
)

const maxDescriptionLength = 200

var (
	//go:embed page.html
	pageSource   string
	pageTemplate = webpage.MustParse(pageSource)
)

// PageRequest selects a share page.
type PageRequest struct {
	InitiativeID uuid.UUID
	Language     string
	PublicURL    string
}

type pageContent struct {
	translator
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
	return pageTemplate.Write(w, http.StatusOK, webpage.Page{Language: t.Language, Title: detail.Title, Content: content})
}

// WriteErrorPage responds with a page that asks the reader to try again.
func WriteErrorPage(w http.ResponseWriter, language string) error {
	return webpage.WriteNotice(w, http.StatusServiceUnavailable, translator{language}.buildNotice("unavailable"))
}

func (t translator) buildNotice(name string) webpage.Notice {
	return webpage.Notice{
		Language:     t.Language,
		Title:        t.Translate(name + ".title"),
		Message:      t.Translate(name + ".message"),
		AppLinkLabel: t.Translate("open_rosini"),
	}
}

func (s *Service) buildContent(t translator, detail initiative.Detail, pageURL string) *pageContent {
	now := s.clock.Now()
	content := &pageContent{
		translator: t,
		Text:       t.describeSummary(detail.Summary, now),
		Detail:     detail,
		AppLinks:   s.AppLinks,
		ID:         detail.ID.String(),
		URL:        pageURL,
		// The server ignores the count parameter. Social networks cache an image by its URL.
		ImageURL:     fmt.Sprintf("%s/image.png?lang=%s&count=%d", pageURL, t.Language, detail.SignatureCount),
		Description:  truncateText(detail.Problem, maxDescriptionLength),
		Count:        t.formatNumber(detail.SignatureCount),
		MissingCount: t.Translate("enough_signatures"),
		PublishedOn:  calendar.FormatDate(calendar.GetDate(detail.PublishedAt), t.Language),
		IsOpen:       initiative.IsOpen(detail.Status, detail.Deadline, now),
		Timeline:     t.buildTimeline(detail),
	}
	if detail.SignatureCount < detail.Threshold {
		content.MissingCount = t.translateWithCount("to_go", detail.Threshold-detail.SignatureCount)
	}
	return content
}

// truncateText returns text on one line, cut at a word boundary to at most maxLength characters and an ellipsis.
func truncateText(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	truncated := string(characters[:maxLength])
	if spaceIndex := strings.LastIndexByte(truncated, ' '); spaceIndex > 0 {
		truncated = truncated[:spaceIndex]
	}
	return truncated + "…"
}
