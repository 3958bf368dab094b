use actix_web::{HttpResponse, get, patch, post, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    types::{OnboardingRequest, Profile, UpdateProfileRequest},
};
use crate::{
    domain::MediaUrl,
    features::{
        auth::{self, User},
        media::{self, MediaPurpose},
    },
    http::{ApiResult, AuthenticatedUser, Member, ValidJson},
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
    require_own_photo(&mut transaction, user.id, request.photo_url).await?;
    queries::upsert_profile(&mut transaction, user.id, &request).await?;
    let updated_user = auth::load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(updated_user))
}

/// Returns everything that the profile screen shows to the caller.
#[utoipa::path(params(("userId" = Uuid, Path)), responses((status = 200, body = Profile)))]
#[get("/profiles/{userId}")]
pub async fn get_profile(
    member: Member,
    state: web::Data<AppState>,
    user_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let profile =
        queries::load_visible_profile(&mut connection, member.id, *user_id, state.clock.now())
            .await?;
    Ok(HttpResponse::Ok().json(profile))
}

#[utoipa::path(request_body = UpdateProfileRequest, responses((status = 200, body = Profile)))]
#[patch("/me/profile")]
pub async fn update_profile(
    member: Member,
    state: web::Data<AppState>,
    changes: ValidJson<UpdateProfileRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    require_own_photo(&mut transaction, member.id, changes.photo_url.flatten()).await?;
    queries::update_profile(&mut transaction, member.id, &changes).await?;
    let profile = queries::load_own_profile(&mut transaction, member.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(profile))
}

async fn require_own_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo_url: Option<MediaUrl>,
) -> ApiResult<()> {
    let photo_urls = photo_url.as_slice();
    media::require_own_uploads(
        connection,
        user_id,
        photo_urls,
        MediaPurpose::Avatar,
        "photoUrl",
    )
    .await
}
