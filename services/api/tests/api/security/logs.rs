use crewgrid_dev::socket_client::SocketClient;
use serde_json::json;
use tempfile::NamedTempFile;

use crate::support::*;

const MESSAGE_TEXT: &str = "My day rate is confidential";
const WRONG_PASSWORD: &str = "a-mistyped-password";

/// The server runs on threads of its own, so the subscriber is global and only one test can set it.
fn capture_logs() -> NamedTempFile {
    let log_file = NamedTempFile::new().unwrap();
    tracing_subscriber::fmt()
        .with_env_filter("info,crewgrid_api=trace")
        .with_ansi(false)
        .with_writer(log_file.reopen().unwrap())
        .init();
    log_file
}

/// Fails once, then signs in. Returns the secrets that were exchanged.
async fn sign_in_with_password(app: &TestApp, email: &str) -> Vec<String> {
    let sign_in = async |password: &str| {
        let body = json!({ "email": email, "password": password });
        app.client.post("/auth/login", body).await
    };
    assert_eq!(sign_in(WRONG_PASSWORD).await.status, 422);
    let session = sign_in(PASSWORD).await.expect_success();
    [
        email,
        WRONG_PASSWORD,
        PASSWORD,
        session.get_str("accessToken"),
    ]
    .map(String::from)
    .into()
}

/// Returns the secrets that were exchanged.
async fn sign_in_with_magic_link(app: &TestApp, email: &str) -> Vec<String> {
    app.client
        .post("/auth/magic-link", json!({ "email": email }))
        .await
        .expect_success();
    let code = app.read_mailed_code(email).await;
    let mail = app.list_mails(email).await.pop().unwrap();
    let (_, token) = mail
        .text
        .lines()
        .find_map(|line| line.split_once("token="))
        .unwrap();
    let session = app
        .client
        .post("/auth/magic", json!({ "token": token }))
        .await
        .expect_success();
    [code.as_str(), token, session.get_str("accessToken")]
        .map(String::from)
        .into()
}

/// Sends a message that is also pushed. Returns the secrets that were exchanged.
async fn send_chat_message(app: &TestApp, sender: &SignedInMember) -> Vec<String> {
    let recipient = app.create_member().await;
    let device = register_device(&recipient).await;
    let body = json!({ "recipientId": recipient.id });
    let conversation = sender.post("/conversations", body).await.expect_success();
    let mut socket = SocketClient::connect(sender).await.unwrap();
    socket
        .send_message(conversation.get_str("id"), json!({ "text": MESSAGE_TEXT }))
        .await;
    socket.close().await;
    wait_until(async || !app.list_pushes(&recipient).await.is_empty()).await;
    let access_token = sender.access_token.as_deref().unwrap();
    [MESSAGE_TEXT, access_token, device.get_str("token")]
        .map(String::from)
        .into()
}

#[tokio::test]
async fn logs_hold_no_token_password_address_or_message_text() {
    let log_file = capture_logs();
    let app = spawn_app().await;
    let member = app.create_member().await;

    let secrets = [
        sign_in_with_password(&app, &member.email).await,
        sign_in_with_magic_link(&app, &member.email).await,
        send_chat_message(&app, &member).await,
    ];

    let log = std::fs::read_to_string(log_file.path()).unwrap();
    for path in ["/auth/login", "/auth/magic-link", "/auth/magic", "/ws"] {
        assert!(
            log.contains(&format!("path={path:?}")),
            "the log lacks {path}"
        );
    }
    for secret in secrets.concat() {
        assert!(!log.contains(&secret), "the log contains {secret}");
    }
}
