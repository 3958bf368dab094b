-- Every reference to an upload. Clean-up deletes the uploads that are not listed here.
CREATE VIEW media_references (media_id) AS
SELECT photo_id FROM profiles
UNION ALL SELECT image_id FROM messages
UNION ALL SELECT logo_id FROM companies
UNION ALL SELECT banner_id FROM companies
UNION ALL SELECT cv_id FROM applications
UNION ALL SELECT media_id FROM report_images
UNION ALL SELECT media_id FROM post_images;

-- The private uploads of other members that viewer_id may download.
CREATE FUNCTION list_shared_media_ids(viewer_id uuid) RETURNS TABLE (media_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT image_id FROM list_visible_messages(viewer_id)
    UNION ALL
    SELECT cv_id FROM list_received_applications(viewer_id)
    JOIN jobs ON jobs.id = job_id JOIN companies ON companies.id = jobs.company_id
    WHERE is_application_shared(withdrawn_at, companies.hidden)
    UNION ALL
    SELECT media_id FROM post_images JOIN list_visible_posts(viewer_id) AS post ON post.id = post_id
    UNION ALL
    SELECT media_id FROM report_images
    WHERE EXISTS (SELECT FROM users WHERE id = viewer_id AND role = 'moderator')
$$;
