use crewgrid_dev::network::{answer_request, block_member, connect_members, follow_member};
use serde_json::json;
use uuid::Uuid;

use crate::{
    connections::{create_pending_request, list_member_ids},
    support::*,
};

#[tokio::test]
async fn block_removes_the_connection_and_both_follows() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    connect_members(&blocked, &blocker).await;

    block_member(&blocker, &blocked).await.expect_success();

    assert_eq!(app.count_rows("connections").await, 0);
    assert_eq!(app.count_rows("member_follows").await, 0);
}

#[tokio::test]
async fn no_follow_or_connection_commits_beside_a_block() {
    let app = spawn_app().await;
    for _ in 0..10 {
        let (blocker, blocked, request) = create_pending_request(&app).await;

        let (_, block, _) = tokio::join!(
            follow_member(&blocked, &blocker),
            block_member(&blocker, &blocked),
            answer_request(&blocked, &request, "accept"),
        );

        block.expect_success();
    }
    assert_eq!(app.count_rows("connections").await, 0);
    assert_eq!(app.count_rows("member_follows").await, 0);
}

#[tokio::test]
async fn block_is_listed_only_for_the_blocker() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);

    block_member(&blocker, &blocked).await.expect_success();

    assert_eq!(list_member_ids(&blocker, "/me/blocks?").await, [blocked.id]);
    assert!(list_member_ids(&blocked, "/me/blocks?").await.is_empty());
}

#[tokio::test]
async fn unblock_makes_the_profile_visible_again() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    block_member(&blocker, &blocked).await.expect_success();

    blocker
        .delete(format!("/profiles/{}/block", blocked.id))
        .await
        .expect_success();

    assert_eq!(
        blocked
            .get(format!("/profiles/{}", blocker.id))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn blocked_member_cannot_remove_the_block() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    block_member(&blocker, &blocked).await.expect_success();

    blocked
        .delete(format!("/profiles/{}/block", blocker.id))
        .await
        .expect_success();

    assert_eq!(app.count_rows("blocks").await, 1);
}

#[tokio::test]
async fn block_returns_422_for_the_caller() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    block_member(&member, &member)
        .await
        .expect_field_error("userId");
}

#[tokio::test]
async fn block_returns_404_for_an_unknown_member() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .put(format!("/profiles/{}/block", Uuid::new_v4()), json!({}))
        .await;

    response.expect_error(404, "not_found");
}
