mod counters;
mod replies;
mod threads;

use serde_json::{Value, json};

use crate::support::*;

/// Returns the thread's id.
pub async fn create_thread(author: &ApiClient, overrides: Value) -> String {
    let defaults =
        json!({ "category": "upstream", "title": "Rotation advice", "body": "Which pattern?" });
    create_record(author, "/forum/threads", merge_json(defaults, overrides)).await
}

/// Returns the reply's id.
pub async fn create_reply(author: &ApiClient, thread_id: &str, body: &str) -> String {
    let path = format!("/forum/threads/{thread_id}/replies");
    create_record(author, path, json!({ "body": body })).await
}

/// Returns the app, the thread's author, another member and the thread's id.
async fn spawn_app_with_thread() -> (TestApp, SignedInMember, SignedInMember, String) {
    let app = spawn_app().await;
    let (author, member) = (app.create_member().await, app.create_member().await);
    let thread_id = create_thread(&author, json!({})).await;
    (app, author, member, thread_id)
}
