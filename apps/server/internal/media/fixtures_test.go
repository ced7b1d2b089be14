package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"image/png"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/abema/go-mp4"
	"github.com/samber/lo"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apptest"
)

const (
	locationText = "+48.8577+002.2950/"
	sampleData   = "encoded video samples"
)

func uploadFile(t *testing.T, uploader *apptest.User, content []byte) api.Media {
	t.Helper()
	response := uploader.SendUpload(content, api.UploadMediaParams{})
	apptest.RequireSuccess(t, response)
	return *response.JSON201
}

func countObjects(server *apptest.Server) int {
	return len(lo.Must(os.ReadDir(server.Objects.Directory)))
}

func encodeBigEndian(values ...any) []byte {
	var encoded []byte
	for _, value := range values {
		encoded = lo.Must(binary.Append(encoded, binary.BigEndian, value))
	}
	return encoded
}

// encodeJPEGWithEXIF returns a JPEG file with an orientation tag and a GPS directory that holds locationText.
func encodeJPEGWithEXIF(source image.Image, orientation uint16) []byte {
	type directoryEntry struct {
		Tag, Type    uint16
		Count, Value uint32
	}
	const gpsDirectoryOffset, locationOffset = 38, 56
	exif := encodeBigEndian(
		[]byte("Exif\x00\x00MM\x00\x2a"), uint32(8),
		uint16(2),
		directoryEntry{Tag: 0x0112, Type: 3, Count: 1, Value: uint32(orientation) << 16},
		directoryEntry{Tag: 0x8825, Type: 4, Count: 1, Value: gpsDirectoryOffset},
		uint32(0),
		uint16(1),
		directoryEntry{Tag: 0x001c, Type: 7, Count: uint32(len(locationText)), Value: locationOffset},
		uint32(0),
		[]byte(locationText))

	var encoded bytes.Buffer
	lo.Must0(jpeg.Encode(&encoded, source, nil))
	return encodeBigEndian(encoded.Next(2), uint16(0xffe1), uint16(len(exif)+2), exif, encoded.Bytes())
}

func encodePNG(source image.Image) []byte {
	var encoded bytes.Buffer
	lo.Must0(png.Encode(&encoded, source))
	return encoded.Bytes()
}

// encodePNGHeader returns a PNG file that declares its dimensions and has no pixel data.
func encodePNGHeader(width, height uint32) []byte {
	chunk := encodeBigEndian([]byte("IHDR"), width, height, []byte{8, 0, 0, 0, 0})
	return encodeBigEndian([]byte("\x89PNG\r\n\x1a\n"), uint32(len(chunk)-4), chunk, crc32.ChecksumIEEE(chunk))
}

type videoOptions struct {
	brand       string
	handlerType string
	duration    time.Duration
	matrix      [9]int32
}

// encodeVideo returns the boxes of a 1920×1080 video, with locationText everywhere that cameras write it.
func encodeVideo(overrides ...func(*videoOptions)) []byte {
	options := videoOptions{
		brand: "isom", handlerType: "vide", duration: 12 * time.Second, matrix: [9]int32{0: 1 << 16, 4: 1 << 16, 8: 1 << 30},
	}
	for _, override := range overrides {
		override(&options)
	}
	location := []byte(locationText)
	return slices.Concat(
		encodeBox("ftyp", []byte(options.brand), make([]byte, 4)),
		encodeBox("uuid", make([]byte, 16), location),
		encodeBox("mdat", []byte(sampleData)),
		encodeBox("moov",
			marshalBox(&mp4.Mvhd{Timescale: 1000, DurationV0: uint32(options.duration.Milliseconds())}),
			encodeBox("trak",
				marshalBox(&mp4.Tkhd{Width: 1920 << 16, Height: 1080 << 16, Matrix: options.matrix}),
				encodeBox("mdia", marshalBox(&mp4.Hdlr{HandlerType: [4]byte([]byte(options.handlerType))})),
				encodeBox("udta", encodeBox("loci", location))),
			encodeBox("udta", encodeBox("\xa9xyz", location)),
			encodeBox("meta", encodeBox("ilst", location))))
}

func withDuration(duration time.Duration) func(*videoOptions) {
	return func(options *videoOptions) { options.duration = duration }
}

func encodeBox(boxType string, contents ...[]byte) []byte {
	payload := slices.Concat(contents...)
	return encodeBigEndian(uint32(mp4.SmallHeaderSize+len(payload)), []byte(boxType), payload)
}

func marshalBox(box mp4.IBox) []byte {
	var payload bytes.Buffer
	lo.Must(mp4.Marshal(&payload, box, mp4.Context{}))
	return encodeBox(box.GetType().String(), payload.Bytes())
}
