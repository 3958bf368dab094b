use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Image, MediaUrl, MemberSummary};

// The fields are decoded by position from the SQL type `conversation_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "conversation_view")]
pub struct Conversation {
    pub id: Uuid,
    pub member_ids: Vec<Uuid>,
    /// The other member; null once they have deleted their account.
    #[schema(required)]
    pub peer: Option<MemberSummary>,
    #[schema(required)]
    pub last_message: Option<ChatMessage>,
    /// The list's sort key. It can be the time of a hidden message, so it is not sent.
    #[serde(skip)]
    pub last_message_at: Option<DateTime<Utc>>,
    pub unread_count: i32,
    pub can_send: bool,
    /// False if the caller's own privacy setting prevents a reply.
    pub peer_can_send: bool,
}

// The fields are decoded by position from the SQL type `message_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "message_view")]
pub struct ChatMessage {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// Counts from 1 within the conversation.
    pub sequence: i32,
    /// Null once the sender has deleted their account.
    #[schema(required)]
    pub sender_id: Option<Uuid>,
    #[schema(required)]
    pub client_message_id: Option<Uuid>,
    pub text: String,
    #[schema(required)]
    pub image_url: Option<MediaUrl>,
    #[schema(required)]
    pub image: Option<Image>,
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateConversationRequest {
    pub recipient_id: Uuid,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MessageRange {
    /// Lists the messages after this sequence, oldest first.
    pub after_sequence: Option<i32>,
    /// Lists the messages before this sequence. It is ignored with `afterSequence`.
    pub before_sequence: Option<i32>,
}

#[derive(Serialize, ToSchema)]
pub struct UnreadCounts {
    pub messages: i32,
    /// At most 100.
    pub notifications: i32,
}
