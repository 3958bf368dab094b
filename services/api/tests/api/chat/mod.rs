mod conversations;
mod history;
mod instances;
mod push;
mod sending;
mod socket;
mod unread;

use crewgrid_dev::socket_client::SocketClient;
use serde_json::{Value, json};

use crate::support::*;

/// A conversation in which only the sender has an open socket.
struct Chat {
    sender: SignedInMember,
    recipient: SignedInMember,
    sender_socket: SocketClient,
    id: String,
}

impl Chat {
    async fn start(app: &TestApp) -> Self {
        let sender = app
            .create_member_with(json!({ "name": "Callum Reid" }))
            .await;
        let recipient = app.create_member().await;
        Self {
            id: create_conversation(&sender, &recipient).await,
            sender_socket: open_socket(&sender).await,
            sender,
            recipient,
        }
    }

    async fn send_message(&mut self, content: Value) -> Value {
        self.sender_socket.send_message(&self.id, content).await
    }

    async fn send_text(&mut self, text: &str) -> Value {
        self.send_message(json!({ "text": text })).await
    }

    fn get_path(&self) -> String {
        format!("/conversations/{}", self.id)
    }

    fn get_messages_path(&self, query_string: &str) -> String {
        format!("/conversations/{}/messages?{query_string}", self.id)
    }
}

async fn open_socket(client: &ApiClient) -> SocketClient {
    SocketClient::connect(client).await.unwrap()
}

async fn create_conversation(initiator: &ApiClient, recipient: &SignedInMember) -> String {
    create_record(
        initiator,
        "/conversations",
        json!({ "recipientId": recipient.id }),
    )
    .await
}

async fn restrict_messages_to_connections(member: &ApiClient) {
    member
        .patch("/me/profile", json!({ "messagePrivacy": "connections" }))
        .await
        .expect_success();
}

async fn hide_message(app: &TestApp, message: &Value) {
    let mut connection = app.state.pool.acquire().await.unwrap();
    let message_id = message.get_str("id").parse().unwrap();
    crewgrid_api::features::chat::set_message_hidden(&mut connection, message_id, true)
        .await
        .unwrap();
}
