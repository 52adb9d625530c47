package identity

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"rosini.lv/server/internal/text"
)

const maxNameLength = 200

// BuildDisplayName returns the default public name: the first name and the surname's initial.
func BuildDisplayName(fullName string) string {
	words := strings.Fields(fullName)
	if len(words) < 2 {
		return fullName
	}
	surname := []rune(words[len(words)-1])
	return words[0] + " " + string(surname[0]) + "."
}

// ConvertToOrdinaryCase rewrites each upper-case word of fullName: OZOLA-KĻAVIŅA becomes Ozola-Kļaviņa.
// A word that has a lower-case letter, such as McDonald, is already as its owner writes it.
func ConvertToOrdinaryCase(fullName string) string {
	words := strings.Fields(fullName)
	for index, word := range words {
		if !strings.ContainsFunc(word, unicode.IsLower) {
			words[index] = lowerNonInitialLetters(word)
		}
	}
	return strings.Join(words, " ")
}

func lowerNonInitialLetters(word string) string {
	characters := []rune(word)
	for index := 1; index < len(characters); index++ {
		if unicode.In(characters[index-1], unicode.Letter, unicode.Mark) {
			characters[index] = unicode.ToLower(characters[index])
		}
	}
	return string(characters)
}

// parseName normalizes a name from a provider. Its errors never hold the name.
func parseName(value string) (string, error) {
	name := text.NormalizeLine(value)
	if !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl) {
		return "", errors.New("name holds invalid UTF-8 or a control character")
	}
	if length := utf8.RuneCountInString(name); length == 0 || length > maxNameLength {
		return "", fmt.Errorf("name has %d characters, expected 1 to %d", length, maxNameLength)
	}
	return name, nil
}
