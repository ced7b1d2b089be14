package contribution

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
	"goodturn/server/internal/textinput"
)

// maxURLLength repeats the contract's limit, which adding a scheme can exceed.
const maxURLLength = 2000

var schemePattern = regexp.MustCompile(`^[A-Za-z][A-Za-z0-9+.-]*://`)

func (r *revision) applyURL(input *string) error {
	if input == nil {
		return nil
	}
	if r.URL = textinput.TrimOptional(input); r.URL == nil {
		return nil
	}
	normalizedURL, isValid := normalizeURL(*r.URL)
	if !isValid {
		return apperror.NewInvalidField("url", api.FieldErrorCodeInvalid)
	}
	if utf8.RuneCountInString(normalizedURL) > maxURLLength {
		return apperror.NewFieldLimit("url", api.FieldErrorCodeTooLong, maxURLLength)
	}
	r.URL = &normalizedURL
	return nil
}

// normalizeURL lower-cases the scheme, or adds https before a dotted host name, and keeps the rest as
// typed. It reports false unless the result is an http or https URL with no user information, which
// could disguise the host.
func normalizeURL(input string) (string, bool) {
	scheme := schemePattern.FindString(input)
	normalizedURL := strings.ToLower(scheme) + input[len(scheme):]
	if scheme == "" {
		normalizedURL = "https://" + strings.TrimPrefix(input, "//")
	}
	parsed, err := url.Parse(normalizedURL)
	if err != nil || parsed.User != nil || strings.ContainsFunc(input, unicode.IsSpace) {
		return "", false
	}
	isHTTP := parsed.Scheme == "http" || parsed.Scheme == "https"
	hostname := strings.Trim(parsed.Hostname(), ".")
	hasHost := strings.Contains(hostname, ".") || (scheme != "" && hostname != "")
	return normalizedURL, isHTTP && hasHost
}
