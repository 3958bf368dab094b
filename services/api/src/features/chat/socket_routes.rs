use actix_web::{HttpRequest, HttpResponse, web};
use serde::Deserialize;
use validator::Validate;

use super::{socket::Socket, socket_context::SocketContext};
use crate::{
    http::{ApiError, ApiResult, ValidQuery, authenticate_token},
    realtime,
    state::AppState,
};

const MAX_FRAME_BYTES: usize = 64 * 1024;

#[derive(Deserialize, Validate)]
pub struct SocketQuery {
    #[serde(default)]
    token: String,
}

pub async fn open_socket(
    state: web::Data<AppState>,
    query: ValidQuery<SocketQuery>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let member = authenticate_token(&state, &query.token)
        .await?
        .require_profile()?;
    let (response, session, stream) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::bad_request(format!("Invalid WebSocket handshake: {error}")))?;
    let stream = stream
        .max_frame_size(MAX_FRAME_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_FRAME_BYTES);

    // In this order, a concurrent revocation either reaches the subscription or fails the insert.
    let subscription = state.realtime.subscribe(member.id);
    realtime::insert_lease(&state.pool, subscription.socket_id, member.access_token_id).await?;

    let context = SocketContext {
        state,
        socket_id: subscription.socket_id,
        member,
        access_token: query.0.token,
    };
    actix_web::rt::spawn(Socket::new(context, session).run(stream, subscription));
    Ok(response)
}
