use argon2::{Argon2, PasswordVerifier};
use crewgrid_api::features::auth::hash_password;
use serde_json::json;

use super::{create_session_client, register};
use crate::support::*;

#[tokio::test]
async fn register_returns_a_token_for_a_user_without_a_profile() {
    let app = spawn_app().await;

    let client = create_session_client(&app, register(&app, "tech@rig.example").await);

    let user = client.get("/me").await.expect_success();
    assert_eq!(user["email"], "tech@rig.example");
    assert!(user["profile"].is_null());
}

#[tokio::test]
async fn register_compares_addresses_trimmed_and_without_case() {
    let app = spawn_app().await;
    register(&app, "tech@rig.example").await.expect_success();

    register(&app, " Tech@Rig.Example ")
        .await
        .expect_error(409, "email_taken");
}

#[tokio::test]
async fn concurrent_registrations_store_one_user() {
    let app = spawn_app().await;

    let responses = send_concurrently(async || register(&app, "tech@rig.example").await).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 409)
            .count(),
        19
    );
    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn register_rejects_a_short_password_on_its_field() {
    let app = spawn_app().await;

    let response = app
        .client
        .post(
            "/auth/register",
            json!({ "email": generate_email(), "password": "too short" }),
        )
        .await;

    assert_eq!(
        response.expect_field_error("password"),
        "Use at least 10 characters."
    );
}

#[tokio::test]
async fn register_rejects_an_incomplete_address_on_its_field() {
    let app = spawn_app().await;

    register(&app, "tech@rig").await.expect_field_error("email");
}

#[tokio::test]
async fn code_from_the_sign_up_mail_confirms_the_address() {
    let app = spawn_app().await;
    let client = create_session_client(&app, register(&app, "tech@rig.example").await);
    let code = app.read_mailed_code("tech@rig.example").await;

    let user = client
        .post("/me/email-confirmation", json!({ "code": code }))
        .await
        .expect_success();

    assert_eq!(user["emailConfirmed"], true);
}

#[tokio::test]
async fn member_routes_require_onboarding() {
    let app = spawn_app().await;
    let client = create_session_client(&app, register(&app, "tech@rig.example").await);

    client
        .get("/feed")
        .await
        .expect_error(403, "onboarding_required");
}

#[tokio::test]
async fn grant_moderator_rejects_an_unconfirmed_address() {
    let app = spawn_app().await;
    register(&app, "tech@rig.example").await.expect_success();

    let result =
        crewgrid_api::features::auth::grant_moderator(&app.state.pool, "tech@rig.example").await;

    assert_eq!(
        result.unwrap_err().to_string(),
        "no account has the confirmed email address tech@rig.example"
    );
}

#[tokio::test]
async fn consecutive_password_hashes_pass_the_standard_argon2_verifier() {
    let app = spawn_app().await;

    for password in ["first-password", "second-password"] {
        let password_hash = hash_password(&app.state, password.to_owned())
            .await
            .unwrap();

        Argon2::default()
            .verify_password(password.as_bytes(), password_hash.as_str())
            .unwrap();
    }
}
