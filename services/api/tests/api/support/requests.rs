//! Request patterns that the tests of several features need.

use futures_util::future::join_all;
use serde_json::Value;

use super::{ApiClient, ApiResponse, JsonExt};

/// Returns the id of the record that a POST of `body` to `path` creates.
pub async fn create_record(client: &ApiClient, path: impl AsRef<str>, body: Value) -> String {
    let record = client.post(path, body).await.expect_success();
    record.get_str("id").to_owned()
}

/// Sends 20 requests at the same time and returns their responses.
pub async fn send_concurrently(send: impl AsyncFn() -> ApiResponse) -> Vec<ApiResponse> {
    join_all((0..20).map(|_| send())).await
}

/// Follows `nextCursor` from `path`, which has a query string, and returns the items of all pages.
pub async fn collect_pages(client: &ApiClient, path: &str) -> Vec<Value> {
    let mut page = client.get(path).await.expect_success();
    let mut items = page.get_items().to_vec();
    while let Some(cursor) = page["nextCursor"].as_str() {
        page = client
            .get(format!("{path}&cursor={cursor}"))
            .await
            .expect_success();
        items.extend_from_slice(page.get_items());
    }
    items
}

/// Returns the string field `field_name` of each item on the first page at `path`.
pub async fn list_field_values(
    client: &ApiClient,
    path: impl AsRef<str>,
    field_name: &str,
) -> Vec<String> {
    let page = client.get(path).await.expect_success();
    page.collect_field(field_name)
        .into_iter()
        .map(str::to_owned)
        .collect()
}

/// Returns the `kind` of each of the member's notifications, newest first.
pub async fn list_notification_kinds(member: &ApiClient) -> Vec<String> {
    list_field_values(member, "/notifications", "kind").await
}
