use actix_web::{HttpResponse, get, post, web};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    review::load_review,
    types::{Application, ApplicationDetail, CreateApplicationRequest},
};
use crate::{
    features::{
        jobs,
        media::{self, MediaPurpose},
        notifications::{NotificationEvent, create_notifications},
    },
    http::{
        ApiError, ApiResult, ErrorCode, IdempotencyKey, Member, Page, PageQuery, TimeCursor,
        ValidJson, ValidQuery,
    },
    state::AppState,
};

#[utoipa::path(
    params(IdempotencyKey),
    request_body = CreateApplicationRequest,
    responses((status = 201, body = Application))
)]
#[post("/jobs/{id}/applications")]
pub async fn create_application(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: ValidJson<CreateApplicationRequest>,
) -> ApiResult<HttpResponse> {
    let application_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let connection = &mut *transaction;

    // A repeated request succeeds even if the job has closed since the first.
    if let Some(stored) =
        queries::find_visible_application(connection, member.id, application_id, now).await?
    {
        return Ok(HttpResponse::Created().json(stored));
    }
    let admin_ids = lock_job_for_applicant(connection, member.id, *id, now).await?;
    media::require_own_uploads(
        connection,
        member.id,
        &[body.cv_url],
        MediaPurpose::Cv,
        "cvUrl",
    )
    .await?;
    queries::insert_application(connection, application_id, *id, member.id, &body, now).await?;
    let application = queries::find_visible_application(connection, member.id, application_id, now)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::AlreadyApplied,
                "You have already applied for this job.",
            )
        })?;

    let event = NotificationEvent::ApplicationReceived { application_id };
    let notifications =
        create_notifications(&state, connection, &admin_ids, Some(member.id), event).await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Created().json(application))
}

/// Checks that `applicant_id` may apply to the job, and returns the admins who receive it.
async fn lock_job_for_applicant(
    connection: &mut PgConnection,
    applicant_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Vec<Uuid>> {
    let job = jobs::lock_open_job(connection, applicant_id, job_id, now).await?;
    let admin_ids = queries::list_recipient_ids(connection, job.company_id, applicant_id).await?;
    if admin_ids.contains(&applicant_id) {
        return Err(ApiError::forbidden(
            "You are an admin of this company, so you cannot apply for its jobs.",
        ));
    }
    if admin_ids.is_empty() {
        // The message omits the cause, which would reveal a block or a suspension.
        return Err(ApiError::conflict(
            "This company cannot take your application at the moment.",
        ));
    }
    Ok(admin_ids)
}

/// Lists the caller's applications, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Application>)))]
#[get("/me/applications")]
pub async fn list_my_applications(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let (row_limit, now) = (page.get_row_limit(), state.clock.now());
    let mut connection = state.pool.acquire().await?;
    let rows =
        queries::list_own_applications(&mut connection, member.id, before, row_limit, now).await?;
    let applications = page.build_page(rows, |row| TimeCursor::new(row.created_at, row.id));
    Ok(HttpResponse::Ok().json(applications))
}

/// Returns an application to its applicant, or to an admin of its company on any plan.
#[utoipa::path(responses((status = 200, body = ApplicationDetail)))]
#[get("/applications/{id}")]
pub async fn get_application(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let application =
        queries::get_visible_application(&mut connection, member.id, *id, now).await?;
    let review = if application.user_id == member.id {
        None
    } else {
        Some(load_review(&mut connection, member.id, &application, now).await?)
    };
    Ok(HttpResponse::Ok().json(ApplicationDetail {
        application,
        review,
    }))
}

/// Sets `withdrawnAt` and leaves `status`. The member cannot apply to the job again.
#[utoipa::path(responses((status = 200, body = Application)))]
#[post("/applications/{id}/withdraw")]
pub async fn withdraw_application(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let application =
        queries::get_visible_application(&mut connection, member.id, *id, now).await?;
    if application.user_id != member.id {
        return Err(ApiError::forbidden(
            "Only the applicant can withdraw an application.",
        ));
    }

    queries::set_withdrawn(&mut connection, *id, now).await?;
    let withdrawn = queries::get_visible_application(&mut connection, member.id, *id, now).await?;
    Ok(HttpResponse::Ok().json(withdrawn))
}
