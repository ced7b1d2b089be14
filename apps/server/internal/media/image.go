package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

const (
	maxImagePixels = 60_000_000
	// maxImageEdge is JPEG's own limit. The resampler's weight table grows with the longer edge.
	maxImageEdge = 65_535
	// maxConcurrentDecodes bounds CPU use when the images are small.
	maxConcurrentDecodes = 4
	jpegQuality          = 85
)

// maxEdgeByVariant is the longer edge of each variant, in pixels. A smaller image is not enlarged.
var maxEdgeByVariant = map[api.MediaVariant]int{
	api.MediaVariantFull:      2560,
	api.MediaVariantMedium:    1280,
	api.MediaVariantThumbnail: 400,
}

// processImage applies the EXIF orientation and encodes the variants. Encoding writes pixels only,
// which removes all metadata.
func (s *Service) processImage(ctx context.Context, file io.ReadSeeker) (processedFile, error) {
	pixelCount, err := readPixelCount(file)
	if err != nil {
		return processedFile{}, err
	}
	weight := max(pixelCount, maxImagePixels/maxConcurrentDecodes)
	if err := s.pixelSemaphore.Acquire(ctx, weight); err != nil {
		return processedFile{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer s.pixelSemaphore.Release(weight)

	decoded, err := imaging.Decode(file, imaging.AutoOrientation(true))
	if err != nil {
		return processedFile{}, errors.Join(newCorruptError("the image data cannot be decoded"), err)
	}
	return encodeVariants(decoded)
}

// readPixelCount checks the declared dimensions, by which a decoder allocates, and rewinds file.
func readPixelCount(file io.ReadSeeker) (int64, error) {
	header, _, err := image.DecodeConfig(file)
	if err != nil || header.Width == 0 || header.Height == 0 {
		return 0, errors.Join(newCorruptError("the image header is invalid"), err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxImagePixels {
		return 0, newLimitError(apperror.Invalid, api.ErrorCodeTooManyPixels, maxImagePixels, "pixels")
	}
	if max(header.Width, header.Height) > maxImageEdge {
		return 0, newLimitError(apperror.Invalid, api.ErrorCodeTooManyPixels, maxImageEdge, "pixels on one edge")
	}
	return pixelCount, rewindFile(file)
}

// encodeVariants writes JPEG, or PNG if the image has transparency.
func encodeVariants(decoded image.Image) (processedFile, error) {
	fullImage := resizeImage(decoded, api.MediaVariantFull)
	format, contentType := imaging.JPEG, "image/jpeg"
	if !fullImage.Opaque() {
		format, contentType = imaging.PNG, "image/png"
	}

	variants := map[api.MediaVariant]io.ReadSeeker{}
	for _, variant := range variantsByKind[api.MediaKindImage] {
		var encoded bytes.Buffer
		err := imaging.Encode(&encoded, resizeImage(fullImage, variant), format, imaging.JPEGQuality(jpegQuality))
		if err != nil {
			return processedFile{}, fmt.Errorf("encode variant %s: %w", variant, err)
		}
		variants[variant] = bytes.NewReader(encoded.Bytes())
	}
	return processedFile{
		kind:        api.MediaKindImage,
		contentType: contentType,
		width:       fullImage.Rect.Dx(),
		height:      fullImage.Rect.Dy(),
		variants:    variants,
	}, nil
}

func resizeImage(source image.Image, variant api.MediaVariant) *image.NRGBA {
	maxEdge := maxEdgeByVariant[variant]
	return imaging.Fit(source, maxEdge, maxEdge, imaging.CatmullRom)
}
