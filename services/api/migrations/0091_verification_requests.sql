CREATE TYPE verification_status AS ENUM ('pending', 'approved', 'rejected');

-- A company's latest request. A new name or logo deletes it, together with the verified mark.
CREATE TABLE verification_requests (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL UNIQUE REFERENCES companies ON DELETE CASCADE,
    requester_id uuid REFERENCES users ON DELETE SET NULL,
    website text NOT NULL,
    registration_number text NOT NULL,
    status verification_status NOT NULL DEFAULT 'pending',
    rejection_reason text,
    created_at timestamptz NOT NULL
);

CREATE INDEX verification_requests_by_requester ON verification_requests (requester_id);
CREATE INDEX verification_requests_pending ON verification_requests (created_at, id)
WHERE status = 'pending';

CREATE TYPE verification_request_view AS (
    id uuid, company company_summary, requester member_summary, website text,
    registration_number text, status verification_status, rejection_reason text,
    created_at timestamptz
);

CREATE FUNCTION build_verification_request_view(request verification_requests)
RETURNS TABLE (request_id uuid, request_view verification_request_view) LANGUAGE sql STABLE AS $$
    SELECT request.id, (
        request.id,
        (SELECT summarize_company(companies) FROM companies WHERE id = request.company_id),
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = request.requester_id),
        request.website, request.registration_number, request.status, request.rejection_reason,
        request.created_at
    )::verification_request_view
$$;
