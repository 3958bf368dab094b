use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::lock_company;
use crate::http::{ApiError, ApiResult, ErrorCode};

/// A company whose admin is the caller.
pub struct AdministeredCompany {
    pub id: Uuid,
    plan_expires_at: Option<DateTime<Utc>>,
}

impl AdministeredCompany {
    /// Returns when the premium plan expires, if it is active at `now`.
    pub fn find_premium_expiry(&self, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        self.plan_expires_at.filter(|expires_at| *expires_at > now)
    }

    /// Returns when the premium plan expires, or 403 `premium_required` if it is not active at
    /// `now`. `feature_name` starts the user's message, such as "Sponsoring a job".
    pub fn require_premium(
        &self,
        feature_name: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<DateTime<Utc>> {
        self.find_premium_expiry(now).ok_or_else(|| {
            let message = format!("{feature_name} needs the Premium plan.");
            ApiError::new(ErrorCode::PremiumRequired, message)
        })
    }
}

/// Returns 404 unless `user_id` may see the company, and 403 unless they are its admin.
pub async fn require_company_admin(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
) -> ApiResult<AdministeredCompany> {
    let row = sqlx::query!(
        r#"SELECT plan_expires_at,
                  EXISTS (SELECT FROM company_admins WHERE company_id = $2 AND user_id = $1)
                      AS "is_admin!"
           FROM list_visible_companies($1) WHERE id = $2"#,
        user_id,
        company_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("company"))?;

    if !row.is_admin {
        return Err(ApiError::forbidden(
            "Only this company's admins can do this.",
        ));
    }
    Ok(AdministeredCompany {
        id: company_id,
        plan_expires_at: row.plan_expires_at,
    })
}

/// As [`require_company_admin`], and locks the company until the caller's transaction ends. The
/// lock comes first, so that two admins cannot remove each other.
pub async fn lock_administered_company(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
) -> ApiResult<AdministeredCompany> {
    lock_company(connection, company_id).await?;
    require_company_admin(connection, user_id, company_id).await
}

/// Returns 403 if `moderator_id` is an admin of the company, or submitted its pending plan order or
/// verification request before leaving it.
pub async fn require_independent_moderator(
    connection: &mut PgConnection,
    moderator_id: Uuid,
    company_id: Uuid,
) -> ApiResult<()> {
    let has_conflict = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM company_admins WHERE company_id = $2 AND user_id = $1
               UNION ALL
               SELECT FROM plan_orders
               WHERE company_id = $2 AND orderer_id = $1 AND status = 'pending'
               UNION ALL
               SELECT FROM verification_requests
               WHERE company_id = $2 AND requester_id = $1 AND status = 'pending'
           ) AS "exists!""#,
        moderator_id,
        company_id,
    )
    .fetch_one(connection)
    .await?;
    if has_conflict {
        return Err(ApiError::forbidden(
            "This is your own company, so another moderator must decide.",
        ));
    }
    Ok(())
}
