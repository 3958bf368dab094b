use actix_web::{HttpResponse, get, post, web};

use super::{
    queries,
    text::render_notification,
    types::{MarkNotificationsReadRequest, Notification},
};
use crate::{
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    realtime::Event,
    state::AppState,
};

/// Lists the caller's notifications, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Notification>)))]
#[get("/notifications")]
pub async fn list_notifications(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let rows =
        queries::list_notifications(&mut connection, member.id, before, page.get_row_limit())
            .await?;
    let notifications = page
        .build_page(rows, |row| TimeCursor::new(row.created_at, row.id))
        .map(render_notification);
    Ok(HttpResponse::Ok().json(notifications))
}

#[utoipa::path(request_body = MarkNotificationsReadRequest, responses((status = 204)))]
#[post("/notifications/read")]
pub async fn mark_notifications_read(
    member: Member,
    state: web::Data<AppState>,
    body: ValidJson<MarkNotificationsReadRequest>,
) -> ApiResult<HttpResponse> {
    let until = body.until.unwrap_or_else(|| state.clock.now());
    let mut connection = state.pool.acquire().await?;
    queries::mark_notifications_read(&mut connection, member.id, until).await?;
    state
        .realtime
        .publish(Event::NotificationsChanged { user_id: member.id });
    Ok(HttpResponse::NoContent().finish())
}
