use chrono::{DateTime, Months, Utc};
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::{companies::fixtures::*, support::*};

struct PendingOrder {
    app: TestApp,
    admin: SignedInMember,
    moderator: SignedInMember,
    company_id: String,
    order_id: String,
}

impl PendingOrder {
    /// Orders 12 months for a company on the free plan.
    async fn create() -> Self {
        let app = spawn_app_with(async |config, _| {
            config.billing.currency = "EUR".to_owned();
            config.billing.annual_price = 1500;
        })
        .await;
        let (admin, moderator) = (app.create_member().await, app.create_moderator().await);
        let company_id = create_company(&admin).await;
        let order_id = place_order(&admin, &company_id, 12).await;
        Self {
            app,
            admin,
            moderator,
            company_id,
            order_id,
        }
    }

    async fn confirm_order(&self) -> ApiResponse {
        confirm_order(&self.moderator, &self.order_id).await
    }

    async fn cancel_order(&self) -> ApiResponse {
        self.admin
            .post(format!("/plan-orders/{}/cancel", self.order_id), json!({}))
            .await
    }

    async fn get_plan_expiry(&self) -> DateTime<Utc> {
        let company = get_company(&self.admin, &self.company_id).await;
        company.get_str("planExpiresAt").parse().unwrap()
    }
}

#[tokio::test]
async fn pending_order_leaves_the_plan_free() {
    let pending = PendingOrder::create().await;

    let path = format!("/companies/{}/plan", pending.company_id);
    let details = pending.admin.get(path).await.expect_success();

    assert_eq!(details["company"]["plan"], "free");
    assert_eq!(details["orders"][0]["status"], "pending");
}

#[tokio::test]
async fn order_mails_the_configured_amount_and_a_reference_to_the_admin_and_the_payer() {
    let pending = PendingOrder::create().await;

    for recipient in [&pending.admin.email, "accounts@nordhav.test"] {
        let mails = pending.app.list_mails(recipient).await;
        assert_eq!(mails.len(), 1);
        assert!(
            mails[0]
                .text
                .contains("Amount: EUR 1500\nPayment reference: CG-100001")
        );
    }
}

#[tokio::test]
async fn admin_who_is_also_the_payer_gets_one_mail() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let path = format!("/companies/{}/plan-orders", create_company(&admin).await);
    let body = merge_json(
        build_order_body(1),
        json!({ "billingEmail": admin.email.to_uppercase() }),
    );

    admin.post(path, body).await.expect_success();

    assert_eq!(app.list_mails(&admin.email).await.len(), 1);
}

#[tokio::test]
async fn order_notifies_the_moderators() {
    let pending = PendingOrder::create().await;

    assert_eq!(
        list_notification_kinds(&pending.moderator).await,
        ["plan_ordered"]
    );
}

#[tokio::test]
async fn order_returns_422_for_a_term_other_than_1_or_12_months() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let path = format!("/companies/{}/plan-orders", create_company(&admin).await);

    admin
        .post(path, build_order_body(6))
        .await
        .expect_field_error("termMonths");
}

#[tokio::test]
async fn concurrent_repeats_of_one_key_place_one_order() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let path = format!("/companies/{}/plan-orders", create_company(&admin).await);
    let key = Uuid::new_v4();

    let responses =
        send_concurrently(async || admin.post_with_key(&path, key, build_order_body(1)).await)
            .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(app.count_rows("plan_orders").await, 1);
}

