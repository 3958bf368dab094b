use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    rules,
    types::{CatalogueCertification, CertificationContent, DueReminder},
};
use crate::domain::{Category, PartialDate};

pub async fn list_catalogue(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<CatalogueCertification>> {
    sqlx::query_as!(
        CatalogueCertification,
        r#"SELECT id, name, issuer, aliases, validity_months, satisfies_ids, is_bundle, is_medical,
                  category AS "category: Category"
           FROM catalogue_certifications ORDER BY lower(name)"#
    )
    .fetch_all(connection)
    .await
}

/// Links the certification to the catalogue. A new expiry date starts its reminders again.
pub async fn upsert_certification(
    connection: &mut PgConnection,
    certification_id: Uuid,
    user_id: Uuid,
    content: &CertificationContent,
) -> sqlx::Result<()> {
    let catalogue = list_catalogue(connection).await?;
    let catalogue_entry = rules::find_catalogue_entry(&catalogue, &content.name);
    sqlx::query!(
        "INSERT INTO certifications AS stored
             (id, user_id, name, issuer, catalogue_id, issue_date, expiry_date, expires_on, is_private)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO UPDATE SET
             name = $3, issuer = $4, catalogue_id = $5, issue_date = $6, expiry_date = $7,
             expires_on = $8, is_private = $9 OR coalesce($10, stored.is_private),
             reminder_lead_days = CASE WHEN stored.expires_on = $8 THEN stored.reminder_lead_days END",
        certification_id,
        user_id,
        content.name,
        content.issuer,
        catalogue_entry.map(|entry| entry.id.as_str()),
        content.issue_date.as_ref().map(PartialDate::as_str),
        content.expiry_date.as_ref().map(PartialDate::as_str),
        content.expiry_date.as_ref().map(PartialDate::to_last_day),
        rules::is_private(&catalogue, content),
        content.is_private,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_certification(
    connection: &mut PgConnection,
    certification_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM certifications WHERE id = $1", certification_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Marks at most `batch_size` reminders as sent and returns them. A certification is due once for
/// the shortest of `lead_days` that it has reached, unless its owner has added its renewal.
pub async fn claim_due_reminders(
    connection: &mut PgConnection,
    today: NaiveDate,
    lead_days: &[i32],
    batch_size: i64,
) -> sqlx::Result<Vec<DueReminder>> {
    sqlx::query_as!(
        DueReminder,
        r#"WITH due AS (
             SELECT expiring.id, reached.lead_days
             FROM certifications AS expiring, LATERAL (
                 SELECT min(days) AS lead_days FROM unnest($2::integer[]) AS days
                 WHERE days >= expiring.expires_on - $1::date
             ) AS reached
             WHERE expiring.expires_on
                   BETWEEN $1::date AND $1::date + (SELECT max(days) FROM unnest($2) AS days)
               AND (reminder_lead_days IS NULL OR reached.lead_days < reminder_lead_days)
               AND NOT EXISTS (
                   SELECT FROM certifications AS renewal
                   WHERE renewal.user_id = expiring.user_id
                     AND renewal.expires_on > expiring.expires_on
                     AND (renewal.catalogue_id = expiring.catalogue_id
                          OR lower(renewal.name) = lower(expiring.name))
               )
             LIMIT $3 FOR NO KEY UPDATE OF expiring SKIP LOCKED
         )
         UPDATE certifications SET reminder_lead_days = due.lead_days
         FROM due WHERE certifications.id = due.id
         RETURNING certifications.id AS certification_id, user_id, expires_on AS "expires_on!",
                   due.lead_days AS "lead_days!""#,
        today,
        lead_days,
        batch_size,
    )
    .fetch_all(connection)
    .await
}
