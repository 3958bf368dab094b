mod counters;
mod replies;
mod threads;

use serde_json::{Value, json};

use crate::support::*;

/// Returns the thread's id.
pub async fn create_thread(author: &ApiClient, overrides: Value) -> String {
    let defaults =
        json!({ "category": "upstream", "title": "Rotation advice", "body": "Which pattern?" });
    author
        .post("/forum/threads", merge_json(defaults, overrides))
        .await
        .expect_success()
        .get_str("id")
        .to_owned()
}

/// Returns the reply's id.
pub async fn create_reply(author: &ApiClient, thread_id: &str, body: &str) -> String {
    let response = author
        .post(
            format!("/forum/threads/{thread_id}/replies"),
            json!({ "body": body }),
        )
        .await;
    response.expect_success().get_str("id").to_owned()
}

/// Returns the app, the thread's author, another member and the thread's id.
async fn spawn_app_with_thread() -> (TestApp, SignedInMember, SignedInMember, String) {
    let app = spawn_app().await;
    let (author, member) = (app.create_member().await, app.create_member().await);
    let thread_id = create_thread(&author, json!({})).await;
    (app, author, member, thread_id)
}
