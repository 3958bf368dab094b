use actix_web::{HttpResponse, post, web};

use super::{queries, types::OnboardingRequest};
use crate::{
    features::{
        auth::{self, User},
        media::{self, MediaPurpose},
    },
    http::{ApiResult, AuthenticatedUser, ValidJson},
    state::AppState,
};

/// Creates the caller's profile.
#[utoipa::path(request_body = OnboardingRequest, responses((status = 200, body = User)))]
#[post("/me/onboarding")]
pub async fn complete_onboarding(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    body: ValidJson<OnboardingRequest>,
) -> ApiResult<HttpResponse> {
    let request = body.0;
    let mut transaction = state.pool.begin().await?;
    media::require_own_uploads(
        &mut transaction,
        user.id,
        request.photo_url.as_slice(),
        MediaPurpose::Avatar,
        "photoUrl",
    )
    .await?;
    queries::upsert_profile(&mut transaction, user.id, &request).await?;
    let updated_user = auth::load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(updated_user))
}
