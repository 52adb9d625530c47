package sharepage

import (
	_ "embed" // For the fonts.
	"strings"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
)

const (
	maxTitleSize     = 76
	minTitleSize     = 20
	titleSizeStep    = 4
	titleLineSpacing = 1.18
)

// The files are subsets of Inter with the Latin and Cyrillic letters.
var (
	//go:embed fonts/inter-bold.ttf
	boldFontFile []byte
	//go:embed fonts/inter-regular.ttf
	regularFontFile []byte

	boldFont    = mustParseFont(boldFontFile)
	regularFont = mustParseFont(regularFontFile)
)

func mustParseFont(file []byte) *opentype.Font {
	parsed, err := opentype.Parse(file)
	if err != nil {
		panic(err)
	}
	return parsed
}

// mustCreateFace returns a face of size pixels, which is not safe for concurrent use.
func mustCreateFace(typeface *opentype.Font, size float64) font.Face {
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: 72})
	if err != nil {
		panic(err)
	}
	return face
}

func measureWidth(face font.Face, text string) float64 {
	return float64(font.MeasureString(face, text).Ceil())
}

type titleLayout struct {
	face       font.Face
	lines      []string
	lineHeight float64
}

func (layout titleLayout) getHeight() float64 {
	return float64(len(layout.lines)) * layout.lineHeight
}

// layOutTitle wraps title at the largest size that fits in contentWidth × titleHeight pixels.
func layOutTitle(title string) titleLayout {
	title = removeMissingGlyphs(title)
	for size := float64(maxTitleSize); ; size -= titleSizeStep {
		face := mustCreateFace(boldFont, size)
		layout := titleLayout{face: face, lines: wrapText(face, title, contentWidth), lineHeight: size * titleLineSpacing}
		if layout.getHeight() <= titleHeight || size <= minTitleSize {
			return layout
		}
	}
}

// removeMissingGlyphs drops the characters, such as emoji, that the font would draw as boxes.
func removeMissingGlyphs(text string) string {
	return strings.Map(func(character rune) rune {
		if glyphIndex, _ := boldFont.GlyphIndex(nil, character); glyphIndex == 0 && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
}

// wrapText breaks text into lines of at most width pixels: at a space, or else inside a word that is too wide.
func wrapText(face font.Face, text string, width float64) []string {
	var lines []string
	line := ""
	for _, character := range strings.Join(strings.Fields(text), " ") {
		line += string(character)
		if measureWidth(face, line) <= width {
			continue
		}
		breakIndex := strings.LastIndexByte(line, ' ')
		if breakIndex < 0 {
			breakIndex = len(line) - len(string(character))
		}
		lines = append(lines, line[:breakIndex])
		line = strings.TrimPrefix(line[breakIndex:], " ")
	}
	return append(lines, line)
}
