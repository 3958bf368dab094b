CREATE TABLE news_feeds (
    url text PRIMARY KEY,
    etag text,
    last_modified text,
    -- The items of the last full response, which a 304 marks as seen again.
    item_ids uuid[] NOT NULL DEFAULT '{}',
    last_attempt_at timestamptz NOT NULL,
    last_attempt_failed boolean NOT NULL DEFAULT false
);

CREATE TABLE news_items (
    -- Derived from url.
    id uuid PRIMARY KEY,
    url text NOT NULL,
    title text NOT NULL,
    source text NOT NULL,
    published_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);

CREATE INDEX news_items_by_time ON news_items (published_at, id);
