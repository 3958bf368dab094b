use futures_util::future::join_all;
use serde_json::json;

use super::{create_reply, create_thread, spawn_app_with_thread};
use crate::support::*;

async fn set_answer(author: &ApiClient, thread_id: &str, reply_id: &str) -> ApiResponse {
    author
        .put(
            format!("/forum/threads/{thread_id}/answer"),
            json!({ "replyId": reply_id }),
        )
        .await
}

#[tokio::test]
async fn replies_are_paged_in_either_order() {
    let (_app, author, _member, thread_id) = spawn_app_with_thread().await;
    for body in ["A", "B", "C"] {
        create_reply(&author, &thread_id, body).await;
    }

    for (newest_first, expected) in [(false, "ABC"), (true, "CBA")] {
        let replies = collect_pages(
            &author,
            &format!("/forum/threads/{thread_id}/replies?limit=2&newestFirst={newest_first}"),
        )
        .await;
        assert_eq!(
            replies
                .iter()
                .map(|reply| reply.get_str("body"))
                .collect::<String>(),
            expected
        );
    }
}

#[tokio::test]
async fn author_and_earlier_repliers_are_notified_of_a_reply() {
    let (app, author, first_replier, thread_id) = spawn_app_with_thread().await;
    let second_replier = app.create_member().await;

    create_reply(&first_replier, &thread_id, "First").await;
    create_reply(&second_replier, &thread_id, "Second").await;
    app.run_pending_tasks().await.unwrap();

    for (participant, expected_count) in [(author, 2), (first_replier, 1), (second_replier, 0)] {
        assert_eq!(
            participant
                .get("/notifications")
                .await
                .body
                .get_items()
                .len(),
            expected_count
        );
    }
}

#[tokio::test]
async fn marking_an_answer_replaces_the_previous_one() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    set_answer(
        &author,
        &thread_id,
        &create_reply(&member, &thread_id, "First").await,
    )
    .await
    .expect_success();

    let thread = set_answer(
        &author,
        &thread_id,
        &create_reply(&member, &thread_id, "Second").await,
    )
    .await
    .expect_success();

    assert_eq!(thread["answer"]["body"], "Second");
}

#[tokio::test]
async fn reply_of_another_thread_cannot_be_the_answer() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    let reply_id = create_reply(
        &member,
        &create_thread(&member, json!({})).await,
        "Elsewhere",
    )
    .await;

    set_answer(&author, &thread_id, &reply_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn deleting_the_only_reply_restores_the_thread() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    let path = format!("/forum/threads/{thread_id}");
    let expected = author.get(&path).await.expect_success();
    let reply_id = create_reply(&member, &thread_id, "Answer").await;
    set_answer(&author, &thread_id, &reply_id)
        .await
        .expect_success();

    member
        .delete(format!("/forum/replies/{reply_id}"))
        .await
        .expect_success();

    assert_eq!(author.get(&path).await.body, expected);
}

#[tokio::test]
async fn another_member_cannot_change_a_reply() {
    let (_app, thread_author, replier, thread_id) = spawn_app_with_thread().await;
    let path = format!(
        "/forum/replies/{}",
        create_reply(&replier, &thread_id, "First").await
    );

    thread_author
        .patch(&path, json!({ "body": "Edited" }))
        .await
        .expect_error(403, "forbidden");
    thread_author
        .delete(&path)
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn author_can_edit_a_reply() {
    let (_app, _thread_author, replier, thread_id) = spawn_app_with_thread().await;
    let reply_id = create_reply(&replier, &thread_id, "First").await;

    let response = replier
        .patch(
            format!("/forum/replies/{reply_id}"),
            json!({ "body": "Edited" }),
        )
        .await;

    assert_eq!(response.expect_success()["body"], "Edited");
}

#[tokio::test]
async fn author_can_delete_a_reply_in_a_thread_that_they_may_no_longer_see() {
    let (app, thread_author, replier, thread_id) = spawn_app_with_thread().await;
    let reply_id = create_reply(&replier, &thread_id, "First").await;
    insert_block(&app, &thread_author, &replier).await;

    replier
        .delete(format!("/forum/replies/{reply_id}"))
        .await
        .expect_success();

    assert_eq!(app.count_rows("forum_replies").await, 0);
}

#[tokio::test]
async fn deleting_a_thread_while_its_replies_are_deleted_does_not_deadlock() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    let reply_ids = join_all((0..6).map(|_| create_reply(&member, &thread_id, "Reply"))).await;

    let (thread_response, reply_responses) = tokio::join!(
        author.delete(format!("/forum/threads/{thread_id}")),
        join_all(
            reply_ids
                .iter()
                .map(|reply_id| member.delete(format!("/forum/replies/{reply_id}")))
        ),
    );

    thread_response.expect_success();
    for response in reply_responses {
        assert!(matches!(response.status, 204 | 404), "{}", response.body);
    }
}

#[tokio::test]
async fn unmarking_an_answer_removes_its_notification() {
    let (_app, author, member, thread_id) = spawn_app_with_thread().await;
    let reply_id = create_reply(&member, &thread_id, "Answer").await;
    set_answer(&author, &thread_id, &reply_id)
        .await
        .expect_success();

    author
        .put(
            format!("/forum/threads/{thread_id}/answer"),
            json!({ "replyId": null }),
        )
        .await
        .expect_success();

    assert!(
        member
            .get("/notifications")
            .await
            .body
            .get_items()
            .is_empty()
    );
}
