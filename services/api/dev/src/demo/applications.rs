use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::{api_client::JsonExt, files::create_pdf, members::SignedInMember};
use serde::Deserialize;
use serde_json::json;

use super::Demo;

#[derive(Deserialize)]
struct DemoData {
    applications: Vec<DemoApplication>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoApplication {
    applicant: String,
    job: String,
    age_hours: i64,
    cover_note: String,
    admin: Option<String>,
    #[serde(default)]
    statuses: Vec<String>,
    note: Option<String>,
}

pub async fn seed_applications(demo: &Demo) -> Result<()> {
    let data: DemoData = toml::from_str(include_str!("../../data/applications.toml"))?;
    for application in &data.applications {
        seed_application(demo, application).await;
    }
    Ok(())
}

async fn seed_application(demo: &Demo, application: &DemoApplication) {
    let mut age = TimeDelta::hours(application.age_hours);
    demo.set_clock_back(age);
    let applicant = demo.get_member(&application.applicant);
    let id = send_application(
        applicant,
        &demo.record_ids[&application.job],
        &application.cover_note,
    )
    .await;

    let Some(admin) = application
        .admin
        .as_ref()
        .map(|handle| demo.get_member(handle))
    else {
        return;
    };
    for status in &application.statuses {
        age = age / 2;
        demo.set_clock_back(age);
        admin
            .patch(format!("/applications/{id}"), json!({ "status": status }))
            .await
            .expect_success();
    }
    if let Some(text) = &application.note {
        admin
            .post(format!("/applications/{id}/notes"), json!({ "text": text }))
            .await
            .expect_success();
    }
}

pub fn create_cv(name: &str, email: &str) -> Vec<u8> {
    create_pdf(&[name, email, "Curriculum vitae"])
}

/// Returns the application's id.
async fn send_application(applicant: &SignedInMember, job_id: &str, cover_note: &str) -> String {
    let cv = create_cv(&applicant.name, &applicant.email);
    let upload = applicant
        .upload_file("cv", &format!("{} CV.pdf", applicant.name), cv)
        .await
        .expect_success();
    let body = json!({ "cvUrl": upload["url"], "coverNote": cover_note });
    let application = applicant
        .post(format!("/jobs/{job_id}/applications"), body)
        .await
        .expect_success();
    application.get_str("id").to_owned()
}
