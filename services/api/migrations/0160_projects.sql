CREATE TYPE project_status AS ENUM ('planning', 'active', 'completed');

CREATE TABLE projects (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    description text NOT NULL,
    category category NOT NULL,
    status project_status NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE INDEX projects_by_owner ON projects (owner_id);

CREATE FUNCTION list_visible_projects(viewer_id uuid) RETURNS SETOF projects
LANGUAGE sql STABLE AS $$
    SELECT projects.* FROM projects, check_visibility(viewer_id, owner_id, hidden)
$$;
