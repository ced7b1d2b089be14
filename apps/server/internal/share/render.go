package share

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"github.com/samber/lo"
	"github.com/yuin/goldmark"
)

const appScheme = "goodturn"

//go:embed templates
var templateFiles embed.FS

var (
	contributionTemplate = parseTemplate("templates/contribution.gohtml")
	profileTemplate      = parseTemplate("templates/profile.gohtml")
	communityTemplate    = parseTemplate("templates/community.gohtml")
	liveSessionTemplate  = parseTemplate("templates/live_session.gohtml")
	notFoundTemplate     = parseTemplate("templates/not_found.gohtml")
)

// view is the data of layout.gohtml.
type view struct {
	BaseURL string
	Path    string
	// Type is the Open Graph object type.
	Type        string
	Title       string
	Description string
	ImagePath   string
	// Subject is the data of the page's content template.
	Subject any
}

func parseTemplate(contentPath string) *template.Template {
	functions := template.FuncMap{"buildAppURL": buildAppURL, "getInitial": getInitial, "renderMarkdown": renderMarkdown}
	return template.Must(template.New("layout.gohtml").Funcs(functions).
		ParseFS(templateFiles, "templates/layout.gohtml", "templates/style.css", contentPath))
}

func (s *Service) renderView(pageTemplate *template.Template, data view) ([]byte, error) {
	data.BaseURL = s.settings.PublicBaseURL
	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, data); err != nil {
		return nil, fmt.Errorf("render share page of type %s: %w", data.Type, err)
	}
	return html.Bytes(), nil
}

// buildAppURL maps /c/ID to goodturn://c/ID. html/template would drop an unknown scheme from a string.
func buildAppURL(path string) template.URL {
	return template.URL(appScheme + ":/" + (&url.URL{Path: path}).EscapedPath())
}

func getInitial(displayName string) string {
	return strings.ToUpper(lo.Substring(displayName, 0, 1))
}

// renderMarkdown returns safe HTML: goldmark's defaults omit raw HTML and script URLs.
func renderMarkdown(source string) (template.HTML, error) {
	var html strings.Builder
	err := goldmark.Convert([]byte(source), &html)
	return template.HTML(html.String()), err
}
