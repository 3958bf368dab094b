use super::*;

async fn list_sequences(app: &TestApp, query_string: &str) -> Vec<Value> {
    let mut chat = Chat::start(app).await;
    for _ in 0..5 {
        chat.send_text("Hello").await;
    }
    let messages = collect_pages(&chat.recipient, &chat.get_messages_path(query_string)).await;
    messages
        .iter()
        .map(|message| message["sequence"].clone())
        .collect()
}

#[tokio::test]
async fn history_pages_newest_first() {
    assert_eq!(
        list_sequences(&spawn_app().await, "limit=2").await,
        [5, 4, 3, 2, 1]
    );
}

#[tokio::test]
async fn after_sequence_pages_the_later_messages_oldest_first() {
    assert_eq!(
        list_sequences(&spawn_app().await, "limit=2&afterSequence=2").await,
        [3, 4, 5]
    );
}

#[tokio::test]
async fn before_sequence_pages_the_earlier_messages_newest_first() {
    assert_eq!(
        list_sequences(&spawn_app().await, "limit=2&beforeSequence=4").await,
        [3, 2, 1]
    );
}

#[tokio::test]
async fn hidden_message_is_listed_only_for_its_sender() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;

    hide_message(&app, &chat.send_text("Spam").await).await;

    let path = chat.get_messages_path("");
    assert_eq!(
        chat.sender.get(&path).await.body["items"][0]["hidden"],
        true
    );
    assert_eq!(chat.recipient.get(&path).await.body["items"], json!([]));
}

#[tokio::test]
async fn hidden_message_leaves_the_preview_and_unread_count() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Hello").await;

    hide_message(&app, &chat.send_text("Spam").await).await;

    let conversation = chat.recipient.get(chat.get_path()).await.expect_success();
    assert_eq!(conversation["lastMessage"]["text"], "Hello");
    assert_eq!(conversation["unreadCount"], 1);
}

#[tokio::test]
async fn chat_image_is_served_to_the_recipient_and_not_to_others() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let image_url = upload_image(&chat.sender, "chat_image").await;

    chat.send_message(json!({ "imageUrl": image_url })).await;

    assert_eq!(chat.recipient.get(&image_url).await.status, 200);
    assert_eq!(
        app.create_moderator().await.get(&image_url).await.status,
        404
    );
}

#[tokio::test]
async fn image_of_a_hidden_message_is_not_served_to_the_recipient() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let image_url = upload_image(&chat.sender, "chat_image").await;

    hide_message(
        &app,
        &chat.send_message(json!({ "imageUrl": image_url })).await,
    )
    .await;

    assert_eq!(chat.recipient.get(&image_url).await.status, 404);
}
