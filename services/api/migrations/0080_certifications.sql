CREATE TABLE catalogue_certifications (
    id text PRIMARY KEY,
    name text NOT NULL,
    issuer text NOT NULL,
    aliases text[] NOT NULL,
    validity_months integer,
    satisfies_ids text[] NOT NULL,
    is_bundle boolean NOT NULL,
    is_medical boolean NOT NULL,
    category category NOT NULL
);

-- issue_date and expiry_date are partial dates: YYYY, YYYY-MM or YYYY-MM-DD.
CREATE TABLE certifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    issuer text NOT NULL DEFAULT '',
    catalogue_id text REFERENCES catalogue_certifications ON UPDATE CASCADE ON DELETE SET NULL,
    issue_date text,
    expiry_date text,
    -- The last day of expiry_date, through which the certification is valid.
    expires_on date,
    -- True for a medical and for a certification that its owner marked private.
    is_private boolean NOT NULL DEFAULT false,
    -- The lead time, in days, of the latest reminder that was sent for expires_on.
    reminder_lead_days integer
);

CREATE INDEX certifications_by_user ON certifications (user_id, catalogue_id) INCLUDE (expires_on);
CREATE INDEX certifications_by_expiry ON certifications (expires_on) WHERE expires_on IS NOT NULL;

CREATE TYPE certification_view AS (
    id uuid, user_id uuid, name text, issuer text, catalogue_id text, issue_date text,
    expiry_date text, is_expiry_missing boolean, is_private boolean
);

CREATE FUNCTION list_certification_views(owner_id uuid, include_private boolean)
RETURNS TABLE (certification_id uuid, certification_view certification_view)
LANGUAGE sql STABLE AS $$
    SELECT id, (
        id, user_id, name, issuer, catalogue_id, issue_date, expiry_date,
        expiry_date IS NULL AND (
            SELECT validity_months FROM catalogue_certifications AS entry
            WHERE entry.id = catalogue_id
        ) IS NOT NULL,
        is_private
    )::certification_view
    FROM certifications
    WHERE user_id = owner_id AND (include_private OR NOT is_private)
$$;
