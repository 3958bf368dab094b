use serde_json::json;

use super::fixtures::*;
use crate::{
    companies::fixtures::{create_company_with, hide_company},
    support::*,
};

async fn create_member_at(app: &TestApp, employer: &str) -> SignedInMember {
    let member = app.create_member().await;
    create_entry(&member, "experiences", json!({ "employer": employer })).await;
    member
}

#[tokio::test]
async fn employers_match_a_prefix_without_case_or_accents() {
    let app = spawn_app().await;
    create_member_at(&app, "Brent Marine").await;
    let member = create_member_at(&app, "Bølge Énergie").await;

    let response = member.get("/employers?q=BOLGE%20ener").await;

    assert_eq!(response.body.collect_field("name"), ["Bølge Énergie"]);
}

#[tokio::test]
async fn most_common_employer_comes_first_in_its_most_common_spelling() {
    let app = spawn_app().await;
    for employer in ["Kestrel Drilling", "kestrel drilling", "Kestrel Drilling"] {
        create_member_at(&app, employer).await;
    }
    let member = create_member_at(&app, "Kestrel Aviation").await;

    let response = member.get("/employers?q=kes").await;

    assert_eq!(
        response.body.collect_field("name"),
        ["Kestrel Drilling", "Kestrel Aviation"]
    );
}

#[tokio::test]
async fn company_page_replaces_the_typed_employer_of_the_same_name() {
    let app = spawn_app().await;
    let member = create_member_at(&app, "nordhav wind").await;
    let company_id = create_company_with(&member, json!({ "name": "Nordhav Wind" })).await;

    let response = member.get("/employers?q=nord").await;

    assert_eq!(response.body.collect_field("companyId"), [company_id]);
}

#[tokio::test]
async fn suspended_members_employer_is_not_suggested() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    insert_suspension(&app, &create_member_at(&app, "Spam Recruiting").await).await;

    let response = member.get("/employers?q=spam").await;

    assert!(response.body.get_items().is_empty());
}

#[tokio::test]
async fn punctuation_alone_matches_no_employer() {
    let app = spawn_app().await;
    let member = create_member_at(&app, "Brent Marine").await;

    let response = member.get("/employers?q=%25_%27%5C%26").await;

    assert!(response.body.get_items().is_empty());
}

#[tokio::test]
async fn schools_match_any_word_of_their_name() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    create_entry(
        &member,
        "educations",
        json!({ "school": "University of Strathmore" }),
    )
    .await;

    let response = member.get("/schools?q=strath").await;

    assert_eq!(
        response.body.collect_field("name"),
        ["University of Strathmore"]
    );
}

#[tokio::test]
async fn experience_shows_its_companys_logo_until_the_company_is_hidden() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let logo_url = upload_image(&member, "company_image").await;
    let company_id = create_company_with(&member, json!({ "logoUrl": logo_url })).await;
    let experience = create_entry(&member, "experiences", json!({ "companyId": company_id })).await;
    assert_eq!(experience["companyLogoUrl"], logo_url);

    hide_company(&app, &company_id).await;

    assert!(get_own_profile(&member).await["experiences"][0]["companyLogoUrl"].is_null());
}
