use actix_web::{HttpResponse, delete, get, patch, post, web};
use sqlx::PgConnection;
use uuid::Uuid;
use validator::Validate;

use super::{
    access::{lock_managed_job, require_readable_job},
    content::{JobContent, UpdateJobRequest},
    queries, rules,
    tasks::AnnounceJob,
    terms::JobStatus,
    types::Job,
};
use crate::{
    features::companies::require_company_admin,
    http::{ApiError, ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
    tasks::enqueue_tasks,
};

#[utoipa::path(params(IdempotencyKey), request_body = JobContent, responses((status = 201, body = Job)))]
#[post("/companies/{id}/jobs")]
pub async fn create_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<JobContent>,
) -> ApiResult<HttpResponse> {
    let job_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let company = require_company_admin(&mut transaction, member.id, *id).await?;
    if queries::insert_draft(&mut transaction, job_id, company.id, &content, now).await? {
        write_content(&state, &mut transaction, job_id, JobStatus::Draft, &content).await?;
    }
    let job = queries::get_visible_job(&mut transaction, member.id, job_id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(job))
}

#[utoipa::path(responses((status = 200, body = Job)))]
#[get("/jobs/{id}")]
pub async fn get_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let job = require_readable_job(&mut connection, member, *id, state.clock.now()).await?;
    Ok(HttpResponse::Ok().json(job))
}

/// Edits a job. A change of `status` publishes, closes or reopens it.
#[utoipa::path(request_body = UpdateJobRequest, responses((status = 200, body = Job)))]
#[patch("/jobs/{id}")]
pub async fn update_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateJobRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (job, _) = lock_managed_job(&mut transaction, member.id, *id, now).await?;

    let current_status = job.status;
    let content = body.0.apply_to(job);
    content.validate()?;
    write_content(&state, &mut transaction, *id, current_status, &content).await?;
    let updated_job = queries::get_visible_job(&mut transaction, member.id, *id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(updated_job))
}

/// Deletes a draft.
#[utoipa::path(responses((status = 204)))]
#[delete("/jobs/{id}")]
pub async fn delete_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let (job, _) = lock_managed_job(&mut transaction, member.id, *id, state.clock.now()).await?;
    if job.status != JobStatus::Draft {
        return Err(ApiError::conflict(
            "A published job cannot be deleted. Close it instead.",
        ));
    }
    queries::delete_job(&mut transaction, job.id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

/// Copies a job into a new draft.
#[utoipa::path(params(IdempotencyKey), responses((status = 201, body = Job)))]
#[post("/jobs/{id}/duplicate")]
pub async fn duplicate_job(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
) -> ApiResult<HttpResponse> {
    let draft_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let (job, company) = lock_managed_job(&mut transaction, member.id, *id, now).await?;
    let content = rules::copy_as_draft(job, now.date_naive());
    if queries::insert_draft(&mut transaction, draft_id, company.id, &content, now).await? {
        queries::update_job(&mut transaction, draft_id, &content, now).await?;
    }
    let draft = queries::get_visible_job(&mut transaction, member.id, draft_id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(draft))
}

/// Checks and stores `content`, and announces the job if this is its first publication.
async fn write_content(
    state: &AppState,
    connection: &mut PgConnection,
    job_id: Uuid,
    current_status: JobStatus,
    content: &JobContent,
) -> ApiResult<()> {
    let now = state.clock.now();
    rules::check_content(content, current_status, now.date_naive())?;
    queries::update_job(connection, job_id, content, now).await?;
    if (current_status, content.status) == (JobStatus::Draft, JobStatus::Open) {
        enqueue_tasks(connection, &[AnnounceJob { job_id }]).await?;
    }
    Ok(())
}
