use actix_web::{HttpResponse, post, web};
use uuid::Uuid;

use super::{
    report_queries,
    types::{CreateReportRequest, Report},
};
use crate::{
    features::{
        auth,
        notifications::{NotificationEvent, create_notifications},
    },
    http::{ApiError, ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
};

/// Reports content to the moderators, with a snapshot of it. The author never learns who did.
#[utoipa::path(params(IdempotencyKey), request_body = CreateReportRequest, responses((status = 201, body = Report)))]
#[post("/reports")]
pub async fn create_report(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    request: ValidJson<CreateReportRequest>,
) -> ApiResult<HttpResponse> {
    let report_id = store_report(
        &state,
        idempotency_key.derive_record_id(member.id),
        member.id,
        &request,
    )
    .await?;
    let report = report_queries::find_report(&mut *state.pool.acquire().await?, report_id).await?;
    Ok(HttpResponse::Created().json(report.ok_or_else(|| ApiError::not_found("content"))?))
}

/// Returns `report_id`, or the id of the reporter's undecided report on the same target.
async fn store_report(
    state: &AppState,
    report_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
) -> ApiResult<Uuid> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if report_queries::find_report(&mut transaction, report_id)
        .await?
        .is_some()
    {
        return Ok(report_id);
    }
    let case_id = report_queries::open_case(&mut transaction, report_id, reporter_id, request, now)
        .await?
        .ok_or_else(|| ApiError::not_found("content"))?;
    if let Some(earlier_id) =
        report_queries::find_undecided_report_id(&mut transaction, case_id, reporter_id).await?
    {
        return Ok(earlier_id);
    }

    report_queries::insert_report(
        &mut transaction,
        report_id,
        case_id,
        reporter_id,
        request,
        now,
    )
    .await?;
    let moderator_ids = auth::list_moderator_ids(&mut transaction).await?;
    let event = NotificationEvent::ReportFiled { report_id };
    let notifications = create_notifications(
        state,
        &mut transaction,
        &moderator_ids,
        Some(reporter_id),
        event,
    )
    .await?;
    transaction.commit().await?;

    notifications.publish(state);
    Ok(report_id)
}
