use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::features::{
    auth::EmailAddress,
    companies::{CompanyOverview, CompanySummary},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan_order_status", rename_all = "snake_case")]
pub enum PlanOrderStatus {
    Pending,
    Confirmed,
    Rejected,
    Cancelled,
}

// The fields are decoded by position from the SQL type `plan_order_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "plan_order_view")]
pub struct PlanOrder {
    pub id: Uuid,
    pub company: CompanySummary,
    /// The payer quotes this with the payment.
    pub reference: String,
    pub term_months: i32,
    /// In whole units of `currency`.
    pub amount: i32,
    pub currency: String,
    pub billing_name: String,
    pub billing_email: String,
    pub billing_address: String,
    pub status: PlanOrderStatus,
    #[schema(required)]
    pub rejection_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanPrice {
    pub term_months: i32,
    /// In whole units of `currency`.
    pub amount: i32,
    pub currency: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanDetails {
    pub company: CompanyOverview,
    pub prices: Vec<PlanPrice>,
    #[schema(required)]
    pub payment_instructions: Option<String>,
    /// The latest 24 orders, newest first.
    pub orders: Vec<PlanOrder>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePlanOrderRequest {
    /// 1 or 12.
    pub term_months: i32,
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub billing_name: String,
    pub billing_email: EmailAddress,
    #[validate(length(min = 1, max = 500))]
    #[schema(min_length = 1, max_length = 500)]
    pub billing_address: String,
}
