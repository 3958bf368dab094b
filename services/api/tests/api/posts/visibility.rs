use crewgrid_api::features::posts::{set_comment_hidden, set_post_hidden};
use serde_json::json;

use crate::support::*;

/// Returns whether `viewer` sees the post, and asserts that every route agrees.
async fn can_see_post(viewer: &ApiClient, post_id: &str) -> bool {
    let is_in_feed = viewer
        .get("/feed")
        .await
        .body
        .collect_field("id")
        .contains(&post_id);
    let expected_status = if is_in_feed { 200 } else { 404 };
    assert_eq!(
        viewer.get(format!("/posts/{post_id}")).await.status,
        expected_status
    );
    assert_eq!(
        viewer
            .get(format!("/posts/{post_id}/comments"))
            .await
            .status,
        expected_status
    );
    assert_eq!(
        viewer
            .put(format!("/posts/{post_id}/like"), json!({}))
            .await
            .status,
        expected_status
    );
    is_in_feed
}

#[tokio::test]
async fn hidden_post_is_visible_only_to_its_author_and_moderators() {
    let app = spawn_app().await;
    let (author, reader, moderator) = (
        app.create_member().await,
        app.create_member().await,
        app.create_moderator().await,
    );
    let post_id = create_post(&author, json!({})).await;

    set_post_hidden(
        &mut app.state.pool.acquire().await.unwrap(),
        post_id.parse().unwrap(),
        true,
    )
    .await
    .unwrap();

    assert!(can_see_post(&author, &post_id).await);
    assert!(can_see_post(&moderator, &post_id).await);
    assert!(!can_see_post(&reader, &post_id).await);
}

#[tokio::test]
async fn block_hides_posts_in_both_directions() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    let blocker_post_id = create_post(&blocker, json!({})).await;
    let blocked_post_id = create_post(&blocked, json!({})).await;

    insert_block(&app, &blocker, &blocked).await;

    assert!(!can_see_post(&blocked, &blocker_post_id).await);
    assert!(!can_see_post(&blocker, &blocked_post_id).await);
}

#[tokio::test]
async fn full_feed_page_omits_a_blocked_members_post() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    for author in [&blocker, &blocker, &blocked] {
        create_post(author, json!({})).await;
    }

    insert_block(&app, &blocker, &blocked).await;

    assert_eq!(
        blocker
            .get("/feed?limit=1")
            .await
            .body
            .collect_field("authorId"),
        [blocker.id.to_string()]
    );
}

#[tokio::test]
async fn suspension_hides_the_members_posts() {
    let app = spawn_app().await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let post_id = create_post(&author, json!({})).await;

    insert_suspension(&app, &author).await;

    assert!(!can_see_post(&reader, &post_id).await);
}

#[tokio::test]
async fn hidden_comment_leaves_the_list_and_the_count() {
    let app = spawn_app().await;
    let (author, commenter) = (app.create_member().await, app.create_member().await);
    let path = format!("/posts/{}", create_post(&author, json!({})).await);
    let comment = commenter
        .post(format!("{path}/comments"), json!({ "text": "Spam" }))
        .await
        .expect_success();

    set_comment_hidden(
        &mut app.state.pool.acquire().await.unwrap(),
        comment.get_str("id").parse().unwrap(),
        true,
    )
    .await
    .unwrap();

    assert!(
        author
            .get(format!("{path}/comments"))
            .await
            .body
            .get_items()
            .is_empty()
    );
    assert_eq!(author.get(&path).await.body["commentCount"], 0);
}
