use sqlx::PgConnection;
use uuid::Uuid;

use super::types::OnboardingRequest;
use crate::domain::{Category, MediaUrl, MemberType};

pub async fn upsert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &OnboardingRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO profiles (user_id, name, headline, country, member_type, categories, photo_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (user_id) DO UPDATE SET
             name = $2, headline = $3, country = $4, member_type = $5, categories = $6,
             photo_id = coalesce($7, profiles.photo_id)",
        user_id,
        request.name,
        request.headline,
        request.country.as_str(),
        request.member_type as MemberType,
        &request.categories as &[Category],
        request.photo_url as Option<MediaUrl>,
    )
    .execute(connection)
    .await?;
    Ok(())
}
