use std::cell::Cell;

use futures_util::future::join_all;
use serde_json::json;
use tokio::sync::Notify;

use super::fixtures::ProductionServer;
use crate::{media::images::create_rotated_jpeg, support::*};

const FEED_REQUEST_COUNT: usize = 5;

/// Sends `request_count` requests at once. Asserts that all succeed, and that feed requests sent
/// after the first response finish before the last. Returns the server's peak memory in MiB.
async fn send_burst(
    server: &ProductionServer,
    request_count: usize,
    send: impl AsyncFn(usize) -> ApiResponse,
) -> u64 {
    let reader = server.app.create_member().await;
    create_post(&reader, json!({})).await;
    let response_count = Cell::new(0);
    let response_signal = Notify::new();
    let send_and_count = async |index| {
        send(index).await.expect_success();
        response_count.update(|count| count + 1);
        response_signal.notify_one();
    };
    let read_feed = async {
        response_signal.notified().await;
        for _ in 0..FEED_REQUEST_COUNT {
            reader.get("/feed").await.expect_success();
        }
        assert!(
            response_count.get() < request_count,
            "the feed waited for the burst"
        );
    };

    tokio::join!(join_all((0..request_count).map(&send_and_count)), read_feed);

    let peak_memory_mib = server.process.read_peak_memory_mib().unwrap();
    println!("peak memory with {request_count} requests: {peak_memory_mib} MiB");
    peak_memory_mib
}

/// Returns a sideways panorama. Encoding is slow in a debug build, so it repeats the scan data of a
/// strip that is one block high, and its shape leaves the server few pixels to encode.
fn create_40_megapixel_jpeg() -> Vec<u8> {
    const HEIGHT: u16 = 25_000;
    const BLOCK_HEIGHT: u16 = 8;
    const HEIGHT_OFFSET_IN_FRAME_HEADER: usize = 5;
    const SCAN_HEADER_LENGTH: usize = 14;

    let strip = create_rotated_jpeg(1600, BLOCK_HEIGHT.into());
    let find_marker = |code| {
        strip
            .windows(2)
            .position(|bytes| bytes == [0xFF, code])
            .unwrap()
    };
    let height_index = find_marker(0xC0) + HEIGHT_OFFSET_IN_FRAME_HEADER;
    let (headers, body) = strip.split_at(find_marker(0xDA) + SCAN_HEADER_LENGTH);
    let (scan, end_marker) = body.split_at(body.len() - 2);

    let mut content = [
        headers,
        &scan.repeat((HEIGHT / BLOCK_HEIGHT).into()),
        end_marker,
    ]
    .concat();
    content[height_index..][..2].copy_from_slice(&HEIGHT.to_be_bytes());
    content
}

#[tokio::test]
async fn burst_of_200_sign_ins_stays_under_256_mib_and_does_not_stall_the_feed() {
    let server = ProductionServer::start().await;
    let mut emails = Vec::new();
    for _ in 0..20 {
        emails.push(server.app.create_member().await.email);
    }

    let peak_memory_mib = send_burst(&server, 200, async |index| {
        let credentials = json!({ "email": emails[index % emails.len()], "password": PASSWORD });
        server.app.client.post("/auth/login", credentials).await
    })
    .await;

    assert!(peak_memory_mib < 256);
}

#[tokio::test]
async fn burst_of_20_large_photos_stays_under_1_gib_and_does_not_stall_the_feed() {
    let server = ProductionServer::start().await;
    let uploader = server.app.create_member().await;
    let content = create_40_megapixel_jpeg();

    let peak_memory_mib = send_burst(&server, 20, async |_| {
        uploader
            .upload_file("avatar", "photo.jpg", content.clone())
            .await
    })
    .await;

    assert!(peak_memory_mib < 1024);
}

#[tokio::test]
async fn photo_of_40_megapixels_is_upright_and_1600_pixels_wide() {
    let server = ProductionServer::start().await;
    let uploader = server.app.create_member().await;

    let response = uploader
        .upload_file("avatar", "photo.jpg", create_40_megapixel_jpeg())
        .await;

    let upload = response.expect_success();
    assert_eq!([&upload["width"], &upload["height"]], [1600, 102]);
}
