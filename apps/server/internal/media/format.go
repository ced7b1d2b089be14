package media

import (
	"net/http"
	"slices"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

const (
	maxImageBytes = 25 << 20
	maxVideoBytes = 500 << 20
	// signatureLength covers the longest signature that detectFormat compares.
	signatureLength = 16
)

// stillImageBrands are the HEIF and AVIF major brands. Those formats share MP4's container.
var stillImageBrands = []string{"heic", "heix", "hevc", "mif1", "msf1", "avif", "avis"}

type fileFormat struct {
	kind        api.MediaKind
	contentType string
	maxBytes    int64
}

// detectFormat identifies a file by its first bytes. The declared type and file name are ignored.
func detectFormat(signature []byte) (fileFormat, error) {
	switch contentType := http.DetectContentType(signature); contentType {
	case "image/jpeg", "image/png", "image/webp":
		return fileFormat{kind: api.MediaKindImage, contentType: contentType, maxBytes: maxImageBytes}, nil
	}
	if len(signature) >= signatureLength && string(signature[4:8]) == "ftyp" {
		switch brand := string(signature[8:12]); {
		case brand == "qt  ":
			return fileFormat{kind: api.MediaKindVideo, contentType: "video/quicktime", maxBytes: maxVideoBytes}, nil
		case !slices.Contains(stillImageBrands, brand):
			return fileFormat{kind: api.MediaKindVideo, contentType: "video/mp4", maxBytes: maxVideoBytes}, nil
		}
	}
	return fileFormat{}, newUnsupportedError("the format is not JPEG, PNG, WebP, MP4 or MOV")
}

func newUnsupportedError(cause string) error {
	return apperror.New(apperror.Invalid, api.ErrorCodeUnsupportedMedia, "field file is unsupported: %s", cause)
}

func newCorruptError(cause string) error {
	return apperror.New(apperror.Invalid, api.ErrorCodeCorruptMedia, "field file is corrupt: %s", cause)
}

// newLimitError reports a file that exceeds limit, which is measured in unit.
func newLimitError(kind apperror.Kind, code api.ErrorCode, limit int, unit string) error {
	refusal := apperror.New(kind, code, "field file exceeds %d %s", limit, unit)
	refusal.Fields = map[string]api.FieldError{"file": {Code: api.FieldErrorCodeTooLarge, Limit: &limit}}
	return refusal
}
