use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{access::require_readable_job, saved_job_queries, types::Job};
use crate::{
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Lists the member's saved jobs, closed ones included, most recently saved first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Job>)))]
#[get("/me/saved-jobs")]
pub async fn list_saved_jobs(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let rows = saved_job_queries::list_saved_jobs(
        &mut connection,
        member.id,
        before,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    let row_page = page.build_page(rows, |row| TimeCursor::new(row.saved_at, row.job.id));
    Ok(HttpResponse::Ok().json(row_page.map(|row| row.job)))
}

#[utoipa::path(responses((status = 204)))]
#[put("/jobs/{id}/save")]
pub async fn save_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let job = require_readable_job(&mut connection, member, *id, now).await?;
    saved_job_queries::insert_saved_job(&mut connection, member.id, job.id, now).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 204)))]
#[delete("/jobs/{id}/save")]
pub async fn unsave_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    saved_job_queries::delete_saved_job(&mut connection, member.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
