use super::*;

#[tokio::test]
async fn unread_frame_counts_the_conversation_and_all_conversations() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let other_sender = app.create_member().await;
    let other_id = create_conversation(&other_sender, &chat.recipient).await;
    open_socket(&other_sender)
        .await
        .send_message(&other_id, json!({ "text": "Hello" }))
        .await;
    let mut recipient_socket = open_socket(&chat.recipient).await;

    chat.send_text("Hello").await;

    let expected =
        json!({ "type": "unread", "conversationId": chat.id, "count": 1, "totalCount": 2 });
    assert_eq!(recipient_socket.receive_frame("unread").await, expected);
}

#[tokio::test]
async fn own_message_is_not_unread() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;

    chat.send_text("Hello").await;

    assert_eq!(
        chat.sender.get("/me/unread-counts").await.body["messages"],
        0
    );
}

#[tokio::test]
async fn reading_on_one_device_clears_the_count_on_another() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Hello").await;
    let (mut phone, mut browser) = (
        open_socket(&chat.recipient).await,
        open_socket(&chat.recipient).await,
    );

    phone
        .send_frame(json!({ "type": "read", "conversationId": chat.id }))
        .await;

    assert_eq!(browser.receive_frame("unread").await["count"], 0);
}

/// Returns the recipient's unread count afterwards.
async fn read_up_to(chat: &Chat, sequence: i32) -> Value {
    let mut socket = open_socket(&chat.recipient).await;
    socket
        .send_frame(json!({ "type": "read", "conversationId": chat.id, "sequence": sequence }))
        .await;
    socket.receive_frame("unread").await["count"].take()
}

#[tokio::test]
async fn read_frame_with_a_sequence_leaves_later_messages_unread() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Seen").await;
    chat.send_text("In flight").await;

    assert_eq!(read_up_to(&chat, 1).await, 1);
}

#[tokio::test]
async fn read_position_never_moves_back() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("First").await;
    chat.send_text("Second").await;
    read_up_to(&chat, 2).await;

    assert_eq!(read_up_to(&chat, 1).await, 0);
}

#[tokio::test]
async fn read_position_stops_at_the_newest_message() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    read_up_to(&chat, 500).await;
    chat.send_text("Hello").await;

    assert_eq!(read_up_to(&chat, 1).await, 0);
}