#[tokio::test]
async fn second_order_returns_409_while_one_is_pending() {
    let pending = PendingOrder::create().await;
    let path = format!("/companies/{}/plan-orders", pending.company_id);

    pending
        .admin
        .post(path, build_order_body(1))
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn concurrent_confirmations_extend_the_plan_once() {
    let pending = PendingOrder::create().await;

    let responses = send_concurrently(async || pending.confirm_order().await).await;

    assert!(responses.iter().all(|response| response.status == 200));
    let expected_expiry = pending.app.state.clock.now() + Months::new(12);
    assert_eq!(
        (expected_expiry - pending.get_plan_expiry().await).num_hours(),
        0
    );
}

#[tokio::test]
async fn renewal_extends_an_active_plan_from_its_expiry() {
    let pending = PendingOrder::create().await;
    pending.confirm_order().await.expect_success();
    let first_expiry = pending.get_plan_expiry().await;

    buy_premium(&pending.app, &pending.admin, &pending.company_id, 1).await;

    assert_eq!(
        pending.get_plan_expiry().await,
        first_expiry + Months::new(1)
    );
}

#[tokio::test]
async fn repeated_confirmation_notifies_the_admins_once() {
    let pending = PendingOrder::create().await;

    pending.confirm_order().await.expect_success();
    pending.confirm_order().await.expect_success();

    assert_eq!(
        list_notification_kinds(&pending.admin).await,
        ["plan_order_decided"]
    );
}

#[tokio::test]
async fn rejected_order_shows_its_reason_and_grants_nothing() {
    let pending = PendingOrder::create().await;
    let path = format!("/moderation/plan-orders/{}/reject", pending.order_id);

    pending
        .moderator
        .post(path, json!({ "reason": "Unpaid." }))
        .await
        .expect_success();

    let details = pending
        .admin
        .get(format!("/companies/{}/plan", pending.company_id))
        .await
        .body;
    assert_eq!(details["orders"][0]["rejectionReason"], "Unpaid.");
    assert_eq!(details["company"]["plan"], "free");
}

#[tokio::test]
async fn queue_lists_an_order_until_it_is_cancelled() {
    let pending = PendingOrder::create().await;
    let list_queue = async || pending.moderator.get("/moderation/plan-orders").await.body;
    assert_eq!(list_queue().await.collect_field("id"), [&pending.order_id]);

    pending.cancel_order().await.expect_success();

    assert_eq!(list_queue().await["items"], json!([]));
}

#[tokio::test]
async fn cancelled_order_cannot_be_confirmed() {
    let pending = PendingOrder::create().await;
    pending.cancel_order().await.expect_success();

    pending.confirm_order().await.expect_error(409, "conflict");
}

#[tokio::test]
async fn confirmed_order_cannot_be_cancelled() {
    let pending = PendingOrder::create().await;
    pending.confirm_order().await.expect_success();

    pending.cancel_order().await.expect_error(409, "conflict");
}

#[tokio::test]
async fn deleting_the_orderer_erases_the_billing_details_and_cancels_the_order() {
    let pending = PendingOrder::create().await;
    let second_admin = add_admin(&pending.app, &pending.admin, &pending.company_id).await;

    sqlx::query("DELETE FROM users WHERE id = $1")
        .bind(pending.admin.id)
        .execute(&pending.app.state.pool)
        .await
        .unwrap();

    let path = format!("/companies/{}/plan", pending.company_id);
    let order = &second_admin.get(path).await.expect_success()["orders"][0];
    let values =
        ["status", "billingName", "billingEmail", "billingAddress"].map(|name| order.get_str(name));
    assert_eq!(values, ["cancelled", "", "", ""]);
}

#[tokio::test]
async fn queued_order_mail_retains_no_id_of_a_deleted_orderer() {
    let order = PendingOrder::create().await;
    let deletion = order.admin.build_request(Method::DELETE, "/me");

    send_request(deletion.json(&json!({ "password": PASSWORD })))
        .await
        .expect_success();

    let query = "SELECT string_agg(payload::text, ' ') FROM graphile_worker._private_jobs";
    let payloads: String = sqlx::query_scalar(query)
        .fetch_one(&order.app.state.pool)
        .await
        .unwrap();
    assert!(
        !payloads.contains(&order.admin.id.to_string()),
        "{payloads}"
    );
}
