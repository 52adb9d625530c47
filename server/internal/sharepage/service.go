// Package sharepage builds what a shared link leads to: the web page, its preview image and QR code,
// and the files that let a phone open the link in the app.
package sharepage

import (
	"github.com/google/uuid"

	"rosini.lv/server/internal/clock"
	"rosini.lv/server/internal/initiative"
)

// Service renders share pages and images.
type Service struct {
	AppLinks AppLinks

	clock       clock.Clock
	initiatives *initiative.Service
	images      *imageCache
}

// NewService returns a service whose pages link to the app that appLinks describes.
func NewService(clock clock.Clock, initiatives *initiative.Service, appLinks AppLinks) *Service {
	return &Service{AppLinks: appLinks, clock: clock, initiatives: initiatives, images: newImageCache()}
}

// BuildURL returns the address of an initiative's share page.
func BuildURL(publicURL string, initiativeID uuid.UUID) string {
	return publicURL + "/i/" + initiativeID.String()
}
