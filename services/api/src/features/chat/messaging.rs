//! The writes that a client's frames cause.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    alerts::enqueue_message_alerts,
    conversation_queries,
    frames::{NewMessage, ReadPosition},
    message_queries,
    types::ChatMessage,
};
use crate::{
    features::media::{self, MediaPurpose},
    http::{ApiError, ApiResult, ErrorCode},
    realtime::Event,
    state::AppState,
};

/// Stores and publishes `message`, or returns the stored message if it is a repeat.
pub async fn send_message(
    state: &AppState,
    sender_id: Uuid,
    message: &NewMessage,
) -> ApiResult<Option<ChatMessage>> {
    state.message_limiter.consume(sender_id)?;
    let conversation_id = message.conversation_id;

    let mut transaction = state.pool.begin().await?;
    let peer_id =
        conversation_queries::lock_conversation(&mut transaction, sender_id, conversation_id)
            .await?;
    let stored_message =
        message_queries::find_sent_message(&mut transaction, sender_id, message.client_message_id)
            .await?;
    if stored_message.is_some() {
        return Ok(stored_message);
    }
    let recipient_id = require_can_message(&mut transaction, sender_id, peer_id).await?;
    check_content(&mut transaction, sender_id, message).await?;

    let now = state.clock.now();
    let message_id =
        message_queries::insert_message(&mut transaction, sender_id, message, now).await?;
    enqueue_message_alerts(&mut transaction, recipient_id, Some(conversation_id), now).await?;
    transaction.commit().await?;

    for user_id in [recipient_id, sender_id] {
        state.realtime.publish(Event::MessageCreated {
            user_id,
            message_id,
        });
    }
    state.realtime.publish(Event::UnreadCountChanged {
        user_id: recipient_id,
        conversation_id,
    });
    Ok(None)
}

pub async fn mark_conversation_read(
    state: &AppState,
    user_id: Uuid,
    position: ReadPosition,
) -> ApiResult<()> {
    let conversation_id = position.conversation_id;
    let sequence = position.sequence.unwrap_or(i32::MAX);

    // The lock keeps a concurrent message from being left out of the recounted unread messages.
    let mut transaction = state.pool.begin().await?;
    conversation_queries::lock_conversation(&mut transaction, user_id, conversation_id).await?;
    conversation_queries::advance_read_position(
        &mut transaction,
        user_id,
        conversation_id,
        sequence,
    )
    .await?;
    transaction.commit().await?;

    state.realtime.publish(Event::UnreadCountChanged {
        user_id,
        conversation_id,
    });
    Ok(())
}

/// Returns `recipient_id`, which is `None` for a deleted account. Every refusal has the same
/// message, so that it does not reveal a block.
pub async fn require_can_message(
    connection: &mut PgConnection,
    sender_id: Uuid,
    recipient_id: Option<Uuid>,
) -> ApiResult<Uuid> {
    match recipient_id {
        Some(id) if conversation_queries::can_message(connection, sender_id, id).await? => Ok(id),
        _ => Err(ApiError::new(
            ErrorCode::NotAllowed,
            "This member is not accepting messages from you.",
        )),
    }
}

async fn check_content(
    connection: &mut PgConnection,
    sender_id: Uuid,
    message: &NewMessage,
) -> ApiResult<()> {
    if message.text.is_empty() && message.image_url.is_none() {
        return Err(ApiError::invalid_field(
            "text",
            "This message is empty. Write something or add a photo.",
        ));
    }
    let image_urls = message.image_url.as_slice();
    media::require_own_uploads(
        connection,
        sender_id,
        image_urls,
        MediaPurpose::ChatImage,
        "imageUrl",
    )
    .await
}
