use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn application_appears_in_the_applicants_own_list_as_submitted() {
    let hiring = Hiring::create_free().await;
    hiring.create_applicant().await;

    let applicant = hiring.create_applicant().await;

    let page = applicant
        .member
        .get("/me/applications")
        .await
        .expect_success();
    assert_eq!(page.collect_field("id"), [&applicant.application_id]);
    assert_eq!(page.collect_field("status"), ["submitted"]);
}

#[tokio::test]
async fn application_mails_the_admin_of_a_free_company_a_link_to_it() {
    let hiring = Hiring::create_free().await;

    let applicant = hiring.create_applicant().await;

    let mails = hiring.app.list_mails(&hiring.admin.email).await;
    let link = hiring
        .app
        .state
        .config
        .build_app_link(&applicant.build_path(""));
    assert!(mails[0].text.contains(&link), "{mails:?}");
}

#[tokio::test]
async fn concurrent_applications_by_one_member_store_one() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    let body = build_application_body(&member).await;

    let responses =
        send_concurrently(async || member.post(hiring.build_path(""), body.clone()).await).await;

    let refusals = responses
        .iter()
        .filter(|response| response.body["error"]["code"] == "already_applied");
    assert_eq!(refusals.count(), 19);
    assert_eq!(hiring.app.count_rows("applications").await, 1);
}

#[tokio::test]
async fn concurrent_repeats_of_one_key_succeed_and_notify_once() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    let (key, body) = (Uuid::new_v4(), build_application_body(&member).await);

    let responses = send_concurrently(async || {
        member
            .post_with_key(hiring.build_path(""), key, body.clone())
            .await
    })
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(
        list_notification_kinds(&hiring.admin).await,
        ["application_received"]
    );
}

#[tokio::test]
async fn repeat_of_a_key_returns_the_application_after_the_job_has_closed() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    let (key, body) = (Uuid::new_v4(), build_application_body(&member).await);
    let first = member
        .post_with_key(hiring.build_path(""), key, body.clone())
        .await;
    hiring.close_job().await;

    let repeat = member.post_with_key(hiring.build_path(""), key, body).await;

    assert_eq!(repeat.expect_success()["id"], first.body["id"]);
}

#[tokio::test]
async fn create_application_returns_409_when_job_is_closed() {
    let hiring = Hiring::create_free().await;
    hiring.close_job().await;

    let response = hiring
        .send_application(&hiring.app.create_member().await.client)
        .await;

    response.expect_error(409, "job_closed");
}

#[tokio::test]
async fn job_that_closes_during_an_application_gains_none() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    let mut closure = hiring.app.state.pool.begin().await.unwrap();
    sqlx::query("UPDATE jobs SET status = 'closed'")
        .execute(&mut *closure)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(hiring.send_application(&member), async {
        wait_for_blocked_query(&hiring.app).await;
        closure.commit().await.unwrap();
    });

    response.expect_error(409, "job_closed");
    assert_eq!(hiring.app.count_rows("applications").await, 0);
}

#[tokio::test]
async fn create_application_accepts_only_the_applicants_own_cv() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;

    for cv_url in [
        upload_cv(&hiring.admin).await,
        upload_image(&member, "avatar").await,
    ] {
        let response = member
            .post(hiring.build_path(""), json!({ "cvUrl": cv_url }))
            .await;
        response.expect_field_error("cvUrl");
    }
}

#[tokio::test]
async fn cover_note_is_limited_to_2000_code_points() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    let cv_url = upload_cv(&member).await;
    let send_note = async |length| {
        let body = json!({ "cvUrl": cv_url, "coverNote": "🌊".repeat(length) });
        member.post(hiring.build_path(""), body).await
    };

    send_note(2001).await.expect_field_error("coverNote");
    send_note(2000).await.expect_success();
}

#[tokio::test]
async fn withdrawal_leaves_the_status() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    hiring
        .set_status(&applicant, "shortlisted")
        .await
        .expect_success();

    let application = applicant.withdraw_application().await;

    assert!(application["withdrawnAt"].is_string());
    assert_eq!(application["status"], "shortlisted");
}

#[tokio::test]
async fn withdrawn_application_still_counts_as_the_one_application() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;
    applicant.withdraw_application().await;

    let response = hiring.send_application(&applicant.member).await;

    response.expect_error(409, "already_applied");
}
