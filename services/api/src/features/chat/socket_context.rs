//! The database work of one socket. Each method runs as a task of its own, so that a close cannot
//! cancel a write between its commit and its events, and an idle socket holds no query's memory.

use std::sync::Arc;

use actix_web::web;
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    alerts::enqueue_message_alerts,
    conversation_queries,
    frames::{ClientFrame, ServerFrame},
    message_queries,
    messaging::{mark_conversation_read, send_message},
};
use crate::{
    features::notifications,
    http::{ApiError, ApiResult, Member, authenticate_token},
    realtime::{self, Event},
    state::AppState,
};

pub struct SocketContext {
    pub state: web::Data<AppState>,
    pub socket_id: Uuid,
    pub member: Member,
    pub access_token: String,
}

impl SocketContext {
    /// Returns the frame, if any, that only this socket receives in reply.
    pub async fn execute_frame(
        self: Arc<Self>,
        frame: ClientFrame,
    ) -> ApiResult<Option<ServerFrame>> {
        match frame {
            ClientFrame::Message(message) => {
                let repeated_message = send_message(&self.state, self.member.id, &message).await?;
                Ok(repeated_message.map(ServerFrame::Message))
            }
            ClientFrame::Read(position) => {
                mark_conversation_read(&self.state, self.member.id, position).await?;
                Ok(None)
            }
            ClientFrame::Ping => Ok(Some(ServerFrame::Pong)),
        }
    }

    /// Returns 401 if the socket's access token has been revoked.
    pub async fn load_frame(self: Arc<Self>, event: Event) -> ApiResult<Option<ServerFrame>> {
        let (pool, user_id) = (&self.state.pool, self.member.id);
        match event {
            Event::MessageCreated { message_id, .. } => {
                let mut connection = pool.acquire().await?;
                let message =
                    message_queries::find_visible_message(&mut connection, user_id, message_id)
                        .await?;
                Ok(message.map(ServerFrame::Message))
            }
            Event::UnreadCountChanged {
                conversation_id, ..
            } => {
                let mut connection = pool.acquire().await?;
                let counts = conversation_queries::count_unread_messages(
                    &mut connection,
                    user_id,
                    Some(conversation_id),
                )
                .await?;
                Ok(Some(ServerFrame::Unread {
                    conversation_id,
                    count: counts.conversation_count,
                    total_count: counts.total_count,
                }))
            }
            Event::NotificationsChanged { .. } => {
                let mut connection = pool.acquire().await?;
                let count =
                    notifications::count_unread_notifications(&mut connection, user_id).await?;
                Ok(Some(ServerFrame::Notification { count }))
            }
            Event::AccessTokenRevoked {
                access_token_id, ..
            } if access_token_id == self.member.access_token_id => Err(ApiError::unauthorized()),
            Event::AccessTokenRevoked { .. } => Ok(None),
            Event::RelayInterrupted => {
                // One of the lost events may have been a revocation.
                authenticate_token(&self.state, &self.access_token).await?;
                Ok(Some(ServerFrame::Resync))
            }
        }
    }

    /// Messages since `connection_lost_at` may not have arrived, so they are pushed.
    pub async fn release_lease(
        self: Arc<Self>,
        connection_lost_at: Option<DateTime<Utc>>,
    ) -> ApiResult<()> {
        realtime::delete_lease(&self.state.pool, self.socket_id).await?;
        if let Some(since) = connection_lost_at {
            let mut connection = self.state.pool.acquire().await?;
            enqueue_message_alerts(&mut connection, self.member.id, None, since).await?;
        }
        Ok(())
    }
}
