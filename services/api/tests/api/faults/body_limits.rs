//! Each request declares ten times the byte limit and never finishes its body, so a response shows
//! that the server refused it without reading the rest.

use std::{io, time::Duration};

use futures_util::{StreamExt, stream};
use reqwest::{
    Body, Method,
    header::CONTENT_LENGTH,
    multipart::{Form, Part},
};

use super::fixtures::ProductionServer;
use crate::support::*;

const MEBIBYTE: usize = 1024 * 1024;
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(60);

fn create_unfinished_body(sent_byte_count: usize) -> Body {
    let chunks = stream::iter([io::Result::Ok(vec![b' '; sent_byte_count])]);
    Body::wrap_stream(chunks.chain(stream::pending()))
}

#[tokio::test]
async fn json_body_of_10_mebibytes_returns_413_before_it_is_sent() {
    let server = ProductionServer::start().await;
    let member = server.app.create_member().await;
    let request = member
        .build_request(Method::POST, "/posts")
        .header(CONTENT_LENGTH, 10 * MEBIBYTE)
        .body(create_unfinished_body(1));

    let response = send_request(request.timeout(RESPONSE_TIMEOUT)).await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn upload_of_100_mebibytes_returns_413_after_10() {
    let server = ProductionServer::start().await;
    let member = server.app.create_member().await;

    for purpose in ["post_image", "cv"] {
        let body = create_unfinished_body(10 * MEBIBYTE + 1024);
        let file = Part::stream_with_length(body, 100 * MEBIBYTE as u64);
        let form = Form::new().text("purpose", purpose).part("file", file);
        let request = member.build_request(Method::POST, "/media").multipart(form);

        let response = send_request(request.timeout(RESPONSE_TIMEOUT)).await;

        response.expect_error(413, "payload_too_large");
    }
}
