use image::{DynamicImage, ImageEncoder, ImageFormat, Rgb, RgbImage, codecs::jpeg::JpegEncoder};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use uuid::Uuid;

use crate::support::*;

/// A little-endian TIFF block with one entry: orientation 6, a quarter turn clockwise.
const ROTATED_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

/// Creates a mid-grey JPEG.
pub fn create_rotated_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    encoder.set_exif_metadata(ROTATED_EXIF.to_vec()).unwrap();
    RgbImage::from_pixel(width, height, Rgb([128; 3]))
        .write_with_encoder(encoder)
        .unwrap();
    content
}

async fn upload_content(content: Vec<u8>) -> ApiResponse {
    let app = spawn_app().await;
    app.create_member()
        .await
        .upload_file("post_image", "photo", content)
        .await
}

/// Uploads `content` and returns the bytes served at its URL followed by `path_suffix`.
async fn upload_and_download(content: Vec<u8>, path_suffix: &str) -> Vec<u8> {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let upload = owner
        .upload_file("post_image", "photo", content)
        .await
        .expect_success();
    owner
        .get(format!("{}{path_suffix}", upload.get_str("url")))
        .await
        .bytes
}

fn read_dimensions(content: &[u8]) -> (u32, u32) {
    let image = image::load_from_memory(content).unwrap();
    (image.width(), image.height())
}

#[tokio::test]
async fn wide_image_is_limited_to_1600_pixels() {
    let content = encode_image(DynamicImage::new_rgb8(3200, 100), ImageFormat::Png);

    assert_eq!(
        read_dimensions(&upload_and_download(content, "").await),
        (1600, 50)
    );
}

#[tokio::test]
async fn thumbnail_is_720_pixels_wide() {
    let content = encode_image(DynamicImage::new_rgb8(1440, 100), ImageFormat::Png);

    assert_eq!(
        read_dimensions(&upload_and_download(content, "/thumbnail").await),
        (720, 50)
    );
}

#[tokio::test]
async fn small_image_is_not_enlarged() {
    let content = encode_image(DynamicImage::new_rgb8(1, 1), ImageFormat::WebP);

    assert_eq!(
        read_dimensions(&upload_and_download(content, "").await),
        (1, 1)
    );
}

#[tokio::test]
async fn image_is_turned_upright() {
    assert_eq!(
        read_dimensions(&upload_and_download(create_rotated_jpeg(60, 40), "").await),
        (40, 60)
    );
}

#[tokio::test]
async fn metadata_is_removed() {
    let stored = upload_and_download(create_rotated_jpeg(60, 40), "").await;

    assert!(!stored.windows(4).any(|window| window == b"Exif"));
}

#[tokio::test]
async fn transparency_is_preserved() {
    let content = encode_image(DynamicImage::new_rgba8(8, 8), ImageFormat::Png);

    let stored = image::load_from_memory(&upload_and_download(content, "").await).unwrap();

    assert_eq!(stored.to_rgba8().get_pixel(0, 0)[3], 0);
}

#[tokio::test]
async fn file_that_is_not_an_image_is_rejected() {
    let response = upload_content(b"<svg></svg>".to_vec()).await;

    assert_eq!(
        response.expect_field_error("file"),
        "This file is not a JPEG, PNG or WebP image."
    );
}

#[tokio::test]
async fn truncated_image_is_rejected_as_damaged() {
    let content = encode_image(DynamicImage::new_rgb8(80, 80), ImageFormat::Png);

    assert!(
        upload_content(content[..50].to_vec())
            .await
            .expect_field_error("file")
            .contains("damaged")
    );
}

#[tokio::test]
async fn image_over_40_megapixels_is_rejected_from_its_header() {
    let mut content = encode_image(DynamicImage::new_rgb8(8, 8), ImageFormat::Jpeg);
    let frame_header_index = content
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let dimensions = [7000_u16.to_be_bytes(), 7000_u16.to_be_bytes()].concat();
    content[frame_header_index + 5..frame_header_index + 9].copy_from_slice(&dimensions);

    assert!(
        upload_content(content)
            .await
            .expect_field_error("file")
            .contains("40 megapixels")
    );
}

#[tokio::test]
async fn image_over_10_mebibytes_returns_413() {
    let response = upload_content(vec![0; 10 * 1024 * 1024 + 1]).await;

    assert!(
        response
            .expect_error(413, "payload_too_large")
            .contains("10 MB")
    );
}

#[tokio::test]
async fn concurrent_uploads_with_one_idempotency_key_store_one_row() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let idempotency_key = Uuid::new_v4().to_string();

    let responses = send_concurrently(async || {
        let file = Part::bytes(create_rotated_jpeg(8, 8)).file_name("photo.jpg");
        let request = owner
            .build_request(Method::POST, "/media")
            .header("Idempotency-Key", &idempotency_key);
        send_request(request.multipart(Form::new().part("file", file))).await
    })
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(app.count_rows("media").await, 1);
}
