use chrono::TimeDelta;
use crewgrid_dev::network::follow_member;
use serde_json::json;
use uuid::Uuid;

use crate::{
    connections::{get_relationship, list_member_ids},
    support::*,
};

#[tokio::test]
async fn follow_is_one_way() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);

    follow_member(&follower, &followee).await.expect_success();

    assert_eq!(
        get_relationship(&follower, &followee).await["following"],
        true
    );
    assert_eq!(
        get_relationship(&followee, &follower).await["following"],
        false
    );
}

#[tokio::test]
async fn follow_appears_in_the_lists_of_both_members() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);

    follow_member(&follower, &followee).await.expect_success();

    assert_eq!(
        list_member_ids(&follower, "/me/following?").await,
        [followee.id]
    );
    assert_eq!(
        list_member_ids(&followee, "/me/followers?").await,
        [follower.id]
    );
}

#[tokio::test]
async fn feed_has_a_followed_members_posts_from_any_category() {
    let app = spawn_app().await;
    let (follower, author) = (app.create_member().await, app.create_member().await);
    let post_id = create_post(&author, json!({ "category": "water_utilities" })).await;

    follow_member(&follower, &author).await.expect_success();

    assert_eq!(
        follower.get("/feed").await.body.collect_field("id"),
        [post_id]
    );
}

#[tokio::test]
async fn unfollow_removes_the_follow() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);
    follow_member(&follower, &followee).await.expect_success();

    follower
        .delete(format!("/profiles/{}/follow", followee.id))
        .await
        .expect_success();

    assert_eq!(app.count_rows("member_follows").await, 0);
}

#[tokio::test]
async fn concurrent_follows_notify_once() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);

    send_concurrently(async || follow_member(&follower, &followee).await).await;

    assert_eq!(
        followee
            .get("/notifications")
            .await
            .body
            .collect_field("kind"),
        ["followed"]
    );
}

#[tokio::test]
async fn follow_returns_422_for_the_caller() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    follow_member(&member, &member)
        .await
        .expect_field_error("userId");
}

#[tokio::test]
async fn follow_returns_404_for_an_unknown_member() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .put(format!("/profiles/{}/follow", Uuid::new_v4()), json!({}))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn followers_are_paged_newest_first() {
    let app = spawn_app().await;
    let followee = app.create_member().await;
    let mut expected_ids = Vec::new();
    for _ in 0..5 {
        let follower = app.create_member().await;
        app.advance_clock(TimeDelta::minutes(1));
        follow_member(&follower, &followee).await.expect_success();
        expected_ids.insert(0, follower.id);
    }

    assert_eq!(
        list_member_ids(&followee, "/me/followers?limit=2").await,
        expected_ids
    );
}

#[tokio::test]
async fn followers_omit_a_suspended_member() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);
    follow_member(&follower, &followee).await.expect_success();

    insert_suspension(&app, &follower).await;

    assert!(
        list_member_ids(&followee, "/me/followers?")
            .await
            .is_empty()
    );
}
