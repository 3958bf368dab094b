use crewgrid_dev::instance::ServerInstance;

use super::*;

fn create_client(instance: &ServerInstance, member: &SignedInMember) -> ApiClient {
    instance
        .client
        .with_token(member.access_token.as_ref().unwrap())
}

async fn list_listener_pids(app: &TestApp) -> Vec<i32> {
    let query = "SELECT pid FROM pg_stat_activity
                 WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%realtime%'";
    sqlx::query_scalar(query)
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
}

/// Starts a second instance and opens a socket of `member` on it once both instances listen.
async fn open_socket_on_second_instance(
    app: &TestApp,
    member: &SignedInMember,
) -> (ServerInstance, SocketClient) {
    let instance = app.start_instance().await;
    wait_until(async || list_listener_pids(app).await.len() == 2).await;
    let socket = open_socket(&create_client(&instance, member)).await;
    (instance, socket)
}

async fn terminate_listeners(app: &TestApp) {
    let query = sqlx::query("SELECT pg_terminate_backend(pid) FROM unnest($1) AS pid");
    query
        .bind(list_listener_pids(app).await)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn message_larger_than_a_notify_payload_reaches_another_instance() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let (_instance, mut recipient_socket) =
        open_socket_on_second_instance(&app, &chat.recipient).await;
    let text = "🛢".repeat(4000);

    chat.send_text(&text).await;

    assert_eq!(
        recipient_socket.receive_frame("message").await["text"],
        text
    );
}

#[tokio::test]
async fn sign_out_closes_a_socket_on_another_instance() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let (_instance, mut socket) = open_socket_on_second_instance(&app, &member).await;

    member
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn delivery_resumes_with_a_resync_after_the_listener_reconnects() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let (_instance, mut recipient_socket) =
        open_socket_on_second_instance(&app, &chat.recipient).await;

    terminate_listeners(&app).await;
    recipient_socket.receive_frame("resync").await;
    chat.send_text("Hello").await;

    assert_eq!(
        recipient_socket.receive_frame("message").await["text"],
        "Hello"
    );
}

#[tokio::test]
async fn revocation_that_the_listener_missed_closes_the_socket() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let (_instance, mut socket) = open_socket_on_second_instance(&app, &member).await;
    insert_suspension(&app, &member).await;

    terminate_listeners(&app).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn socket_on_another_instance_prevents_a_push() {
    let app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    register_device(&chat.recipient).await;
    let _connection = open_socket_on_second_instance(&app, &chat.recipient).await;

    chat.send_text("Hello").await;

    assert!(app.list_pushes(&chat.recipient).await.is_empty());
}

#[tokio::test]
async fn messages_sent_across_a_restart_appear_once_and_in_order() {
    let mut app = spawn_app().await;
    let mut chat = Chat::start(&app).await;
    let texts: Vec<String> = (1..=120)
        .map(|number| format!("Message {number}"))
        .collect();

    for text in &texts[..60] {
        chat.send_text(text).await;
    }
    app.instance = app.start_instance().await;
    chat.sender_socket = open_socket(&create_client(&app, &chat.sender)).await;
    for text in &texts[60..] {
        chat.send_text(text).await;
    }

    let recipient = create_client(&app, &chat.recipient);
    let messages = collect_pages(&recipient, &chat.get_messages_path("afterSequence=0")).await;
    assert_eq!(json!({ "items": messages }).collect_field("text"), texts);
    assert_eq!(
        recipient.get(chat.get_path()).await.body["unreadCount"],
        120
    );
}
