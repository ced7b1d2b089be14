package media

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"os"

	"goodturn/server/internal/api"
	"goodturn/server/internal/apperror"
)

// spoolUpload streams the form's file field into file and returns its format. It stops reading at the
// format's size limit.
func spoolUpload(form *multipart.Reader, file *os.File) (fileFormat, error) {
	part, err := findFilePart(form)
	if err != nil {
		return fileFormat{}, err
	}
	content := bufio.NewReader(part)
	signature, err := content.Peek(signatureLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return fileFormat{}, convertSpoolError(err)
	}
	format, err := detectFormat(signature)
	if err != nil {
		return fileFormat{}, err
	}

	byteCount, err := io.Copy(file, io.LimitReader(content, format.maxBytes+1))
	if err != nil {
		return fileFormat{}, convertSpoolError(err)
	}
	if byteCount > format.maxBytes {
		return fileFormat{}, newLimitError(apperror.TooLarge, api.ErrorCodePayloadTooLarge, int(format.maxBytes), "bytes")
	}
	return format, rewindFile(file)
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, errors.Join(apperror.NewInvalidField("file", api.FieldErrorCodeRequired), err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// convertSpoolError separates a failed write to the temporary file from a failed read of the request.
func convertSpoolError(err error) error {
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return fmt.Errorf("spool upload: %w", err)
	}
	return errors.Join(newCorruptError("the request body ends before the file does"), err)
}

func rewindFile(file io.Seeker) error {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind upload: %w", err)
	}
	return nil
}
