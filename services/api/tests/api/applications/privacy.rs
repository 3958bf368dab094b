use chrono::TimeDelta;
use crewgrid_api::features::media::DeleteUnusedMedia;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::{companies::fixtures::hide_company, support::*};

const PHONE: &str = "+44 7700 900123";

async fn create_applicant_with_medical(hiring: &Hiring) -> TestApplicant {
    hiring
        .create_applicant_with(json!({ "phone": PHONE }), &["OEUK Offshore Medical"])
        .await
}

async fn assert_nothing_is_shared(hiring: &Hiring, applicant: &TestApplicant) {
    let application = applicant.get_application_as(&hiring.admin).await;
    assert_eq!(application["review"]["details"], Value::Null);
    assert_eq!(application["cvUrl"], Value::Null);
    assert_eq!(application["coverNote"], "");
    assert_eq!(hiring.admin.get(&applicant.cv_url).await.status, 404);
    assert_eq!(hiring.list_applicants("").await["items"][0]["heldCount"], 0);
    assert_eq!(
        hiring.list_applicants("heldRequirements=1").await["matchingCount"],
        0
    );

    let export =
        String::from_utf8(hiring.admin.get(hiring.build_path("/export")).await.bytes).unwrap();
    for private_text in [&applicant.member.email, PHONE, "Yes"] {
        assert!(!export.contains(private_text), "{export}");
    }
}

#[tokio::test]
async fn admin_sees_the_applicants_email_phone_and_medical() {
    let hiring = Hiring::create_free().await;
    let applicant = create_applicant_with_medical(&hiring).await;

    let application = applicant.get_application_as(&hiring.admin).await;

    let details = &application["review"]["details"];
    assert_eq!(details["email"], applicant.member.email);
    assert_eq!(details["phone"], PHONE);
    assert_eq!(
        details["certifications"][0]["name"],
        "OEUK Offshore Medical"
    );
}

#[tokio::test]
async fn withdrawal_ends_the_sharing() {
    let hiring = Hiring::create_premium().await;
    let applicant = create_applicant_with_medical(&hiring).await;

    applicant.withdraw_application().await;

    assert_nothing_is_shared(&hiring, &applicant).await;
}

#[tokio::test]
async fn hiding_the_company_ends_the_sharing() {
    let hiring = Hiring::create_premium().await;
    let applicant = create_applicant_with_medical(&hiring).await;

    hide_company(&hiring.app, &hiring.company_id).await;

    assert_nothing_is_shared(&hiring, &applicant).await;
}

#[tokio::test]
async fn applicant_still_sees_their_application_to_a_hidden_company() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;

    hide_company(&hiring.app, &hiring.company_id).await;

    let application = applicant.get_application_as(&applicant.member).await;
    assert_eq!(application["jobHidden"], true);
    assert_eq!(application["cvUrl"], applicant.cv_url);
}

#[tokio::test]
async fn another_applicant_cannot_open_the_application_or_its_cv() {
    let hiring = Hiring::create_free().await;
    let (applicant, other) = (
        hiring.create_applicant().await,
        hiring.create_applicant().await,
    );

    for path in [applicant.build_path(""), applicant.cv_url] {
        other.member.get(path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn suspended_applicant_is_neither_listed_nor_counted() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;

    insert_suspension(&hiring.app, &applicant.member).await;

    let page = hiring.list_applicants("").await;
    assert_eq!(page["items"], json!([]));
    assert_eq!(page["counts"]["submitted"], 0);
}

#[tokio::test]
async fn submitted_cv_survives_its_removal_from_the_saved_cvs() {
    let hiring = Hiring::create_free().await;
    let applicant = hiring.create_applicant().await;
    let saved_cv_path = applicant.cv_url.replace("/media/", "/me/cvs/");
    applicant
        .member
        .delete(saved_cv_path)
        .await
        .expect_success();

    hiring.app.advance_clock(TimeDelta::days(2));
    hiring.app.run_task(DeleteUnusedMedia {}).await;

    assert!(
        hiring
            .admin
            .get(&applicant.cv_url)
            .await
            .bytes
            .starts_with(b"%PDF")
    );
}
