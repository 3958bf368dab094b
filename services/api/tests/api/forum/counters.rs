use futures_util::future::join_all;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};

use super::{create_reply, spawn_app_with_thread};
use crate::support::*;

async fn get_reply_count(viewer: &ApiClient, thread_id: &str) -> Value {
    viewer
        .get(format!("/forum/threads/{thread_id}"))
        .await
        .expect_success()["replyCount"]
        .take()
}

async fn run_random_operations(member: &ApiClient, seed: u64, thread_id: &str, post_path: &str) {
    let mut rng = StdRng::seed_from_u64(seed);
    let mut deletable_paths = Vec::new();
    for _ in 0..25 {
        match rng.random_range(0..5) {
            0 => deletable_paths.push(format!(
                "/forum/replies/{}",
                create_reply(member, thread_id, "Reply").await
            )),
            1 => {
                let comment = member
                    .post(
                        format!("{post_path}/comments"),
                        json!({ "text": "Comment" }),
                    )
                    .await
                    .expect_success();
                deletable_paths.push(format!("/comments/{}", comment.get_str("id")));
            }
            2 => {
                member
                    .put(format!("{post_path}/like"), json!({}))
                    .await
                    .expect_success();
                deletable_paths.push(format!("{post_path}/like"));
            }
            _ if deletable_paths.is_empty() => {}
            _ => {
                let path = deletable_paths.swap_remove(rng.random_range(0..deletable_paths.len()));
                member.delete(path).await.expect_success();
            }
        }
    }
}

#[tokio::test]
async fn counters_equal_their_rows_after_concurrent_creates_and_deletes() {
    let (app, author, _member, thread_id) = spawn_app_with_thread().await;
    let post_path = format!("/posts/{}", create_post(&author, json!({})).await);
    let members = join_all((0..8).map(|_| app.create_member())).await;

    join_all(
        members
            .iter()
            .zip(0..)
            .map(|(member, seed)| run_random_operations(member, seed, &thread_id, &post_path)),
    )
    .await;

    let reply_count = get_reply_count(&author, &thread_id).await;
    let post = author.get(&post_path).await.expect_success();
    assert_eq!(reply_count, app.count_rows("forum_replies").await);
    assert_eq!(post["commentCount"], app.count_rows("comments").await);
    assert_eq!(post["likeCount"], app.count_rows("likes").await);
}

#[tokio::test]
async fn replies_of_members_who_block_each_other_are_subtracted_once_from_each_others_count() {
    let (app, author, viewer, thread_id) = spawn_app_with_thread().await;
    let blocked = app.create_member().await;
    for replier in [&viewer, &blocked, &blocked] {
        create_reply(replier, &thread_id, "Reply").await;
    }

    insert_block(&app, &viewer, &blocked).await;
    insert_block(&app, &blocked, &viewer).await;

    assert_eq!(get_reply_count(&viewer, &thread_id).await, 1);
    assert_eq!(get_reply_count(&author, &thread_id).await, 3);
}

#[tokio::test]
async fn reply_of_a_blocked_and_suspended_member_is_subtracted_once() {
    let (app, author, replier, thread_id) = spawn_app_with_thread().await;
    create_reply(&replier, &thread_id, "Reply").await;

    insert_block(&app, &author, &replier).await;
    insert_suspension(&app, &replier).await;

    assert_eq!(get_reply_count(&author, &thread_id).await, 0);
}
