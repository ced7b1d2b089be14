package objectstore

import (
	"fmt"
	"io"
)

// rangeReader makes a streamed object seekable. Seek sends no request; a Read at an offset other
// than the open body's replaces the body.
type rangeReader struct {
	size       int64
	offset     int64
	body       io.ReadCloser
	bodyOffset int64
	openBody   func(offset int64) (io.ReadCloser, error)
}

func (r *rangeReader) Read(buffer []byte) (int, error) {
	if r.offset >= r.size {
		return 0, io.EOF
	}
	if r.offset != r.bodyOffset {
		if err := r.replaceBody(); err != nil {
			return 0, err
		}
	}
	byteCount, err := r.body.Read(buffer)
	r.offset += int64(byteCount)
	r.bodyOffset = r.offset
	return byteCount, err
}

func (r *rangeReader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.size
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	r.offset = offset
	return offset, nil
}

func (r *rangeReader) Close() error {
	return r.body.Close()
}

func (r *rangeReader) replaceBody() error {
	body, err := r.openBody(r.offset)
	if err != nil {
		return err
	}
	previousBody := r.body
	r.body, r.bodyOffset = body, r.offset
	return previousBody.Close()
}
