package news

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"rosini.lv/server/internal/database"
	"rosini.lv/server/internal/refusal"
)

// unusedImageRetention leaves a moderator the time to publish the item that an upload is for.
const unusedImageRetention = 24 * time.Hour

func getImageKey(imageID uuid.UUID) string {
	return "news/" + imageID.String() + ".jpg"
}

// StoreImage converts photo to a cover, and returns its id. Only a moderator may call it.
// It refuses with validation_failed.
func (s *Service) StoreImage(ctx context.Context, photo []byte) (uuid.UUID, error) {
	cover, err := s.convertExclusively(photo)
	if err != nil {
		return uuid.Nil, err
	}
	// The row comes first, so that the nightly task finds the object even if this request ends early.
	imageID := uuid.New()
	if err := s.DB.CreateNewsImage(ctx, database.CreateNewsImageParams{ID: imageID, Now: s.Clock.Now()}); err != nil {
		return uuid.Nil, fmt.Errorf("create image %s: %w", imageID, err)
	}
	if err := s.Bucket.WriteAll(ctx, getImageKey(imageID), cover, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return uuid.Nil, fmt.Errorf("write image %s to the bucket: %w", imageID, err)
	}
	return imageID, nil
}

func (s *Service) convertExclusively(photo []byte) ([]byte, error) {
	s.conversionMutex.Lock()
	defer s.conversionMutex.Unlock()
	return convertToCover(photo)
}

// OpenImage returns a reader of a cover, which the caller must close. Anyone may call it. It refuses with not_found.
func (s *Service) OpenImage(ctx context.Context, imageID uuid.UUID) (*blob.Reader, error) {
	reader, err := s.Bucket.NewReader(ctx, getImageKey(imageID), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, refusal.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open image %s in the bucket: %w", imageID, err)
	}
	return reader, nil
}

// deleteUnusedImages keeps the rows if the bucket fails, so that the next run tries their objects again.
func (s *Service) deleteUnusedImages(ctx context.Context) error {
	return s.DB.RunTransaction(ctx, func(tx database.Tx) error {
		imageIDs, err := tx.DeleteUnusedNewsImages(ctx, s.Clock.Now().Add(-unusedImageRetention))
		if err != nil {
			return fmt.Errorf("delete rows of unused images: %w", err)
		}
		for _, imageID := range imageIDs {
			if err := s.Bucket.Delete(ctx, getImageKey(imageID)); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
				return fmt.Errorf("delete image %s from the bucket: %w", imageID, err)
			}
		}
		return nil
	})
}
