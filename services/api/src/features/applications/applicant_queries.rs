use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    applicant_types::{Applicant, ApplicantCounts, ApplicantFilter, MatchedApplication},
    export::ExportRow,
};

/// Returns every application to the job that passes `filter`, in the filter's order. The match
/// must be computed for all of them in any case, to count the fully certified.
pub async fn list_matched_applications(
    connection: &mut PgConnection,
    admin_id: Uuid,
    job_id: Uuid,
    filter: &ApplicantFilter,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<MatchedApplication>> {
    let mut applications = sqlx::query_as!(
        MatchedApplication,
        r#"SELECT application_id AS "id!", created_at AS "created_at!",
                  held_bits AS "held_requirements!: _"
           FROM list_applicants($1, $2, $3, $4, $5, $6, $7)"#,
        admin_id,
        job_id,
        now,
        filter.status as _,
        filter.country as _,
        filter.available_by as _,
        filter.held_requirements as _,
    )
    .fetch_all(connection)
    .await?;
    applications.sort_unstable_by_key(|application| filter.get_sort_key(application));
    Ok(applications)
}

pub async fn load_applicants(
    connection: &mut PgConnection,
    admin_id: Uuid,
    applications: &[MatchedApplication],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Applicant>> {
    let (ids, held_counts): (Vec<Uuid>, Vec<i32>) = applications
        .iter()
        .map(|application| {
            (
                application.id,
                application.held_requirements.count_requirements() as i32,
            )
        })
        .unzip();
    sqlx::query_as!(
        Applicant,
        r#"SELECT application_view AS "application!: _", held_count AS "held_count!",
                  (SELECT country FROM profiles WHERE user_id = applications.user_id) AS "country!: _"
           FROM unnest($2::uuid[], $3::integer[]) WITH ORDINALITY AS page (id, held_count)
           JOIN applications USING (id), build_application_view($1, applications, $4)
           ORDER BY ordinality"#,
        admin_id,
        &ids,
        &held_counts,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_applicants(
    connection: &mut PgConnection,
    admin_id: Uuid,
    job_id: Uuid,
) -> sqlx::Result<ApplicantCounts> {
    let counts = sqlx::query_scalar!(
        r#"WITH groups AS MATERIALIZED (
               SELECT status, withdrawn_at IS NOT NULL AS withdrawn, count(*) AS row_count
               FROM list_job_applications($1, $2) GROUP BY status, withdrawn
           )
           SELECT jsonb_object_agg(stage, (
               SELECT coalesce(sum(row_count), 0) FROM groups
               WHERE is_in_applicant_stage(status, withdrawn, stage)
           )) AS "counts!: Json<ApplicantCounts>"
           FROM unnest(enum_range(NULL::applicant_stage)) AS stage"#,
        admin_id,
        job_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(counts.0)
}

/// A requirement that accepts several certifications has their names, separated by slashes.
pub async fn list_requirement_names(
    connection: &mut PgConnection,
    job_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT string_agg(name, ' / ' ORDER BY name) AS "name!"
           FROM job_requirements JOIN catalogue_certifications ON id = catalogue_id
           WHERE job_id = $1 GROUP BY position ORDER BY position"#,
        job_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_export_rows(
    connection: &mut PgConnection,
    admin_id: Uuid,
    job_id: Uuid,
) -> sqlx::Result<Vec<ExportRow>> {
    sqlx::query_as!(
        ExportRow,
        r#"SELECT id AS "application_id!", summarize_member(profiles) AS "applicant!: _",
                  status AS "status!: _", withdrawn_at IS NOT NULL AS "is_withdrawn!",
                  is_application_shared(withdrawn_at, (
                      SELECT companies.hidden FROM jobs JOIN companies ON companies.id = company_id
                      WHERE jobs.id = $2
                  )) AS "is_shared!",
                  created_at AS "created_at!", cover_note AS "cover_note!",
                  (SELECT email FROM users WHERE id = user_id) AS "email!", phone, city,
                  country AS "country!: _", available_from, ARRAY(
                      SELECT text FROM application_notes
                      WHERE application_id = application.id ORDER BY created_at, id
                  ) AS "notes!"
           FROM list_job_applications($1, $2) AS application JOIN profiles USING (user_id)"#,
        admin_id,
        job_id,
    )
    .fetch_all(connection)
    .await
}
