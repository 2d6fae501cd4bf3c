package test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sheaf/server/api"
	"sheaf/server/internal/servertest"
)

// encodeUpload returns a MediaUpload form, with the file before the other fields, and its Content-Type.
func encodeUpload(t testing.TB, fields map[string]string, mimeType, content string) (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	file, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "../../name.bin")},
		"Content-Type":        {mimeType},
	})
	require.NoError(t, err)
	_, err = io.WriteString(file, content)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

func (d device) sendUpload(fields map[string]string, mimeType, content string) servertest.Response {
	body, contentType := encodeUpload(d.t, fields, mimeType, content)
	request := d.NewRequest(http.MethodPost, "/media", bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return d.SendRequest(request)
}

func (d device) uploadImage(content string) uuid.UUID {
	return servertest.Decode[api.StoredMedia](d.sendUpload(nil, "image/png", content)).ID
}

func listMediaFiles(t *testing.T, server *servertest.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Options.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadedFileDownloadsFromAnotherInstance(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	id := phone.uploadImage("pixels")

	response := server.StartInstance().SignIn(ownerEmail).Get("/media/" + id.String())

	assert.Equal(t, "pixels", string(response.Body))
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestRepeatedUploadChangesNothing(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	fields := map[string]string{"id": uuid.NewString()}
	first := servertest.Decode[api.StoredMedia](phone.sendUpload(fields, "image/png", "first"))

	second := servertest.Decode[api.StoredMedia](phone.sendUpload(fields, "audio/mp4", "the second"))

	assert.Equal(t, first, second)
	assert.Equal(t, "first", string(phone.Get("/media/"+fields["id"]).Body))
	assert.Len(t, listMediaFiles(t, server), 1)
}

func TestUploadWithIDOfAnotherAccountDoesNotOverwriteItsFile(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)
	id := phone.uploadImage("mine").String()

	device{server.SignUp(strangerEmail), t}.sendUpload(map[string]string{"id": id}, "image/png", "theirs").RequireStatus(http.StatusOK)

	assert.Equal(t, "mine", string(phone.Get("/media/"+id).Body))
}

func TestDownloadServesARange(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)
	request := phone.NewRequest(http.MethodGet, "/media/"+phone.uploadImage("0123456789").String(), nil)
	request.Header.Set("Range", "bytes=2-4")

	response := phone.SendRequest(request)

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "234", string(response.Body))
}

func TestMarkupIsDownloadedAsAnOpaqueAttachment(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	for _, mimeType := range []string{"text/html", "image/svg+xml"} {
		stored := servertest.Decode[api.StoredMedia](phone.sendUpload(map[string]string{"kind": "image"}, mimeType, "<script></script>"))

		assert.Subset(t, phone.Get("/media/"+stored.ID.String()).Header, http.Header{
			"Content-Type":           {"application/octet-stream"},
			"Content-Disposition":    {"attachment"},
			"X-Content-Type-Options": {"nosniff"},
		})
	}
}

func TestInvalidUploadNamesTheFieldAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	for _, field := range []string{"id", "kind"} {
		failure := phone.sendUpload(map[string]string{field: "../invalid"}, "image/png", "pixels").RequireError(http.StatusBadRequest, "invalid_request")
		assert.Equal(t, &field, failure.Field)
	}
	assert.Empty(t, listMediaFiles(t, server))
}

func TestUploadOfUnknownKindIsRefused(t *testing.T) {
	t.Parallel()
	_, phone := startWithDevice(t)

	phone.sendUpload(nil, "application/zip", "archive").RequireError(http.StatusBadRequest, "media_type_unsupported")
}

func TestUploadAbove200MBIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	t.Parallel()
	server, phone := startWithDevice(t)

	connection := startRawRequest(t, server, phone.NewRequest(http.MethodPost, "/media", nil), 201<<20, nil)

	assert.Contains(t, readRawResponse(t, connection), `"media_too_large"`)
}
