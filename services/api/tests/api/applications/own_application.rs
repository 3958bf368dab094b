//! An applicant who later becomes an admin of the company.

use serde_json::json;

use super::fixtures::*;
use crate::{companies::fixtures::make_admin, support::*};

const NOTE_TEXT: &str = "Would accept a lower rate.";

/// Also returns the path of a note on the application.
async fn create_promoted_applicant(hiring: &Hiring) -> (TestApplicant, String) {
    let applicant = hiring.create_applicant().await;
    let notes_path = applicant.build_path("/notes");
    let note_id = create_record(&hiring.admin, &notes_path, json!({ "text": NOTE_TEXT })).await;
    make_admin(&hiring.admin, &applicant.member, &hiring.company_id).await;
    (applicant, format!("{notes_path}/{note_id}"))
}

#[tokio::test]
async fn admin_cannot_set_their_own_status() {
    let hiring = Hiring::create_premium().await;
    let (applicant, _) = create_promoted_applicant(&hiring).await;

    let response = applicant
        .member
        .patch(applicant.build_path(""), json!({ "status": "hired" }))
        .await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn bulk_change_skips_the_admins_own_application() {
    let hiring = Hiring::create_premium().await;
    let (applicant, _) = create_promoted_applicant(&hiring).await;

    let body = json!({ "status": "hired", "applicationIds": [applicant.application_id] });
    let response = applicant.member.patch(hiring.build_path(""), body).await;

    assert_eq!(response.expect_success()["count"], 0);
}

#[tokio::test]
async fn admin_cannot_read_a_note_on_their_own_application() {
    let hiring = Hiring::create_premium().await;
    let (applicant, _) = create_promoted_applicant(&hiring).await;

    for path in [applicant.build_path(""), hiring.build_path("/export")] {
        for (viewer, expected_visible) in [(&hiring.admin, true), (&applicant.member, false)] {
            let text = String::from_utf8(viewer.get(&path).await.bytes).unwrap();

            assert_eq!(text.contains(NOTE_TEXT), expected_visible, "{path}: {text}");
        }
    }
}

#[tokio::test]
async fn admin_cannot_delete_a_note_on_their_own_application() {
    let hiring = Hiring::create_premium().await;
    let (applicant, note_path) = create_promoted_applicant(&hiring).await;

    let response = applicant.member.delete(note_path).await;

    response.expect_error(403, "forbidden");
}
