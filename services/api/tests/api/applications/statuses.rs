use serde_json::{Value, json};

use super::fixtures::*;
use crate::{companies::fixtures::create_premium_company, support::*};

fn build_shortlisting(applicants: &[&TestApplicant]) -> Value {
    let ids: Vec<_> = applicants
        .iter()
        .map(|applicant| &applicant.application_id)
        .collect();
    json!({ "status": "shortlisted", "applicationIds": ids })
}

#[tokio::test]
async fn history_lists_each_status_in_order() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;

    for status in ["reviewed", "reviewed", "hired"] {
        hiring.set_status(&applicant, status).await.expect_success();
    }

    let application = applicant.get_application_as(&applicant.member).await;
    let history = application["history"].as_array().unwrap();
    let statuses: Vec<_> = history
        .iter()
        .map(|change| change.get_str("status"))
        .collect();
    assert_eq!(statuses, ["submitted", "reviewed", "hired"]);
}

#[tokio::test]
async fn concurrent_changes_to_one_status_notify_the_applicant_once() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;

    send_concurrently(async || hiring.set_status(&applicant, "rejected").await).await;

    assert_eq!(
        list_notification_kinds(&applicant.member).await,
        ["application_status_changed"]
    );
}

#[tokio::test]
async fn applicant_cannot_change_their_own_status() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;

    let response = applicant
        .member
        .patch(applicant.build_path(""), json!({ "status": "hired" }))
        .await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn change_returns_409_for_a_withdrawn_application() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    applicant.withdraw_application().await;

    hiring
        .set_status(&applicant, "hired")
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn bulk_change_links_each_applicant_to_their_own_application() {
    let hiring = Hiring::create_premium().await;
    let applicants = [
        &hiring.create_applicant().await,
        &hiring.create_applicant().await,
    ];

    hiring
        .admin
        .patch(hiring.build_path(""), build_shortlisting(&applicants))
        .await
        .expect_success();

    for applicant in applicants {
        let page = applicant
            .member
            .get("/notifications")
            .await
            .expect_success();
        assert_eq!(page.collect_field("link"), [applicant.build_path("")]);
    }
}

#[tokio::test]
async fn bulk_change_skips_unnamed_and_withdrawn_applications() {
    let hiring = Hiring::create_premium().await;
    hiring.create_applicant().await;
    let (named, withdrawn) = (
        hiring.create_applicant().await,
        hiring.create_applicant().await,
    );
    withdrawn.withdraw_application().await;

    let response = hiring
        .admin
        .patch(
            hiring.build_path(""),
            build_shortlisting(&[&named, &withdrawn]),
        )
        .await;

    assert_eq!(response.expect_success()["count"], 1);
    let page = hiring.list_applicants("status=shortlisted").await;
    assert_eq!(page.collect_field("id"), [&named.application_id]);
}

#[tokio::test]
async fn bulk_change_cannot_reach_an_application_to_another_company() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    let other_admin = hiring.app.create_member().await;
    let other_company_id = create_premium_company(&hiring.app, &other_admin).await;
    let other_job_id = create_job(&other_admin, &other_company_id, json!({})).await;

    let path = format!("/jobs/{other_job_id}/applications");
    other_admin
        .patch(path, build_shortlisting(&[&applicant]))
        .await
        .expect_success();

    assert_eq!(
        applicant.get_application_as(&hiring.admin).await["status"],
        "submitted"
    );
}
