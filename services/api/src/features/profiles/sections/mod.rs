//! The profile sections whose entries are rows. Each implements [`SectionEntry`], on which the
//! routes and the import are built.

pub mod certifications;
pub mod competencies;
pub mod educations;
pub mod experiences;
mod routes;
pub mod trainings;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{rules::FieldError, types::Profile};
use crate::http::ApiResult;

pub fn configure_routes(config: &mut ServiceConfig) {
    experiences::configure_routes(config);
    educations::configure_routes(config);
    certifications::configure_routes(config);
    trainings::configure_routes(config);
    competencies::configure_routes(config);
}

/// The editable content of one entry.
pub trait SectionEntry: Clone {
    /// The stored entry, as the API returns it.
    type Record: Serialize;

    /// The name of the section's field in `Profile` and `ProfileImport`.
    const SECTION_NAME: &'static str;

    fn get_records(profile: &Profile) -> &[Self::Record];

    fn get_record_id(record: &Self::Record) -> Uuid;

    fn from_record(record: &Self::Record) -> Self;

    /// Pairs each field that only an import may omit with whether it has a value.
    fn list_required_fields(&self) -> Vec<(&'static str, bool)>;

    fn check_dates(&self) -> Result<(), FieldError> {
        Ok(())
    }

    /// Returns whether importing this entry would repeat `stored`.
    fn is_duplicate_of(&self, stored: &Self) -> bool;

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()>;

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()>;
}
