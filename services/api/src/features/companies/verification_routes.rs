use actix_web::{HttpResponse, get, post, web};
use uuid::Uuid;

use super::{
    access::{lock_administered_company, require_independent_moderator},
    admin_queries,
    queries::{lock_company, set_verified},
    types::RejectionRequest,
    verification_queries as queries,
    verification_types::{VerificationEvidence, VerificationRequest, VerificationStatus},
};
use crate::{
    features::{
        auth,
        notifications::{NotificationEvent, create_notifications},
    },
    http::{
        ApiError, ApiResult, IdempotencyKey, Member, Moderator, Page, PageQuery, TimeCursor,
        ValidJson, ValidQuery,
    },
    state::AppState,
};

/// Asks the moderators to verify the company. A new request replaces a rejected one.
#[utoipa::path(
    params(IdempotencyKey),
    request_body = VerificationEvidence,
    responses((status = 201, body = VerificationRequest))
)]
#[post("/companies/{id}/verification-requests")]
pub async fn create_verification_request(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    evidence: ValidJson<VerificationEvidence>,
) -> ApiResult<HttpResponse> {
    let request_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_administered_company(&mut transaction, member.id, *id).await?;

    if let Some(previous) = queries::find_company_request(&mut transaction, *id).await? {
        if previous.id == request_id {
            return Ok(HttpResponse::Created().json(previous));
        }
        require_rejected(previous.status)?;
        queries::delete_company_request(&mut transaction, *id).await?;
    }
    queries::insert_request(&mut transaction, request_id, *id, member.id, &evidence, now).await?;

    let moderator_ids = auth::list_moderator_ids(&mut transaction).await?;
    let event = NotificationEvent::VerificationRequested { company_id: *id };
    let notifications =
        create_notifications(&state, &mut transaction, &moderator_ids, None, event).await?;
    let request = queries::get_request(&mut transaction, request_id).await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Created().json(request))
}

/// Lists the pending requests, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<VerificationRequest>)))]
#[get("/moderation/verification-requests")]
pub async fn list_verification_requests(
    _moderator: Moderator,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let mut connection = state.pool.acquire().await?;
    let rows = queries::list_pending_requests(&mut connection, after, page.get_row_limit()).await?;
    let requests = page.build_page(rows, |row| TimeCursor::new(row.created_at, row.id));
    Ok(HttpResponse::Ok().json(requests))
}

#[utoipa::path(responses((status = 200, body = VerificationRequest)))]
#[post("/moderation/verification-requests/{id}/approve")]
pub async fn approve_verification_request(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let request =
        decide_request(&state, moderator, *id, VerificationStatus::Approved, None).await?;
    Ok(HttpResponse::Ok().json(request))
}

#[utoipa::path(
    request_body = RejectionRequest,
    responses((status = 200, body = VerificationRequest))
)]
#[post("/moderation/verification-requests/{id}/reject")]
pub async fn reject_verification_request(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<RejectionRequest>,
) -> ApiResult<HttpResponse> {
    let reason = Some(body.0.reason);
    let request =
        decide_request(&state, moderator, *id, VerificationStatus::Rejected, reason).await?;
    Ok(HttpResponse::Ok().json(request))
}

fn require_rejected(status: VerificationStatus) -> ApiResult<()> {
    let message = match status {
        VerificationStatus::Rejected => return Ok(()),
        VerificationStatus::Pending => "This company is already waiting to be verified.",
        VerificationStatus::Approved => "This company is already verified.",
    };
    Err(ApiError::conflict(message))
}

/// A repeat of the same decision changes nothing.
async fn decide_request(
    state: &AppState,
    moderator: Moderator,
    request_id: Uuid,
    status: VerificationStatus,
    rejection_reason: Option<String>,
) -> ApiResult<VerificationRequest> {
    let mut transaction = state.pool.begin().await?;
    let company_id = queries::get_request(&mut transaction, request_id)
        .await?
        .company
        .id;
    require_independent_moderator(&mut transaction, moderator.id, company_id).await?;
    // Read the request again under the lock: a new name or logo may have deleted it meanwhile.
    lock_company(&mut transaction, company_id).await?;
    let mut request = queries::get_request(&mut transaction, request_id).await?;
    if request.status == status {
        return Ok(request);
    }
    if request.status != VerificationStatus::Pending {
        return Err(ApiError::conflict("This request is already decided."));
    }

    request.status = status;
    request.rejection_reason = rejection_reason;
    queries::update_decision(&mut transaction, &request).await?;
    let approved = status == VerificationStatus::Approved;
    set_verified(&mut transaction, company_id, approved).await?;

    let admin_ids = admin_queries::list_admin_ids(&mut transaction, company_id).await?;
    let event = NotificationEvent::VerificationDecided {
        company_id,
        approved,
    };
    let notifications =
        create_notifications(state, &mut transaction, &admin_ids, None, event).await?;
    transaction.commit().await?;
    notifications.publish(state);
    Ok(request)
}
