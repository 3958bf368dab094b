use actix_web::{HttpResponse, delete, get, patch, post, put, web};
use sqlx::PgConnection;
use uuid::Uuid;
use validator::Validate;

use super::{
    list_queries, queries, reply_queries, search_queries,
    types::{
        ForumCategory, ForumThread, SetAnswerRequest, ThreadContent, ThreadFilter,
        UpdateThreadRequest,
    },
};
use crate::{
    features::notifications::{CreatedNotifications, NotificationEvent, create_notifications},
    http::{ApiError, ApiResult, IdempotencyKey, Member, Page, PageQuery, ValidJson, ValidQuery},
    state::AppState,
};

/// Lists all categories in one page.
#[utoipa::path(responses((status = 200, body = Page<ForumCategory>)))]
#[get("/forum/categories")]
pub async fn list_forum_categories(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let items = list_queries::list_categories(&mut *state.pool.acquire().await?, member.id).await?;
    Ok(HttpResponse::Ok().json(Page {
        items,
        next_cursor: None,
    }))
}

#[utoipa::path(params(ThreadFilter, PageQuery), responses((status = 200, body = Page<ForumThread>)))]
#[get("/forum/threads")]
pub async fn list_threads(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<ThreadFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let threads = if filter.q.trim().is_empty() {
        list_queries::list_threads(&mut connection, member.id, filter.category, &page).await?
    } else {
        search_queries::search_threads(&mut connection, member.id, &filter, &page).await?
    };
    Ok(HttpResponse::Ok().json(threads))
}

#[utoipa::path(params(IdempotencyKey), request_body = ThreadContent, responses((status = 201, body = ForumThread)))]
#[post("/forum/threads")]
pub async fn create_thread(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<ThreadContent>,
) -> ApiResult<HttpResponse> {
    let thread_id = idempotency_key.derive_record_id(member.id);
    let mut connection = state.pool.acquire().await?;
    queries::insert_thread(
        &mut connection,
        thread_id,
        member.id,
        &content,
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Created()
        .json(queries::get_visible_thread(&mut connection, member.id, thread_id).await?))
}

#[utoipa::path(responses((status = 200, body = ForumThread)))]
#[get("/forum/threads/{id}")]
pub async fn get_thread(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(
        HttpResponse::Ok()
            .json(queries::get_visible_thread(&mut connection, member.id, *id).await?),
    )
}

#[utoipa::path(request_body = UpdateThreadRequest, responses((status = 200, body = ForumThread)))]
#[patch("/forum/threads/{id}")]
pub async fn update_thread(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateThreadRequest>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let content = body
        .0
        .apply_to(require_own_thread(&mut connection, member.id, *id).await?);
    content.validate()?;
    queries::update_thread(&mut connection, *id, &content, state.clock.now()).await?;
    Ok(
        HttpResponse::Ok()
            .json(queries::get_visible_thread(&mut connection, member.id, *id).await?),
    )
}

/// Deletes the thread with its replies.
#[utoipa::path(responses((status = 204)))]
#[delete("/forum/threads/{id}")]
pub async fn delete_thread(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    require_own_thread(&mut connection, member.id, *id).await?;
    queries::delete_thread(&mut connection, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Marks one reply as the answer, in place of any other.
#[utoipa::path(request_body = SetAnswerRequest, responses((status = 200, body = ForumThread)))]
#[put("/forum/threads/{id}/answer")]
pub async fn set_thread_answer(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<SetAnswerRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    require_own_thread(&mut transaction, member.id, *id).await?;

    let mut notifications = CreatedNotifications::default();
    if let Some(reply_id) = body.reply_id {
        let reply = reply_queries::get_visible_reply(&mut transaction, member.id, reply_id).await?;
        if reply.thread_id != *id {
            return Err(ApiError::not_found("reply"));
        }
        let event = NotificationEvent::ReplyMarkedAsAnswer { reply_id };
        notifications = create_notifications(
            &state,
            &mut transaction,
            reply.author_id.as_slice(),
            Some(member.id),
            event,
        )
        .await?;
    }
    queries::set_answer(&mut transaction, *id, body.reply_id).await?;
    let thread = queries::get_visible_thread(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;

    notifications.publish(&state);
    Ok(HttpResponse::Ok().json(thread))
}

async fn require_own_thread(
    connection: &mut PgConnection,
    member_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<ForumThread> {
    let thread = queries::get_visible_thread(connection, member_id, thread_id).await?;
    if thread.author_id != Some(member_id) {
        return Err(ApiError::forbidden(
            "Only its author can change this thread.",
        ));
    }
    Ok(thread)
}
