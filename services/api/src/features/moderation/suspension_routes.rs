use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{
    history_queries::insert_member_action,
    suspension_queries,
    types::{ModerationActionKind, SuspendMemberRequest, Suspension},
};
use crate::{
    features::auth,
    http::{ApiError, ApiResult, Moderator, Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    state::AppState,
};

#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Suspension>)))]
#[get("/moderation/suspensions")]
pub async fn list_suspensions(
    _moderator: Moderator,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let rows =
        suspension_queries::list_suspensions(&mut connection, before, page.get_row_limit()).await?;
    Ok(HttpResponse::Ok()
        .json(page.build_page(rows, |row| TimeCursor::new(row.created_at, row.user_id))))
}

/// Signs the member out and hides their profile and content. Sign-in shows them the reason.
#[utoipa::path(request_body = SuspendMemberRequest, responses((status = 204)))]
#[put("/moderation/suspensions/{userId}")]
pub async fn suspend_member(
    moderator: Moderator,
    state: web::Data<AppState>,
    user_id: web::Path<Uuid>,
    body: ValidJson<SuspendMemberRequest>,
) -> ApiResult<HttpResponse> {
    if *user_id == moderator.id {
        return Err(ApiError::forbidden("You cannot suspend yourself."));
    }
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if suspension_queries::insert_suspension(&mut transaction, *user_id, &body.reason, now).await? {
        insert_member_action(
            &mut transaction,
            ModerationActionKind::Suspend,
            moderator.id,
            *user_id,
            Some(&body.reason),
            now,
        )
        .await?;
    }
    let revoked_tokens = auth::revoke_access_tokens(&mut transaction, *user_id, None).await?;
    transaction.commit().await?;

    revoked_tokens.close_sockets(&state);
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204)))]
#[delete("/moderation/suspensions/{userId}")]
pub async fn restore_member(
    moderator: Moderator,
    state: web::Data<AppState>,
    user_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    if suspension_queries::delete_suspension(&mut transaction, *user_id).await? {
        insert_member_action(
            &mut transaction,
            ModerationActionKind::Restore,
            moderator.id,
            *user_id,
            None,
            state.clock.now(),
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
