CREATE TABLE member_follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CONSTRAINT member_follows_distinct_members CHECK (follower_id <> followee_id)
);

CREATE INDEX member_follows_by_follower ON member_follows (follower_id, created_at, followee_id);
CREATE INDEX member_follows_by_followee ON member_follows (followee_id, created_at, follower_id);

CREATE TABLE company_follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (follower_id, company_id)
);

CREATE INDEX company_follows_by_company ON company_follows (company_id);
