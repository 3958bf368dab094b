use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

struct PendingVerification {
    app: TestApp,
    admin: SignedInMember,
    moderator: SignedInMember,
    company_id: String,
    request_id: String,
}

impl PendingVerification {
    async fn create() -> Self {
        let app = spawn_app().await;
        let (admin, moderator) = (app.create_member().await, app.create_moderator().await);
        let company_id = create_company(&admin).await;
        let request = request_verification(&admin, &company_id)
            .await
            .expect_success();
        let request_id = request.get_str("id").to_owned();
        Self {
            app,
            admin,
            moderator,
            company_id,
            request_id,
        }
    }

    /// `decision` is "approve" or "reject".
    async fn send_decision(&self, decision: &str) -> ApiResponse {
        let path = format!(
            "/moderation/verification-requests/{}/{decision}",
            self.request_id
        );
        self.moderator
            .post(path, json!({ "reason": "Unknown number." }))
            .await
    }

    async fn update_company(&self, changes: Value) -> Value {
        update_company(&self.admin, &self.company_id, changes)
            .await
            .expect_success()
    }
}

#[tokio::test]
async fn request_notifies_the_moderators() {
    let pending = PendingVerification::create().await;

    assert_eq!(
        list_notification_kinds(&pending.moderator).await,
        ["verification_requested"]
    );
}

#[tokio::test]
async fn queue_lists_a_request_until_it_is_decided() {
    let pending = PendingVerification::create().await;
    let list_queue = async || {
        pending
            .moderator
            .get("/moderation/verification-requests")
            .await
            .body
    };
    assert_eq!(
        list_queue().await.collect_field("registrationNumber"),
        ["HRB 14521"]
    );

    pending.send_decision("approve").await.expect_success();

    assert_eq!(list_queue().await["items"], json!([]));
}

#[tokio::test]
async fn second_request_returns_409_while_one_is_pending() {
    let pending = PendingVerification::create().await;

    let response = request_verification(&pending.admin, &pending.company_id).await;

    response.expect_error(409, "conflict");
}

#[tokio::test]
async fn repeated_approval_notifies_the_admins_once() {
    let pending = PendingVerification::create().await;

    send_concurrently(async || pending.send_decision("approve").await).await;

    assert_eq!(
        list_notification_kinds(&pending.admin).await,
        ["verification_decided"]
    );
}

#[tokio::test]
async fn console_shows_the_reason_for_a_rejection() {
    let pending = PendingVerification::create().await;

    pending.send_decision("reject").await.expect_success();

    let console = pending
        .admin
        .get(format!("/companies/{}/console", pending.company_id))
        .await
        .body;
    assert_eq!(
        console["verificationRequest"]["rejectionReason"],
        "Unknown number."
    );
    assert_eq!(console["company"]["verified"], false);
}

#[tokio::test]
async fn rejected_request_cannot_be_approved() {
    let pending = PendingVerification::create().await;
    pending.send_decision("reject").await.expect_success();

    pending
        .send_decision("approve")
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn admin_can_request_again_after_a_rejection() {
    let pending = PendingVerification::create().await;
    pending.send_decision("reject").await.expect_success();

    let response = request_verification(&pending.admin, &pending.company_id).await;

    assert_eq!(response.expect_success()["status"], "pending");
}

#[tokio::test]
async fn edit_with_the_same_name_and_logo_keeps_the_verification() {
    let pending = PendingVerification::create().await;
    pending.send_decision("approve").await.expect_success();

    let company = pending
        .update_company(json!({ "name": "Nordhav Wind", "about": "New." }))
        .await;

    assert_eq!(company["verified"], true);
}

#[tokio::test]
async fn new_name_clears_the_verification() {
    let pending = PendingVerification::create().await;
    pending.send_decision("approve").await.expect_success();

    let company = pending
        .update_company(json!({ "name": "Brent Marine" }))
        .await;

    assert_eq!(company["verified"], false);
}

#[tokio::test]
async fn new_logo_clears_the_verification() {
    let pending = PendingVerification::create().await;
    pending.send_decision("approve").await.expect_success();
    let logo_url = upload_image(&pending.admin, "company_image").await;

    let company = pending.update_company(json!({ "logoUrl": logo_url })).await;

    assert_eq!(company["verified"], false);
}

#[tokio::test]
async fn request_cannot_be_approved_after_the_company_is_renamed() {
    let pending = PendingVerification::create().await;
    pending
        .update_company(json!({ "name": "Brent Marine" }))
        .await;

    pending
        .send_decision("approve")
        .await
        .expect_error(404, "not_found");

    assert_eq!(pending.app.count_rows("verification_requests").await, 0);
}
