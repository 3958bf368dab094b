use actix_web::{HttpResponse, delete, get, web};
use uuid::Uuid;

use super::{saved_cv_queries, types::Upload};
use crate::{
    http::{ApiError, ApiResult, Member, Page},
    state::AppState,
};

/// Lists all of the member's saved CVs, newest first, in one page.
#[utoipa::path(responses((status = 200, body = Page<Upload>)))]
#[get("/me/cvs")]
pub async fn list_saved_cvs(member: Member, state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let items =
        saved_cv_queries::list_saved_cvs(&mut *state.pool.acquire().await?, member.id).await?;
    Ok(HttpResponse::Ok().json(Page {
        items,
        next_cursor: None,
    }))
}

/// Removes a CV from the saved list. Applications that have it keep it.
#[utoipa::path(responses((status = 204)))]
#[delete("/me/cvs/{id}")]
pub async fn delete_saved_cv(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if !saved_cv_queries::unsave_cv(&mut *state.pool.acquire().await?, member.id, *id).await? {
        return Err(ApiError::not_found("CV"));
    }
    Ok(HttpResponse::NoContent().finish())
}
