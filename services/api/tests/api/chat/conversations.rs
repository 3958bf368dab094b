use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn crossed_requests_create_one_conversation() {
    let app = spawn_app().await;
    let members = [app.create_member().await, app.create_member().await];

    let ids = join_all(
        (0..20).map(|index| create_conversation(&members[index % 2], &members[1 - index % 2])),
    )
    .await;

    assert!(ids.iter().all(|id| *id == ids[0]));
    assert_eq!(app.count_rows("conversations").await, 1);
}

#[tokio::test]
async fn create_conversation_returns_403_when_recipient_accepts_only_connections() {
    let app = spawn_app().await;
    let (sender, recipient) = (app.create_member().await, app.create_member().await);
    restrict_messages_to_connections(&recipient).await;

    let response = sender
        .post("/conversations", json!({ "recipientId": recipient.id }))
        .await;

    response.expect_error(403, "not_allowed");
}

#[tokio::test]
async fn create_conversation_with_self_returns_403() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .post("/conversations", json!({ "recipientId": member.id }))
        .await;

    response.expect_error(403, "not_allowed");
}

#[tokio::test]
async fn list_item_has_peer_preview_and_unread_count() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("First").await;
    chat.send_text("Second").await;

    let page = chat.recipient.get("/conversations").await.expect_success();

    let item = &page.get_items()[0];
    assert_eq!(item["peer"]["name"], "Callum Reid");
    assert_eq!(item["lastMessage"]["text"], "Second");
    assert_eq!(item["unreadCount"], 2);
}

#[tokio::test]
async fn list_pages_by_latest_message() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let other_id = create_conversation(&chat.sender, &app.create_member().await).await;
    chat.sender_socket
        .send_message(&other_id, json!({ "text": "Earlier" }))
        .await;
    chat.send_text("Later").await;

    let items = collect_pages(&chat.sender, "/conversations?limit=1").await;

    assert_eq!(
        json!({ "items": items }).collect_field("id"),
        [&chat.id, &other_id]
    );
}

#[tokio::test]
async fn list_omits_a_conversation_without_messages() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;

    assert_eq!(
        chat.recipient.get("/conversations").await.body["items"],
        json!([])
    );
}

#[tokio::test]
async fn connections_only_sender_learns_that_a_stranger_cannot_reply() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;
    restrict_messages_to_connections(&chat.sender).await;

    let conversation = chat.sender.get(chat.get_path()).await.expect_success();

    assert_eq!(conversation["canSend"], true);
    assert_eq!(conversation["peerCanSend"], false);
}

#[tokio::test]
async fn moderator_cannot_open_a_conversation_of_others() {
    let app = spawn_app().await;
    let chat = Chat::start(&app).await;
    let moderator = app.create_moderator().await;

    for path in [chat.get_path(), chat.get_messages_path("")] {
        moderator.get(path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn block_hides_the_conversation_from_both_members() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Hello").await;

    insert_block(&app, &chat.recipient, &chat.sender).await;

    for member in [&chat.sender, &chat.recipient] {
        assert_eq!(member.get("/conversations").await.body["items"], json!([]));
        assert_eq!(member.get("/me/unread-counts").await.body["messages"], 0);
        member
            .get(chat.get_messages_path(""))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn messages_of_a_deleted_member_remain_without_their_id() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Goodbye").await;

    delete_user_row(&app, &chat.sender).await;

    let conversation = chat.recipient.get(chat.get_path()).await.expect_success();
    assert_eq!(conversation["lastMessage"]["text"], "Goodbye");
    assert_eq!(conversation["peer"], Value::Null);
    assert!(
        !conversation
            .to_string()
            .contains(&chat.sender.id.to_string())
    );
}

#[tokio::test]
async fn conversation_is_deleted_with_its_last_member() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    chat.send_text("Goodbye").await;

    delete_user_row(&app, &chat.sender).await;
    delete_user_row(&app, &chat.recipient).await;

    assert_eq!(app.count_rows("messages").await, 0);
}

async fn delete_user_row(app: &TestApp, member: &SignedInMember) {
    let query = sqlx::query("DELETE FROM users WHERE id = $1").bind(member.id);
    query.execute(&app.state.pool).await.unwrap();
}
