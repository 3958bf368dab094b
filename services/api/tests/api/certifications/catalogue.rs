use serde_json::{Value, json};

use crate::{profiles::fixtures::*, support::*};

#[tokio::test]
async fn every_satisfied_id_is_in_the_catalogue() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let catalogue = member
        .get("/certifications/catalogue")
        .await
        .expect_success();

    let catalogue_ids = catalogue.collect_field("id");
    assert_eq!(catalogue_ids.len(), 58);
    for entry in catalogue.get_items() {
        for satisfied_id in entry["satisfiesIds"].as_array().unwrap() {
            assert!(
                catalogue_ids.contains(&satisfied_id.as_str().unwrap()),
                "{entry}"
            );
        }
    }
}

#[tokio::test]
async fn name_or_alias_links_to_the_catalogue() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for (name, expected_id) in [
        ("bosiet", "opito-bosiet"),
        ("Offshore Survival", "opito-bosiet"),
        ("OPITO BOSIET", "opito-bosiet"),
        ("T-BOSIET", "opito-t-bosiet"),
        ("FOET with CA–EBS", "opito-foet-ca-ebs"),
        ("GWO - Working at Heights", "gwo-wah"),
    ] {
        let certification = create_entry(&owner, "certifications", json!({ "name": name })).await;

        assert_has_fields(
            &certification,
            json!({ "name": name, "catalogueId": expected_id }),
        );
    }
}

#[tokio::test]
async fn imported_certification_links_to_the_catalogue() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    owner
        .post(
            "/me/import",
            json!({ "certifications": [{ "name": "irata l2" }] }),
        )
        .await
        .expect_success();

    assert_eq!(
        get_own_profile(&owner).await["certifications"][0]["catalogueId"],
        "irata-2"
    );
}

#[tokio::test]
async fn renaming_to_an_unlisted_name_removes_the_link() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let certification = create_entry(&owner, "certifications", json!({ "name": "BOSIET" })).await;

    let renamed = build_entry("certifications", json!({ "name": "NEBOSH" }));
    let updated = owner
        .put(get_entry_path("certifications", &certification), renamed)
        .await
        .expect_success();

    assert_eq!(updated["catalogueId"], Value::Null);
}

#[tokio::test]
async fn expiry_is_missing_only_from_a_certification_that_normally_expires() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    for (content, expected) in [
        (json!({ "name": "BOSIET" }), true),
        (json!({ "name": "BOSIET", "expiryDate": "2024" }), false),
        (json!({ "name": "NEBOSH IGC" }), false),
        (json!({ "name": "Forklift licence" }), false),
    ] {
        let certification = create_entry(&owner, "certifications", content).await;

        assert_eq!(
            certification["isExpiryMissing"], expected,
            "{certification}"
        );
    }
}
