use serde_json::{Value, json};

use super::{create_reply, create_thread, spawn_app_with_thread};
use crate::support::*;

async fn get_category(viewer: &ApiClient, category: &str) -> Value {
    let page = viewer.get("/forum/categories").await.expect_success();
    page.get_items()
        .iter()
        .find(|item| item["category"] == category)
        .unwrap()
        .clone()
}

async fn list_titles(viewer: &ApiClient, query: &str) -> Vec<String> {
    let threads = collect_pages(viewer, &format!("/forum/threads?limit=1&{query}")).await;
    threads
        .iter()
        .map(|thread| thread.get_str("title").to_owned())
        .collect()
}

#[tokio::test]
async fn category_has_its_thread_count_and_latest_thread() {
    let (_app, author, _member, _thread_id) = spawn_app_with_thread().await;
    create_thread(&author, json!({ "title": "Latest" })).await;

    let category = get_category(&author, "upstream").await;

    assert_eq!(category["threadCount"], 2);
    assert_eq!(category["latestThreadTitle"], "Latest");
}

#[tokio::test]
async fn moving_a_thread_moves_its_count() {
    let (_app, author, _member, thread_id) = spawn_app_with_thread().await;

    author
        .patch(
            format!("/forum/threads/{thread_id}"),
            json!({ "category": "technology" }),
        )
        .await
        .expect_success();

    assert_eq!(get_category(&author, "upstream").await["threadCount"], 0);
    assert_eq!(get_category(&author, "technology").await["threadCount"], 1);
}

#[tokio::test]
async fn suspended_authors_thread_leaves_its_category() {
    let (app, author, member, _thread_id) = spawn_app_with_thread().await;

    insert_suspension(&app, &author).await;

    let expected = json!({ "category": "upstream", "threadCount": 0, "latestThreadTitle": null, "lastActivityAt": null });
    assert_eq!(get_category(&member, "upstream").await, expected);
}

#[tokio::test]
async fn category_count_leaves_out_a_blocked_authors_thread() {
    let (app, author, member, _thread_id) = spawn_app_with_thread().await;
    create_thread(&member, json!({})).await;

    insert_block(&app, &author, &member).await;

    assert_eq!(get_category(&member, "upstream").await["threadCount"], 1);
}

#[tokio::test]
async fn reply_moves_its_thread_to_the_top_of_the_category() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    create_thread(&author, json!({ "title": "Newer" })).await;
    create_thread(&author, json!({ "category": "technology" })).await;

    create_reply(&member, &thread_id, "Two and three.").await;

    assert_eq!(
        list_titles(&author, "category=upstream").await,
        ["Rotation advice", "Newer"]
    );
}

#[tokio::test]
async fn search_ranks_title_above_body_above_reply() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    create_thread(&author, json!({ "title": "E&I tools" })).await;
    create_thread(
        &author,
        json!({ "title": "Kit list", "body": "For E&I work" }),
    )
    .await;
    create_thread(&author, json!({ "title": "Unrelated" })).await;
    create_reply(&member, &thread_id, "E&I crews do two and three.").await;

    assert_eq!(
        list_titles(&author, "q=e%26i").await,
        ["E&I tools", "Kit list", "Rotation advice"]
    );
}

#[tokio::test]
async fn search_ignores_a_blocked_members_reply() {
    let (app, author, member, thread_id) = spawn_app_with_thread().await;
    create_reply(&member, &thread_id, "Helicopter").await;

    insert_block(&app, &author, &member).await;

    assert!(list_titles(&author, "q=helicopter").await.is_empty());
}

#[tokio::test]
async fn update_enforces_the_title_limit() {
    let (_app, author, _member, thread_id) = spawn_app_with_thread().await;

    author
        .patch(
            format!("/forum/threads/{thread_id}"),
            json!({ "title": "a".repeat(151) }),
        )
        .await
        .expect_field_error("title");
}

#[tokio::test]
async fn only_the_author_can_change_a_thread() {
    let (_app, _author, member, thread_id) = spawn_app_with_thread().await;
    let path = format!("/forum/threads/{thread_id}");

    member
        .patch(&path, json!({ "title": "Mine" }))
        .await
        .expect_error(403, "forbidden");
    member
        .put(format!("{path}/answer"), json!({ "replyId": null }))
        .await
        .expect_error(403, "forbidden");
    member.delete(&path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn deleting_an_answered_thread_deletes_its_replies() {
    let (app, author, member, thread_id) = spawn_app_with_thread().await;
    let reply_id = create_reply(&member, &thread_id, "Answer").await;
    author
        .put(
            format!("/forum/threads/{thread_id}/answer"),
            json!({ "replyId": reply_id }),
        )
        .await
        .expect_success();

    author
        .delete(format!("/forum/threads/{thread_id}"))
        .await
        .expect_success();

    assert_eq!(app.count_rows("forum_replies").await, 0);
}
