-- Everything that member $1 has created or chosen, as one JSON object of arrays.
WITH records (kind, record) AS (
    SELECT 'posts', jsonb_build_object(
        'id', id, 'text', text, 'category', category, 'createdAt', created_at,
        'imageUrls', ARRAY(
            SELECT '/media/' || media_id FROM post_images WHERE post_id = id ORDER BY position
        )
    ) FROM posts WHERE author_id = $1
    UNION ALL
    SELECT 'comments', jsonb_build_object('postId', post_id, 'text', text, 'createdAt', created_at)
    FROM comments WHERE author_id = $1
    UNION ALL
    SELECT 'likes', jsonb_build_object('postId', post_id, 'createdAt', created_at)
    FROM likes WHERE user_id = $1
    UNION ALL
    SELECT 'threads', jsonb_build_object(
        'id', id, 'category', category, 'title', title, 'body', body, 'createdAt', created_at
    ) FROM forum_threads WHERE author_id = $1
    UNION ALL
    SELECT 'replies', jsonb_build_object('threadId', thread_id, 'body', body, 'createdAt', created_at)
    FROM forum_replies WHERE author_id = $1
    UNION ALL
    SELECT 'projects', jsonb_build_object(
        'title', title, 'description', description, 'owned', owner_id = $1, 'joinedAt', joined_at
    ) FROM project_members JOIN list_visible_projects($1) ON id = project_id WHERE user_id = $1
    UNION ALL
    SELECT 'messages', jsonb_build_object(
        'conversationId', conversation_id, 'text', text, 'imageUrl', '/media/' || image_id,
        'sender', (SELECT name FROM profiles WHERE user_id = sender_id), 'createdAt', created_at
    ) FROM (
        SELECT * FROM messages WHERE sender_id = $1 UNION SELECT * FROM list_visible_messages($1)
    ) AS message
    UNION ALL
    SELECT 'connections', jsonb_build_object('userId', user_id, 'name', name)
    FROM list_connected_member_ids($1) JOIN list_visible_profiles($1) USING (user_id)
    UNION ALL
    SELECT 'followedMembers', jsonb_build_object('userId', user_id, 'name', name)
    FROM member_follows JOIN list_visible_profiles($1) ON user_id = followee_id
    WHERE follower_id = $1
    UNION ALL
    SELECT 'followedCompanies', jsonb_build_object('id', id, 'name', name)
    FROM company_follows JOIN list_visible_companies($1) ON id = company_id WHERE follower_id = $1
    UNION ALL
    SELECT 'blockedMembers', jsonb_build_object('userId', blocked_id, 'createdAt', created_at)
    FROM blocks WHERE blocker_id = $1
    UNION ALL
    SELECT 'administeredCompanies', jsonb_build_object('id', id, 'name', name)
    FROM company_admins JOIN companies ON id = company_id WHERE user_id = $1
    UNION ALL
    SELECT 'planOrders', jsonb_build_object(
        'reference', reference, 'amount', amount, 'currency', currency, 'status', status,
        'billingName', billing_name, 'billingEmail', billing_email,
        'billingAddress', billing_address, 'createdAt', created_at
    ) FROM plan_orders WHERE orderer_id = $1
    UNION ALL
    SELECT 'applications', jsonb_build_object(
        'jobId', job_id, 'jobTitle', (SELECT title FROM list_visible_jobs($1) WHERE id = job_id),
        'status', status, 'coverNote', cover_note, 'cvUrl', '/media/' || cv_id,
        'createdAt', created_at, 'withdrawnAt', withdrawn_at
    ) FROM applications WHERE user_id = $1
    UNION ALL
    SELECT 'savedJobs', jsonb_build_object('id', id, 'title', title)
    FROM saved_jobs JOIN list_visible_jobs($1) ON id = job_id WHERE user_id = $1
    UNION ALL
    SELECT 'savedSearches', jsonb_build_object('criteria', criteria, 'alertsEnabled', alerts_enabled)
    FROM saved_job_searches WHERE user_id = $1
    UNION ALL
    SELECT 'uploads', jsonb_build_object(
        'url', '/media/' || id, 'fileName', file_name, 'purpose', purpose, 'createdAt', created_at
    ) FROM media WHERE owner_id = $1
    UNION ALL
    SELECT 'notificationPreferences', jsonb_build_object('topic', topic, 'push', push, 'mail', mail)
    FROM notification_preferences WHERE user_id = $1
    UNION ALL
    SELECT 'reports', jsonb_build_object('reason', reason, 'createdAt', created_at)
    FROM reports WHERE reporter_id = $1
    UNION ALL
    SELECT 'feedback', jsonb_build_object('kind', kind, 'text', text, 'createdAt', created_at)
    FROM feedback WHERE user_id = $1
)
SELECT coalesce(jsonb_object_agg(kind, kind_records), '{}') AS "activity!"
FROM (
    SELECT kind, jsonb_agg(record ORDER BY record ->> 'createdAt') AS kind_records
    FROM records GROUP BY kind
) AS kinds
