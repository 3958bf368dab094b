use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::FollowedCompany;
use crate::http::{ApiError, ApiResult, TimeCursor};

/// Returns 404 unless `follower_id` may see the company.
pub async fn insert_company_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH company AS (SELECT id FROM list_visible_companies($1) WHERE id = $2), inserted AS (
             INSERT INTO company_follows (follower_id, company_id, created_at)
             SELECT $1, id, $3 FROM company ON CONFLICT DO NOTHING
         )
         SELECT id FROM company",
        follower_id,
        company_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("company"))?;
    Ok(())
}

pub async fn delete_company_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM company_follows WHERE follower_id = $1 AND company_id = $2",
        follower_id,
        company_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_followed_companies(
    connection: &mut PgConnection,
    follower_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<FollowedCompany>> {
    sqlx::query_as!(
        FollowedCompany,
        r#"SELECT company_id AS id, name AS "name!", logo_id AS "logo_url: _",
                  verified AS "verified!", true AS "following!", follow.created_at AS followed_at
           FROM company_follows AS follow
           JOIN list_visible_companies($1) AS company ON company.id = company_id
           WHERE follower_id = $1 AND (follow.created_at, company_id) < ($2, $3)
           ORDER BY follow.created_at DESC, company_id DESC LIMIT $4"#,
        follower_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
