use actix_web::{HttpResponse, get, patch, put, web};

use super::{
    preference_queries,
    types::{
        NotificationPreferences, RegisterPushTokenRequest, UpdateNotificationPreferenceRequest,
    },
};
use crate::{
    gateways::PushRegistration,
    http::{ApiResult, AuthenticatedUser, Member, ValidJson},
    state::AppState,
};

#[utoipa::path(responses((status = 200, body = NotificationPreferences)))]
#[get("/me/notification-preferences")]
pub async fn list_notification_preferences(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let items = preference_queries::list_preferences(&mut connection, member.id).await?;
    Ok(HttpResponse::Ok().json(NotificationPreferences { items }))
}

/// Changes the preference of one topic, and returns those of all topics.
#[utoipa::path(request_body = UpdateNotificationPreferenceRequest, responses((status = 200, body = NotificationPreferences)))]
#[patch("/me/notification-preferences")]
pub async fn update_notification_preference(
    member: Member,
    state: web::Data<AppState>,
    change: ValidJson<UpdateNotificationPreferenceRequest>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    preference_queries::upsert_preference(&mut connection, member.id, &change).await?;
    let items = preference_queries::list_preferences(&mut connection, member.id).await?;
    Ok(HttpResponse::Ok().json(NotificationPreferences { items }))
}

/// Registers the device until this access token is revoked or another one registers it.
#[utoipa::path(request_body = RegisterPushTokenRequest, responses((status = 204)))]
#[put("/me/push-token")]
pub async fn register_push_token(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    ValidJson(body): ValidJson<RegisterPushTokenRequest>,
) -> ApiResult<HttpResponse> {
    let registration = PushRegistration {
        user_id: user.id,
        access_token_id: user.access_token_id,
        token: body.token,
        platform: body.platform,
    };
    let mut connection = state.pool.acquire().await?;
    state
        .push_gateway
        .register(&mut connection, registration)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
