use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

async fn register_user(app: &TestApp) -> ApiClient {
    let credentials = json!({ "email": generate_email(), "password": PASSWORD });
    let session = app
        .client
        .post("/auth/register", credentials)
        .await
        .expect_success();
    app.client.with_token(session.get_str("accessToken"))
}

fn build_onboarding(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Sofía Muñoz",
        "headline": "Solar Project Manager",
        "country": "ES",
        "memberType": "professional",
        "categories": ["renewable_energy", "project_management"],
    });
    merge_json(defaults, overrides)
}

#[tokio::test]
async fn onboarding_creates_the_profile() {
    let app = spawn_app().await;
    let user = register_user(&app).await;

    user.post("/me/onboarding", build_onboarding(json!({})))
        .await
        .expect_success();

    assert_has_fields(
        &user.get("/me").await.body["profile"],
        build_onboarding(json!({})),
    );
}

#[tokio::test]
async fn sections_are_refused_before_onboarding() {
    let app = spawn_app().await;
    let user = register_user(&app).await;

    let response = post_entry(&user, "experiences", json!({})).await;

    response.expect_error(403, "onboarding_required");
}

#[tokio::test]
async fn onboarding_names_the_invalid_field() {
    let app = spawn_app().await;
    let user = register_user(&app).await;
    let six_categories = [
        "upstream",
        "downstream",
        "technology",
        "exploration",
        "human_resources",
        "water_utilities",
    ];

    for (field_name, value) in [
        ("name", json!("  ")),
        ("name", json!("x".repeat(151))),
        ("headline", json!("x".repeat(121))),
        ("country", json!("ZZ")),
        ("categories", json!([])),
        ("categories", json!(["upstream", "upstream"])),
        ("categories", json!(six_categories)),
    ] {
        user.post(
            "/me/onboarding",
            build_onboarding(json!({ field_name: value })),
        )
        .await
        .expect_field_error(field_name);
    }
}

#[tokio::test]
async fn headline_length_is_counted_in_code_points() {
    let app = spawn_app().await;
    let headline = "🛢".repeat(120);

    let member = app
        .create_member_with(json!({ "headline": headline }))
        .await;

    assert_eq!(get_own_profile(&member).await["headline"], headline);
}

#[tokio::test]
async fn onboarding_stores_the_users_own_photo() {
    let app = spawn_app().await;
    let user = register_user(&app).await;
    let photo_url = upload_image(&user, "avatar").await;

    let response = user
        .post(
            "/me/onboarding",
            build_onboarding(json!({ "photoUrl": photo_url })),
        )
        .await;

    assert_eq!(response.body["profile"]["photoUrl"], photo_url);
}

#[tokio::test]
async fn onboarding_refuses_another_members_photo() {
    let app = spawn_app().await;
    let user = register_user(&app).await;
    let photo_url = upload_image(&app.create_member().await.client, "avatar").await;

    let response = user
        .post(
            "/me/onboarding",
            build_onboarding(json!({ "photoUrl": photo_url })),
        )
        .await;

    response.expect_field_error("photoUrl");
}

#[tokio::test]
async fn repeated_onboarding_keeps_the_sections() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let experience = create_entry(&member, "experiences", json!({})).await;

    member
        .post("/me/onboarding", build_onboarding(json!({})))
        .await
        .expect_success();

    assert_eq!(
        get_own_profile(&member).await["experiences"],
        json!([experience])
    );
}
