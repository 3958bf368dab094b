use serde_json::json;

use super::fixtures::{decide_report, report_content};
use crate::{companies::fixtures::*, support::*};

#[tokio::test]
async fn moderator_cannot_confirm_an_order_of_a_company_that_they_administer() {
    let app = spawn_app().await;
    let (founder, moderator) = (app.create_member().await, app.create_moderator().await);
    let company_id = create_company(&founder).await;
    let order_id = place_order(&founder, &company_id, 1).await;
    make_admin(&founder, &moderator, &company_id).await;

    let response = confirm_order(&moderator, &order_id).await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn moderator_cannot_confirm_their_own_order_after_leaving_the_company() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;
    let company_id = create_company(&moderator).await;
    let order_id = place_order(&moderator, &company_id, 1).await;
    add_admin(&app, &moderator, &company_id).await;
    moderator
        .delete(build_admin_path(&company_id, &moderator))
        .await
        .expect_success();

    let response = confirm_order(&moderator, &order_id).await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn moderator_cannot_verify_their_own_company() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;
    let company_id = create_company(&moderator).await;
    let request = request_verification(&moderator, &company_id)
        .await
        .expect_success();

    let path = format!(
        "/moderation/verification-requests/{}/approve",
        request.get_str("id")
    );
    let response = moderator.post(path, json!({})).await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn moderator_cannot_decide_a_report_on_their_own_profile_content_or_company() {
    let app = spawn_app().await;
    let (reporter, moderator) = (app.create_member().await, app.create_moderator().await);

    for (target_type, target_id) in [
        ("profile", moderator.id.to_string()),
        ("post", create_post(&moderator, json!({})).await),
        ("company", create_company(&moderator).await),
    ] {
        let report = report_content(&reporter, target_type, &target_id, "Spam")
            .await
            .expect_success();

        for decision in ["hide", "dismiss", "undo"] {
            let response = decide_report(&moderator, &report, decision).await;

            assert_eq!(response.status, 403, "{decision} {target_type}");
        }
    }
}
