mod filters;
mod indexing;
mod matching;
mod ranking;
mod suggestion_scores;
mod suggestions;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

async fn create_person(app: &TestApp, name: &str, headline: &str) -> SignedInMember {
    app.create_member_with(json!({ "name": name, "headline": headline }))
        .await
}

async fn create_employee(app: &TestApp, name: &str, employer: &str) -> SignedInMember {
    let member = create_person(app, name, "").await;
    add_experience(&member, json!({ "employer": employer })).await;
    member
}

async fn add_experience(member: &SignedInMember, overrides: Value) -> Value {
    let body = merge_json(
        json!({ "title": "Technician", "startDate": "2018" }),
        overrides,
    );
    member.post("/me/experiences", body).await.expect_success()
}

async fn add_education(member: &SignedInMember, school: &str) {
    let body = json!({ "school": school, "degree": "HND", "field": "Electrical", "startDate": "2012", "endDate": "2014" });
    member.post("/me/educations", body).await.expect_success();
}

async fn add_competency(member: &SignedInMember, name: &str) {
    member
        .post("/me/competencies", json!({ "name": name, "level": 3 }))
        .await
        .expect_success();
}

async fn add_certification(member: &SignedInMember, overrides: Value) {
    let body = merge_json(
        json!({ "issuer": "Granite Training", "issueDate": "2024" }),
        overrides,
    );
    member
        .post("/me/certifications", body)
        .await
        .expect_success();
}

/// Returns the names on the first page of people search.
async fn filter_people(viewer: &SignedInMember, parameters: &[(&str, &str)]) -> Vec<String> {
    let request = viewer
        .build_request(Method::GET, "/search/people")
        .query(parameters);
    let page = send_request(request).await.expect_success();
    page.collect_field("name")
        .into_iter()
        .map(str::to_owned)
        .collect()
}

async fn search_people(viewer: &SignedInMember, text: &str) -> Vec<String> {
    filter_people(viewer, &[("q", text)]).await
}
