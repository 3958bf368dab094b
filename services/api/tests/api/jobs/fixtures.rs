use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::{
    companies::fixtures::{buy_premium, create_company},
    support::*,
};

/// A company named Nordhav Wind, and its admin.
pub struct Employer {
    pub admin: SignedInMember,
    pub company_id: String,
}

pub async fn create_employer(app: &TestApp) -> Employer {
    let admin = app.create_member().await;
    let company_id = create_company(&admin).await;
    Employer { admin, company_id }
}

/// The company's premium plan runs for one month.
pub async fn create_premium_employer(app: &TestApp) -> Employer {
    let employer = create_employer(app).await;
    buy_premium(app, &employer.admin, &employer.company_id, 1).await;
    employer
}

/// The body of an open job, with `overrides` in place of the default fields.
pub fn build_job_body(overrides: Value) -> Value {
    let defaults = json!({
        "title": "Turbine Technician",
        "category": "renewable_energy",
        "country": "DE",
        "remote": false,
        "type": "contract",
        "description": "Scheduled service and fault finding.",
        "status": "open",
    });
    merge_json(defaults, overrides)
}

/// Each inner list is one requirement's accepted catalogue ids.
pub fn build_requirements(requirements: &[&[&str]]) -> Value {
    requirements
        .iter()
        .map(|ids| json!({ "acceptedIds": ids }))
        .collect()
}

async fn post_job(admin: &ApiClient, company_id: &str, overrides: Value) -> ApiResponse {
    admin
        .post(
            format!("/companies/{company_id}/jobs"),
            build_job_body(overrides),
        )
        .await
}

/// Returns the job's id.
pub async fn create_job(admin: &ApiClient, company_id: &str, overrides: Value) -> String {
    let job = post_job(admin, company_id, overrides)
        .await
        .expect_success();
    job.get_str("id").to_owned()
}

impl Employer {
    pub async fn post_job(&self, overrides: Value) -> ApiResponse {
        post_job(&self.admin, &self.company_id, overrides).await
    }

    pub async fn create_job(&self, overrides: Value) -> String {
        create_job(&self.admin, &self.company_id, overrides).await
    }

    pub async fn update_job(&self, job_id: &str, changes: Value) -> ApiResponse {
        self.admin.patch(format!("/jobs/{job_id}"), changes).await
    }

    pub async fn set_status(&self, job_id: &str, status: &str) {
        self.update_job(job_id, json!({ "status": status }))
            .await
            .expect_success();
    }

    pub async fn sponsor_job(&self, app: &TestApp, job_id: &str, day_count: i64) -> ApiResponse {
        let body = json!({ "sponsoredUntil": app.state.clock.now() + TimeDelta::days(day_count) });
        self.admin
            .put(format!("/jobs/{job_id}/sponsorship"), body)
            .await
    }
}

/// The date `day_count` days from the server's today.
pub fn format_date_in(app: &TestApp, day_count: i64) -> String {
    (app.state.clock.now() + TimeDelta::days(day_count))
        .date_naive()
        .to_string()
}

pub async fn add_certification(member: &ApiClient, name: &str, expiry_date: Option<String>) {
    let body = json!({ "name": name, "issuer": "Training centre", "issueDate": "2015", "expiryDate": expiry_date });
    member
        .post("/me/certifications", body)
        .await
        .expect_success();
}

pub async fn get_job(viewer: &ApiClient, job_id: &str) -> ApiResponse {
    viewer.get(format!("/jobs/{job_id}")).await
}

pub async fn save_job(member: &ApiClient, job_id: &str) -> ApiResponse {
    member.put(format!("/jobs/{job_id}/save"), json!({})).await
}

/// Returns the ids on the first page at `path`.
pub async fn list_ids(viewer: &ApiClient, path: impl AsRef<str>) -> Vec<String> {
    list_field_values(viewer, path, "id").await
}
