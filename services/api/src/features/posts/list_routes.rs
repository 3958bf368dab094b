use actix_web::{HttpResponse, get, web};

use super::{
    list_queries,
    types::{Post, PostFilter},
};
use crate::{
    http::{ApiError, ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Lists the member's own posts, those of members they follow and those in their categories.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/feed")]
pub async fn list_feed_posts(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let posts =
        list_queries::list_feed_posts(&mut connection, member.id, before, page.get_row_limit())
            .await?;
    Ok(HttpResponse::Ok().json(page.build_page(posts, get_sort_key)))
}

/// Lists the posts of one author or one project, newest first.
#[utoipa::path(params(PostFilter, PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/posts")]
pub async fn list_posts(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<PostFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let row_limit = page.get_row_limit();
    let mut connection = state.pool.acquire().await?;
    let posts = match (filter.author_id, filter.project_id) {
        (Some(author_id), None) => {
            list_queries::list_author_posts(
                &mut connection,
                member.id,
                author_id,
                before,
                row_limit,
            )
            .await?
        }
        (None, Some(project_id)) => {
            list_queries::list_project_posts(
                &mut connection,
                member.id,
                project_id,
                before,
                row_limit,
            )
            .await?
        }
        _ => {
            return Err(ApiError::bad_request(
                "The query must have exactly one of authorId and projectId",
            ));
        }
    };
    Ok(HttpResponse::Ok().json(page.build_page(posts, get_sort_key)))
}

fn get_sort_key(post: &Post) -> TimeCursor {
    TimeCursor::new(post.created_at, post.id)
}
