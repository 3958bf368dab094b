use actix_web::{HttpResponse, delete, get, patch, post, web};
use uuid::Uuid;

use super::{
    saved_search_queries as queries,
    search_types::{JobFilter, SavedSearch, UpdateSavedSearchRequest},
};
use crate::{
    http::{ApiError, ApiResult, Member, Page, ValidJson},
    state::AppState,
};

const MAX_SAVED_SEARCH_COUNT: usize = 20;

/// Lists all of the member's saved searches in one page, newest first.
#[utoipa::path(responses((status = 200, body = Page<SavedSearch>)))]
#[get("/me/saved-searches")]
pub async fn list_saved_searches(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(Page {
        items: queries::list_saved_searches(&mut connection, member.id).await?,
        next_cursor: None,
    }))
}

/// Saves a search with alerts enabled. Saving the same filter again returns the stored search.
#[utoipa::path(request_body = JobFilter, responses((status = 201, body = SavedSearch)))]
#[post("/me/saved-searches")]
pub async fn create_saved_search(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidJson<JobFilter>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_saved_searches(&mut transaction, member.id).await?;
    let search =
        queries::upsert_saved_search(&mut transaction, member.id, &filter, state.clock.now())
            .await?;
    let searches = queries::list_saved_searches(&mut transaction, member.id).await?;
    if searches.len() > MAX_SAVED_SEARCH_COUNT {
        return Err(ApiError::conflict(format!(
            "You can keep {MAX_SAVED_SEARCH_COUNT} job alerts. Delete one to add another."
        )));
    }
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(search))
}

#[utoipa::path(request_body = UpdateSavedSearchRequest, responses((status = 200, body = SavedSearch)))]
#[patch("/me/saved-searches/{id}")]
pub async fn update_saved_search(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateSavedSearchRequest>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let search = queries::set_alerts_enabled(&mut connection, member.id, *id, body.alerts_enabled)
        .await?
        .ok_or_else(|| ApiError::not_found("job alert"))?;
    Ok(HttpResponse::Ok().json(search))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/me/saved-searches/{id}")]
pub async fn delete_saved_search(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    queries::delete_saved_search(&mut connection, member.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
