package news_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	_ "gocloud.dev/blob/s3blob"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/internal/httpapi"
)

func encodePhoto(t *testing.T, width, height int, format imaging.Format) []byte {
	t.Helper()
	var photo bytes.Buffer
	require.NoError(t, imaging.Encode(&photo, imaging.New(width, height, color.Transparent), format))
	return photo.Bytes()
}

// addEXIF inserts a segment that says "rotate 90° clockwise", followed by comment, after the JPEG's start marker.
func addEXIF(photo []byte, comment string) []byte {
	payload := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + comment)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(photo[:2], segmentHeader, payload, photo[2:])
}

// declareSize overwrites the dimensions in the JPEG's frame header.
func declareSize(photo []byte, side uint16) []byte {
	dimensions := photo[bytes.Index(photo, []byte{0xff, 0xc0})+5:]
	binary.BigEndian.PutUint16(dimensions, side)
	binary.BigEndian.PutUint16(dimensions[2:], side)
	return photo
}

func uploadPhoto(t *testing.T, server *apitest.Server, photo []byte) apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("image", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(photo)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return server.SignInModerator().WithHeader("Content-Type", form.FormDataContentType()).Post("/moderation/news/images", body.Bytes())
}

func storePhoto(t *testing.T, server *apitest.Server, photo []byte) uuid.UUID {
	t.Helper()
	return apitest.DecodeBody[httpapi.UploadNewsImage201JSONResponse](uploadPhoto(t, server, photo), http.StatusCreated).ImageID
}

func downloadCover(server *apitest.Server, imageID uuid.UUID) apitest.Response {
	return server.NewVisitor().Get("/news/images/" + imageID.String())
}

func decodeCover(t *testing.T, server *apitest.Server, imageID uuid.UUID) image.Image {
	t.Helper()
	cover, err := imaging.Decode(bytes.NewReader(downloadCover(server, imageID).RequireStatus(http.StatusOK).Body))
	require.NoError(t, err)
	return cover
}

func TestUploadNewsImage_ScalesDown(t *testing.T) {
	server := apitest.NewServer(t)

	imageID := storePhoto(t, server, encodePhoto(t, 2000, 250, imaging.JPEG))

	assert.Equal(t, image.Pt(1600, 200), decodeCover(t, server, imageID).Bounds().Size())
}

func TestUploadNewsImage_AppliesOrientation(t *testing.T) {
	server := apitest.NewServer(t)

	imageID := storePhoto(t, server, addEXIF(encodePhoto(t, 400, 200, imaging.JPEG), ""))

	assert.Equal(t, image.Pt(200, 400), decodeCover(t, server, imageID).Bounds().Size())
}

func TestUploadNewsImage_StripsMetadata(t *testing.T) {
	server := apitest.NewServer(t)

	imageID := storePhoto(t, server, addEXIF(encodePhoto(t, 400, 200, imaging.JPEG), "home address"))

	assert.NotContains(t, string(downloadCover(server, imageID).RequireStatus(http.StatusOK).Body), "home address")
}

func TestUploadNewsImage_TurnsTransparencyWhite(t *testing.T) {
	server := apitest.NewServer(t)

	imageID := storePhoto(t, server, encodePhoto(t, 200, 200, imaging.PNG))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeCover(t, server, imageID).At(0, 0)))
}

func TestUploadNewsImage_NamesTheCauseOfRefusal(t *testing.T) {
	server := apitest.NewServer(t)
	truncatedPhoto := encodePhoto(t, 400, 400, imaging.JPEG)[:700]

	for name, testCase := range map[string]struct {
		photo           []byte
		expectedMessage string
	}{
		"not an image":    {[]byte("<svg></svg>"), "Choose a JPEG, PNG or WebP photo"},
		"another format":  {encodePhoto(t, 200, 200, imaging.BMP), "Choose a JPEG, PNG or WebP photo"},
		"truncated":       {truncatedPhoto, "Choose a JPEG, PNG or WebP photo"},
		"too small":       {encodePhoto(t, 400, 199, imaging.JPEG), "The photo must be at least 200 pixels wide and high"},
		"too many pixels": {declareSize(encodePhoto(t, 200, 200, imaging.JPEG), 60_000), "The photo has more than 50 megapixels"},
	} {
		refusal := uploadPhoto(t, server, testCase.photo).RequireRefusal(http.StatusUnprocessableEntity, "validation_failed")
		assert.Equal(t, testCase.expectedMessage, (*refusal.Fields)["image"], name)
	}
}

func TestUploadNewsImage_StoresInS3Bucket(t *testing.T) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("covers"))
	s3Server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(s3Server.Close)
	t.Setenv("AWS_ACCESS_KEY_ID", "test")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "test")
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
	server := apitest.NewServer(t, apitest.WithSetting("BUCKET_URL", "s3://covers?region=test&use_path_style=true&endpoint="+s3Server.URL))

	imageID := storePhoto(t, server, encodePhoto(t, 200, 200, imaging.JPEG))

	_, err := backend.HeadObject("covers", "news/"+imageID.String()+".jpg")
	assert.NoError(t, err)
	assert.Equal(t, image.Pt(200, 200), decodeCover(t, server, imageID).Bounds().Size())
}

func TestDeleteUnusedImages_KeepsOnlyCoversInUse(t *testing.T) {
	server := apitest.NewServer(t)
	photo := encodePhoto(t, 200, 200, imaging.JPEG)
	usedID, unusedID := storePhoto(t, server, photo), storePhoto(t, server, photo)
	publishItem(server, apitest.JSON{"title": "Ziņa", "body": "Teksts", "image_id": usedID})
	server.Clock.AdvanceBy(25 * time.Hour)

	server.RunScheduledTasks()

	downloadCover(server, usedID).RequireStatus(http.StatusOK)
	downloadCover(server, unusedID).RequireRefusal(http.StatusNotFound, "not_found")
}
