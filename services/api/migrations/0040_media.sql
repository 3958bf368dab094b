CREATE TYPE media_purpose AS ENUM ('post_image', 'avatar', 'company_image', 'chat_image', 'cv');

CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key uuid,
    purpose media_purpose NOT NULL,
    content_type text NOT NULL,
    file_name text NOT NULL,
    byte_size integer NOT NULL,
    content_hash bytea NOT NULL,
    width integer,
    height integer,
    blurhash text,
    -- A saved CV is offered on Apply, and is retained although no record refers to it.
    is_saved_cv boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, idempotency_key)
);

CREATE TYPE image AS (id uuid, width integer, height integer, blurhash text);

CREATE FUNCTION describe_image(upload media) RETURNS image LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN upload.id IS NOT NULL
        THEN (upload.id, upload.width, upload.height, upload.blurhash)::image END
$$;

-- Files in the media store that have no media row: a deleted upload, or one still being stored.
CREATE TABLE orphaned_files (
    media_id uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

CREATE FUNCTION record_orphaned_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphaned_files (media_id, delete_after) VALUES (OLD.id, '-infinity');
    RETURN NULL;
END
$$;

CREATE TRIGGER media_record_orphaned_file AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION record_orphaned_file();
