CREATE TYPE project_status AS ENUM ('planning', 'active', 'completed');
CREATE TYPE project_role AS ENUM ('owner', 'member');

CREATE TABLE projects (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    description text NOT NULL,
    category category NOT NULL,
    status project_status NOT NULL,
    -- Leaves out suspended members.
    member_count integer NOT NULL DEFAULT 0,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (
        build_search_vector(title, 'A') || build_search_vector(description, 'C')
    ) STORED
);

CREATE INDEX projects_by_owner ON projects (owner_id);
CREATE INDEX projects_by_time ON projects (created_at, id);
CREATE INDEX projects_by_category ON projects (category, created_at, id);
CREATE INDEX projects_search ON projects USING gin (search_vector) WITH (fastupdate = off);

-- The owner has a row here too.
CREATE TABLE project_members (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, project_id)
);

CREATE INDEX project_members_by_project ON project_members (project_id, joined_at, user_id);

CREATE FUNCTION list_visible_projects(viewer_id uuid) RETURNS SETOF projects
LANGUAGE sql STABLE AS $$
    SELECT projects.* FROM projects, check_visibility(viewer_id, owner_id, hidden)
$$;

CREATE TYPE project_view AS (
    id uuid, owner_id uuid, owner member_summary, title text, description text, category category,
    status project_status, member_count integer, role project_role, hidden boolean,
    created_at timestamptz
);

-- The projects that viewer_id may see and that pass the filters, each of which may be null.
-- The stored member_count is the same for every viewer, so blocked members are subtracted here.
CREATE FUNCTION list_project_views(
    viewer_id uuid, category_filter category, status_filter project_status
) RETURNS TABLE (
    id uuid, category category, created_at timestamptz, search_vector tsvector, project project_view
) LANGUAGE sql STABLE AS $$
    SELECT id, category, created_at, search_vector, (
        id,
        owner_id,
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = owner_id),
        title,
        description, category, status,
        member_count - (
            SELECT count(DISTINCT user_id) FROM list_blocked_member_ids(viewer_id) AS blocked
            WHERE (
                SELECT NOT is_suspended(user_id) FROM project_members
                WHERE user_id = blocked.user_id AND project_id = id
            )
        ),
        (
            SELECT CASE user_id WHEN owner_id THEN 'owner' ELSE 'member' END::project_role
            FROM project_members WHERE user_id = viewer_id AND project_id = id
        ),
        hidden,
        created_at
    )::project_view
    FROM list_visible_projects(viewer_id)
    WHERE coalesce(category = category_filter, true) AND coalesce(status = status_filter, true)
$$;

CREATE FUNCTION update_project_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT is_suspended(coalesce(NEW.user_id, OLD.user_id)) THEN
        UPDATE projects SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
        WHERE id = coalesce(NEW.project_id, OLD.project_id);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER project_members_update_count AFTER INSERT OR DELETE ON project_members
FOR EACH ROW EXECUTE FUNCTION update_project_member_count();

CREATE FUNCTION update_project_counts_on_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE projects SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN -1 ELSE 1 END
    FROM project_members
    WHERE project_id = projects.id AND user_id = coalesce(NEW.user_id, OLD.user_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER suspensions_update_project_counts AFTER INSERT OR DELETE ON suspensions
FOR EACH ROW EXECUTE FUNCTION update_project_counts_on_suspension();
