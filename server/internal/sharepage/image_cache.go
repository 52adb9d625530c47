package sharepage

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"rosini.lv/server/internal/refusal"
)

const (
	// maxCachedImageCount bounds the cache to about 15 MB.
	maxCachedImageCount = 256
	// maxCountAge is the time for which an image is served after the count has changed.
	maxCountAge = time.Minute
)

// imageKey holds everything in an image except the count.
type imageKey struct {
	initiativeID uuid.UUID
	text         summaryText
}

type cachedImage struct {
	file           []byte
	signatureCount int32
	renderTime     time.Time
}

// imageCache renders one image at a time, so that crawlers take at most one CPU core from signing.
type imageCache struct {
	renderSemaphore chan struct{}
	mutex           sync.Mutex
	images          map[imageKey]cachedImage
}

func newImageCache() *imageCache {
	return &imageCache{renderSemaphore: make(chan struct{}, 1), images: map[imageKey]cachedImage{}}
}

// getOrRender refuses with unavailable if ctx ends while other images are rendered.
func (c *imageCache) getOrRender(
	ctx context.Context, key imageKey, signatureCount int32, now time.Time, render func() ([]byte, error),
) ([]byte, error) {
	if file, isCached := c.findImage(key, signatureCount, now); isCached {
		return file, nil
	}
	select {
	case c.renderSemaphore <- struct{}{}:
		defer func() { <-c.renderSemaphore }()
	case <-ctx.Done():
		return nil, fmt.Errorf("wait to render a share image: %w", refusal.ErrUnavailable)
	}
	// A request that waited ahead of this one may have rendered the same image.
	if file, isCached := c.findImage(key, signatureCount, now); isCached {
		return file, nil
	}
	file, err := render()
	if err != nil {
		return nil, err
	}
	c.storeImage(key, cachedImage{file: file, signatureCount: signatureCount, renderTime: now})
	return file, nil
}

func (c *imageCache) findImage(key imageKey, signatureCount int32, now time.Time) (file []byte, isCached bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	image, exists := c.images[key]
	return image.file, exists && (image.signatureCount == signatureCount || now.Sub(image.renderTime) < maxCountAge)
}

func (c *imageCache) storeImage(key imageKey, image cachedImage) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.images) >= maxCachedImageCount {
		clear(c.images)
	}
	c.images[key] = image
}
