use actix_web::{HttpResponse, get, web};

use super::{
    queries,
    types::{NewsFilter, NewsItem},
};
use crate::{
    http::{ApiError, ApiResult, ErrorCode, Member, ValidQuery},
    state::AppState,
};

const DEFAULT_ITEM_COUNT: i32 = 100;

/// Lists the newest items. Returns 503 when nothing is stored and a feed has failed.
#[utoipa::path(params(NewsFilter), responses((status = 200, body = Vec<NewsItem>)))]
#[get("/news")]
pub async fn list_news_items(
    _member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<NewsFilter>,
) -> ApiResult<HttpResponse> {
    let row_limit = filter.limit.unwrap_or(DEFAULT_ITEM_COUNT).into();
    let mut connection = state.pool.acquire().await?;
    let items = queries::list_items(&mut connection, filter.source.as_deref(), row_limit).await?;
    if items.is_empty() && queries::is_news_unavailable(&mut connection).await? {
        return Err(ApiError::new(
            ErrorCode::ServiceUnavailable,
            "News unavailable, pull to retry.",
        ));
    }
    Ok(HttpResponse::Ok().json(items))
}

/// Lists the names that the `source` filter accepts.
#[utoipa::path(responses((status = 200, body = Vec<String>, content_type = "application/json")))]
#[get("/news/sources")]
pub async fn list_news_sources(
    _member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(queries::list_sources(&mut connection).await?))
}
