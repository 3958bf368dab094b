use serde_json::{Value, json};

use crate::{profiles::fixtures::*, support::*};

/// Returns whether another member sees the certification, and asserts that its owner does.
async fn is_public(app: &TestApp, content: Value) -> bool {
    let (owner, viewer) = (app.create_member().await, app.create_member().await);
    let expected = json!([create_entry(&owner, "certifications", content).await]);
    assert_eq!(get_own_profile(&owner).await["certifications"], expected);
    get_profile(&viewer, &owner).await["certifications"] != json!([])
}

#[tokio::test]
async fn certification_is_public_by_default() {
    let app = spawn_app().await;

    assert!(is_public(&app, json!({ "name": "BOSIET" })).await);
}

#[tokio::test]
async fn owner_can_mark_a_certification_private() {
    let app = spawn_app().await;

    assert!(!is_public(&app, json!({ "name": "BOSIET", "isPrivate": true })).await);
}

#[tokio::test]
async fn update_that_omits_is_private_keeps_the_certification_private() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let certification = create_entry(&owner, "certifications", json!({ "isPrivate": true })).await;
    let path = get_entry_path("certifications", &certification);

    let response = owner
        .put(path, build_entry("certifications", json!({})))
        .await;

    assert_eq!(response.body["isPrivate"], true);
}

#[tokio::test]
async fn catalogue_medical_cannot_be_made_public() {
    let app = spawn_app().await;

    assert!(!is_public(&app, json!({ "name": "oguk medical", "isPrivate": false })).await);
}

#[tokio::test]
async fn unlisted_name_that_suggests_a_medical_is_private_by_default() {
    let app = spawn_app().await;

    for name in ["Norwegian Petroleum Medical", "ENG1 (renewed)"] {
        assert!(
            !is_public(&app, json!({ "name": name })).await,
            "{name} is public"
        );
    }
}

#[tokio::test]
async fn owner_can_publish_a_course_with_medical_in_its_name() {
    let app = spawn_app().await;

    assert!(
        is_public(
            &app,
            json!({ "name": "Medical First Aid", "isPrivate": false })
        )
        .await
    );
}

#[tokio::test]
async fn completeness_does_not_reveal_a_private_certification() {
    let app = spawn_app().await;
    let (owner, viewer) = (app.create_member().await, app.create_member().await);
    let expected_profile = get_profile(&viewer, &owner).await;

    create_entry(&owner, "certifications", json!({ "name": "ENG1" })).await;

    assert_eq!(get_profile(&viewer, &owner).await, expected_profile);
}
