package news

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"rosini.lv/server/internal/refusal"
)

const (
	maxPhotoMegapixels = 50
	minPhotoSide       = 200
	maxCoverSide       = 1600
	coverJPEGQuality   = 82
)

var photoFormats = []string{"jpeg", "png", "webp"}

// convertToCover returns photo as an upright JPEG of at most maxCoverSide pixels a side, with no metadata.
func convertToCover(photo []byte) ([]byte, error) {
	// The header is checked first, because a small file can declare a size that exhausts memory when decoded.
	header, format, err := image.DecodeConfig(bytes.NewReader(photo))
	switch {
	case err != nil || !slices.Contains(photoFormats, format):
		return nil, refusal.NewFieldError("image", "image_unreadable")
	case header.Width*header.Height > maxPhotoMegapixels*1_000_000:
		return nil, refusal.Fields{"image": {Code: "image_too_large", Data: map[string]any{"Limit": maxPhotoMegapixels}}}.ToError()
	case min(header.Width, header.Height) < minPhotoSide:
		return nil, refusal.Fields{"image": {Code: "image_too_small", Data: map[string]any{"Limit": minPhotoSide}}}.ToError()
	}
	decoded, err := imaging.Decode(bytes.NewReader(photo), imaging.AutoOrientation(true))
	if err != nil {
		return nil, refusal.NewFieldError("image", "image_unreadable")
	}

	resized := imaging.Fit(decoded, maxCoverSide, maxCoverSide, imaging.CatmullRom)
	// JPEG has no transparency, which would otherwise turn black.
	opaque := imaging.OverlayCenter(imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White), resized, 1)
	var cover bytes.Buffer
	if err := imaging.Encode(&cover, opaque, imaging.JPEG, imaging.JPEGQuality(coverJPEGQuality)); err != nil {
		return nil, fmt.Errorf("encode cover: %w", err)
	}
	return cover.Bytes(), nil
}
