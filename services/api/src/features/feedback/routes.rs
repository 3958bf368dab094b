use actix_web::{HttpResponse, get, post, web};

use super::{
    queries,
    types::{CreateFeedbackRequest, Feedback},
};
use crate::{
    http::{
        ApiResult, IdempotencyKey, Member, Moderator, Page, PageQuery, TimeCursor, ValidJson,
        ValidQuery,
    },
    state::AppState,
};

#[utoipa::path(params(IdempotencyKey), request_body = CreateFeedbackRequest, responses((status = 201, body = Feedback)))]
#[post("/feedback")]
pub async fn create_feedback(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    request: ValidJson<CreateFeedbackRequest>,
) -> ApiResult<HttpResponse> {
    let feedback_id = idempotency_key.derive_record_id(member.id);
    let mut connection = state.pool.acquire().await?;
    let feedback = queries::insert_feedback(
        &mut connection,
        feedback_id,
        member.id,
        &request,
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Created().json(feedback))
}

/// Lists submitted feedback, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Feedback>)))]
#[get("/moderation/feedback")]
pub async fn list_feedback(
    _moderator: Moderator,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let rows = queries::list_feedback(&mut connection, before, page.get_row_limit()).await?;
    Ok(HttpResponse::Ok()
        .json(page.build_page(rows, |row| TimeCursor::new(row.created_at, row.id))))
}
