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
