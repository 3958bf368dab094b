use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn created_entry_appears_on_the_profile() {
    let app = spawn_app().await;
    let (owner, viewer) = (app.create_member().await, app.create_member().await);

    for section_name in SECTION_NAMES {
        let entry = create_entry(&owner, section_name, json!({})).await;

        assert_has_fields(&entry, build_entry(section_name, json!({})));
        assert_eq!(
            get_profile(&viewer, &owner).await[section_name],
            json!([entry])
        );
    }
}

#[tokio::test]
async fn update_replaces_every_field_of_the_entry() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let replacements = json!({
        "experiences": { "title": "Lead", "employer": "Forth", "startDate": "2014", "endDate": "2018-02", "description": "Shutdowns" },
        "educations": { "school": "Tay", "degree": "MSc", "field": "Wind", "startDate": "2019", "endDate": "2020" },
        "certifications": { "name": "Forklift", "issuer": "Forth", "issueDate": "2022", "expiryDate": "2025-06", "isPrivate": true },
        "trainings": { "name": "Rigging", "provider": "Forth", "hours": 16, "date": "2023-01" },
        "competencies": { "name": "HV switching", "level": 5 },
    });

    for section_name in SECTION_NAMES {
        let entry = create_entry(&owner, section_name, json!({})).await;
        let replacement = &replacements[section_name];

        owner
            .put(get_entry_path(section_name, &entry), replacement.clone())
            .await
            .expect_success();

        assert_has_fields(
            &get_own_profile(&owner).await[section_name][0],
            replacement.clone(),
        );
    }
}

#[tokio::test]
async fn deleted_entry_leaves_the_profile() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for section_name in SECTION_NAMES {
        let entry = create_entry(&owner, section_name, json!({})).await;

        owner
            .delete(get_entry_path(section_name, &entry))
            .await
            .expect_success();

        assert_eq!(get_own_profile(&owner).await[section_name], json!([]));
    }
}

#[tokio::test]
async fn another_members_entry_cannot_be_changed() {
    let app = spawn_app().await;
    let (owner, stranger) = (app.create_member().await, app.create_member().await);

    for section_name in SECTION_NAMES {
        let entry = create_entry(&owner, section_name, json!({})).await;
        let path = get_entry_path(section_name, &entry);

        stranger
            .put(&path, entry)
            .await
            .expect_error(404, "not_found");
        stranger.delete(&path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn end_before_start_is_an_error_on_the_end_field() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for (section_name, field_name) in [
        ("experiences", "endDate"),
        ("educations", "endDate"),
        ("certifications", "expiryDate"),
    ] {
        let response = post_entry(&owner, section_name, json!({ field_name: "2011" })).await;

        assert!(
            response
                .expect_field_error(field_name)
                .contains("cannot be before")
        );
    }
}

#[tokio::test]
async fn future_graduation_is_valid() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    let response = post_entry(&owner, "educations", json!({ "endDate": "2099-06" })).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn create_names_the_invalid_field() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for (section_name, field_name, value) in [
        ("experiences", "title", json!("")),
        ("experiences", "employer", json!("x".repeat(151))),
        ("experiences", "startDate", Value::Null),
        ("experiences", "startDate", json!("2023-02-29")),
        ("experiences", "description", json!("x".repeat(10_001))),
        ("experiences", "companyId", json!(Uuid::new_v4())),
        ("educations", "degree", json!("")),
        ("certifications", "issuer", json!("")),
        ("trainings", "hours", json!(-1)),
        ("trainings", "date", Value::Null),
        ("competencies", "level", json!(6)),
        ("competencies", "level", Value::Null),
    ] {
        post_entry(&owner, section_name, json!({ field_name: value }))
            .await
            .expect_field_error(field_name);
    }
}

#[tokio::test]
async fn update_cannot_remove_a_required_value() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let path = get_entry_path(
        "experiences",
        &create_entry(&owner, "experiences", json!({})).await,
    );

    let response = owner
        .put(
            path,
            build_entry("experiences", json!({ "startDate": null })),
        )
        .await;

    response.expect_field_error("startDate");
}

#[tokio::test]
async fn simultaneous_repeats_of_an_idempotency_key_store_one_entry() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let idempotency_key = Uuid::new_v4();

    let responses = send_concurrently(async || {
        let entry = build_entry("trainings", json!({}));
        owner
            .post_with_key("/me/trainings", idempotency_key, entry)
            .await
    })
    .await;

    let profile = get_own_profile(&owner).await;
    for response in responses {
        assert_eq!(json!([response.expect_success()]), profile["trainings"]);
    }
}

#[tokio::test]
async fn simultaneous_creates_stop_at_200_entries() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let trainings: Vec<Value> = (0..199)
        .map(|index| json!({ "name": format!("Course {index}") }))
        .collect();
    owner
        .post("/me/import", json!({ "trainings": trainings }))
        .await
        .expect_success();

    let responses =
        send_concurrently(async || post_entry(&owner, "trainings", json!({})).await).await;

    let (created, refused): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.status == 201);
    assert_eq!(created.len(), 1);
    assert!(refused[0].expect_field_error("trainings").contains("200"));
}

#[tokio::test]
async fn experiences_are_ordered_current_then_newest_then_undated() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let experiences = json!([
        { "employer": "Undated" },
        { "employer": "Old", "startDate": "2001", "endDate": "2004" },
        { "employer": "Current", "startDate": "2010-06" },
        { "employer": "Recent", "startDate": "2015", "endDate": "2020-02" },
    ]);

    owner
        .post("/me/import", json!({ "experiences": experiences }))
        .await
        .expect_success();

    assert_eq!(
        collect_entry_field(&get_own_profile(&owner).await["experiences"], "employer"),
        ["Current", "Recent", "Old", "Undated"]
    );
}
