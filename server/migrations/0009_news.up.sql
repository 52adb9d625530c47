-- A row for each cover image in the bucket, so that the unused ones can be found and deleted.
CREATE TABLE news_images (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE news_items (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body text NOT NULL,
    image_id uuid CONSTRAINT news_items_image_exists REFERENCES news_images,
    initiative_id uuid REFERENCES initiatives,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    published_at timestamptz NOT NULL
);

CREATE INDEX news_items_by_published_at ON news_items (published_at, id);
CREATE INDEX news_items_by_initiative ON news_items (initiative_id, published_at, id) WHERE initiative_id IS NOT NULL;

-- What a card shows of a news item. It links to no removed initiative.
CREATE VIEW news_summaries AS
SELECT
    news_items.id,
    news_items.title,
    news_items.image_id,
    news_items.published_at,
    initiatives.id AS initiative_id,
    initiatives.title AS initiative_title,
    initiatives.topic AS initiative_topic
FROM news_items
LEFT JOIN initiatives ON initiatives.id = news_items.initiative_id AND initiatives.status <> 'removed';
