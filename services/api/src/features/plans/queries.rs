use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CreatePlanOrderRequest, PlanOrder, PlanPrice};
use crate::http::{ApiError, ApiResult, TimeCursor};

pub struct ExpiringPlan {
    pub company_id: Uuid,
    pub expires_at: DateTime<Utc>,
}

pub async fn find_order(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<PlanOrder>> {
    sqlx::query_scalar!(
        r#"SELECT order_view AS "order!: PlanOrder"
           FROM plan_orders, build_plan_order_view(plan_orders) WHERE id = $1"#,
        order_id
    )
    .fetch_optional(connection)
    .await
}

/// Returns the order, whose status cannot change until the caller's transaction ends.
pub async fn lock_order(connection: &mut PgConnection, order_id: Uuid) -> ApiResult<PlanOrder> {
    sqlx::query!("SELECT FROM plan_orders WHERE id = $1 FOR UPDATE", order_id)
        .execute(&mut *connection)
        .await?;
    find_order(connection, order_id)
        .await?
        .ok_or_else(|| ApiError::not_found("order"))
}

pub async fn list_company_orders(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<PlanOrder>> {
    sqlx::query_scalar!(
        r#"SELECT order_view AS "order!: PlanOrder"
           FROM plan_orders, build_plan_order_view(plan_orders)
           WHERE company_id = $1 ORDER BY order_number DESC LIMIT 24"#,
        company_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_pending_orders(
    connection: &mut PgConnection,
    after: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<PlanOrder>> {
    sqlx::query_scalar!(
        r#"SELECT order_view AS "order!: PlanOrder"
           FROM plan_orders, build_plan_order_view(plan_orders)
           WHERE status = 'pending' AND (created_at, id) > ($1, $2)
           ORDER BY created_at, id LIMIT $3"#,
        after.time,
        after.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if the company has a pending order.
pub async fn insert_order(
    connection: &mut PgConnection,
    order_id: Uuid,
    company_id: Uuid,
    orderer_id: Uuid,
    request: &CreatePlanOrderRequest,
    price: &PlanPrice,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO plan_orders (id, company_id, term_months, amount, currency, billing_name,
                                  billing_email, billing_address, created_at, orderer_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING",
        order_id,
        company_id,
        price.term_months,
        price.amount,
        price.currency,
        request.billing_name,
        request.billing_email.as_str(),
        request.billing_address,
        now,
        orderer_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_status(connection: &mut PgConnection, order: &PlanOrder) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE plan_orders SET status = $2, rejection_reason = $3 WHERE id = $1",
        order.id,
        order.status as _,
        order.rejection_reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_orderer_email(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT email FROM users WHERE id = (SELECT orderer_id FROM plan_orders WHERE id = $1)",
        order_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_expiring_plans(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
    expires_by: DateTime<Utc>,
) -> sqlx::Result<Vec<ExpiringPlan>> {
    sqlx::query_as!(
        ExpiringPlan,
        r#"SELECT id AS company_id, plan_expires_at AS "expires_at!"
           FROM companies WHERE is_company_premium(companies, $1) AND plan_expires_at <= $2"#,
        now,
        expires_by,
    )
    .fetch_all(connection)
    .await
}
