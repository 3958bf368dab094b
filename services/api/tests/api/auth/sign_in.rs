use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::{create_session_client, sign_in};
use crate::support::*;

async fn exhaust_password_attempts(app: &TestApp, email: &str) {
    for _ in 0..10 {
        sign_in(app, email, "wrong password")
            .await
            .expect_field_error("password");
    }
}

#[tokio::test]
async fn login_returns_the_user_with_their_profile() {
    let app = spawn_app().await;
    let member = app
        .create_member_with(json!({ "name": "Eilidh Munro" }))
        .await;

    let session = sign_in(&app, &member.email.to_uppercase(), PASSWORD)
        .await
        .expect_success();

    assert_eq!(session["user"]["profile"]["name"], "Eilidh Munro");
}

#[tokio::test]
async fn login_gives_one_message_for_a_wrong_password_and_an_unknown_address() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let wrong_password = sign_in(&app, &member.email, "wrong password").await;
    let unknown_address = sign_in(&app, &generate_email(), PASSWORD).await;

    assert_eq!(
        wrong_password.expect_field_error("password"),
        unknown_address.expect_field_error("password")
    );
}

#[tokio::test]
async fn login_does_not_trim_the_password() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    sign_in(&app, &member.email, &format!(" {PASSWORD}"))
        .await
        .expect_field_error("password");
}

#[tokio::test]
async fn login_returns_429_after_ten_failures() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    exhaust_password_attempts(&app, &member.email).await;

    let response = sign_in(&app, &member.email, PASSWORD).await;

    response.expect_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn failure_limit_is_shared_between_instances() {
    let app = spawn_app().await;
    let second_instance = app.start_instance().await;
    let member = app.create_member().await;
    exhaust_password_attempts(&app, &member.email).await;

    let response = second_instance
        .client
        .post(
            "/auth/login",
            json!({ "email": member.email, "password": PASSWORD }),
        )
        .await;

    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn failure_limit_resets_after_fifteen_minutes() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    exhaust_password_attempts(&app, &member.email).await;

    app.advance_clock(TimeDelta::minutes(15));

    assert_eq!(sign_in(&app, &member.email, PASSWORD).await.status, 200);
}

#[tokio::test]
async fn concurrent_correct_logins_do_not_reach_the_failure_limit() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let responses = send_concurrently(async || sign_in(&app, &member.email, PASSWORD).await).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[tokio::test]
async fn login_of_a_suspended_member_returns_403_with_the_reason() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    insert_suspension(&app, &member).await;

    let response = sign_in(&app, &member.email, PASSWORD).await;

    assert!(
        response
            .expect_error(403, "account_suspended")
            .contains("Spam")
    );
}

#[tokio::test]
async fn logout_revokes_only_the_calling_token() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let other_device = create_session_client(&app, sign_in(&app, &member.email, PASSWORD).await);

    member
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    member.get("/me").await.expect_error(401, "unauthorized");
    other_device.get("/me").await.expect_success();
}

#[tokio::test]
async fn concurrent_requests_are_each_authenticated_by_their_own_token() {
    let app = spawn_app().await;
    let members = [app.create_member().await, app.create_member().await];
    let callers: Vec<_> = members.iter().cycle().take(40).collect();

    let responses = join_all(callers.iter().map(async |caller| caller.get("/me").await)).await;

    for (caller, response) in callers.iter().zip(responses) {
        assert_eq!(response.expect_success()["email"], caller.email);
    }
}

#[tokio::test]
async fn revoked_token_is_refused_among_concurrent_valid_requests() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let signed_out_member = app.create_member().await;
    signed_out_member
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    let send_both = async |_| tokio::join!(member.get("/me"), signed_out_member.get("/me"));
    let response_pairs = join_all((0..20).map(send_both)).await;

    for (valid_response, revoked_response) in response_pairs {
        valid_response.expect_success();
        revoked_response.expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn token_expires_after_ninety_idle_days() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    app.advance_clock(TimeDelta::days(90));

    member.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn using_a_token_extends_its_lifetime() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    app.advance_clock(TimeDelta::days(60));
    member.get("/me").await.expect_success();

    app.advance_clock(TimeDelta::days(60));

    assert_eq!(member.get("/me").await.status, 200);
}

#[tokio::test]
async fn cleanup_deletes_only_expired_tokens() {
    let app = spawn_app().await;
    app.create_member().await;
    app.advance_clock(TimeDelta::days(91));
    let active_member = app.create_member().await;

    app.run_task(crewgrid_api::features::auth::DeleteExpiredCredentials {})
        .await;

    assert_eq!(app.count_rows("access_tokens").await, 1);
    active_member.get("/me").await.expect_success();
}
