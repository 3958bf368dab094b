use serde_json::json;

use super::fixtures::*;
use crate::support::*;

async fn send_closure_notices(hiring: &Hiring) -> ApiResponse {
    hiring
        .admin
        .post(
            format!("/jobs/{}/closure-notices", hiring.job_id),
            json!({}),
        )
        .await
}

async fn count_closure_notices(applicant: &TestApplicant) -> usize {
    let kinds = list_notification_kinds(&applicant.member).await;
    kinds.iter().filter(|kind| *kind == "job_closed").count()
}

#[tokio::test]
async fn notices_reach_only_the_undecided_applicants() {
    let hiring = Hiring::create_premium().await;
    let shortlisted = hiring.create_applicant().await;
    hiring
        .set_status(&shortlisted, "shortlisted")
        .await
        .expect_success();
    let hired = hiring.create_applicant().await;
    hiring.set_status(&hired, "hired").await.expect_success();
    let withdrawn = hiring.create_applicant().await;
    withdrawn.withdraw_application().await;
    hiring.close_job().await;

    send_closure_notices(&hiring).await.expect_success();

    assert_eq!(count_closure_notices(&shortlisted).await, 1);
    assert_eq!(count_closure_notices(&hired).await, 0);
    assert_eq!(count_closure_notices(&withdrawn).await, 0);
}

#[tokio::test]
async fn notice_does_not_reject_the_applicant() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;
    hiring.close_job().await;

    send_closure_notices(&hiring).await.expect_success();

    assert_eq!(
        applicant.get_application_as(&applicant.member).await["status"],
        "submitted"
    );
}

#[tokio::test]
async fn repeat_tells_nobody_again() {
    let hiring = Hiring::create_free().await;
    hiring.create_applicant().await;
    hiring.close_job().await;

    assert_eq!(send_closure_notices(&hiring).await.body["count"], 1);
    assert_eq!(send_closure_notices(&hiring).await.body["count"], 0);
}

#[tokio::test]
async fn notices_return_409_while_the_job_is_open() {
    let hiring = Hiring::create_free().await;

    send_closure_notices(&hiring)
        .await
        .expect_error(409, "conflict");
}
