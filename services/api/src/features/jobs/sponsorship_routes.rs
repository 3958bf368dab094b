use actix_web::{HttpResponse, delete, put, web};
use uuid::Uuid;

use super::{
    access::lock_managed_job, content::SponsorJobRequest, queries, rules, terms::JobStatus,
    types::Job,
};
use crate::{
    http::{ApiError, ApiResult, Member, ValidJson},
    state::AppState,
};

#[utoipa::path(request_body = SponsorJobRequest, responses((status = 200, body = Job)))]
#[put("/jobs/{id}/sponsorship")]
pub async fn sponsor_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<SponsorJobRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (job, company) = lock_managed_job(&mut transaction, member.id, *id, now).await?;
    let plan_expires_at = company.require_premium("Sponsoring a job", now)?;
    if job.status != JobStatus::Open {
        return Err(ApiError::conflict("Only an open job can be sponsored."));
    }
    rules::check_sponsorship_end(body.sponsored_until, plan_expires_at, now)?;

    queries::set_sponsorship(&mut transaction, job.id, body.sponsored_until, now).await?;
    let updated_job = queries::get_visible_job(&mut transaction, member.id, job.id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(updated_job))
}

#[utoipa::path(responses((status = 200, body = Job)))]
#[delete("/jobs/{id}/sponsorship")]
pub async fn end_job_sponsorship(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (job, _) = lock_managed_job(&mut transaction, member.id, *id, now).await?;

    queries::set_sponsorship(&mut transaction, job.id, now, now).await?;
    let updated_job = queries::get_visible_job(&mut transaction, member.id, job.id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(updated_job))
}
