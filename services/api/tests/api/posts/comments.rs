use serde_json::json;
use uuid::Uuid;

use crate::support::*;

/// Returns the comment's path.
pub async fn create_comment(author: &ApiClient, post_id: &str, text: &str) -> String {
    let path = format!("/posts/{post_id}/comments");
    let comment_id = create_record(author, path, json!({ "text": text })).await;
    format!("/comments/{comment_id}")
}

pub async fn spawn_app_with_post() -> (TestApp, SignedInMember, String) {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let post_id = create_post(&author, json!({})).await;
    (app, author, post_id)
}

#[tokio::test]
async fn comments_are_paged_oldest_first() {
    let (_app, author, post_id) = spawn_app_with_post().await;
    for text in ["First", "Second", "Third"] {
        create_comment(&author, &post_id, text).await;
    }

    let comments = collect_pages(&author, &format!("/posts/{post_id}/comments?limit=2")).await;

    let texts: Vec<_> = comments
        .iter()
        .map(|comment| comment.get_str("text"))
        .collect();
    assert_eq!(texts, ["First", "Second", "Third"]);
}

#[tokio::test]
async fn comment_count_follows_creates_and_deletes() {
    let (_app, author, post_id) = spawn_app_with_post().await;
    create_comment(&author, &post_id, "First").await;

    author
        .delete(create_comment(&author, &post_id, "Second").await)
        .await
        .expect_success();

    assert_eq!(
        author.get(format!("/posts/{post_id}")).await.body["commentCount"],
        1
    );
}

#[tokio::test]
async fn concurrent_repeats_of_an_idempotency_key_store_one_comment() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let idempotency_key = Uuid::new_v4();

    send_concurrently(async || {
        author
            .post_with_key(
                format!("/posts/{post_id}/comments"),
                idempotency_key,
                json!({ "text": "Once" }),
            )
            .await
    })
    .await;

    assert_eq!(app.count_rows("comments").await, 1);
}

#[tokio::test]
async fn comment_over_1000_characters_is_rejected() {
    let (_app, author, post_id) = spawn_app_with_post().await;

    author
        .post(
            format!("/posts/{post_id}/comments"),
            json!({ "text": "a".repeat(1001) }),
        )
        .await
        .expect_field_error("text");
}

#[tokio::test]
async fn author_can_edit_a_comment() {
    let (_app, author, post_id) = spawn_app_with_post().await;
    let path = create_comment(&author, &post_id, "First").await;

    assert_eq!(
        author.patch(path, json!({ "text": "Edited" })).await.body["text"],
        "Edited"
    );
}

#[tokio::test]
async fn only_the_author_can_change_a_comment() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let path = create_comment(&author, &post_id, "First").await;
    let reader = app.create_member().await;

    reader
        .patch(&path, json!({ "text": "Edited" }))
        .await
        .expect_error(403, "forbidden");
    reader.delete(&path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn author_can_delete_a_comment_on_a_post_that_is_hidden_from_them() {
    let (app, post_author, post_id) = spawn_app_with_post().await;
    let commenter = app.create_member().await;
    let comment_path = create_comment(&commenter, &post_id, "Well done").await;
    insert_block(&app, &post_author, &commenter).await;

    commenter.delete(comment_path).await.expect_success();

    assert_eq!(app.count_rows("comments").await, 0);
}
