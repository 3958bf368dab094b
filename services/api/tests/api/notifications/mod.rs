mod connections;
mod delivery;
mod likes;
mod list;
mod webhook;

use serde_json::{Value, json};

use crate::support::*;

async fn create_named_member(app: &TestApp, name: &str) -> SignedInMember {
    app.create_member_with(json!({ "name": name })).await
}

/// Has `commenter` comment on a new post by `author`, and returns the comment.
async fn comment_on_post(commenter: &SignedInMember, author: &SignedInMember) -> Value {
    let path = format!("/posts/{}/comments", create_post(author, json!({})).await);
    commenter
        .post(path, json!({ "text": "Well done." }))
        .await
        .expect_success()
}

async fn list_texts(recipient: &ApiClient) -> Vec<String> {
    list_field_values(recipient, "/notifications", "text").await
}

async fn get_unread_count(recipient: &ApiClient) -> Value {
    recipient.get("/me/unread-counts").await.expect_success()["notifications"].take()
}
