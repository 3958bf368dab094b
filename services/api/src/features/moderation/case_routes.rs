use actix_web::{HttpResponse, get, post, web};
use uuid::Uuid;

use super::{
    case_queries, history_queries, targets,
    types::{ModerationActionKind, ModerationCounts, ReportCase, ReportCaseFilter, ReportStatus},
};
use crate::{
    features::notifications::{CreatedNotifications, NotificationEvent, create_notifications},
    http::{ApiError, ApiResult, Moderator, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Counts what is waiting for a decision in each queue.
#[utoipa::path(responses((status = 200, body = ModerationCounts)))]
#[get("/moderation/counts")]
pub async fn get_moderation_counts(
    _moderator: Moderator,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(case_queries::count_pending_items(&mut connection).await?))
}

/// Lists reports grouped by target, most recently opened or decided first.
#[utoipa::path(params(ReportCaseFilter, PageQuery), responses((status = 200, body = Page<ReportCase>)))]
#[get("/moderation/reports")]
pub async fn list_report_cases(
    _moderator: Moderator,
    state: web::Data<AppState>,
    filter: ValidQuery<ReportCaseFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let status = filter.status.unwrap_or(ReportStatus::Open);
    let mut connection = state.pool.acquire().await?;
    let cases =
        case_queries::list_cases(&mut connection, status, before, page.get_row_limit()).await?;
    Ok(HttpResponse::Ok().json(page.build_page(cases, |case| {
        TimeCursor::new(case.status_changed_at, case.id)
    })))
}

/// Hides the target, and closes every report on it. `id` is that of any of those reports.
#[utoipa::path(responses((status = 200, body = ReportCase)))]
#[post("/moderation/reports/{id}/hide")]
pub async fn hide_reported_content(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_case_status(
        &state,
        moderator,
        *id,
        ReportStatus::Actioned,
        ModerationActionKind::Hide,
    )
    .await
}

/// Closes every report on the target and leaves it visible. A new report reopens them.
#[utoipa::path(responses((status = 200, body = ReportCase)))]
#[post("/moderation/reports/{id}/dismiss")]
pub async fn dismiss_reports(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_case_status(
        &state,
        moderator,
        *id,
        ReportStatus::Dismissed,
        ModerationActionKind::Dismiss,
    )
    .await
}

/// Reopens the reports, and makes the target visible again if it was hidden.
#[utoipa::path(responses((status = 200, body = ReportCase)))]
#[post("/moderation/reports/{id}/undo")]
pub async fn undo_report_decision(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_case_status(
        &state,
        moderator,
        *id,
        ReportStatus::Open,
        ModerationActionKind::Undo,
    )
    .await
}

async fn change_case_status(
    state: &AppState,
    moderator: Moderator,
    report_id: Uuid,
    status: ReportStatus,
    action_kind: ModerationActionKind,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let case = case_queries::lock_case(&mut transaction, report_id).await?;
    let author_ids: Vec<Uuid> = case.authors.iter().map(|author| author.user_id).collect();
    if author_ids.contains(&moderator.id) {
        return Err(ApiError::forbidden(
            "This report is about you or your content, so another moderator must decide.",
        ));
    }
    if case.status == status {
        return Ok(HttpResponse::Ok().json(case));
    }
    if case.status != ReportStatus::Open && status != ReportStatus::Open {
        return Err(ApiError::conflict(
            "This report has already been decided. Undo that decision first.",
        ));
    }

    case_queries::set_case_status(&mut transaction, case.id, status, now).await?;
    history_queries::insert_case_action(&mut transaction, action_kind, moderator.id, case.id, now)
        .await?;

    let hidden = status == ReportStatus::Actioned;
    let was_hidden = case.status == ReportStatus::Actioned;
    let mut notifications = CreatedNotifications::default();
    if hidden != was_hidden {
        targets::set_target_hidden(&mut transaction, case.target_type, case.target_id, hidden)
            .await?;
        let event = create_decision_event(&case, hidden);
        notifications = create_notifications(
            state,
            &mut transaction,
            &author_ids,
            Some(moderator.id),
            event,
        )
        .await?;
    }
    transaction.commit().await?;

    notifications.publish(state);
    Ok(HttpResponse::Ok().json(ReportCase {
        status,
        status_changed_at: now,
        ..case
    }))
}

fn create_decision_event(case: &ReportCase, hidden: bool) -> NotificationEvent {
    let content = targets::to_notification_subject(case.target_type, case.target_id);
    if hidden {
        NotificationEvent::ContentHidden { content }
    } else {
        NotificationEvent::ContentRestored { content }
    }
}
