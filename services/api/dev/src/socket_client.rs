use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config, tungstenite};
use uuid::Uuid;

use crate::{api_client::ApiClient, members::merge_json};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

/// A chat socket. It panics on a transport error or when an awaited frame does not arrive.
pub struct SocketClient {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl SocketClient {
    /// Connects to the server of `client` with its access token.
    pub async fn connect(client: &ApiClient) -> Result<Self, tungstenite::Error> {
        let url = format!(
            "{}/ws?token={}",
            client.api_url.replacen("http", "ws", 1),
            client.access_token.as_deref().unwrap_or_default()
        );
        let (stream, _) = connect_async_with_config(url, None, true).await?;
        Ok(Self { stream })
    }

    pub async fn send_frame(&mut self, frame: impl ToString) {
        let message = tungstenite::Message::text(frame.to_string());
        self.stream
            .send(message)
            .await
            .expect("the socket is closed");
    }

    /// Sends a `message` frame with the fields of `content`, and returns the `message` or `error`
    /// frame that answers it.
    pub async fn send_message(&mut self, conversation_id: &str, content: Value) -> Value {
        let frame = merge_json(
            json!({ "type": "message", "conversationId": conversation_id, "clientMessageId": Uuid::new_v4() }),
            content,
        );
        self.send_frame(&frame).await;
        self.receive_matching_frame("clientMessageId", &frame["clientMessageId"])
            .await
    }

    /// Returns the next frame of `frame_type`, discarding others.
    pub async fn receive_frame(&mut self, frame_type: &str) -> Value {
        self.receive_matching_frame("type", &json!(frame_type))
            .await
    }

    /// Discards frames until the connection ends, and returns the server's close code if it sent one.
    pub async fn wait_for_close(&mut self) -> Option<u16> {
        loop {
            if let tungstenite::Message::Close(frame) = self.receive_message().await? {
                return frame.map(|frame| frame.code.into());
            }
        }
    }

    /// Returns after the server has processed the close.
    pub async fn close(mut self) {
        self.stream.close(None).await.expect("the socket is closed");
        self.wait_for_close().await;
    }

    async fn receive_matching_frame(&mut self, field_name: &str, expected_value: &Value) -> Value {
        while let Some(message) = self.receive_message().await {
            let frame: Value = serde_json::from_slice(&message.into_data()).unwrap_or_default();
            if frame[field_name] == *expected_value {
                return frame;
            }
        }
        panic!("the socket closed before a frame with {field_name} {expected_value}");
    }

    async fn receive_message(&mut self) -> Option<tungstenite::Message> {
        let result = tokio::time::timeout(RECEIVE_TIMEOUT, self.stream.next()).await;
        result
            .expect("no frame arrived within RECEIVE_TIMEOUT")?
            .ok()
    }
}
