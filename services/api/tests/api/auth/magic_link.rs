use chrono::TimeDelta;
use serde_json::json;

use super::{create_session_client, register, sign_in};
use crate::support::*;

const EMAIL: &str = "tech@rig.example";

async fn request_link(app: &TestApp, email: &str) -> ApiResponse {
    app.client
        .post("/auth/magic-link", json!({ "email": email }))
        .await
}

async fn request_token(app: &TestApp, email: &str) -> String {
    app.run_pending_tasks().await.unwrap();
    request_link(app, email).await.expect_success();
    let mail = app.list_mails(email).await.pop().unwrap();
    let token = mail
        .text
        .lines()
        .find_map(|line| line.strip_prefix("http://localhost:8081/auth/magic?token="));
    token.unwrap().to_owned()
}

async fn request_code(app: &TestApp) -> String {
    request_link(app, EMAIL).await.expect_success();
    app.read_mailed_code(EMAIL).await
}

async fn submit_token(app: &TestApp, token: &str) -> ApiResponse {
    app.client
        .post("/auth/magic", json!({ "token": token }))
        .await
}

async fn submit_code(app: &TestApp, code: &str) -> ApiResponse {
    app.client
        .post("/auth/magic", json!({ "email": EMAIL, "code": code }))
        .await
}

#[tokio::test]
async fn token_for_an_unknown_address_creates_a_confirmed_account() {
    let app = spawn_app().await;
    let token = request_token(&app, EMAIL).await;

    let session = submit_token(&app, &token).await.expect_success();

    assert_eq!(session["user"]["email"], EMAIL);
    assert_eq!(session["user"]["emailConfirmed"], true);
}

#[tokio::test]
async fn concurrent_uses_of_one_token_create_one_session() {
    let app = spawn_app().await;
    let token = request_token(&app, EMAIL).await;

    send_concurrently(async || submit_token(&app, &token).await).await;

    assert_eq!(app.count_rows("access_tokens").await, 1);
}

#[tokio::test]
async fn token_expires_after_fifteen_minutes() {
    let app = spawn_app().await;
    let token = request_token(&app, EMAIL).await;

    app.advance_clock(TimeDelta::minutes(15));

    submit_token(&app, &token).await.expect_field_error("token");
}

#[tokio::test]
async fn new_link_replaces_the_previous_one() {
    let app = spawn_app().await;
    let first_token = request_token(&app, EMAIL).await;

    request_link(&app, EMAIL).await.expect_success();

    submit_token(&app, &first_token)
        .await
        .expect_field_error("token");
}

#[tokio::test]
async fn code_is_accepted_in_lower_case_with_a_space() {
    let app = spawn_app().await;
    let code = request_code(&app).await.to_lowercase();

    let response = submit_code(&app, &format!("{} {}", &code[..4], &code[4..])).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn code_is_rejected_after_five_wrong_attempts() {
    let app = spawn_app().await;
    let code = request_code(&app).await;

    for _ in 0..5 {
        submit_code(&app, "00000000")
            .await
            .expect_field_error("code");
    }

    submit_code(&app, &code).await.expect_field_error("code");
}

#[tokio::test]
async fn confirmation_code_does_not_sign_in() {
    let app = spawn_app().await;
    register(&app, EMAIL).await.expect_success();
    let confirmation_code = app.read_mailed_code(EMAIL).await;

    submit_code(&app, &confirmation_code)
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn sixth_link_in_thirty_minutes_returns_429() {
    let app = spawn_app().await;
    for _ in 0..5 {
        request_link(&app, EMAIL).await.expect_success();
    }

    request_link(&app, EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn first_proof_of_an_address_revokes_the_earlier_credentials() {
    let app = spawn_app().await;
    let earlier_client = create_session_client(&app, register(&app, EMAIL).await);
    let token = request_token(&app, EMAIL).await;

    let session = submit_token(&app, &token).await.expect_success();

    assert_eq!(session["passwordRevoked"], true);
    earlier_client
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    sign_in(&app, EMAIL, PASSWORD)
        .await
        .expect_field_error("password");
}

#[tokio::test]
async fn link_for_a_confirmed_address_keeps_the_earlier_credentials() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let token = request_token(&app, &member.email).await;

    let session = submit_token(&app, &token).await.expect_success();

    assert_eq!(session["passwordRevoked"], false);
    assert_eq!(member.get("/me").await.body["hasPassword"], true);
}

#[tokio::test]
async fn link_stays_valid_when_a_code_confirms_the_address() {
    let app = spawn_app().await;
    let user = create_session_client(&app, register(&app, EMAIL).await);
    let confirmation_code = app.read_mailed_code(EMAIL).await;
    let token = request_token(&app, EMAIL).await;

    user.post(
        "/me/email-confirmation",
        json!({ "code": confirmation_code }),
    )
    .await
    .expect_success();

    assert_eq!(submit_token(&app, &token).await.status, 200);
}
