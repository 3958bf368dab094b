use actix_web::{HttpResponse, delete, get, patch, post, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries, reply_queries,
    tasks::NotifyThreadParticipants,
    types::{ForumReply, ReplyContent, ReplyOrder},
};
use crate::{
    http::{ApiError, ApiResult, IdempotencyKey, Member, Page, PageQuery, ValidJson, ValidQuery},
    state::AppState,
    tasks::enqueue_tasks,
};

#[utoipa::path(params(ReplyOrder, PageQuery), responses((status = 200, body = Page<ForumReply>)))]
#[get("/forum/threads/{id}/replies")]
pub async fn list_replies(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    order: ValidQuery<ReplyOrder>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let thread = queries::get_visible_thread(&mut connection, member.id, *id).await?;
    let replies = reply_queries::list_replies(
        &mut connection,
        member.id,
        &thread,
        order.newest_first,
        &page,
    )
    .await?;
    Ok(HttpResponse::Ok().json(replies))
}

#[utoipa::path(params(IdempotencyKey), request_body = ReplyContent, responses((status = 201, body = ForumReply)))]
#[post("/forum/threads/{id}/replies")]
pub async fn create_reply(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<ReplyContent>,
) -> ApiResult<HttpResponse> {
    let reply_id = idempotency_key.derive_record_id(member.id);

    let mut transaction = state.pool.begin().await?;
    let thread = queries::get_visible_thread(&mut transaction, member.id, *id).await?;
    if reply_queries::insert_reply(
        &mut transaction,
        reply_id,
        thread.id,
        member.id,
        &content.body,
        state.clock.now(),
    )
    .await?
    {
        enqueue_tasks(&mut transaction, &[NotifyThreadParticipants { reply_id }]).await?;
    }
    let reply = reply_queries::get_visible_reply(&mut transaction, member.id, reply_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(reply))
}

#[utoipa::path(request_body = ReplyContent, responses((status = 200, body = ForumReply)))]
#[patch("/forum/replies/{id}")]
pub async fn update_reply(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    content: ValidJson<ReplyContent>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    require_own_reply(&mut connection, member.id, *id).await?;
    reply_queries::update_reply(&mut connection, *id, &content.body, state.clock.now()).await?;
    Ok(HttpResponse::Ok()
        .json(reply_queries::get_visible_reply(&mut connection, member.id, *id).await?))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/forum/replies/{id}")]
pub async fn delete_reply(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    // An author can also delete their reply from a thread that they may no longer see.
    if !reply_queries::is_reply_author(&mut transaction, member.id, *id).await? {
        require_own_reply(&mut transaction, member.id, *id).await?;
    }
    reply_queries::delete_reply(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn require_own_reply(
    connection: &mut PgConnection,
    member_id: Uuid,
    reply_id: Uuid,
) -> ApiResult<()> {
    let reply = reply_queries::get_visible_reply(connection, member_id, reply_id).await?;
    if reply.author_id != Some(member_id) {
        return Err(ApiError::forbidden(
            "Only its author can change this reply.",
        ));
    }
    Ok(())
}
