use actix_web::{HttpResponse, get, post, web};
use uuid::Uuid;

use super::{
    conversation_queries, message_queries,
    messaging::require_can_message,
    types::{ChatMessage, Conversation, CreateConversationRequest, MessageRange, UnreadCounts},
};
use crate::{
    features::notifications,
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    state::AppState,
};

/// Lists the caller's conversations that have a message, most recently active first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Conversation>)))]
#[get("/conversations")]
pub async fn list_conversations(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let conversations = conversation_queries::list_conversations(
        &mut connection,
        member.id,
        before,
        page.get_row_limit(),
    )
    .await?;
    Ok(
        HttpResponse::Ok().json(page.build_page(conversations, |conversation| {
            TimeCursor::new(
                conversation.last_message_at.unwrap_or_default(),
                conversation.id,
            )
        })),
    )
}

/// Returns the caller's one conversation with the recipient, creating it if there is none.
#[utoipa::path(request_body = CreateConversationRequest, responses((status = 201, body = Conversation)))]
#[post("/conversations")]
pub async fn create_conversation(
    member: Member,
    state: web::Data<AppState>,
    body: ValidJson<CreateConversationRequest>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    if !conversation_queries::has_conversation_with(&mut connection, member.id, body.recipient_id)
        .await?
    {
        require_can_message(&mut connection, member.id, Some(body.recipient_id)).await?;
        conversation_queries::insert_conversation(&mut connection, member.id, body.recipient_id)
            .await?;
    }
    let conversation =
        conversation_queries::get_conversation_with(&mut connection, member.id, body.recipient_id)
            .await?;
    Ok(HttpResponse::Created().json(conversation))
}

#[utoipa::path(responses((status = 200, body = Conversation)))]
#[get("/conversations/{id}")]
pub async fn get_conversation(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let conversation =
        conversation_queries::get_visible_conversation(&mut connection, member.id, *id).await?;
    Ok(HttpResponse::Ok().json(conversation))
}

/// Lists a conversation's messages, newest first unless `afterSequence` is given.
#[utoipa::path(params(MessageRange, PageQuery), responses((status = 200, body = Page<ChatMessage>)))]
#[get("/conversations/{id}/messages")]
pub async fn list_messages(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    range: ValidQuery<MessageRange>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let cursor_sequence: Option<i32> = page.decode_cursor()?;
    let row_limit = page.get_row_limit();
    let mut connection = state.pool.acquire().await?;
    conversation_queries::get_visible_conversation(&mut connection, member.id, *id).await?;

    let messages = if let Some(after_sequence) = range.after_sequence {
        let sequence = cursor_sequence.unwrap_or(after_sequence);
        message_queries::list_messages_after(&mut connection, member.id, *id, sequence, row_limit)
            .await?
    } else {
        let sequence = cursor_sequence
            .or(range.before_sequence)
            .unwrap_or(i32::MAX);
        message_queries::list_messages_before(&mut connection, member.id, *id, sequence, row_limit)
            .await?
    };
    Ok(HttpResponse::Ok().json(page.build_page(messages, |message| message.sequence)))
}

#[utoipa::path(responses((status = 200, body = UnreadCounts)))]
#[get("/me/unread-counts")]
pub async fn get_unread_counts(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(UnreadCounts {
        messages: conversation_queries::count_unread_messages(&mut connection, member.id, None)
            .await?
            .total_count,
        notifications: notifications::count_unread_notifications(&mut connection, member.id)
            .await?,
    }))
}
