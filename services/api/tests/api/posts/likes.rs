use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn concurrent_likes_by_one_member_count_once() {
    let app = spawn_app().await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let path = format!("/posts/{}", create_post(&author, json!({})).await);

    send_concurrently(async || reader.put(format!("{path}/like"), json!({})).await).await;

    assert_eq!(app.count_rows("likes").await, 1);
    assert_eq!(author.get(&path).await.body["likeCount"], 1);
}

#[tokio::test]
async fn liked_is_the_callers_own_state() {
    let app = spawn_app().await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let path = format!("/posts/{}", create_post(&author, json!({})).await);

    reader
        .put(format!("{path}/like"), json!({}))
        .await
        .expect_success();

    assert_eq!(reader.get(&path).await.body["liked"], true);
    assert_eq!(author.get(&path).await.body["liked"], false);
}

#[tokio::test]
async fn repeated_unlike_leaves_the_count_at_zero() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let path = format!("/posts/{}", create_post(&author, json!({})).await);
    author
        .put(format!("{path}/like"), json!({}))
        .await
        .expect_success();

    send_concurrently(async || author.delete(format!("{path}/like")).await).await;

    assert_eq!(author.get(&path).await.body["likeCount"], 0);
}
