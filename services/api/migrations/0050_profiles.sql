CREATE TYPE message_privacy AS ENUM ('everyone', 'connections');

CREATE TYPE language_level AS ENUM (
    'elementary', 'limited_working', 'professional_working', 'full_professional', 'native'
);

CREATE TYPE spoken_language AS (name text, level language_level);

-- A user has a profile once onboarding is finished.
CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    headline text NOT NULL,
    photo_id uuid REFERENCES media ON DELETE SET NULL,
    country text NOT NULL,
    member_type member_type NOT NULL,
    categories category[] NOT NULL,
    message_privacy message_privacy NOT NULL DEFAULT 'everyone',
    city text,
    phone text,
    available_from date,
    hidden boolean NOT NULL DEFAULT false,
    languages spoken_language[] NOT NULL DEFAULT '{}',
    hobbies text[] NOT NULL DEFAULT '{}',
    career_goals text NOT NULL DEFAULT ''
);

CREATE INDEX profiles_by_photo ON profiles (photo_id) WHERE photo_id IS NOT NULL;

CREATE TYPE member_summary AS (user_id uuid, name text, headline text, photo_id uuid);

-- Returns null for the unmatched side of an outer join, which stands for a deleted member.
-- A hidden profile shows only its name beside the member's content.
CREATE FUNCTION summarize_member(profile profiles) RETURNS member_summary
LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN profile.user_id IS NOT NULL THEN (
        profile.user_id,
        profile.name,
        CASE WHEN profile.hidden THEN '' ELSE profile.headline END,
        CASE WHEN NOT profile.hidden THEN profile.photo_id END
    )::member_summary END
$$;
