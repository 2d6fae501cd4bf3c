package media

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"time"

	"github.com/google/uuid"

	"sheaf/server/api"
	"sheaf/server/internal/apischema"
	"sheaf/server/internal/apperror"
)

const (
	// abandonedUploadDelay exceeds the timeout of an upload request.
	abandonedUploadDelay = 6 * time.Hour
	maxTextFieldBytes    = 256
)

var errUnsupportedType = apperror.New(apperror.Invalid, "media_type_unsupported",
	"Only images, audio, video and PDFs can be added.").WithField("kind")

// Upload stores the file of a MediaUpload form. If ownerID already has the form's id, it returns that file unchanged.
func (s *Store) Upload(ctx context.Context, ownerID uuid.UUID, form *multipart.Reader) (api.StoredMedia, error) {
	// The removal is registered first, so that a crash during the upload leaves no file behind permanently.
	storageKey := uuid.NewString()
	_, err := s.pool.Exec(ctx, `INSERT INTO media_removals (storage_key, due_at) VALUES ($1, now() + $2::interval)`, storageKey, abandonedUploadDelay)
	if err != nil {
		return api.StoredMedia{}, fmt.Errorf("register upload of ownerID %s: %w", ownerID, err)
	}
	upload, err := s.readForm(form, storageKey)
	if err != nil {
		return api.StoredMedia{}, errors.Join(describeUploadError(err), s.removeFile(context.WithoutCancel(ctx), storageKey))
	}

	tag, err := s.pool.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO media_files (owner_id, id, kind, storage_key, byte_count, mime_type)
			SELECT id, $2, $3, $4, $5, $6 FROM accounts WHERE id = $1
			ON CONFLICT DO NOTHING RETURNING storage_key
		)
		DELETE FROM media_removals WHERE storage_key = (SELECT storage_key FROM inserted)`,
		ownerID, upload.ID, upload.Kind, storageKey, upload.Bytes, upload.Mime)
	if err != nil {
		// The statement may have committed, so the file stays. Otherwise its removal is still registered.
		return api.StoredMedia{}, fmt.Errorf("store metadata of media id %s: %w", upload.ID, err)
	}
	if tag.RowsAffected() > 0 {
		return upload, nil
	}
	if err := s.removeFile(ctx, storageKey); err != nil {
		return api.StoredMedia{}, err
	}
	return s.getMetadata(ctx, ownerID, upload.ID)
}

// readForm writes the file part under storageKey. The parts can be in any order.
func (s *Store) readForm(form *multipart.Reader, storageKey string) (api.StoredMedia, error) {
	upload := api.StoredMedia{StorageKey: storageKey}
	fields := map[string]any{"id": uuid.NewString()}
	for {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // NextPart wraps io.EOF for a truncated form, and returns it bare for a complete one.
			break
		}
		if err != nil {
			return upload, err
		}
		switch name := part.FormName(); name {
		case "file":
			if fields[name] != nil {
				return upload, apperror.NewInvalidRequest(name, "expected one file")
			}
			fields[name], upload.Mime = part.FileName(), getSafeMIMEType(part.Header.Get("Content-Type"))
			upload.Bytes, err = s.writeFile(s.getPath(storageKey), part)
		case "id", "kind":
			var value []byte
			value, err = io.ReadAll(io.LimitReader(part, maxTextFieldBytes))
			fields[name] = string(value)
		}
		if err != nil {
			return upload, err
		}
	}
	if err := apischema.ValidateValue(apischema.GetSchema("MediaUpload"), fields, "body"); err != nil {
		return upload, err
	}
	declaredKind, _ := fields["kind"].(string)
	upload.ID, upload.Kind = uuid.MustParse(fields["id"].(string)), cmp.Or(api.MediaKind(declaredKind), getKind(upload.Mime))
	if upload.Kind == "" {
		return upload, errUnsupportedType
	}
	return upload, nil
}
