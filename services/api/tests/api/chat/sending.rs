use futures_util::future::join_all;
use uuid::Uuid;

use super::*;

#[tokio::test]
async fn message_reaches_every_socket_of_both_members() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let other_sockets = join_all(
        [&chat.sender, &chat.recipient, &chat.recipient].map(|member| open_socket(member)),
    )
    .await;

    chat.sender_socket
        .send_frame(json!({ "type": "message", "conversationId": chat.id, "text": "Hello" }))
        .await;

    for mut socket in other_sockets.into_iter().chain([chat.sender_socket]) {
        let frame = socket.receive_frame("message").await;
        assert_eq!(frame["text"], "Hello");
        assert_eq!(frame["senderId"], json!(chat.sender.id));
    }
}

/// Sends `content` on ten of the sender's sockets at once, and returns the answers.
async fn send_on_ten_sockets(chat: &Chat, content: Value) -> Vec<Value> {
    let mut sockets = join_all((0..10).map(|_| open_socket(&chat.sender))).await;
    join_all(
        sockets
            .iter_mut()
            .map(|socket| socket.send_message(&chat.id, content.clone())),
    )
    .await
}

#[tokio::test]
async fn concurrent_messages_get_a_gapless_sequence() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;

    let answers = send_on_ten_sockets(&chat, json!({ "text": "Hello" })).await;

    let mut sequences: Vec<_> = answers
        .iter()
        .filter_map(|answer| answer["sequence"].as_i64())
        .collect();
    sequences.sort();
    assert_eq!(sequences, Vec::from_iter(1..=10));
}

#[tokio::test]
async fn repeated_client_message_id_stores_one_message() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;

    let answers = send_on_ten_sockets(
        &chat,
        json!({ "text": "Hello", "clientMessageId": Uuid::new_v4() }),
    )
    .await;

    assert!(answers.iter().all(|answer| answer["sequence"] == 1));
    assert_eq!(app.count_rows("messages").await, 1);
}

#[tokio::test]
async fn privacy_change_refuses_the_next_message() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Hello").await;

    restrict_messages_to_connections(&chat.recipient).await;

    assert_eq!(chat.send_text("Hello again").await["code"], "not_allowed");
    assert_eq!(app.count_rows("messages").await, 1);
}

#[tokio::test]
async fn block_refuses_messages_both_ways() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;
    let recipient_socket = open_socket(&chat.recipient).await;

    insert_block(&app, &chat.recipient, &chat.sender).await;

    for mut socket in [chat.sender_socket, recipient_socket] {
        assert_eq!(
            socket
                .send_message(&chat.id, json!({ "text": "Hello" }))
                .await["code"],
            "not_allowed"
        );
    }
}

#[tokio::test]
async fn message_to_a_conversation_of_others_is_refused() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;
    let mut socket = open_socket(&app.create_member().await.client).await;

    assert_eq!(
        socket
            .send_message(&chat.id, json!({ "text": "Hello" }))
            .await["code"],
        "not_found"
    );
}

#[tokio::test]
async fn text_is_limited_to_4000_code_points() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;

    assert_eq!(chat.send_text(&"🛢".repeat(4000)).await["type"], "message");
    assert_eq!(
        chat.send_text(&"🛢".repeat(4001)).await["message"],
        "Use at most 4000 characters."
    );
}

#[tokio::test]
async fn blank_message_is_refused() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;

    assert_eq!(chat.send_text(" \n ").await["code"], "validation_failed");
}

#[tokio::test]
async fn image_message_carries_the_image_size() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let image_url = upload_image(&chat.sender, "chat_image").await;

    let message = chat.send_message(json!({ "imageUrl": image_url })).await;

    assert_eq!(message["imageUrl"], image_url);
    assert_eq!(
        [&message["image"]["width"], &message["image"]["height"]],
        [40, 30]
    );
}

#[tokio::test]
async fn image_of_another_member_is_refused() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let image_url = upload_image(&chat.recipient, "chat_image").await;

    assert_eq!(
        chat.send_message(json!({ "imageUrl": image_url })).await["code"],
        "validation_failed"
    );
}

#[tokio::test]
async fn message_past_the_rate_limit_is_refused() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    while app.state.message_limiter.consume(chat.sender.id).is_ok() {}

    // The limiter refills continuously, so some of these may still be accepted.
    for _ in 0..50 {
        chat.sender_socket
            .send_frame(json!({ "type": "message", "conversationId": chat.id, "text": "Hello" }))
            .await;
    }

    assert_eq!(
        chat.sender_socket.receive_frame("error").await["code"],
        "rate_limited"
    );
}
