use actix_web::{HttpResponse, delete, post, web};
use uuid::Uuid;

use super::{
    access::require_application_reviewer,
    note_queries,
    types::{ApplicationNote, ApplicationNoteContent},
};
use crate::{
    http::{ApiError, ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
};

const MAX_NOTE_COUNT: usize = 100;

/// Adds a note that only the company's admins can read.
#[utoipa::path(
    params(IdempotencyKey),
    request_body = ApplicationNoteContent,
    responses((status = 201, body = ApplicationNote))
)]
#[post("/applications/{id}/notes")]
pub async fn create_application_note(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: ValidJson<ApplicationNoteContent>,
) -> ApiResult<HttpResponse> {
    let note_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    require_application_reviewer(&mut transaction, member.id, *id, now).await?;

    note_queries::insert_note(&mut transaction, note_id, *id, member.id, &body.text, now).await?;
    let notes = note_queries::list_notes(&mut transaction, *id).await?;
    if notes.len() > MAX_NOTE_COUNT {
        return Err(ApiError::conflict(format!(
            "An application can have at most {MAX_NOTE_COUNT} notes. Delete one first."
        )));
    }
    let note = notes
        .into_iter()
        .find(|note| note.id == note_id)
        .ok_or_else(|| {
            ApiError::conflict("Idempotency-Key was used for a note on another application")
        })?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(note))
}

/// The notes belong to the company, so any of its admins can delete one.
#[utoipa::path(responses((status = 204)))]
#[delete("/applications/{id}/notes/{noteId}")]
pub async fn delete_application_note(
    member: Member,
    state: web::Data<AppState>,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (application_id, note_id) = path.into_inner();
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    require_application_reviewer(&mut connection, member.id, application_id, now).await?;
    note_queries::delete_note(&mut connection, application_id, note_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
