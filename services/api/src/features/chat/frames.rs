use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;
use validator::{Validate, ValidationErrors};

use super::types::ChatMessage;
use crate::{
    domain::MediaUrl,
    http::{ApiError, ApiResult, ErrorCode, parse_json},
};

/// The socket's frame types, which no HTTP route refers to.
#[derive(OpenApi)]
#[openapi(components(schemas(ClientFrame, ServerFrame)))]
pub struct FrameSchemas;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientFrame {
    Message(NewMessage),
    Read(ReadPosition),
    Ping,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    pub conversation_id: Uuid,
    #[serde(default)]
    #[validate(length(max = 4000))]
    #[schema(max_length = 4000)]
    pub text: String,
    pub image_url: Option<MediaUrl>,
    /// A repeat of this id stores nothing and returns the stored message.
    pub client_message_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadPosition {
    pub conversation_id: Uuid,
    /// The newest message that the member has seen. The default is the newest that is stored.
    pub sequence: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerFrame {
    Message(ChatMessage),
    #[serde(rename_all = "camelCase")]
    Unread {
        conversation_id: Uuid,
        count: i32,
        /// The unread messages in all of the member's conversations.
        total_count: i32,
    },
    Notification {
        count: i32,
    },
    #[serde(rename_all = "camelCase")]
    Error {
        code: ErrorCode,
        message: String,
        #[serde(skip_serializing_if = "Option::is_none")]
        #[schema(nullable = false)]
        client_message_id: Option<Uuid>,
    },
    Pong,
    /// Frames may have been lost, so the client catches up as it does after connecting.
    Resync,
}

impl Validate for ClientFrame {
    fn validate(&self) -> Result<(), ValidationErrors> {
        match self {
            Self::Message(message) => message.validate(),
            Self::Read(_) | Self::Ping => Ok(()),
        }
    }
}

pub fn parse_client_frame(frame_bytes: &[u8]) -> ApiResult<ClientFrame> {
    let json = serde_json::from_slice(frame_bytes)
        .map_err(|error| ApiError::bad_request(format!("The frame is not valid JSON: {error}")))?;
    parse_json(json)
}

/// Copies `clientMessageId` from the refused frame, even if the rest of that frame is invalid.
pub fn create_error_frame(error: ApiError, refused_frame_bytes: &[u8]) -> ServerFrame {
    let refused_frame: Value = serde_json::from_slice(refused_frame_bytes).unwrap_or_default();
    ServerFrame::Error {
        code: error.code,
        message: error.message,
        client_message_id: Uuid::deserialize(&refused_frame["clientMessageId"]).ok(),
    }
}
