package identity

import "strings"

// BuildDisplayName returns the default public name: the first name and the surname's initial.
func BuildDisplayName(fullName string) string {
	words := strings.Fields(fullName)
	if len(words) < 2 {
		return fullName
	}
	surname := []rune(words[len(words)-1])
	return words[0] + " " + string(surname[0]) + "."
}
