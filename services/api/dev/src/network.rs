//! Requests that relate two members, for demo data and tests.

use serde_json::{Value, json};

use crate::{
    api_client::{ApiResponse, JsonExt},
    members::SignedInMember,
};

pub async fn follow_member(follower: &SignedInMember, followee: &SignedInMember) -> ApiResponse {
    follower
        .put(format!("/profiles/{}/follow", followee.id), json!({}))
        .await
}

pub async fn block_member(blocker: &SignedInMember, blocked: &SignedInMember) -> ApiResponse {
    blocker
        .put(format!("/profiles/{}/block", blocked.id), json!({}))
        .await
}

pub async fn request_connection(
    requester: &SignedInMember,
    addressee: &SignedInMember,
) -> ApiResponse {
    requester
        .post("/connections", json!({ "addresseeId": addressee.id }))
        .await
}

/// `action` is `accept`, `decline` or `withdraw`.
pub async fn answer_request(member: &SignedInMember, request: &Value, action: &str) -> ApiResponse {
    member
        .post(
            format!("/connections/{}/{action}", request.get_str("id")),
            json!({}),
        )
        .await
}

/// Returns the accepted connection.
pub async fn connect_members(requester: &SignedInMember, addressee: &SignedInMember) -> Value {
    let request = request_connection(requester, addressee)
        .await
        .expect_success();
    answer_request(addressee, &request, "accept")
        .await
        .expect_success()
}
