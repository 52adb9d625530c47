CREATE TABLE news_items (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body text NOT NULL,
    -- The key of the cover image in the bucket.
    image_key text,
    initiative_id uuid REFERENCES initiatives,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    published_at timestamptz NOT NULL
);

CREATE INDEX news_items_by_published_at ON news_items (published_at, id);
CREATE INDEX news_items_by_initiative ON news_items (initiative_id, published_at, id) WHERE initiative_id IS NOT NULL;
