use sqlx::PgConnection;
use uuid::Uuid;

use super::{SectionEntry, routes::define_section_routes};
use crate::{
    features::{
        certifications::{self, Certification, CertificationContent},
        profiles::{
            rules::{self, FieldError},
            types::Profile,
        },
    },
    http::ApiResult,
};

define_section_routes! {
    content: CertificationContent,
    record: Certification,
    post: "/me/certifications" => create_certification,
    put: "/me/certifications/{id}" => update_certification,
    delete: "/me/certifications/{id}" => delete_certification,
}

const EXPIRY_BEFORE_ISSUE: FieldError = FieldError {
    field_name: "expiryDate",
    message: "The expiry date cannot be before the issue date.",
};

impl SectionEntry for CertificationContent {
    type Record = Certification;

    const SECTION_NAME: &'static str = "certifications";

    fn get_records(profile: &Profile) -> &[Certification] {
        &profile.certifications
    }

    fn get_record_id(record: &Certification) -> Uuid {
        record.id
    }

    fn from_record(record: &Certification) -> Self {
        Self {
            name: record.name.clone(),
            issuer: record.issuer.clone(),
            issue_date: record.issue_date.clone(),
            expiry_date: record.expiry_date.clone(),
            is_private: Some(record.is_private),
        }
    }

    fn list_required_fields(&self) -> Vec<(&'static str, bool)> {
        vec![
            ("issuer", !self.issuer.is_empty()),
            ("issueDate", self.issue_date.is_some()),
        ]
    }

    fn check_dates(&self) -> Result<(), FieldError> {
        rules::check_date_order(&self.issue_date, &self.expiry_date, EXPIRY_BEFORE_ISSUE)
    }

    /// A renewal is a separate entry, which has another issue date or, lacking one, another expiry.
    fn is_duplicate_of(&self, stored: &Self) -> bool {
        let is_same_period = match self.issue_date {
            Some(_) => rules::matches_date(&self.issue_date, &stored.issue_date),
            None => rules::matches_date(&self.expiry_date, &stored.expiry_date),
        };
        rules::matches_text(&self.name, &stored.name) && is_same_period
    }

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()> {
        Ok(certifications::upsert_certification(connection, entry_id, user_id, self).await?)
    }

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()> {
        certifications::delete_certification(connection, entry_id).await
    }
}
