package sharepage_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rosini.lv/server/dev/apitest"
	"rosini.lv/server/dev/fixtures"
)

func downloadImage(server *apitest.Server, initiativeID uuid.UUID, language string) []byte {
	return server.NewVisitor().Get("/i/" + initiativeID.String() + "/image.png?lang=" + language).RequireStatus(http.StatusOK).Body
}

func TestGetShareImage_HasOpenGraphSize(t *testing.T) {
	server := apitest.NewServer(t)

	decoded, err := png.Decode(bytes.NewReader(downloadImage(server, server.CreateInitiative(fixtures.Initiative{}), "lv")))

	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, 1200, 630), decoded.Bounds())
}

func TestGetShareImage_IsWhiteOnCarmine(t *testing.T) {
	server := apitest.NewServer(t)

	decoded, err := png.Decode(bytes.NewReader(downloadImage(server, server.CreateInitiative(fixtures.Initiative{}), "lv")))

	require.NoError(t, err)
	assert.Equal(t, color.RGBA{R: 0x9E, G: 0x30, B: 0x39, A: 0xFF}, decoded.At(0, 0))
	assert.Equal(t, color.RGBA{R: 0xFF, G: 0xFF, B: 0xFF, A: 0xFF}, decoded.At(96, 84), "the centre of the logo")
}

func TestGetShareImage_IsCachedWhileCountChanges(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	firstImage := downloadImage(server, initiativeID, "lv")
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)

	assert.True(t, bytes.Equal(firstImage, downloadImage(server, initiativeID, "lv")))
}

func TestGetShareImage_ShowsNewCountAfterAMinute(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	firstImage := downloadImage(server, initiativeID, "lv")
	server.SignInCitizen().SignInitiative(initiativeID).RequireStatus(http.StatusCreated)
	server.Clock.AdvanceBy(time.Minute)

	assert.False(t, bytes.Equal(firstImage, downloadImage(server, initiativeID, "lv")))
}

func TestGetShareImage_DiffersByLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})

	assert.False(t, bytes.Equal(downloadImage(server, initiativeID, "lv"), downloadImage(server, initiativeID, "en")))
}

func TestGetShareImage_LeavesCacheUnusedAfterRemoval(t *testing.T) {
	server := apitest.NewServer(t)
	initiativeID := server.CreateInitiative(fixtures.Initiative{})
	downloadImage(server, initiativeID, "lv")
	server.ExecuteSQL("UPDATE initiatives SET status = 'removed'")

	server.NewVisitor().Get("/i/"+initiativeID.String()+"/image.png?lang=lv").RequireRefusal(http.StatusNotFound, "not_found")
}
