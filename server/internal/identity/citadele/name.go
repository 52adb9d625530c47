package citadele

import (
	_ "embed"
	"slices"
	"strings"

	"rosini.lv/server/internal/text"
)

// givenNameList is a model-written list of given names that are common in Latvia, in lower case.
//
//go:embed given_names.txt
var givenNameList string

var givenNames = strings.Fields(givenNameList)

// putGivenNamesFirst reorders a name that the bank wrote surname first, whose default display name would
// otherwise publish the surname. It keeps the order unless a comma or a known given name shows that it is reversed.
func putGivenNamesFirst(fullName string) string {
	if surname, rest, hasComma := strings.Cut(fullName, ","); hasComma {
		return text.NormalizeLine(rest + " " + surname)
	}
	words := strings.Fields(text.NormalizeLine(fullName))
	if len(words) < 2 || isGivenName(words[0]) || !isGivenName(words[len(words)-1]) {
		return fullName
	}
	givenNameIndex := slices.IndexFunc(words, isGivenName)
	return strings.Join(slices.Concat(words[givenNameIndex:], words[:givenNameIndex]), " ")
}

func isGivenName(word string) bool {
	firstPart, _, _ := strings.Cut(word, "-")
	return slices.Contains(givenNames, strings.ToLower(firstPart))
}
