// Package textinput normalizes text that users type. The contract enforces maximum lengths.
package textinput

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

// TrimRequired trims value and refuses it, naming field, if it is blank.
func TrimRequired(field, value string) (string, error) {
	if isBlank(value) {
		return "", apperror.NewInvalidField(field, api.FieldErrorCodeRequired)
	}
	return strings.TrimSpace(value), nil
}

// TrimOptional trims value and returns nil if it is absent or blank.
func TrimOptional(value *string) *string {
	if value == nil || isBlank(*value) {
		return nil
	}
	return new(strings.TrimSpace(*value))
}

// NormalizeTag strips a leading "#", collapses white space, lower-cases and applies NFC.
func NormalizeTag(tag string) string {
	collapsed := strings.Join(strings.Fields(tag), " ")
	return norm.NFC.String(strings.ToLower(strings.TrimLeft(collapsed, "# ")))
}

// NormalizeTags normalizes each tag and drops blank and repeated ones. It never returns nil.
func NormalizeTags(tags []string) []string {
	normalizedTags := make([]string, 0, len(tags))
	for _, tag := range tags {
		tag = NormalizeTag(tag)
		if !isBlank(tag) && !slices.Contains(normalizedTags, tag) {
			normalizedTags = append(normalizedTags, tag)
		}
	}
	return normalizedTags
}

// NormalizeEmail trims address and lower-cases it.
func NormalizeEmail(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

// NormalizeHandle trims handle, strips a leading "@" and lower-cases it.
func NormalizeHandle(handle string) string {
	return strings.ToLower(strings.TrimPrefix(strings.TrimSpace(handle), "@"))
}

// isBlank reports whether text has only white space and invisible characters, such as U+200B.
func isBlank(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
	})
}
