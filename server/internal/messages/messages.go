// Package messages holds the server's user-facing text in Latvian and English, in locales/<area>.<language>.json.
package messages

import (
	"cmp"
	"embed"
	"io/fs"
	"log/slog"
	"strconv"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle          = mustLoadBundle()
	languageMatcher = language.NewMatcher([]language.Tag{language.Latvian, language.English})
	// Building a localizer or a printer parses the language tag, which costs more than using it.
	localizers = map[string]*i18n.Localizer{"lv": i18n.NewLocalizer(bundle, "lv"), "en": i18n.NewLocalizer(bundle, "en")}
	printers   = map[string]*message.Printer{"lv": message.NewPrinter(language.Latvian), "en": message.NewPrinter(language.English)}
)

func mustLoadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.Latvian)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return loaded
}

// MatchLanguage returns "en" if the Accept-Language header prefers English to Latvian, and otherwise "lv".
func MatchLanguage(acceptLanguage string) string {
	if _, index := language.MatchStrings(languageMatcher, acceptLanguage); index == 1 {
		return "en"
	}
	return "lv"
}

// Translate returns the message with messageID, filled from data. data["Count"], if set, selects the plural form.
func Translate(languageCode, messageID string, data map[string]any) string {
	translated, err := cmp.Or(localizers[languageCode], localizers["lv"]).Localize(&i18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: data,
		PluralCount:  data["Count"],
	})
	if err != nil {
		slog.Error("translate message", "message_id", messageID, "language", languageCode, "error", err)
	}
	return translated
}

// FormatNumber writes number with the digit grouping of languageCode, as the app does.
func FormatNumber(languageCode string, number int) string {
	// CLDR groups a Latvian number only from five digits, a rule that package message lacks.
	if languageCode != "en" && number < 10_000 {
		return strconv.Itoa(number)
	}
	return cmp.Or(printers[languageCode], printers["lv"]).Sprintf("%d", number)
}
