use actix_web::{HttpResponse, delete, get, patch, post, put, web};
use sqlx::PgConnection;
use uuid::Uuid;
use validator::Validate;

use super::{
    queries,
    types::{LikeState, Post, PostContent, UpdatePostRequest},
};
use crate::{
    features::{
        media::{self, MediaPurpose},
        notifications::{CreatedNotifications, NotificationEvent, create_notifications},
    },
    http::{ApiError, ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
};

#[utoipa::path(params(IdempotencyKey), request_body = PostContent, responses((status = 201, body = Post)))]
#[post("/posts")]
pub async fn create_post(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<PostContent>,
) -> ApiResult<HttpResponse> {
    let post_id = idempotency_key.derive_record_id(member.id);

    let mut transaction = state.pool.begin().await?;
    check_content(&mut transaction, member.id, &content, None).await?;
    if queries::insert_post(
        &mut transaction,
        post_id,
        member.id,
        &content,
        state.clock.now(),
    )
    .await?
    {
        queries::insert_images(&mut transaction, post_id, &content.image_urls).await?;
    }
    let post = queries::get_visible_post(&mut transaction, member.id, post_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(post))
}

#[utoipa::path(responses((status = 200, body = Post)))]
#[get("/posts/{id}")]
pub async fn get_post(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(queries::get_visible_post(&mut connection, member.id, *id).await?))
}

#[utoipa::path(request_body = UpdatePostRequest, responses((status = 200, body = Post)))]
#[patch("/posts/{id}")]
pub async fn update_post(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdatePostRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_post(&mut transaction, *id).await?;
    let post = require_own_post(&mut transaction, member.id, *id).await?;

    let content = body.0.apply_to(&post);
    content.validate()?;
    check_content(&mut transaction, member.id, &content, post.project_id).await?;
    queries::update_post(&mut transaction, post.id, &content, state.clock.now()).await?;
    let updated_post = queries::get_visible_post(&mut transaction, member.id, post.id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(updated_post))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/posts/{id}")]
pub async fn delete_post(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let post = require_own_post(&mut connection, member.id, *id).await?;
    queries::delete_post(&mut connection, post.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 200, body = LikeState)))]
#[put("/posts/{id}/like")]
pub async fn like_post(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let post = queries::get_visible_post(&mut transaction, member.id, *id).await?;
    let mut notifications = CreatedNotifications::default();
    if queries::insert_like(&mut transaction, post.id, member.id, state.clock.now()).await? {
        let event = NotificationEvent::PostLiked { post_id: post.id };
        notifications = create_notifications(
            &state,
            &mut transaction,
            &[post.author_id],
            Some(member.id),
            event,
        )
        .await?;
    }
    transaction.commit().await?;
    notifications.publish(&state);

    let like_count = post.like_count + i32::from(!post.liked);
    Ok(HttpResponse::Ok().json(LikeState {
        liked: true,
        like_count,
    }))
}

#[utoipa::path(responses((status = 200, body = LikeState)))]
#[delete("/posts/{id}/like")]
pub async fn unlike_post(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let post = queries::get_visible_post(&mut connection, member.id, *id).await?;
    queries::delete_like(&mut connection, post.id, member.id).await?;

    let like_count = post.like_count - i32::from(post.liked);
    Ok(HttpResponse::Ok().json(LikeState {
        liked: false,
        like_count,
    }))
}

async fn require_own_post(
    connection: &mut PgConnection,
    member_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Post> {
    let post = queries::get_visible_post(connection, member_id, post_id).await?;
    if post.author_id != member_id {
        return Err(ApiError::forbidden("Only its author can change this post."));
    }
    Ok(post)
}

/// An edit may keep `current_project_id` even if that project has since been hidden.
async fn check_content(
    connection: &mut PgConnection,
    author_id: Uuid,
    content: &PostContent,
    current_project_id: Option<Uuid>,
) -> ApiResult<()> {
    if content.text.is_empty() && content.image_urls.is_empty() {
        return Err(ApiError::invalid_field(
            "text",
            "This post is empty. Write something or add an image.",
        ));
    }
    if let Some(project_id) = content.project_id
        && content.project_id != current_project_id
        && !queries::is_project_visible(connection, author_id, project_id).await?
    {
        return Err(ApiError::invalid_field(
            "projectId",
            "This project is no longer available.",
        ));
    }
    media::require_own_uploads(
        connection,
        author_id,
        &content.image_urls,
        MediaPurpose::PostImage,
        "imageUrls",
    )
    .await
}
