use actix_web::{HttpResponse, get, post, web};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries, rules,
    tasks::{OrderMailRecipient, SendPlanOrderMail},
    types::{CreatePlanOrderRequest, PlanDetails, PlanOrder, PlanOrderStatus},
};
use crate::{
    features::{
        auth, companies,
        notifications::{NotificationEvent, create_notifications},
    },
    http::{ApiError, ApiResult, IdempotencyKey, Member, StoredRateLimit, ValidJson},
    state::AppState,
    tasks::enqueue_tasks,
};

/// Each order mails an address that the member chooses.
const ORDER_LIMIT: StoredRateLimit = StoredRateLimit {
    name: "plan_orders",
    max_amount: 20,
    window: TimeDelta::days(1),
    message: "You have reached the limit of 20 orders a day. Try again tomorrow.",
};

#[utoipa::path(responses((status = 200, body = PlanDetails)))]
#[get("/companies/{id}/plan")]
pub async fn get_company_plan(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    companies::require_company_admin(&mut connection, member.id, *id).await?;
    let company = companies::get_visible_company(&mut connection, member.id, *id, now).await?;
    Ok(HttpResponse::Ok().json(PlanDetails {
        company: company.overview,
        prices: rules::list_prices(&state.config.billing),
        payment_instructions: state.config.billing.payment_instructions.clone(),
        orders: queries::list_company_orders(&mut connection, *id).await?,
    }))
}

/// Mails the amount and a reference to `billingEmail` and to the caller.
#[utoipa::path(
    params(IdempotencyKey),
    request_body = CreatePlanOrderRequest,
    responses((status = 201, body = PlanOrder))
)]
#[post("/companies/{id}/plan-orders")]
pub async fn create_plan_order(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: ValidJson<CreatePlanOrderRequest>,
) -> ApiResult<HttpResponse> {
    let order_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    companies::lock_administered_company(&mut transaction, member.id, *id).await?;
    if let Some(stored_order) = queries::find_order(&mut transaction, order_id).await? {
        return Ok(HttpResponse::Created().json(stored_order));
    }

    let price = rules::get_price(&state.config.billing, body.term_months)?;
    ORDER_LIMIT
        .consume(&mut transaction, member.id, 1, now)
        .await?;
    if !queries::insert_order(
        &mut transaction,
        order_id,
        *id,
        member.id,
        &body,
        &price,
        now,
    )
    .await?
    {
        return Err(ApiError::conflict(
            "An order is already waiting for payment. Cancel it to place another.",
        ));
    }

    let recipients = [
        OrderMailRecipient::BillingEmail,
        OrderMailRecipient::Orderer,
    ];
    let mail_tasks = recipients.map(|recipient| SendPlanOrderMail {
        order_id,
        recipient,
    });
    enqueue_tasks(&mut transaction, &mail_tasks).await?;
    let moderator_ids = auth::list_moderator_ids(&mut transaction).await?;
    let event = NotificationEvent::PlanOrdered { company_id: *id };
    let notifications =
        create_notifications(&state, &mut transaction, &moderator_ids, None, event).await?;
    let order = queries::lock_order(&mut transaction, order_id).await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Created().json(order))
}

#[utoipa::path(responses((status = 200, body = PlanOrder)))]
#[post("/plan-orders/{id}/cancel")]
pub async fn cancel_plan_order(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let mut order = queries::lock_order(&mut transaction, *id).await?;
    companies::require_company_admin(&mut transaction, member.id, order.company.id).await?;

    if rules::check_transition(order.status, PlanOrderStatus::Cancelled)? {
        order.status = PlanOrderStatus::Cancelled;
        queries::update_status(&mut transaction, &order).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(order))
}
