use reqwest::Method;
use serde_json::json;

use crate::support::*;

async fn post_text(author: &ApiClient, text: &str) -> ApiResponse {
    author
        .post("/posts", json!({ "text": text, "category": "upstream" }))
        .await
}

#[tokio::test]
async fn liveness_answers_204_to_get_and_head() {
    let app = spawn_app().await;

    for method in [Method::GET, Method::HEAD] {
        assert_eq!(
            send_request(app.client.build_request(method, "/health/live"))
                .await
                .status,
            204
        );
    }
}

#[tokio::test]
async fn readiness_succeeds_while_the_database_is_reachable() {
    let app = spawn_app().await;

    assert_eq!(app.client.get("/health/ready").await.status, 200);
}

#[tokio::test]
async fn unknown_route_returns_the_error_envelope_with_a_request_id() {
    let app = spawn_app().await;

    let response = app.client.get("/no-such-route").await;

    response.expect_error(404, "not_found");
    assert!(response.body["error"]["requestId"].is_string());
}

#[tokio::test]
async fn malformed_json_returns_400_with_the_position() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = send_request(
        member
            .build_request(Method::POST, "/posts")
            .body("{\"text\":"),
    )
    .await;

    assert!(
        response
            .expect_error(400, "bad_request")
            .contains("line 1 column 8")
    );
}

#[tokio::test]
async fn value_of_the_wrong_type_returns_400_naming_the_field() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .post("/posts", json!({ "text": 5, "category": "upstream" }))
        .await;

    assert!(
        response
            .expect_error(400, "bad_request")
            .contains("text: invalid type")
    );
}

#[tokio::test]
async fn nul_character_returns_422_on_its_field() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    assert!(
        post_text(&member, "a\0b")
            .await
            .expect_field_error("text")
            .contains("NUL")
    );
}

#[tokio::test]
async fn body_over_one_mebibyte_returns_413() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    post_text(&member, &"a".repeat(1024 * 1024))
        .await
        .expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn length_is_counted_in_code_points_after_crlf_becomes_lf() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let post = post_text(&member, &format!("a\r\n{}", "🛢".repeat(2998)))
        .await
        .expect_success();

    assert_eq!(post.get_str("text").chars().count(), 3000);
}

#[tokio::test]
async fn malformed_path_id_returns_400() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    member
        .get("/posts/not-a-uuid")
        .await
        .expect_error(400, "bad_request");
}

#[tokio::test]
async fn malformed_cursor_returns_400_naming_the_parameter() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    assert!(
        member
            .get("/feed?cursor=abc")
            .await
            .expect_error(400, "bad_request")
            .contains("cursor")
    );
}

#[tokio::test]
async fn limit_over_one_hundred_returns_422() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    assert_eq!(
        member
            .get("/feed?limit=101")
            .await
            .expect_field_error("limit"),
        "Enter at most 100."
    );
}

#[tokio::test]
async fn malformed_idempotency_key_returns_400() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .post_with_key(
            "/posts",
            "first",
            json!({ "text": "a", "category": "upstream" }),
        )
        .await;

    assert!(
        response
            .expect_error(400, "bad_request")
            .contains("Idempotency-Key")
    );
}

#[tokio::test]
async fn writes_past_the_limit_return_429() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    while app.state.write_limiter.consume(member.id).is_ok() {}

    let responses = send_concurrently(async || post_text(&member, "Again").await).await;

    assert!(responses.iter().any(|response| response.status == 429));
}

#[tokio::test]
async fn cors_allows_only_the_app_origin_by_default() {
    let app = spawn_app_with(async |config, _| config.cors_origins.clear()).await;

    for (origin, expected_allowed) in [
        ("http://localhost:8081", true),
        ("http://other.example", false),
    ] {
        let response = send_request(
            app.client
                .build_request(Method::GET, "/me")
                .header("Origin", origin),
        )
        .await;
        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            expected_allowed,
            "{origin}"
        );
    }
}
