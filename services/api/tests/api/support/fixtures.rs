//! Records and files that the tests of several features need.

use std::{
    io::Cursor,
    time::{Duration, Instant},
};

use crewgrid_dev::files::create_pdf;
use futures_util::future::join_all;
use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse, JsonExt, SignedInMember, TestApp, merge_json};

pub fn encode_image(image: DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.write_to(&mut output, format).unwrap();
    output.into_inner()
}

/// Returns the upload's URL.
pub async fn upload_image(owner: &ApiClient, purpose: &str) -> String {
    let content = encode_image(DynamicImage::new_rgb8(40, 30), ImageFormat::Png);
    owner
        .upload_file(purpose, "photo.png", content)
        .await
        .expect_success()
        .get_str("url")
        .to_owned()
}

/// Uploads a PDF with unique content and returns its URL.
pub async fn upload_cv(owner: &ApiClient) -> String {
    let content = create_pdf(&[&Uuid::new_v4().to_string()]);
    owner
        .upload_file("cv", "cv.pdf", content)
        .await
        .expect_success()
        .get_str("url")
        .to_owned()
}

/// Returns the id of a post in `upstream`, with `overrides` in place of the default fields.
pub async fn create_post(author: &ApiClient, overrides: Value) -> String {
    let body = merge_json(
        json!({ "text": "Crew change today.", "category": "upstream" }),
        overrides,
    );
    author
        .post("/posts", body)
        .await
        .expect_success()
        .get_str("id")
        .to_owned()
}

pub async fn insert_block(app: &TestApp, blocker: &SignedInMember, blocked: &SignedInMember) {
    sqlx::query("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, now())")
        .bind(blocker.id)
        .bind(blocked.id)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

pub async fn insert_suspension(app: &TestApp, member: &SignedInMember) {
    sqlx::query("INSERT INTO suspensions (user_id, reason, created_at) VALUES ($1, 'Spam', now())")
        .bind(member.id)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

/// Registers a device for push, and returns its token and platform.
pub async fn register_device(member: &ApiClient) -> Value {
    let device = json!({ "token": Uuid::new_v4(), "platform": "android" });
    member
        .put("/me/push-token", device.clone())
        .await
        .expect_success();
    device
}

/// Polls `condition`, and panics if it is still false after 20 seconds.
pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + Duration::from_secs(20);
    while !condition().await {
        assert!(Instant::now() < deadline, "condition was not met in time");
        tokio::time::sleep(Duration::from_millis(20)).await;
    }
}

/// Waits until a query on the database of `app` is waiting for a lock.
pub async fn wait_for_blocked_query(app: &TestApp) {
    let query = "SELECT EXISTS (
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    )";
    wait_until(async || {
        sqlx::query_scalar::<_, bool>(query)
            .fetch_one(&app.state.pool)
            .await
            .unwrap()
    })
    .await;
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
