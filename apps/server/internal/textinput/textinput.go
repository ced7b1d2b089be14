// Package textinput normalizes text that users type. The contract enforces maximum lengths.
package textinput

import (
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

// TrimRequired trims value and refuses it, naming field, if nothing remains.
func TrimRequired(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.NewInvalidField(field, api.FieldErrorCodeRequired)
	}
	return trimmed, nil
}

// TrimOptional trims value and returns nil if it is absent or nothing remains.
func TrimOptional(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}

// NormalizeTag strips a leading "#", collapses white space, lower-cases and applies NFC.
func NormalizeTag(tag string) string {
	collapsed := strings.Join(strings.Fields(tag), " ")
	return norm.NFC.String(strings.ToLower(strings.TrimLeft(collapsed, "# ")))
}

// NormalizeTags normalizes each tag and drops empty and repeated ones. It never returns nil.
func NormalizeTags(tags []string) []string {
	normalizedTags := make([]string, 0, len(tags))
	for _, tag := range tags {
		tag = NormalizeTag(tag)
		if tag != "" && !slices.Contains(normalizedTags, tag) {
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
