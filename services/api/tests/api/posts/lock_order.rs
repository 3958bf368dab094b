use crewgrid_api::features::posts::set_comment_hidden;
use serde_json::json;

use super::comments::{create_comment, spawn_app_with_post};
use crate::support::*;

/// Runs `operation` after a deletion has locked the post and before that deletion cascades.
async fn run_during_post_deletion<T>(app: &TestApp, operation: impl Future<Output = T>) -> T {
    let mut deletion = app.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM posts FOR UPDATE")
        .execute(&mut *deletion)
        .await
        .unwrap();
    let finish_deletion = async {
        wait_for_blocked_query(app).await;
        sqlx::query("DELETE FROM posts")
            .execute(&mut *deletion)
            .await
            .unwrap();
        deletion.commit().await.unwrap();
    };
    tokio::join!(operation, finish_deletion).0
}

#[tokio::test]
async fn unlike_does_not_deadlock_with_post_deletion() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let path = format!("/posts/{post_id}/like");
    author.put(&path, json!({})).await.expect_success();

    let response = run_during_post_deletion(&app, author.delete(path)).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn comment_deletion_does_not_deadlock_with_post_deletion() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let path = create_comment(&author, &post_id, "Well done.").await;

    let response = run_during_post_deletion(&app, author.delete(path)).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn hiding_a_comment_does_not_deadlock_with_post_deletion() {
    let (app, author, post_id) = spawn_app_with_post().await;
    let path = create_comment(&author, &post_id, "Well done.").await;
    let comment_id = path.trim_start_matches("/comments/").parse().unwrap();
    let mut connection = app.state.pool.acquire().await.unwrap();

    let hide_comment = set_comment_hidden(&mut connection, comment_id, true);
    let result = run_during_post_deletion(&app, hide_comment).await;

    assert!(result.is_ok(), "{result:?}");
}
