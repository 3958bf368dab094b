use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::domain::MemberSummary;

pub async fn list_admin_ids(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM company_admins WHERE company_id = $1",
        company_id
    )
    .fetch_all(connection)
    .await
}

/// Ignores blocks, because each admin must be able to see and remove everyone who has access.
pub async fn list_admins(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<MemberSummary>> {
    sqlx::query_scalar!(
        r#"SELECT summarize_member(profiles) AS "admin!: MemberSummary"
           FROM company_admins JOIN profiles USING (user_id)
           WHERE company_id = $1 ORDER BY company_admins.created_at, user_id"#,
        company_id
    )
    .fetch_all(connection)
    .await
}

pub async fn is_visible_connection(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM find_connection($1, $2), list_visible_profiles($1)
               WHERE status = 'accepted' AND user_id = $2
           ) AS "exists!""#,
        viewer_id,
        member_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_admin(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO company_admins (company_id, user_id, created_at) VALUES ($1, $2, $3)",
        company_id,
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_admin(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM company_admins WHERE company_id = $1 AND user_id = $2",
        company_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes `user_id` as an admin everywhere, and returns the companies that are left without one.
pub async fn remove_admin_from_companies(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    // Without the lock, two admins who leave together would each see the other remain.
    let company_ids = sqlx::query_scalar!(
        "SELECT id FROM companies
         WHERE id IN (SELECT company_id FROM company_admins WHERE user_id = $1)
         ORDER BY id FOR NO KEY UPDATE",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut unmanaged_company_ids = Vec::new();
    for company_id in company_ids {
        delete_admin(connection, company_id, user_id).await?;
        if list_admin_ids(connection, company_id).await?.is_empty() {
            unmanaged_company_ids.push(company_id);
        }
    }
    Ok(unmanaged_company_ids)
}
