package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/apperror"
	"goodturn/server/internal/textinput"
)

func TestNormalizeTagReturnsCanonicalForm(t *testing.T) {
	for input, expected := range map[string]string{
		" #Retrofit ":  "retrofit",
		"C++":          "c++",
		"c#":           "c#",
		"disen\u0303o": "diseño",
		"heat   pumps": "heat pumps",
	} {
		assert.Equal(t, expected, textinput.NormalizeTag(input))
	}
}

func TestNormalizeTagsDropsEmptyAndRepeatedTags(t *testing.T) {
	assert.Equal(t, []string{"solar", "go"}, textinput.NormalizeTags([]string{"Solar", "#", "#solar", "go"}))
}

func TestTrimRequiredRefusesWhiteSpace(t *testing.T) {
	_, err := textinput.TrimRequired("body", " \n\t")

	assert.True(t, apperror.IsKind(err, apperror.Invalid))
}

func TestInvisibleCharactersCountAsBlank(t *testing.T) {
	for _, input := range []string{"\u200b", "\ufeff \u2060", "\u3164"} {
		_, err := textinput.TrimRequired("displayName", input)

		assert.True(t, apperror.IsKind(err, apperror.Invalid), "%+q", input)
		assert.Nil(t, textinput.TrimOptional(&input), "%+q", input)
		assert.Empty(t, textinput.NormalizeTags([]string{input}), "%+q", input)
	}
}

// A stored tag is normalized again when the app sends it back as a filter.
func FuzzNormalizeTagIsIdempotent(f *testing.F) {
	for _, seed := range []string{" #Retrofit ", "c#", "disen\u0303o", "# #go", "İ", "J\u030c"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		tag := textinput.NormalizeTag(input)
		assert.Equal(t, tag, textinput.NormalizeTag(tag))
	})
}
