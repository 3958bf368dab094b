use actix_web::{HttpResponse, post, web};

use super::{
    queries,
    types::{CreateReportRequest, Report},
};
use crate::{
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
    let report_id = idempotency_key.derive_record_id(member.id);
    let mut connection = state.pool.acquire().await?;
    queries::insert_report(
        &mut connection,
        report_id,
        member.id,
        &request,
        state.clock.now(),
    )
    .await?;
    let report = queries::find_report(&mut connection, report_id, member.id, &request)
        .await?
        .ok_or_else(|| ApiError::not_found("content"))?;
    Ok(HttpResponse::Created().json(report))
}
