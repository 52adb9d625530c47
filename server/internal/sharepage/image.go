package sharepage

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"

	"github.com/fogleman/gg"
	"golang.org/x/image/font"
	"golang.org/x/image/math/fixed"

	"rosini.lv/server/internal/initiative"
)

// The geometry of the image, in pixels.
const (
	imageWidth     = 1200
	imageHeight    = 630
	imageMargin    = 72
	contentWidth   = imageWidth - 2*imageMargin
	titleTop       = 140
	titleHeight    = 290
	progressTop    = 462
	progressHeight = 20
	countBaseline  = 562
	ornamentCell   = 126
)

// Everything is drawn in white, with some opacity, over carmine.
const (
	whiteColor = "#FFFFFF"
	trackColor = "#FFFFFF47"
)

var carmineColor = color.RGBA{R: 0x9E, G: 0x30, B: 0x39, A: 0xFF}

// starPoints is the outline of the Auseklis star in a 100×100 box.
var starPoints = []gg.Point{
	{X: 30, Y: 0}, {X: 50, Y: 20}, {X: 70, Y: 0}, {X: 70, Y: 30}, {X: 100, Y: 30}, {X: 80, Y: 50}, {X: 100, Y: 70}, {X: 70, Y: 70},
	{X: 70, Y: 100}, {X: 50, Y: 80}, {X: 30, Y: 100}, {X: 30, Y: 70}, {X: 0, Y: 70}, {X: 20, Y: 50}, {X: 0, Y: 30}, {X: 30, Y: 30},
}

// ornamentOpacities holds the opacity of each column of stars, from the right edge.
var ornamentOpacities = []float64{0.11, 0.085, 0.06, 0.04, 0.02}

// GetImage returns an initiative's 1200×630 preview as a PNG file. Its count is at most a minute old.
func (s *Service) GetImage(ctx context.Context, summary initiative.Summary, language string) ([]byte, error) {
	t := translator{language}
	now := s.clock.Now()
	text := t.describeSummary(summary, now)
	return s.images.getOrRender(ctx, imageKey{summary.ID, text}, summary.SignatureCount, now, func() ([]byte, error) {
		return renderImage(text, t.formatNumber(summary.SignatureCount), float64(summary.SignatureCount)/float64(summary.Threshold))
	})
}

func renderImage(text summaryText, count string, progress float64) ([]byte, error) {
	canvas := gg.NewContext(imageWidth, imageHeight)
	drawOrnament(canvas)

	canvas.SetHexColor(whiteColor)
	drawHeader(canvas, text)
	drawTitle(canvas, text.Title)
	drawCount(canvas, text, count)
	drawProgressBar(canvas, progress)

	var file bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&file, composeOverCarmine(canvas.AsMask())); err != nil {
		return nil, fmt.Errorf("encode share image: %w", err)
	}
	return file.Bytes(), nil
}

// composeOverCarmine uses the opacity of white as a palette index. PNG encodes such an image several times faster.
func composeOverCarmine(mask *image.Alpha) *image.Paletted {
	palette := make(color.Palette, math.MaxUint8+1)
	for opacity := range palette {
		lightenChannel := func(channel uint8) uint8 { return channel + uint8(int(math.MaxUint8-channel)*opacity/math.MaxUint8) }
		palette[opacity] = color.RGBA{R: lightenChannel(carmineColor.R), G: lightenChannel(carmineColor.G), B: lightenChannel(carmineColor.B), A: math.MaxUint8}
	}
	return &image.Paletted{Pix: mask.Pix, Stride: mask.Stride, Rect: mask.Rect, Palette: palette}
}

func drawStar(canvas *gg.Context, left, top, size float64) {
	for _, point := range starPoints {
		canvas.LineTo(left+point.X*size/100, top+point.Y*size/100)
	}
	canvas.ClosePath()
	canvas.Fill()
}

func drawOrnament(canvas *gg.Context) {
	const starSize = ornamentCell * 0.625
	for columnIndex, opacity := range ornamentOpacities {
		canvas.SetRGBA(1, 1, 1, opacity)
		left := imageWidth - starSize/2 - float64(columnIndex)*ornamentCell
		for top := -starSize / 2; top < imageHeight; top += ornamentCell {
			drawStar(canvas, left, top, starSize)
		}
	}
}

// drawText writes in white. canvas.DrawString resamples each glyph, which is several times slower.
func drawText(canvas *gg.Context, face font.Face, text string, left, baseline float64) {
	drawer := font.Drawer{Dst: canvas.Image().(draw.Image), Src: image.White, Face: face, Dot: fixed.P(int(left), int(baseline))}
	drawer.DrawString(text)
}

func drawRightAlignedText(canvas *gg.Context, face font.Face, text string, baseline float64) {
	drawText(canvas, face, text, imageWidth-imageMargin-measureWidth(face, text), baseline)
}

func drawHeader(canvas *gg.Context, text summaryText) {
	const top, starSize, baseline = 60, 48, 99
	drawStar(canvas, imageMargin, top, starSize)
	drawText(canvas, mustCreateFace(boldFont, 42), "Rosini", imageMargin+starSize+14, baseline)
	drawRightAlignedText(canvas, mustCreateFace(regularFont, 30), text.Addressee+" · "+text.Status, baseline-4)
}

// drawTitle centres the title vertically in its box.
func drawTitle(canvas *gg.Context, title string) {
	const baselineRatio = 0.8
	layout := layOutTitle(title)
	top := titleTop + (titleHeight-layout.getHeight())/2
	for index, line := range layout.lines {
		drawText(canvas, layout.face, line, imageMargin, top+(float64(index)+baselineRatio)*layout.lineHeight)
	}
}

func drawCount(canvas *gg.Context, text summaryText, count string) {
	countFace, labelFace := mustCreateFace(boldFont, 60), mustCreateFace(regularFont, 30)
	drawText(canvas, countFace, count, imageMargin, countBaseline)
	drawText(canvas, labelFace, text.OfThreshold, imageMargin+measureWidth(countFace, count)+14, countBaseline)
	drawRightAlignedText(canvas, labelFace, text.CollectionDate, countBaseline)
}

func drawProgressBar(canvas *gg.Context, progress float64) {
	drawBar := func(hexColor string, width float64) {
		canvas.SetHexColor(hexColor)
		canvas.DrawRoundedRectangle(imageMargin, progressTop, width, progressHeight, progressHeight/2)
		canvas.Fill()
	}
	drawBar(trackColor, contentWidth)
	if progress > 0 {
		drawBar(whiteColor, max(progressHeight, min(progress, 1)*contentWidth))
	}
}
