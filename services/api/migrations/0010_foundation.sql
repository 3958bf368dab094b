CREATE TYPE category AS ENUM (
    'exploration', 'drilling_and_completions', 'human_resources', 'marine_and_offshore',
    'power_generation', 'renewable_energy', 'project_management', 'water_utilities',
    'technology', 'upstream', 'downstream'
);

CREATE TYPE member_type AS ENUM ('professional', 'student', 'graduate');

-- The key is a hash, so that the table holds no email address, IP address or user id.
CREATE TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    used_amount bigint NOT NULL,
    window_ends_at timestamptz NOT NULL
);
