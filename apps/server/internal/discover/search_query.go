package discover

import (
	"strings"
	"unicode"

	"github.com/samber/lo"
)

const (
	quotationMarks = `"'“”„‘’«»「」`
	// leadingPunctuation includes "#" and "@", which stored tags and handles lack.
	leadingPunctuation  = quotationMarks + "([{¿¡#@"
	trailingPunctuation = quotationMarks + ")]}?!.,;:…？！。，、"
)

// normalizeSearchQuery removes the sentence punctuation around each word of query, and keeps the
// punctuation that is part of a word, as in "c++", "c#", "50%" and ".net". It drops a word that has
// only punctuation, such as a dash, unless query has no other word.
func normalizeSearchQuery(query string) string {
	words := lo.Map(strings.Fields(query), func(word string, _ int) string {
		return strings.TrimRight(strings.TrimLeft(word, leadingPunctuation), trailingPunctuation)
	})
	textWords := lo.Filter(words, func(word string, _ int) bool { return strings.TrimFunc(word, unicode.IsPunct) != "" })
	if len(textWords) == 0 {
		return strings.Join(words, " ")
	}
	return strings.Join(textWords, " ")
}
