use actix_web::{HttpResponse, get, web};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    list_queries,
    search_types::{JobCursor, JobFilter},
    terms::JobStatus,
    types::{Job, ManagedJobFilter, ManagedJobPage},
};
use crate::{
    features::companies::{get_visible_company, require_company_admin},
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Lists the open jobs that match every filter: sponsored ones first, then the newest.
#[utoipa::path(params(JobFilter, PageQuery), responses((status = 200, body = Page<Job>)))]
#[get("/jobs")]
pub async fn list_jobs(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<JobFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let previous = page.decode_cursor()?.unwrap_or(JobCursor::new(now));
    let row_limit = page.get_row_limit();
    let mut connection = state.pool.acquire().await?;
    let rows = list_queries::search_jobs(
        &mut connection,
        member.id,
        &filter,
        previous,
        row_limit,
        now,
    )
    .await?;
    Ok(HttpResponse::Ok().json(page.build_page(rows, |row| row.cursor).map(|row| row.job)))
}

/// Lists a company's open jobs, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Job>)))]
#[get("/companies/{id}/jobs")]
pub async fn list_company_jobs(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let jobs =
        load_company_page(&mut connection, member.id, *id, JobStatus::Open, &page, now).await?;
    // A visible job implies a visible company, so only an empty page needs the check for 404.
    if jobs.items.is_empty() {
        get_visible_company(&mut connection, member.id, *id, now).await?;
    }
    Ok(HttpResponse::Ok().json(jobs))
}

/// Lists a company's jobs of one status for its admins, newest first.
#[utoipa::path(params(ManagedJobFilter, PageQuery), responses((status = 200, body = ManagedJobPage)))]
#[get("/companies/{id}/managed-jobs")]
pub async fn list_managed_jobs(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    filter: ValidQuery<ManagedJobFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    require_company_admin(&mut connection, member.id, *id).await?;
    let jobs =
        load_company_page(&mut connection, member.id, *id, filter.status, &page, now).await?;
    Ok(HttpResponse::Ok().json(ManagedJobPage {
        items: jobs.items,
        next_cursor: jobs.next_cursor,
        counts: list_queries::count_company_jobs(&mut connection, *id, now).await?,
    }))
}

async fn load_company_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    company_id: Uuid,
    status: JobStatus,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<Job>> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let row_limit = page.get_row_limit();
    let jobs = list_queries::list_company_jobs(
        connection, viewer_id, company_id, status, before, row_limit, now,
    )
    .await?;
    Ok(page.build_page(jobs, |job| {
        TimeCursor::new(job.published_at.unwrap_or(job.created_at), job.id)
    }))
}
