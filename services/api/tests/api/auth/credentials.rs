use serde_json::json;

use super::{create_session_client, sign_in};
use crate::support::*;

const NEW_PASSWORD: &str = "a new password";
const NEW_EMAIL: &str = "new@rig.example";

async fn reset_password(app: &TestApp, email: &str) {
    app.client
        .post("/auth/password-reset-code", json!({ "email": email }))
        .await
        .expect_success();
    let code = app.read_mailed_code(email).await;
    let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    app.client
        .post("/auth/password-reset", body)
        .await
        .expect_success();
}

async fn change_password(client: &ApiClient, current_password: &str) -> ApiResponse {
    client
        .put(
            "/me/password",
            json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD }),
        )
        .await
}

async fn request_email_change(client: &ApiClient, email: &str, password: &str) -> ApiResponse {
    client
        .post(
            "/me/email-change-code",
            json!({ "email": email, "password": password }),
        )
        .await
}

#[tokio::test]
async fn password_reset_replaces_the_password() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    reset_password(&app, &member.email).await;

    sign_in(&app, &member.email, PASSWORD)
        .await
        .expect_field_error("password");
    sign_in(&app, &member.email, NEW_PASSWORD)
        .await
        .expect_success();
}

#[tokio::test]
async fn password_reset_revokes_existing_tokens() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    reset_password(&app, &member.email).await;

    member.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn password_change_requires_the_current_password() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    change_password(&member, "wrong password")
        .await
        .expect_field_error("currentPassword");
}

#[tokio::test]
async fn password_change_revokes_only_the_other_tokens() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let other_device = create_session_client(&app, sign_in(&app, &member.email, PASSWORD).await);

    change_password(&member, PASSWORD).await.expect_success();

    other_device
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    member.get("/me").await.expect_success();
}

#[tokio::test]
async fn revoke_other_sessions_keeps_the_calling_token() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let new_device = create_session_client(&app, sign_in(&app, &member.email, PASSWORD).await);

    new_device
        .delete("/me/other-sessions")
        .await
        .expect_success();

    member.get("/me").await.expect_error(401, "unauthorized");
    new_device.get("/me").await.expect_success();
}

#[tokio::test]
async fn email_change_takes_effect_with_the_code_sent_to_the_new_address() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    request_email_change(&member, NEW_EMAIL, PASSWORD)
        .await
        .expect_success();
    let code = app.read_mailed_code(NEW_EMAIL).await;

    let user = member
        .put("/me/email", json!({ "email": NEW_EMAIL, "code": code }))
        .await
        .expect_success();

    assert_eq!(user["email"], NEW_EMAIL);
}

#[tokio::test]
async fn email_change_code_works_only_for_its_requester() {
    let app = spawn_app().await;
    let (requester, other_member) = (app.create_member().await, app.create_member().await);
    request_email_change(&requester, NEW_EMAIL, PASSWORD)
        .await
        .expect_success();
    let code = app.read_mailed_code(NEW_EMAIL).await;

    other_member
        .put("/me/email", json!({ "email": NEW_EMAIL, "code": code }))
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn email_change_requires_the_password() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    request_email_change(&member, NEW_EMAIL, "wrong password")
        .await
        .expect_field_error("password");
}

#[tokio::test]
async fn email_change_rejects_an_address_that_has_an_account() {
    let app = spawn_app().await;
    let (member, other_member) = (app.create_member().await, app.create_member().await);

    request_email_change(&member, &other_member.email, PASSWORD)
        .await
        .expect_error(409, "email_taken");
}
