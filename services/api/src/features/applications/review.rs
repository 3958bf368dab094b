use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    note_queries, queries,
    types::{Application, ApplicationReview},
};
use crate::{features::companies, http::ApiResult};

/// Loads what `admin_id` may see of the applicant and of the company's notes.
pub async fn load_review(
    connection: &mut PgConnection,
    admin_id: Uuid,
    application: &Application,
    now: DateTime<Utc>,
) -> ApiResult<ApplicationReview> {
    let company =
        companies::require_company_admin(connection, admin_id, application.company.id).await?;
    let mut review = ApplicationReview {
        is_premium: company.find_premium_expiry(now).is_some(),
        notes: Vec::new(),
        details: None,
    };
    if review.is_premium {
        review.notes = note_queries::list_notes(connection, application.id).await?;
    }
    if application.shared {
        review.details =
            queries::find_applicant_details(connection, admin_id, application, now).await?;
    }
    Ok(review)
}
