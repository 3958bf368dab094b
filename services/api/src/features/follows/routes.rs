use actix_web::{HttpResponse, delete, put, web};
use uuid::Uuid;

use super::{queries, types::FollowState};
use crate::{
    features::notifications::{CreatedNotifications, NotificationEvent, create_notifications},
    http::{ApiError, ApiResult, Member},
    state::AppState,
};

#[utoipa::path(params(("userId" = Uuid, Path)), responses((status = 200, body = FollowState)))]
#[put("/profiles/{userId}/follow")]
pub async fn follow_member(
    member: Member,
    state: web::Data<AppState>,
    followee_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let followee_id = followee_id.into_inner();
    if followee_id == member.id {
        return Err(ApiError::invalid_field(
            "userId",
            "You cannot follow yourself.",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    queries::lock_member_pair(&mut transaction, member.id, followee_id).await?;
    queries::require_visible_member(&mut transaction, member.id, followee_id).await?;
    let mut notifications = CreatedNotifications::default();
    if queries::insert_follow(&mut transaction, member.id, followee_id, state.clock.now()).await? {
        notifications = create_notifications(
            &state,
            &mut transaction,
            &[followee_id],
            Some(member.id),
            NotificationEvent::Followed,
        )
        .await?;
    }
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Ok().json(FollowState { following: true }))
}

#[utoipa::path(params(("userId" = Uuid, Path)), responses((status = 200, body = FollowState)))]
#[delete("/profiles/{userId}/follow")]
pub async fn unfollow_member(
    member: Member,
    state: web::Data<AppState>,
    followee_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_member_pair(&mut transaction, member.id, *followee_id).await?;
    queries::delete_follow(&mut transaction, member.id, *followee_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(FollowState { following: false }))
}
