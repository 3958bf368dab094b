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
