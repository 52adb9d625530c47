package sampledata

import (
	"context"
	_ "embed"
	"fmt"

	"rosini.lv/server/dev/devserver"
)

//go:embed news.json
var newsJSON string

// insertNews inserts the rows directly, so that no notification is sent.
func insertNews(ctx context.Context, server *devserver.Server) error {
	_, err := server.DB.Pool.Exec(ctx, `
		INSERT INTO news_items (id, title, body, initiative_id, published_at)
		SELECT gen_random_uuid(), sample.title, sample.body, initiatives.id, $2::timestamptz - make_interval(days => sample.age_in_days)
		FROM json_to_recordset($1) AS sample (title text, body text, initiative_title text, age_in_days integer)
		LEFT JOIN initiatives ON initiatives.title = sample.initiative_title`,
		newsJSON, server.Clock.Now())
	if err != nil {
		return fmt.Errorf("insert news.json: %w", err)
	}
	return nil
}
