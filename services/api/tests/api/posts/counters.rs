use serde_json::{Value, json};

use super::comments::{create_comment, spawn_app_with_post};
use crate::support::*;

/// Returns a new member who has liked and commented on the post.
async fn create_responder(app: &TestApp, post_id: &str) -> SignedInMember {
    let responder = app.create_member().await;
    responder
        .put(format!("/posts/{post_id}/like"), json!({}))
        .await
        .expect_success();
    create_comment(&responder, post_id, "Well done").await;
    responder
}

async fn get_like_and_comment_counts(viewer: &ApiClient, post_id: &str) -> [Value; 2] {
    let post = viewer
        .get(format!("/posts/{post_id}"))
        .await
        .expect_success();
    [post["likeCount"].clone(), post["commentCount"].clone()]
}

#[tokio::test]
async fn counts_omit_a_suspended_member() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let responder = create_responder(&app, &post_id).await;

    insert_suspension(&app, &responder).await;

    assert_eq!(get_like_and_comment_counts(&author, &post_id).await, [0, 0]);
}

#[tokio::test]
async fn counts_omit_a_member_whom_the_viewer_has_blocked() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let responder = create_responder(&app, &post_id).await;

    insert_block(&app, &author, &responder).await;

    assert_eq!(get_like_and_comment_counts(&author, &post_id).await, [0, 0]);
}

#[tokio::test]
async fn counts_include_a_member_whom_someone_else_has_blocked() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let responder = create_responder(&app, &post_id).await;

    insert_block(&app, &app.create_member().await, &responder).await;

    assert_eq!(get_like_and_comment_counts(&author, &post_id).await, [1, 1]);
}

#[tokio::test]
async fn counts_subtract_a_blocked_and_suspended_member_once() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let responder = create_responder(&app, &post_id).await;

    insert_block(&app, &author, &responder).await;
    insert_suspension(&app, &responder).await;

    assert_eq!(get_like_and_comment_counts(&author, &post_id).await, [0, 0]);
}
