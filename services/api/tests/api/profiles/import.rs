use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

fn build_import() -> Value {
    let mut import = json!({
        "careerGoals": "Move into offshore wind.",
        "languages": [{ "name": "Norwegian", "level": "limited_working" }],
        "hobbies": ["Sailing"],
    });
    for section_name in SECTION_NAMES {
        import[section_name] = json!([build_entry(section_name, json!({}))]);
    }
    import
}

async fn import_profile(owner: &ApiClient, import: Value) -> Value {
    owner.post("/me/import", import).await.expect_success()
}

#[tokio::test]
async fn import_fills_every_section() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let import = build_import();

    import_profile(&owner, import.clone()).await;

    let profile = get_own_profile(&owner).await;
    for section_name in SECTION_NAMES {
        assert_has_fields(&profile[section_name][0], import[section_name][0].clone());
    }
    for field_name in ["careerGoals", "languages", "hobbies"] {
        assert_eq!(profile[field_name], import[field_name]);
    }
}

#[tokio::test]
async fn importing_twice_adds_nothing() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    import_profile(&owner, build_import()).await;
    let expected_profile = get_own_profile(&owner).await;

    import_profile(&owner, build_import()).await;

    assert_eq!(get_own_profile(&owner).await, expected_profile);
}

#[tokio::test]
async fn simultaneous_imports_add_each_entry_once() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let import = json!({ "experiences": [{ "employer": "Brent Marine" }] });

    send_concurrently(async || owner.post("/me/import", import.clone()).await).await;

    assert_eq!(app.count_rows("experiences").await, 1);
}

#[tokio::test]
async fn result_counts_added_and_skipped_entries() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    create_entry(&owner, "competencies", json!({ "name": "SCADA" })).await;
    let competencies = json!([{ "name": "scada" }, { "name": "Rigging" }, { "name": "RIGGING" }]);

    let result = import_profile(&owner, json!({ "competencies": competencies })).await;

    assert_eq!(
        result["competencies"],
        json!({ "addedCount": 1, "skippedCount": 2 })
    );
}

#[tokio::test]
async fn import_keeps_the_entry_that_the_member_typed() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let typed = create_entry(&owner, "experiences", json!({ "description": "Typed" })).await;
    let imported = build_entry(
        "experiences",
        json!({ "startDate": "2018-03-01", "description": "Imported" }),
    );

    import_profile(&owner, json!({ "experiences": [imported] })).await;

    assert_eq!(get_own_profile(&owner).await["experiences"], json!([typed]));
}

#[tokio::test]
async fn two_contracts_in_the_same_role_are_both_imported() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let contracts =
        ["2019-02", "2019-09"].map(|date| build_entry("experiences", json!({ "startDate": date })));

    let result = import_profile(&owner, json!({ "experiences": contracts })).await;

    assert_eq!(result["experiences"]["addedCount"], 2);
}

#[tokio::test]
async fn import_keeps_an_existing_headline_by_default() {
    let app = spawn_app().await;
    let owner = app.create_member_with(json!({ "headline": "Typed" })).await;

    let result = import_profile(&owner, json!({ "headline": "Imported" })).await;

    assert_eq!(result["headline"]["skippedCount"], 1);
    assert_eq!(get_own_profile(&owner).await["headline"], "Typed");
}

#[tokio::test]
async fn import_replaces_the_headline_on_request() {
    let app = spawn_app().await;
    let owner = app.create_member_with(json!({ "headline": "Typed" })).await;

    import_profile(
        &owner,
        json!({ "headline": "Imported", "replaceText": true }),
    )
    .await;

    assert_eq!(get_own_profile(&owner).await["headline"], "Imported");
}

#[tokio::test]
async fn one_invalid_entry_saves_nothing() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let expected_profile = get_own_profile(&owner).await;
    let mut import = build_import();
    import["certifications"][0]["expiryDate"] = json!("1999");

    let response = owner.post("/me/import", import).await;

    response.expect_field_error("certifications.0.expiryDate");
    assert_eq!(get_own_profile(&owner).await, expected_profile);
}

#[tokio::test]
async fn oversized_section_is_refused_with_the_limit() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    let response = owner
        .post(
            "/me/import",
            json!({ "trainings": vec![json!({ "name": "" }); 201] }),
        )
        .await;

    assert!(response.expect_field_error("trainings").contains("200"));
}

#[tokio::test]
async fn imported_entry_can_be_edited_without_the_values_that_it_lacks() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    import_profile(&owner, json!({ "experiences": [{ "employer": "Brent" }] })).await;
    let path = get_entry_path(
        "experiences",
        &get_own_profile(&owner).await["experiences"][0],
    );

    let updated = owner
        .put(path, json!({ "employer": "Brent Marine" }))
        .await
        .expect_success();

    assert_has_fields(
        &updated,
        json!({ "employer": "Brent Marine", "title": "", "startDate": null }),
    );
}
