use anyhow::{Result, ensure};
use chrono::TimeDelta;
use crewgrid_dev::{api_client::JsonExt, socket_client::SocketClient};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{
    Demo,
    images::{Sky, render_scene},
};

/// Notifications older than this have been read.
const UNREAD_NOTIFICATION_AGE: TimeDelta = TimeDelta::hours(30);

#[derive(Deserialize)]
struct ChatFile {
    conversations: Vec<DemoConversation>,
}

#[derive(Deserialize)]
struct DemoConversation {
    members: [String; 2],
    /// Whether the messages since the last reply are unread.
    #[serde(default)]
    is_unread: bool,
    messages: Vec<DemoMessage>,
}

#[derive(Deserialize)]
struct DemoMessage {
    sender: String,
    age_minutes: i64,
    #[serde(default)]
    text: String,
    /// Scene id and sky.
    image: Option<(String, Sky)>,
}

pub async fn seed_chat(demo: &Demo) -> Result<()> {
    let file: ChatFile = toml::from_str(include_str!("../../data/chat.toml"))?;
    for conversation in &file.conversations {
        seed_conversation(demo, conversation).await?;
    }

    demo.set_clock_back(UNREAD_NOTIFICATION_AGE);
    for member in demo.members.values() {
        member
            .post("/notifications/read", json!({}))
            .await
            .expect_success();
    }
    Ok(())
}

async fn seed_conversation(demo: &Demo, conversation: &DemoConversation) -> Result<()> {
    let [initiator, recipient] = conversation
        .members
        .each_ref()
        .map(|handle| demo.get_member(handle));
    let record = initiator
        .post("/conversations", json!({ "recipientId": recipient.id }))
        .await
        .expect_success();
    let conversation_id = record.get_str("id");
    let mut sockets = [
        SocketClient::connect(initiator).await?,
        SocketClient::connect(recipient).await?,
    ];

    for message in &conversation.messages {
        demo.set_clock_back(TimeDelta::minutes(message.age_minutes));
        let content =
            json!({ "text": message.text, "imageUrl": upload_image(demo, message).await });
        let socket = &mut sockets[usize::from(message.sender == conversation.members[1])];
        socket
            .send_frame(json!({ "type": "read", "conversationId": conversation_id }))
            .await;
        let response = socket.send_message(conversation_id, content).await;
        ensure!(
            response["type"] == "message",
            "a demo message was refused: {response}"
        );
    }
    for mut socket in sockets {
        if !conversation.is_unread {
            socket
                .send_frame(json!({ "type": "read", "conversationId": conversation_id }))
                .await;
        }
        socket.close().await;
    }
    Ok(())
}

async fn upload_image(demo: &Demo, message: &DemoMessage) -> Option<Value> {
    let (scene_id, sky) = message.image.as_ref()?;
    let sender = demo.get_member(&message.sender);
    let upload = sender
        .upload_file("chat_image", "image.png", render_scene(scene_id, *sky))
        .await;
    Some(upload.expect_success()["url"].take())
}
