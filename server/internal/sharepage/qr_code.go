package sharepage

import (
	"bytes"
	"fmt"

	"github.com/yeqown/go-qrcode/v2"
)

// quietZoneModules is the margin that the QR standard requires.
const quietZoneModules = 4

// RenderQRCode returns an SVG image of a QR code that holds url.
func RenderQRCode(url string) ([]byte, error) {
	code, err := qrcode.NewWith(url, qrcode.WithErrorCorrectionLevel(qrcode.ErrorCorrectionMedium))
	if err != nil {
		return nil, fmt.Errorf("encode %q as a QR code: %w", url, err)
	}
	var writer svgWriter
	if err := code.Save(&writer); err != nil {
		return nil, fmt.Errorf("draw the QR code of %q: %w", url, err)
	}
	return writer.svg.Bytes(), nil
}

// svgWriter implements qrcode.Writer.
type svgWriter struct {
	svg bytes.Buffer
}

func (w *svgWriter) Write(matrix qrcode.Matrix) error {
	fmt.Fprintf(&w.svg, `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 %[1]d %[1]d" shape-rendering="crispEdges">`+
		`<rect width="%[1]d" height="%[1]d" fill="#fff"/><path fill="#111113" d="`, matrix.Width()+2*quietZoneModules)
	matrix.Iterate(qrcode.IterDirection_ROW, func(x, y int, module qrcode.QRValue) {
		if module.IsSet() {
			fmt.Fprintf(&w.svg, "M%d %dh1v1h-1z", x+quietZoneModules, y+quietZoneModules)
		}
	})
	w.svg.WriteString(`"/></svg>`)
	return nil
}

func (w *svgWriter) Close() error { return nil }
