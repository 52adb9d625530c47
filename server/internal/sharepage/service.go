// Package sharepage builds what a shared link leads to: the web page, its preview image and QR code,
// and the files that let a phone open the link in the app.
package sharepage

import (
	"rosini.lv/server/internal/clock"
)

// Service renders share pages and images.
type Service struct {
	AppLinks AppLinks

	clock clock.Clock
}

// NewService returns a service that links to the app that appLinks describes.
func NewService(clock clock.Clock, appLinks AppLinks) *Service {
	return &Service{AppLinks: appLinks, clock: clock}
}
