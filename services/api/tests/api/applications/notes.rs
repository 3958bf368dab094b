use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::{companies::fixtures::add_admin, support::*};

const NOTE_TEXT: &str = "Ask about the gap in 2024.";

async fn add_note(hiring: &Hiring, applicant: &TestApplicant, key: Uuid) -> Value {
    let body = json!({ "text": NOTE_TEXT });
    hiring
        .admin
        .post_with_key(applicant.build_path("/notes"), key, body)
        .await
        .expect_success()
}

async fn list_notes(admin: &ApiClient, applicant: &TestApplicant) -> Value {
    applicant.get_application_as(admin).await["review"]["notes"].take()
}

#[tokio::test]
async fn note_is_visible_to_the_other_admins() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    let second_admin = add_admin(&hiring.app, &hiring.admin, &hiring.company_id).await;

    let note = add_note(&hiring, &applicant, Uuid::new_v4()).await;

    assert_eq!(list_notes(&second_admin, &applicant).await, json!([note]));
}

#[tokio::test]
async fn note_is_in_no_response_to_the_applicant() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;

    add_note(&hiring, &applicant, Uuid::new_v4()).await;

    for path in [&applicant.build_path(""), "/me/applications"] {
        let body = applicant.member.get(path).await.expect_success();
        assert!(!body.to_string().contains(NOTE_TEXT), "{body}");
    }
}

#[tokio::test]
async fn repeat_of_a_key_stores_one_note() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    let key = Uuid::new_v4();

    add_note(&hiring, &applicant, key).await;
    add_note(&hiring, &applicant, key).await;

    assert_eq!(hiring.app.count_rows("application_notes").await, 1);
}

#[tokio::test]
async fn deleted_note_is_no_longer_listed() {
    let hiring = Hiring::create_premium().await;
    let applicant = hiring.create_applicant().await;
    let note = add_note(&hiring, &applicant, Uuid::new_v4()).await;

    let path = applicant.build_path(&format!("/notes/{}", note.get_str("id")));
    hiring.admin.delete(path).await.expect_success();

    assert_eq!(list_notes(&hiring.admin, &applicant).await, json!([]));
}
