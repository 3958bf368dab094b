use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Branding, Company, CompanyContent};
use crate::http::{ApiError, ApiResult};

/// Returns 404 unless `viewer_id` may see the company.
pub async fn get_visible_company(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Company> {
    sqlx::query_as!(
        Company,
        r#"SELECT overview AS "overview!: _", about AS "about!", (
                      SELECT count(*)::integer FROM company_follows
                      WHERE company_id = $2 AND follower_id NOT IN (SELECT user_id FROM suspensions)
                  ) AS "follower_count!"
           FROM list_visible_companies($1) AS company, build_company_overview($1, company, $3)
           WHERE company.id = $2"#,
        viewer_id,
        company_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("company"))
}

/// Returns false if a company with `company_id` exists.
pub async fn insert_company(
    connection: &mut PgConnection,
    company_id: Uuid,
    content: &CompanyContent,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO companies (id, name, about, logo_id, website, country, category, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING",
        company_id,
        content.name,
        content.about,
        content.logo_url as _,
        content.website as _,
        content.country as _,
        content.category as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Serialises changes to the company's page, admins, verification and plan, and returns its
/// `plan_expires_at`.
pub async fn lock_company(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> ApiResult<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT plan_expires_at FROM companies WHERE id = $1 FOR NO KEY UPDATE",
        company_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("company"))
}

pub async fn update_content(
    connection: &mut PgConnection,
    company_id: Uuid,
    content: &CompanyContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies
         SET name = $2, about = $3, logo_id = $4, website = $5, country = $6, category = $7
         WHERE id = $1",
        company_id,
        content.name,
        content.about,
        content.logo_url as _,
        content.website as _,
        content.country as _,
        content.category as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_branding(
    connection: &mut PgConnection,
    company_id: Uuid,
    branding: &Branding,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies SET banner_id = $2, brand_color = $3 WHERE id = $1",
        company_id,
        branding.banner_url as _,
        branding.brand_color as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_verified(
    connection: &mut PgConnection,
    company_id: Uuid,
    verified: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies SET verified = $2 WHERE id = $1",
        company_id,
        verified
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_plan_expiry(
    connection: &mut PgConnection,
    company_id: Uuid,
    plan_expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies SET plan_expires_at = $2 WHERE id = $1",
        company_id,
        plan_expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_company_hidden(
    connection: &mut PgConnection,
    company_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies SET hidden = $2 WHERE id = $1",
        company_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn has_pending_order(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM plan_orders WHERE company_id = $1 AND status = 'pending')
               AS "exists!""#,
        company_id
    )
    .fetch_one(connection)
    .await
}
