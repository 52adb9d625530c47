package sharepage

import (
	"time"

	"rosini.lv/server/internal/calendar"
	"rosini.lv/server/internal/initiative"
	"rosini.lv/server/internal/messages"
)

// translator writes the text of the page and the image in one language.
type translator struct {
	language string
}

// translate returns the message "share.<name>".
func (t translator) translate(name string) string {
	return messages.Translate(t.language, "share."+name, nil)
}

func (t translator) translateWithCount(name string, count int32) string {
	return messages.Translate(t.language, "share."+name, map[string]any{"Count": int(count), "Number": t.formatNumber(count)})
}

func (t translator) translateWithDate(name string, date time.Time) string {
	return messages.Translate(t.language, "share."+name, map[string]any{"Date": calendar.FormatDate(date, t.language)})
}

func (t translator) formatNumber(number int32) string {
	return messages.FormatNumber(t.language, int(number))
}

// summaryText is the text that the page and the image share, apart from the count.
type summaryText struct {
	Title          string
	Addressee      string
	Topic          string
	Status         string
	OfThreshold    string
	CollectionDate string
}

func (t translator) describeSummary(summary initiative.Summary, now time.Time) summaryText {
	text := summaryText{
		Title:       summary.Title,
		Addressee:   t.translate("parliament"),
		Topic:       t.translate("topic." + string(summary.Topic)),
		Status:      t.translate("status." + string(summary.Status)),
		OfThreshold: t.translateWithCount("of_threshold", summary.Threshold),
	}
	if summary.MunicipalityName != nil {
		text.Addressee = *summary.MunicipalityName
	}
	switch {
	case summary.SubmittedAt != nil:
		text.CollectionDate = t.translateWithDate("submitted_on", calendar.GetDate(*summary.SubmittedAt))
	case now.Before(summary.Deadline):
		text.CollectionDate = t.translateWithDate("open_until", calendar.GetLastDate(summary.Deadline))
	default:
		text.CollectionDate = t.translateWithDate("closed_on", calendar.GetLastDate(summary.Deadline))
	}
	return text
}
