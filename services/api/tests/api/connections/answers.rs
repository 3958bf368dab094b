use crewgrid_api::features::profiles::set_profile_hidden;
use crewgrid_dev::network::{answer_request, connect_members};
use serde_json::json;

use super::{create_pending_request, get_relationship, list_member_ids};
use crate::support::*;

#[tokio::test]
async fn accepted_connection_is_in_the_lists_of_both_members() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;

    answer_request(&addressee, &request, "accept")
        .await
        .expect_success();

    let path = "/connections?status=accepted";
    assert_eq!(list_member_ids(&requester, path).await, [addressee.id]);
    assert_eq!(list_member_ids(&addressee, path).await, [requester.id]);
}

#[tokio::test]
async fn accept_makes_each_member_follow_the_other() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;

    answer_request(&addressee, &request, "accept")
        .await
        .expect_success();

    assert_eq!(
        get_relationship(&requester, &addressee).await["following"],
        true
    );
    assert_eq!(
        get_relationship(&addressee, &requester).await["following"],
        true
    );
}

#[tokio::test]
async fn repeated_accept_notifies_the_requester_once() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;

    answer_request(&addressee, &request, "accept")
        .await
        .expect_success();
    answer_request(&addressee, &request, "accept")
        .await
        .expect_success();

    let notifications = requester.get("/notifications").await.expect_success();
    assert_eq!(notifications.collect_field("kind"), ["connection_accepted"]);
}

#[tokio::test]
async fn accept_returns_403_for_the_requester() {
    let app = spawn_app().await;
    let (requester, _, request) = create_pending_request(&app).await;

    answer_request(&requester, &request, "accept")
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn every_answer_returns_404_for_a_third_member() {
    let app = spawn_app().await;
    let (_, _, request) = create_pending_request(&app).await;
    let third_member = app.create_member().await;

    for action in ["accept", "decline", "withdraw"] {
        answer_request(&third_member, &request, action)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn one_of_a_simultaneous_accept_and_withdraw_returns_409() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;

    let (acceptance, withdrawal) = tokio::join!(
        answer_request(&addressee, &request, "accept"),
        answer_request(&requester, &request, "withdraw"),
    );

    assert!(matches!(
        (acceptance.status, withdrawal.status),
        (200, 409) | (409, 200)
    ));
}

#[tokio::test]
async fn remove_ends_the_connection_for_the_other_member() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    let connection = connect_members(&requester, &addressee).await;

    addressee
        .delete(format!("/connections/{}", connection.get_str("id")))
        .await
        .expect_success();

    assert_eq!(
        get_relationship(&requester, &addressee).await["connectionState"],
        "none"
    );
}

#[tokio::test]
async fn remove_returns_409_for_a_pending_request() {
    let app = spawn_app().await;
    let (requester, _, request) = create_pending_request(&app).await;

    let response = requester
        .delete(format!("/connections/{}", request.get_str("id")))
        .await;

    response.expect_error(409, "conflict");
}

#[tokio::test]
async fn member_can_be_messaged_by_everyone_by_default() {
    let app = spawn_app().await;
    let (sender, recipient) = (app.create_member().await, app.create_member().await);

    assert_eq!(
        get_relationship(&sender, &recipient).await["canMessage"],
        true
    );
}

#[tokio::test]
async fn connections_only_member_can_be_messaged_only_after_accepting() {
    let app = spawn_app().await;
    let (requester, addressee, request) = create_pending_request(&app).await;
    addressee
        .patch("/me/profile", json!({ "messagePrivacy": "connections" }))
        .await
        .expect_success();
    assert_eq!(
        get_relationship(&requester, &addressee).await["canMessage"],
        false
    );

    answer_request(&addressee, &request, "accept")
        .await
        .expect_success();

    assert_eq!(
        get_relationship(&requester, &addressee).await["canMessage"],
        true
    );
}

#[tokio::test]
async fn suspended_member_cannot_be_messaged_by_a_moderator() {
    let app = spawn_app().await;
    let (moderator, member) = (app.create_moderator().await, app.create_member().await);

    insert_suspension(&app, &member).await;

    assert_eq!(
        get_relationship(&moderator, &member).await["canMessage"],
        false
    );
}

#[tokio::test]
async fn hidden_member_cannot_be_messaged_by_a_moderator_whom_they_block() {
    let app = spawn_app().await;
    let (moderator, member) = (app.create_moderator().await, app.create_member().await);
    insert_block(&app, &member, &moderator).await;

    let mut connection = app.state.pool.acquire().await.unwrap();
    set_profile_hidden(&mut connection, member.id, true)
        .await
        .unwrap();

    assert_eq!(
        get_relationship(&moderator, &member).await["canMessage"],
        false
    );
}
