package user

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParseHandle(f *testing.F) {
	for _, seed := range []string{"Ana_Build", " @ana ", "ab", "ana\n", "İstanbul"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if handle, err := parseHandle(input); err == nil {
			assert.Regexp(t, `^[a-z0-9_]{3,20}$`, handle)
		}
	})
}
