-- Inserts the members in the JSON array $1, each with an application to the job $2.
WITH applicants AS (
    SELECT * FROM jsonb_to_recordset($1) AS applicant (
        user_id uuid, email text, name text, headline text, country text, phone text,
        available_from date, catalogue_ids text[], expires_on date, cv_id uuid, cv_byte_size integer,
        application_id uuid, cover_note text, applied_at timestamptz
    )
), inserted_users AS (
    INSERT INTO users (id, email, email_confirmed, created_at)
    SELECT user_id, email, true, applied_at FROM applicants
), inserted_profiles AS (
    INSERT INTO profiles (user_id, name, headline, country, member_type, categories, phone, available_from)
    SELECT user_id, name, headline, country, 'professional', '{renewable_energy}', phone, available_from
    FROM applicants
), inserted_certifications AS (
    INSERT INTO certifications (id, user_id, name, issuer, catalogue_id, expiry_date, expires_on)
    SELECT gen_random_uuid(), user_id, entry.name, entry.issuer, entry.id, expires_on::text, expires_on
    FROM applicants JOIN catalogue_certifications AS entry ON entry.id = ANY (catalogue_ids)
), inserted_cvs AS (
    INSERT INTO media (id, owner_id, purpose, content_type, file_name, byte_size, content_hash, created_at)
    SELECT cv_id, user_id, 'cv', 'application/pdf', name || ' CV.pdf', cv_byte_size, '', applied_at
    FROM applicants
)
INSERT INTO applications (id, job_id, user_id, cv_id, cover_note, created_at, updated_at)
SELECT application_id, $2, user_id, cv_id, cover_note, applied_at, applied_at FROM applicants
