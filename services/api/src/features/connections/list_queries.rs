use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    relationship::NetworkMember,
    types::{Connection, ConnectionDirection, ConnectionFilter, ConnectionStatus, MemberFollow},
};
use crate::http::TimeCursor;

pub async fn list_connections(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ConnectionFilter,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Connection>> {
    sqlx::query_as!(
        Connection,
        r#"SELECT id AS "id!", requester_id AS "requester_id!", addressee_id AS "addressee_id!",
                  status AS "status!: _", direction AS "direction!: _",
                  updated_at AS "updated_at!", network_member AS "member!: _"
           FROM member_connections, find_network_member($1, member_id, $2)
           WHERE owner_id = $1 AND status = $3 AND direction = coalesce($4, direction)
             AND ($5 = '' OR (SELECT expanded FROM build_search_query($5))
                 @@ (SELECT search_vector FROM member_search_documents WHERE user_id = member_id))
             AND (updated_at, member_id) < ($6, $7)
           ORDER BY updated_at DESC, member_id DESC LIMIT $8"#,
        viewer_id,
        now,
        filter.status.unwrap_or(ConnectionStatus::Accepted) as ConnectionStatus,
        filter.direction as Option<ConnectionDirection>,
        filter.q.as_deref().unwrap_or_default().trim(),
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_mutual_connections(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    member_id: Uuid,
    (after_name, after_id): (String, Uuid),
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<NetworkMember>> {
    sqlx::query_scalar!(
        r#"SELECT network_member AS "member!: NetworkMember"
           FROM (
               SELECT name, user_id FROM list_mutual_connections($1, $3)
               WHERE (name, user_id) > ($4, $5) ORDER BY name, user_id LIMIT $6
           ) AS mutual, find_network_member($1, user_id, $2)
           ORDER BY name, user_id"#,
        viewer_id,
        now,
        member_id,
        after_name,
        after_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_followers(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<MemberFollow>> {
    sqlx::query_as!(
        MemberFollow,
        r#"SELECT network_member AS "member!: _", created_at AS "created_at!"
           FROM member_follows, find_network_member($1, follower_id, $2)
           WHERE followee_id = $1 AND (created_at, follower_id) < ($3, $4)
           ORDER BY created_at DESC, follower_id DESC LIMIT $5"#,
        viewer_id,
        now,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_followed_members(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<MemberFollow>> {
    sqlx::query_as!(
        MemberFollow,
        r#"SELECT network_member AS "member!: _", created_at AS "created_at!"
           FROM member_follows, find_network_member($1, followee_id, $2)
           WHERE follower_id = $1 AND (created_at, followee_id) < ($3, $4)
           ORDER BY created_at DESC, followee_id DESC LIMIT $5"#,
        viewer_id,
        now,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
