package share

// BuildAppleAssociation returns the apple-app-site-association document, which enables universal links
// and passkeys. It names no app while APPLE_TEAM_ID is unset.
func (s *Service) BuildAppleAssociation() map[string]any {
	appIDs := []string{}
	if apps := s.settings.Apps; apps.AppleTeamID != "" {
		appIDs = append(appIDs, apps.AppleTeamID+"."+apps.IOSBundleID)
	}
	components := []map[string]string{
		{"/": contributionPathPrefix + "*"},
		{"/": profilePathPrefix + "*"},
		{"/": communityPathPrefix + "*"},
		{"/": liveSessionPathPrefix + "*"},
	}
	return map[string]any{
		"applinks":       map[string]any{"details": []map[string]any{{"appIDs": appIDs, "components": components}}},
		"webcredentials": map[string]any{"apps": appIDs},
	}
}

// BuildAndroidAssociation returns the statements of assetlinks.json, which enable App Links and
// passkeys. There are none while ANDROID_CERTIFICATE_FINGERPRINTS is unset.
func (s *Service) BuildAndroidAssociation() []map[string]any {
	apps := s.settings.Apps
	if len(apps.AndroidFingerprints) == 0 {
		return []map[string]any{}
	}
	return []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             apps.AndroidPackageName,
			"sha256_cert_fingerprints": apps.AndroidFingerprints,
		},
	}}
}
