use actix_web::{HttpResponse, patch, post, web};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    access::{require_application_reviewer, require_job_reviewer},
    queries, status_queries,
    types::{Application, ApplicationCount, UpdateApplicationRequest, UpdateApplicationsRequest},
};
use crate::{
    features::{
        companies,
        jobs::{self, ApplicationStatus, JobStatus},
        notifications::{
            ApplicationOutcome, CreatedNotifications, NotificationEvent, create_notifications,
        },
    },
    http::{ApiError, ApiResult, Member, ValidJson},
    state::AppState,
};

#[utoipa::path(
    request_body = UpdateApplicationRequest,
    responses((status = 200, body = Application))
)]
#[patch("/applications/{id}")]
pub async fn update_application(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateApplicationRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let application = require_application_reviewer(&mut transaction, member.id, *id, now).await?;
    if application.withdrawn_at.is_some() {
        return Err(ApiError::conflict("This applicant has withdrawn."));
    }
    commit_status_change(
        &state,
        transaction,
        member.id,
        application.job_id,
        &[*id],
        body.status,
    )
    .await?;

    let mut connection = state.pool.acquire().await?;
    let updated = queries::get_visible_application(&mut connection, member.id, *id, now).await?;
    Ok(HttpResponse::Ok().json(updated))
}

/// Sets the status of several applications to the job, and returns how many changed. It skips
/// those that are withdrawn or have that status.
#[utoipa::path(
    request_body = UpdateApplicationsRequest,
    responses((status = 200, body = ApplicationCount))
)]
#[patch("/jobs/{id}/applications")]
pub async fn update_applications(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateApplicationsRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    require_job_reviewer(&mut transaction, member.id, *id, state.clock.now()).await?;
    let count = commit_status_change(
        &state,
        transaction,
        member.id,
        *id,
        &body.application_ids,
        body.status,
    )
    .await?;
    Ok(HttpResponse::Ok().json(ApplicationCount { count }))
}

/// Tells each undecided applicant, once, that the job has closed. Their status does not change.
#[utoipa::path(responses((status = 200, body = ApplicationCount)))]
#[post("/jobs/{id}/closure-notices")]
pub async fn send_closure_notices(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let job = jobs::get_job_summary(&mut transaction, member.id, *id, now).await?;
    companies::require_company_admin(&mut transaction, member.id, job.company_id).await?;
    if job.status != JobStatus::Closed {
        return Err(ApiError::conflict("Close this job first."));
    }

    let applicant_ids = status_queries::mark_closure_notified(&mut transaction, *id, now).await?;
    let event = NotificationEvent::JobClosed { job_id: job.id };
    let notifications = create_notifications(
        &state,
        &mut transaction,
        &applicant_ids,
        Some(member.id),
        event,
    )
    .await?;
    transaction.commit().await?;
    notifications.publish(&state);

    let count = applicant_ids.len() as i32;
    Ok(HttpResponse::Ok().json(ApplicationCount { count }))
}

/// Sets `status`, notifies the applicants and commits. Returns how many applications changed.
async fn commit_status_change(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    admin_id: Uuid,
    job_id: Uuid,
    application_ids: &[Uuid],
    status: ApplicationStatus,
) -> ApiResult<i32> {
    let now = state.clock.now();
    let connection = &mut *transaction;
    let applicant_ids =
        status_queries::update_statuses(connection, admin_id, job_id, application_ids, status, now)
            .await?;
    let notifications = match select_outcome(status) {
        Some(outcome) => {
            let event = NotificationEvent::ApplicationStatusChanged { job_id, outcome };
            create_notifications(state, connection, &applicant_ids, Some(admin_id), event).await?
        }
        None => CreatedNotifications::default(),
    };
    transaction.commit().await?;
    notifications.publish(state);
    Ok(applicant_ids.len() as i32)
}

/// A return to `submitted` corrects a mistake, so the applicant is not notified of it.
fn select_outcome(status: ApplicationStatus) -> Option<ApplicationOutcome> {
    match status {
        ApplicationStatus::Submitted => None,
        ApplicationStatus::Reviewed => Some(ApplicationOutcome::Reviewed),
        ApplicationStatus::Shortlisted => Some(ApplicationOutcome::Shortlisted),
        ApplicationStatus::Rejected => Some(ApplicationOutcome::Rejected),
        ApplicationStatus::Hired => Some(ApplicationOutcome::Hired),
    }
}
