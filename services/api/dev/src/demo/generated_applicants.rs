//! Hundreds of applicants for one job. They are inserted directly, because the five requests that
//! each would need double the time that seeding takes.

use std::collections::BTreeMap;

use anyhow::Result;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use crewgrid_api::features::media::FileVariant;
use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::{Demo, add_days_to_today, applications::create_cv, format_email};

const FULLY_CERTIFIED_INTERVAL: usize = 42;
/// The job is published a few hours earlier.
const FIRST_APPLICATION_AGE: TimeDelta = TimeDelta::hours(54);
const APPLICATION_INTERVAL: TimeDelta = TimeDelta::minutes(9);
const REVIEW_AGE: TimeDelta = TimeDelta::hours(9);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Template {
    job: String,
    admin: String,
    size: usize,
    statuses: BTreeMap<String, usize>,
    headlines: Vec<String>,
    cover_notes: Vec<String>,
    certifications: Vec<Vec<String>>,
    origins: Vec<Origin>,
}

#[derive(Deserialize)]
struct Origin {
    country: String,
    given: String,
    family: String,
}

/// A record of `data/generated_applicants.sql`.
#[derive(Serialize)]
struct ApplicantRow<'template> {
    user_id: Uuid,
    email: String,
    name: String,
    headline: &'template String,
    country: &'template String,
    phone: String,
    available_from: NaiveDate,
    catalogue_ids: &'template Vec<String>,
    expires_on: NaiveDate,
    cv_id: Uuid,
    cv_byte_size: usize,
    application_id: Uuid,
    cover_note: &'template String,
    applied_at: DateTime<Utc>,
}

pub async fn seed_generated_applicants(demo: &Demo) -> Result<()> {
    let template: Template = toml::from_str(include_str!("../../data/generated_applicants.toml"))?;
    let job_id: Uuid = demo.record_ids[&template.job].parse()?;
    let mut rows = Vec::new();
    for index in 0..template.size {
        rows.push(prepare_applicant(demo, &template, index).await?);
    }
    sqlx::query(include_str!("../../data/generated_applicants.sql"))
        .bind(json!(rows))
        .bind(job_id)
        .execute(&demo.instance.state.pool)
        .await?;

    // The fully certified stay submitted, for the person who tries the demo to shortlist.
    let mut remaining_ids = rows
        .chunks(FULLY_CERTIFIED_INTERVAL)
        .flat_map(|chunk| &chunk[1..])
        .map(|row| row.application_id);
    demo.set_clock_back(REVIEW_AGE);
    for (status, &count) in &template.statuses {
        let ids = Vec::from_iter(remaining_ids.by_ref().take(count));
        let body = json!({ "status": status, "applicationIds": ids });
        demo.get_member(&template.admin)
            .patch(format!("/jobs/{job_id}/applications"), body)
            .await
            .expect_success();
    }
    Ok(())
}

/// Stores the applicant's CV file, and returns their row.
async fn prepare_applicant<'template>(
    demo: &Demo,
    template: &'template Template,
    index: usize,
) -> Result<ApplicantRow<'template>> {
    let origin = select_cyclically(&template.origins, index);
    let name_index = index / template.origins.len();
    // The two lists have coprime lengths, so no full name repeats.
    let name = [&origin.given, &origin.family]
        .map(|names| *select_cyclically(&Vec::from_iter(names.split(' ')), name_index))
        .join(" ");
    let email = format_email(&format!("applicant{index}"));

    let (cv_id, cv) = (Uuid::new_v4(), create_cv(&name, &email));
    let cv_byte_size = cv.len();
    let cv_path = FileVariant::Full.build_store_path(cv_id);
    let media_store = &demo.instance.state.media_store;
    media_store
        .put_opts(&cv_path, cv.into(), Default::default())
        .await?;

    // From a month ago to four months ahead, in no order.
    let available_from = add_days_to_today(index as i64 * 37 % 150 - 30);
    Ok(ApplicantRow {
        user_id: Uuid::new_v4(),
        email,
        name,
        headline: select_cyclically(&template.headlines, index),
        country: &origin.country,
        phone: format!("+44 7700 900{}", 400 + index),
        available_from,
        catalogue_ids: match index % FULLY_CERTIFIED_INTERVAL {
            0 => &template.certifications[0],
            _ => select_cyclically(&template.certifications[1..], index),
        },
        expires_on: available_from + TimeDelta::days(400),
        cv_id,
        cv_byte_size,
        application_id: Uuid::new_v4(),
        cover_note: select_cyclically(&template.cover_notes, index),
        applied_at: Utc::now() - FIRST_APPLICATION_AGE + APPLICATION_INTERVAL * index as i32,
    })
}

fn select_cyclically<Item>(items: &[Item], index: usize) -> &Item {
    &items[index % items.len()]
}
