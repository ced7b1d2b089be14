package auth

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func FuzzParseEmail(f *testing.F) {
	for _, seed := range []string{" Ana@Example.com ", "Ana <ana@example.com>", "\"a b\"@example.com", "a@example.com\r\nBcc: b"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if address, err := parseEmail(input); err == nil {
			assert.False(t, strings.ContainsAny(address, "\x00\r\n <>"), "address %q is unsafe in an SMTP command", address)
			assert.Equal(t, address, lo.Must(parseEmail(address)))
		}
	})
}
