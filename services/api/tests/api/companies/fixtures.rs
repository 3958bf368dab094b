use crewgrid_api::features::companies::set_company_hidden;
use crewgrid_dev::network::connect_members;
use serde_json::{Value, json};

use crate::support::*;

/// Returns the id of a company on the free plan.
pub async fn create_company(admin: &ApiClient) -> String {
    create_company_with(admin, json!({})).await
}

pub async fn create_company_with(admin: &ApiClient, overrides: Value) -> String {
    let defaults = json!({ "name": "Nordhav Wind", "about": "We operate wind farms." });
    create_record(admin, "/companies", merge_json(defaults, overrides)).await
}

/// Returns the id of a company whose premium plan runs for 12 months.
pub async fn create_premium_company(app: &TestApp, admin: &ApiClient) -> String {
    let company_id = create_company(admin).await;
    buy_premium(app, admin, &company_id, 12).await;
    company_id
}

pub fn build_order_body(term_months: i32) -> Value {
    json!({
        "termMonths": term_months,
        "billingName": "Nordhav Wind GmbH",
        "billingEmail": "accounts@nordhav.test",
        "billingAddress": "Am Hafen 4, Rostock",
    })
}

/// Returns the id of a pending order.
pub async fn place_order(admin: &ApiClient, company_id: &str, term_months: i32) -> String {
    let path = format!("/companies/{company_id}/plan-orders");
    create_record(admin, path, build_order_body(term_months)).await
}

pub async fn confirm_order(moderator: &ApiClient, order_id: &str) -> ApiResponse {
    let path = format!("/moderation/plan-orders/{order_id}/confirm");
    moderator.post(path, json!({})).await
}

pub async fn buy_premium(app: &TestApp, admin: &ApiClient, company_id: &str, term_months: i32) {
    let order_id = place_order(admin, company_id, term_months).await;
    let moderator = app.create_moderator().await;
    confirm_order(&moderator, &order_id).await.expect_success();
}

pub async fn request_verification(admin: &ApiClient, company_id: &str) -> ApiResponse {
    let evidence = json!({ "website": "nordhav.example", "registrationNumber": "HRB 14521" });
    admin
        .post(
            format!("/companies/{company_id}/verification-requests"),
            evidence,
        )
        .await
}

pub async fn get_company(viewer: &ApiClient, company_id: &str) -> Value {
    viewer
        .get(format!("/companies/{company_id}"))
        .await
        .expect_success()
}

pub async fn update_company(admin: &ApiClient, company_id: &str, changes: Value) -> ApiResponse {
    admin
        .patch(format!("/companies/{company_id}"), changes)
        .await
}

/// Returns a new member who is connected to `admin` and also administers the company.
pub async fn add_admin(app: &TestApp, admin: &SignedInMember, company_id: &str) -> SignedInMember {
    let member = app.create_member().await;
    make_admin(admin, &member, company_id).await;
    member
}

/// Connects `member` to `admin`, who then adds them to the company's admins.
pub async fn make_admin(admin: &SignedInMember, member: &SignedInMember, company_id: &str) {
    connect_members(admin, member).await;
    admin
        .put(build_admin_path(company_id, member), json!({}))
        .await
        .expect_success();
}

pub fn build_admin_path(company_id: &str, member: &SignedInMember) -> String {
    format!("/companies/{company_id}/admins/{}", member.id)
}

pub async fn hide_company(app: &TestApp, company_id: &str) {
    let mut connection = app.state.pool.acquire().await.unwrap();
    set_company_hidden(&mut connection, company_id.parse().unwrap(), true)
        .await
        .unwrap();
}
