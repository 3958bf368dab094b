//! Which of a company's admins receive an application.

use crewgrid_dev::network::block_member;

use super::fixtures::*;
use crate::{
    companies::fixtures::{add_admin, make_admin},
    jobs::fixtures::get_job,
    support::*,
};

/// Returns an applicant who blocked `hiring.admin` before applying, in a company with two admins.
async fn create_applicant_after_block(hiring: &Hiring) -> TestApplicant {
    add_admin(&hiring.app, &hiring.admin, &hiring.company_id).await;
    let member = hiring.app.create_member().await;
    block_member(&member, &hiring.admin).await.expect_success();
    hiring.apply_as(member).await
}

#[tokio::test]
async fn application_is_refused_while_every_admin_is_suspended() {
    let hiring = Hiring::create_free().await;
    let member = hiring.app.create_member().await;
    insert_suspension(&hiring.app, &hiring.admin).await;

    let response = hiring.send_application(&member).await;

    response.expect_error(409, "conflict");
}

#[tokio::test]
async fn application_is_refused_when_the_only_admin_has_a_block_with_the_applicant() {
    let hiring = Hiring::create_free().await;
    let (blocker, blocked) = (
        hiring.app.create_member().await,
        hiring.app.create_member().await,
    );
    insert_block(&hiring.app, &blocker, &hiring.admin).await;
    insert_block(&hiring.app, &hiring.admin, &blocked).await;

    for member in [blocker, blocked] {
        hiring
            .send_application(&member)
            .await
            .expect_error(409, "conflict");
    }
}

#[tokio::test]
async fn admin_with_an_earlier_block_cannot_open_the_application_or_its_cv() {
    let hiring = Hiring::create_free().await;
    let applicant = create_applicant_after_block(&hiring).await;

    for path in [applicant.build_path(""), applicant.cv_url] {
        hiring.admin.get(path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn applicant_is_not_counted_for_an_admin_with_an_earlier_block() {
    let hiring = Hiring::create_free().await;
    create_applicant_after_block(&hiring).await;

    let job = get_job(&hiring.admin, &hiring.job_id)
        .await
        .expect_success();

    assert_eq!(job["management"]["applicantCount"], 0);
}

#[tokio::test]
async fn notification_still_opens_the_application_after_a_later_block() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;

    block_member(&applicant.member, &hiring.admin)
        .await
        .expect_success();

    let page = hiring.admin.get("/notifications").await.expect_success();
    let application = hiring
        .admin
        .get(page["items"][0].get_str("link"))
        .await
        .expect_success();
    assert_eq!(application["cvUrl"], applicant.cv_url);
}

#[tokio::test]
async fn blocked_member_who_later_becomes_an_admin_cannot_open_the_application() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;
    let blocked = hiring.app.create_member().await;
    block_member(&applicant.member, &blocked)
        .await
        .expect_success();

    make_admin(&hiring.admin, &blocked, &hiring.company_id).await;

    blocked
        .get(applicant.build_path(""))
        .await
        .expect_error(404, "not_found");
}
