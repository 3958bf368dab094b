use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn onboarded_profile_scores_its_headline_categories_and_country() {
    let app = spawn_app().await;

    let member = app.create_member().await;

    assert_eq!(get_own_profile(&member).await["completeness"], 30);
}

#[tokio::test]
async fn empty_headline_scores_nothing() {
    let app = spawn_app().await;

    let member = app.create_member_with(json!({ "headline": "" })).await;

    assert_eq!(get_own_profile(&member).await["completeness"], 20);
}

#[tokio::test]
async fn certification_and_training_are_one_criterion() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    for section_name in ["trainings", "certifications"] {
        create_entry(&member, section_name, json!({})).await;

        assert_eq!(get_own_profile(&member).await["completeness"], 40);
    }
}

#[tokio::test]
async fn competencies_score_from_the_third() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    for (name, expected_score) in [("SCADA", 30), ("Rigging", 30), ("Welding", 40)] {
        create_entry(&member, "competencies", json!({ "name": name })).await;

        assert_eq!(
            get_own_profile(&member).await["completeness"],
            expected_score
        );
    }
}

#[tokio::test]
async fn missing_criteria_start_with_the_next_step() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    create_entry(&member, "experiences", json!({})).await;

    assert_eq!(
        get_own_profile(&member).await["missingCriteria"][0],
        "certification_or_training"
    );
}

#[tokio::test]
async fn all_eleven_criteria_are_capped_at_100() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let sections = json!({
        "careerGoals": "Lead a service team.",
        "experiences": [{ "employer": "Brent Marine" }],
        "educations": [{ "school": "Granite City College" }],
        "certifications": [{ "name": "BOSIET" }],
        "competencies": [{ "name": "SCADA" }, { "name": "Rigging" }, { "name": "Welding" }],
        "languages": [{ "name": "English" }],
        "hobbies": ["Sailing"],
    });
    member.post("/me/import", sections).await.expect_success();
    let photo_url = upload_image(&member, "avatar").await;

    let profile = member
        .patch("/me/profile", json!({ "photoUrl": photo_url }))
        .await
        .expect_success();

    assert_has_fields(
        &profile,
        json!({ "completeness": 100, "missingCriteria": [] }),
    );
}
