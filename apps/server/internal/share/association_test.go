package share_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"goodturn/server/internal/app"
	"goodturn/server/internal/apptest"
)

const (
	appleAssociationPath   = "/.well-known/apple-app-site-association"
	androidAssociationPath = "/.well-known/assetlinks.json"
	fingerprint            = "14:6D:E9:83:C5:73:06:50:D8:EE:B9:95:2F:34:FC:64:16:A0:83:42:E6:1D:BE:A8:8A:04:96:B2:3F:CF:44:E5"
)

func configureApps(dependencies *app.Dependencies) {
	dependencies.Config.Apps.AppleTeamID = "ABCDE12345"
	dependencies.Config.Apps.AndroidFingerprints = []string{fingerprint}
}

func TestAppleAssociationListsLinksAndCredentials(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t, configureApps).FetchPath(appleAssociationPath)

	assert.Contains(t, response.Header.Get("Content-Type"), "application/json")
	assert.JSONEq(t, `{
		"applinks": {"details": [{"appIDs": ["ABCDE12345.app.goodturn"], "components": [{"/": "/c/*"}, {"/": "/u/*"}, {"/": "/g/*"}, {"/": "/l/*"}]}]},
		"webcredentials": {"apps": ["ABCDE12345.app.goodturn"]}
	}`, string(response.GetBody()))
}

func TestAndroidAssociationListsLinksAndCredentials(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t, configureApps).FetchPath(androidAssociationPath)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {"namespace": "android_app", "package_name": "app.goodturn", "sha256_cert_fingerprints": ["`+fingerprint+`"]}
	}]`, string(response.GetBody()))
}

func TestAssociationsNameNoAppUntilConfigured(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, path := range []string{appleAssociationPath, androidAssociationPath} {
		response := server.FetchPath(path)

		apptest.RequireSuccess(t, response)
		assert.NotContains(t, string(response.GetBody()), "app.goodturn")
	}
}
