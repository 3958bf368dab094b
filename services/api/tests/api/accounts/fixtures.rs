use crewgrid_dev::network::{answer_request, block_member, request_connection};
use reqwest::Method;
use serde_json::{Value, json};

use crate::{
    applications::fixtures::build_application_body,
    companies::fixtures::{build_order_body, confirm_order, update_company},
    jobs::fixtures::{create_employer, save_job},
    moderation::fixtures::{Scenario, report_content},
    profiles::fixtures::{SECTION_NAMES, create_entry},
    support::*,
};

pub async fn request_deletion(member: &ApiClient, proof: Value) -> ApiResponse {
    send_request(member.build_request(Method::DELETE, "/me").json(&proof)).await
}

pub async fn delete_account(member: &ApiClient) {
    request_deletion(member, json!({ "password": PASSWORD }))
        .await
        .expect_success();
}

/// Returns a scenario whose author has used every feature.
pub async fn use_every_feature() -> Scenario {
    let scenario = Scenario::create().await;
    use_profile_and_settings(&scenario.author).await;
    use_network(&scenario).await;
    use_job_search(&scenario).await;
    use_company_console(&scenario).await;
    use_moderation(&scenario).await;
    scenario
}

async fn use_profile_and_settings(member: &SignedInMember) {
    for section_name in SECTION_NAMES {
        create_entry(member, section_name, json!({})).await;
    }
    let photo = json!({ "photoUrl": upload_image(member, "avatar").await });
    let preference = json!({ "topic": "likes", "push": false });
    let feedback = json!({ "kind": "bug", "text": "Uploads stall.", "appVersion": "1.0.0" });
    register_device(member).await;
    for response in [
        member.patch("/me/profile", photo).await,
        member
            .patch("/me/notification-preferences", preference)
            .await,
        member.post("/feedback", feedback).await,
        member.post("/me/deletion-code", json!({})).await,
        member
            .post("/auth/magic-link", json!({ "email": member.email }))
            .await,
    ] {
        response.expect_success();
    }
}

async fn use_network(
    Scenario {
        app, author, ids, ..
    }: &Scenario,
) {
    let like_path = format!("/posts/{}/like", ids["viewer_post"]);
    author.put(like_path, json!({})).await.expect_success();
    block_member(author, &app.create_member().await)
        .await
        .expect_success();
    let addressee = app.create_member().await;
    let request = request_connection(author, &addressee)
        .await
        .expect_success();
    answer_request(&addressee, &request, "decline")
        .await
        .expect_success();
}

async fn use_job_search(Scenario { app, author, .. }: &Scenario) {
    let employer = create_employer(app).await;
    let job_id = employer.create_job(json!({})).await;
    let application = build_application_body(author).await;
    for response in [
        save_job(author, &job_id).await,
        author
            .put(
                format!("/companies/{}/follow", employer.company_id),
                json!({}),
            )
            .await,
        author
            .post("/me/saved-searches", json!({ "q": "turbine" }))
            .await,
        author
            .post(format!("/jobs/{job_id}/applications"), application)
            .await,
    ] {
        response.expect_success();
    }
}

async fn use_company_console(
    Scenario {
        author,
        moderator,
        ids,
        ..
    }: &Scenario,
) {
    let company_path = format!("/companies/{}", ids["company"]);
    let application_path = format!("/applications/{}", ids["application"]);
    let billing = json!({ "billingName": author.name, "billingEmail": author.email });
    let order = merge_json(build_order_body(1), billing);
    let order_id = create_record(author, format!("{company_path}/plan-orders"), order).await;
    let logo = json!({ "logoUrl": upload_image(author, "company_image").await });
    let verification = json!({ "website": "https://nordhav.test", "registrationNumber": "HRB 1" });
    for response in [
        confirm_order(moderator, &order_id).await,
        update_company(author, &ids["company"], logo).await,
        author
            .post(
                format!("{company_path}/verification-requests"),
                verification,
            )
            .await,
        author
            .patch(&application_path, json!({ "status": "reviewed" }))
            .await,
        author
            .post(
                format!("{application_path}/notes"),
                json!({ "text": "Call" }),
            )
            .await,
    ] {
        response.expect_success();
    }
}

async fn use_moderation(scenario: &Scenario) {
    report_content(
        &scenario.author,
        "post",
        &scenario.ids["viewer_post"],
        "Spam",
    )
    .await
    .expect_success();
    for target_type in ["profile", "post", "message", "company"] {
        let report = scenario.hide_target(target_type).await;
        scenario.decide_report(&report, "undo").await;
    }
}
