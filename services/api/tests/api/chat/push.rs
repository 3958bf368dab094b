use super::*;

async fn start_chat_with_device(app: &TestApp) -> Chat {
    let chat = Chat::start(app).await;
    register_device(&chat.recipient).await;
    chat
}

#[tokio::test]
async fn message_to_a_member_without_a_socket_is_pushed() {
    let app = spawn_app().await;
    let mut chat = start_chat_with_device(&app).await;
    open_socket(&chat.recipient).await.close().await;

    chat.send_text("Flight is\nat 06:15").await;

    let expected = json!([{
        "userId": chat.recipient.id,
        "title": "Callum Reid sent you a message",
        "body": "Flight is at 06:15",
        "link": format!("/messages/{}", chat.id),
    }]);
    assert_eq!(json!(app.list_pushes(&chat.recipient).await), expected);
}

#[tokio::test]
async fn message_written_to_a_lost_connection_is_pushed() {
    let app = spawn_app().await;
    let mut chat = start_chat_with_device(&app).await;
    let recipient_socket = open_socket(&chat.recipient).await;
    chat.send_text("Hello").await;

    drop(recipient_socket);

    wait_until(async || app.list_pushes(&chat.recipient).await.len() == 1).await;
}

#[tokio::test]
async fn expired_lease_of_a_killed_instance_does_not_prevent_a_push() {
    let app = spawn_app().await;
    let mut chat = start_chat_with_device(&app).await;
    let insert = "INSERT INTO socket_leases SELECT gen_random_uuid(), id, now() FROM access_tokens";
    sqlx::query(insert).execute(&app.state.pool).await.unwrap();

    chat.send_text("Hello").await;

    assert_eq!(app.list_pushes(&chat.recipient).await.len(), 1);
}

#[tokio::test]
async fn message_that_is_read_before_delivery_is_not_pushed() {
    let app = spawn_app().await;
    let mut chat = start_chat_with_device(&app).await;
    chat.send_text("Hello").await;
    let mut recipient_socket = open_socket(&chat.recipient).await;

    recipient_socket
        .send_frame(json!({ "type": "read", "conversationId": chat.id }))
        .await;
    recipient_socket.close().await;

    assert!(app.list_pushes(&chat.recipient).await.is_empty());
}

#[tokio::test]
async fn only_the_first_unread_message_is_mailed() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let preference = json!({ "topic": "messages", "push": true, "mail": true });
    chat.recipient
        .patch("/me/notification-preferences", preference)
        .await
        .expect_success();

    chat.send_text("First").await;
    chat.send_text("Second").await;

    assert_eq!(app.list_mails(&chat.recipient.email).await.len(), 1);
}
