package media

import (
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
	"github.com/samber/lo"
)

const (
	// maxBoxCount bounds the work for one file. A phone's recording has fewer than 100 boxes in the
	// containers that are parsed.
	maxBoxCount = 10_000
	// maxHeaderBoxBytes bounds the boxes that are read into memory.
	maxHeaderBoxBytes = 4096
)

// containerPath is the chain of container boxes that boxParser descends.
var containerPath = []string{"moov", "trak", "mdia"}

// box is a box of an MP4 or MOV file. Only the boxes on containerPath have children.
type box struct {
	mp4.BoxInfo
	children []box
}

// findChild returns the first child of the type, or a zero box.
func (b box) findChild(boxType string) box {
	return lo.FirstOrEmpty(b.listChildren(boxType))
}

func (b box) listChildren(boxTypes ...string) []box {
	return lo.Filter(b.children, func(child box, _ int) bool { return slices.Contains(boxTypes, child.Type.String()) })
}

// readPayload decodes the box into payload. It refuses a zero box as missing.
func (b box) readPayload(file io.ReadSeeker, payload mp4.IBox) error {
	refusal := newCorruptError("box " + payload.GetType().String() + " is missing or invalid")
	if b.Size == 0 || b.Size > maxHeaderBoxBytes {
		return refusal
	}
	if _, err := b.SeekToPayload(file); err != nil {
		return fmt.Errorf("seek to box at offset %d: %w", b.Offset, err)
	}
	if _, err := mp4.Unmarshal(file, b.Size-b.HeaderSize, payload, b.Context); err != nil {
		return errors.Join(refusal, err)
	}
	return nil
}

// boxParser reads box headers. Unlike mp4.ReadBoxStructure, it bounds the number of boxes and refuses
// a top-level box that ends after the file does.
type boxParser struct {
	file     io.ReadSeeker
	boxCount int
}

// parseBoxTree returns a root whose children are the file's top-level boxes.
func parseBoxTree(file io.ReadSeeker) (box, error) {
	fileSize, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return box{}, fmt.Errorf("read size of upload: %w", err)
	}
	parser := boxParser{file: file}
	children, err := parser.parseBoxes(0, uint64(fileSize), 0)
	return box{children: children}, err
}

func (p *boxParser) parseBoxes(offset, endOffset uint64, depth int) ([]box, error) {
	var boxes []box
	// A MOV container may end with padding that is shorter than a header.
	for endOffset-offset >= mp4.SmallHeaderSize {
		current, err := p.parseHeader(offset, endOffset)
		if err != nil {
			return nil, err
		}
		if depth < len(containerPath) && current.Type.String() == containerPath[depth] {
			current.children, err = p.parseBoxes(offset+current.HeaderSize, offset+current.Size, depth+1)
			if err != nil {
				return nil, err
			}
		}
		boxes = append(boxes, current)
		offset += current.Size
	}
	return boxes, nil
}

func (p *boxParser) parseHeader(offset, endOffset uint64) (box, error) {
	if p.boxCount++; p.boxCount > maxBoxCount {
		return box{}, newUnsupportedError(fmt.Sprintf("the video has more than %d boxes", maxBoxCount))
	}
	if _, err := p.file.Seek(int64(offset), io.SeekStart); err != nil {
		return box{}, fmt.Errorf("seek to box at offset %d: %w", offset, err)
	}
	header, err := mp4.ReadBoxInfo(p.file)
	if err != nil || header.Size < header.HeaderSize || header.Size > endOffset-offset {
		return box{}, errors.Join(newCorruptError(fmt.Sprintf("the box at offset %d is truncated", offset)), err)
	}
	return box{BoxInfo: *header}, nil
}
