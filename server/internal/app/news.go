package app

import (
	"context"
	"fmt"

	"gocloud.dev/blob"

	"rosini.lv/server/internal/news"
)

// addNews opens BUCKET_URL with the blob drivers that the entry point imports.
func (a *App) addNews(ctx context.Context) error {
	bucket, err := blob.OpenBucket(ctx, a.config.BucketURL)
	if err != nil {
		return fmt.Errorf("open BUCKET_URL: %w", err)
	}
	a.Services.News = &news.Service{DB: a.DB, Clock: a.dependencies.Clock, Queue: a.queue, Bucket: bucket}
	a.Services.News.RegisterJobs(a.Jobs)
	return nil
}
