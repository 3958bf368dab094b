use actix_web::{HttpResponse, delete, post, web};
use uuid::Uuid;

use super::{
    queries, requests, rules,
    types::{Connection, ConnectionRequest, ConnectionStatus},
};
use crate::{
    features::{follows, notifications::CreatedNotifications},
    http::{ApiError, ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
};

/// Sends a request, or accepts the addressee's own pending request to the caller.
#[utoipa::path(params(IdempotencyKey), request_body = ConnectionRequest, responses((status = 201, body = Connection)))]
#[post("/connections")]
pub async fn request_connection(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    body: ValidJson<ConnectionRequest>,
) -> ApiResult<HttpResponse> {
    if body.addressee_id == member.id {
        return Err(ApiError::invalid_field(
            "addresseeId",
            "You cannot connect with yourself.",
        ));
    }
    let now = state.clock.now();
    let new_id = idempotency_key.derive_record_id(member.id);

    let mut transaction = state.pool.begin().await?;
    follows::lock_member_pair(&mut transaction, member.id, body.addressee_id).await?;
    if let Some(stored_request) =
        queries::find_visible_connection(&mut transaction, member.id, new_id, now).await?
    {
        return Ok(HttpResponse::Created().json(stored_request));
    }

    let addressee =
        queries::get_network_member(&mut transaction, member.id, body.addressee_id, now).await?;
    let status = rules::decide_request_status(&addressee.relationship)?;
    let request_id = addressee.relationship.connection_id.unwrap_or(new_id);
    let notifications = if status == ConnectionStatus::Pending {
        requests::send_request(
            &state,
            &mut transaction,
            request_id,
            member.id,
            addressee.user_id,
        )
        .await?
    } else {
        let crossed_request =
            queries::get_visible_connection(&mut transaction, member.id, request_id, now).await?;
        requests::close_request(&state, &mut transaction, &crossed_request, status).await?
    };
    let request =
        queries::get_visible_connection(&mut transaction, member.id, request_id, now).await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::Created().json(request))
}

/// Connects the two members, and makes each follow the other.
#[utoipa::path(responses((status = 200, body = Connection)))]
#[post("/connections/{id}/accept")]
pub async fn accept_connection(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_request_status(&state, member.id, *id, ConnectionStatus::Accepted).await
}

/// Declines a request. Its requester cannot send another for 30 days.
#[utoipa::path(responses((status = 200, body = Connection)))]
#[post("/connections/{id}/decline")]
pub async fn decline_connection(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_request_status(&state, member.id, *id, ConnectionStatus::Declined).await
}

#[utoipa::path(responses((status = 200, body = Connection)))]
#[post("/connections/{id}/withdraw")]
pub async fn withdraw_connection(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    change_request_status(&state, member.id, *id, ConnectionStatus::Withdrawn).await
}

/// Removes an accepted connection. The follows remain.
#[utoipa::path(responses((status = 204)))]
#[delete("/connections/{id}")]
pub async fn remove_connection(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let request = requests::lock_request(&state, &mut transaction, member.id, *id).await?;
    if request.status != ConnectionStatus::Accepted {
        return Err(ApiError::conflict("You are not connected to this member."));
    }
    queries::delete_connection_between(&mut transaction, member.id, request.member.user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn change_request_status(
    state: &AppState,
    member_id: Uuid,
    request_id: Uuid,
    new_status: ConnectionStatus,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let request = requests::lock_request(state, &mut transaction, member_id, request_id).await?;
    rules::check_transition(request.status, request.direction, new_status)?;

    let mut notifications = CreatedNotifications::default();
    if request.status == ConnectionStatus::Pending {
        notifications =
            requests::close_request(state, &mut transaction, &request, new_status).await?;
    }
    let updated_request =
        queries::get_visible_connection(&mut transaction, member_id, request_id, state.clock.now())
            .await?;
    transaction.commit().await?;
    notifications.publish(state);

    Ok(HttpResponse::Ok().json(updated_request))
}
