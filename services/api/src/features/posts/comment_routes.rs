use actix_web::{HttpResponse, delete, get, patch, post, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    comment_queries, queries,
    types::{Comment, CommentContent},
};
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    http::{
        ApiError, ApiResult, IdempotencyKey, Member, Page, PageQuery, TimeCursor, ValidJson,
        ValidQuery,
    },
    state::AppState,
};

/// Lists a post's comments, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Comment>)))]
#[get("/posts/{id}/comments")]
pub async fn list_comments(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let mut connection = state.pool.acquire().await?;
    let post = queries::get_visible_post(&mut connection, member.id, *id).await?;
    let comments = comment_queries::list_comments(
        &mut connection,
        member.id,
        post.id,
        after,
        page.get_row_limit(),
    )
    .await?;
    Ok(
        HttpResponse::Ok().json(page.build_page(comments, |comment| {
            TimeCursor::new(comment.created_at, comment.id)
        })),
    )
}

#[utoipa::path(params(IdempotencyKey), request_body = CommentContent, responses((status = 201, body = Comment)))]
#[post("/posts/{id}/comments")]
pub async fn create_comment(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<CommentContent>,
) -> ApiResult<HttpResponse> {
    let comment_id = idempotency_key.derive_record_id(member.id);

    let mut transaction = state.pool.begin().await?;
    let post = queries::get_visible_post(&mut transaction, member.id, *id).await?;
    comment_queries::insert_comment(
        &mut transaction,
        comment_id,
        post.id,
        member.id,
        &content.text,
        state.clock.now(),
    )
    .await?;
    let comment =
        comment_queries::get_visible_comment(&mut transaction, member.id, comment_id).await?;
    let event = NotificationEvent::PostCommented { comment_id };
    let notifications = create_notifications(
        &state,
        &mut transaction,
        &[post.author_id],
        Some(member.id),
        event,
    )
    .await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Created().json(comment))
}

#[utoipa::path(request_body = CommentContent, responses((status = 200, body = Comment)))]
#[patch("/comments/{id}")]
pub async fn update_comment(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    content: ValidJson<CommentContent>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    require_own_comment(&mut connection, member.id, *id).await?;
    comment_queries::update_comment(&mut connection, *id, &content.text, state.clock.now()).await?;
    Ok(HttpResponse::Ok()
        .json(comment_queries::get_visible_comment(&mut connection, member.id, *id).await?))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/comments/{id}")]
pub async fn delete_comment(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    // An author can also delete their comment from a post that they may no longer see.
    if !comment_queries::is_comment_author(&mut connection, member.id, *id).await? {
        require_own_comment(&mut connection, member.id, *id).await?;
    }
    comment_queries::delete_comment(&mut connection, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn require_own_comment(
    connection: &mut PgConnection,
    member_id: Uuid,
    comment_id: Uuid,
) -> ApiResult<()> {
    let comment = comment_queries::get_visible_comment(connection, member_id, comment_id).await?;
    if comment.author_id != member_id {
        return Err(ApiError::forbidden(
            "Only its author can change this comment.",
        ));
    }
    Ok(())
}
