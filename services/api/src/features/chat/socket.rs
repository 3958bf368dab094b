//! One open socket, from the handshake to its close.

use std::{cell::Cell, sync::Arc, time::Duration};

use actix_ws::{
    AggregatedMessage, AggregatedMessageStream, CloseCode, Closed, ProtocolError, Session,
};
use chrono::{DateTime, Utc};
use tokio::{
    spawn,
    sync::mpsc,
    task::JoinHandle,
    time::{sleep, timeout},
};

use super::{
    frames::{ServerFrame, create_error_frame, parse_client_frame},
    socket_context::SocketContext,
};
use crate::{
    http::{ApiError, ApiResult, ErrorCode},
    realtime::{Event, Subscription},
};

const PING_INTERVAL: Duration = Duration::from_secs(25);
const READ_TIMEOUT: Duration = Duration::from_secs(60);
const WRITE_TIMEOUT: Duration = Duration::from_secs(15);
const TOKEN_REVOKED: CloseCode = CloseCode::Other(4401);

pub struct Socket {
    context: Arc<SocketContext>,
    session: Session,
    last_frame_at: Cell<DateTime<Utc>>,
}

impl Socket {
    pub fn new(context: SocketContext, session: Session) -> Self {
        Self {
            last_frame_at: Cell::new(context.state.clock.now()),
            context: Arc::new(context),
            session,
        }
    }

    pub async fn run(self, stream: AggregatedMessageStream, mut subscription: Subscription) {
        let close_code = tokio::select! {
            Err(code) = self.read_frames(stream) => code,
            Err(code) = self.forward_events(&mut subscription.events) => code,
            Err(code) = self.send_pings() => code,
            () = subscription.eviction.cancelled() => CloseCode::Again,
            () = self.context.state.shutdown.cancelled() => CloseCode::Restart,
        };

        let is_connection_lost = close_code == CloseCode::Abnormal;
        let connection_lost_at = is_connection_lost.then(|| self.last_frame_at.get());
        let _ = join_task(spawn(self.context.release_lease(connection_lost_at))).await;
        if !is_connection_lost {
            let _ = await_write(self.session.close(Some(close_code.into()))).await;
        }
    }

    async fn read_frames(&self, mut stream: AggregatedMessageStream) -> Result<(), CloseCode> {
        while let Ok(Some(result)) = timeout(READ_TIMEOUT, stream.recv()).await {
            let frame = result.map_err(|error| match error {
                ProtocolError::Overflow => CloseCode::Size,
                ProtocolError::Io(_) => CloseCode::Abnormal,
                _ => CloseCode::Protocol,
            })?;
            self.last_frame_at.set(self.context.state.clock.now());
            match frame {
                AggregatedMessage::Text(text) => self.answer_frame(text.as_bytes()).await?,
                AggregatedMessage::Binary(bytes) => self.answer_frame(&bytes).await?,
                AggregatedMessage::Ping(bytes) => {
                    await_write(self.session.clone().pong(&bytes)).await?
                }
                AggregatedMessage::Pong(_) => {}
                AggregatedMessage::Close(_) => return Err(CloseCode::Normal),
            }
        }
        Err(CloseCode::Abnormal)
    }

    async fn answer_frame(&self, frame_bytes: &[u8]) -> Result<(), CloseCode> {
        let result = match parse_client_frame(frame_bytes) {
            Ok(frame) => join_task(spawn(self.context.clone().execute_frame(frame))).await,
            Err(error) => Err(error),
        };
        match result {
            Ok(None) => Ok(()),
            Ok(Some(reply)) => self.send_frame(reply).await,
            Err(error) => {
                self.send_frame(create_error_frame(error, frame_bytes))
                    .await
            }
        }
    }

    async fn forward_events(&self, events: &mut mpsc::Receiver<Event>) -> Result<(), CloseCode> {
        while let Some(event) = events.recv().await {
            match join_task(spawn(self.context.clone().load_frame(event))).await {
                Ok(None) => {}
                Ok(Some(frame)) => self.send_frame(frame).await?,
                Err(error) if error.code == ErrorCode::Unauthorized => return Err(TOKEN_REVOKED),
                // The client recovers the lost frame when it reconnects.
                Err(_) => return Err(CloseCode::Again),
            }
        }
        Ok(())
    }

    async fn send_pings(&self) -> Result<(), CloseCode> {
        loop {
            sleep(PING_INTERVAL).await;
            await_write(self.session.clone().ping(b"")).await?;
        }
    }

    async fn send_frame(&self, frame: ServerFrame) -> Result<(), CloseCode> {
        let text = serde_json::to_string(&frame).expect("a ServerFrame serializes");
        await_write(self.session.clone().text(text)).await
    }
}

async fn await_write(write: impl Future<Output = Result<(), Closed>>) -> Result<(), CloseCode> {
    match timeout(WRITE_TIMEOUT, write).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCode::Abnormal),
    }
}

/// Logs the cause of a server error.
async fn join_task<T>(task: JoinHandle<ApiResult<T>>) -> ApiResult<T> {
    let result = task.await.map_err(ApiError::unavailable).flatten();
    if let Err(ApiError {
        cause: Some(cause), ..
    }) = &result
    {
        tracing::error!("socket task failed: {cause:#}");
    }
    result
}
