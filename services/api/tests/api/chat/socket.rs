use tokio_tungstenite::tungstenite::Error;

use super::*;

#[tokio::test]
async fn handshake_without_a_valid_token_returns_401() {
    let app = spawn_app().await;

    let result = SocketClient::connect(&app.client.with_token("invalid")).await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 401));
}

#[tokio::test]
async fn malformed_frame_gets_an_error_and_the_socket_stays_open() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;

    for frame in [
        "",
        "{",
        "[]",
        r#"{"type":"typing"}"#,
        r#"{"type":"read","conversationId":7}"#,
    ] {
        chat.sender_socket.send_frame(frame).await;
        assert_eq!(
            chat.sender_socket.receive_frame("error").await["code"],
            "bad_request",
            "{frame}"
        );
    }

    assert_eq!(chat.send_text("Hello").await["type"], "message");
}

#[tokio::test]
async fn frame_larger_than_64_kib_closes_the_socket() {
    let app = spawn_app().await;
    let mut socket = open_socket(&app.create_member().await.client).await;

    socket.send_frame("x".repeat(64 * 1024 + 1)).await;

    assert_eq!(socket.wait_for_close().await, Some(1009));
}

#[tokio::test]
async fn ping_frame_is_answered() {
    let app = spawn_app().await;
    let mut socket = open_socket(&app.create_member().await.client).await;

    socket.send_frame(json!({ "type": "ping" })).await;

    assert_eq!(
        socket.receive_frame("pong").await,
        json!({ "type": "pong" })
    );
}

#[tokio::test]
async fn sign_out_closes_only_the_sockets_of_that_token() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let credentials = json!({ "email": chat.sender.email, "password": PASSWORD });
    let session = app
        .client
        .post("/auth/login", credentials)
        .await
        .expect_success();
    let second_device = app.client.with_token(session.get_str("accessToken"));
    let mut second_socket = open_socket(&second_device).await;

    second_device
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    assert_eq!(second_socket.wait_for_close().await, Some(4401));
    assert_eq!(chat.send_text("Hello").await["type"], "message");
}

#[tokio::test]
async fn shutdown_closes_sockets_with_the_restart_code() {
    let app = spawn_app().await;
    let mut socket = open_socket(&app.create_member().await.client).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.wait_for_close().await, Some(1012));
}

#[tokio::test]
async fn client_that_stops_reading_is_disconnected() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let mut stalled_socket = open_socket(&chat.sender).await;
    let message = chat.send_text(&"🛢".repeat(4000)).await;
    let event = crewgrid_api::realtime::Event::MessageCreated {
        user_id: chat.sender.id,
        message_id: message.get_str("id").parse().unwrap(),
    };

    // 32 MB of frames, at a rate that the member's other socket sustains.
    for _ in 0..2000 {
        app.state.realtime.publish(event);
        chat.sender_socket.receive_frame("message").await;
    }

    assert!(matches!(
        stalled_socket.wait_for_close().await,
        Some(1013) | None
    ));
}
