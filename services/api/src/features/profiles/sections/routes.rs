use std::collections::BTreeMap;

use actix_web::HttpResponse;
use uuid::Uuid;

use super::SectionEntry;
use crate::{
    features::profiles::{queries, rules, types::Profile},
    http::{ApiError, ApiResult},
    state::AppState,
};

/// Defines a section's three handlers and its `configure_routes`. OpenAPI needs a concrete handler
/// for each operation, so each is a wrapper around a generic function of this module.
macro_rules! define_section_routes {
    (
        content: $content:ident,
        record: $record:ident,
        post: $collection_path:tt => $create:ident,
        put: $update_path:tt => $update:ident,
        delete: $delete_path:tt => $delete:ident,
    ) => {
        pub use handlers::configure_routes;

        mod handlers {
            use actix_web::{HttpResponse, delete, post, put, web};
            use utoipa_actix_web::service_config::ServiceConfig;
            use uuid::Uuid;
            use $crate::{
                features::profiles::sections::routes,
                http::{ApiResult, IdempotencyKey, Member, ValidJson},
                state::AppState,
            };

            use super::{$content, $record};

            pub fn configure_routes(config: &mut ServiceConfig) {
                config.service($create).service($update).service($delete);
            }

            #[utoipa::path(params(IdempotencyKey), request_body = $content, responses((status = 201, body = $record)))]
            #[post($collection_path)]
            async fn $create(
                member: Member,
                state: web::Data<AppState>,
                idempotency_key: IdempotencyKey,
                content: ValidJson<$content>,
            ) -> ApiResult<HttpResponse> {
                let entry_id = idempotency_key.derive_record_id(member.id);
                routes::create_entry(&state, member.id, entry_id, content.0).await
            }

            #[utoipa::path(request_body = $content, responses((status = 200, body = $record)))]
            #[put($update_path)]
            async fn $update(
                member: Member,
                state: web::Data<AppState>,
                id: web::Path<Uuid>,
                content: ValidJson<$content>,
            ) -> ApiResult<HttpResponse> {
                routes::update_entry(&state, member.id, *id, content.0).await
            }

            #[utoipa::path(responses((status = 204)))]
            #[delete($delete_path)]
            async fn $delete(
                member: Member,
                state: web::Data<AppState>,
                id: web::Path<Uuid>,
            ) -> ApiResult<HttpResponse> {
                routes::delete_entry::<$content>(&state, member.id, *id).await
            }
        }
    };
}

pub(super) use define_section_routes;

pub async fn create_entry<Entry: SectionEntry>(
    state: &AppState,
    user_id: Uuid,
    entry_id: Uuid,
    entry: Entry,
) -> ApiResult<HttpResponse> {
    check_entry(&entry, None)?;

    let mut transaction = state.pool.begin().await?;
    let profile = queries::lock_own_profile(&mut transaction, user_id).await?;
    if let Ok(record) = get_record::<Entry>(&profile, entry_id) {
        return Ok(HttpResponse::Created().json(record));
    }
    rules::check_entry_count(Entry::SECTION_NAME, Entry::get_records(&profile).len() + 1)?;
    entry
        .upsert_row(&mut transaction, entry_id, user_id)
        .await?;
    let updated_profile = queries::load_own_profile(&mut transaction, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(get_record::<Entry>(&updated_profile, entry_id)?))
}

pub async fn update_entry<Entry: SectionEntry>(
    state: &AppState,
    user_id: Uuid,
    entry_id: Uuid,
    entry: Entry,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let profile = queries::lock_own_profile(&mut transaction, user_id).await?;
    let stored_entry = Entry::from_record(get_record::<Entry>(&profile, entry_id)?);
    check_entry(&entry, Some(&stored_entry))?;
    entry
        .upsert_row(&mut transaction, entry_id, user_id)
        .await?;
    let updated_profile = queries::load_own_profile(&mut transaction, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(get_record::<Entry>(&updated_profile, entry_id)?))
}

pub async fn delete_entry<Entry: SectionEntry>(
    state: &AppState,
    user_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let profile = queries::lock_own_profile(&mut transaction, user_id).await?;
    get_record::<Entry>(&profile, entry_id)?;
    Entry::delete_row(&mut transaction, entry_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

fn get_record<Entry: SectionEntry>(profile: &Profile, entry_id: Uuid) -> ApiResult<&Entry::Record> {
    Entry::get_records(profile)
        .iter()
        .find(|record| Entry::get_record_id(record) == entry_id)
        .ok_or_else(|| ApiError::not_found("entry"))
}

/// A required field may stay empty if an import left it empty in `stored_entry`.
fn check_entry<Entry: SectionEntry>(entry: &Entry, stored_entry: Option<&Entry>) -> ApiResult<()> {
    let stored_fields = stored_entry.map_or_else(Vec::new, Entry::list_required_fields);
    let mut messages = BTreeMap::new();
    for (field_name, has_value) in entry.list_required_fields() {
        if !has_value && !stored_fields.contains(&(field_name, false)) {
            messages.insert(field_name.to_owned(), "Fill in this field.".to_owned());
        }
    }
    if let Err(error) = entry.check_dates() {
        messages.insert(error.field_name.to_owned(), error.message.to_owned());
    }
    if !messages.is_empty() {
        return Err(ApiError::invalid_fields(messages));
    }
    Ok(())
}
