use crewgrid_dev::network::{answer_request, connect_members, request_connection};
use serde_json::json;
use uuid::Uuid;

use super::{create_pending_request, get_relationship};
use crate::support::*;

#[tokio::test]
async fn request_is_outgoing_for_the_requester_and_incoming_for_the_addressee() {
    let app = spawn_app().await;

    let (requester, addressee, _) = create_pending_request(&app).await;

    assert_eq!(
        get_relationship(&requester, &addressee).await["connectionState"],
        "outgoing"
    );
    assert_eq!(
        get_relationship(&addressee, &requester).await["connectionState"],
        "incoming"
    );
}

#[tokio::test]
async fn request_notifies_the_addressee() {
    let app = spawn_app().await;

    let (_, addressee, _) = create_pending_request(&app).await;

    let notifications = addressee.get("/notifications").await.expect_success();
    assert_eq!(
        notifications.collect_field("kind"),
        ["connection_requested"]
    );
}

#[tokio::test]
async fn request_returns_422_for_the_caller() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    request_connection(&member, &member)
        .await
        .expect_field_error("addresseeId");
}

#[tokio::test]
async fn request_returns_404_for_a_suspended_member() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    insert_suspension(&app, &addressee).await;

    request_connection(&requester, &addressee)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn request_returns_409_for_a_connection() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    connect_members(&requester, &addressee).await;

    request_connection(&addressee, &requester)
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn one_of_several_simultaneous_requests_is_stored() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);

    let responses =
        send_concurrently(async || request_connection(&requester, &addressee).await).await;

    let conflict_count = responses
        .iter()
        .filter(|response| response.status == 409)
        .count();
    assert_eq!(conflict_count, responses.len() - 1);
    assert_eq!(app.count_rows("connections").await, 1);
}

#[tokio::test]
async fn simultaneous_crossed_requests_connect_the_pair_in_one_row() {
    let app = spawn_app().await;
    let (first, second) = (app.create_member().await, app.create_member().await);

    let responses = tokio::join!(
        request_connection(&first, &second),
        request_connection(&second, &first)
    );

    assert_eq!((responses.0.status, responses.1.status), (201, 201));
    assert_eq!(app.count_rows("connections").await, 1);
    assert_eq!(
        get_relationship(&first, &second).await["connectionState"],
        "connected"
    );
}

#[tokio::test]
async fn repeated_idempotency_key_returns_the_stored_request() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    let (key, body) = (Uuid::new_v4(), json!({ "addresseeId": addressee.id }));

    let first = requester
        .post_with_key("/connections", key, body.clone())
        .await;
    let second = requester.post_with_key("/connections", key, body).await;

    assert_eq!(first.expect_success(), second.expect_success());
}

#[tokio::test]
async fn withdrawn_request_can_be_sent_again_at_once() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;
    answer_request(&requester, &request, "withdraw")
        .await
        .expect_success();

    let second_request = request_connection(&requester, &addressee)
        .await
        .expect_success();

    assert_eq!(second_request["status"], "pending");
    assert_eq!(app.count_rows("connections").await, 1);
}

#[tokio::test]
async fn request_returns_429_after_200_in_a_day() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    for _ in 0..200 {
        request_connection(&requester, &addressee)
            .await
            .expect_success();
        // Withdrawing through the API would reach the limit on writes first.
        sqlx::query("DELETE FROM connections")
            .execute(&app.state.pool)
            .await
            .unwrap();
    }

    let response = request_connection(&requester, &addressee).await;

    assert!(
        response
            .expect_error(429, "rate_limited")
            .contains("200 connection requests")
    );
}
