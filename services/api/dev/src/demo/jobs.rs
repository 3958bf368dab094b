use anyhow::Result;
use chrono::{TimeDelta, Utc};
use crewgrid_dev::{api_client::JsonExt, members::merge_json};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{Demo, add_days_to_today};

const EMPLOYER_FILES: [&str; 8] = [
    include_str!("../../data/jobs/nordhav-wind.toml"),
    include_str!("../../data/jobs/brent-marine.toml"),
    include_str!("../../data/jobs/meridian-grid.toml"),
    include_str!("../../data/jobs/kestrel-drilling.toml"),
    include_str!("../../data/jobs/forth-refining.toml"),
    include_str!("../../data/jobs/solstice-power.toml"),
    include_str!("../../data/jobs/clearwell-water.toml"),
    include_str!("../../data/jobs/lodestar-subsurface.toml"),
];

#[derive(Deserialize)]
struct Employer {
    company: String,
    admin: String,
    job: Vec<DemoJob>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoJob {
    age_hours: i64,
    starts_in_days: Option<i64>,
    closes_in_days: Option<i64>,
    sponsored_for_days: Option<i64>,
    /// Each entry is one requirement, with `|` between its accepted catalogue ids.
    #[serde(default)]
    requires: Vec<String>,
    #[serde(default)]
    saved_by: Vec<String>,
    /// The other fields of `POST /companies/{id}/jobs`.
    #[serde(flatten)]
    content: Value,
}

pub async fn seed_jobs(demo: &mut Demo) -> Result<()> {
    for file in EMPLOYER_FILES {
        let employer: Employer = toml::from_str(file)?;
        for job in &employer.job {
            let job_id = create_job(demo, &employer, job).await;
            demo.record_ids
                .insert(job.content.get_str("title").to_owned(), job_id);
        }
    }

    demo.set_clock_back(TimeDelta::days(12));
    for filter in [
        json!({ "category": "renewable_energy", "workSite": "offshore" }),
        json!({ "q": "E&I technician", "holdsCertifications": true }),
    ] {
        demo.get_member("member")
            .post("/me/saved-searches", filter)
            .await
            .expect_success();
    }
    Ok(())
}

async fn create_job(demo: &Demo, employer: &Employer, job: &DemoJob) -> String {
    let requirements: Value = job
        .requires
        .iter()
        .map(|ids| json!({ "acceptedIds": Vec::from_iter(ids.split('|')) }))
        .collect();
    let defaults = json!({
        "status": "open",
        "startDate": job.starts_in_days.map(add_days_to_today),
        "closingDate": job.closes_in_days.map(add_days_to_today),
        "requirements": requirements,
    });

    demo.set_clock_back(TimeDelta::hours(job.age_hours));
    let admin = demo.get_member(&employer.admin);
    let path = format!("/companies/{}/jobs", demo.record_ids[&employer.company]);
    let record = admin
        .post(path, merge_json(defaults, job.content.clone()))
        .await
        .expect_success();
    let job_id = record.get_str("id");

    if let Some(day_count) = job.sponsored_for_days {
        let body = json!({ "sponsoredUntil": Utc::now() + TimeDelta::days(day_count) });
        admin
            .put(format!("/jobs/{job_id}/sponsorship"), body)
            .await
            .expect_success();
    }
    for handle in &job.saved_by {
        let path = format!("/jobs/{job_id}/save");
        demo.get_member(handle)
            .put(path, json!({}))
            .await
            .expect_success();
    }
    job_id.to_owned()
}
