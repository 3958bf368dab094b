mod answers;
mod cooldown;
mod lists;
mod requests;

use crewgrid_dev::network::request_connection;
use serde_json::Value;
use uuid::Uuid;

use crate::support::*;

pub async fn get_relationship(viewer: &SignedInMember, member: &SignedInMember) -> Value {
    viewer
        .get(format!("/profiles/{}", member.id))
        .await
        .expect_success()["relationship"]
        .take()
}

/// Returns the `member` ids on every page of `path`, which has a query string.
pub async fn list_member_ids(viewer: &SignedInMember, path: &str) -> Vec<Uuid> {
    let items = collect_pages(viewer, path).await;
    items
        .iter()
        .map(|item| item["member"].get_str("userId").parse().unwrap())
        .collect()
}

/// Returns the requester, the addressee and their pending request.
pub async fn create_pending_request(app: &TestApp) -> (SignedInMember, SignedInMember, Value) {
    let (requester, addressee) = (app.create_member().await, app.create_member().await);
    let request = request_connection(&requester, &addressee)
        .await
        .expect_success();
    (requester, addressee, request)
}
