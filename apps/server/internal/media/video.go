package media

import (
	"fmt"
	"io"
	"math"
	"os"
	"slices"

	"github.com/abema/go-mp4"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

const (
	maxVideoSeconds = 180
	// boxTypeOffset is the position of the type within a box header.
	boxTypeOffset   = 4
	eraseChunkBytes = 64 << 10
)

var (
	// playbackBoxTypes are the only top-level boxes that a player needs.
	playbackBoxTypes = []string{"ftyp", "moov", "mdat"}
	// metadataBoxTypes are the nested boxes that can hold a location, or a stale copy of one.
	metadataBoxTypes = []string{"udta", "meta", "uuid", "free", "skip"}
)

// processVideo reads the duration and dimensions, and erases the metadata boxes of file in place.
func processVideo(file *os.File, contentType string) (processedFile, error) {
	root, err := parseBoxTree(file)
	if err != nil {
		return processedFile{}, err
	}
	movie := root.findChild("moov")
	if len(root.listChildren("moof")) > 0 {
		return processedFile{}, newUnsupportedError("the video is fragmented, so its header lacks the duration")
	}
	durationSec, err := readDuration(file, movie)
	if err != nil {
		return processedFile{}, err
	}
	width, height, err := readDimensions(file, movie)
	if err != nil {
		return processedFile{}, err
	}
	for _, metadataBox := range listMetadataBoxes(root) {
		if err := eraseBox(file, metadataBox); err != nil {
			return processedFile{}, fmt.Errorf("erase box at offset %d: %w", metadataBox.Offset, err)
		}
	}
	return processedFile{
		kind:        api.MediaKindVideo,
		contentType: contentType,
		width:       width,
		height:      height,
		durationSec: &durationSec,
		variants:    map[api.MediaVariant]io.ReadSeeker{api.MediaVariantFull: file},
	}, rewindFile(file)
}

// readDuration rounds to the nearest second, because a camera that stops at maxVideoSeconds exceeds
// it by a few frames.
func readDuration(file io.ReadSeeker, movie box) (int, error) {
	var header mp4.Mvhd
	if err := movie.findChild("mvhd").readPayload(file, &header); err != nil {
		return 0, err
	}
	if header.Timescale == 0 || header.GetDuration() == 0 {
		return 0, newCorruptError("the video has no duration")
	}
	seconds := math.Round(float64(header.GetDuration()) / float64(header.Timescale))
	if seconds > maxVideoSeconds {
		return 0, newLimitError(apperror.Invalid, api.ErrorCodeVideoTooLong, maxVideoSeconds, "seconds")
	}
	return max(int(seconds), 1), nil
}

// readDimensions returns the displayed size of the first video track.
func readDimensions(file io.ReadSeeker, movie box) (width, height int, err error) {
	for _, track := range movie.listChildren("trak") {
		var handler mp4.Hdlr
		if err := track.findChild("mdia").findChild("hdlr").readPayload(file, &handler); err != nil {
			return 0, 0, err
		}
		var header mp4.Tkhd
		if err := track.findChild("tkhd").readPayload(file, &header); err != nil {
			return 0, 0, err
		}
		width, height = int(header.GetWidthInt()), int(header.GetHeightInt())
		if string(handler.HandlerType[:]) != "vide" || width == 0 || height == 0 {
			continue
		}
		// The matrix has a zero diagonal for a rotation of 90 or 270 degrees.
		if header.Matrix[0] == 0 && header.Matrix[4] == 0 {
			return height, width, nil
		}
		return width, height, nil
	}
	return 0, 0, newUnsupportedError("the file has no video track")
}

func listMetadataBoxes(root box) []box {
	var boxes []box
	for _, child := range root.children {
		if slices.Contains(playbackBoxTypes, child.Type.String()) {
			boxes = append(boxes, listNestedMetadataBoxes(child)...)
		} else {
			boxes = append(boxes, child)
		}
	}
	return boxes
}

func listNestedMetadataBoxes(container box) []box {
	boxes := container.listChildren(metadataBoxTypes...)
	for _, child := range container.children {
		boxes = append(boxes, listNestedMetadataBoxes(child)...)
	}
	return boxes
}

// eraseBox overwrites target with a zero-filled free box of the same size, which keeps the sample
// offsets valid.
func eraseBox(file io.WriterAt, target box) error {
	if _, err := file.WriteAt([]byte("free"), int64(target.Offset+boxTypeOffset)); err != nil {
		return err
	}
	zeros := make([]byte, min(target.Size, eraseChunkBytes))
	endOffset := target.Offset + target.Size
	for offset := target.Offset + target.HeaderSize; offset < endOffset; offset += eraseChunkBytes {
		if _, err := file.WriteAt(zeros[:min(endOffset-offset, eraseChunkBytes)], int64(offset)); err != nil {
			return err
		}
	}
	return nil
}
