package media

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"

	"sheaf/server/internal/apperror"
)

// MaxFileBytes is the size limit of one file.
const MaxFileBytes = 200 << 20

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// ErrTooLarge reports a file above MaxFileBytes.
var ErrTooLarge = apperror.New(apperror.TooLarge, "media_too_large", "This file is too large. The limit is 200 MB.").WithField("file")

var errStorageFull = apperror.New(apperror.StorageFull, "storage_full",
	"The server has no room for this file. It stays on this device until it can be uploaded.")

type writableFile interface {
	io.WriteCloser
	Sync() error
}

func createDiskFile(path string) (writableFile, error) {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return nil, err
	}
	return os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
}

// writeFile streams content to path and flushes it to the disk. After an error, the caller removes the file.
func (s *Store) writeFile(path string, content io.Reader) (byteCount int64, err error) {
	file, err := s.createFile(path)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	byteCount, err = io.Copy(file, io.LimitReader(content, s.maxFileBytes+1))
	if err != nil {
		return 0, err
	}
	if byteCount > s.maxFileBytes {
		return 0, ErrTooLarge
	}
	return byteCount, errors.Join(file.Sync(), syncDirectory(filepath.Dir(path)))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// describeUploadError distinguishes failures of the disk, which are *fs.PathError, from failures to read the request.
func describeUploadError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return errStorageFull.WithCause(err)
	}
	_, isDiskError := errors.AsType[*fs.PathError](err)
	_, isDescribed := errors.AsType[*apperror.Error](err)
	if isDiskError || isDescribed {
		return err
	}
	return apperror.NewInvalidRequest("body", "the upload is incomplete or malformed").WithCause(err)
}
