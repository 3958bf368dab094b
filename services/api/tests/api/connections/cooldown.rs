use chrono::{DateTime, TimeDelta, Utc};
use crewgrid_dev::network::{answer_request, block_member, request_connection};

use super::{create_pending_request, get_relationship};
use crate::support::*;

/// Returns the requester, the addressee and the time of the decline, a week after the request.
async fn create_declined_request(app: &TestApp) -> (SignedInMember, SignedInMember, DateTime<Utc>) {
    let (requester, addressee, request) = create_pending_request(app).await;
    app.advance_clock(TimeDelta::days(7));
    let declined = answer_request(&addressee, &request, "decline")
        .await
        .expect_success();
    (
        requester,
        addressee,
        declined.get_str("updatedAt").parse().unwrap(),
    )
}

#[tokio::test]
async fn request_returns_409_with_a_retry_time_30_days_after_the_decline() {
    let app = spawn_app().await;
    let (requester, addressee, declined_at) = create_declined_request(&app).await;
    app.advance_clock(TimeDelta::days(29));

    let response = request_connection(&requester, &addressee).await;

    response.expect_error(409, "connection_cooldown");
    let retry_at = response.body["error"]["details"].get_str("retryAt").parse();
    assert_eq!(retry_at, Ok(declined_at + TimeDelta::days(30)));
}

#[tokio::test]
async fn request_succeeds_30_days_after_the_decline() {
    let app = spawn_app().await;
    let (requester, addressee, _) = create_declined_request(&app).await;

    app.advance_clock(TimeDelta::days(30));

    assert_eq!(request_connection(&requester, &addressee).await.status, 201);
}

#[tokio::test]
async fn cooldown_does_not_bind_the_member_who_declined() {
    let app = spawn_app().await;
    let (requester, addressee, _) = create_declined_request(&app).await;

    let request = request_connection(&addressee, &requester)
        .await
        .expect_success();

    assert_eq!(request["status"], "pending");
}

#[tokio::test]
async fn cooldown_survives_a_withdrawn_request_in_the_other_direction() {
    let app = spawn_app().await;
    let (requester, addressee, _) = create_declined_request(&app).await;

    let request = request_connection(&addressee, &requester)
        .await
        .expect_success();
    answer_request(&addressee, &request, "withdraw")
        .await
        .expect_success();

    request_connection(&requester, &addressee)
        .await
        .expect_error(409, "connection_cooldown");
}

#[tokio::test]
async fn cooldown_survives_a_block_and_unblock() {
    let app = spawn_app().await;
    let (requester, addressee, _) = create_declined_request(&app).await;

    block_member(&requester, &addressee).await.expect_success();
    requester
        .delete(format!("/profiles/{}/block", addressee.id))
        .await
        .expect_success();

    request_connection(&requester, &addressee)
        .await
        .expect_error(409, "connection_cooldown");
}

#[tokio::test]
async fn cooldown_ends_when_the_pair_connects() {
    let app = spawn_app().await;
    let (requester, addressee, _) = create_declined_request(&app).await;

    let request = request_connection(&addressee, &requester)
        .await
        .expect_success();
    answer_request(&requester, &request, "accept")
        .await
        .expect_success();

    assert!(get_relationship(&requester, &addressee).await["retryAt"].is_null());
}
