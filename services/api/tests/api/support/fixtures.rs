//! Records and files that the tests of several features need.

use std::io::Cursor;

use crewgrid_dev::files::create_pdf;
use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, JsonExt, SignedInMember, TestApp, create_record, merge_json};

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
    create_record(author, "/posts", body).await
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
