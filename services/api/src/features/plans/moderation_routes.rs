use actix_web::{HttpResponse, get, post, web};
use uuid::Uuid;

use super::{
    queries, rules,
    types::{PlanOrder, PlanOrderStatus},
};
use crate::{
    features::{
        companies::{self, RejectionRequest},
        notifications::{NotificationEvent, create_notifications},
    },
    http::{ApiResult, Moderator, Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    state::AppState,
};

/// Lists the orders that await payment, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<PlanOrder>)))]
#[get("/moderation/plan-orders")]
pub async fn list_plan_orders(
    _moderator: Moderator,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let mut connection = state.pool.acquire().await?;
    let rows = queries::list_pending_orders(&mut connection, after, page.get_row_limit()).await?;
    let orders = page.build_page(rows, |row| TimeCursor::new(row.created_at, row.id));
    Ok(HttpResponse::Ok().json(orders))
}

/// Activates or extends the plan. A repeat changes nothing.
#[utoipa::path(responses((status = 200, body = PlanOrder)))]
#[post("/moderation/plan-orders/{id}/confirm")]
pub async fn confirm_plan_order(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let order = decide_order(&state, moderator, *id, PlanOrderStatus::Confirmed, None).await?;
    Ok(HttpResponse::Ok().json(order))
}

#[utoipa::path(request_body = RejectionRequest, responses((status = 200, body = PlanOrder)))]
#[post("/moderation/plan-orders/{id}/reject")]
pub async fn reject_plan_order(
    moderator: Moderator,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<RejectionRequest>,
) -> ApiResult<HttpResponse> {
    let order = decide_order(
        &state,
        moderator,
        *id,
        PlanOrderStatus::Rejected,
        Some(body.0.reason),
    )
    .await?;
    Ok(HttpResponse::Ok().json(order))
}

async fn decide_order(
    state: &AppState,
    moderator: Moderator,
    order_id: Uuid,
    status: PlanOrderStatus,
    rejection_reason: Option<String>,
) -> ApiResult<PlanOrder> {
    let mut transaction = state.pool.begin().await?;
    let mut order = queries::lock_order(&mut transaction, order_id).await?;
    let company_id = order.company.id;
    companies::require_independent_moderator(&mut transaction, moderator.id, company_id).await?;
    if !rules::check_transition(order.status, status)? {
        return Ok(order);
    }

    // create_plan_order holds this lock while its insert waits for an update of the pending order,
    // so taking the lock after that update could deadlock.
    let current_expiry = companies::lock_company(&mut transaction, company_id).await?;
    order.status = status;
    order.rejection_reason = rejection_reason;
    queries::update_status(&mut transaction, &order).await?;

    let approved = status == PlanOrderStatus::Confirmed;
    if approved {
        let now = state.clock.now();
        let expires_at = rules::calculate_plan_expiry(current_expiry, order.term_months, now);
        companies::set_plan_expiry(&mut transaction, company_id, expires_at).await?;
    }

    let admin_ids = companies::list_admin_ids(&mut transaction, company_id).await?;
    let event = NotificationEvent::PlanOrderDecided {
        company_id,
        approved,
    };
    let notifications =
        create_notifications(state, &mut transaction, &admin_ids, None, event).await?;
    transaction.commit().await?;
    notifications.publish(state);
    Ok(order)
}
